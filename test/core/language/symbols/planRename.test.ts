import { type PackSymbol, planRename, renameSymbols } from '../../../../src/core/language';
import { indexPack } from './indexPack';

const MAIN_PATH = 'functions/main.mcfunction';
const RED: PackSymbol = { kind: 'tag', name: 'red' };
const ROOF: PackSymbol = { kind: 'function', name: 'roof' };

function renameInPack(
  pack: Record<string, string>,
  symbol: PackSymbol,
  newName: string,
  tickJsonText?: string,
) {
  const { source, index } = indexPack(pack, tickJsonText);
  const plan = planRename(source, index, symbol, newName);
  return plan.kind === 'planned' ? Object.fromEntries(plan.textByPath) : plan.kind;
}

it('renames every mention on a line', () => {
  expect(renameInPack({ main: 'tag @a[tag=!red] add "red"' }, RED, 'crimson')).toEqual({
    [MAIN_PATH]: 'tag @a[tag=!crimson] add "crimson"',
  });
});

it('leaves the same word in messages and comments alone', () => {
  expect(renameInPack({ main: '# tag red\nsay tag red' }, RED, 'blue')).toEqual({});
});

it('renames an objective inside rawtext', () => {
  const createLine = (name: string) =>
    `tellraw @a {"rawtext":[{"score":{"name":"*","objective":"${name}"}}]}`;
  expect(renameInPack({ main: createLine('coins') }, { kind: 'objective', name: 'coins' }, 'gold')).toEqual({
    [MAIN_PATH]: createLine('gold'),
  });
});

it('renames a function in tick.json', () => {
  expect(renameInPack({ roof: '' }, ROOF, 'house/roof', '{ "values": ["roof"] }')).toEqual({
    'functions/tick.json': '{ "values": ["house/roof"] }',
  });
});

it('quotes a function name with a space', () => {
  expect(renameInPack({ main: 'function roof', roof: '' }, ROOF, 'big roof')).toEqual({
    [MAIN_PATH]: 'function "big roof"',
  });
});

it('renames a call in another letter case', () => {
  expect(renameInPack({ main: 'function Roof', roof: '' }, ROOF, 'top')).toEqual({
    [MAIN_PATH]: 'function top',
  });
});

it('leaves the call of a function that differs only in letter case', () => {
  expect(renameInPack({ main: 'function Roof', roof: '', Roof: '' }, ROOF, 'top')).toEqual({});
});

it('allows changing only the letter case of a function', () => {
  expect(renameInPack({ main: 'function roof', roof: '' }, ROOF, 'Roof')).toEqual({
    [MAIN_PATH]: 'function Roof',
  });
});

it('refuses to merge two tags', () => {
  expect(renameInPack({ main: 'tag @a[tag=blue] add red' }, RED, 'blue')).toBe('nameTaken');
});

it('refuses the name of another function in any letter case', () => {
  expect(renameInPack({ main: '', roof: '' }, ROOF, 'MAIN')).toBe('nameTaken');
});

it.each(['', 'team red', '12', 'a"b', '@a', '*'])('refuses the tag name "%s"', (newName) => {
  expect(renameInPack({ main: 'tag @s add red' }, RED, newName)).toBe('invalidName');
});

it('swaps two names on one line through renameSymbols', () => {
  const { source, index } = indexPack({ main: 'tag @a[tag=red] add green' });
  const renames = [
    { symbol: RED, newName: 'green' },
    { symbol: { ...RED, name: 'green' }, newName: 'red' },
  ];
  expect(renameSymbols(source, index, renames).get(MAIN_PATH)).toBe('tag @a[tag=green] add red');
});
