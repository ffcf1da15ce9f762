import { checkStep, isFixable } from '../../../src/core/labs';
import { runTaskSync } from '../../../src/core/scheduler';
import { createContext, planFix } from './checkCode';

const SOLUTIONS = ['say Hello', 'give @s bread', 'say Bye\ngive @s cake'];

function fixStep(stepIndex: number, text: string, starter?: string) {
  return planFix(createContext(SOLUTIONS, stepIndex, text, { starter }));
}

it('keeps a wrong line as a comment', () => {
  expect(fixStep(1, '# [2]\ngive @s bred').changes).toMatchObject([
    { text: '# [2]\n# Try: give @s bred\ngive @s bread' },
  ]);
});

it('keeps a working line in the learner’s own words', () => {
  expect(fixStep(2, '# [3]\nsay See you').changes).toMatchObject([
    { text: '# [3]\nsay See you\ngive @s cake' },
  ]);
});

it('does not keep a line that the game would refuse', () => {
  expect(fixStep(0, '# [1]\n/say Hi').changes).toMatchObject([{ text: '# [1]\n# Try: /say Hi\nsay Hello' }]);
});

it('changes only the lines of its step', () => {
  expect(fixStep(1, '# [1]\nsay a\n# [2]\nkill\n\n# [3]\nsay c').changes).toMatchObject([
    { text: '# [1]\nsay a\n# [2]\n# Try: kill\ngive @s bread\n\n# [3]\nsay c' },
  ]);
});

it('keeps the learner’s comments', () => {
  expect(fixStep(0, '# [1]\n# my note').changes).toMatchObject([{ text: '# [1]\n# my note\nsay Hello' }]);
});

it.each(['give @s ', '# give @s bread'])('replaces the untouched starter %j', (starter) => {
  expect(fixStep(1, `# [2]\n${starter}`, starter).changes).toMatchObject([{ text: '# [2]\ngive @s bread' }]);
});

it('erases nothing in the first step when the headings were deleted', () => {
  expect(fixStep(0, 'say Hi\ngive @s bread').changes).toMatchObject([
    { text: '# Try: give @s bread\nsay Hi' },
  ]);
});

it('erases nothing in a later step when the headings were deleted', () => {
  expect(fixStep(1, 'say a\nsay b').changes).toMatchObject([
    { text: 'say a\nsay b\n# [2] Title\ngive @s bread' },
  ]);
});

it('lists only the lines that changed', () => {
  expect(fixStep(2, '# [3]\nsay See you\ngive @s apple')).toMatchObject({
    removedLines: ['give @s apple'],
    addedLines: ['give @s cake'],
  });
});

it.each([
  ['in its own lines', '# [1]\nsay a\n# [2]\noops', true],
  ['in an earlier step', '# [1]\noops\n# [2]\ngive @s bread', false],
  ['outside every step', 'oops\n# [1]\nsay a\n# [2]\ngive @s bread', false],
])('knows whether it can fix an error %s', (_, text, expected) => {
  const context = createContext(SOLUTIONS, 1, text);
  expect(isFixable(context, runTaskSync(checkStep(context))!)).toBe(expected);
});
