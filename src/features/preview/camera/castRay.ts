import type { Box, Vector3 } from '../../../core/geometry/box';
import { addScaledVector, AXES, floorVector } from '../../../core/geometry/vector';
import type { Ray } from './orbitCamera';

/** Moves a sample off a cell boundary and into the next cell. */
const EPSILON = 1e-5;
/** Bounds the traversal of a build whose parts are millions of blocks apart. */
const MAX_DISTANCE = 2048;

/**
 * Returns the cell in `bounds` nearest to the viewer for which `isHit` holds.
 * The ray extends to both sides of its origin, as the line of sight of an orthographic camera does.
 */
export function castRay(ray: Ray, bounds: Box, isHit: (position: Vector3) => boolean): Vector3 | undefined {
  const { entry, exit } = intersectBox(ray, bounds);
  let distance = Math.max(entry, -MAX_DISTANCE) + EPSILON;
  while (distance < Math.min(exit, MAX_DISTANCE)) {
    const position = floorVector(addScaledVector(ray.origin, ray.direction, distance));
    if (isHit(position)) return position;
    distance = Math.max(distance, intersectBox(ray, { min: position, max: position }).exit) + EPSILON;
  }
  return undefined;
}

/** Returns the signed distances at which the ray enters and leaves `box`. On a miss, `entry` exceeds `exit`. */
function intersectBox({ origin, direction }: Ray, { min, max }: Box): { entry: number; exit: number } {
  let entry = -Infinity;
  let exit = Infinity;
  for (const axis of AXES) {
    const lowOffset = min[axis] - origin[axis];
    const highOffset = max[axis] + 1 - origin[axis];
    if (Math.abs(direction[axis]) < EPSILON) {
      if (lowOffset > 0 || highOffset <= 0) return { entry: Infinity, exit: -Infinity };
      continue;
    }
    entry = Math.max(entry, Math.min(lowOffset / direction[axis], highOffset / direction[axis]));
    exit = Math.min(exit, Math.max(lowOffset / direction[axis], highOffset / direction[axis]));
  }
  return { entry, exit };
}
