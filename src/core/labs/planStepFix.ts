import type { FileChange } from '../pack/packFiles';
import { isCommentLine, listCommandLines, normalizeSpaces } from './codeLines';
import { insertSection, replaceSection } from './sections';
import {
  createFunctionChange,
  findStepSection,
  planSupportFiles,
  readFunctionText,
  readStepCode,
  type StepContext,
} from './stepCode';
import { getStep } from './StepDefinition';

export interface FixOptions {
  /** The commands that the step should end up with. */
  readonly code: string;
  /** Goes into the heading, if the step has lost it. */
  readonly title: string;
  /** Returns the text of the comment that keeps a replaced line. */
  readonly formatAttempt: (line: string) => string;
}

export interface StepFix {
  readonly changes: readonly FileChange[];
  readonly removedLines: readonly string[];
  readonly addedLines: readonly string[];
}

/** Writes `code` into the step's section. Only starter lines are deleted: the learner's own become comments. */
export function planStepFix(context: StepContext, { code, title, formatAttempt }: FixOptions): StepFix {
  const { functionName, starter = '' } = getStep(context.steps, context.stepIndex);
  const oldCode = readStepCode(context) ?? '';
  const suppliedLines = new Set(['', ...starter.split('\n'), ...code.split('\n')].map(normalizeSpaces));
  const comments = oldCode
    .split('\n')
    .filter((line) => !suppliedLines.has(normalizeSpaces(line)))
    .map((line) => (isCommentLine(line) ? line : `# ${formatAttempt(line.trim())}`));

  const section = findStepSection(context);
  const oldText = readFunctionText(context);
  const newText = section
    ? replaceSection(oldText, section, [...comments, code].join('\n'))
    : insertSection(oldText, context.stepIndex, title, code);

  const oldLines = listCommandLines(oldCode);
  const newLines = listCommandLines(code);
  return {
    changes: [...planSupportFiles(context), createFunctionChange(functionName, newText)],
    removedLines: oldLines.filter((line, lineIndex) => line !== newLines[lineIndex]),
    addedLines: newLines.filter((line, lineIndex) => line !== oldLines[lineIndex]),
  };
}
