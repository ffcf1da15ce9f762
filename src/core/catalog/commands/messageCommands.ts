import type { CommandDefinition } from '../commandDefinition';

const TITLE_SETTINGS = [
  '<target: playerTarget> <action: (times)> <fadeIn: integer> <stay: integer> <fadeOut: integer>',
  '<target: playerTarget> <action: (clear|reset)>',
];

export const MESSAGE_COMMANDS: readonly CommandDefinition[] = [
  { name: 'say', permissionLevel: 1, overloads: ['<message: message>'] },
  { name: 'tellraw', permissionLevel: 1, overloads: ['<target: playerTarget> <rawtext: rawtext>'] },
  {
    name: 'title',
    permissionLevel: 1,
    overloads: [
      '<target: playerTarget> <action: (title|subtitle|actionbar)> <message: message>',
      ...TITLE_SETTINGS,
    ],
  },
  {
    name: 'titleraw',
    permissionLevel: 1,
    overloads: [
      '<target: playerTarget> <action: (title|subtitle|actionbar)> <rawtext: rawtext>',
      ...TITLE_SETTINGS,
    ],
  },
  {
    name: 'tell',
    aliases: ['w', 'msg'],
    permissionLevel: 0,
    overloads: ['<target: playerTarget> <message: message>'],
  },
  { name: 'me', permissionLevel: 0, overloads: ['<message: message>'] },
  {
    name: 'playsound',
    permissionLevel: 1,
    overloads: [
      '<sound: sound> [target: playerTarget] [position: position] [volume: float 0..] [pitch: float 0..] [minVolume: float 0..]',
    ],
  },
  { name: 'stopsound', permissionLevel: 1, overloads: ['<target: playerTarget> [sound: sound]'] },
  {
    name: 'music',
    permissionLevel: 1,
    overloads: [
      '<action: (play|queue)> <track: music> [volume: float 0..1] [fadeSeconds: float 0..10] [repeatMode: (play_once|loop)]',
      '<action: (stop)> [fadeSeconds: float 0..10]',
      '<action: (volume)> <volume: float 0..1>',
    ],
  },
];
