import type { Color } from '../color';
import { paintFlame, paintGlow } from '../patterns/lightPatterns';
import { paintGlass } from '../patterns/masonryPatterns';
import { addBevel, addBorder, addOverlay, addRectangles } from '../patterns/pattern';
import { paintCobble, paintGrain, paintLiquid, paintSoil } from '../patterns/terrainPatterns';
import { paintWindowPanel } from '../patterns/woodPatterns';
import { defineMountedShape } from '../shapes/basicShapes';
import { CAMPFIRE, LANTERN, TORCH } from '../shapes/fixtureShapes';
import {
  type ArtRule,
  type ArtTable,
  defineArt,
  defineCube,
  defineFamily,
  EMISSIVE,
  TRANSLUCENT,
} from './defineArt';

export const FIRE_COLOR: Color = 0xf4781c;
export const SOUL_FIRE_COLOR: Color = 0x2cc0dc;

const TORCH_COLORS = {
  torch: 0xffb02e,
  soul_torch: SOUL_FIRE_COLOR,
  redstone_torch: 0xf42818,
  unlit_redstone_torch: 0x541410,
  copper_torch: 0x5cdc7c,
  underwater_torch: 0xc8dcfc,
  colored_torch_red: 0xf44040,
  colored_torch_green: 0x48d848,
  colored_torch_blue: 0x4078f4,
  colored_torch_purple: 0xb050f0,
};

const FROGLIGHT_COLORS = { ochre: 0xf6d67c, verdant: 0xaadca0, pearlescent: 0xdcbce0 };

export function createLightRules(): ArtRule[] {
  return [
    ...defineFamily(TORCH_COLORS, { '*': (color) => defineArt(TORCH, paintGlow(color), EMISSIVE) }),
    ...defineFamily(FROGLIGHT_COLORS, {
      '*_froglight': (color) => defineCube(addBevel(paintGlow(color, 11), 0.1), EMISSIVE),
    }),
  ];
}

export function createLightTable(): ArtTable {
  const lampFrame = paintWindowPanel(0x5c3a24);
  return {
    lantern: defineArt(LANTERN, paintLiquid(0xffc04a, 0xfff2b8), EMISSIVE),
    soul_lantern: defineArt(LANTERN, paintLiquid(0x54d8ec, 0xd8fcff), EMISSIVE),
    campfire: defineArt(CAMPFIRE, paintFlame(FIRE_COLOR), EMISSIVE),
    soul_campfire: defineArt(CAMPFIRE, paintFlame(SOUL_FIRE_COLOR), EMISSIVE),
    glowstone: defineCube(paintCobble(0xfcd878, 0xc48c40), EMISSIVE),
    shroomlight: defineCube(paintCobble(0xffb864, 0xe87830), EMISSIVE),
    sea_lantern: defineCube(addBorder(paintGlow(0xb4e4dc, 8), paintSoil(0x84b8ac)), EMISSIVE),
    redstone_lamp: defineCube(addOverlay(paintSoil(0x9a6636), lampFrame)),
    lit_redstone_lamp: defineCube(addOverlay(paintGlow(0xffcc66, 8), lampFrame), EMISSIVE),
    beacon: defineCube(addRectangles(paintGlass(0xc8f0f4, 0.4), paintGlow(0x54e4dc, 6), [3, 3, 10, 10]), {
      ...TRANSLUCENT,
      ...EMISSIVE,
    }),
    end_rod: defineArt(
      defineMountedShape([6, 6, 0, 10, 10, 1], [7, 7, 1, 9, 9, 16]),
      paintGrain(0xfcf4e8, 0.03),
      EMISSIVE,
    ),
  };
}
