import { z } from 'zod';
import { MAX_WORLD_Y, MIN_WORLD_Y } from '../../catalog/gameLimits';
import { createIntegerSchema, hasNoIssues } from '../IntegerRange';
import { MATERIAL_SET_IDS } from './materialSets';

export const ROOF_TYPES = ['gable', 'hip', 'flat', 'battlement'] as const;
export type RoofType = (typeof ROOF_TYPES)[number];

export const HOUSE_RANGES = {
  width: { minimum: 3, maximum: 64 },
  depth: { minimum: 3, maximum: 64 },
  floorCount: { minimum: 1, maximum: 32 },
  floorHeight: { minimum: 3, maximum: 8 },
  // The foundation lies one block below the player's feet.
  groundLevel: { minimum: MIN_WORLD_Y + 1, maximum: MAX_WORLD_Y },
} as const;

const fieldsSchema = z.strictObject({
  /** The outer size along x, roof and frame included. */
  width: createIntegerSchema(HOUSE_RANGES.width),
  /** The outer size along z. */
  depth: createIntegerSchema(HOUSE_RANGES.depth),
  floorCount: createIntegerSchema(HOUSE_RANGES.floorCount),
  /** Includes the ceiling. */
  floorHeight: createIntegerSchema(HOUSE_RANGES.floorHeight),
  /** The y of the player's feet. It only serves the check against the build limit. */
  groundLevel: createIntegerSchema(HOUSE_RANGES.groundLevel),
  material: z.enum(MATERIAL_SET_IDS),
  roof: z.enum(ROOF_TYPES),
  /** Sets the walls one block back from the posts and beams, where the house is large enough. */
  hasBalconies: z.boolean(),
  hasLights: z.boolean(),
});

export type HouseParameters = z.infer<typeof fieldsSchema>;

export const houseSchema = fieldsSchema.refine((house) => house.groundLevel <= getMaxGroundLevel(house), {
  path: ['groundLevel'],
  error: `groundLevel plus the height of the house must not exceed ${MAX_WORLD_Y + 1}`,
  when: hasNoIssues,
});

/** The highest y at which the player can stand for the house to fit under the build limit. */
export function getMaxGroundLevel(house: HouseParameters): number {
  return MAX_WORLD_Y + 1 - getHouseHeight(house);
}

/** The layers from the player's feet to the top of the roof. */
export function getHouseHeight(house: HouseParameters): number {
  return house.floorCount * house.floorHeight + getRoofHeight(house);
}

function getRoofHeight({ roof, width, depth, hasLights }: HouseParameters): number {
  switch (roof) {
    case 'flat':
      return 1;
    case 'battlement':
      return hasLights ? 3 : 2;
    case 'gable':
    case 'hip':
      return Math.ceil(Math.min(width, depth) / 2);
  }
}
