import type { CheckRun } from '../../../core/labs';
import type { SceneBlocks, SceneEntity, StartingScene } from '../../../core/simulator';

type Coordinates = readonly [x: number, y: number, z: number];
type EntityDetails = Omit<SceneEntity, 'type' | 'position'>;

/** Two more players and a pig, so that `@s`, `@a` and `@e` give different results. */
export const FRIENDS_SCENE: StartingScene = {
  entities: [createPlayer('Mia', [3, 0, 1]), createPlayer('Leo', [-4, 0, 3]), createMob('pig', [1, 0, 4])],
};

export function createRun(...entities: SceneEntity[]): CheckRun {
  return { scene: { entities } };
}

export function createPlayer(name: string, coordinates: Coordinates, details?: EntityDetails): SceneEntity {
  return createMob('player', coordinates, { name, ...details });
}

export function createMob(type: string, [x, y, z]: Coordinates, details?: EntityDetails): SceneEntity {
  return { type, position: { x, y, z }, ...details };
}

export function createBlocks(id: string, from: Coordinates, to: Coordinates = from): SceneBlocks {
  return { id, from: { x: from[0], y: from[1], z: from[2] }, to: { x: to[0], y: to[1], z: to[2] } };
}
