import type { Feedback } from '../hints/feedback';
import type { LabLayout } from './useLabLayout';

interface VisibleParts {
  readonly hasResults: boolean;
  readonly hasInstruction: boolean;
  /** The code, with its feedback and buttons. */
  readonly hasCode: boolean;
}

const ALL_PARTS: VisibleParts = { hasResults: true, hasInstruction: true, hasCode: true };

/** Decides which parts of a step fit the window. */
export function getVisibleParts(
  { hasColumns, isLarge, isCompact, hasResultsToggle, isKeyboardVisible }: LabLayout,
  feedbackKind: Feedback['kind'] | undefined,
  isResultsToggleOn: boolean,
): VisibleParts {
  if (isLarge) return ALL_PARTS;
  if (isKeyboardVisible) return { ...ALL_PARTS, hasResults: false };
  if (hasResultsToggle && isResultsToggleOn)
    return { hasResults: true, hasInstruction: false, hasCode: false };
  const isSolved = feedbackKind === 'passed' || feedbackKind === 'fixed';
  const fitsInstructionAndFeedback = hasColumns || !isCompact;
  return {
    ...ALL_PARTS,
    hasResults: !hasResultsToggle,
    hasInstruction: !isSolved || fitsInstructionAndFeedback,
  };
}
