import { createLineContext, validateLine } from '../language';
import type { Task } from '../scheduler';
import { checkStepCode } from './checkStep';
import { listCommandLines } from './codeLines';
import { isBlockingDiagnostic } from './isBlockingDiagnostic';
import { listUsedCommandNames } from './parseCommands';
import { readStepCode, type StepContext } from './stepCode';
import { getStep } from './StepDefinition';

/** Returns the step's solution, with each line of the learner's that works in place of its counterpart. */
export function* repairCode(context: StepContext): Task<string> {
  const lineContext = createLineContext(context.source);
  const attemptLines = listCommandLines(readStepCode(context) ?? '').filter(
    (line) => !validateLine(line, lineContext).some(isBlockingDiagnostic),
  );
  const solutionLines = listCommandLines(getStep(context.steps, context.stepIndex).solution);
  let lines = solutionLines;
  for (const [lineIndex, solutionLine] of solutionLines.entries()) {
    for (const attemptLine of attemptLines.filter((line) => hasSameCommand(line, solutionLine))) {
      const candidateLines = lines.map((line, index) => (index === lineIndex ? attemptLine : line));
      if (yield* checkStepCode(context, candidateLines.join('\n'))) continue;
      lines = candidateLines;
      break;
    }
  }
  return lines.join('\n');
}

function hasSameCommand(firstLine: string, secondLine: string): boolean {
  return listUsedCommandNames(firstLine).at(-1) === listUsedCommandNames(secondLine).at(-1);
}
