import { getBlockStates, listIdentifiers, resolveBlock } from '../../../src/core/catalog';
import { getDataValueTable, getLegacyStateTable } from '../../../src/core/catalog/tables';

it('normalizes the name', () => {
  expect(resolveBlock('Minecraft:Stone')).toEqual({ id: 'stone', states: {} });
});

it('keeps the id of every current block', () => {
  expect(listIdentifiers('block').filter((id) => resolveBlock(id)?.id !== id)).toEqual([]);
});

it('keeps a block of an add-on', () => {
  expect(resolveBlock('demo:lamp', undefined, { lit: true })).toEqual({
    id: 'demo:lamp',
    states: { lit: true },
  });
});

it('returns undefined for an unknown name', () => {
  expect(resolveBlock('stoen')).toBeUndefined();
});

it.each([
  ['wool', 'white_wool'],
  ['grass', 'grass_block'],
  ['stonebrick', 'stone_bricks'],
  ['seaLantern', 'sea_lantern'],
  ['chain', 'iron_chain'],
])('resolves the legacy name %s to %s', (name, id) => {
  expect(resolveBlock(name)).toEqual({ id, states: {} });
});

describe('data values', () => {
  it.each([
    ['stone', 0, 'stone', {}],
    ['stone', 3, 'diorite', {}],
    ['wool', 14, 'red_wool', {}],
    ['log', 5, 'spruce_log', { pillar_axis: 'x' }],
    ['stone_slab', 11, 'cobblestone_slab', { 'minecraft:vertical_half': 'top' }],
    ['chest', 4, 'chest', { 'minecraft:cardinal_direction': 'west' }],
    ['light_block', 15, 'light_block_15', {}],
    ['blackstone_stairs', 6, 'blackstone_stairs', { upside_down_bit: true, weirdo_direction: 2 }],
  ])('resolve %s %d to %s %j', (name, dataValue, id, states) => {
    expect(resolveBlock(name, dataValue)).toEqual({ id, states });
  });

  it.each([-1, 99])('have no effect at %d', (dataValue) => {
    expect(resolveBlock('wool', dataValue)?.id).toBe('white_wool');
  });
});

describe('legacy states', () => {
  it('move into the name', () => {
    expect(resolveBlock('wood', undefined, { wood_type: 'birch', stripped_bit: true })).toEqual({
      id: 'stripped_birch_wood',
      states: {},
    });
  });

  it('become their current equivalent', () => {
    expect(resolveBlock('wooden_door', undefined, { direction: 1 })?.states).toEqual({
      'minecraft:cardinal_direction': 'west',
    });
  });

  it('do not override a current state', () => {
    const states = { wood_type: 'birch', 'minecraft:vertical_half': 'top' };
    expect(resolveBlock('wooden_slab', undefined, states)?.states).toEqual({
      'minecraft:vertical_half': 'top',
    });
  });
});

it('upgrades only to blocks and state values that exist', () => {
  const legacyUpgrades = [...getLegacyStateTable()].map(([name, { upgrades }]) => [name, upgrades] as const);
  const blocks = [...getDataValueTable(), ...legacyUpgrades].flatMap(([name, upgrades]) =>
    upgrades.map(({ id = name, states = {} }) => ({ id, states })),
  );
  const invalidBlocks = blocks.filter(
    ({ id, states }) =>
      resolveBlock(id)?.id !== id ||
      Object.entries(states).some(([name, value]) => !getBlockStates(id)?.get(name)?.values.includes(value)),
  );
  expect(invalidBlocks).toEqual([]);
});
