import { getBlockCounts, getWarningCodes, simulateCode } from '../simulateCode';

it('places a block relative to the player', () => {
  expect(simulateCode('setblock ~1 ~2 ~-3 stone').world.getBlock({ x: 1, y: 2, z: -3 }).id).toBe('stone');
});

it('leaves an existing block in the mode keep', () => {
  expect(getBlockCounts(['setblock 1 0 0 stone', 'setblock 1 0 0 dirt keep'])).toEqual({ stone: 1 });
});

it('overwrites an existing block in the mode destroy', () => {
  expect(getBlockCounts(['setblock 1 0 0 stone', 'setblock 1 0 0 dirt destroy'])).toEqual({ dirt: 1 });
});

it('keeps block states', () => {
  const { world } = simulateCode('setblock 1 0 0 oak_stairs ["weirdo_direction"=2]');
  expect(world.getBlock({ x: 1, y: 0, z: 0 }).states).toEqual({ weirdo_direction: 2 });
});

it('normalizes a vanilla identifier', () => {
  expect(getBlockCounts('setblock 1 0 0 minecraft:STONE')).toEqual({ stone: 1 });
});

it('keeps the namespace of an add-on block', () => {
  expect(getBlockCounts('setblock 1 0 0 demo:lamp')).toEqual({ 'demo:lamp': 1 });
});

it('resolves a legacy data value', () => {
  expect(getBlockCounts('setblock 1 0 0 wool 14', { engineVersion: [1, 16, 0] })).toEqual({ red_wool: 1 });
});

it('resolves a legacy state', () => {
  expect(getBlockCounts('setblock 1 0 0 wool ["color"="red"]')).toEqual({ red_wool: 1 });
});

it.each(['~ ~320 ~', '~ ~-65 ~', '~30000001 ~ ~'])('fails outside the world at %s', (position) => {
  expect(getWarningCodes(`setblock ${position} stone`)).toEqual(['outsideWorld']);
});
