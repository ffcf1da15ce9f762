import { getFocusBounds } from '../../../../src/features/preview/scene/getFocusBounds';
import { simulateLines } from '../buildContent';

function getXRange(...lines: string[]) {
  const { min, max } = getFocusBounds(simulateLines(lines));
  return [min.x, max.x];
}

it('focuses on the player in an empty world', () => {
  expect(getXRange()).toEqual([0, 0]);
});

it('includes entities near the build', () => {
  expect(getXRange('setblock 5 0 0 stone', 'summon pig -7 0 0')).toEqual([-7, 5]);
});

it('excludes the player when the build is far away', () => {
  expect(getXRange('fill 900 0 0 904 0 0 stone')).toEqual([900, 904]);
});

it('focuses on the densest part of a scattered build', () => {
  expect(getXRange('setblock 0 0 0 stone', 'fill 80000 0 0 80004 0 0 stone')).toEqual([80000, 80004]);
});
