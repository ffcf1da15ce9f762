import { getChatTexts, getLastSuccessCount, getWarningCodes, simulateCode } from '../simulateCode';

const scene = {
  entities: [
    { type: 'pig', name: 'Near', position: { x: 4, y: 0, z: 0 }, rotation: { yaw: 90, pitch: 0 } },
    { type: 'pig', name: 'Far', position: { x: 9, y: 0, z: 0 } },
  ],
  scores: { points: { Player: 5, limit: 7 } },
};

it.each([
  ['as @e[name=Near]', '~ ~ ~', [0, 0, 0]],
  ['at @e[name=Near]', '~ ~ ~', [4, 0, 0]],
  ['at @e[name=Near]', '^ ^ ^2', [2, 0, 0]],
  ['at @s', '^1 ^2 ^3', [1, 2, 3]],
  ['positioned 1 2 3 positioned ~1 ~ ~', '~ ~ ~', [2, 2, 3]],
  ['positioned as @e[name=Near]', '^ ^ ^2', [4, 0, 2]],
  ['rotated 180 0', '^1 ^ ^2', [-1, 0, -2]],
  ['rotated 0 -90', '^ ^1 ^2', [0, 2, -1]],
  ['rotated as @e[name=Near]', '^ ^ ^2', [-2, 0, 0]],
  ['facing 0 0 -9', '^ ^ ^2', [0, 0, -2]],
  ['facing entity @e[name=Far] feet', '^ ^ ^2', [2, 0, 0]],
  ['align xz', '~-0.1 ~ ~0.9', [-1, 0, 0]],
  ['align xz rotated 180 0', '^ ^ ^2', [0, 0, -2]],
  ['anchored eyes', '^ ^ ^', [0, 1, 0]],
])('resolves execute %s with %s to %j', (clauses, position, [x, y, z]) => {
  expect(simulateCode(`execute ${clauses} run setblock ${position} stone`, { scene }).bounds?.min).toEqual({
    x,
    y,
    z,
  });
});

it.each([
  ['if entity @e[type=pig]', 1],
  ['unless entity @e[type=pig]', 0],
  ['if block 0 0 0 air', 1],
  ['if block 0 0 0 stone', 0],
  ['if blocks 0 0 0 1 1 1 5 5 5 all', 1],
  ['if score @s points matches 1..5', 1],
  ['if score @s points matches !5', 0],
  ['if score @s points < limit points', 1],
  ['if score @s points >= limit points', 0],
  ['if score @s points = limit points', 0],
  ['if score @s points <= @s points', 1],
  ['if score unset points matches 0', 0],
  ['unless score unset points matches 0', 1],
  ['as @e as @e', 9],
])('runs execute %s %i times', (clauses, expected) => {
  expect(getChatTexts(`execute ${clauses} run say yes`, { scene })).toHaveLength(expected);
});

it('forks once for each target', () => {
  expect(getChatTexts('execute as @e[type=pig] run say @s', { scene })).toEqual(['Near', 'Far']);
});

it('finishes one branch before it tests the next', () => {
  expect(getLastSuccessCount('execute as @e unless entity @e[tag=it] run tag @s add it', { scene })).toBe(1);
});

it('accepts a condition at the end of the line', () => {
  expect(getLastSuccessCount('execute if entity @s')).toBe(1);
});

it.each(['as @e[type=cow]', 'at @e[type=cow]', 'if entity @e[type=cow]'])(
  'does not warn when %s finds nothing',
  (clause) => {
    expect(getWarningCodes(`execute ${clause} run say yes`)).toEqual([]);
  },
);

it('passes its context to a function', () => {
  const functions = { mark: 'setblock ~ ~ ~ stone' };
  expect(simulateCode('execute positioned 7 0 0 run function mark', { functions }).bounds?.min.x).toBe(7);
});

it('places no block in another dimension', () => {
  expect(getWarningCodes('execute in nether run setblock 0 0 0 stone')).toEqual(['otherDimension']);
});

it('runs the old syntax at each target', () => {
  const code = ['setblock 4 -1 0 wool 14', 'execute @e ~ ~ ~ detect ~ ~-1 ~ wool -1 say @s'];
  expect(getChatTexts(code, { scene, engineVersion: [1, 16, 0] })).toEqual(['Near']);
});
