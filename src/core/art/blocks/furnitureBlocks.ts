import type { BlockArt } from '../blockArt';
import { type Color, shadeColor, TRANSPARENT } from '../color';
import { EYES, GEM, MUSIC_NOTE, TOOLS } from '../patterns/emblemSprites';
import { paintGlow } from '../patterns/lightPatterns';
import {
  paintBars,
  paintBricks,
  paintChiseled,
  paintGlass,
  paintMetal,
  paintPillar,
  paintPolished,
} from '../patterns/masonryPatterns';
import { paintSprite } from '../patterns/paintSprite';
import { addBorder, addOverlay, addRectangles } from '../patterns/pattern';
import {
  addSpeckles,
  paintCobble,
  paintGrain,
  paintSoil,
  paintStone,
  paintWool,
} from '../patterns/terrainPatterns';
import {
  paintBark,
  paintBookshelf,
  paintPlanks,
  paintRings,
  paintRungs,
  paintStaves,
} from '../patterns/woodPatterns';
import { defineMountedShape, defineUprightShape } from '../shapes/basicShapes';
import { PANE } from '../shapes/connectedShapes';
import { BED, CHAIN, CHEST, defineBoardOnPost } from '../shapes/fixtureShapes';
import { WALL_DECAL } from '../shapes/flatShapes';
import {
  addEmblem,
  type ArtRule,
  type ArtTable,
  CUTOUT,
  defineArt,
  defineCube,
  defineFamily,
  TRANSLUCENT,
} from './defineArt';
import { defineCandle, defineShulkerBox } from './dyedBlocks';
import { STONE_COLOR } from './stoneBlocks';
import { defineDoor, defineTrapdoor, OAK_COLOR } from './woodBlocks';

const HEAD_COLORS = {
  player_head: 0xc8946c,
  zombie_head: 0x5c9048,
  creeper_head: 0x6cc05c,
  piglin_head: 0xe4a07c,
  dragon_head: 0x2c2434,
  skeleton_skull: 0xd0d0cc,
  wither_skeleton_skull: 0x3c3c40,
  dried_ghast: 0xb0a4a4,
};

export function createFurnitureRules(): ArtRule[] {
  return defineFamily(HEAD_COLORS, {
    '*': (color) =>
      defineArt(defineUprightShape([4, 0, 4, 12, 8, 12]), paintGrain(color), {
        front: addOverlay(paintGrain(color), paintSprite(EYES, [shadeColor(color, -0.7)], 'bottom')),
      }),
  });
}

export function createFurnitureTable(): ArtTable {
  const planks = paintPlanks(OAK_COLOR);
  const darkWood = paintBark(0x5c4026, 0.08);
  const framedPlanks = addBorder(planks, darkWood);
  const iron = paintPolished(0x4a4c54, 0.08);
  const stone = paintPolished(STONE_COLOR);
  const speakerBox = addBorder(paintWool(0x8a5a3c), darkWood);
  const tub = defineUprightShape(
    [0, 0, 0, 16, 16, 2],
    [0, 0, 14, 16, 16, 16],
    [0, 0, 2, 2, 16, 14],
    [14, 0, 2, 16, 16, 14],
    [2, 0, 2, 14, 4, 14],
  );
  const bannerCloth = paintWool(0xecefef);
  const defineWorkbench = (topColor: Color): BlockArt =>
    defineCube(
      addRectangles(addEmblem(framedPlanks, TOOLS, 0xc8ccd4, 0x5c4026), paintStone(topColor), [0, 0, 16, 3]),
      {
        top: addBorder(paintBricks(topColor, { width: 5, height: 5, offset: 0 }), darkWood),
        bottom: planks,
      },
    );
  return {
    crafting_table: defineWorkbench(0xb0703c),
    cartography_table: defineWorkbench(0xdcd0a8),
    fletching_table: defineWorkbench(0xd0bc84),
    smithing_table: defineWorkbench(0x3c3e4c),
    loom: defineCube(framedPlanks, {
      front: addRectangles(framedPlanks, paintPillar(0xe8e4dc, 0.3), [3, 3, 10, 8]),
    }),
    bookshelf: defineCube(paintBookshelf(OAK_COLOR), { top: planks }),
    chiseled_bookshelf: defineCube(paintPolished(OAK_COLOR), { front: paintBookshelf(OAK_COLOR) }),
    lectern: defineArt(
      defineUprightShape([1, 0, 1, 15, 2, 15], [5, 2, 5, 11, 12, 11], [0, 12, 2, 16, 15, 15]),
      planks,
    ),
    chest: defineChest(0xb87e32, 0x4c3418),
    trapped_chest: defineChest(0xb87e32, 0x702818),
    ender_chest: defineChest(0x2a4446, 0x121c24),
    barrel: defineCube(paintStaves(0x8a6438, 0x4a4c54), {
      top: addBorder(paintPlanks(0x8a6438), darkWood, 2),
    }),
    undyed_shulker_box: defineShulkerBox(0x966a96),
    composter: defineArt(tub, paintPlanks(0x946034)),
    cauldron: defineArt(tub, iron),
    beehive: defineCube(planks, { front: addRectangles(planks, 0x3c2810, [5, 8, 6, 2]) }),
    bee_nest: defineCube(paintStaves(0xe4b848, 0x9a6c34), { top: paintRings(0xe4b848, darkWood) }),
    noteblock: defineCube(addEmblem(speakerBox, MUSIC_NOTE, 0x2c1c14), { top: speakerBox }),
    jukebox: defineCube(addEmblem(speakerBox, MUSIC_NOTE, 0xf0c850), {
      top: addRectangles(speakerBox, 0x1c1418, [3, 7, 10, 2]),
    }),
    bed: defineArt(BED, paintWool(0xb8302c)),
    straw_bed: defineArt(BED, paintBark(0xd0ac2c)),
    ladder: defineArt(WALL_DECAL, paintRungs(0x94703c, OAK_COLOR)),
    scaffolding: defineCube(
      addBorder(() => TRANSPARENT, paintPolished(0xd4b468), 2),
      { ...CUTOUT, top: paintPlanks(0xd4b468) },
    ),
    iron_door: defineDoor(0xd0d3d8),
    iron_trapdoor: defineTrapdoor(0xd0d3d8),
    iron_bars: defineArt(PANE, paintBars(0x9498a0)),
    iron_chain: defineArt(CHAIN, paintGrain(0x50586c)),
    glass: defineCube(paintGlass(0xcce9f4, 0.24), TRANSLUCENT),
    tinted_glass: defineCube(paintGlass(0x2e2636, 0.74), TRANSLUCENT),
    anvil: defineArt(
      defineUprightShape([2, 0, 2, 14, 4, 14], [6, 4, 4, 10, 10, 12], [3, 10, 0, 13, 16, 16]),
      iron,
    ),
    grindstone: defineArt(
      defineUprightShape([4, 4, 2, 12, 16, 14], [2, 0, 6, 4, 12, 10], [12, 0, 6, 14, 12, 10]),
      stone,
    ),
    stonecutter_block: defineArt(defineUprightShape([0, 0, 0, 16, 9, 16], [3, 9, 7, 13, 14, 8]), stone),
    brewing_stand: defineArt(
      defineUprightShape(
        [2, 0, 2, 14, 2, 14],
        [7, 2, 7, 9, 14, 9],
        [2, 10, 7, 7, 11, 9],
        [9, 10, 7, 14, 11, 9],
      ),
      paintGrain(0xc8a040),
      { top: stone },
    ),
    bell: defineArt(
      defineUprightShape([4, 3, 4, 12, 5, 12], [5, 5, 5, 11, 12, 11], [7, 12, 7, 9, 16, 9]),
      paintMetal(0xf4c838),
    ),
    enchanting_table: definePedestal(0x281c3c, 0xa82c30, 0x5ee6dd),
    end_portal_frame: definePedestal(0xdde0a2, 0x3c6c60, 0x143028),
    respawn_anchor: defineCube(addEmblem(paintCobble(0x2c2044), GEM, 0xfcd878), {
      top: addBorder(paintGlow(0x8c30e8), iron, 3),
    }),
    lodestone: defineCube(addEmblem(paintMetal(0x9c9ea4), GEM, 0x54565c)),
    conduit: defineArt(defineUprightShape([5, 5, 5, 11, 11, 11]), paintGlow(0xa08860)),
    heavy_core: defineArt(defineUprightShape([4, 0, 4, 12, 8, 12]), iron),
    flower_pot: defineArt(defineUprightShape([5, 0, 5, 11, 6, 11]), paintGrain(0x9a5438), {
      top: addRectangles(paintGrain(0x9a5438), 0x44301e, [6, 6, 4, 4]),
    }),
    decorated_pot: defineArt(
      defineUprightShape([1, 0, 1, 15, 13, 15], [4, 13, 4, 12, 16, 12]),
      paintChiseled(0x9a5438),
    ),
    candle: defineCandle(0xecd8a4),
    cake: defineArt(
      defineUprightShape([1, 0, 1, 15, 8, 15]),
      addRectangles(paintSoil(0xb46c34), 0xfcf4e8, [0, 8, 16, 3]),
      { top: addSpeckles(paintGrain(0xfcf4e8, 0.02), 0xdc3038, 0.06) },
    ),
    dragon_egg: defineEgg(0x1c1228, 0x6c2c98),
    sniffer_egg: defineEgg(0x9c3c2c, 0x3c9870),
    turtle_egg: defineArt(
      defineUprightShape([5, 0, 5, 10, 7, 10]),
      addSpeckles(paintGrain(0xece8cc), 0x5cbca0, 0.2),
    ),
    frame: defineArt(defineMountedShape([2, 2, 0, 14, 14, 1]), addBorder(paintSoil(0x8a4c2c), planks, 4)),
    standing_banner: defineArt(defineBoardOnPost([2, 3, 7, 14, 28, 9]), bannerCloth),
    wall_banner: defineArt(defineUprightShape([2, -10, 0, 14, 15, 1]), bannerCloth),
  };
}

function defineChest(color: Color, trimColor: Color): BlockArt {
  const boards = paintStone(color, 0.1);
  const trim = paintGrain(trimColor);
  const side = addRectangles(
    boards,
    trim,
    [0, 2, 16, 1],
    [0, 6, 16, 1],
    [0, 15, 16, 1],
    [1, 0, 1, 16],
    [14, 0, 1, 16],
  );
  return defineArt(CHEST, side, { top: addBorder(boards, trim, 2) });
}

function definePedestal(baseColor: Color, coverColor: Color, gemColor: Color): BlockArt {
  const cover = paintSoil(coverColor, 0.08);
  const side = addRectangles(paintSoil(baseColor), cover, [0, 4, 16, 4]);
  return defineArt(defineUprightShape([0, 0, 0, 16, 12, 16]), side, { top: addEmblem(cover, GEM, gemColor) });
}

function defineEgg(color: Color, speckleColor: Color): BlockArt {
  const shape = defineUprightShape(
    [3, 0, 3, 13, 2, 13],
    [2, 2, 2, 14, 9, 14],
    [3, 9, 3, 13, 13, 13],
    [5, 13, 5, 11, 16, 11],
  );
  return defineArt(shape, addSpeckles(paintGrain(color), speckleColor, 0.14));
}
