import type { Color } from '../color';
import { createImage, setPixel, type RgbaImage } from '../image';

/** Opaque layers, bottom first. Screens show them as vector paths, and pack_icon.png holds their raster. */
export interface Drawing extends PixelSize {
  readonly layers: readonly Layer[];
}

export interface Layer {
  readonly color: Color;
  readonly rectangles: readonly Rectangle[];
}

/** It may reach past the edges of its drawing. */
export interface Rectangle extends PixelSize {
  readonly x: number;
  readonly y: number;
}

/** In whole pixels. */
export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

export function rasterizeDrawing({ width, height, layers }: Drawing): RgbaImage {
  const image = createImage(width, height);
  const pixels = new Uint32Array(image.data.buffer);
  for (const { color, rectangles } of layers) {
    const pixel = packPixel(color);
    for (const rectangle of rectangles) {
      const left = Math.max(0, rectangle.x);
      const right = Math.max(left, Math.min(width, rectangle.x + rectangle.width));
      const bottom = Math.min(height, rectangle.y + rectangle.height);
      for (let y = Math.max(0, rectangle.y); y < bottom; y++) {
        pixels.fill(pixel, y * width + left, y * width + right);
      }
    }
  }
  return image;
}

/** Returns the RGBA bytes of `color` as one word in the machine's byte order. */
function packPixel(color: Color): number {
  const image = createImage(1, 1);
  setPixel(image, 0, 0, color);
  return new Uint32Array(image.data.buffer)[0]!;
}
