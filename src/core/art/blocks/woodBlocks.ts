import type { BlockArt } from '../blockArt';
import type { Color } from '../color';
import { paintBricks, paintPillar, SMALL_BRICKS } from '../patterns/masonryPatterns';
import type { Pattern } from '../patterns/pattern';
import { SAPLING } from '../patterns/plantSprites';
import { addSpeckles, paintGrain, paintLeaves, paintStone } from '../patterns/terrainPatterns';
import {
  paintBark,
  paintBirchBark,
  paintLowerDoor,
  paintPlanks,
  paintRings,
  paintWindowPanel,
} from '../patterns/woodPatterns';
import { defineUprightShape } from '../shapes/basicShapes';
import { defineBoardOnPost } from '../shapes/fixtureShapes';
import { DOOR, TRAPDOOR } from '../shapes/hingedShapes';
import { type ArtRule, defineArt, defineCube, defineFamily, definePlant } from './defineArt';

interface Wood {
  readonly color: Color;
  readonly planks: Pattern;
  readonly bark: Pattern;
  readonly leafColor: Color;
}

export const OAK_COLOR: Color = 0xbf975a;

export function createWoodRules(): ArtRule[] {
  return defineFamily(
    {
      oak: defineWood(OAK_COLOR, paintBark(0x73573a), 0x4a9638),
      spruce: defineWood(0x7d5a36, paintBark(0x4a3320), 0x3a6b48),
      birch: defineWood(0xdac78c, paintBirchBark(0xe6e4da), 0x74a34c),
      jungle: defineWood(0xb67f58, paintStone(0x63502a, 0.22), 0x3ca030),
      acacia: defineWood(0xbb6336, paintBark(0x736b60), 0x6f9a30),
      dark_oak: defineWood(0x51371f, paintBark(0x40301e), 0x33782c),
      mangrove: defineWood(0x823b35, paintBark(0x5a442e), 0x558f30),
      cherry: defineWood(0xe8b8b0, paintBark(0x452733), 0xf3aed0),
      pale_oak: defineWood(0xe8dfda, paintBark(0x625954), 0x87937f),
      poplar: defineWood(0xa89c8c, paintBark(0x554636), 0xdca838),
      bamboo: defineWood(0xd0b959, paintPillar(0x85973f), 0x5f9c2e),
      crimson: defineWood(0x7a3a54, addSpeckles(paintBark(0x5a2230), 0xb8302e, 0.08), 0x92201f),
      warped: defineWood(0x34807b, addSpeckles(paintBark(0x41304f), 0x1ea594, 0.08), 0x1a8a84),
    },
    {
      '*_planks': ({ planks }) => defineCube(planks),
      '*_(?:log|stem|block)': ({ color, bark }) => defineCube(bark, { top: paintRings(color, bark) }),
      '*_(?:wood|hyphae)': ({ bark }) => defineCube(bark),
      'stripped_*_(?:log|stem|block)': ({ color }) =>
        defineCube(paintBark(color, 0.05), { top: paintRings(color, paintGrain(color)) }),
      'stripped_*_(?:wood|hyphae)': ({ color }) => defineCube(paintBark(color, 0.05)),
      '*_mosaic': ({ color }) => defineCube(paintBricks(color, SMALL_BRICKS)),
      '*_leaves': ({ leafColor }) => defineCube(paintLeaves(leafColor)),
      '*_(?:sapling|propagule)': ({ leafColor }) => definePlant(SAPLING, leafColor, 0x73573a),
      '*_door': ({ color }) => defineDoor(color),
      '*_trapdoor': ({ color }) => defineTrapdoor(color),
      '*_standing_sign': ({ planks }) => defineArt(defineBoardOnPost([0, 8, 7, 16, 16, 9]), planks),
      '*_wall_sign': ({ planks }) => defineArt(defineUprightShape([0, 4, 0, 16, 12, 2]), planks),
      '*_hanging_sign': ({ planks }) =>
        defineArt(
          defineUprightShape([1, 0, 7, 15, 10, 9], [3, 10, 7, 4, 16, 9], [12, 10, 7, 13, 16, 9]),
          planks,
        ),
      '*_shelf': ({ planks }) =>
        defineArt(
          defineUprightShape([0, 0, 0, 16, 4, 5], [0, 4, 0, 16, 12, 3], [0, 12, 0, 16, 16, 5]),
          planks,
        ),
    },
  );
}

export function defineDoor(color: Color): BlockArt {
  return defineArt(DOOR, paintLowerDoor(color), { top: paintWindowPanel(color) });
}

export function defineTrapdoor(color: Color): BlockArt {
  return defineArt(TRAPDOOR, paintWindowPanel(color));
}

function defineWood(color: Color, bark: Pattern, leafColor: Color): Wood {
  return { color, planks: paintPlanks(color), bark, leafColor };
}
