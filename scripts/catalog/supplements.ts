/** What the published packages lack, or do not tell apart. */

/** Commands accept these, but completion does not offer them. */
export const TECHNICAL_BLOCK_PATTERN =
  /^(deprecated_|info_update|reserved6|client_request_|moving_block|unknown$|glowingobsidian|netherreactor|stonecutter$|invisible_bedrock)|arm_collision$/;

/** These need Minecraft Education or its features. Commands accept them, but completion does not offer them. */
export const EDUCATION_ID_PATTERN =
  /^(element_|hard_|colored_torch_|underwater_)|^(balloon|bleach|board|camera|chalkboard|chemical_heat|compound|compound_creator|glow_stick|ice_bomb|lab_table|material_reducer|medicine|portfolio|rapid_fertilizer|sparkler|(agent|npc)_spawn_egg)$/;

export const ADDITIONAL_ENTITY_IDS = [
  ...['balloon', 'elder_guardian_ghost', 'evocation_fang', 'falling_block', 'frostbite', 'ice_bomb'],
  ...['item', 'leash_knot', 'painting'],
];

export const ADDITIONAL_EFFECT_IDS = ['freezing'];

export const EFFECT_IDS_BY_VERSION = [
  { value: [1, 21, 130], ids: ['breath_of_the_nautilus'] },
  { value: [1, 26, 60], ids: ['freezing'] },
] as const;

export const CAMERA_PRESET_IDS_BY_VERSION = [
  { value: [1, 21, 20], ids: ['follow_orbit'] },
  { value: [1, 21, 50], ids: ['fixed_boom'] },
  { value: [1, 21, 80], ids: ['control_scheme_camera'] },
] as const;

export const ABANDONED_CAMPS = {
  value: [1, 26, 40],
  ids: [
    ...['bamboo_jungle', 'birch_forest', 'birch_forest_mutated', 'cherry_grove', 'cold_taiga'],
    ...['dappled_forest', 'extreme_hills_plus_trees', 'flower_forest', 'forest', 'jungle_edge', 'meadow'],
    ...['mega_taiga', 'mesa_plateau_stone', 'pale_garden', 'redwood_taiga_mutated', 'savanna'],
    ...['swampland', 'taiga'],
  ].map((biome) => `abandoned_camp_${biome}`),
} as const;

/** Mobs that are newer than bc-minecraft-bedrock-vanilla-data. Their families follow those of similar mobs. */
export const NEWER_ENTITY_FAMILIES: Readonly<Record<string, readonly string[]>> = {
  camel_husk: ['camel_husk', 'undead', 'mob'],
  copper_golem: ['copper_golem', 'mob'],
  frostbite: ['frostbite', 'mob'],
  happy_ghast: ['happy_ghast', 'mob'],
  nautilus: ['nautilus', 'mob'],
  npc: ['npc', 'mob'],
  parched: ['parched', 'skeleton', 'undead', 'monster', 'mob'],
  sulfur_cube: ['sulfur_cube', 'mob'],
  zombie_nautilus: ['zombie_nautilus', 'undead', 'mob'],
};
