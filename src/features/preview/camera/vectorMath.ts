import type { Vector3 } from '../../../core/geometry/box';
import { addVectors, scaleVector } from '../../../core/geometry/vector';

export const AXES = ['x', 'y', 'z'] as const;

export function addScaledVector(vector: Vector3, offset: Vector3, scale: number): Vector3 {
  return addVectors(vector, scaleVector(offset, scale));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
