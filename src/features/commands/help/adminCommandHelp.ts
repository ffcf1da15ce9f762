import { msg } from '@lingui/core/macro';
import type { CommandHelp } from './commandHelp';

/** The commands of servers and of Minecraft Education. */
export const ADMIN_COMMAND_HELP: Readonly<Record<string, CommandHelp>> = {
  ability: {
    description: msg`Lets a player fly or build, or mutes them, in Minecraft Education.`,
    example: 'ability @a mayfly true',
  },
  agent: { description: msg`Controls your Agent in Minecraft Education.`, example: 'agent move forward' },
  classroommode: {
    description: msg`Connects to Classroom Mode in Minecraft Education.`,
    example: 'classroommode',
  },
  code: { description: msg`Opens Code Builder in Minecraft Education.`, example: 'code' },
  immutableworld: {
    description: msg`Stops players from changing blocks in Minecraft Education.`,
    example: 'immutableworld true',
  },
  worldbuilder: {
    description: msg`Lets you build in protected areas in Minecraft Education.`,
    example: 'worldbuilder',
  },
  allowlist: { description: msg`Chooses who may join a server.`, example: 'allowlist add Alex' },
  changesetting: {
    description: msg`Changes a setting of a running server.`,
    example: 'changesetting difficulty easy',
  },
  deop: { description: msg`Takes away a player's operator powers.`, example: 'deop Alex' },
  'editor-allowlist': {
    description: msg`Reloads the list of who may use the Editor on a server.`,
    example: 'editor-allowlist reload',
  },
  gametest: { description: msg`Runs a pack's automatic tests.`, example: 'gametest runthese' },
  help: { description: msg`Shows how to write a command.`, example: 'help fill' },
  kick: { description: msg`Removes a player from the game.`, example: 'kick Alex Time for a break' },
  list: { description: msg`Lists the players who are online.`, example: 'list' },
  op: { description: msg`Gives a player operator powers.`, example: 'op Alex' },
  packstack: { description: msg`Lists the packs that are turned on.`, example: 'packstack server' },
  permission: {
    description: msg`Lists or changes what players may do on a server.`,
    example: 'permission list',
  },
  reload: { description: msg`Loads functions and scripts again.`, example: 'reload' },
  reloadconfig: { description: msg`Loads a server's settings again.`, example: 'reloadconfig' },
  reloadpacketlimitconfig: {
    description: msg`Loads a server's network limits again.`,
    example: 'reloadpacketlimitconfig',
  },
  save: { description: msg`Gets a server's world ready for a backup.`, example: 'save hold' },
  script: {
    description: msg`Starts the tools that find problems in scripts.`,
    example: 'script profiler start',
  },
  sendshowstoreoffer: {
    description: msg`Opens a Marketplace page for players.`,
    example: 'sendshowstoreoffer @p server',
  },
  serveridentity: {
    description: msg`Saves, deletes or shows a server's identity.`,
    example: 'serveridentity status',
  },
  setmaxplayers: { description: msg`Sets how many players can join.`, example: 'setmaxplayers 8' },
  stop: { description: msg`Shuts a server down.`, example: 'stop' },
  transfer: {
    description: msg`Sends a player to another server.`,
    example: 'transfer Alex play.example.com 19132',
  },
  wsserver: {
    description: msg`Connects the game to a WebSocket server.`,
    example: 'wsserver ws://example.com:8000',
  },
};
