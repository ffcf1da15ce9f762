import { placeLabels } from '../../../../src/features/preview/scene/placeLabels';

function getPlacedYs(labelXs: number[]) {
  const labels = labelXs.map((x) => ({ x, y: 100, width: 40, height: 20 }));
  return placeLabels(labels, { width: 1000, height: 200 }).map((label) => label.y);
}

it('leaves labels that are apart where they are', () => {
  expect(getPlacedYs([100, 140])).toEqual([100, 100]);
});

it('moves a label above the one that it would cover', () => {
  expect(getPlacedYs([100, 139])).toEqual([100, 80]);
});

it('leaves out a label without room', () => {
  expect(getPlacedYs([100, 110, 120])).toEqual([100, 80]);
});

it('leaves out a label outside the viewport', () => {
  expect(getPlacedYs([-1, 1001])).toEqual([]);
});

it('places at most 12 labels', () => {
  expect(getPlacedYs(Array.from({ length: 20 }, (_, index) => index * 50))).toHaveLength(12);
});
