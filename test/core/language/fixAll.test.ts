import { fixAll } from '../../../src/core/language';
import { runTaskSync } from '../../../src/core/scheduler';
import { simulateCode } from '../simulator/simulateCode';
import { CONTEXT } from './checkLine';
import { VALID_LINES } from './validLines';

const fixText = (text: string) => runTaskSync(fixAll(text, CONTEXT));

it('fixes the mistakes that an earlier fix uncovers', () => {
  expect(fixText('/execute as @a[limit=1] setblok ~ ~ ~ drit')).toEqual({
    text: 'execute as @a[c=1] run setblock ~ ~ ~ dirt',
    fixCount: 4,
  });
});

it('yields between the fixes of one line', () => {
  const steps = [...fixAll(`execute ${'as @a[limit=1] '.repeat(5)}run say hi`, CONTEXT)];
  expect(steps.length).toBeGreaterThanOrEqual(5);
});

it('leaves valid lines as they are', () => {
  const text = VALID_LINES.join('\n');
  expect(fixText(text)).toEqual({ text, fixCount: 0 });
});

it.each([
  'function mian',
  'scoreboard players add @s coin 1',
  'title @a title {"text":"Hi"}',
  'tag @s add “red”',
  'say {hello',
])('leaves %j, which the game runs', (text) => {
  expect(fixText(text).text).toBe(text);
});

it.each(['kill @s right now', 'summon pig ~ ~ ~ {Age:-1}'])('discards no text of %j', (text) => {
  expect(fixText(text).text).toBe(text);
});

it.each([
  'effect @s',
  'scoreboard players get @s coins',
  'execute as run say hi',
  'kill @a[scores={coins}]',
  'kill @e[type=#skeletons]',
])('does not guess at the meaning of %j', (text) => {
  expect(fixText(text).text).toBe(text);
});

it('does not choose between equally similar names', () => {
  expect(fixText('summon rat').text).toBe('summon rat');
});

it.each([
  ['', 41 ** 3],
  [' hollow', 41 ** 3 - 39 ** 3],
  [' outline', 41 ** 3 - 39 ** 3 + 1],
])('splits an oversized fill%s into fills that place its blocks', (mode, blockCount) => {
  const { text } = fixText(`setblock 20 20 20 dirt\nfill 40 0 40 0 40 0 glass${mode}`);
  expect(simulateCode(text).world.blockCount).toBe(blockCount);
});
