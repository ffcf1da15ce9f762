import { getArgument } from '../../language/getArgument';
import type { CommandNode } from '../../language/syntaxTree';
import { findObjective } from '../commands/scoreboardObjectives';
import { runTestForBlock, runTestForBlocks } from '../commands/testfor';
import { isInRange } from '../selectors/isInRange';
import { findScoreHolders, findTargets } from '../selectors/targets';
import { findKeyword } from './commandArguments';
import type { CommandContext, CommandOutcome } from './CommandContext';

/** Evaluates the condition of an `if` or `unless` clause. A success count above 0 means true. */
export function testCondition(clause: CommandNode, context: CommandContext): CommandOutcome {
  const condition = findKeyword(clause, 'condition');
  switch (condition) {
    case 'entity':
      return findTargets(clause, 'target', context).length;
    case 'block':
      return runTestForBlock(clause, context);
    case 'blocks':
      return runTestForBlocks(clause, context);
    case 'score':
      return Number(testScore(clause, context));
    default:
      throw new RangeError(`condition must be entity, block, blocks or score, got ${condition}`);
  }
}

function testScore(clause: CommandNode, context: CommandContext): boolean {
  const score = findScore(clause, 'target', 'objective', context);
  const range = getArgument(clause, 'range', 'range');
  if (range !== undefined) return score !== undefined && isInRange(score, range);

  const sourceScore = findScore(clause, 'source', 'sourceObjective', context);
  if (score === undefined || sourceScore === undefined) return false;
  const operator = findKeyword(clause, 'operator') ?? '';
  if (score === sourceScore) return operator.includes('=');
  return operator.includes(score < sourceScore ? '<' : '>');
}

function findScore(
  clause: CommandNode,
  holderParameter: string,
  objectiveParameter: string,
  context: CommandContext,
): number | undefined {
  const objective = findObjective(clause, objectiveParameter, context);
  const [holder, secondHolder] = findScoreHolders(clause, holderParameter, context);
  if (secondHolder !== undefined) {
    context.simulation.trace.addWarning({ code: 'tooManyTargets' });
    return undefined;
  }
  return holder === undefined ? undefined : objective?.scores.get(holder);
}
