import type { CommandDefinition } from '../commandDefinition';
import { GAME_RULES } from '../gameRules';
import { formatKeywordList } from './formatKeywordList';

const BOOLEAN_RULES = [...GAME_RULES].filter(([, rule]) => typeof rule.defaultValue === 'boolean');
const INTEGER_RULES = [...GAME_RULES].filter(([, rule]) => typeof rule.defaultValue === 'number');
const TIME_MARKERS = ['day', 'night', 'noon', 'midnight', 'sunrise', 'sunset'];
const TIME_MARKER_KEYWORDS = [
  ...TIME_MARKERS,
  ...TIME_MARKERS.map((marker) => `minecraft:${marker}@1.26.50`),
].join('|');
const TIME_CHANGES = [
  `<action: (set)> <marker: (${TIME_MARKER_KEYWORDS})> [occurrence: (next@1.26.50|previous@1.26.50|stay@1.26.50)]`,
  '<action: (set|add)> <ticks: integer>',
  '<action: (pause@1.26.50|resume@1.26.50)>',
];
const CLOCK = 'of@1.26.50 <clock: (minecraft:overworld)>';

export const WORLD_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'time',
    permissionLevel: 1,
    overloads: [
      ...TIME_CHANGES,
      '<action: (query)> <query: (daytime|gametime|day|time@1.26.50)>',
      ...TIME_CHANGES.map((change) => `${CLOCK} ${change}`),
      `${CLOCK} <action: (query)> <query: (time)>`,
    ],
  },
  {
    name: 'weather',
    permissionLevel: 1,
    overloads: ['<weather: (clear|rain|thunder)> [duration: integer 0..]', 'query'],
  },
  {
    name: 'gamerule',
    permissionLevel: 1,
    overloads: [
      `<rule: ${formatKeywordList(BOOLEAN_RULES)}> [value: boolean]`,
      `<rule: ${formatKeywordList(INTEGER_RULES)}> [value: integer]`,
      '<rule: (playerwaypoints@1.26.30)> <value: (everyone|off)>',
      '',
    ],
  },
  { name: 'particle', permissionLevel: 1, overloads: ['<particle: particle> [position: position]'] },
  {
    name: 'difficulty',
    permissionLevel: 1,
    overloads: ['<difficulty: (peaceful|easy|normal|hard|p|e|n|h)>', '<difficultyId: integer 0..3>'],
  },
  { name: 'daylock', aliases: ['alwaysday'], permissionLevel: 1, overloads: ['[lock: boolean]'] },
  { name: 'setworldspawn', permissionLevel: 1, overloads: ['[position: position]'] },
  {
    name: 'tickingarea',
    permissionLevel: 1,
    overloads: [
      '<action: (add)> <from: blockPosition> <to: blockPosition> [name: string] [preload: boolean]',
      '<action: (add)> circle <center: blockPosition> <radius: integer 0..4> [name: string] [preload: boolean]',
      '<action: (remove)> <position: blockPosition>',
      '<action: (remove)> <name: string>',
      '<action: (remove_all)>',
      '<action: (list)> [scope: (all-dimensions)]',
      '<action: (preload)> <position: blockPosition> [preload: boolean]',
      '<action: (preload)> <name: string> [preload: boolean]',
    ],
  },
  {
    name: 'locate',
    permissionLevel: 1,
    overloads: [
      '<action: (structure)> <structure: structureFeature> [useNewChunksOnly: boolean]',
      '<action: (biome)> <biome: biome>',
      '<action: (poi@1.26.50)> <typeOrTag: string>',
    ],
  },
  {
    name: 'mobevent',
    permissionLevel: 1,
    overloads: [
      '<event: (events_enabled|minecraft:pillager_patrols_event|minecraft:wandering_trader_event|minecraft:ender_dragon_event)> [value: boolean]',
    ],
  },
  { name: 'toggledownfall', permissionLevel: 1, overloads: [''] },
];
