import type { BlockArt } from '../blockArt';
import { type Color, setOpacity, shadeColor, TRANSPARENT } from '../color';
import { GEM } from '../patterns/emblemSprites';
import { paintFlame } from '../patterns/lightPatterns';
import {
  addCracks,
  paintBricks,
  paintChiseled,
  paintGlass,
  paintPillar,
  SMALL_TILES,
} from '../patterns/masonryPatterns';
import { paintSprite } from '../patterns/paintSprite';
import { addBorder, addRectangles, flipPattern, type Pattern } from '../patterns/pattern';
import { paintWeb } from '../patterns/plantPatterns';
import { SPIKE } from '../patterns/plantSprites';
import {
  addFringe,
  addOre,
  addSpeckles,
  paintCobble,
  paintCrystal,
  paintGrain,
  paintLiquid,
  paintSoil,
  paintStone,
  paintStrata,
} from '../patterns/terrainPatterns';
import { paintRings } from '../patterns/woodPatterns';
import { INVISIBLE, PORTAL, SLAB, SNOW_LAYER } from '../shapes/basicShapes';
import { CROSS } from '../shapes/flatShapes';
import {
  addEmblem,
  type ArtTable,
  CUTOUT,
  defineArt,
  defineCube,
  definePlant,
  EMISSIVE,
  TRANSLUCENT,
} from './defineArt';
import { FIRE_COLOR, SOUL_FIRE_COLOR } from './lightBlocks';

export const GRASS_COLOR: Color = 0x74b84c;

export function createTerrainTable(): ArtTable {
  const dirt = addSpeckles(paintSoil(0x8d6444, 0.12), 0xa58a70, 0.025);
  const sand = paintGrain(0xe2d4a2, 0.055);
  const snow = paintGrain(0xf4f9fc, 0.02);
  const gravel = addSpeckles(paintSoil(0x88817f, 0.24), 0xa3907f, 0.06);
  const netherrack = paintSoil(0x702e2d, 0.18);
  const sculk = addSpeckles(paintSoil(0x0f2831, 0.1), 0x1fc4c8, 0.045);
  const defineCoveredSoil = (soil: Pattern, cover: Pattern): BlockArt =>
    defineCube(addFringe(soil, cover), { top: cover, bottom: soil });
  return {
    air: defineArt(INVISIBLE, () => TRANSPARENT, CUTOUT),
    dirt: defineCube(dirt),
    coarse_dirt: defineCube(addSpeckles(paintSoil(0x7a573c, 0.2), 0x8a8580, 0.06)),
    dirt_with_roots: defineCube(addSpeckles(dirt, 0xbf9672, 0.14)),
    grass_block: defineCoveredSoil(dirt, paintSoil(GRASS_COLOR, 0.09)),
    grass_path: defineCoveredSoil(dirt, paintSoil(0xb0914f, 0.08)),
    podzol: defineCoveredSoil(dirt, paintSoil(0x66451f, 0.18)),
    mycelium: defineCoveredSoil(dirt, paintSoil(0x7a6a73)),
    farmland: defineCube(dirt, { top: paintPillar(0x5a3a1e, 0.2), bottom: dirt }),
    mud: defineCube(paintSoil(0x403c40, 0.07)),
    packed_mud: defineCube(paintSoil(0x926e52, 0.08)),
    clay: defineCube(paintSoil(0xa2a8b5, 0.05)),
    hardened_clay: defineCube(paintSoil(0x995f45, 0.035)),
    sand: defineCube(sand),
    red_sand: defineCube(paintGrain(0xc16a26, 0.055)),
    suspicious_sand: defineCube(addSpeckles(sand, 0xb3a070, 0.1)),
    gravel: defineCube(gravel),
    suspicious_gravel: defineCube(addCracks(gravel)),
    moss_block: defineCube(paintSoil(0x5f7f30, 0.11)),
    pale_moss_block: defineCube(paintSoil(0x747d70, 0.11)),
    snow: defineCube(snow),
    powder_snow: defineCube(paintSoil(0xf4f9fc, 0.04)),
    snow_layer: defineArt(SNOW_LAYER, snow),
    ice: defineCube(paintCrystal(0x94bcfb, 0.72), TRANSLUCENT),
    packed_ice: defineCube(paintCrystal(0x8fb6f6)),
    blue_ice: defineCube(paintCrystal(0x6ca4fa)),
    ice_crystal: definePlant(SPIKE, 0xa8ccfc),
    icicle: defineArt(CROSS, flipPattern(paintSprite(SPIKE, [0xa8ccfc], 'bottom'))),
    water: defineCube(paintLiquid(0x3a8ae8, 0x86c6fa, 0.8), TRANSLUCENT),
    lava: defineCube(paintLiquid(0xe8560e, 0xffd648), EMISSIVE),
    magma: defineCube(paintCobble(0x66281a, 0xfb8a1e)),
    netherrack: defineCube(netherrack),
    crimson_nylium: defineCoveredSoil(netherrack, paintSoil(0xa02626)),
    warped_nylium: defineCoveredSoil(netherrack, paintSoil(0x2a8472)),
    nether_gold_ore: defineCube(addOre(netherrack, 0xf8d438)),
    quartz_ore: defineCube(addOre(netherrack, 0xede7e0)),
    ancient_debris: defineCube(paintStrata(0x66463c, 0.25), {
      top: paintRings(0x70504a, paintSoil(0x4e332c)),
    }),
    soul_sand: defineCube(addOre(paintSoil(0x584234), 0x3a2a22)),
    soul_soil: defineCube(paintStone(0x503d30)),
    nether_wart_block: defineCube(paintSoil(0x800e0c)),
    warped_wart_block: defineCube(paintSoil(0x188080)),
    bone_block: defineCube(paintPillar(0xe5e1cd, 0.07), { top: paintChiseled(0xd8d3ba) }),
    sponge: defineCube(addSpeckles(paintSoil(0xcfc84e), 0x968c2a, 0.14)),
    wet_sponge: defineCube(addSpeckles(paintSoil(0xadb548), 0x6a8436, 0.14)),
    slime: defineJelly(0x74c85c),
    honey_block: defineJelly(0xf8b42e),
    honeycomb_block: defineCube(paintBricks(0xf0a426, SMALL_TILES)),
    resin_block: defineCube(paintCrystal(0xde661a)),
    sculk: defineCube(sculk),
    sculk_catalyst: defineCoveredSoil(paintStone(0xc4ccb4), sculk),
    sculk_sensor: defineArt(SLAB, sculk, { top: addEmblem(sculk, GEM, 0x1fc4c8) }),
    sculk_shrieker: defineArt(SLAB, sculk, { top: addBorder(sculk, paintStone(0xc4ccb4), 3) }),
    fire: defineArt(CROSS, paintFlame(FIRE_COLOR), EMISSIVE),
    soul_fire: defineArt(CROSS, paintFlame(SOUL_FIRE_COLOR), EMISSIVE),
    web: defineArt(CROSS, paintWeb(0xe8ecee)),
    portal: defineArt(PORTAL, paintLiquid(0x7426dc, 0xd096ff, 0.82), { ...TRANSLUCENT, ...EMISSIVE }),
    end_portal: defineCube(addSpeckles(paintGrain(0x0c1220, 0.02), 0x72d8c8, 0.04), EMISSIVE),
  };
}

function defineJelly(color: Color): BlockArt {
  const core = setOpacity(shadeColor(color, -0.12), 0.92);
  return defineCube(addRectangles(paintGlass(color, 0.72), core, [4, 4, 8, 8]), TRANSLUCENT);
}
