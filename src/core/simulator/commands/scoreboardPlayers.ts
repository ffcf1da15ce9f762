import type { CommandNode } from '../../language/syntaxTree';
import { getRandomInteger } from '../../random/seededRandom';
import type { Task } from '../../scheduler';
import {
  findKeyword,
  findNumber,
  hasArgument,
  requireArgument,
  requireNumber,
} from '../execution/commandArguments';
import { failCommand, type CommandContext, type CommandOutcome } from '../execution/CommandContext';
import { requireScoreHolders } from '../selectors/targets';
import { getHolderName, type Objective, type ScoreHolder } from '../state/Scoreboard';
import { applyScoreOperator } from './applyScoreOperator';
import { findObjective } from './scoreboardObjectives';

interface ScoreTargets {
  readonly objective: Objective;
  readonly holders: readonly ScoreHolder[];
}

export function runScoreboardPlayers(command: CommandNode, context: CommandContext): CommandOutcome {
  if (!hasArgument(command, 'objective')) return resetAllScores(command, context);
  const objective = findObjective(command, 'objective', context);
  if (objective === undefined) return 0;
  const targets = { objective, holders: requireScoreHolders(command, 'target', context) };

  const action = findKeyword(command, 'action');
  switch (action) {
    case 'set':
      return updateScores(targets, '=', () => requireNumber(command, 'amount'));
    case 'add':
      return updateScores(targets, '+=', () => requireNumber(command, 'amount'));
    case 'remove':
      return updateScores(targets, '-=', () => requireNumber(command, 'amount'));
    case 'random':
      return setRandomScores(targets, command, context);
    case 'operation':
      return runOperation(targets, command, context);
    case 'test':
      return countScoresInRange(targets, findNumber(command, 'min'), findNumber(command, 'max'));
    case 'reset':
      for (const holder of targets.holders) objective.scores.delete(holder);
      return targets.holders.length;
    default:
      throw new RangeError(`action must be an action of scoreboard players, got ${action}`);
  }
}

function resetAllScores(command: CommandNode, context: CommandContext): number {
  const holders = requireScoreHolders(command, 'target', context);
  for (const holder of holders) context.simulation.scoreboard.removeHolder(holder);
  return holders.length;
}

/** An unset score counts as 0. */
function updateScores(
  { objective: { scores }, holders }: ScoreTargets,
  operator: string,
  getOperand: () => number,
): number {
  for (const holder of holders)
    scores.set(holder, applyScoreOperator(operator, scores.get(holder) ?? 0, getOperand()));
  return holders.length;
}

function setRandomScores(targets: ScoreTargets, command: CommandNode, context: CommandContext): number {
  const min = requireNumber(command, 'min');
  const max = requireNumber(command, 'max');
  if (min > max) return failCommand(context, { code: 'invalidRange' });
  return updateScores(targets, '=', () => getRandomInteger(context.simulation.getRandom, min, max));
}

function countScoresInRange({ objective, holders }: ScoreTargets, min = -Infinity, max = Infinity): number {
  const scores = holders.map((holder) => objective.scores.get(holder));
  return scores.filter((score) => score !== undefined && score >= min && score <= max).length;
}

/** Applies the operator to each target once per source. */
function* runOperation(
  { objective, holders }: ScoreTargets,
  command: CommandNode,
  context: CommandContext,
): Task<number> {
  const { simulation } = context;
  const sourceObjective = findObjective(command, 'sourceObjective', context);
  if (sourceObjective === undefined || holders.length === 0) return 0;
  const selectedSources = requireScoreHolders(command, 'source', context);
  if (selectedSources[0] === undefined) return 0;
  const sources = selectedSources.filter((source) => sourceObjective.scores.has(source));
  if (sources.length === 0) {
    const holderName = getHolderName(selectedSources[0]);
    return failCommand(context, { code: 'missingScore', objective: sourceObjective.name, holderName });
  }

  const operator = requireArgument(command, 'operator', 'keyword').value;
  for (const holder of holders) {
    for (const source of sources) {
      const score = objective.scores.get(holder) ?? 0;
      const sourceScore = sourceObjective.scores.get(source) ?? 0;
      objective.scores.set(holder, applyScoreOperator(operator, score, sourceScore));
      if (operator === '><') sourceObjective.scores.set(source, score);
    }
    simulation.spendWork(sources.length);
    if (simulation.shouldYield()) yield;
  }
  return holders.length;
}
