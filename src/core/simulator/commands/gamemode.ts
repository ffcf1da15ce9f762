import type { CommandNode } from '../../language/syntaxTree';
import { parseGameMode } from '../entities/gameModes';
import { findKeyword, requireNumber } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { requirePlayers } from '../selectors/targets';

export function runGameMode(command: CommandNode, context: CommandContext): number {
  const gameMode = parseGameMode(
    findKeyword(command, 'gameMode') ?? String(requireNumber(command, 'gameModeId')),
  );
  if (gameMode === undefined) return failCommand(context, { code: 'invalidNumber' });
  const players = requirePlayers(command, context);
  for (const player of players) player.gameMode = gameMode;
  return players.length;
}
