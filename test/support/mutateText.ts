import * as fc from 'fast-check';

/** Generates `anyText` with up to three short ranges replaced by one of `fragments` each. */
export function mutateText(anyText: fc.Arbitrary<string>, fragments: string[]) {
  const mutation = fc.record({
    offset: fc.nat(1000),
    deleteCount: fc.nat(3),
    insertion: fc.constantFrom(...fragments),
  });
  return fc
    .tuple(anyText, fc.array(mutation, { minLength: 1, maxLength: 3 }))
    .map(([initialText, mutations]) =>
      mutations.reduce((text, { offset, deleteCount, insertion }) => {
        const from = offset % (text.length + 1);
        return text.slice(0, from) + insertion + text.slice(from + deleteCount);
      }, initialText),
    );
}
