import { type Color, createColor } from './color';

/** sRGB pixels with straight (not premultiplied) alpha, four bytes each, top row first. */
export interface RgbaImage {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
}

export function createImage(width: number, height: number): RgbaImage {
  return { width, height, data: new Uint8Array(width * height * 4) };
}

export function setPixel({ width, data }: RgbaImage, x: number, y: number, color: Color): void {
  const offset = (y * width + x) * 4;
  data[offset] = color >> 16;
  data[offset + 1] = color >> 8;
  data[offset + 2] = color;
  data[offset + 3] = 255 - (color >>> 24);
}

export function getPixel({ width, data }: RgbaImage, x: number, y: number): Color {
  const offset = (y * width + x) * 4;
  return createColor(data[offset]!, data[offset + 1]!, data[offset + 2]!, data[offset + 3]);
}

/** Returns the mean of the `columnCount` × `rowCount` pixels from (left, top), each weighted by its alpha. */
export function getMeanColor(
  { width, data }: RgbaImage,
  left: number,
  top: number,
  columnCount: number,
  rowCount = columnCount,
): Color {
  let red = 0;
  let green = 0;
  let blue = 0;
  let totalAlpha = 0;
  for (let y = top; y < top + rowCount; y++) {
    for (let x = left; x < left + columnCount; x++) {
      const offset = (y * width + x) * 4;
      const alpha = data[offset + 3]!;
      red += data[offset]! * alpha;
      green += data[offset + 1]! * alpha;
      blue += data[offset + 2]! * alpha;
      totalAlpha += alpha;
    }
  }
  const divisor = Math.max(totalAlpha, 1);
  return createColor(red / divisor, green / divisor, blue / divisor, totalAlpha / (columnCount * rowCount));
}
