import type { Vector3 } from './box';

export type HorizontalDirection = 'south' | 'west' | 'north' | 'east';
export type Direction = HorizontalDirection | 'up' | 'down';

/** Clockwise as seen from above. */
export const HORIZONTAL_DIRECTIONS: readonly HorizontalDirection[] = ['south', 'west', 'north', 'east'];

/** In the order of the `facing_direction` block state. */
export const DIRECTIONS: readonly Direction[] = ['down', 'up', 'north', 'south', 'west', 'east'];

/** In the order of the `weirdo_direction` block state. */
export const STAIR_DIRECTIONS: readonly HorizontalDirection[] = ['east', 'west', 'south', 'north'];

export const NORMALS: Readonly<Record<Direction, Vector3>> = {
  down: { x: 0, y: -1, z: 0 },
  up: { x: 0, y: 1, z: 0 },
  north: { x: 0, y: 0, z: -1 },
  south: { x: 0, y: 0, z: 1 },
  west: { x: -1, y: 0, z: 0 },
  east: { x: 1, y: 0, z: 0 },
};

export const OPPOSITE_DIRECTIONS = {
  down: 'up',
  up: 'down',
  north: 'south',
  south: 'north',
  west: 'east',
  east: 'west',
} as const;

/** The directions of right (u) and up (v) for someone who looks at each face. u × v is the face's normal. */
export const FACE_AXES: Readonly<Record<Direction, { readonly u: Vector3; readonly v: Vector3 }>> = {
  down: { u: NORMALS.east, v: NORMALS.south },
  up: { u: NORMALS.east, v: NORMALS.north },
  north: { u: NORMALS.west, v: NORMALS.up },
  south: { u: NORMALS.east, v: NORMALS.up },
  west: { u: NORMALS.south, v: NORMALS.up },
  east: { u: NORMALS.north, v: NORMALS.up },
};

export function isHorizontal(direction: Direction): direction is HorizontalDirection {
  return direction !== 'up' && direction !== 'down';
}
