import { AXES } from './vector';

/** +x is east, +y is up and +z is south. */
export interface Vector3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** A range of block positions. Both corners are inclusive. */
export interface Box {
  readonly min: Vector3;
  readonly max: Vector3;
}

/** Creates the box between two opposite corners, given in any order. */
export function createBox(first: Vector3, second: Vector3): Box {
  return {
    min: { x: Math.min(first.x, second.x), y: Math.min(first.y, second.y), z: Math.min(first.z, second.z) },
    max: { x: Math.max(first.x, second.x), y: Math.max(first.y, second.y), z: Math.max(first.z, second.z) },
  };
}

export function getBoxSize({ min, max }: Box): Vector3 {
  return { x: max.x - min.x + 1, y: max.y - min.y + 1, z: max.z - min.z + 1 };
}

export function getBoxVolume(box: Box): number {
  const size = getBoxSize(box);
  return size.x * size.y * size.z;
}

/** Returns the smallest box that contains both boxes. */
export function getBoxUnion(first: Box, second: Box): Box {
  return { min: createBox(first.min, second.min).min, max: createBox(first.max, second.max).max };
}

export function containsPosition({ min, max }: Box, { x, y, z }: Vector3): boolean {
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y && z >= min.z && z <= max.z;
}

export function hasOverlap(first: Box, second: Box): boolean {
  return AXES.every((axis) => first.min[axis] <= second.max[axis] && second.min[axis] <= first.max[axis]);
}
