import type { Box } from '../../geometry/box';
import { Facade } from './Facade';
import type { HouseParameters } from './houseParameters';
import { MATERIAL_SETS, type MaterialSet } from './materialSets';

/**
 * The state that turns a door was renamed in 1.21.60. A door without that state fits an east wall in every
 * release, so the house stands west of the player.
 */
export const ENTRANCE_SIDE = 'east';

/** The smallest width and depth that leave a usable room behind balconies. */
export const MIN_SIZE_FOR_BALCONIES = 9;

const DISTANCE_FROM_PLAYER = 3;

/** The two sides that the preview shows come first, and receive the chimney. */
const SIDES = ['south', 'east', 'north', 'west'] as const;

/** The measurements that the parts of a house share. The ground floor starts at y = 0. */
export interface HouseLayout extends HouseParameters {
  readonly materials: MaterialSet;
  /** The outer size, at y = 0. */
  readonly footprint: Box;
  /** The space within the walls, at y = 0. */
  readonly interior: Box;
  readonly facades: readonly Facade[];
  /** The distance of the walls behind the posts and beams: 1 with balconies, otherwise 0. */
  readonly wallInset: number;
  /** The door's column on the entrance side. */
  readonly doorColumn: number;
  /** The first layer above the top ceiling. */
  readonly roofY: number;
}

export function createHouseLayout(parameters: HouseParameters): HouseLayout {
  const { width, depth, floorCount, floorHeight } = parameters;
  const hasBalconies = parameters.hasBalconies && Math.min(width, depth) >= MIN_SIZE_FOR_BALCONIES;
  const wallInset = hasBalconies ? 1 : 0;
  const doorColumn = Math.floor(depth / 2);
  const footprint = {
    min: { x: 1 - DISTANCE_FROM_PLAYER - width, y: 0, z: -doorColumn },
    max: { x: -DISTANCE_FROM_PLAYER, y: 0, z: depth - 1 - doorColumn },
  };
  return {
    ...parameters,
    hasBalconies,
    materials: MATERIAL_SETS[parameters.material],
    footprint,
    interior: getLayers(footprint, { minY: 0, inset: wallInset + 1 }),
    facades: SIDES.map((side) => new Facade(side, footprint)),
    wallInset,
    doorColumn,
    roofY: floorCount * floorHeight,
  };
}

/** Returns the layers `minY` to `maxY` over the area of a box, without `inset` blocks on each side. */
export function getLayers(
  { min, max }: Box,
  { minY, maxY = minY, inset = 0 }: { minY: number; maxY?: number; inset?: number },
): Box {
  return {
    min: { x: min.x + inset, y: minY, z: min.z + inset },
    max: { x: max.x - inset, y: maxY, z: max.z - inset },
  };
}

/** Returns the y at which a player stands on each floor, from the ground floor up. */
export function listFloorLevels({ floorCount, floorHeight }: HouseParameters): number[] {
  return Array.from({ length: floorCount }, (_, floorIndex) => floorIndex * floorHeight);
}
