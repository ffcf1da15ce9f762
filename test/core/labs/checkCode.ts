import {
  checkStep,
  planStepFix,
  repairCode,
  type StepContext,
  type StepDefinition,
} from '../../../src/core/labs';
import { createPackSource } from '../../../src/core/pack/packSource';
import { runTaskSync } from '../../../src/core/scheduler';

/** Returns a context whose steps all share the function `main`. */
export function createContext(
  solutions: string[],
  stepIndex: number,
  text: string,
  options: Partial<StepDefinition> = {},
) {
  const steps = solutions.map((solution) => ({ functionName: 'main', solution, ...options }));
  return { source: createPackSource({ main: text }), steps, stepIndex };
}

export function checkFunction(solutions: string[], stepIndex: number, text: string) {
  return runTaskSync(checkStep(createContext(solutions, stepIndex, text)));
}

/** Checks `code` as the answer to a Lab of one step. */
export function checkCode(solution: string, code: string, options?: Partial<StepDefinition>) {
  return runTaskSync(checkStep(createContext([solution], 0, `# [1] Title\n${code}`, options)));
}

export function planFix(context: StepContext) {
  const code = runTaskSync(repairCode(context));
  return planStepFix(context, { code, title: 'Title', formatAttempt: (line) => `Try: ${line}` });
}
