import { TICK_JSON_PATH } from '../pack/packPaths';
import { createPackSource, type PackSource } from '../pack/packSource';
import { getStep, type StepDefinition } from './StepDefinition';

/** Creates a pack with the solutions of all earlier steps, and `code` as the step at `stepIndex`. */
export function createReferenceSource(
  steps: readonly StepDefinition[],
  stepIndex: number,
  code = getStep(steps, stepIndex).solution,
): PackSource {
  const includedSteps = [...steps.slice(0, stepIndex), { ...getStep(steps, stepIndex), solution: code }];
  const textByName: Record<string, string> = {};
  for (const { functionName, solution, providedFunctions } of includedSteps) {
    Object.assign(textByName, providedFunctions);
    textByName[functionName] = `${textByName[functionName] ?? ''}${solution}\n`;
  }
  const values = includedSteps.filter((step) => step.runsEveryTick).map((step) => step.functionName);
  return createPackSource(textByName, {
    tickJson: { path: TICK_JSON_PATH, text: JSON.stringify({ values }) },
  });
}
