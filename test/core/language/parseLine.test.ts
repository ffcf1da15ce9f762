import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../../../src/core/catalog';
import { findArgument, forEachArgument, getArgument, parseLine } from '../../../src/core/language';

const OLD_VERSION: GameVersion = [1, 17, 0];

function parseArgument(text: string, parameterName: string, version = DEFAULT_ENGINE_VERSION) {
  return findArgument(parseLine(text, version).command!, parameterName);
}

function listClauseActions(text: string, version = DEFAULT_ENGINE_VERSION) {
  return parseLine(text, version).clauses.map((clause) => getArgument(clause, 'action', 'keyword')?.value);
}

it('resolves an alias to its command', () => {
  expect(parseLine('tp @s @p', DEFAULT_ENGINE_VERSION).command?.spec.name).toBe('teleport');
});

it('reads coordinates that have no spaces between them', () => {
  expect(parseArgument('setblock ~1~-2.5~ stone', 'position')).toMatchObject({
    x: { mode: 'relative', value: 1 },
    y: { mode: 'relative', value: -2.5 },
    z: { mode: 'relative', value: 0 },
  });
});

it('names an argument after the overload that matches the whole line', () => {
  expect(parseArgument('tp @p', 'destination')).toMatchObject({ variable: 'p' });
});

it('prefers a keyword to a name', () => {
  expect(parseArgument('effect @s clear', 'action')).toMatchObject({ kind: 'keyword', value: 'clear' });
});

it('converts a keyword to lower case', () => {
  expect(parseArgument('gamerule doFireTick true', 'rule')).toMatchObject({ value: 'dofiretick' });
});

it('reads a boolean in any letter case', () => {
  expect(parseArgument('gamerule dofiretick TRUE', 'value')).toMatchObject({ value: true });
});

it('does not read a keyword at the start of a longer name', () => {
  expect(parseArgument('effect @s clearance 5', 'effect')).toMatchObject({ value: 'clearance' });
});

it('reads no comment inside the unclosed selector of an incomplete command', () => {
  expect(parseLine('tag @a[tag=blue #add red', DEFAULT_ENGINE_VERSION).comment).toBeUndefined();
});

it('removes the quotes and escapes of a string', () => {
  expect(parseArgument(String.raw`tag @s add "a \"b\" \\"`, 'tag')).toMatchObject({ value: 'a "b" \\' });
});

it('separates a number from its suffix', () => {
  expect(parseArgument('xp -5L', 'amount')).toMatchObject({ value: -5, suffix: 'l' });
});

it.each([
  ['0', 0, 0, false],
  ['0..', 0, Infinity, false],
  ['..0', -Infinity, 0, false],
  ['!-3..4', -3, 4, true],
])('reads the range %s', (range, min, max, isNegated) => {
  const [clause] = parseLine(`execute if score @s coins matches ${range}`, DEFAULT_ENGINE_VERSION).clauses;
  expect(findArgument(clause!, 'range')).toMatchObject({ min, max, isNegated });
});

it('reads a negated filter', () => {
  expect(parseArgument('kill @e[tag=!red]', 'target')).toMatchObject({
    filters: [{ key: { value: 'tag' }, value: { value: 'red' }, isNegated: true }],
  });
});

it('attaches states to their block', () => {
  expect(parseArgument('setblock ~ ~ ~ lantern ["hanging"=true]', 'block')).toMatchObject({
    states: { entries: [{ name: { value: 'hanging' }, value: { value: true } }] },
  });
});

it('attaches a data value to its block', () => {
  expect(parseArgument('setblock ~ ~ ~ wool 14', 'block', OLD_VERSION)).toMatchObject({
    dataValue: { value: 14 },
  });
});

it('finds the selectors in a message, but not a mail address', () => {
  expect(parseArgument('say Ask @p or help@a.example', 'message')).toMatchObject({
    selectors: [{ variable: 'p' }],
  });
});

it('keeps the arguments before a syntax error', () => {
  expect(parseArgument('give @s apple many', 'item')).toMatchObject({ value: 'apple' });
});

it('continues after an error inside a selector', () => {
  expect(parseArgument('give @a[oops=1] apple', 'item')).toMatchObject({ value: 'apple' });
});

it('lists nested execute commands as one chain', () => {
  expect(listClauseActions('execute as @a run execute at @s run say hi')).toEqual(['as', 'run', 'at', 'run']);
});

it('gives the old execute the clauses of the new one', () => {
  expect(listClauseActions('execute @a ~ ~1 ~ detect ~ ~-1 ~ stone 0 say hi', OLD_VERSION)).toEqual([
    'as',
    'at',
    'positioned',
    'if',
    'run',
  ]);
});

it('reads a chain of 5,000 nested commands without recursion', () => {
  expect(listClauseActions(`${'execute run '.repeat(5000)}say hi`)).toHaveLength(5000);
});

it('visits the keys of scores as objectives', () => {
  const types: string[] = [];
  forEachArgument(parseLine('kill @e[scores={coins=1}]', DEFAULT_ENGINE_VERSION), ({ parameter }) =>
    types.push(parameter.type),
  );
  expect(types).toEqual(['target', 'filterGroup', 'objective', 'integerRange']);
});
