import { BACKDROPS, findBlockArt, getBackdrop, paintBackdrop } from '../../../src/core/art';

it('numbers the backdrops from 1 to 12', () => {
  expect(BACKDROPS.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

it('falls back to the meadow for an unknown id', () => {
  expect(getBackdrop(13).name).toBe('meadow');
});

it('paints twelve different pictures', () => {
  expect(new Set(BACKDROPS.map((backdrop) => paintBackdrop(backdrop, 24, 16).data.join())).size).toBe(12);
});

it('paints the same picture each time', () => {
  expect(paintBackdrop(getBackdrop(3), 40, 30)).toEqual(paintBackdrop(getBackdrop(3), 40, 30));
});

it.each([
  [1, 1],
  [37, 91],
  [91, 37],
])('covers every pixel of a %i × %i image', (width, height) => {
  const alphas = paintBackdrop(getBackdrop(2), width, height).data.filter((_value, index) => index % 4 === 3);
  expect(new Set(alphas)).toEqual(new Set([255]));
});

it('builds every island from blocks that have art', () => {
  const groundIds = BACKDROPS.flatMap(({ ground }) => [ground.surfaceId, ground.soilId]);
  expect(groundIds.filter((id) => !findBlockArt(id))).toEqual([]);
});
