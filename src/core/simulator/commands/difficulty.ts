import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword, requireNumber } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import type { Difficulty } from '../SimulationResult';

/** In the order of their numeric identifiers. */
const DIFFICULTIES: readonly Difficulty[] = ['peaceful', 'easy', 'normal', 'hard'];

export function runDifficulty(command: CommandNode, context: CommandContext): number {
  const nameOrInitial = findKeyword(command, 'difficulty');
  const difficulty =
    nameOrInitial === undefined
      ? DIFFICULTIES[requireNumber(command, 'difficultyId')]
      : DIFFICULTIES.find((name) => name.startsWith(nameOrInitial));
  if (difficulty === undefined) return failCommand(context, { code: 'invalidNumber' });
  context.simulation.environment.difficulty = difficulty;
  return 1;
}
