import { getMaxStackSize, resolveItem } from '../../../src/core/catalog';

it.each([
  ['stone', 64],
  ['cake', 64],
  ['minecraft:ender_pearl', 16],
  ['bucket', 16],
  ['sign', 16],
  ['water_bucket', 1],
  ['boat', 1],
  ['demo:ruby', 64],
])('stacks %s to %d', (name, expected) => {
  expect(getMaxStackSize(name)).toBe(expected);
});

it('moves a legacy data value into the id', () => {
  expect(resolveItem('dye', 4)).toEqual({ id: 'lapis_lazuli', dataValue: 0 });
});

it('keeps a data value that is still current', () => {
  expect(resolveItem('potion', 21)).toEqual({ id: 'potion', dataValue: 21 });
});

it('resolves a renamed item', () => {
  expect(resolveItem('appleenchanted').id).toBe('enchanted_golden_apple');
});
