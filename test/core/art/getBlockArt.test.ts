import { findBlockArt, getAverageColor, getBlockArt, getChannels } from '../../../src/core/art';
import { getTexture } from '../../../src/core/art/patterns/pattern';
import { listIdentifiers } from '../../../src/core/catalog';

function listAlphas(id: string) {
  const patterns = Object.values(getBlockArt(id).skin).filter((pattern) => pattern !== undefined);
  return patterns.flatMap((pattern) => [
    ...getTexture(pattern).data.filter((_value, index) => index % 4 === 3),
  ]);
}

it('has art for every block in the catalog', () => {
  expect(listIdentifiers('block').filter((id) => !findBlockArt(id))).toEqual([]);
});

it('has no see-through texel in a cube that hides its neighbors', () => {
  const occluderIds = listIdentifiers('block').filter(
    (id) => getBlockArt(id).shape.isCube && getBlockArt(id).opacity === 'opaque',
  );
  expect(occluderIds.filter((id) => listAlphas(id).some((alpha) => alpha < 255))).toEqual([]);
});

it('has partly transparent texels only in translucent blocks', () => {
  const unblendedIds = listIdentifiers('block').filter((id) => getBlockArt(id).opacity !== 'translucent');
  expect(unblendedIds.filter((id) => listAlphas(id).some((alpha) => alpha > 0 && alpha < 255))).toEqual([]);
});

it.each(['addon:ruby_block', 'addon:oak_stairs', 'constructor', '__proto__'])(
  'gives %s the placeholder',
  (id) => {
    expect(getBlockArt(id)).toBe(getBlockArt('no_such_block'));
  },
);

it.each([
  ['oak_stairs', 'oak_planks'],
  ['dark_oak_slab', 'dark_oak_planks'],
  ['bamboo_fence', 'bamboo_planks'],
  ['fence_gate', 'oak_planks'],
  ['stone_stairs', 'cobblestone'],
  ['normal_stone_stairs', 'stone'],
  ['brick_wall', 'brick_block'],
  ['light_blue_carpet', 'light_blue_wool'],
  ['red_stained_glass_pane', 'red_stained_glass'],
  ['waxed_exposed_cut_copper_slab', 'exposed_cut_copper'],
])('makes %s from %s', (id, materialId) => {
  expect(getBlockArt(id).skin).toBe(getBlockArt(materialId).skin);
});

it.each(['glass', 'glass_pane', 'blue_stained_glass', 'tinted_glass', 'ice', 'water'])('blends %s', (id) => {
  expect(getBlockArt(id).opacity).toBe('translucent');
});

it('averages red wool to its dye color', () => {
  const roundedChannels = getChannels(getAverageColor('red_wool')).map((channel) => Math.round(channel / 16));
  expect(roundedChannels).toEqual([10, 3, 3, 16]);
});
