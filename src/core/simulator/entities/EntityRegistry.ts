import type { Entity } from './Entity';

export const PLAYER_TYPE = 'player';

export type SpawnOptions = Pick<Entity, 'type' | 'position'> &
  Partial<Pick<Entity, 'name' | 'rotation' | 'dimension' | 'spawnTick' | 'spawnEvent'>>;

/** The living entities, in the order in which they spawned. */
export class EntityRegistry {
  readonly players: Entity[] = [];
  readonly living = new Set<Entity>();
  private nextId = 1;

  spawnEntity(options: SpawnOptions): Entity {
    const isPlayer = options.type === PLAYER_TYPE;
    const entity: Entity = {
      id: this.nextId++,
      type: options.type,
      name: options.name,
      position: options.position,
      rotation: options.rotation ?? { yaw: 0, pitch: 0 },
      dimension: options.dimension ?? 'overworld',
      tags: new Set(),
      inventory: new Map(),
      effects: new Map(),
      gameMode: isPlayer ? 'survival' : undefined,
      level: 0,
      experiencePoints: 0,
      spawnTick: options.spawnTick ?? 0,
      spawnEvent: options.spawnEvent,
      deathCount: 0,
    };
    this.living.add(entity);
    if (isPlayer) this.players.push(entity);
    return entity;
  }

  getAll(): Entity[] {
    return [...this.living];
  }

  /** Player names are not case-sensitive. */
  findPlayer(name: string): Entity | undefined {
    return this.players.find((player) => player.name?.toLowerCase() === name.toLowerCase());
  }

  removeExpiredEffects(tick: number): void {
    for (const { effects } of this.living) {
      for (const [effectId, { endTick }] of effects) {
        if (endTick <= tick) effects.delete(effectId);
      }
    }
  }
}
