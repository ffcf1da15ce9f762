import type { BlockArt, Shape } from '../blockArt';
import { addCracks } from '../patterns/masonryPatterns';
import type { Pattern } from '../patterns/pattern';
import { addPatches, paintSoil } from '../patterns/terrainPatterns';
import { BUTTON, CARPET, CUBE, PRESSURE_PLATE, SLAB } from '../shapes/basicShapes';
import { FENCE, PANE, WALL } from '../shapes/connectedShapes';
import { FENCE_GATE } from '../shapes/hingedShapes';
import { STAIRS } from '../shapes/stairs';
import { type ArtRule, defineCube } from './defineArt';

type ArtLookup = (id: string) => BlockArt | undefined;

/** Identifiers that look like another one, which the replacement names. */
const ALIASES: readonly (readonly [idPattern: RegExp, replacement: string])[] = [
  [
    /^(?:waxed|infested|hard|lit|flowing|frosted|brittle|calibrated|chipped|damaged|powered|unpowered|underwater)_/,
    '',
  ],
  [/^(?:sticky_(?=piston_arm)|glow_(?=frame))/, ''],
  [/^(?:wooden_|(?=trapdoor|fence_gate|standing_sign|wall_sign))/, 'oak_'],
  [/^darkoak_/, 'dark_oak_'],
  [/^silver_/, 'light_gray_'],
  [/double_cut_copper_slab$/, 'cut_copper'],
  [/^\w*candle_cake$/, 'cake'],
  [/^\w+_amethyst_bud$/, 'amethyst_cluster'],
  [/^(?:light_block\w*|structure_void|invisible_bedrock|moving_block)$/, 'air'],
  [/^element_\d+$/, 'element'],
  [/^(?:element_constructor|compound_creator|material_reducer|chemical_heat)$/, 'lab_table'],
  [/^(?:pumpkin_stem|torchflower_crop|pitcher_crop)$/, 'melon_stem'],
  [/^cave_vines_head_/, 'cave_vines_body_'],
  [/^daylight_detector_inverted$/, 'daylight_detector'],
  [/^bubble_column$/, 'water'],
  [/^end_gateway$/, 'end_portal'],
];

/** The materials whose name in a derived identifier is not the start of their own identifier. */
const MATERIAL_IDS = new Map([
  ['normal_stone', 'stone'],
  ['end_stone_brick', 'end_bricks'],
  ['nether_bricks', 'nether_brick'],
  ['petrified_oak', 'oak_planks'],
  ['light_weighted', 'gold_block'],
  ['heavy_weighted', 'iron_block'],
]);

const MATERIAL_SUFFIXES = ['_planks', '', 's', '_block', '_wool'];

const SHAPES_BY_SUFFIX: Readonly<Record<string, Shape>> = {
  double_slab: CUBE,
  slab: SLAB,
  stairs: STAIRS,
  wall: WALL,
  fence: FENCE,
  fence_gate: FENCE_GATE,
  pane: PANE,
  carpet: CARPET,
  button: BUTTON,
  pressure_plate: PRESSURE_PLATE,
};

/** Creates the rules for blocks whose art is another block's, reshaped or weathered. */
export function createDerivedRules(findArt: ArtLookup): ArtRule[] {
  const reshapeMaterial = (material: string, shape: Shape): BlockArt | undefined => {
    const art = findMaterialArt(material, findArt);
    return art && { ...art, shape };
  };
  const repaintMaterial = (material: string, addDetail: (base: Pattern) => Pattern): BlockArt | undefined => {
    const art = findMaterialArt(material, findArt);
    return art && defineCube(addDetail(art.skin.side));
  };
  const addMoss = (base: Pattern): Pattern => addPatches(base, paintSoil(0x64843c), 0.36);
  return [
    // The game's `stone_stairs` are made of cobblestone; those of stone are `normal_stone_stairs`.
    { idPattern: /^stone_stairs$/, createArt: () => reshapeMaterial('cobblestone', STAIRS) },
    ...Object.entries(SHAPES_BY_SUFFIX).map(([suffix, shape]): ArtRule => ({
      idPattern: new RegExp(`^(.+)_${suffix}$`),
      createArt: (material) => reshapeMaterial(material, shape),
    })),
    { idPattern: /^mossy_(.+)$/, createArt: (material) => repaintMaterial(material, addMoss) },
    { idPattern: /^cracked_(.+)$/, createArt: (material) => repaintMaterial(material, addCracks) },
  ];
}

export function findAliasTarget(id: string): string | undefined {
  const alias = ALIASES.find(([idPattern]) => idPattern.test(id));
  return alias && id.replace(...alias);
}

function findMaterialArt(material: string, findArt: ArtLookup): BlockArt | undefined {
  for (const suffix of MATERIAL_SUFFIXES) {
    const art = findArt((MATERIAL_IDS.get(material) ?? material) + suffix);
    if (art) return art;
  }
  return undefined;
}
