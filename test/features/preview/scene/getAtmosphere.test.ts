import { getAtmosphere } from '../../../../src/features/preview/scene/getAtmosphere';
import { simulateLines } from '../buildContent';

function simulateAtmosphere(...lines: string[]) {
  const { timeOfDay, weather } = simulateLines(lines);
  return getAtmosphere(timeOfDay, weather);
}

it('leaves the backdrop unchanged by default', () => {
  expect(simulateAtmosphere()).toEqual({ skyTint: [1, 1, 1], blockTint: [1, 1, 1], rainIntensity: 0 });
});

it('darkens the sky at night', () => {
  expect(Math.max(...simulateAtmosphere('time set night').skyTint)).toBeLessThan(0.5);
});

it('rains hardest in a thunderstorm', () => {
  expect(simulateAtmosphere('weather thunder').rainIntensity).toBe(1);
});
