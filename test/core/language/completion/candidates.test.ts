import { listIdentifiers, REGISTRY_NAMES } from '../../../../src/core/catalog';
import { COMMON_NAMES } from '../../../../src/core/language/completion/candidates/commonNames';
import { getItems, getLabels } from './completeFixture';

it.each([
  ['|', 'fill'],
  ['execute as @a run se|', 'setblock'],
  ['execute as @a |', 'run'],
  ['execute if entity @s |', 'run'],
  ['execute if score @s coins |', '>='],
  ['execute if score @s coins matches |', '1..'],
  ['scoreboard players |', 'operation'],
  ['scoreboard players set |', '#total'],
  ['scoreboard players set @s |', 'coins'],
  ['fill |', '~ ~ ~'],
  ['setblock ~~~ |', 'stone'],
  ['setblock ~ ~ ~ |', 'demo:lamp'],
  ['give @s rub|', 'demo:ruby'],
  ['summon |', 'demo:robot'],
  ['event entity @s |', 'demo:wake'],
  ['kill @e[family=|]', 'machine'],
  ['structure load |', 'demo:hut'],
  ['loot give @s loot |', 'demo/prize'],
  ['effect @s cl|', 'clear'],
  ['gamerule keepinventory |', 'true'],
  ['playsound lev|', 'random.levelup'],
  ['particle heart|', 'minecraft:heart_particle'],
  ['function |', 'house/roof'],
  ['tag @s remove |', 'red'],
  ['kill @|', '@e'],
  ['kill @e[ty|]', 'type'],
  ['kill @e [r=5, |]', 'tag'],
  ['kill @e[type=!|]', 'player'],
  ['kill @a[m=|]', 'creative'],
  ['kill @e[family=|]', 'monster'],
  ['kill @a[scores={|}]', 'coins'],
  ['kill @a[hasitem=[{item=bow},{|}]]', 'quantity'],
  ['say Hello @a[tag=|]', 'red'],
  ['setblock ~ ~ ~ wool [|]', 'color'],
  ['tellraw @a {|}', 'rawtext'],
  ['tellraw @a {"rawtext":[{"text":"a"},{|}]}', 'selector'],
  ['tellraw @a {"rawtext":[{"selector":"|"}]}', '@p'],
  ['tellraw @a {"rawtext":[{"score":{"name":"*","objective":|}}]}', 'coins'],
  ['give @s bow 1 0 {"minecraft:item_lock":{"mode":"|"}}', 'lock_in_slot'],
  ['give @s bow 1 0 {"can_destroy":{"blocks":["dirt","gl|"]}}', 'glass'],
])('at %s offers %s', (fixture, label) => {
  expect(getLabels(fixture)).toContain(label);
});

it.each([
  ['a command that functions cannot run', 'sto|', 'stop'],
  ['the mode of another command', 'setblock ~ ~ ~ stone |', 'hollow'],
  ['brackets after a block without states', 'setblock ~ ~ ~ gold_block |', '[…]'],
  ['an entity that cannot be summoned', 'summon pla|', 'player'],
  ['a selector key that cannot repeat', 'kill @e[r=5,|]', 'r'],
  ['the type key in a player selector', 'kill @a[|]', 'type'],
  ['a number below the minimum', 'give @s bow |', '0'],
  ['a legacy state after a current name', 'setblock ~ ~ ~ chest [|]', 'facing_direction'],
  ['a snippet inside a command', 'execute run flo|', 'Boden'],
])('does not offer %s', (_title, fixture, label) => {
  expect(getLabels(fixture)).not.toContain(label);
});

it.each([
  '# fil|',
  'say hel|',
  'kill @s |',
  'nonsense |',
  'give @s bow 1|',
  'tellraw @a {"rawtext":[{"text":"se|"}]}',
  'tellraw @a {"rawtext"|}',
])('offers nothing at %s', (fixture) => {
  expect(getLabels(fixture)).toEqual([]);
});

it('offers only the states that are still unset', () => {
  expect(getLabels('setblock ~ ~ ~ oak_stairs ["upside_down_bit"=true,|]')).toEqual(['weirdo_direction']);
});

it('offers the values of a state', () => {
  expect(getLabels('setblock ~ ~ ~ oak_stairs ["weirdo_direction"=|]')).toEqual(['0', '1', '2', '3']);
});

it('continues a local position with local coordinates', () => {
  expect(getLabels('setblock ^1 |')).toEqual(['^ ^']);
});

it('offers a target after execute in an old pack', () => {
  expect(getLabels('execute |', { engineVersion: [1, 16, 0] })[0]).toBe('@s');
});

it('shows the version that a later addition needs', () => {
  expect(getItems('schedule del|')).toMatchObject([{ label: 'delay', detail: '1.21.50+' }]);
});

it('ranks only names that the catalog lists as common', () => {
  const unknownNames = REGISTRY_NAMES.flatMap(
    (registryName) =>
      COMMON_NAMES[registryName]?.filter((name) => !listIdentifiers(registryName).includes(name)) ?? [],
  );
  expect(unknownNames).toEqual([]);
});
