import { dependencies } from '../../../package.json';
import { splitParagraphs } from '../../../scripts/splitParagraphs';
import { LICENSE_ENTRIES } from '../../../src/generated/licenses';

it('credits every dependency of the app', () => {
  const creditedNames = LICENSE_ENTRIES.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !creditedNames.includes(name))).toEqual([]);
});

it('includes the license of a font beside that of its package', () => {
  const { paragraphs } = LICENSE_ENTRIES.find(({ name }) => name === '@expo-google-fonts/inter');
  expect(paragraphs.join()).toContain('SIL OPEN FONT LICENSE');
});

it.each(['\n', '\r\n'])('reflows paragraphs whose lines end in %j', (lineEnd) => {
  const text = ['MIT License', '', 'Permission is', '  hereby granted', ''].join(lineEnd);
  expect(splitParagraphs(text)).toEqual(['MIT License', 'Permission is hereby granted']);
});
