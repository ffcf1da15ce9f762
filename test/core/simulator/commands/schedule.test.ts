import { getWarningCodes, simulateCode } from '../simulateCode';

const functions = { later: 'say now' };

function getChatTicks(code: string | string[]) {
  return simulateCode(code, { functions, tickCount: 50 }).chat.map(({ tick }) => tick);
}

describe('schedule', () => {
  it.each([
    ['7', 7],
    ['7t', 7],
    ['2s', 40],
  ])('runs a delay of %s at tick %i', (delay, expected) => {
    expect(getChatTicks(`schedule delay add later ${delay}`)).toEqual([expected]);
  });

  it('replaces an earlier delay by default', () => {
    expect(getChatTicks(['schedule delay add later 1', 'schedule delay add later 2'])).toEqual([2]);
  });

  it('keeps an earlier delay in the mode append', () => {
    expect(getChatTicks(['schedule delay add later 1', 'schedule delay add later 2 append'])).toEqual([1, 2]);
  });

  it('clears a scheduled function', () => {
    expect(getChatTicks(['schedule delay add later 1', 'schedule clear later'])).toEqual([]);
  });

  it('runs without an executor', () => {
    expect(
      getWarningCodes('schedule delay add later 1', { functions: { later: 'kill @s' }, tickCount: 1 }),
    ).toEqual(['noTarget']);
  });

  it('runs on the next tick when a ticking area exists', () => {
    expect(
      getChatTicks([
        'tickingarea add 0 0 0 9 0 9 site',
        'schedule on_area_loaded add tickingarea site later',
      ]),
    ).toEqual([1]);
  });

  it('waits for a ticking area that does not exist', () => {
    expect(getChatTicks('schedule on_area_loaded add tickingarea site later')).toEqual([]);
  });

  it.each([
    [1, true],
    [2, false],
  ])('has pending work after %i of 2 ticks: %s', (tickCount, expected) => {
    expect(simulateCode('schedule delay add later 2', { functions, tickCount }).hasPendingWork).toBe(
      expected,
    );
  });
});

describe('tickingarea', () => {
  it('refuses an eleventh area', () => {
    const { warnings } = simulateCode(Array(11).fill('tickingarea add circle 0 0 0 1'));
    expect(warnings).toMatchObject([{ code: 'tickingAreaLimit', line: 11 }]);
  });

  it('refuses more than 100 chunks', () => {
    expect(getWarningCodes('tickingarea add 0 0 0 160 0 159')).toEqual(['tickingAreaLimit']);
  });

  it.each(['remove site', 'remove 15 0 15', 'remove_all'])('is removed by %s', (removal) => {
    expect(simulateCode(['tickingarea add 0 0 0 9 0 9 site', `tickingarea ${removal}`]).tickingAreas).toEqual(
      [],
    );
  });
});
