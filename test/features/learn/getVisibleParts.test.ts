import { getVisibleParts } from '../../../src/features/learn/lab/getVisibleParts';

const PHONE = {
  hasColumns: false,
  isLarge: false,
  isCompact: false,
  hasResultsToggle: false,
  isKeyboardVisible: false,
};
const SMALL_PHONE = { ...PHONE, isCompact: true };
const LARGE_TEXT_PHONE = { ...SMALL_PHONE, hasResultsToggle: true };

it('keeps the 3D view above the keyboard of a tablet', () => {
  const layout = { ...PHONE, isLarge: true, isKeyboardVisible: true };
  expect(getVisibleParts(layout, undefined, false).hasResults).toBe(true);
});

it('keeps the instruction beside a hint on a small phone', () => {
  expect(getVisibleParts(SMALL_PHONE, 'hint', false).hasInstruction).toBe(true);
});

it('hides the instruction of a solved step on a small phone', () => {
  expect(getVisibleParts(SMALL_PHONE, 'passed', false).hasInstruction).toBe(false);
});

it('starts without the 3D view when text is large', () => {
  expect(getVisibleParts(LARGE_TEXT_PHONE, undefined, false).hasResults).toBe(false);
});

it('shows only the 3D view when the toggle is on', () => {
  expect(getVisibleParts(LARGE_TEXT_PHONE, undefined, true)).toEqual({
    hasResults: true,
    hasInstruction: false,
    hasCode: false,
  });
});
