import { searchNames } from '../../../../src/core/language';
import { getItems, getLabels } from './completeFixture';

it.each([
  ['a prefix', 'fil|', 'fill'],
  ['an exact match', 'tell|', 'tell'],
  ['a common name', 'setblock ~ ~ ~ st|', 'stone'],
  ['a later word', 'give @s pickaxe|', 'diamond_pickaxe'],
  ['an abbreviation', 'give @s diasw|', 'diamond_sword'],
  ['scattered letters', 'setblock ~ ~ ~ cblstn|', 'cobblestone'],
  ['another letter case', 'gamerule keepInv|', 'keepinventory'],
  ['a namespaced prefix', 'give @s minecraft:elyt|', 'elytra'],
  ['a Java Edition name', 'setblock ~ ~ ~ cobweb|', 'web'],
  ['a file name without its directory', 'function roof|', 'house/roof'],
  ['a snippet title', 'bode|', 'Boden'],
  ['a snippet id', 'floo|', 'Boden'],
])('puts the match of %s first', (_title, fixture, expected) => {
  expect(getLabels(fixture)[0]).toBe(expected);
});

it('offers the snippets of a command after the command', () => {
  expect(getLabels('fill|')).toEqual(['fill', 'Boden']);
});

it('ranks what needs a newer engine version last', () => {
  expect(getLabels('schedule |')).toEqual(['on_area_loaded', 'delay', 'clear']);
});

it('does not promote the half-typed objective that the pack already mentions', () => {
  expect(getLabels('scoreboard players set @s co|', { objectives: ['coins', 'co'] })[0]).toBe('coins');
});

it('reports the matched letters', () => {
  expect(getItems('give @s diasw|')[0]?.matchedIndexes).toEqual([0, 1, 2, 8, 9]);
});

it('lists a keyword of several overloads once', () => {
  expect(getLabels('scoreboard |')).toEqual(['players', 'objectives']);
});

it('returns at most 50 items', () => {
  expect(getLabels('give @s |')).toHaveLength(50);
});

it('ranks any names through searchNames', () => {
  const matches = searchNames(['proof', 'main', 'house/roof', 'roof'], 'Roof');
  expect(matches.map(({ name }) => name)).toEqual(['roof', 'house/roof', 'proof']);
});
