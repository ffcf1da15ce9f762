import type { Feedback } from '../hints/feedback';
import type { LabLayout } from './useLabLayout';

interface VisibleParts {
  readonly hasResults: boolean;
  readonly hasInstruction: boolean;
}

/** Decides which of a step's 3D view and instruction fit beside the code. */
export function getVisibleParts(
  { hasColumns, isLarge, isCompact, hasResultsToggle, isKeyboardVisible }: LabLayout,
  feedbackKind: Feedback['kind'] | undefined,
  isResultsToggleOn: boolean,
): VisibleParts {
  if (isLarge) return { hasResults: true, hasInstruction: true };
  if (isKeyboardVisible) return { hasResults: false, hasInstruction: true };
  if (hasResultsToggle && isResultsToggleOn) return { hasResults: true, hasInstruction: false };
  const isSolved = feedbackKind === 'passed' || feedbackKind === 'fixed';
  const fitsInstructionAndFeedback = hasColumns || !isCompact;
  return { hasResults: !hasResultsToggle, hasInstruction: !isSolved || fitsInstructionAndFeedback };
}
