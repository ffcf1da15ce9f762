import { getBlockStates, getBlockStateValue } from '../../../src/core/catalog';

describe('getBlockStates', () => {
  it('gives the values and the default of a state', () => {
    expect(getBlockStates('oak_stairs')?.get('weirdo_direction')).toMatchObject({
      values: [0, 1, 2, 3],
      defaultValue: 0,
    });
  });

  it('is empty for a block without states', () => {
    expect(getBlockStates('gold_block')?.size).toBe(0);
  });

  it('is undefined for a block of an add-on', () => {
    expect(getBlockStates('demo:lamp')).toBeUndefined();
  });

  it('marks a state that the game has removed', () => {
    expect(getBlockStates('wool')?.get('color')?.isLegacy).toBe(true);
  });

  it('gives a legacy name the states of its current block', () => {
    expect(getBlockStates('log')?.has('pillar_axis')).toBe(true);
  });
});

describe('getBlockStateValue', () => {
  it('returns the value that the block sets', () => {
    expect(getBlockStateValue({ id: 'oak_log', states: { pillar_axis: 'x' } }, 'pillar_axis')).toBe('x');
  });

  it('falls back to the default', () => {
    expect(getBlockStateValue({ id: 'oak_log', states: {} }, 'pillar_axis')).toBe('y');
  });
});
