import * as fc from 'fast-check';
import type { GameVersion } from '../../../src/core/catalog';
import {
  createCompletionContext,
  indexPackSymbols,
  fixAll,
  getCompletions,
  getFixes,
  getLineSymbols,
  getLineTokens,
  getSignatureHelp,
  parsePrefix,
  validateLine,
} from '../../../src/core/language';
import { createPackSource } from '../../../src/core/pack/packSource';
import { runTaskSync } from '../../../src/core/scheduler';
import { getPropertyOptions } from '../../support/getPropertyOptions';
import { anyLine } from './anyLine';
import { CONTEXT } from './checkLine';

const OPTIONS = getPropertyOptions(1000);

const anyContext = fc
  .constantFrom<GameVersion>([1, 21, 130], [1, 19, 60], [1, 17, 0])
  .map((engineVersion) => ({ ...CONTEXT, engineVersion }));

function checkProperty(assertProperty: (text: string, context: typeof CONTEXT, caretOffset: number) => void) {
  const property = fc.property(anyLine, anyContext, fc.nat(120), (text, context, offset) =>
    assertProperty(text, context, offset % (text.length + 1)),
  );
  return fc.assert(property, OPTIONS);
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

it('keeps every symbol inside the line', async () => {
  await checkProperty((text, { engineVersion }) => {
    for (const { from, to } of getLineSymbols(text, engineVersion))
      expectAscending([0, from, to, text.length]);
  });
});

it('completes a range around the caret', async () => {
  const source = createPackSource({ main: 'scoreboard objectives add coins dummy' });
  const context = createCompletionContext(source, runTaskSync(indexPackSymbols(source)), []);
  await checkProperty((text, { engineVersion }, offset) => {
    const { from, to } = getCompletions(text, offset, { ...context, engineVersion });
    expectAscending([0, from, offset, to, text.length]);
  });
});

it('looks up a signature at any caret offset', async () => {
  await checkProperty((text, { engineVersion }, offset) => {
    expect(() => getSignatureHelp(text, offset, engineVersion)).not.toThrow();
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
