import type { Color } from './color';
import { getBlockArt } from './getBlockArt';
import { getMeanColor } from './image';
import { getTexture } from './patterns/pattern';
import { TEXTURE_SIZE } from './texture';

/** Returns the mean color of a block's side or top. Its opacity is the face's mean opacity. */
export function getAverageColor(blockId: string, face: 'side' | 'top' = 'side'): Color {
  const { skin } = getBlockArt(blockId);
  return getMeanColor(getTexture(skin[face] ?? skin.side), 0, 0, TEXTURE_SIZE);
}
