import { countItems } from '../../../../src/core/simulator';
import { getLastSuccessCount, getWarningCodes, simulateCode } from '../simulateCode';

describe('summon', () => {
  it('centres a named entity on its block', () => {
    expect(simulateCode('summon minecraft:pig "Sir Oink" 3 0 -2').entities[1]).toMatchObject({
      type: 'pig',
      name: 'Sir Oink',
      position: { x: 3.5, y: 0, z: -1.5 },
    });
  });

  it('records the spawn event', () => {
    expect(
      simulateCode('summon ender_crystal ~ ~ ~ 0 0 minecraft:crystal_explode').entities[1]?.spawnEvent,
    ).toBe('minecraft:crystal_explode');
  });
});

describe('teleport', () => {
  it('moves the executor when there is no target', () => {
    expect(simulateCode('tp ~ ~5 ~').player.position).toEqual({ x: 0.5, y: 5, z: 0.5 });
  });

  it('does not move the position of the running function', () => {
    expect(simulateCode(['tp @s 9 9 9', 'setblock ~ ~ ~ stone']).bounds?.min).toEqual({ x: 0, y: 0, z: 0 });
  });

  it('moves to an entity', () => {
    expect(simulateCode(['summon pig 4 0 0', 'tp @s @e[type=pig]']).player.position.x).toBe(4.5);
  });

  it('refuses several destinations', () => {
    expect(getWarningCodes(['summon pig', 'tp @s @e'])).toEqual(['tooManyTargets']);
  });

  it('turns towards a position', () => {
    expect(simulateCode('tp @s 0 0 0 facing 5 0 0').player.rotation.yaw).toBe(-90);
  });

  it('stays out of blocks when asked to check', () => {
    expect(getLastSuccessCount(['setblock 3 1 0 stone', 'tp @s 3 0 0 true'])).toBe(0);
  });
});

describe('kill', () => {
  it('removes a mob', () => {
    expect(simulateCode(['summon pig', 'kill @e']).entities.map(({ type }) => type)).toEqual(['player']);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with keepinventory %s leaves a player %i items', (keepsInventory, expected) => {
    const { player } = simulateCode([`gamerule keepInventory ${keepsInventory}`, 'give @s apple', 'kill']);
    expect(countItems(player, 'apple')).toBe(expected);
  });

  it('warns when nothing matches', () => {
    expect(getWarningCodes('kill @e[type=pig]')).toEqual(['noTarget']);
  });
});

describe('tag', () => {
  it('removes only the named tag', () => {
    expect([...simulateCode(['tag @s add red', 'tag @s add blue', 'tag @s remove red']).player.tags]).toEqual(
      ['blue'],
    );
  });
});

describe('effect', () => {
  it.each([
    [19, true],
    [20, false],
  ])('of one second is active after %i ticks: %s', (tickCount, expected) => {
    expect(simulateCode('effect @s speed 1', { tickCount }).player.effects.has('speed')).toBe(expected);
  });

  it('keeps the stronger effect', () => {
    expect(
      simulateCode(['effect @s speed 5 2', 'effect @s speed 60 1']).player.effects.get('speed')?.amplifier,
    ).toBe(2);
  });

  it('can be infinite', () => {
    expect(simulateCode('effect @s speed infinite').player.effects.get('speed')?.durationSeconds).toBe(
      Infinity,
    );
  });

  it.each(['effect @s clear', 'effect @s clear speed', 'effect @s speed 0'])('is removed by %s', (line) => {
    expect(simulateCode(['effect @s speed', line]).player.effects.size).toBe(0);
  });
});

describe('gamemode', () => {
  it.each(['creative', 'c', '1'])('accepts %s', (spelling) => {
    expect(simulateCode(`gamemode ${spelling}`).player.gameMode).toBe('creative');
  });
});

describe('xp', () => {
  it.each([
    ['5L', 5],
    ['-5L', 0],
    ['1395', 30],
  ])('turns %s into level %i', (amount, expected) => {
    expect(simulateCode(`xp ${amount}`).player.level).toBe(expected);
  });
});
