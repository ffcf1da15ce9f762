import { countItems, listItems } from '../../../../src/core/simulator';
import { getWarningCodes, simulateCode } from '../simulateCode';

describe('give', () => {
  it('tops up a stack before it starts another', () => {
    const { player } = simulateCode(['give @s ender_pearl 10', 'give @s ender_pearl 10']);
    expect(listItems(player).map(({ count }) => count)).toEqual([16, 4]);
  });

  it('stops at a full inventory', () => {
    expect(countItems(simulateCode('give @s diamond_sword 100').player, 'diamond_sword')).toBe(36);
  });

  it('resolves a legacy item', () => {
    expect(countItems(simulateCode('give @s dye 3 4').player, 'lapis_lazuli')).toBe(3);
  });
});

describe('clear', () => {
  it.each([
    ['clear', 0],
    ['clear @s bread', 70],
    ['clear @s apple -1 66', 4],
    ['clear @s apple 0 0', 70],
  ])('%s leaves %i of 70 apples', (line, expected) => {
    expect(countItems(simulateCode(['give @s apple 70', line]).player, 'apple')).toBe(expected);
  });

  it('matches every variant of a legacy name', () => {
    expect(listItems(simulateCode(['give @s red_wool', 'clear @s wool']).player)).toEqual([]);
  });
});

describe('replaceitem', () => {
  const FILLED_CHEST = ['setblock 1 0 0 chest', 'replaceitem block 1 0 0 slot.container 26 apple 5'];

  it('fills a chest slot', () => {
    expect(simulateCode(FILLED_CHEST).containers[0]?.slots.get(26)).toEqual({
      id: 'apple',
      count: 5,
      data: 0,
    });
  });

  it('loses the items when the chest is overwritten', () => {
    expect(simulateCode([...FILLED_CHEST, 'fill 0 0 0 2 0 0 barrel']).containers).toEqual([]);
  });

  it('protects an occupied slot in the mode keep', () => {
    const { containers } = simulateCode([
      ...FILLED_CHEST,
      'replaceitem block 1 0 0 slot.container 26 keep bread',
    ]);
    expect(containers[0]?.slots.get(26)?.id).toBe('apple');
  });

  it('fails on a block that is not a container', () => {
    expect(getWarningCodes('replaceitem block 1 0 0 slot.container 0 apple')).toEqual(['notContainer']);
  });

  it('fails past the last slot', () => {
    expect(getWarningCodes([...FILLED_CHEST, 'replaceitem block 1 0 0 slot.container 27 apple'])).toEqual([
      'invalidSlot',
    ]);
  });

  it('equips an entity', () => {
    const { player } = simulateCode('replaceitem entity @s slot.armor.head 0 iron_helmet');
    expect(listItems(player)).toMatchObject([{ id: 'iron_helmet', slotType: 'slot.armor.head' }]);
  });
});
