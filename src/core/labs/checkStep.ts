import { DEFAULT_ENGINE_VERSION } from '../catalog';
import { isRunnable, parseLine, validatePack, type PackDiagnostic } from '../language';
import { getFunctionPath } from '../pack/packPaths';
import type { Task } from '../scheduler';
import { compareAttempt } from './comparison/compareAttempt';
import { createReferenceSource } from './createReferenceSource';
import type { Difference } from './Difference';
import { isCommentLine, listCommandLines } from './sections';
import { findStepSection, readFunctionText, readStepCode, type StepContext } from './stepCode';

/**
 * Runs the learner's pack and compares the outcome with the goal. Returns undefined when the step passes.
 * Learners may restyle the steps that they have passed, so a pack that differs from the goal still passes
 * when it runs and the step's own lines are right.
 */
export function* checkStep(context: StepContext): Task<Difference | undefined> {
  const errors = (yield* validatePack(context.source)).filter(({ severity }) => severity === 'error');
  const diagnostic = errors.find((error) => isInSection(error, context)) ?? errors[0];
  if (diagnostic) return explainDiagnostic(diagnostic, context);

  const code = readStepCode(context);
  const hasCommands = listCommandLines(code ?? '').length > 0;
  const packDifference = yield* compareAttempt(
    context,
    code && hasCommands ? code : readFunctionText(context),
  );
  if (packDifference === undefined || code === undefined) return packDifference;

  return (yield* checkSection(context)) ?? (yield* findBrokenStep(context, packDifference));
}

/** Checks the step's own lines on top of the solutions of the earlier steps. */
function* checkSection(context: StepContext): Task<Difference | undefined> {
  const code = readStepCode(context) ?? '';
  if (listCommandLines(code).length === 0) {
    return { kind: code.split('\n').some(isCommentedCommand) ? 'commentedOut' : 'noCommand' };
  }
  const source = createReferenceSource(context.steps, context.stepIndex, code);
  return yield* compareAttempt({ ...context, source }, code);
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

function explainDiagnostic(diagnostic: PackDiagnostic, context: StepContext): Difference {
  const stepIndex = context.steps
    .slice(0, context.stepIndex)
    .findIndex((_, earlierIndex) => isInSection(diagnostic, { ...context, stepIndex: earlierIndex }));
  return stepIndex === -1 ? { kind: 'invalidLine', diagnostic } : { kind: 'earlierStep', stepIndex };
}

function isInSection({ path, line }: PackDiagnostic, context: StepContext): boolean {
  const functionName = context.steps[context.stepIndex]?.functionName ?? '';
  const section = path === getFunctionPath(functionName) ? findStepSection(context) : undefined;
  return section !== undefined && line > section.start && line <= section.end;
}

function isCommentedCommand(lineText: string): boolean {
  if (!isCommentLine(lineText)) return false;
  const text = lineText.replace(/^[\s#]+/, '');
  const line = parseLine(text, DEFAULT_ENGINE_VERSION);
  return line.command !== undefined && isRunnable(text, line, DEFAULT_ENGINE_VERSION);
}
