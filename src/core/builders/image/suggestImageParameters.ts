import type { RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { clearBackground, hasSmoothBackground, hasTransparentBorder } from './clearBackground';
import { encodePicture } from './encodedPicture';
import { findOpaqueBounds } from './findOpaqueBounds';
import { imageBuilder } from './imageBuilder';
import { IMAGE_RANGES, isPixelArt, type ImageParameters } from './imageParameters';

/** A subject with an outline starts as a statue, and a photo without one as a wall. */
export function* suggestImageParameters(image: RgbaImage): Task<ImageParameters> {
  const cutout = { ...image, data: image.data.slice() };
  yield* clearBackground(cutout);
  const isCutOut =
    hasTransparentBorder(image) || (hasTransparentBorder(cutout) && (yield* hasSmoothBackground(cutout)));
  const subjectBounds = isCutOut ? yield* findOpaqueBounds(cutout) : undefined;
  const hasOutline = subjectBounds !== undefined;
  return {
    ...imageBuilder.defaultParameters,
    ...(isPixelArt(image) && { width: getPixelArtWidth((subjectBounds ?? image).width) }),
    picture: yield* encodePicture(image),
    shape: hasOutline ? 'statue' : 'wall',
    removesBackground: hasOutline && !hasTransparentBorder(image),
  };
}

/** A whole number of blocks for each pixel. */
function getPixelArtWidth(pixelCount: number): number {
  return pixelCount * Math.ceil(IMAGE_RANGES.width.minimum / pixelCount);
}
