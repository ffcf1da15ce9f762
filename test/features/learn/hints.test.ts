import { FILL_DRILL } from '../../../src/features/learn/content/drills/fill';
import { createHintFeedback, type HintFeedback } from '../../../src/features/learn/hints/feedback';
import { checkCode } from '../../core/labs/checkCode';
import { formatPlainText } from './describeLab';

// The preview's index also exports screens, which cannot load without React Native.
jest.mock('../../../src/features/preview', () => ({}));

const step = FILL_DRILL.steps[1]!;
const SHORT_WALL = 'fill ~1 ~ ~ ~5 ~1 ~ brick_block';

/** Returns the hint that follows each attempt. */
function listHints(attempts: string[]) {
  let feedback: HintFeedback | undefined;
  return attempts.map((code) => {
    feedback = createHintFeedback(step, { code, difference: checkCode(step.solution, code)! }, feedback);
    return feedback.hint.code ?? formatPlainText(feedback.hint.message);
  });
}

it('gets more specific each time that the same attempt fails', () => {
  expect(listHints(Array(5).fill(SHORT_WALL))).toEqual([
    'Your build needs to be 1 block taller.',
    'Both corners count, so ~ to ~2 is 3 blocks.',
    'At ~1 ~2 ~ the goal has brick_block, and you have air.',
    'fill ~1 ~ ~ ~5 ~2 ~ …',
    'fill ~1 ~ ~ ~5 ~2 ~ brick_block',
  ]);
});

it('starts gently again for a new mistake', () => {
  expect(listHints([SHORT_WALL, SHORT_WALL, 'fill ~1 ~ ~ ~5 ~2 ~ dirt']).at(-1)).toBe(
    'You used dirt, and the goal uses brick_block.',
  );
});
