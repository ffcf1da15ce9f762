import { findCommand } from '../../../core/catalog/commandCatalog';
import { ADMIN_COMMAND_HELP } from './adminCommandHelp';
import type { CommandHelp } from './commandHelp';
import { GAME_COMMAND_HELP } from './gameCommandHelp';

/** Finds the help for a command's name or alias. */
export function findCommandHelp(commandName: string): CommandHelp | undefined {
  const command = findCommand(commandName);
  return command && (GAME_COMMAND_HELP[command.name] ?? ADMIN_COMMAND_HELP[command.name]);
}
