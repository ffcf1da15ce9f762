import { findBlockArt } from '../../../src/core/art';
import { findItemTexture } from '../../../src/core/art/items/findItemTexture';
import { listIdentifiers } from '../../../src/core/catalog';

const findTexture = (id, dataValue = 0) => findItemTexture({ id, dataValue });

it('has an icon or block art for every item of the catalog', () => {
  expect(listIdentifiers('item').filter((id) => !findTexture(id) && !findBlockArt(id))).toEqual([]);
});

it('draws each item that is not a block differently', () => {
  const itemIds = listIdentifiers('item').filter((id) => !findBlockArt(id));
  expect(new Set(itemIds.map((id) => findTexture(id)!.data.join())).size).toBe(itemIds.length);
});

it('colors a potion by its effect', () => {
  expect(findTexture('potion', 21)).not.toEqual(findTexture('potion', 25));
});

it('draws an unlisted data value as the default variant', () => {
  expect(findTexture('potion', 999)).toEqual(findTexture('potion'));
});

it.each(['constructor', 'addon:ruby_boat'])('has no icon for %s', (id) => {
  expect(findTexture(id)).toBeUndefined();
});
