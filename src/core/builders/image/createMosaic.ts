import type { Color } from '../../art/color';
import { getAverageColor } from '../../art/getAverageColor';
import type { Block } from '../../catalog/block';
import { scaleProgress, type Task } from '../../scheduler';
import { BLOCK_PALETTES } from './blockPalettes';
import { extractSubject } from './extractSubject';
import { getBuildSize, type ImageParameters } from './imageParameters';
import { matchNaturalColors, matchRgbColors } from './matchColors';
import type { PixelSize } from '../../geometry/pixelGeometry';
import { resizeImage } from '../../art/resizeImage';

/** A picture with one block for each pixel. */
export interface Mosaic extends PixelSize {
  /** Top row first. 0 is empty, and n is `palette[n - 1]`. */
  readonly cells: Uint8Array;
  readonly palette: readonly Block[];
}

/** Returns undefined when there is nothing to build. */
export function* createMosaic(parameters: ImageParameters): Task<Mosaic | undefined> {
  const { picture, removesBackground, shape, hasNaturalColors } = parameters;
  const subject = yield* extractSubject(picture, removesBackground);
  if (!subject) return undefined;

  const size = getBuildSize(subject, parameters);
  const image = yield* scaleProgress(resizeImage(subject, size), 0.2, 0.4);
  const blockIds = BLOCK_PALETTES[parameters.palette];
  const colors = yield* listFaceColors(blockIds, shape === 'floor' ? 'top' : 'side');
  const matchColors = hasNaturalColors ? matchNaturalColors : matchRgbColors;
  const cells = yield* scaleProgress(matchColors(image, colors), 0.4, 1);
  return { ...size, cells, palette: blockIds.map((id) => ({ id, states: {} })) };
}

/** Yields after each block, because its first use paints its texture. */
function* listFaceColors(blockIds: readonly string[], face: 'top' | 'side'): Task<Color[]> {
  const colors: Color[] = [];
  for (const blockId of blockIds) {
    colors.push(getAverageColor(blockId, face));
    yield;
  }
  return colors;
}
