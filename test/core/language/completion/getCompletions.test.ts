import { getCompletions } from '../../../../src/core/language';
import { createSeededRandom, getRandomInteger } from '../../../../src/core/random/seededRandom';
import { readCaretFixture } from '../readCaretFixture';
import { acceptItem, CONTEXT, getLabels } from './completeFixture';

describe('accepting an item', () => {
  it.each([
    ['adds a space before the next argument', 'fil|', 'fill', 'fill |'],
    ['adds no space after the last argument', 'function ma|', 'main', 'function main|'],
    ['adds no second space', 'give @s dia| 5', 'diamond', 'give @s diamond| 5'],
    ['replaces the rest of the word', 'give @s dia|rt 5', 'diamond', 'give @s diamond| 5'],
    ['keeps the word after an empty token', 'tp |@p', '@a', 'tp @a |@p'],
    ['opens the brackets of a selector', 'kill @e|', '@e[…]', 'kill @e[|]'],
    ['adds = after a selector key', 'kill @e[ty|]', 'type', 'kill @e[type=|]'],
    ['keeps the value of an edited key', 'kill @e[ta|=red]', 'tag', 'kill @e[tag|=red]'],
    ['opens the braces of scores', 'kill @e[sc|]', 'scores', 'kill @e[scores={|}]'],
    ['adds no space inside a selector', 'tp @e[type=zo|]', 'zombie', 'tp @e[type=zombie|]'],
    ['quotes a name with a space', 'function my|', 'my tower', 'function "my tower"|'],
    [
      'quotes a loot table',
      'loot give @s loot simple_d|',
      'chests/simple_dungeon',
      'loot give @s loot "chests/simple_dungeon" |',
    ],
    [
      'replaces both typed quotes',
      'setblock ~~~ oak_log ["p|"]',
      'pillar_axis',
      'setblock ~~~ oak_log ["pillar_axis"=|]',
    ],
    [
      'quotes a text state',
      'setblock ~~~ oak_log ["pillar_axis"=|]',
      'x',
      'setblock ~~~ oak_log ["pillar_axis"="x"|]',
    ],
    [
      'leaves a boolean state bare',
      'setblock ~~~ lantern ["hanging"=|]',
      'true',
      'setblock ~~~ lantern ["hanging"=true|]',
    ],
    ['writes a whole message', 'tellraw @a |', 'text', 'tellraw @a {"rawtext":[{"text":"|"}]}'],
    ['writes a JSON key with its empty value', 'tellraw @a {raw|}', 'rawtext', 'tellraw @a {"rawtext":[|]}'],
  ])('%s', (_title, fixture, label, expected) => {
    expect(acceptItem(fixture, label)).toBe(expected);
  });

  it('writes : after a state name in an old pack', () => {
    expect(acceptItem('setblock ~~~ lantern [|]', 'hanging', { engineVersion: [1, 19, 80] })).toBe(
      'setblock ~~~ lantern ["hanging":|]',
    );
  });
});

it('offers nothing when the only match is already typed', () => {
  expect(getLabels('function main|')).toEqual([]);
});

it.each(['', 'execute as ', 'kill @e[', 'setblock ~~~ wool ', 'tellraw @a {', 'give @s bow 1 0 {'])(
  'replaces a range around the caret in random text after "%s"',
  (start) => {
    const fragments = [...'[]{}",:=!~^\\# ', '@a', 'run', 'scores', '"rawtext"', '"constructor"', '1', '/*'];
    const getRandom = createSeededRandom(1);
    const createText = () =>
      Array.from(
        { length: getRandomInteger(getRandom, 0, 8) },
        () => fragments[getRandomInteger(getRandom, 0, fragments.length - 1)],
      ).join('');
    const fixtures = Array.from({ length: 200 }, () => `${start}${createText()}|${createText()}`);

    const failingFixtures = fixtures.filter((fixture) => {
      const [lineText, offset] = readCaretFixture(fixture);
      const { from, to } = getCompletions(lineText, offset, CONTEXT);
      return from < 0 || from > offset || to < offset || to > lineText.length;
    });
    expect(failingFixtures).toEqual([]);
  },
);
