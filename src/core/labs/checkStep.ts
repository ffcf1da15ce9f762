import { DEFAULT_ENGINE_VERSION } from '../catalog';
import { isRunnable, parseLine, validatePack, type PackDiagnostic } from '../language';
import { getFunctionPath } from '../pack/packPaths';
import type { Task } from '../scheduler';
import { isCommentLine, listCommandLines } from './codeLines';
import { compareAttempt } from './comparison/compareAttempt';
import { createReferenceSource } from './createReferenceSource';
import type { Difference } from './Difference';
import { isBlockingDiagnostic } from './isBlockingDiagnostic';
import { findStepSection, readFunctionText, readStepCode, type StepContext } from './stepCode';
import { getStep } from './StepDefinition';

/**
 * Runs the learner's pack and compares the outcome with the goal. Returns undefined when the step passes.
 * Learners may restyle the steps that they have passed, so a pack that differs from the goal still passes
 * when it runs and the step's own lines are right.
 */
export function* checkStep(context: StepContext): Task<Difference | undefined> {
  const errorDifference = yield* findError(context);
  if (errorDifference) return errorDifference;

  const code = readStepCode(context);
  const hasCommands = listCommandLines(code ?? '').length > 0;
  const packDifference = yield* compareAttempt(
    context,
    code && hasCommands ? code : readFunctionText(context),
  );
  if (packDifference === undefined || code === undefined) return packDifference;

  return (yield* checkSection(context)) ?? (yield* findBrokenStep(context, packDifference));
}

/** Whether the cause of `difference` is in the step's own lines, the only ones that a fix may change. */
export function isFixable(context: StepContext, difference: Difference): boolean {
  if (difference.kind === 'invalidLine') return createSectionPredicate(context)(difference.diagnostic);
  return difference.kind !== 'earlierStep';
}

/** Checks `code` as the step's lines, on top of the solutions of the earlier steps. */
export function* checkStepCode(context: StepContext, code: string): Task<Difference | undefined> {
  const source = createReferenceSource(context.steps, context.stepIndex, code);
  return yield* compareAttempt({ ...context, source }, code);
}

function* checkSection(context: StepContext): Task<Difference | undefined> {
  const code = readStepCode(context) ?? '';
  if (listCommandLines(code).length === 0) {
    return { kind: code.split('\n').some(isCommentedCommand) ? 'commentedOut' : 'noCommand' };
  }
  return yield* checkStepCode(context, code);
}

/** Finds an earlier step that was deleted, or changed so that a command of the pack fails. */
function* findBrokenStep(context: StepContext, packDifference: Difference): Task<Difference | undefined> {
  for (let stepIndex = 0; stepIndex < context.stepIndex; stepIndex++) {
    const difference = yield* checkSection({ ...context, stepIndex });
    if (difference === undefined) continue;
    const isDeleted = difference.kind === 'noCommand' || difference.kind === 'commentedOut';
    if (isDeleted || packDifference.kind === 'commandFailed') return { kind: 'earlierStep', stepIndex };
  }
  return undefined;
}

/** Prefers an error in the step's own lines, and ignores the unfinished lines of later steps. */
function* findError(context: StepContext): Task<Difference | undefined> {
  const errors = (yield* validatePack(context.source)).filter(isBlockingDiagnostic);
  const ownError = errors.find(createSectionPredicate(context));
  if (ownError) return { kind: 'invalidLine', diagnostic: ownError };

  const predicates = context.steps.map((_, stepIndex) => createSectionPredicate({ ...context, stepIndex }));
  for (const diagnostic of errors) {
    const stepIndex = predicates.findIndex((isInSection) => isInSection(diagnostic));
    if (stepIndex === -1) return { kind: 'invalidLine', diagnostic };
    if (stepIndex < context.stepIndex) return { kind: 'earlierStep', stepIndex };
  }
  return undefined;
}

function createSectionPredicate(context: StepContext): (diagnostic: PackDiagnostic) => boolean {
  const stepPath = getFunctionPath(getStep(context.steps, context.stepIndex).functionName);
  const { start = 0, end = 0 } = findStepSection(context) ?? {};
  return ({ path, line }) => path === stepPath && line > start && line <= end;
}

function isCommentedCommand(lineText: string): boolean {
  if (!isCommentLine(lineText)) return false;
  const text = lineText.replace(/^[\s#]+/, '');
  const line = parseLine(text, DEFAULT_ENGINE_VERSION);
  return line.command !== undefined && isRunnable(text, line, DEFAULT_ENGINE_VERSION);
}
