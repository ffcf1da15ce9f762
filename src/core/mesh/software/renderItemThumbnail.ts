import type { RgbaImage } from '../../art/image';
import { findItemTexture } from '../../art/items/findItemTexture';
import { resizeImage } from '../../art/resizeImage';
import { TEXTURE_SIZE } from '../../art/texture';
import type { ItemVariant } from '../../catalog/items';
import type { Task } from '../../scheduler';
import { renderBlockThumbnail } from './renderBlockThumbnail';

/** Draws an item's icon, or else its block, on a transparent square of at least `minSize` pixels. */
export function* renderItemThumbnail(item: ItemVariant, minSize: number): Task<RgbaImage> {
  const texture = findItemTexture(item);
  if (!texture) return yield* renderBlockThumbnail(item.id, minSize);
  // A whole multiple keeps all texels the same size.
  const size = Math.ceil(minSize / TEXTURE_SIZE) * TEXTURE_SIZE;
  return yield* resizeImage(texture, { width: size, height: size });
}
