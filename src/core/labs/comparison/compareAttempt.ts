import type { PackSource } from '../../pack/packSource';
import type { Task } from '../../scheduler';
import {
  isPreviewNotice,
  simulateFunction,
  type SimulationOptions,
  type SimulationWarning,
} from '../../simulator';
import { listRunOptions, renamePlayers, rotatePlayer, translateScene } from '../checkRuns';
import { listCommandLines, normalizeSpaces } from '../codeLines';
import { createReferenceSource } from '../createReferenceSource';
import type { Difference } from '../Difference';
import { listUsedCommandNames } from '../parseCommands';
import type { StepContext } from '../stepCode';
import { getStep, type StepDefinition } from '../StepDefinition';
import { compareArguments } from './compareArguments';
import { compareBlocks } from './compareBlocks';
import { compareMessages } from './compareMessages';
import { compareState } from './compareState';
import type { Outcomes } from './Outcomes';

interface Attempt {
  readonly step: StepDefinition;
  readonly code: string;
  readonly sources: Outcomes<PackSource>;
}

/** Compares `context.source`, in which `code` is the answer to the step, with the goal. */
export function* compareAttempt(context: StepContext, code: string): Task<Difference | undefined> {
  const { source, steps, stepIndex } = context;
  const step = getStep(steps, stepIndex);
  const commandNames = listUsedCommandNames(code);
  if (step.requiredCommand !== undefined && !commandNames.includes(step.requiredCommand)) {
    return { kind: 'missingCommand', commandName: step.requiredCommand };
  }

  const sources = {
    baseline: createReferenceSource(steps, stepIndex, ''),
    expected: createReferenceSource(steps, stepIndex),
    actual: source,
  };
  const difference = yield* compareRuns({ step, code, sources });
  if (difference === undefined) return undefined;

  const commandName = listUsedCommandNames(step.solution).find((name) => !commandNames.includes(name));
  if (commandName !== undefined) return { kind: 'missingCommand', commandName };
  return findMissingLine(step.solution, code) ?? difference;
}

/** Recognizes an unfinished answer, which the difference in outcome would describe as a wrong one. */
function findMissingLine(solution: string, code: string): Difference | undefined {
  const solutionLines = listCommandLines(solution).map(normalizeSpaces);
  const attemptLines = listCommandLines(code).map(normalizeSpaces);
  if (!attemptLines.every((line) => solutionLines.includes(line))) return undefined;
  const missingLine = solutionLines.find((line) => !attemptLines.includes(line));
  const commandName = listUsedCommandNames(missingLine ?? '').at(-1);
  return commandName === undefined ? undefined : { kind: 'missingLine', commandName };
}

function* compareRuns(attempt: Attempt): Task<Difference | undefined> {
  const runOptions = listRunOptions(attempt.step);
  for (const [runIndex, options] of runOptions.entries()) {
    const difference = yield* compareRun(attempt, options);
    if (difference) return runIndex === 0 ? difference : { ...difference, runIndex };
  }
  for (const options of runOptions) {
    if (yield* compareRun(attempt, { ...options, scene: translateScene(options.scene) }))
      return { kind: 'dependsOnPosition' };
    const difference = yield* compareRun(attempt, { ...options, scene: rotatePlayer(options.scene) });
    // `tp Mia @s` also copies the player's rotation. `tp Mia ~ ~ ~` does not, and is as correct.
    const isCopiedRotation = difference?.kind === 'property' && difference.property === 'rotation';
    if (difference && !isCopiedRotation) return { kind: 'dependsOnRotation' };
    if (yield* compareRun(attempt, { ...options, scene: renamePlayers(options.scene) }))
      return { kind: 'dependsOnName' };
  }
  return undefined;
}

function* compareRun(
  { step, code, sources }: Attempt,
  options: SimulationOptions,
): Task<Difference | undefined> {
  const outcomes = {
    baseline: yield* simulateFunction(sources.baseline, options),
    expected: yield* simulateFunction(sources.expected, options),
    actual: yield* simulateFunction(sources.actual, options),
  };
  const difference =
    (yield* compareBlocks(outcomes)) ??
    compareState(outcomes, options.scene) ??
    compareMessages(outcomes, step.textComparison ?? 'any') ??
    (step.comparesArguments ? yield* compareArguments(step, code, options.scene) : undefined);
  if (difference === undefined) return undefined;

  const warning = findNewFailure(outcomes);
  return warning ? { kind: 'commandFailed', warning } : difference;
}

/** Leaves out `noTarget`, because the difference names the entity that was missed. */
function findNewFailure({ expected, actual }: Outcomes): SimulationWarning | undefined {
  return actual.warnings
    .filter((warning) => warning.code === 'cycle' || !isPreviewNotice(warning))
    .find(({ code }) => code !== 'noTarget' && !expected.warnings.some((warning) => warning.code === code));
}
