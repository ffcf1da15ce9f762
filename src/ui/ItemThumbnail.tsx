import type { ReactNode } from 'react';
import { renderItemThumbnail } from '../core/mesh';
import { Thumbnail } from './Thumbnail';

export interface ItemThumbnailProps {
  /** A current item identifier, without `minecraft:`. */
  readonly id: string;
  /** Selects a potion's effect, or the color of a bed or banner. */
  readonly dataValue?: number;
  /** In points. */
  readonly size: number;
}

/** A small, decorative picture of an item. */
export function ItemThumbnail({ id, dataValue = 0, size }: ItemThumbnailProps): ReactNode {
  return (
    <Thumbnail
      cacheKey={`item ${id} ${dataValue}`}
      size={size}
      renderImage={(pixelSize) => renderItemThumbnail({ id, dataValue }, pixelSize)}
    />
  );
}
