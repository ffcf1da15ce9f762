import { validateLine } from '../../../src/core/language';
import { describeDiagnostic } from '../../../src/features/commands/diagnostics/describeDiagnostic';
import { describeFix } from '../../../src/features/commands/diagnostics/describeFix';
import { CONTEXT, listFixes } from '../../core/language/checkLine';
import { i18n } from '../../support/i18n';

function getMessage(text: string) {
  return i18n._(describeDiagnostic(validateLine(text, CONTEXT)[0]!));
}

it.each([
  ['setblock ~ ~ ~ drit', 'There is no block called drit.'],
  ['give @p', 'An item goes here, like diamond.'],
  ['tag @s', 'Use one of these here: add, remove, list'],
  ['tp @x', '@x is not a selector, so use one of these: @s, @p, @a, @r, @e'],
  ['say {hello', 'Close this { with a matching }'],
  ['tellraw @a Hi', 'Write this part like {"rawtext":[{"text":"Hello"}]}'],
  ['kill @e[team=red]', 'Only Java Edition has team.'],
  ['setblock ~ ~ ~ glass ["lit"=true]', 'The block glass has no states.'],
  ['fill 0 0 0 99 9 99 air', 'This area has 100,000 blocks, but one command can change only 32,768 blocks.'],
  ['kill\u00a0@s', 'There is an invisible character here that the game cannot read.'],
])('explains %j', (text, expected) => {
  expect(getMessage(text)).toBe(expected);
});

it('shortens a long list of choices', () => {
  expect(getMessage('gamerule x')).toBe(
    'Use one of these here: commandblockoutput, commandblocksenabled, dodaylightcycle, doentitydrops, …',
  );
});

it('shortens a long name', () => {
  expect(getMessage('a'.repeat(500))).toBe(`There is no command called ${'a'.repeat(40)}….`);
});

it.each([
  ['setblock ~ ~ ~ drit', 'Change to dirt'],
  ['execute as @a say hi', 'Add run'],
  ['function garden/pond', 'Create garden/pond'],
])('labels the fix of %j', (text, expected) => {
  expect(i18n._(describeFix(listFixes(text)[0]!))).toBe(expected);
});
