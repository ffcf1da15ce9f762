import { getLastSuccessCount } from '../simulateCode';

it('counts the entities that testfor finds', () => {
  expect(getLastSuccessCount(['summon pig', 'testfor @e'])).toBe(2);
});

it.each([
  ['stone', 1],
  ['dirt', 0],
])('gives testforblock for %s a success count of %i', (block, expected) => {
  expect(getLastSuccessCount(['setblock 1 0 0 stone', `testforblock 1 0 0 ${block}`])).toBe(expected);
});

it.each([
  ['all', 0],
  ['masked', 1],
])('gives testforblocks %s over source air a success count of %i', (mode, expected) => {
  expect(getLastSuccessCount(['setblock 5 0 0 stone', `testforblocks 0 0 0 1 0 0 5 0 0 ${mode}`])).toBe(
    expected,
  );
});

it('treats a written default state as equal to an omitted one', () => {
  const code = [
    'setblock 0 0 0 oak_log',
    'setblock 5 0 0 oak_log ["pillar_axis"="y"]',
    'testforblocks 0 0 0 0 0 0 5 0 0',
  ];
  expect(getLastSuccessCount(code)).toBe(1);
});
