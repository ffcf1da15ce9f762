import type { RegistryName } from '../../../catalog';

/** What beginners most likely mean, most likely first. Completion offers these before other names. */
export const COMMON_NAMES: Partial<Record<RegistryName, readonly string[]>> = {
  commandName: [
    ...['execute', 'fill', 'setblock', 'say', 'give', 'tp', 'summon', 'scoreboard', 'function', 'tag'],
    ...['effect', 'title', 'tellraw', 'kill', 'playsound', 'particle', 'time', 'gamemode', 'gamerule'],
    ...['clear', 'clone', 'weather', 'replaceitem'],
  ],
  block: [
    ...['stone', 'air', 'oak_planks', 'glass', 'cobblestone', 'stone_bricks', 'grass_block', 'dirt'],
    ...['oak_log', 'gold_block', 'diamond_block', 'iron_block', 'emerald_block', 'redstone_block'],
    ...['quartz_block', 'water', 'lava', 'sand', 'glowstone', 'torch', 'chest', 'tnt', 'barrier', 'bedrock'],
    ...['white_wool', 'white_concrete', 'brick_block', 'obsidian'],
  ],
  item: [
    ...['diamond', 'diamond_sword', 'diamond_pickaxe', 'iron_sword', 'iron_ingot', 'gold_ingot', 'emerald'],
    ...['bow', 'arrow', 'apple', 'golden_apple', 'bread', 'cooked_beef', 'torch', 'stick', 'ender_pearl'],
    ...['elytra', 'shield', 'compass', 'netherite_sword', 'water_bucket', 'stone', 'oak_planks', 'tnt'],
  ],
  entity: [
    ...['player', 'zombie', 'armor_stand', 'creeper', 'skeleton', 'pig', 'cow', 'sheep', 'chicken', 'item'],
    ...['villager', 'wolf', 'cat', 'horse', 'spider', 'iron_golem', 'tnt', 'lightning_bolt', 'arrow'],
  ],
  effect: ['speed', 'jump_boost', 'night_vision', 'strength', 'regeneration', 'resistance', 'invisibility'],
  enchantment: ['sharpness', 'protection', 'efficiency', 'unbreaking', 'mending', 'fortune'],
  entityFamily: ['monster', 'mob', 'player', 'undead', 'inanimate'],
  sound: ['random.levelup', 'random.orb', 'random.pop', 'random.explode', 'random.click', 'note.pling'],
  particle: [
    'minecraft:heart_particle',
    'minecraft:basic_flame_particle',
    'minecraft:villager_happy',
    'minecraft:totem_particle',
    'minecraft:endrod',
  ],
};
