import { setupI18n } from '@lingui/core';
import { getIcon } from '../../../src/features/icons/iconChoice';
import { ICON_PACKS } from '../../../src/features/icons/packs';
import { searchIconPacks } from '../../../src/features/icons/store/searchIconPacks';

const FOX_MESSAGE_ID = getIcon({ iconPackId: 'forest', iconKey: 'fox' }).icon.name.id;

function listMatches(query, foxName = 'Fox') {
  const i18n = setupI18n({ locale: 'en', messages: { en: { [FOX_MESSAGE_ID]: foxName } } });
  return searchIconPacks(i18n, ICON_PACKS, query).map(({ iconPack, icon }) => `${iconPack.id}/${icon.key}`);
}

it('returns all 26 icon packs for a blank query', () => {
  expect(listMatches(' ')).toHaveLength(26);
});

it('finds an icon pack by its name', () => {
  expect(listMatches('sweets')).toEqual(['sweets/cupcake']);
});

it('features the icon whose name matches', () => {
  expect(listMatches('unicorn')).toEqual(['magic/unicorn']);
});

it('ignores letter case', () => {
  expect(listMatches('ЛИСА', 'Лиса')).toEqual(['forest/fox']);
});

it('ignores accents', () => {
  expect(listMatches('fuchse', 'Füchse')).toEqual(['forest/fox']);
});

it('matches a Turkish dotless i with its capital', () => {
  expect(listMatches('ışık', 'Işık')).toEqual(['forest/fox']);
});
