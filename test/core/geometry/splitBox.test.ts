import { createBox, getBoxUnion, getBoxVolume } from '../../../src/core/geometry/box';
import { splitBox } from '../../../src/core/geometry/splitBox';

// Even one layer of this box exceeds 50 blocks, so it is divided along two axes.
const BOX = createBox({ x: -5, y: 0, z: 3 }, { x: 5, y: 8, z: 12 });

it('keeps a box that is within the limit', () => {
  expect(splitBox(BOX, 990)).toEqual([BOX]);
});

it('keeps each part within the limit', () => {
  expect(Math.max(...splitBox(BOX, 50).map(getBoxVolume))).toBeLessThanOrEqual(50);
});

it('keeps the total volume', () => {
  expect(splitBox(BOX, 50).reduce((sum, part) => sum + getBoxVolume(part), 0)).toBe(990);
});

it('keeps the bounds', () => {
  expect(splitBox(BOX, 50).reduce(getBoxUnion)).toEqual(BOX);
});
