import { DYE_COLORS } from '../../catalog/itemVariants';

export const PALETTE_NAMES = ['all', 'concrete', 'wool', 'terracotta'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

const WOOL = DYE_COLORS.map((color) => `${color}_wool`);
const CONCRETE = DYE_COLORS.map((color) => `${color}_concrete`);
const TERRACOTTA = [...DYE_COLORS.map((color) => `${color}_terracotta`), 'hardened_clay'];

/** Evenly colored blocks that add the skin tones, grays and pastels that dyed blocks lack. */
const UNDYED_BLOCKS = [
  'oak_planks',
  'spruce_planks',
  'birch_planks',
  'jungle_planks',
  'acacia_planks',
  'cherry_planks',
  'warped_planks',
  'stone',
  'smooth_stone',
  'deepslate',
  'clay',
  'packed_mud',
  'sandstone',
  'end_stone',
  'quartz_block',
  'purpur_block',
  'prismarine',
  'gold_block',
  'diamond_block',
  'emerald_block',
  'lapis_block',
];

/** No block here falls, melts, decays or oxidizes, and each has had its identifier since 1.21.0. */
export const BLOCK_PALETTES: Readonly<Record<PaletteName, readonly string[]>> = {
  all: [...CONCRETE, ...WOOL, ...TERRACOTTA, ...UNDYED_BLOCKS],
  concrete: CONCRETE,
  wool: WOOL,
  terracotta: TERRACOTTA,
};
