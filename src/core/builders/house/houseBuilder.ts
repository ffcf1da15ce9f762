import type { Builder } from '../Builder';
import { emitBlueprint } from '../emitter/emitBlueprint';
import { houseSchema, type HouseParameters } from './houseParameters';
import { HOUSE_PRESETS } from './housePresets';
import { planHouse } from './planHouse';

/** Where players stand in a flat world, such as an exported .mcworld. */
const FLAT_WORLD_GROUND_LEVEL = -60;

export const houseBuilder: Builder<HouseParameters> = {
  kind: 'house',
  schema: houseSchema,
  defaultParameters: { ...HOUSE_PRESETS.house, groundLevel: FLAT_WORLD_GROUND_LEVEL, hasLights: true },
  *generateProgram(parameters, context) {
    const blueprint = planHouse(parameters);
    yield;
    return yield* emitBlueprint(blueprint, context);
  },
};
