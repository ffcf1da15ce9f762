import type { CommandDefinition } from '../commandDefinition';
import { SUMMON_ROTATION_VERSION } from '../syntaxVersions';

const DAMAGE_CAUSES = [
  ...['anvil', 'block_explosion', 'campfire', 'charging', 'contact', 'drowning', 'entity_attack'],
  ...['entity_explosion', 'fall', 'falling_block', 'fire', 'fire_tick', 'fireworks', 'fly_into_wall'],
  ...['freezing', 'lava', 'lightning', 'mace_smash@1.21.30', 'magic', 'magma', 'none', 'override'],
  ...['piston', 'projectile', 'ram_attack', 'self_destruct', 'sonic_boom', 'soul_campfire', 'stalactite'],
  ...['stalagmite', 'starve', 'suffocation', 'temperature', 'thorns', 'void', 'wither'],
].join('|');
const SUMMON_OPTIONS = '[event: entityEvent] [name: string]';
const TELEPORT_OPTIONS = '[checkForBlocks: boolean] [forcePosition: boolean]';
const TELEPORT_DESTINATIONS = [
  `<position: position> [yaw: relativeFloat] [pitch: relativeFloat] ${TELEPORT_OPTIONS}`,
  `<position: position> ${TELEPORT_OPTIONS}`,
  `<position: position> facing <facingPosition: position> ${TELEPORT_OPTIONS}`,
  `<position: position> facing <facingTarget: target> ${TELEPORT_OPTIONS}`,
];

export const ENTITY_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'summon',
    permissionLevel: 1,
    overloads: [
      `<entity: entity> [position: position] [yaw: relativeFloat] [pitch: relativeFloat] ${SUMMON_OPTIONS}`,
      '<entity: entity> <name: string> [position: position]',
      `<entity: entity> <position: position> facing <facingPosition: position> ${SUMMON_OPTIONS}`,
      `<entity: entity> <position: position> facing <facingTarget: target> ${SUMMON_OPTIONS}`,
      `<entity: entity> facing <facingPosition: position> ${SUMMON_OPTIONS}`,
      `<entity: entity> facing <facingTarget: target> ${SUMMON_OPTIONS}`,
      {
        syntax: '<entity: entity> <position: position> <event: entityEvent> [name: string]',
        removedIn: SUMMON_ROTATION_VERSION,
      },
    ],
  },
  {
    name: 'teleport',
    aliases: ['tp'],
    permissionLevel: 1,
    overloads: [
      ...TELEPORT_DESTINATIONS.map((destination) => `<target: target> ${destination}`),
      `<target: target> <destination: target> ${TELEPORT_OPTIONS}`,
      ...TELEPORT_DESTINATIONS,
      '<destination: target>',
    ],
  },
  { name: 'kill', permissionLevel: 1, overloads: ['[target: target]'] },
  {
    name: 'effect',
    permissionLevel: 1,
    overloads: [
      '<target: target> <effect: effect> [seconds: integer 0..] [amplifier: integer 0..255] [hideParticles: boolean]',
      '<target: target> <effect: effect> infinite@1.21.40 [amplifier: integer 0..255] [hideParticles: boolean]',
      '<target: target> <action: (clear)> [effect: effect]',
    ],
  },
  {
    name: 'damage',
    permissionLevel: 1,
    overloads: [
      `<target: target> <amount: integer 0..> [cause: (${DAMAGE_CAUSES})]`,
      `<target: target> <amount: integer 0..> <cause: (${DAMAGE_CAUSES})> entity <damager: target>`,
    ],
  },
  { name: 'event', permissionLevel: 1, overloads: ['entity <target: target> <event: entityEvent>'] },
  {
    name: 'ride',
    permissionLevel: 1,
    overloads: [
      '<target: target> <action: (start_riding)> <ride: target> [teleportRule: (teleport_rider|teleport_ride)] [fillRule: (until_full|if_group_fits)]',
      '<target: target> <action: (stop_riding)>',
      '<target: target> <action: (evict_riders)>',
      `<target: target> <action: (summon_rider)> <entity: entity> ${SUMMON_OPTIONS}`,
      `<target: target> <action: (summon_ride)> <entity: entity> [rideRule: (no_ride_change|reassign_rides|skip_riders)] ${SUMMON_OPTIONS}`,
    ],
  },
  {
    name: 'spreadplayers',
    permissionLevel: 1,
    overloads: [
      '<x: relativeFloat> <z: relativeFloat> <spreadDistance: float 0..> <maxRange: float 1..> <target: target> [maxHeight: relativeFloat]',
    ],
  },
  {
    name: 'playanimation',
    permissionLevel: 1,
    overloads: [
      '<target: target> <animation: animation> [nextState: string] [blendOutSeconds: float] [stopExpression: string] [controller: string]',
    ],
  },
  {
    name: 'dialogue',
    permissionLevel: 1,
    overloads: [
      '<action: (open)> <npc: target> <target: playerTarget> [scene: string]',
      '<action: (change)> <npc: target> <scene: string> [target: playerTarget]',
    ],
  },
];
