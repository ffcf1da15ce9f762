import type { BlockArt } from '../blockArt';
import { type Color, shadeColor } from '../color';
import { PUMPKIN_FACE } from '../patterns/emblemSprites';
import { paintChiseled, paintPillar } from '../patterns/masonryPatterns';
import { paintSprite, type Sprite } from '../patterns/paintSprite';
import { addOverlay, addRectangles, flipPattern } from '../patterns/pattern';
import { paintCanes, paintGrowth, paintStrand } from '../patterns/plantPatterns';
import {
  BUSH,
  CROP,
  FERN,
  GRASS,
  LILY_PAD,
  MUSHROOM,
  ROUND_FLOWER,
  SAPLING,
  STAR_FLOWER,
  TULIP,
  TWIGS,
} from '../patterns/plantSprites';
import {
  addOre,
  addSpeckles,
  paintGrain,
  paintLeaves,
  paintSoil,
  paintStrata,
} from '../patterns/terrainPatterns';
import { paintBark, paintRings, paintStaves } from '../patterns/woodPatterns';
import { defineUprightShape } from '../shapes/basicShapes';
import { CROSS, FLOOR_DECAL, TALL_PLANT, VINE } from '../shapes/flatShapes';
import {
  addEmblem,
  type ArtRule,
  type ArtTable,
  CUTOUT,
  defineArt,
  defineCube,
  defineFamily,
  definePlant,
} from './defineArt';
import { GRASS_COLOR } from './terrainBlocks';

const STEM_COLOR: Color = 0x4c9434;
const POLLEN_COLOR: Color = 0xf6c62c;
const STALK_COLOR: Color = 0xe0d6c0;
const DEAD_CORAL_COLOR: Color = 0x8a827c;

const FLOWER_COLORS = { red: 0xdc3028, orange: 0xf4882a, yellow: 0xe8bc30, white: 0xf2f4f0, pink: 0xf2b0d4 };
const CORAL_COLORS = { tube: 0x3660d8, brain: 0xd860a4, bubble: 0xaa24aa, fire: 0xb82c36, horn: 0xdcc842 };

export function createPlantRules(): ArtRule[] {
  return [
    ...defineFamily(FLOWER_COLORS, {
      '*_tulip': (color) => defineFlower(TULIP, color),
      '*_poplar_leaves': (color) => defineCube(paintLeaves(shadeColor(color, -0.12))),
    }),
    ...defineFamily(CORAL_COLORS, {
      '*_coral_block': (color) => defineCube(paintLeaves(color)),
      '*_coral(?:_fan|_wall_fan)?': (color) => definePlant(FERN, color),
      'dead_*_coral_block': () => defineCube(paintLeaves(DEAD_CORAL_COLOR)),
      'dead_*_coral(?:_fan|_wall_fan)?': () => definePlant(FERN, DEAD_CORAL_COLOR),
    }),
  ];
}

export function createPlantTable(): ArtTable {
  const azaleaLeaves = paintLeaves(0x648c34);
  const floweringLeaves = addOre(azaleaLeaves, 0xdc7ce4);
  const shrub = defineUprightShape([0, 7, 0, 16, 16, 16], [6, 0, 6, 10, 7, 10]);
  const pumpkinRind = paintPillar(0xe0861e, 0.16);
  const pumpkinTop = addRectangles(paintRings(0xe0861e, pumpkinRind), 0x5f6a28, [6, 6, 4, 4]);
  const defineCarvedPumpkin = (innerColor: Color): BlockArt =>
    defineCube(pumpkinRind, { top: pumpkinTop, front: addEmblem(pumpkinRind, PUMPKIN_FACE, innerColor) });
  return {
    poppy: definePlant(ROUND_FLOWER, FLOWER_COLORS.red, STEM_COLOR, 0x2c2024),
    dandelion: definePlant(ROUND_FLOWER, 0xfbdc34, STEM_COLOR, 0xe89c1c),
    golden_dandelion: defineFlower(STAR_FLOWER, 0xffe680),
    blue_orchid: defineFlower(ROUND_FLOWER, 0x34b4f4),
    allium: definePlant(ROUND_FLOWER, 0xbc7cec, STEM_COLOR, 0xe4c4fc),
    azure_bluet: defineFlower(ROUND_FLOWER, 0xdfe8f4),
    oxeye_daisy: defineFlower(STAR_FLOWER, FLOWER_COLORS.white),
    cornflower: definePlant(STAR_FLOWER, 0x5078ec, STEM_COLOR, 0x2c3c9c),
    lily_of_the_valley: defineFlower(TULIP, 0xf8fff4),
    wither_rose: definePlant(ROUND_FLOWER, 0x2c2626, 0x34381e, 0x121010),
    torchflower: defineFlower(TULIP, 0xfca42c),
    open_eyeblossom: definePlant(ROUND_FLOWER, 0xb8b0b8, 0x5c645a, 0xfc8c1c),
    closed_eyeblossom: definePlant(TULIP, 0x847884, 0x5c645a),
    cactus_flower: defineFlower(ROUND_FLOWER, 0xec7ca0),
    spore_blossom: defineArt(
      CROSS,
      flipPattern(paintSprite(STAR_FLOWER, [0xe06ca8, STEM_COLOR, POLLEN_COLOR], 'bottom')),
    ),
    sunflower: defineTallPlant(STAR_FLOWER, 0xfcd42c, STEM_COLOR, 0x6a4018),
    rose_bush: defineTallPlant(BUSH, FLOWER_COLORS.red, STEM_COLOR),
    lilac: defineTallPlant(BUSH, 0xcc94d8, STEM_COLOR),
    peony: defineTallPlant(BUSH, FLOWER_COLORS.pink, STEM_COLOR),
    pitcher_plant: defineTallPlant(TULIP, 0x7c8cdc, 0x3c8c6c),
    tall_grass: defineTallPlant(GRASS, STEM_COLOR),
    large_fern: defineTallPlant(FERN, STEM_COLOR),
    short_grass: definePlant(GRASS, shadeColor(GRASS_COLOR, -0.08)),
    short_dry_grass: definePlant(GRASS, 0xc8ac70),
    tall_dry_grass: definePlant(CROP, 0xd8c088, 0xc8ac70),
    seagrass: definePlant(GRASS, 0x348c34),
    fern: definePlant(FERN, STEM_COLOR),
    bush: definePlant(BUSH, GRASS_COLOR, STEM_COLOR),
    red_shrub: definePlant(BUSH, 0xd86034, 0xa43828),
    firefly_bush: definePlant(BUSH, 0xfcec8c, 0x646030),
    sweet_berry_bush: definePlant(BUSH, 0xc82434, 0x356c42),
    deadbush: definePlant(TWIGS, 0x906230),
    wheat: definePlant(CROP, 0xdcbc58, 0xa8a03c),
    carrots: definePlant(BUSH, 0xf08c20, STEM_COLOR),
    potatoes: definePlant(BUSH, 0xd4b060, STEM_COLOR),
    beetroot: definePlant(BUSH, 0x9c2438, STEM_COLOR),
    melon_stem: definePlant(TWIGS, 0x7ca434),
    nether_wart: definePlant(MUSHROOM, 0xa01c24, 0x6c1418, 0xcc4444),
    nether_sprouts: definePlant(GRASS, 0x1ca08c),
    crimson_roots: definePlant(TWIGS, 0xa01830),
    warped_roots: definePlant(TWIGS, 0x1ca08c),
    red_mushroom: definePlant(MUSHROOM, FLOWER_COLORS.red, STALK_COLOR, FLOWER_COLORS.white),
    brown_mushroom: definePlant(MUSHROOM, 0xa47c5c, STALK_COLOR, 0xb8906c),
    crimson_fungus: definePlant(MUSHROOM, 0xa42820, STALK_COLOR, FLOWER_COLORS.orange),
    warped_fungus: definePlant(MUSHROOM, 0x1ca08c, STALK_COLOR, FLOWER_COLORS.orange),
    shelf_mushroom: defineArt(defineUprightShape([3, 7, 0, 13, 10, 6]), paintStrata(0xb8845c)),
    red_mushroom_block: defineCube(
      addRectangles(
        paintGrain(0xcc302c, 0.04),
        0xf4ece4,
        [2, 2, 4, 3],
        [10, 5, 3, 3],
        [4, 10, 3, 3],
        [12, 12, 2, 2],
      ),
    ),
    brown_mushroom_block: defineCube(paintSoil(0x987252, 0.06)),
    mushroom_stem: defineCube(paintBark(STALK_COLOR, 0.05)),
    reeds: defineArt(CROSS, paintCanes(0x94c864)),
    bamboo: defineArt(defineUprightShape([6, 0, 6, 9, 16, 9]), paintStaves(0x6c9c24, 0xa8c858)),
    kelp: defineArt(CROSS, paintStrand(0x548c2c)),
    cave_vines: defineArt(CROSS, paintStrand(0x5c8030)),
    cave_vines_body_with_berries: defineArt(CROSS, paintStrand(0x5c8030, 0xfcb038)),
    weeping_vines: defineArt(CROSS, paintStrand(0x941814)),
    twisting_vines: defineArt(CROSS, paintStrand(0x189884)),
    pale_hanging_moss: defineArt(CROSS, paintStrand(0x848c80)),
    hanging_roots: defineArt(CROSS, flipPattern(paintSprite(GRASS, [0xac7c5c], 'bottom'))),
    vine: defineArt(VINE, paintGrowth(0x3c7c28, 0.56)),
    glow_lichen: defineArt(FLOOR_DECAL, paintGrowth(0x8cb8a0, 0.42)),
    sculk_vein: defineArt(FLOOR_DECAL, paintGrowth(0x0c4450, 0.42)),
    resin_clump: defineArt(FLOOR_DECAL, paintGrowth(0xe4701c, 0.3)),
    pink_petals: defineArt(FLOOR_DECAL, paintGrowth(FLOWER_COLORS.pink, 0.32)),
    wildflowers: defineArt(FLOOR_DECAL, paintGrowth(0xf4dc6c, 0.32)),
    leaf_litter: defineArt(FLOOR_DECAL, paintGrowth(0xa0703c, 0.42)),
    frog_spawn: defineArt(FLOOR_DECAL, paintGrowth(0x6c6054, 0.3)),
    waterlily: defineArt(FLOOR_DECAL, paintSprite(LILY_PAD, [0x348c38])),
    big_dripleaf: defineArt(
      defineUprightShape([0, 14, 0, 16, 15, 16], [7, 0, 2, 9, 14, 4]),
      paintSoil(0x74a038),
    ),
    small_dripleaf_block: definePlant(SAPLING, 0x74a038, STEM_COLOR),
    azalea: defineArt(shrub, azaleaLeaves),
    flowering_azalea: defineArt(shrub, floweringLeaves),
    azalea_leaves: defineCube(azaleaLeaves),
    azalea_leaves_flowered: defineCube(floweringLeaves),
    mangrove_roots: defineCube(paintGrowth(0x56422a, 0.62), CUTOUT),
    muddy_mangrove_roots: defineCube(addOverlay(paintSoil(0x403c40), paintGrowth(0x604a2e, 0.5))),
    cactus: defineArt(
      defineUprightShape([1, 0, 1, 15, 16, 15]),
      addSpeckles(paintPillar(0x58902e, 0.2), 0xe4e8b0, 0.04),
    ),
    pumpkin: defineCube(pumpkinRind, { top: pumpkinTop }),
    carved_pumpkin: defineCarvedPumpkin(0x48240c),
    lit_pumpkin: defineCarvedPumpkin(0xfff08c),
    melon_block: defineCube(paintBark(0x78a42a, 0.22), { top: paintRings(0x78a42a, paintGrain(0x54801c)) }),
    hay_block: defineCube(paintStaves(0xd0ac2c, 0x984828), { top: paintSoil(0xc4a028, 0.2) }),
    dried_kelp_block: defineCube(paintStaves(0x36422a, 0xa4a488), { top: paintSoil(0x36422a) }),
    cocoa: defineArt(defineUprightShape([5, 4, 9, 11, 12, 15]), paintPillar(0xa4602c)),
    sea_pickle: defineArt(defineUprightShape([6, 0, 6, 10, 6, 10]), paintSoil(0x6c7c2c)),
    chorus_plant: defineArt(defineUprightShape([4, 0, 4, 12, 16, 12]), paintSoil(0x664066)),
    chorus_flower: defineArt(defineUprightShape([2, 0, 2, 14, 14, 14]), paintChiseled(0xa884a8)),
  };
}

function defineFlower(sprite: Sprite, petalColor: Color): BlockArt {
  return definePlant(sprite, petalColor, STEM_COLOR, POLLEN_COLOR);
}

function defineTallPlant(upperSprite: Sprite, ...palette: Color[]): BlockArt {
  return defineArt(TALL_PLANT, paintSprite(upperSprite, palette, 'bottom'), {
    bottom: paintStrand(STEM_COLOR),
  });
}
