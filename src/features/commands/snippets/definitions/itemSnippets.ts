import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const ITEM_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'starter-kit',
    title: msg`Starter kit`,
    tags: ['items', 'players'],
    lines: [
      'give ${1:@p} ${2:stone}_sword',
      'give ${1:@p} ${2:stone}_pickaxe',
      'give ${1:@p} bread 16',
      'give ${1:@p} torch 32',
    ],
  },
  {
    id: 'armor',
    title: msg`Full set of armour`,
    tags: ['items', 'players'],
    lines: [
      'replaceitem entity ${1:@p} slot.armor.head 0 ${2:iron}_helmet',
      'replaceitem entity ${1:@p} slot.armor.chest 0 ${2:iron}_chestplate',
      'replaceitem entity ${1:@p} slot.armor.legs 0 ${2:iron}_leggings',
      'replaceitem entity ${1:@p} slot.armor.feet 0 ${2:iron}_boots',
    ],
  },
  {
    id: 'enchanted-item',
    title: msg`Enchanted sword`,
    tags: ['items'],
    lines: [
      'replaceitem entity ${1:@p} slot.weapon.mainhand 0 ${2:diamond_sword}',
      'enchant ${1:@p} ${3:sharpness} ${4:5}',
    ],
  },
  {
    id: 'locked-item',
    title: msg`Item that cannot be dropped`,
    tags: ['items'],
    lines: [
      'give ${1:@p} ${2:compass} 1 0 {"minecraft:item_lock":{"mode":"lock_in_inventory"},"minecraft:keep_on_death":{}}',
    ],
  },
  {
    id: 'adventure-tool',
    title: msg`Tool that breaks only one block`,
    tags: ['items', 'games'],
    lines: ['give ${1:@p} ${2:iron_pickaxe} 1 0 {"minecraft:can_destroy":{"blocks":["${3:gold_ore}"]}}'],
  },
  {
    id: 'treasure-chest',
    title: msg`Treasure chest`,
    tags: ['items', 'building'],
    lines: [
      'setblock ${1:~ ~ ~2} chest',
      'replaceitem block ${1:~ ~ ~2} slot.container 13 ${2:diamond} ${3:5}',
    ],
  },
  {
    id: 'random-loot',
    title: msg`Chest with random loot`,
    tags: ['items', 'building'],
    lines: ['setblock ${1:~ ~ ~2} chest', 'loot insert ${1:~ ~ ~2} loot "${2:chests/simple_dungeon}"'],
  },
  {
    id: 'shop',
    title: msg`Trade items in a shop`,
    tags: ['items', 'games'],
    lines: [
      'execute as @p run give @s[hasitem={item=${1:emerald},quantity=${2:3}..}] ${3:golden_apple}',
      'execute as @p run clear @s[hasitem={item=${1:emerald},quantity=${2:3}..}] ${1:emerald} -1 ${2:3}',
    ],
  },
];
