import type { CommandDefinition } from '../commandDefinition';
import { INPUT_PERMISSIONS } from '../inputPermissions';
import { formatKeywordList } from './formatKeywordList';

const PERMISSION = `<permission: ${formatKeywordList(INPUT_PERMISSIONS)}>`;
const HUD_ELEMENTS = [
  ...['all', 'air_bubbles', 'armor', 'crosshair', 'health', 'horse_health', 'hotbar', 'hunger'],
  ...['item_text', 'paperdoll', 'progress_bar', 'status_effects', 'tooltips', 'touch_controls'],
].join('|');

export const PLAYER_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'gamemode',
    permissionLevel: 1,
    overloads: [
      '<gameMode: (survival|creative|adventure|spectator|default|s|c|a|d)> [target: playerTarget]',
      '<gameModeId: integer 0..6> [target: playerTarget]',
    ],
  },
  { name: 'xp', permissionLevel: 1, overloads: ['<amount: experience> [target: playerTarget]'] },
  { name: 'spawnpoint', permissionLevel: 1, overloads: ['[target: playerTarget] [position: position]'] },
  { name: 'clearspawnpoint', permissionLevel: 1, overloads: ['[target: playerTarget]'] },
  {
    name: 'inputpermission',
    permissionLevel: 1,
    overloads: [
      `<action: (set)> <target: playerTarget> ${PERMISSION} <state: (enabled|disabled)>`,
      `<action: (query)> <target: playerTarget> ${PERMISSION} [state: (enabled|disabled)]`,
    ],
  },
  {
    name: 'hud',
    permissionLevel: 1,
    overloads: [`<target: playerTarget> <action: (hide|reset)> [element: (${HUD_ELEMENTS})]`],
  },
  {
    name: 'aimassist',
    permissionLevel: 1,
    since: [1, 21, 50],
    overloads: [
      '<target: playerTarget> <action: (set)> [xAngle: float] [yAngle: float] [maxDistance: float] [targetMode: (distance|angle)] [preset: string]',
      '<target: playerTarget> <action: (clear)>',
    ],
  },
  {
    name: 'controlscheme',
    permissionLevel: 1,
    since: [1, 21, 80],
    overloads: [
      '<target: playerTarget> <action: (set)> <scheme: (camera_relative|camera_relative_strafe|player_relative|player_relative_strafe|locked_player_relative_strafe)>',
      '<target: playerTarget> <action: (clear)>',
    ],
  },
];
