import type { Difference, StepFix } from '../../../core/labs';
import type { LabStep } from '../content/Lab';
import { getHint, type FailedAttempt, type Hint } from './getHint';

export type Feedback =
  | { readonly kind: 'passed' }
  | HintFeedback
  | { readonly kind: 'fixed'; readonly fix: StepFix; readonly previousText: string };

export interface HintFeedback {
  readonly kind: 'hint';
  readonly hint: Hint;
  readonly difference: Difference;
  readonly level: number;
}

/** The same difference as last time gets a more specific hint. A new one starts gently again. */
export function createHintFeedback(
  step: LabStep,
  attempt: FailedAttempt,
  previous: Feedback | undefined,
): HintFeedback {
  const { difference } = attempt;
  const isRepeated =
    previous?.kind === 'hint' && JSON.stringify(previous.difference) === JSON.stringify(difference);
  const level = isRepeated ? previous.level + 1 : 0;
  return { kind: 'hint', hint: getHint(step, attempt, level), difference, level };
}
