import type { CommandDefinition } from '../commandDefinition';
import { EQUIPMENT_SLOTS } from '../equipmentSlots';
import { formatKeywordList } from './formatKeywordList';

const BLOCK_SLOT =
  '<holder: (block)> <position: blockPosition> <slotType: (slot.container)> <slot: integer 0..>';
const ENTITY_SLOT = `<holder: (entity)> <target: target> <slotType: ${formatKeywordList(EQUIPMENT_SLOTS)}> <slot: integer 0..>`;
const SLOT_ITEM =
  '<item: item> [amount: integer 1..64] [data: integer 0..32767] [components: itemComponents]';
const LOOT_DESTINATIONS = [
  '<action: (give)> <target: playerTarget>',
  '<action: (spawn)> <position: position>',
  '<action: (insert)> <position: position>',
  `<action: (replace)> ${ENTITY_SLOT}`,
  `<action: (replace)> ${ENTITY_SLOT} <count: integer 1..>`,
  `<action: (replace)> ${BLOCK_SLOT}`,
  `<action: (replace)> ${BLOCK_SLOT} <count: integer 1..>`,
];
const LOOT_SOURCES = [
  '<source: (loot)> <lootTable: lootTable> [tool: tool]',
  '<source: (kill)> <victim: target> [tool: tool]',
  '<source: (mine@1.21.50)> <minePosition: position> [tool: tool]',
];

export const ITEM_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'give',
    permissionLevel: 1,
    overloads: [
      '<target: playerTarget> <item: item> [amount: integer 1..32767] [data: integer 0..32767] [components: itemComponents]',
    ],
  },
  {
    name: 'clear',
    permissionLevel: 1,
    overloads: ['[target: playerTarget] [item: item] [data: integer -1..32767] [maxCount: integer -1..]'],
  },
  {
    name: 'replaceitem',
    permissionLevel: 1,
    overloads: [
      `${ENTITY_SLOT} ${SLOT_ITEM}`,
      `${ENTITY_SLOT} <mode: (destroy|keep)> ${SLOT_ITEM}`,
      `${BLOCK_SLOT} ${SLOT_ITEM}`,
      `${BLOCK_SLOT} <mode: (destroy|keep)> ${SLOT_ITEM}`,
    ],
  },
  {
    name: 'enchant',
    permissionLevel: 1,
    overloads: [
      '<target: target> <enchantment: enchantment> [level: integer 1..]',
      '<target: target> <enchantmentId: integer 0..41> [level: integer 1..]',
    ],
  },
  {
    name: 'loot',
    permissionLevel: 1,
    overloads: LOOT_DESTINATIONS.flatMap((destination) =>
      LOOT_SOURCES.map((source) => `${destination} ${source}`),
    ),
  },
  {
    name: 'recipe',
    permissionLevel: 1,
    overloads: ['<action: (give|take)> <target: playerTarget> <recipe: recipe>'],
  },
];
