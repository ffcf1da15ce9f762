import type { HouseParameters } from './houseParameters';

const HOUSE_PRESET_IDS = ['house', 'tower', 'room'] as const;
export type HousePresetId = (typeof HOUSE_PRESET_IDS)[number];

type HousePreset = Omit<HouseParameters, 'groundLevel' | 'hasLights'>;

export const HOUSE_PRESETS: Readonly<Record<HousePresetId, HousePreset>> = {
  house: {
    width: 11,
    depth: 15,
    floorCount: 2,
    floorHeight: 5,
    material: 'cottage',
    roof: 'gable',
    hasBalconies: true,
  },
  tower: {
    width: 9,
    depth: 9,
    floorCount: 5,
    floorHeight: 5,
    material: 'stone',
    roof: 'battlement',
    hasBalconies: false,
  },
  room: {
    width: 11,
    depth: 9,
    floorCount: 1,
    floorHeight: 5,
    material: 'oak',
    roof: 'flat',
    hasBalconies: false,
  },
};

/** Returns the preset whose size and roof `house` has, in any material. */
export function findMatchingPreset(house: HouseParameters): HousePresetId | undefined {
  const shapeKeys = ['width', 'depth', 'floorCount', 'floorHeight', 'roof'] as const;
  return HOUSE_PRESET_IDS.find((id) => shapeKeys.every((key) => HOUSE_PRESETS[id][key] === house[key]));
}
