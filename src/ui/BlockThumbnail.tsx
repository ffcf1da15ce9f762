import type { ReactNode } from 'react';
import { renderBlockThumbnail } from '../core/mesh';
import { Thumbnail } from './Thumbnail';

export interface BlockThumbnailProps {
  /** A current block identifier, without `minecraft:`. */
  readonly id: string;
  /** In points. */
  readonly size: number;
}

/** A small, decorative picture of a block. */
export function BlockThumbnail({ id, size }: BlockThumbnailProps): ReactNode {
  return (
    <Thumbnail
      cacheKey={`block ${id}`}
      size={size}
      renderImage={(pixelSize) => renderBlockThumbnail(id, pixelSize)}
    />
  );
}
