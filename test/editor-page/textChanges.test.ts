import * as fc from 'fast-check';
import { applyTextChanges, getTextChanges } from '../../src/editor-page/textChanges';

it('turns any text into any other', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r', '😀') });
  const property = fc.property(text, text, (oldText, newText) => {
    expect(applyTextChanges(oldText, getTextChanges(oldText, newText))).toBe(newText);
  });
  fc.assert(property, { seed: 1 });
});

it('replaces only the character that differs in a long text', () => {
  const padding = 'x'.repeat(5000);
  const changes = getTextChanges(`${padding}a${padding}`, `${padding}b${padding}`);
  expect(changes.toJSON()).toEqual([5000, [1, 'b'], 5000]);
});
