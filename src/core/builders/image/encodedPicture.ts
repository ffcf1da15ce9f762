import { base64 } from '@scure/base';
import { z } from 'zod';
import { createImage, type RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import type { PixelSize } from '../../geometry/pixelGeometry';

/** Two pixels for each block of the widest build, and one for each layer of the world. */
export const MAX_PICTURE_SIZE: PixelSize = { width: 256, height: 384 };

/** Base64 encodes each group of three bytes as four characters. */
const GROUPS_PER_STEP = 2048;

export const encodedPictureSchema = z
  .strictObject({
    width: z.int().min(1).max(MAX_PICTURE_SIZE.width),
    height: z.int().min(1).max(MAX_PICTURE_SIZE.height),
    /** RGBA bytes, top row first. They are not compressed, because no PNG decoder can yield. */
    pixels: z.base64(),
  })
  .refine(({ width, height, pixels }) => pixels.length === 4 * Math.ceil((width * height * 4) / 3), {
    path: ['pixels'],
    error: 'pixels must encode width × height × 4 bytes',
  });

/** An image as plain JSON, so that it is saved with the other parameters of a run. */
export type EncodedPicture = z.infer<typeof encodedPictureSchema>;

/** One transparent pixel. */
export const EMPTY_PICTURE: EncodedPicture = { width: 1, height: 1, pixels: 'AAAAAA==' };

export function* encodePicture({ width, height, data }: RgbaImage): Task<EncodedPicture> {
  const chunks: string[] = [];
  for (let offset = 0; offset < data.length; offset += GROUPS_PER_STEP * 3) {
    chunks.push(base64.encode(data.subarray(offset, offset + GROUPS_PER_STEP * 3)));
    yield;
  }
  return { width, height, pixels: chunks.join('') };
}

export function* decodePicture({ width, height, pixels }: EncodedPicture): Task<RgbaImage> {
  const image = createImage(width, height);
  for (let groupIndex = 0; groupIndex * 4 < pixels.length; groupIndex += GROUPS_PER_STEP) {
    const characters = pixels.slice(groupIndex * 4, (groupIndex + GROUPS_PER_STEP) * 4);
    image.data.set(base64.decode(characters), groupIndex * 3);
    yield;
  }
  return image;
}
