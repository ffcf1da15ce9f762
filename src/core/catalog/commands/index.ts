import type { CommandDefinition } from '../commandDefinition';
import { BLOCK_COMMANDS } from './blockCommands';
import { CAMERA_COMMANDS } from './cameraCommands';
import { EDUCATION_COMMANDS } from './educationCommands';
import { ENTITY_COMMANDS } from './entityCommands';
import { ITEM_COMMANDS } from './itemCommands';
import { LOGIC_COMMANDS } from './logicCommands';
import { MESSAGE_COMMANDS } from './messageCommands';
import { PLAYER_COMMANDS } from './playerCommands';
import { SERVER_COMMANDS } from './serverCommands';
import { WORLD_COMMANDS } from './worldCommands';

export const COMMAND_DEFINITIONS: readonly CommandDefinition[] = [
  ...BLOCK_COMMANDS,
  ...LOGIC_COMMANDS,
  ...ENTITY_COMMANDS,
  ...ITEM_COMMANDS,
  ...MESSAGE_COMMANDS,
  ...PLAYER_COMMANDS,
  ...WORLD_COMMANDS,
  ...CAMERA_COMMANDS,
  ...EDUCATION_COMMANDS,
  ...SERVER_COMMANDS,
];
