import type { Direction } from '../geometry/direction';
import { MAX_BRIGHTNESS } from './sceneMesh';

/** Light comes from above and from the south-west, so the default view shows three distinct tones. */
const BRIGHTNESS_BY_DIRECTION: Readonly<Record<Direction, number>> = {
  up: 1,
  south: 0.87,
  west: 0.76,
  north: 0.82,
  east: 0.68,
  down: 0.56,
};

/** Keeps the edges of a glowing cube readable. */
const EMISSIVE_SHADING_SHARE = 0.3;

/** Indexed by the number of blocks, from 0 to 3, that crowd a corner. */
export const OCCLUSION_FACTORS: readonly number[] = [1, 0.82, 0.68, 0.56];

export const RISER_OCCLUSION_FACTOR = 0.66;

/** How far a shadow moves along the ground for each block of height. */
export const SHADOW_DRIFT = { x: 0.5, z: -0.12 };

export function getFaceBrightness(direction: Direction, isEmissive = false): number {
  const shading = (1 - BRIGHTNESS_BY_DIRECTION[direction]) * (isEmissive ? EMISSIVE_SHADING_SHARE : 1);
  return Math.round((1 - shading) * MAX_BRIGHTNESS);
}
