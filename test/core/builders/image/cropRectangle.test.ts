import {
  FULL_CROP,
  getCropRectangle,
  moveCrop,
  moveCropCorner,
} from '../../../../src/core/builders/image/cropRectangle';

const CENTER_CROP = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
const TOP_LEFT = { horizontalEdge: 'left', verticalEdge: 'top' } as const;

it('keeps the size of a crop that is dragged past the edge', () => {
  expect(moveCrop(CENTER_CROP, { x: 1, y: -1 })).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

it('keeps a corner on the photo', () => {
  expect(moveCropCorner(CENTER_CROP, TOP_LEFT, { x: -1, y: -1 })).toEqual({
    ...CENTER_CROP,
    left: 0,
    top: 0,
  });
});

it('stops a corner before the opposite one', () => {
  expect(moveCropCorner(FULL_CROP, TOP_LEFT, { x: 2, y: 2 })).toEqual({
    ...FULL_CROP,
    left: 0.875,
    top: 0.875,
  });
});

it('converts a crop to pixels', () => {
  expect(getCropRectangle(CENTER_CROP, { width: 400, height: 200 })).toEqual({
    left: 100,
    top: 50,
    width: 200,
    height: 100,
  });
});

it('keeps at least one pixel of a tiny photo', () => {
  expect(getCropRectangle(CENTER_CROP, { width: 1, height: 1 })).toEqual({
    left: 0,
    top: 0,
    width: 1,
    height: 1,
  });
});
