/** Bedrock ids by Java Edition id. Most blocks, and their items, come from minecraft-data. */

export const JAVA_BLOCK_NAMES = {
  comparator: 'unpowered_comparator',
  light: 'light_block_15',
  repeater: 'unpowered_repeater',
};

export const JAVA_ITEM_NAMES = {
  glow_item_frame: 'glow_frame',
  item_frame: 'frame',
  light: 'light_block_15',
  tipped_arrow: 'arrow',
  zombified_piglin_spawn_egg: 'zombie_pigman_spawn_egg',
};

export const JAVA_ENTITY_NAMES = {
  breeze_wind_charge: 'breeze_wind_charge_projectile',
  end_crystal: 'ender_crystal',
  evoker: 'evocation_illager',
  evoker_fangs: 'evocation_fang',
  experience_bottle: 'xp_bottle',
  experience_orb: 'xp_orb',
  eye_of_ender: 'eye_of_ender_signal',
  firework_rocket: 'fireworks_rocket',
  fishing_bobber: 'fishing_hook',
  oak_boat: 'boat',
  oak_chest_boat: 'chest_boat',
  potion: 'splash_potion',
  trident: 'thrown_trident',
  tropical_fish: 'tropicalfish',
  wind_charge: 'wind_charge_projectile',
  zombified_piglin: 'zombie_pigman',
};

export const JAVA_EFFECT_NAMES = { hero_of_the_village: 'village_hero' };

export const JAVA_ENCHANTMENT_NAMES = { binding_curse: 'binding', vanishing_curse: 'vanishing' };

export const JAVA_BIOME_NAMES = {
  badlands: 'mesa',
  dark_forest: 'roofed_forest',
  eroded_badlands: 'mesa_bryce',
  ice_spikes: 'ice_plains_spikes',
  mushroom_fields: 'mushroom_island',
  nether_wastes: 'hell',
  old_growth_birch_forest: 'birch_forest_mutated',
  old_growth_pine_taiga: 'mega_taiga',
  old_growth_spruce_taiga: 'redwood_taiga_mutated',
  snowy_beach: 'cold_beach',
  snowy_plains: 'ice_plains',
  snowy_taiga: 'cold_taiga',
  soul_sand_valley: 'soulsand_valley',
  sparse_jungle: 'jungle_edge',
  stony_shore: 'stone_beach',
  swamp: 'swampland',
  windswept_forest: 'extreme_hills_plus_trees',
  windswept_gravelly_hills: 'extreme_hills_mutated',
  windswept_hills: 'extreme_hills',
  windswept_savanna: 'savanna_mutated',
  wooded_badlands: 'mesa_plateau_stone',
};

export const JAVA_STRUCTURE_NAMES = {
  desert_pyramid: 'temple',
  igloo: 'temple',
  jungle_pyramid: 'temple',
  ocean_ruin_cold: 'ruins',
  ocean_ruin_warm: 'ruins',
  swamp_hut: 'temple',
  village_plains: 'village',
};
