import * as fc from 'fast-check';
import type { GameVersion } from '../../../src/core/catalog';
import { fixAll, getFixes, getLineTokens, parsePrefix, validateLine } from '../../../src/core/language';
import { runTaskSync } from '../../../src/core/scheduler';
import { CONTEXT } from './checkLine';
import { VALID_LINES } from './validLines';

const OPTIONS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUN_COUNT ?? 1000) };

const FRAGMENTS = [
  ...'[]{}",=!@~^#/\\:.-* \t“”–…\'',
  '',
  'run ',
  'execute @a ~~~ ',
  ' 7',
  '@e[',
  '__proto__',
];

const mutation = fc.record({
  offset: fc.nat(120),
  deleteCount: fc.nat(3),
  insertion: fc.constantFrom(...FRAGMENTS),
});

const mutatedLine = fc
  .tuple(fc.constantFrom(...VALID_LINES), fc.array(mutation, { minLength: 1, maxLength: 3 }))
  .map(([line, mutations]) =>
    mutations.reduce((text, { offset, deleteCount, insertion }) => {
      const from = offset % (text.length + 1);
      return text.slice(0, from) + insertion + text.slice(from + deleteCount);
    }, line),
  );

const anyLine = fc.oneof(
  { weight: 9, arbitrary: mutatedLine },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }).map((text) => text.replaceAll('\n', '')) },
);

const anyContext = fc
  .constantFrom<GameVersion>([1, 21, 130], [1, 19, 60], [1, 17, 0])
  .map((engineVersion) => ({ ...CONTEXT, engineVersion }));

function checkProperty(assertProperty: (text: string, context: typeof CONTEXT) => void) {
  return fc.assert(fc.property(anyLine, anyContext, assertProperty), OPTIONS);
}

function expectAscending(offsets: number[]) {
  expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
}

it('keeps every diagnostic inside the line', async () => {
  await checkProperty((text, context) => {
    for (const { from, to } of validateLine(text, context)) expectAscending([0, from, to, text.length]);
  });
});

it('keeps every expectation inside the line', async () => {
  await checkProperty((text, { engineVersion }) => {
    for (const { from } of parsePrefix(text, engineVersion).expectations)
      expectAscending([0, from, text.length]);
  });
});

it('orders tokens without overlap', async () => {
  await checkProperty((text, { engineVersion }) => {
    expectAscending([
      0,
      ...getLineTokens(text, engineVersion).flatMap(({ from, to }) => [from, to]),
      text.length,
    ]);
  });
});

it('removes a diagnostic with each of its fixes', async () => {
  await checkProperty((text, context) => {
    for (const diagnostic of validateLine(text, context)) {
      const remaining = getFixes(text, diagnostic, context)
        .filter((fix) => fix.kind === 'replaceLine')
        .flatMap((fix) => fix.text.split('\n'))
        .flatMap((fixedText) => validateLine(fixedText, context));
      expect(remaining).not.toContainEqual(diagnostic);
    }
  });
});

it('leaves nothing for a second Fix all', async () => {
  await checkProperty((text, context) => {
    const fixedText = runTaskSync(fixAll(text, context)).text;
    expect(runTaskSync(fixAll(fixedText, context)).text).toBe(fixedText);
  });
});
