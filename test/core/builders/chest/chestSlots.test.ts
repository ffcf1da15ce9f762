import {
  clampItemCount,
  fillEmptySlots,
  setSlot,
  swapSlots,
} from '../../../../src/core/builders/chest/chestSlots';

const APPLES = { id: 'apple', dataValue: 0, count: 5 };
const PEARLS = { id: 'ender_pearl', dataValue: 0, count: 16 };

it.each([
  ['ender_pearl', 16],
  ['diamond_sword', 1],
  ['cake', 64],
])('caps %s at %i per slot', (itemId, maxCount) => {
  expect(clampItemCount(itemId, 100)).toBe(maxCount);
});

it('caps the count of a stack that is put in a slot', () => {
  expect(setSlot([null, null], 1, { ...PEARLS, count: 20 })).toEqual([null, PEARLS]);
});

it('moves a stack to an empty slot', () => {
  expect(swapSlots([APPLES, null], 0, 1)).toEqual([null, APPLES]);
});

it('keeps both stacks when one is moved onto another', () => {
  expect(swapSlots([APPLES, PEARLS], 0, 1)).toEqual([PEARLS, APPLES]);
});

it('fills only the empty slots', () => {
  expect(fillEmptySlots([null, PEARLS, null], APPLES)).toEqual([APPLES, PEARLS, APPLES]);
});
