/** Names that commands accept although the block registry no longer lists them. */
export const LEGACY_BLOCK_NAMES = splitNames(`
  carpet chain concrete concrete_powder concretepowder coral coral_block coral_fan coral_fan_dead
  coral_fan_hang coral_fan_hang2 coral_fan_hang3 double_plant double_stone_block_slab
  double_stone_block_slab2 double_stone_block_slab3 double_stone_block_slab4 double_stone_slab
  double_stone_slab2 double_stone_slab3 double_stone_slab4 double_wooden_slab fence grass invisiblebedrock
  lava_cauldron leaves leaves2 light_block log log2 monster_egg movingblock pistonarmcollision planks
  red_flower sapling sealantern shulker_box skull stained_glass stained_glass_pane stained_hardened_clay
  stickypistonarmcollision stone_block_slab stone_block_slab2 stone_block_slab3 stone_block_slab4
  stone_slab stone_slab2 stone_slab3 stone_slab4 stonebrick tallgrass tripwire wood wooden_slab wool
  yellow_flower
`);

/** Names that commands accept although the item registry does not list them. */
export const LEGACY_ITEM_NAMES = splitNames(`
  air appleenchanted banner_pattern boat carpet carrotonastick chain chemistry_table chest_boat
  chorus_fruit_popped clownfish colored_torch_bp colored_torch_rg concrete concrete_powder concretepowder
  cooked_fish coral coral_block coral_fan coral_fan_dead darkoak_sign double_plant double_stone_slab
  double_stone_slab2 double_stone_slab3 double_stone_slab4 dye emptymap fence fireball fireworks
  fireworkscharge fish glazedterracotta.black glazedterracotta.blue glazedterracotta.brown
  glazedterracotta.cyan glazedterracotta.gray glazedterracotta.green glazedterracotta.light_blue
  glazedterracotta.lime glazedterracotta.magenta glazedterracotta.orange glazedterracotta.pink
  glazedterracotta.purple glazedterracotta.red glazedterracotta.silver glazedterracotta.white
  glazedterracotta.yellow grass horsearmordiamond horsearmorgold horsearmoriron horsearmorleather leaves
  leaves2 light_block lodestonecompass log log2 map melon monster_egg muttoncooked muttonraw nametag
  netherstar pistonarmcollision planks prismarineshard record_11 record_13 record_5 record_blocks
  record_bounce record_cat record_chirp record_creator record_creator_music_box record_far record_flurry
  record_lava_chicken record_mall record_mellohi record_otherside record_pigstep record_precipice
  record_relic record_stal record_strad record_tears record_wait record_ward red_flower reeds sapling
  scute sealantern shulker_box sign skull spawn_egg speckled_melon stained_glass stained_glass_pane
  stained_hardened_clay stickypistonarmcollision stone_block_slab stone_block_slab2 stone_block_slab3
  stone_block_slab4 stone_slab stone_slab2 stone_slab3 stone_slab4 stonebrick tallgrass totem
  turtle_shell_piece wood wooden_slab wool yellow_flower
`);

function splitNames(text: string): readonly string[] {
  return text.trim().split(/\s+/);
}
