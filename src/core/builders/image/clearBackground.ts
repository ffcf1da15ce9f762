import type { RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { clearFringe, clearSmallComponents } from './cleanCutout';
import type { ColorVector } from './convertToOklab';
import { isPixelArt } from './imageParameters';
import { getChromaDistance, getPixelColor, getRgbDistance } from './pixelColors';
import { clearPixel, isPixelOpaque, listOpaqueNeighbors } from './pixelOpacity';

/** The RGB distance that still counts as background. It covers JPEG noise and soft shadows on a wall. */
const COLOR_TOLERANCE = 48;
// Uneven light changes a background's brightness gradually, and hardly changes its hue.
const MAX_GRADIENT_STEP = 10;
const MAX_GRADIENT_CHROMA_DISTANCE = 20;
const MIN_SHADED_BORDER_RATIO = 0.05;
/** Above a half, which the plain sky of a landscape can reach. */
const MIN_TRANSPARENT_BORDER_RATIO = 0.6;
const MAX_ROUGH_PAIR_RATIO = 0.2;
const PIXELS_PER_STEP = 1000;

/**
 * Makes a plain background transparent, in place. It flood-fills from the border, so the same color enclosed by
 * the subject, such as the white of an eye, stays.
 */
export function* clearBackground(image: RgbaImage): Task<void> {
  if (hasTransparentBorder(image)) return;

  const opaqueIndexes = listBorderIndexes(image).filter((pixelIndex) => isPixelOpaque(image, pixelIndex));
  const backgroundColor: ColorVector = [
    getMedianChannel(image, opaqueIndexes, 0),
    getMedianChannel(image, opaqueIndexes, 1),
    getMedianChannel(image, opaqueIndexes, 2),
  ];
  const matchesBackground = (color: ColorVector): boolean =>
    getRgbDistance(color, backgroundColor) <= COLOR_TOLERANCE;
  const continuesGradient = (color: ColorVector, clearedIndex: number): boolean =>
    getRgbDistance(color, getPixelColor(image, clearedIndex)) <= MAX_GRADIENT_STEP &&
    getChromaDistance(color, backgroundColor) <= MAX_GRADIENT_CHROMA_DISTANCE;

  const clearedIndexes = opaqueIndexes.filter((pixelIndex) =>
    matchesBackground(getPixelColor(image, pixelIndex)),
  );
  for (const pixelIndex of clearedIndexes) clearPixel(image, pixelIndex);
  const shadedIndexes = clearedIndexes.filter(
    (pixelIndex) => getRgbDistance(getPixelColor(image, pixelIndex), backgroundColor) > MAX_GRADIENT_STEP,
  );
  const hasUnevenLight = shadedIndexes.length >= MIN_SHADED_BORDER_RATIO * clearedIndexes.length;
  // In one pass, a gradient could start on the subject's soft edge and follow its outline inwards.
  if (hasUnevenLight) yield* clearConnectedPixels(image, clearedIndexes, continuesGradient);
  yield* clearConnectedPixels(image, clearedIndexes, matchesBackground);

  if (isPixelArt(image)) return;
  yield* clearFringe(image);
  yield* clearSmallComponents(image);
}

export function hasTransparentBorder(image: RgbaImage): boolean {
  const borderIndexes = listBorderIndexes(image);
  const transparentCount = borderIndexes.filter((pixelIndex) => !isPixelOpaque(image, pixelIndex)).length;
  return transparentCount >= MIN_TRANSPARENT_BORDER_RATIO * borderIndexes.length;
}

/** Whether the cleared pixels were smooth. Fur or grass that fills the photo matches its border too, but is not. */
export function* hasSmoothBackground(cutout: RgbaImage): Task<boolean> {
  const { width, height } = cutout;
  let pairCount = 0;
  let roughPairCount = 0;
  for (let y = 0; y < height; y++) {
    for (let pixelIndex = y * width + 1; pixelIndex < (y + 1) * width; pixelIndex++) {
      if (isPixelOpaque(cutout, pixelIndex) || isPixelOpaque(cutout, pixelIndex - 1)) continue;
      pairCount++;
      const step = getRgbDistance(getPixelColor(cutout, pixelIndex), getPixelColor(cutout, pixelIndex - 1));
      if (step > MAX_GRADIENT_STEP) roughPairCount++;
    }
    yield;
  }
  return roughPairCount <= MAX_ROUGH_PAIR_RATIO * pairCount;
}

/** Flood-fills from `clearedIndexes`, and appends each pixel that it clears. */
function* clearConnectedPixels(
  image: RgbaImage,
  clearedIndexes: number[],
  shouldClear: (color: ColorVector, clearedIndex: number) => boolean,
): Task<void> {
  for (let queueIndex = 0; queueIndex < clearedIndexes.length; queueIndex++) {
    const clearedIndex = clearedIndexes[queueIndex]!;
    for (const neighborIndex of listOpaqueNeighbors(image, clearedIndex)) {
      if (!shouldClear(getPixelColor(image, neighborIndex), clearedIndex)) continue;
      clearPixel(image, neighborIndex);
      clearedIndexes.push(neighborIndex);
    }
    if (queueIndex % PIXELS_PER_STEP === 0) yield;
  }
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
