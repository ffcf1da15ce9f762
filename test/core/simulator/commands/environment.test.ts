import { simulateCode } from '../simulateCode';

it('sets the time by name', () => {
  expect(simulateCode('time set midnight').timeOfDay).toBe(18_000);
});

it('wraps added time into one day', () => {
  expect(simulateCode(['time set 23000', 'time add 2000']).timeOfDay).toBe(1_000);
});

it.each([
  [true, 5],
  [false, 0],
])('with dodaylightcycle %s reaches time %i in 5 ticks', (isCycling, expected) => {
  expect(simulateCode(`gamerule dodaylightcycle ${isCycling}`, { tickCount: 5 }).timeOfDay).toBe(expected);
});

it('sets the weather', () => {
  expect(simulateCode('weather thunder').weather).toBe('thunder');
});

it('toggles rain', () => {
  expect(simulateCode('toggledownfall').weather).toBe('rain');
});

it.each(['hard', 'h', '3'])('sets the difficulty from %s', (spelling) => {
  expect(simulateCode(`difficulty ${spelling}`).difficulty).toBe('hard');
});
