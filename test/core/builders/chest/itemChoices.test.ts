import { getItemGroup } from '../../../../src/core/builders/chest/itemCategories';
import { formatItemName, searchItems } from '../../../../src/core/builders/chest/itemChoices';
import { listIdentifiers } from '../../../../src/core/catalog';

it('offers every item of the catalog', () => {
  expect(new Set(searchItems('').map(({ id }) => id))).toEqual(new Set(listIdentifiers('item')));
});

it('finds an item typed as capitalized words', () => {
  expect(searchItems(' Ender Pearl ')[0]?.id).toBe('ender_pearl');
});

it.each([
  ['healing potion', { id: 'potion', dataValue: 21 }],
  ['red bed', { id: 'bed', dataValue: 14 }],
  ['red banner', { id: 'banner', dataValue: 1 }],
])('finds the data value of %s', (query, item) => {
  expect(searchItems(query)[0]).toMatchObject(item);
});

it('lists only the chosen category', () => {
  expect(new Set(searchItems('', 'food').map(({ category }) => category))).toEqual(new Set(['food']));
});

it.each([
  ['iron_sword', 'combat'],
  ['torch', 'decoration'],
  ['redstone_torch', 'redstone'],
  ['cod_bucket', 'tools'],
  ['cooked_cod', 'food'],
  ['cod_spawn_egg', 'spawnEggs'],
  ['music_disc_lava_chicken', 'tools'],
  ['blaze_powder', 'materials'],
  ['obsidian', 'blocks'],
])('puts %s under %s', (itemId, category) => {
  expect(getItemGroup(itemId).category).toBe(category);
});

it('names a variant in words', () => {
  expect(formatItemName({ id: 'splash_potion', dataValue: 21 })).toBe('Healing splash potion');
});
