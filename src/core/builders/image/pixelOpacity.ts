import type { RgbaImage } from '../../art/image';

const MIN_OPAQUE_ALPHA = 128;

/** Whether the pixel becomes a block. `pixelIndex` is `y * width + x`. */
export function isPixelOpaque({ data }: RgbaImage, pixelIndex: number): boolean {
  return data[pixelIndex * 4 + 3]! >= MIN_OPAQUE_ALPHA;
}

export function clearPixel({ data }: RgbaImage, pixelIndex: number): void {
  data[pixelIndex * 4 + 3] = 0;
}

/** Returns the indexes of the opaque pixels that share an edge with `pixelIndex`. */
export function listOpaqueNeighbors(image: RgbaImage, pixelIndex: number): number[] {
  const { width, height } = image;
  const x = pixelIndex % width;
  const indexes: number[] = [];
  if (x > 0 && isPixelOpaque(image, pixelIndex - 1)) indexes.push(pixelIndex - 1);
  if (x < width - 1 && isPixelOpaque(image, pixelIndex + 1)) indexes.push(pixelIndex + 1);
  if (pixelIndex >= width && isPixelOpaque(image, pixelIndex - width)) indexes.push(pixelIndex - width);
  if (pixelIndex < width * (height - 1) && isPixelOpaque(image, pixelIndex + width))
    indexes.push(pixelIndex + width);
  return indexes;
}
