import { createImage, type RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { clearBackground } from './clearBackground';
import { decodePicture, type EncodedPicture } from './encodedPicture';
import type { PixelRectangle } from '../../geometry/pixelGeometry';
import { findOpaqueBounds } from './findOpaqueBounds';

/**
 * Returns the part of the picture to build. Empty margins are cut off, so that the build stands on the ground.
 * Returns undefined when no opaque pixel remains.
 */
export function* extractSubject(
  picture: EncodedPicture,
  removesBackground: boolean,
): Task<RgbaImage | undefined> {
  const image = yield* decodePicture(picture);
  if (removesBackground) yield* clearBackground(image);
  const bounds = yield* findOpaqueBounds(image);
  return bounds && copyRectangle(image, bounds);
}

function copyRectangle(source: RgbaImage, { left, top, width, height }: PixelRectangle): RgbaImage {
  const copy = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = ((top + y) * source.width + left) * 4;
    copy.data.set(source.data.subarray(rowOffset, rowOffset + width * 4), y * width * 4);
  }
  return copy;
}
