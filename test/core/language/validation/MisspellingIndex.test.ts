import { MisspellingIndex } from '../../../../src/core/language/validation/MisspellingIndex';

it.each([
  ['a missing letter', 'cons'],
  ['an extra letter', 'coinns'],
  ['a wrong letter', 'koins'],
  ['swapped letters', 'cions'],
  ['another letter case', 'COINS'],
])('lists only the intended name after %s', (_description, typedName) => {
  expect(new MisspellingIndex(['timer', 'coins', 'lives']).listCandidates(typedName)).toEqual(['coins']);
});
