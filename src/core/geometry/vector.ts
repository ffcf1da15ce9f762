import type { Vector3 } from './box';

export type Axis = keyof Vector3;

export const AXES: readonly Axis[] = ['x', 'y', 'z'];

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

/** Returns the position of the block that contains a point. */
export function floorVector({ x, y, z }: Vector3): Vector3 {
  return { x: Math.floor(x), y: Math.floor(y), z: Math.floor(z) };
}

export function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getManhattanDistance(first: Vector3, second: Vector3): number {
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y) + Math.abs(first.z - second.z);
}

export function getDistance(first: Vector3, second: Vector3): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2);
}

export function addScaledVector(vector: Vector3, offset: Vector3, scale: number): Vector3 {
  return addVectors(vector, scaleVector(offset, scale));
}
