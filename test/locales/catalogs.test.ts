import { parsePoFile } from '@lingui/format-po';
import { readFileSync } from 'node:fs';
import { LOCALES } from '../../src/locales/locale';
import { findMissingPluralCategories, getMessageStructure } from './messageStructure';

describe.each(LOCALES)('the %s catalog', (locale) => {
  const { items } = parsePoFile(readFileSync(`src/locales/${locale}/messages.po`, 'utf8'));
  const entries = items.map(({ msgid, msgstr }) => ({ source: msgid, translation: msgstr[0] ?? '' }));

  it('translates every message', () => {
    expect(entries.filter(({ translation }) => translation === '')).toEqual([]);
  });

  it('keeps the structure of every message', () => {
    const actualStructures = entries.map(({ source, translation }) => [
      source,
      getMessageStructure(translation),
    ]);
    expect(actualStructures).toEqual(entries.map(({ source }) => [source, getMessageStructure(source)]));
  });

  it('has every plural form of its language', () => {
    expect(
      entries.filter(({ translation }) => findMissingPluralCategories(translation, locale).length > 0),
    ).toEqual([]);
  });
});
