import { decode } from 'fast-png';
import { createColor } from '../../../../src/core/art/color';
import { drawCover, drawIcon, encodeDrawing } from '../../../../src/core/art/icons';

const BLUE = 0x0000ff;
const GREEN = 0x00ff00;

function rasterizeOnBlueSquare(rectangle) {
  const size = { width: 2, height: 2 };
  const layers = [
    { color: BLUE, rectangles: [{ x: 0, y: 0, ...size }] },
    { color: GREEN, rectangles: [rectangle] },
  ];
  const { data, palette } = decode(encodeDrawing({ ...size, layers }));
  const colors = palette.map(([red, green, blue]) => createColor(red, green, blue));
  return [0, 1].map((y) => [0, 1].map((x) => colors[data[y * size.width + x]]));
}

function listFractionalCoordinates({ layers }) {
  const coordinates = layers.flatMap(({ rectangles }) => rectangles).flatMap(Object.values);
  return coordinates.filter((coordinate) => !Number.isInteger(coordinate));
}

it('clips a rectangle at the top left', () => {
  expect(rasterizeOnBlueSquare({ x: -3, y: -3, width: 4, height: 4 })).toEqual([
    [GREEN, BLUE],
    [BLUE, BLUE],
  ]);
});

it('does not wrap a rectangle around the right edge', () => {
  expect(rasterizeOnBlueSquare({ x: 1, y: 0, width: 5, height: 1 })).toEqual([
    [BLUE, GREEN],
    [BLUE, BLUE],
  ]);
});

it('ignores a rectangle outside the drawing', () => {
  expect(rasterizeOnBlueSquare({ x: -3, y: 0, width: 2, height: 2 }).flat()).not.toContain(GREEN);
});

it('aligns an icon of an odd size with whole pixels', () => {
  expect(listFractionalCoordinates(drawIcon('rr', BLUE, { width: 157, height: 157 }))).toEqual([]);
});

it('aligns a cover of an odd size with whole pixels', () => {
  expect(listFractionalCoordinates(drawCover(['r', 'gg', 'b'], BLUE, { width: 449, height: 269 }))).toEqual(
    [],
  );
});
