import { getScore, getWarningCodes, simulateCode } from '../simulateCode';

function simulateWithObjective(...lines: string[]) {
  return simulateCode(['scoreboard objectives add points dummy "My points"', ...lines]);
}

it('adds to an unset score', () => {
  expect(getScore(simulateWithObjective('scoreboard players add @s points 5'), 'points', 'Player')).toBe(5);
});

it('removes below zero', () => {
  expect(getScore(simulateWithObjective('scoreboard players remove #a points 5'), 'points', '#a')).toBe(-5);
});

it.each([
  [-7, '=', 2, 2],
  [-7, '+=', 2, -5],
  [-7, '-=', 2, -9],
  [-7, '*=', 2, -14],
  [-7, '/=', 2, -3],
  [-7, '%=', 2, -1],
  [-7, '<', 2, -7],
  [-7, '>', 2, 2],
  [-7, '><', 2, 2],
  [7, '/=', 0, 7],
  [7, '%=', 0, 7],
  [2_147_483_647, '+=', 1, -2_147_483_648],
])('computes %i %s %i as %i', (score, operator, operand, expected) => {
  const result = simulateWithObjective(
    `scoreboard players set a points ${score}`,
    `scoreboard players set b points ${operand}`,
    `scoreboard players operation a points ${operator} b points`,
  );
  expect(getScore(result, 'points', 'a')).toBe(expected);
});

it('gives the source the old score in a swap', () => {
  const result = simulateWithObjective(
    'scoreboard players set a points 1',
    'scoreboard players set b points 2',
    'scoreboard players operation a points >< b points',
  );
  expect(getScore(result, 'points', 'b')).toBe(1);
});

it('fails an operation whose source has no score', () => {
  const { warnings } = simulateWithObjective('scoreboard players operation a points += b points');
  expect(warnings).toMatchObject([{ code: 'missingScore', holderName: 'b' }]);
});

it('fails without the objective', () => {
  expect(getWarningCodes('scoreboard players set @s points 1')).toEqual(['missingObjective']);
});

it('fails to add an objective twice', () => {
  expect(simulateWithObjective('scoreboard objectives add points dummy').warnings).toMatchObject([
    { code: 'duplicateObjective' },
  ]);
});

it('lets a tick function add its objective on every tick', () => {
  expect(
    getWarningCodes('scoreboard objectives add points dummy', { tickFunctions: ['main'], tickCount: 2 }),
  ).toEqual([]);
});

it('resets every holder with the wildcard', () => {
  const result = simulateWithObjective(
    'scoreboard players set a points 1',
    'scoreboard players set @s points 1',
    'scoreboard players reset *',
  );
  expect(result.objectives.get('points')?.scores).toEqual([]);
});

it('forgets the score of a killed entity', () => {
  const result = simulateWithObjective(
    'summon pig',
    'scoreboard players set @e[type=pig] points 1',
    'kill @e[type=pig]',
  );
  expect(result.objectives.get('points')?.scores).toEqual([]);
});

it('accepts __proto__ as a fake player', () => {
  expect(
    getScore(simulateWithObjective('scoreboard players set __proto__ points 3'), 'points', '__proto__'),
  ).toBe(3);
});

it('draws random scores from the whole inclusive range', () => {
  const lines = Array.from({ length: 40 }, (_, index) => `scoreboard players random p${index} points 1 3`);
  const scores = simulateWithObjective(...lines).objectives.get('points')?.scores;
  expect(new Set(scores?.map(({ value }) => value))).toEqual(new Set([1, 2, 3]));
});

it('tests a score against an open range', () => {
  const { steps } = simulateWithObjective(
    'scoreboard players set a points 9',
    'scoreboard players test a points 5 *',
  );
  expect(steps.at(-1)?.successCount).toBe(1);
});

it.each([
  ['', ['b', 'a']],
  ['ascending', ['a', 'b']],
])('orders the sidebar for the sort order "%s"', (sortOrder, expected) => {
  const { sidebar } = simulateWithObjective(
    'scoreboard players set a points 1',
    'scoreboard players set b points 2',
    `scoreboard objectives setdisplay sidebar points ${sortOrder}`,
  );
  expect(sidebar?.scores.map(({ holderName }) => holderName)).toEqual(expected);
});

it('hides the sidebar when its objective is removed', () => {
  const { sidebar } = simulateWithObjective(
    'scoreboard objectives setdisplay sidebar points',
    'scoreboard objectives remove points',
  );
  expect(sidebar).toBeUndefined();
});
