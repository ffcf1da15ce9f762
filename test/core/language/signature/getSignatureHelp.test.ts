import type { GameVersion } from '../../../../src/core/catalog';
import { getSignatureHelp, listSignatures } from '../../../../src/core/language';
import { readCaretFixture } from '../readCaretFixture';

function getHelp(fixture: string, engineVersion: GameVersion = [1, 21, 0]) {
  return getSignatureHelp(...readCaretFixture(fixture), engineVersion);
}

function getActiveLabel(fixture: string, engineVersion?: GameVersion) {
  const { parameterLabels, activeParameterIndex = -1 } = getHelp(fixture, engineVersion)!.signatures[0]!;
  return parameterLabels[activeParameterIndex];
}

it('shows the shape of each argument', () => {
  expect(getHelp('fill |')?.signatures[0]?.parameterLabels).toEqual([
    '<from: x y z>',
    '<to: x y z>',
    '<block>',
    '[hollow|outline|keep|destroy]',
  ]);
});

it.each([
  ['fill |', '<from: x y z>'],
  ['fill ~ ~ |', '<from: x y z>'],
  ['fill ~ ~ ~|', '<from: x y z>'],
  ['fill ~ ~ ~ |', '<to: x y z>'],
  ['fill ~~~ ~~~ sto|ne hollow', '<block>'],
  ['give @a[tag=|] bow', '<target>'],
  ['say hello wor|ld', '<message>'],
  ['tellraw @a {"rawtext":[|]}', '<rawtext>'],
  ['execute as @a run |', '<command>'],
  ['execute as @a run give @s |', '<item>'],
  ['scoreboard obj|', 'objectives'],
])('at %s marks %s', (fixture, expected) => {
  expect(getActiveLabel(fixture)).toBe(expected);
});

it.each(['fi|ll ~ ~ ~', 'kill @s |'])('marks no parameter at %s', (fixture) => {
  expect(getActiveLabel(fixture)).toBeUndefined();
});

it('drops the overloads that the text before the caret rules out', () => {
  expect(getHelp('scoreboard players random |')?.signatures).toHaveLength(1);
});

it('puts the overload of the whole line first', () => {
  expect(getHelp('tp @|s @p')?.signatures[0]?.parameterLabels[1]).toBe('<destination>');
});

it('gives the canonical name for an alias', () => {
  expect(getHelp('tp |')?.commandName).toBe('teleport');
});

it('shows the old execute in an old pack', () => {
  expect(getActiveLabel('execute @a |', [1, 16, 0])).toBe('<position: x y z>');
});

it.each(['|', '# fill |', 'nonsense |'])('gives no help at %s', (fixture) => {
  expect(getHelp(fixture)).toBeUndefined();
});

it('lists only the signatures of the engine version', () => {
  expect(listSignatures('testforblock', [1, 21, 0])).toEqual([
    { parameterLabels: ['<position: x y z>', '<block>', '[states]'] },
  ]);
});
