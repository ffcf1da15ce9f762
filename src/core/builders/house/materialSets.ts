/** Block identifiers that 1.21.0 already has. None of the blocks falls, melts or oxidizes. */
export interface MaterialSet {
  readonly wall: string;
  /** Posts and beams. */
  readonly frame: string;
  readonly foundation: string;
  readonly roof: string;
  readonly roofStairs: string;
  /** The prefix of the `_stairs` and `_slab` blocks for brackets and the edges of the roof. */
  readonly trimFamily: string;
  /** The prefix of the `_planks`, `_stairs`, `_fence` and `_door` blocks of the interior. */
  readonly woodFamily: string;
  /** A full block, because panes gained connection states after 1.21.0. */
  readonly window: string;
  /** A full block, for ceilings that are too low for a lantern. */
  readonly light: string;
  readonly hedge: string;
}

export const MATERIAL_SETS = {
  cottage: {
    wall: 'calcite',
    frame: 'stripped_spruce_log',
    foundation: 'stone_bricks',
    roof: 'brick_block',
    roofStairs: 'brick_stairs',
    trimFamily: 'spruce',
    woodFamily: 'spruce',
    window: 'glass',
    light: 'glowstone',
    hedge: 'azalea_leaves_flowered',
  },
  oak: {
    wall: 'oak_planks',
    frame: 'oak_log',
    foundation: 'cobblestone',
    roof: 'spruce_planks',
    roofStairs: 'spruce_stairs',
    trimFamily: 'oak',
    woodFamily: 'spruce',
    window: 'glass',
    light: 'glowstone',
    hedge: 'oak_leaves',
  },
  spruce: {
    wall: 'spruce_planks',
    frame: 'dark_oak_log',
    foundation: 'mossy_cobblestone',
    roof: 'deepslate_tiles',
    roofStairs: 'deepslate_tile_stairs',
    trimFamily: 'stone_brick',
    woodFamily: 'dark_oak',
    window: 'glass',
    light: 'glowstone',
    hedge: 'spruce_leaves',
  },
  birch: {
    wall: 'birch_planks',
    frame: 'stripped_oak_log',
    foundation: 'polished_andesite',
    roof: 'waxed_oxidized_cut_copper',
    roofStairs: 'waxed_oxidized_cut_copper_stairs',
    trimFamily: 'birch',
    woodFamily: 'jungle',
    window: 'glass',
    light: 'glowstone',
    hedge: 'birch_leaves',
  },
  cherry: {
    wall: 'calcite',
    frame: 'cherry_log',
    foundation: 'polished_deepslate',
    roof: 'cherry_planks',
    roofStairs: 'cherry_stairs',
    trimFamily: 'dark_oak',
    woodFamily: 'cherry',
    window: 'glass',
    light: 'shroomlight',
    hedge: 'cherry_leaves',
  },
  bamboo: {
    wall: 'bamboo_planks',
    frame: 'stripped_jungle_log',
    foundation: 'mossy_cobblestone',
    roof: 'mangrove_planks',
    roofStairs: 'mangrove_stairs',
    trimFamily: 'bamboo_mosaic',
    woodFamily: 'jungle',
    window: 'glass',
    light: 'shroomlight',
    hedge: 'jungle_leaves',
  },
  stone: {
    wall: 'stone_bricks',
    frame: 'polished_deepslate',
    foundation: 'cobblestone',
    roof: 'deepslate_tiles',
    roofStairs: 'deepslate_tile_stairs',
    trimFamily: 'stone_brick',
    woodFamily: 'spruce',
    window: 'glass',
    light: 'glowstone',
    hedge: 'oak_leaves',
  },
  brick: {
    wall: 'brick_block',
    frame: 'quartz_bricks',
    foundation: 'stone_bricks',
    roof: 'deepslate_bricks',
    roofStairs: 'deepslate_brick_stairs',
    trimFamily: 'quartz',
    woodFamily: 'dark_oak',
    window: 'glass',
    light: 'glowstone',
    hedge: 'azalea_leaves',
  },
  sandstone: {
    wall: 'sandstone',
    frame: 'stripped_birch_log',
    foundation: 'red_sandstone',
    roof: 'red_sandstone',
    roofStairs: 'red_sandstone_stairs',
    trimFamily: 'sandstone',
    woodFamily: 'acacia',
    window: 'light_blue_stained_glass',
    light: 'glowstone',
    hedge: 'acacia_leaves',
  },
  mud: {
    wall: 'packed_mud',
    frame: 'stripped_mangrove_log',
    foundation: 'mud_bricks',
    roof: 'waxed_cut_copper',
    roofStairs: 'waxed_cut_copper_stairs',
    trimFamily: 'mud_brick',
    woodFamily: 'mangrove',
    window: 'glass',
    light: 'shroomlight',
    hedge: 'mangrove_leaves',
  },
  modern: {
    wall: 'white_concrete',
    frame: 'gray_concrete',
    foundation: 'smooth_stone',
    roof: 'polished_deepslate',
    roofStairs: 'polished_deepslate_stairs',
    trimFamily: 'quartz',
    woodFamily: 'birch',
    window: 'light_blue_stained_glass',
    light: 'sea_lantern',
    hedge: 'azalea_leaves',
  },
  ocean: {
    wall: 'prismarine',
    frame: 'quartz_bricks',
    foundation: 'polished_diorite',
    roof: 'warped_planks',
    roofStairs: 'warped_stairs',
    trimFamily: 'quartz',
    woodFamily: 'warped',
    window: 'cyan_stained_glass',
    light: 'sea_lantern',
    hedge: 'azalea_leaves',
  },
  nether: {
    wall: 'red_nether_brick',
    frame: 'polished_basalt',
    foundation: 'blackstone',
    roof: 'polished_blackstone_bricks',
    roofStairs: 'polished_blackstone_brick_stairs',
    trimFamily: 'nether_brick',
    woodFamily: 'crimson',
    window: 'orange_stained_glass',
    light: 'shroomlight',
    hedge: 'warped_wart_block',
  },
  end: {
    wall: 'end_bricks',
    frame: 'purpur_block',
    foundation: 'obsidian',
    roof: 'purpur_block',
    roofStairs: 'purpur_stairs',
    trimFamily: 'polished_blackstone',
    woodFamily: 'crimson',
    window: 'magenta_stained_glass',
    light: 'sea_lantern',
    hedge: 'amethyst_block',
  },
} as const satisfies Record<string, MaterialSet>;

export type MaterialSetId = keyof typeof MATERIAL_SETS;

export const MATERIAL_SET_IDS = Object.keys(MATERIAL_SETS) as MaterialSetId[];
