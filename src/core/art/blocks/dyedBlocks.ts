import type { BlockArt } from '../blockArt';
import { type Color, shadeColor } from '../color';
import { paintGlass, paintGlaze, paintPolished } from '../patterns/masonryPatterns';
import { addRectangles, type Rectangle } from '../patterns/pattern';
import { paintGrain, paintSoil, paintWool } from '../patterns/terrainPatterns';
import { defineUprightShape } from '../shapes/basicShapes';
import { type ArtRule, defineArt, defineCube, defineFamily, TRANSLUCENT } from './defineArt';

/** Each material takes a dye differently, and pictures made of blocks depend on those differences. */
interface Dye {
  readonly wool: Color;
  readonly concrete: Color;
  readonly terracotta: Color;
}

const DYES: Readonly<Record<string, Dye>> = {
  white: { wool: 0xecefef, concrete: 0xd8dddf, terracotta: 0xd2b3a2 },
  light_gray: { wool: 0x92928b, concrete: 0x808077, terracotta: 0x886c62 },
  gray: { wool: 0x42484c, concrete: 0x393c40, terracotta: 0x3c2c25 },
  black: { wool: 0x1b1b20, concrete: 0x0f1116, terracotta: 0x281913 },
  brown: { wool: 0x754a2a, concrete: 0x623e22, terracotta: 0x4f3525 },
  red: { wool: 0xa82b25, concrete: 0x942424, terracotta: 0x903e30 },
  orange: { wool: 0xf07818, concrete: 0xe06406, terracotta: 0xa35528 },
  yellow: { wool: 0xf8c72c, concrete: 0xf1b018, terracotta: 0xbb8626 },
  lime: { wool: 0x72ba1e, concrete: 0x60aa1c, terracotta: 0x697736 },
  green: { wool: 0x56701e, concrete: 0x4b5d26, terracotta: 0x4d542c },
  cyan: { wool: 0x188b92, concrete: 0x187888, terracotta: 0x585c5c },
  light_blue: { wool: 0x3eb0da, concrete: 0x268ac8, terracotta: 0x726e8a },
  blue: { wool: 0x373ca0, concrete: 0x2e3191, terracotta: 0x4b3d5c },
  purple: { wool: 0x7b2cad, concrete: 0x66229d, terracotta: 0x774757 },
  magenta: { wool: 0xbe47b5, concrete: 0xaa32a0, terracotta: 0x96596d },
  pink: { wool: 0xee90ae, concrete: 0xd66790, terracotta: 0xa34f50 },
};

export function createDyeRules(): ArtRule[] {
  return defineFamily(DYES, {
    '*_wool': ({ wool }) => defineCube(paintWool(wool)),
    '*_concrete': ({ concrete }) => defineCube(paintGrain(concrete, 0.012)),
    '*_concrete_powder': ({ wool }) => defineCube(paintGrain(shadeColor(wool, 0.08), 0.09)),
    '*_terracotta': ({ terracotta }) => defineCube(paintSoil(terracotta, 0.035)),
    '*_glazed_terracotta': ({ wool, terracotta }) => defineCube(paintGlaze(wool, terracotta)),
    '*_stained_glass': ({ wool }) => defineCube(paintGlass(wool, 0.5), TRANSLUCENT),
    '*_shulker_box': ({ wool }) => defineShulkerBox(wool),
    '*_candle': ({ wool }) => defineCandle(wool),
  });
}

export function defineShulkerBox(color: Color): BlockArt {
  const shell = paintPolished(color);
  const seam: Rectangle[] = [
    [0, 10, 5, 1],
    [4, 7, 1, 3],
    [4, 7, 8, 1],
    [11, 7, 1, 3],
    [11, 10, 5, 1],
  ];
  return defineCube(addRectangles(shell, shadeColor(color, -0.4), ...seam), { top: shell });
}

export function defineCandle(color: Color): BlockArt {
  const wax = addRectangles(paintGrain(color), 0xffd970, [0, 0, 16, 9]);
  return defineArt(defineUprightShape([6, 0, 6, 9, 7, 9], [7, 7, 7, 8, 9, 8]), wax, {
    top: paintGrain(color),
  });
}
