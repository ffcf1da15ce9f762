import { z } from 'zod';
import { MAX_WORLD_Y, MIN_WORLD_Y } from '../../catalog/gameLimits';
import { createIntegerSchema } from '../IntegerRange';
import { PALETTE_NAMES } from './blockPalettes';
import { encodedPictureSchema, MAX_PICTURE_SIZE } from './encodedPicture';
import { scaleToFit, type PixelSize } from '../../geometry/pixelGeometry';

export const IMAGE_SHAPES = ['statue', 'wall', 'floor'] as const;

export const IMAGE_RANGES = {
  width: { minimum: 8, maximum: 128 },
  depthPercent: { minimum: 10, maximum: 100 },
  // A floor lies one block below the player's feet.
  groundLevel: { minimum: MIN_WORLD_Y + 1, maximum: MAX_WORLD_Y },
} as const;

export const imageSchema = z.strictObject({
  picture: encodedPictureSchema,
  /** In blocks, without the picture's empty margins. */
  width: createIntegerSchema(IMAGE_RANGES.width),
  shape: z.enum(IMAGE_SHAPES),
  /** For a statue. At 100, a circle becomes a sphere. */
  depthPercent: createIntegerSchema(IMAGE_RANGES.depthPercent),
  /** For a statue. */
  isHollow: z.boolean(),
  palette: z.enum(PALETTE_NAMES),
  /** Matches in OKLab and dithers, instead of taking the nearest RGB color. */
  hasNaturalColors: z.boolean(),
  removesBackground: z.boolean(),
  /** The y of the player's feet, which determines the height left under the build limit. */
  groundLevel: createIntegerSchema(IMAGE_RANGES.groundLevel),
});

export type ImageParameters = z.infer<typeof imageSchema>;

/** Returns the size in blocks. It is narrower than `width` where the build would otherwise be too tall or long. */
export function getBuildSize(
  subjectSize: PixelSize,
  { width, shape, groundLevel }: Pick<ImageParameters, 'width' | 'shape' | 'groundLevel'>,
): PixelSize {
  // The preview's player stands at y = 0, so a lower ground level gains no height.
  const height = shape === 'floor' ? MAX_PICTURE_SIZE.height : MAX_WORLD_Y + 1 - Math.max(0, groundLevel);
  return scaleToFit(subjectSize, { width, height });
}

/** Whether a picture is small enough for each of its pixels to become a block. */
export function isPixelArt({ width, height }: PixelSize): boolean {
  return Math.max(width, height) <= IMAGE_RANGES.width.maximum;
}
