import { checkCode, checkFunction } from './checkCode';

const STONE = 'setblock ~1 ~ ~ stone';
const GLASS = 'setblock ~2 ~ ~ glass';
const SOLUTIONS = [STONE, GLASS];

it('passes other commands that have the same outcome', () => {
  expect(checkCode('fill ~1 ~ ~ ~2 ~ ~ stone', `${STONE}\nsetblock ~2 ~ ~ stone`)).toBeUndefined();
});

it('fails the same outcome without the required command', () => {
  expect(checkCode('fill ~1 ~ ~ ~1 ~ ~ stone', STONE, { requiredCommand: 'fill' })).toEqual({
    kind: 'missingCommand',
    commandName: 'fill',
  });
});

it('fails a correct answer beside a line that the game would refuse', () => {
  expect(checkCode(STONE, `${STONE}\nsya hello`)).toMatchObject({
    kind: 'invalidLine',
    diagnostic: { line: 3 },
  });
});

it('does not take a note for a commented-out command', () => {
  expect(checkCode(STONE, '# my idea')).toEqual({ kind: 'noCommand' });
});

it('passes a correct function whose headings were deleted', () => {
  expect(checkFunction(SOLUTIONS, 1, `${STONE}\n${GLASS}`)).toBeUndefined();
});

it('passes an answer written above its heading', () => {
  expect(checkFunction(SOLUTIONS, 1, `# [1]\n${STONE}\n${GLASS}\n# [2]\n`)).toBeUndefined();
});

it('passes after the learner restyled an earlier step', () => {
  expect(checkFunction(SOLUTIONS, 1, `# [1]\nsetblock ~1 ~ ~ gold_block\n# [2]\n${GLASS}`)).toBeUndefined();
});

it('ignores the unfinished line of a later step', () => {
  expect(checkFunction(SOLUTIONS, 0, `# [1]\n${STONE}\n# [2]\nsetblock `)).toBeUndefined();
});

it('points to an earlier step that has an error', () => {
  expect(checkFunction(SOLUTIONS, 1, `# [1]\nsetblock\n# [2]\n${GLASS}`)).toEqual({
    kind: 'earlierStep',
    stepIndex: 0,
  });
});

it('points to an earlier step that was deleted', () => {
  expect(checkFunction(SOLUTIONS, 1, `# [2]\n${GLASS}`)).toEqual({ kind: 'earlierStep', stepIndex: 0 });
});

it('points to an earlier step whose change makes a command fail', () => {
  const solutions = ['scoreboard objectives add coins dummy', 'scoreboard players set @s coins 1'];
  const text = `# [1]\nscoreboard objectives add treasure dummy\n# [2]\n${solutions[1]}`;
  expect(checkFunction(solutions, 1, text)).toEqual({ kind: 'earlierStep', stepIndex: 0 });
});

it('reports a function that calls itself', () => {
  expect(checkCode('say hi', 'say hi\nfunction main')).toMatchObject({
    kind: 'commandFailed',
    warning: { code: 'cycle' },
  });
});

it('names the later run in which an answer fails', () => {
  const runs = [{}, { scene: { entities: [{ type: 'player', name: 'Mia' }] } }];
  expect(checkCode('give @a cake', 'give @s cake', { runs })).toMatchObject({ subject: 'Mia', runIndex: 1 });
});

it.each(['give Player cake\ngive @a[rm=1] cake', 'give @s cake\ngive Mia cake'])(
  'fails %j, which names a player of the scene',
  (code) => {
    const runs = [{ scene: { entities: [{ type: 'player', name: 'Mia', position: { x: 3, y: 0, z: 0 } }] } }];
    expect(checkCode('give @a cake', code, { runs })).toEqual({ kind: 'dependsOnName' });
  },
);

it('asks for the missing line of an answer that is right so far', () => {
  expect(checkCode(`${STONE}\n${GLASS}`, STONE)).toEqual({ kind: 'missingLine', commandName: 'setblock' });
});

it.each([
  ['give @e cake', 'give @a cake'],
  ['enchant @s flame 3', 'enchant @s flame'],
])('fails %j, which the game loads but cannot run', (code, solution) => {
  expect(checkCode(solution, code)).toMatchObject({ kind: 'invalidLine' });
});
