import { MAX_WORLD_Y, MIN_WORLD_Y } from '../../catalog/gameLimits';
import { type Box, containsPosition, type Vector3 } from '../../geometry/box';
import { MAX_HORIZONTAL_COORDINATE } from './World';

const WORLD_BOX: Box = {
  min: { x: -MAX_HORIZONTAL_COORDINATE, y: MIN_WORLD_Y, z: -MAX_HORIZONTAL_COORDINATE },
  max: { x: MAX_HORIZONTAL_COORDINATE, y: MAX_WORLD_Y, z: MAX_HORIZONTAL_COORDINATE },
};

export function isInsideWorld({ min, max }: Box): boolean {
  return containsPosition(WORLD_BOX, min) && containsPosition(WORLD_BOX, max);
}

/** Entities may be above or below the blocks of the world, but not beyond its border. */
export function isWithinWorldBorder({ x, y, z }: Vector3): boolean {
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) <= MAX_HORIZONTAL_COORDINATE;
}
