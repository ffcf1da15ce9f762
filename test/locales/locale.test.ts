import { resolveLocale } from '../../src/locales/locale';

it.each([
  ['de-AT', 'de'],
  ['pt-PT', 'pt-BR'],
  ['zh-Hans-CN', 'zh-Hans'],
])('resolves %s to %s', (languageTag, expectedLocale) => {
  expect(resolveLocale([languageTag])).toBe(expectedLocale);
});

it('skips an unsupported language', () => {
  expect(resolveLocale(['sv-SE', 'fr-FR'])).toBe('fr');
});

it('falls back to English', () => {
  expect(resolveLocale(['sv-SE'])).toBe('en');
});
