import type { Color } from '../color';
import type { Sprite } from '../patterns/paintSprite';

/** A sprite of at most 14 × 14, which leaves room for the outline, and the colors of its symbols. */
export interface ItemIcon {
  readonly sprite: Sprite;
  readonly palette: readonly Color[];
  /** Drawn over the center of `sprite`, with the same palette. */
  readonly emblem?: Sprite;
}

/** Icons by item identifier. */
export type IconTable = Readonly<Record<string, ItemIcon>>;

export function defineIcon(sprite: Sprite, ...palette: Color[]): ItemIcon {
  return { sprite, palette };
}
