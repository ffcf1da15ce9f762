import { clampValue } from '../../math/clampValue';
import { createSeededRandom } from '../../random/seededRandom';
import { type Color, mixColors } from '../color';
import { createImage, type RgbaImage, setPixel } from '../image';
import type { Rectangle } from '../patterns/pattern';
import type { Backdrop } from './backdrop';

const CANVAS_SHORT_SIDE = 100;

/** Paints the sky and its layers. Each row of each rectangle is one native fill. */
export function paintBackdrop(backdrop: Backdrop, width: number, height: number): RgbaImage {
  const image = createImage(width, height);
  const pixels = new Uint32Array(image.data.buffer);
  const skyRowColors = Array.from({ length: height }, (_, y) =>
    getGradientColor(backdrop.skyColors, y / height),
  );
  const scale = Math.min(width, height) / CANVAS_SHORT_SIDE;
  const convertToPixels = (length: number, limit: number): number =>
    clampValue(Math.round(length * scale), 0, limit);

  const fillRectangles = (rectangles: readonly Rectangle[], rowColors: readonly Color[]): void => {
    const rowPixels = encodePixels(rowColors);
    for (const [left, top, rectangleWidth, rectangleHeight] of rectangles) {
      const startX = convertToPixels(left, width);
      const endX = convertToPixels(left + rectangleWidth, width);
      const endY = convertToPixels(top + rectangleHeight, height);
      for (let y = convertToPixels(top, height); y < endY; y++) {
        pixels.fill(rowPixels[y]!, y * width + startX, y * width + endX);
      }
    }
  };

  const canvas = { width: width / scale, height: height / scale, getRandom: createSeededRandom(backdrop.id) };
  fillRectangles([[0, 0, canvas.width, canvas.height]], skyRowColors);
  for (const { motif, color, strength } of backdrop.layers) {
    fillRectangles(
      motif(canvas),
      skyRowColors.map((skyColor) => mixColors(skyColor, color, strength)),
    );
  }
  return image;
}

/** `position` is in [0, 1). */
function getGradientColor(stops: readonly Color[], position: number): Color {
  const scaledPosition = position * (stops.length - 1);
  const index = Math.floor(scaledPosition);
  return mixColors(stops[index]!, stops[index + 1]!, scaledPosition - index);
}

function encodePixels(colors: readonly Color[]): Uint32Array {
  const strip = createImage(colors.length, 1);
  colors.forEach((color, x) => setPixel(strip, x, 0, color));
  return new Uint32Array(strip.data.buffer);
}
