import type { RgbaImage } from '../../art/image';
import type { ColorVector } from './convertToOklab';

/** Returns the RGB bytes, which a cleared pixel keeps. */
export function getPixelColor({ data }: RgbaImage, pixelIndex: number): ColorVector {
  const offset = pixelIndex * 4;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
}

export function getRgbDistance(first: ColorVector, second: ColorVector): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** Returns the RGB distance that remains when both colors have the same brightness. */
export function getChromaDistance(first: ColorVector, second: ColorVector): number {
  const offset = (second[0] + second[1] + second[2] - first[0] - first[1] - first[2]) / 3;
  return getRgbDistance([first[0] + offset, first[1] + offset, first[2] + offset], second);
}
