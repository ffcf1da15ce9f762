import type { RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { clearBackground, hasTransparentBorder } from './clearBackground';
import { encodePicture } from './encodedPicture';
import { findOpaqueBounds } from './extractSubject';
import { imageBuilder } from './imageBuilder';
import { IMAGE_RANGES, type ImageParameters } from './imageParameters';

/** A subject with an outline starts as a statue, and a photo without one as a wall. */
export function* suggestImageParameters(image: RgbaImage): Task<ImageParameters> {
  const cutout = { ...image, data: image.data.slice() };
  yield* clearBackground(cutout);
  const subjectBounds = hasTransparentBorder(cutout) ? yield* findOpaqueBounds(cutout) : undefined;
  const hasOutline = subjectBounds !== undefined;
  const isPixelArt = Math.max(image.width, image.height) <= IMAGE_RANGES.width.maximum;
  return {
    ...imageBuilder.defaultParameters,
    ...(isPixelArt && { width: getPixelArtWidth((subjectBounds ?? image).width) }),
    picture: yield* encodePicture(image),
    shape: hasOutline ? 'statue' : 'wall',
    removesBackground: hasOutline && !hasTransparentBorder(image),
  };
}

/** A whole number of blocks for each pixel. */
function getPixelArtWidth(pixelCount: number): number {
  return pixelCount * Math.ceil(IMAGE_RANGES.width.minimum / pixelCount);
}
