import type { FileChange } from '../pack/packFiles';
import { getFunctionPath, TICK_JSON_PATH } from '../pack/packPaths';
import type { PackSource } from '../pack/packSource';
import { addTickFunction } from '../pack/tickJson';
import { findSection, insertSection, type Section } from './sections';
import { getStep, type StepDefinition } from './StepDefinition';

/** One step of a Lab, in the learner's pack. */
export interface StepContext {
  readonly source: PackSource;
  readonly steps: readonly StepDefinition[];
  readonly stepIndex: number;
}

export function findStepSection(context: StepContext): Section | undefined {
  const { steps, stepIndex } = context;
  const { functionName } = getStep(steps, stepIndex);
  const isFirstInFile = steps.findIndex((step) => step.functionName === functionName) === stepIndex;
  const text = readFunctionText(context);
  return text.trim() === '' ? undefined : findSection(text, stepIndex, isFirstInFile);
}

/** Returns undefined when the pack has no section for the step. */
export function readStepCode(context: StepContext): string | undefined {
  const section = findStepSection(context);
  return section && readFunctionText(context).split('\n').slice(section.start, section.end).join('\n');
}

export function readFunctionText({ source, steps, stepIndex }: StepContext): string {
  return source.functions.get(getStep(steps, stepIndex).functionName)?.text ?? '';
}

/** Adds whatever the step needs and the pack lacks. `title` goes into the section's heading. */
export function planStepSetup(context: StepContext, title: string): FileChange[] {
  const { functionName, starter = '' } = getStep(context.steps, context.stepIndex);
  const supportChanges = planSupportFiles(context);
  if (findStepSection(context)) return supportChanges;
  const text = insertSection(readFunctionText(context), context.stepIndex, title, starter);
  return [...supportChanges, createFunctionChange(functionName, text)];
}

/** Adds the provided functions and tick.json entries that the pack lacks, for this step and the earlier ones. */
export function planSupportFiles({ source, steps, stepIndex }: StepContext): FileChange[] {
  const reachedSteps = steps.slice(0, stepIndex + 1);
  const changes = reachedSteps
    .flatMap(({ providedFunctions = {} }) => Object.entries(providedFunctions))
    .filter(([name]) => !source.functions.has(name))
    .map(([name, text]) => createFunctionChange(name, text));
  let tickText = source.tickJson?.text;
  for (const { functionName, runsEveryTick } of reachedSteps) {
    if (runsEveryTick) tickText = addTickFunction(tickText, functionName) ?? tickText;
  }
  if (tickText === undefined || tickText === source.tickJson?.text) return changes;
  return [...changes, { kind: 'writeText', path: TICK_JSON_PATH, text: tickText }];
}

export function createFunctionChange(functionName: string, text: string): FileChange {
  return { kind: 'writeText', path: getFunctionPath(functionName), text };
}
