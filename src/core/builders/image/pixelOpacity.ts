import type { RgbaImage } from '../../art/image';

const MIN_OPAQUE_ALPHA = 128;

/** Whether the pixel becomes a block. `pixelIndex` is `y * width + x`. */
export function isPixelOpaque({ data }: RgbaImage, pixelIndex: number): boolean {
  return data[pixelIndex * 4 + 3]! >= MIN_OPAQUE_ALPHA;
}

export function clearPixel({ data }: RgbaImage, pixelIndex: number): void {
  data[pixelIndex * 4 + 3] = 0;
}
