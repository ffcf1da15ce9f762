import type { Vector3 } from '../../../core/geometry/box';
import { addVectors, scaleVector } from '../../../core/geometry/vector';

export const AXES = ['x', 'y', 'z'] as const;

export function addScaledVector(vector: Vector3, offset: Vector3, scale: number): Vector3 {
  return addVectors(vector, scaleVector(offset, scale));
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return addScaledVector(first, second, -1);
}

export function floorVector({ x, y, z }: Vector3): Vector3 {
  return { x: Math.floor(x), y: Math.floor(y), z: Math.floor(z) };
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
