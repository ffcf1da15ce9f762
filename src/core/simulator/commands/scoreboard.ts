import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword } from '../execution/commandArguments';
import type { CommandContext, CommandOutcome } from '../execution/CommandContext';
import { runScoreboardObjectives } from './scoreboardObjectives';
import { runScoreboardPlayers } from './scoreboardPlayers';

export function runScoreboard(command: CommandNode, context: CommandContext): CommandOutcome {
  if (findKeyword(command, 'action') === 'list') return 1;
  return findKeyword(command, 'category') === 'objectives'
    ? runScoreboardObjectives(command, context)
    : runScoreboardPlayers(command, context);
}
