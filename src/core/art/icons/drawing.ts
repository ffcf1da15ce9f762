import type { Color } from '../color';
import { createImage, setPixel, type RgbaImage } from '../image';

/** In whole pixels. It may reach past the edges of its drawing. */
export interface Rectangle {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface Layer {
  readonly color: Color;
  readonly rectangles: readonly Rectangle[];
}

/** Opaque layers, bottom first. Screens show them as vector paths, and pack_icon.png holds their raster. */
export interface Drawing {
  readonly width: number;
  readonly height: number;
  readonly layers: readonly Layer[];
}

export function rasterizeDrawing({ width, height, layers }: Drawing): RgbaImage {
  const image = createImage(width, height);
  for (const { color, rectangles } of layers) {
    for (const rectangle of rectangles) fillRectangle(image, rectangle, color);
  }
  return image;
}

function fillRectangle(image: RgbaImage, rectangle: Rectangle, color: Color): void {
  const right = Math.min(image.width, rectangle.x + rectangle.width);
  const bottom = Math.min(image.height, rectangle.y + rectangle.height);
  for (let y = Math.max(0, rectangle.y); y < bottom; y++) {
    for (let x = Math.max(0, rectangle.x); x < right; x++) setPixel(image, x, y, color);
  }
}
