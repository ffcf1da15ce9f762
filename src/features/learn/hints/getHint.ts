import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getSolutionPrefix, listCommandLines, type Difference } from '../../../core/labs';
import { describeDiagnostic } from '../../commands';
import { describeWarning } from '../../preview';
import type { LabStep } from '../content/Lab';
import { describeDifference } from './describeDifference';

const REVEALED_WORDS_PER_LEVEL = 2;

export interface FailedAttempt {
  /** The step's lines. */
  readonly code: string;
  readonly difference: Difference;
}

export interface Hint {
  readonly message: MessageDescriptor;
  /** The start of the solution. */
  readonly code?: string;
}

/**
 * Each `level`, from 0, is more specific: what is off, the idea behind the step, the exact value that differs,
 * and then ever more of the solution.
 */
export function getHint(step: LabStep, attempt: FailedAttempt, level: number): Hint {
  const [summary, ...details] = describeAttempt(attempt.difference);
  const messages = [findMistakeHint(step, attempt) ?? summary, step.explanation, ...details];
  const message = messages[attempt.difference.kind === 'earlierStep' ? 0 : level];
  if (message) return { message };

  const wordCount = (level - messages.length + 1) * REVEALED_WORDS_PER_LEVEL;
  return { message: msg`Try it like this:`, code: getSolutionPrefix(step.solution, attempt.code, wordCount) };
}

function describeAttempt(difference: Difference): MessageDescriptor[] {
  if (difference.kind === 'invalidLine') return [describeDiagnostic(difference.diagnostic)];
  if (difference.kind === 'commandFailed') return [describeWarning(difference.warning)];
  return describeDifference(difference);
}

function findMistakeHint(step: LabStep, { code, difference }: FailedAttempt): MessageDescriptor | undefined {
  if (difference.kind === 'earlierStep') return undefined;
  const lines = listCommandLines(code).map((line) => line.trim());
  return step.mistakes?.find(({ pattern }) => lines.some((line) => pattern.test(line)))?.hint;
}
