import { getBlockCounts, getWarningCodes, simulateCode } from '../simulateCode';

const SOURCE = ['setblock 0 0 0 stone', 'setblock 2 0 0 dirt'];
const DESTINATION = 'fill 10 0 0 12 0 0 sand';

it('copies air by default', () => {
  expect(getBlockCounts([...SOURCE, DESTINATION, 'clone 0 0 0 2 0 0 10 0 0'])).toEqual({ stone: 2, dirt: 2 });
});

it('treats the destination as the minimum corner', () => {
  const { world } = simulateCode([...SOURCE, 'clone 2 0 0 0 0 0 10 0 0']);
  expect(world.getBlock({ x: 12, y: 0, z: 0 }).id).toBe('dirt');
});

it('skips air in the mode masked', () => {
  expect(getBlockCounts([...SOURCE, DESTINATION, 'clone 0 0 0 2 0 0 10 0 0 masked'])).toEqual({
    stone: 2,
    dirt: 2,
    sand: 1,
  });
});

it('copies only the filter block in the mode filtered', () => {
  expect(getBlockCounts([...SOURCE, 'clone 0 0 0 2 0 0 10 0 0 filtered normal dirt'])).toEqual({
    stone: 1,
    dirt: 2,
  });
});

it('clears the source in the mode move', () => {
  expect(simulateCode([...SOURCE, 'clone 0 0 0 2 0 0 10 0 0 replace move']).bounds?.min.x).toBe(10);
});

it('refuses overlapping regions', () => {
  expect(getWarningCodes('clone 0 0 0 2 0 0 1 0 0')).toEqual(['cloneOverlap']);
});

it('copies the original blocks of an overlap in the mode force', () => {
  expect(getBlockCounts([...SOURCE, 'clone 0 0 0 2 0 0 1 0 0 replace force'])).toEqual({ stone: 2, dirt: 1 });
});

it('refuses a region that is too large', () => {
  expect(getWarningCodes('clone 0 0 0 9999 0 9999 0 9 0')).toEqual(['regionTooLarge']);
});

it('copies the items of a chest', () => {
  const { containers } = simulateCode([
    'setblock 1 0 0 chest',
    'replaceitem block 1 0 0 slot.container 0 apple',
    'clone 1 0 0 1 0 0 5 0 0',
  ]);
  expect(containers.map(({ position }) => position.x)).toEqual([1, 5]);
});
