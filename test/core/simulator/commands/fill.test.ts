import { getBlockCounts, simulateCode } from '../simulateCode';

it('fills between corners in any order, across chunks', () => {
  expect(getBlockCounts('fill 17 1 2 -2 0 -2 stone')).toEqual({ stone: 200 });
});

it('clears the interior in the mode hollow', () => {
  expect(getBlockCounts(['setblock 1 1 1 dirt', 'fill 0 0 0 2 2 2 stone hollow'])).toEqual({ stone: 26 });
});

it('leaves the interior in the mode outline', () => {
  expect(getBlockCounts(['setblock 1 1 1 dirt', 'fill 0 0 0 2 2 2 stone outline'])).toEqual({
    stone: 26,
    dirt: 1,
  });
});

it('fills a flat hollow box completely', () => {
  expect(getBlockCounts('fill 0 0 0 4 0 4 stone hollow')).toEqual({ stone: 25 });
});

it('changes only air in the mode keep', () => {
  expect(getBlockCounts(['setblock 1 0 0 dirt', 'fill 0 0 0 19 0 0 stone keep'])).toEqual({
    stone: 19,
    dirt: 1,
  });
});

it('replaces only the filter block', () => {
  const code = ['setblock 0 0 0 dirt', 'setblock 1 0 0 sand', 'fill 0 0 0 40 0 0 stone replace dirt'];
  expect(getBlockCounts(code)).toEqual({ stone: 1, sand: 1 });
});

it('matches a filter state against a default value', () => {
  const code = [
    'setblock 0 0 0 oak_log',
    'setblock 1 0 0 oak_log ["pillar_axis"="x"]',
    'fill 0 0 0 1 0 0 stone replace oak_log ["pillar_axis"="y"]',
  ];
  expect(getBlockCounts(code)).toEqual({ stone: 1, oak_log: 1 });
});

it('matches every variant of a legacy filter name', () => {
  expect(getBlockCounts(['setblock 0 0 0 red_wool', 'fill 0 0 0 1 0 0 stone replace wool'])).toEqual({
    stone: 1,
  });
});

it('does not match granite with the filter stone', () => {
  expect(getBlockCounts(['setblock 0 0 0 granite', 'fill 0 0 0 1 0 0 dirt replace stone'])).toEqual({
    granite: 1,
  });
});

it('fills exactly 32,768 blocks', () => {
  expect(getBlockCounts('fill 0 0 0 31 31 31 stone')).toEqual({ stone: 32_768 });
});

it('reports the volume of a fill that is too large', () => {
  expect(simulateCode('fill 0 0 0 32 31 31 stone').warnings).toMatchObject([
    { code: 'fillTooLarge', volume: 33_792 },
  ]);
});

it('places nothing when a part is outside the world', () => {
  expect(getBlockCounts('fill 0 318 0 0 320 0 stone')).toEqual({});
});
