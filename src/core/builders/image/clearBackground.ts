import type { RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { clearPixel, isPixelOpaque } from './pixelOpacity';

/** The RGB distance that still counts as background. It covers JPEG noise and soft shadows on a wall. */
const COLOR_TOLERANCE = 48;
/** Above a half, which the plain sky of a landscape can reach. */
const MIN_TRANSPARENT_BORDER_RATIO = 0.6;
const PIXELS_PER_STEP = 2000;

/**
 * Makes a plain background transparent, in place. It flood-fills from the border, so the same color enclosed by
 * the subject, such as the white of an eye, stays.
 */
export function* clearBackground(image: RgbaImage): Task<void> {
  if (hasTransparentBorder(image)) return;

  const { width, height, data } = image;
  const opaqueIndexes = listBorderIndexes(image).filter((pixelIndex) => isPixelOpaque(image, pixelIndex));
  const red = getMedianChannel(image, opaqueIndexes, 0);
  const green = getMedianChannel(image, opaqueIndexes, 1);
  const blue = getMedianChannel(image, opaqueIndexes, 2);
  const queue: number[] = [];

  function visitPixel(pixelIndex: number): void {
    if (!isPixelOpaque(image, pixelIndex)) return;
    const offset = pixelIndex * 4;
    const distance = Math.hypot(data[offset]! - red, data[offset + 1]! - green, data[offset + 2]! - blue);
    if (distance > COLOR_TOLERANCE) return;
    clearPixel(image, pixelIndex);
    queue.push(pixelIndex);
  }

  opaqueIndexes.forEach(visitPixel);
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const pixelIndex = queue[queueIndex]!;
    const x = pixelIndex % width;
    if (x > 0) visitPixel(pixelIndex - 1);
    if (x < width - 1) visitPixel(pixelIndex + 1);
    if (pixelIndex >= width) visitPixel(pixelIndex - width);
    if (pixelIndex < width * (height - 1)) visitPixel(pixelIndex + width);
    if (queueIndex % PIXELS_PER_STEP === 0) yield;
  }
}

export function hasTransparentBorder(image: RgbaImage): boolean {
  const borderIndexes = listBorderIndexes(image);
  const transparentCount = borderIndexes.filter((pixelIndex) => !isPixelOpaque(image, pixelIndex)).length;
  return transparentCount >= MIN_TRANSPARENT_BORDER_RATIO * borderIndexes.length;
}

function listBorderIndexes({ width, height }: RgbaImage): number[] {
  const pixelIndexes: number[] = [];
  for (let x = 0; x < width; x++) pixelIndexes.push(x, (height - 1) * width + x);
  for (let y = 1; y < height - 1; y++) pixelIndexes.push(y * width, y * width + width - 1);
  return pixelIndexes;
}

/** The median ignores a subject that touches the border, as shoulders do in a portrait. */
function getMedianChannel(
  { data }: RgbaImage,
  pixelIndexes: readonly number[],
  channelIndex: number,
): number {
  const values = Uint8Array.from(pixelIndexes, (pixelIndex) => data[pixelIndex * 4 + channelIndex]!).sort();
  return values[Math.floor(values.length / 2)]!;
}
