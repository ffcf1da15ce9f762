import type { Vector3 } from '../../geometry/box';

/** A player, mob or other entity. Identifiers omit `minecraft:`. */
export interface Entity {
  /** Unique within a run, and the same in every run of the same source. */
  readonly id: number;
  readonly type: string;
  /** A player's name or an entity's name tag. */
  readonly name: string | undefined;
  /** The position of the feet. The middle of block 0,0,0 is 0.5,0,0.5. */
  position: Vector3;
  rotation: Rotation;
  dimension: Dimension;
  readonly tags: Set<string>;
  /** Keyed by slot type, such as `slot.hotbar` or `slot.armor.head`. */
  readonly inventory: Map<string, ItemSlots>;
  /** Keyed by effect identifier. */
  readonly effects: Map<string, Effect>;
  /** Undefined unless the entity is a player. */
  gameMode: GameMode | undefined;
  level: number;
  /** Points towards the next level. */
  experiencePoints: number;
  readonly spawnTick: number;
  /** The event given to `summon`, as written. */
  readonly spawnEvent: string | undefined;
  /** A killed player respawns at once, so only this count shows it. Other killed entities are removed. */
  deathCount: number;
}

/** In degrees. Yaw 0 faces south and 90 west; pitch 90 faces down. */
export interface Rotation {
  readonly yaw: number;
  readonly pitch: number;
}

export type Dimension = 'overworld' | 'nether' | 'the_end';

export type GameMode = 'survival' | 'creative' | 'adventure' | 'spectator';

export interface ItemStack {
  readonly id: string;
  readonly count: number;
  readonly data: number;
}

/** The occupied slots, by slot index. */
export type ItemSlots = Map<number, ItemStack>;

export interface Effect {
  readonly amplifier: number;
  /** As given to the command. Infinity for `infinite`. */
  readonly durationSeconds: number;
  /** The first tick without the effect. */
  readonly endTick: number;
  readonly hidesParticles: boolean;
}
