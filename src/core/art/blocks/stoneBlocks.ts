import type { BlockArt } from '../blockArt';
import { type Color, mixColors, shadeColor } from '../color';
import { GEM } from '../patterns/emblemSprites';
import { paintGlow } from '../patterns/lightPatterns';
import {
  addCracks,
  LARGE_BRICKS,
  LARGE_TILES,
  paintBars,
  paintBricks,
  paintChiseled,
  paintGrate,
  paintMetal,
  paintPillar,
  paintPolished,
  SMALL_BRICKS,
  SMALL_TILES,
} from '../patterns/masonryPatterns';
import { addBevel, addBorder } from '../patterns/pattern';
import { SPIKE } from '../patterns/plantSprites';
import {
  addOre,
  addSpeckles,
  paintCobble,
  paintCrystal,
  paintGrain,
  paintSoil,
  paintStone,
  paintStrata,
} from '../patterns/terrainPatterns';
import { paintBark } from '../patterns/woodPatterns';
import { defineMountedShape, defineUprightShape } from '../shapes/basicShapes';
import { PANE } from '../shapes/connectedShapes';
import { CHAIN, CHEST, LANTERN } from '../shapes/fixtureShapes';
import {
  addEmblem,
  type ArtRule,
  type ArtTable,
  CUTOUT,
  defineArt,
  defineCube,
  defineFamily,
  definePlant,
  EMISSIVE,
} from './defineArt';
import { defineDoor, defineTrapdoor } from './woodBlocks';

export const STONE_COLOR: Color = 0x8b8e94;

/** The stones that can be worked, by the name that their worked forms use. */
const STONE_COLORS = {
  stone: STONE_COLOR,
  granite: 0x9f6e5a,
  diorite: 0xc6c6c7,
  andesite: 0x898d8c,
  deepslate: 0x4f5057,
  blackstone: 0x373139,
  tuff: 0x6c7068,
  basalt: 0x55555c,
  sandstone: 0xdccf9e,
  red_sandstone: 0xba6526,
  quartz: 0xede7e0,
  calcite: 0xe0e1dd,
  packed_ice: 0x8fb6f6,
  snow: 0xeef5fa,
  soulshale: 0x5a4a44,
  cinnabar: 0xa5483f,
  sulfur: 0xcdbf62,
};

const ORE_COLORS = {
  coal: 0x2a292e,
  iron: 0xdcb092,
  copper: 0xe07c4e,
  gold: 0xf8d438,
  redstone: 0xe2261c,
  lapis: 0x2a58cc,
  emerald: 0x26d465,
  diamond: 0x54e8e0,
};

const COPPER_COLORS = { '': 0xc47052, exposed_: 0xa58068, weathered_: 0x6f9c70, oxidized_: 0x52a888 };

export function createStoneRules(): ArtRule[] {
  return [
    ...defineFamily(STONE_COLORS, {
      '(?:polished|cut)_*': (color) => defineCube(paintPolished(color)),
      'smooth_*': (color) => defineCube(paintGrain(color, 0.025)),
      'cobbled_*': (color) => defineCube(paintCobble(color)),
      '(?:polished_)?*_bricks': (color) => defineCube(paintBricks(color, LARGE_BRICKS)),
      '*_tiles': (color) => defineCube(paintBricks(shadeColor(color, -0.25), SMALL_TILES)),
      'chiseled_(?:polished_)?*(?:_bricks|_block)?': (color) => defineCube(paintChiseled(color)),
    }),
    ...defineFamily(ORE_COLORS, {
      '*_ore': (color) => defineCube(addOre(paintStone(STONE_COLOR), color)),
      'deepslate_*_ore': (color) => defineCube(addOre(paintStone(STONE_COLORS.deepslate), color)),
      'raw_*_block': (color) => defineCube(paintCobble(shadeColor(color, -0.1))),
    }),
    ...defineFamily(COPPER_COLORS, {
      '*copper(?:_block)?': (color) => defineCube(paintMetal(color)),
      '*cut_copper': (color) => defineCube(paintBricks(color, LARGE_TILES)),
      '*chiseled_copper': (color) => defineCube(paintChiseled(color)),
      '*copper_grate': (color) => defineCube(paintGrate(color), CUTOUT),
      '*copper_bulb': (color) => defineCube(addEmblem(paintMetal(color), GEM, 0xffcf70)),
      '*copper_door': defineDoor,
      '*copper_trapdoor': defineTrapdoor,
      '*copper_bars': (color) => defineArt(PANE, paintBars(color)),
      '*copper_chain': (color) => defineArt(CHAIN, paintGrain(color)),
      '*copper_chest': (color) => defineArt(CHEST, paintMetal(color)),
      '*copper_lantern': (color) => defineArt(LANTERN, paintGlow(mixColors(color, 0x6cf08c, 0.7)), EMISSIVE),
      '*copper_golem_statue': (color) =>
        defineArt(
          defineUprightShape([5, 0, 6, 11, 8, 10], [4, 8, 4, 12, 13, 12], [7, 13, 7, 9, 16, 9]),
          paintSoil(color),
        ),
      '*lightning_rod': (color) =>
        defineArt(defineMountedShape([7, 7, 0, 9, 9, 12], [6, 6, 12, 10, 10, 16]), paintGrain(color)),
    }),
  ];
}

export function createStoneTable(): ArtTable {
  const { granite, diorite, andesite, deepslate, blackstone, tuff, basalt, quartz, calcite, sulfur } =
    STONE_COLORS;
  const obsidian = addSpeckles(paintCobble(0x241a38, 0x120d1e), 0x503a80, 0.04);
  return {
    stone: defineCube(paintStone(STONE_COLOR)),
    cobblestone: defineCube(paintCobble(0x909297)),
    smooth_stone: defineCube(paintPolished(0xa3a5a8, 0.03)),
    granite: defineCube(addSpeckles(paintSoil(granite), 0xc79a86, 0.08)),
    diorite: defineCube(addSpeckles(paintSoil(diorite), 0x88888c, 0.12)),
    andesite: defineCube(addSpeckles(paintSoil(andesite), 0xaab0ac, 0.08)),
    deepslate: defineCube(paintStone(deepslate, 0.16), { top: paintSoil(deepslate) }),
    reinforced_deepslate: defineCube(addBorder(paintStone(deepslate), paintPolished(0xb4b8a0), 2)),
    blackstone: defineCube(paintSoil(blackstone, 0.1)),
    gilded_blackstone: defineCube(addOre(paintSoil(blackstone, 0.1), ORE_COLORS.gold)),
    tuff: defineCube(paintSoil(tuff)),
    calcite: defineCube(paintSoil(calcite, 0.08)),
    calcite_pillar: definePillar(calcite),
    basalt: defineCube(paintBark(basalt), { top: paintCobble(basalt) }),
    cinnabar: defineCube(paintStone(STONE_COLORS.cinnabar)),
    sulfur: defineCube(paintSoil(sulfur)),
    potent_sulfur: defineCube(addOre(paintSoil(sulfur), 0xf7ee5a)),
    sulfur_spike: definePlant(SPIKE, sulfur),
    dripstone_block: defineCube(paintStrata(0x8a6e5e, 0.14), { top: paintSoil(0x8a6e5e, 0.1) }),
    pointed_dripstone: definePlant(SPIKE, 0x8a6e5e),
    bedrock: defineCube(paintStone(0x58585c, 0.5)),
    obsidian: defineCube(obsidian),
    crying_obsidian: defineCube(addOre(obsidian, 0x9a2cf0)),
    sandstone: defineSandstone(STONE_COLORS.sandstone),
    red_sandstone: defineSandstone(STONE_COLORS.red_sandstone),
    brick_block: defineCube(paintBricks(0xbb5440, SMALL_BRICKS, 0x80463c)),
    mud_bricks: defineCube(paintBricks(0x926f53, SMALL_BRICKS)),
    resin_bricks: defineCube(paintBricks(0xd8621e, SMALL_BRICKS)),
    chiseled_resin_bricks: defineCube(paintChiseled(0xd8621e)),
    nether_brick: defineCube(paintBricks(0x3e1f26, SMALL_BRICKS, 0x1e0f14)),
    red_nether_brick: defineCube(paintBricks(0x641418, SMALL_BRICKS)),
    chiseled_nether_bricks: defineCube(paintChiseled(0x3e1f26)),
    quartz_block: defineCube(addBevel(paintStone(quartz, 0.03), 0.06)),
    quartz_pillar: definePillar(quartz),
    end_stone: defineCube(paintSoil(0xdde0a2, 0.12)),
    end_bricks: defineCube(paintBricks(0xdfe3a8, LARGE_BRICKS)),
    purpur_block: defineCube(paintBricks(0xae82ae, LARGE_TILES)),
    purpur_pillar: definePillar(0xae82ae),
    prismarine: defineCube(paintCobble(0x6aa89e, 0x47807f)),
    prismarine_bricks: defineCube(paintBricks(0x69b2a4, LARGE_TILES)),
    dark_prismarine: defineCube(paintBricks(0x386352, SMALL_TILES)),
    coal_block: defineCube(paintPolished(0x1b1a1e)),
    iron_block: defineCube(paintMetal(0xdadde0)),
    gold_block: defineCube(paintMetal(0xf7cf38)),
    diamond_block: defineCube(paintMetal(0x5ee6dd)),
    emerald_block: defineCube(paintMetal(0x2ecb5c)),
    lapis_block: defineCube(addSpeckles(paintPolished(0x24489a, 0.12), 0x5f86dc, 0.05)),
    redstone_block: defineCube(paintChiseled(0xc2200f)),
    netherite_block: defineCube(paintMetal(0x453e42)),
    amethyst_block: defineCube(paintCrystal(0x8a62c6)),
    budding_amethyst: defineCube(addCracks(paintCrystal(0x8a62c6))),
    amethyst_cluster: definePlant(SPIKE, 0xb48aee),
  };
}

function definePillar(color: Color): BlockArt {
  return defineCube(paintPillar(color, 0.1), { top: paintChiseled(color) });
}

function defineSandstone(color: Color): BlockArt {
  return defineCube(paintStrata(color), { top: paintGrain(color, 0.03) });
}
