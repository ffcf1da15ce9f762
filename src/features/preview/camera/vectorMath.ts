import type { Vector3 } from '../../../core/geometry/box';

export const AXES = ['x', 'y', 'z'] as const;

export function addScaled(vector: Vector3, offset: Vector3, scale: number): Vector3 {
  return { x: vector.x + offset.x * scale, y: vector.y + offset.y * scale, z: vector.z + offset.z * scale };
}

export function subtract(first: Vector3, second: Vector3): Vector3 {
  return addScaled(first, second, -1);
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function floorVector({ x, y, z }: Vector3): Vector3 {
  return { x: Math.floor(x), y: Math.floor(y), z: Math.floor(z) };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
