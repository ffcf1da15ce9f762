import { getChannels, type Color } from '../../art/color';
import type { RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { convertToOklab, type ColorVector } from './convertToOklab';
import { getPixelColor } from './pixelColors';
import { isPixelOpaque } from './pixelOpacity';

/**
 * For lightness and the two chroma axes. Each is below 1, so that the error of a color outside the palette's gamut
 * decays instead of accumulating.
 */
const DITHER_STRENGTHS = [0.7, 0.4, 0.4] as const;
/** Blocks are too large for the eye to blend, so a wrong hue stands out more than a wrong lightness. */
const CHROMA_WEIGHT = 2;

/** Returns a Mosaic's cells: for each opaque pixel, the palette color at the least RGB distance. */
export function* matchRgbColors(image: RgbaImage, palette: readonly Color[]): Task<Uint8Array> {
  const { width, height } = image;
  const candidates = palette.map(getRgbVector);
  const cells = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let pixelIndex = y * width; pixelIndex < (y + 1) * width; pixelIndex++) {
      if (!isPixelOpaque(image, pixelIndex)) continue;
      cells[pixelIndex] = 1 + findNearestIndex(candidates, getPixelColor(image, pixelIndex));
    }
    yield y / height;
  }
  return cells;
}

/** Like matchRgbColors, but by OKLab distance and with Floyd–Steinberg dithering. */
export function* matchNaturalColors(image: RgbaImage, palette: readonly Color[]): Task<Uint8Array> {
  const { width, height } = image;
  const candidates = palette.map((color) => convertToWeightedOklab(getRgbVector(color)));
  const cells = new Uint8Array(width * height);
  // Three values for each pixel of a row, with one pixel of padding at both ends.
  let nextRowErrors = new Float32Array((width + 2) * 3);
  for (let y = 0; y < height; y++) {
    const rowErrors = nextRowErrors;
    nextRowErrors = new Float32Array(rowErrors.length);
    for (let x = 0; x < width; x++) {
      const pixelIndex = y * width + x;
      if (!isPixelOpaque(image, pixelIndex)) continue;
      const errorOffset = (x + 1) * 3;
      const color = convertToWeightedOklab(getPixelColor(image, pixelIndex));
      const target: ColorVector = [
        color[0] + rowErrors[errorOffset]!,
        color[1] + rowErrors[errorOffset + 1]!,
        color[2] + rowErrors[errorOffset + 2]!,
      ];
      const nearestIndex = findNearestIndex(candidates, target);
      cells[pixelIndex] = 1 + nearestIndex;

      for (let axis = 0; axis < 3; axis++) {
        const errorShare =
          (DITHER_STRENGTHS[axis]! * (target[axis]! - candidates[nearestIndex]![axis]!)) / 16;
        rowErrors[errorOffset + axis + 3]! += 7 * errorShare;
        nextRowErrors[errorOffset + axis - 3]! += 3 * errorShare;
        nextRowErrors[errorOffset + axis]! += 5 * errorShare;
        nextRowErrors[errorOffset + axis + 3]! += errorShare;
      }
    }
    yield y / height;
  }
  return cells;
}

function convertToWeightedOklab(rgb: ColorVector): ColorVector {
  const oklab = convertToOklab(...rgb);
  return [oklab[0], CHROMA_WEIGHT * oklab[1], CHROMA_WEIGHT * oklab[2]];
}

function getRgbVector(color: Color): ColorVector {
  const [red, green, blue] = getChannels(color);
  return [red, green, blue];
}

function findNearestIndex(candidates: readonly ColorVector[], target: ColorVector): number {
  const [firstTarget, secondTarget, thirdTarget] = target;
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index]!;
    const first = candidate[0] - firstTarget;
    if (first * first >= minSquaredDistance) continue;
    const second = candidate[1] - secondTarget;
    const third = candidate[2] - thirdTarget;
    const squaredDistance = first * first + second * second + third * third;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}
