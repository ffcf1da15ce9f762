import type { MessageDescriptor } from '@lingui/core';
import type { Color } from '../../core/art';
import type { IconGrid } from '../../core/art/icons';
import type { IconPackId } from '../../core/entitlement/products';

export interface IconPack {
  readonly id: IconPackId;
  readonly name: MessageDescriptor;
  readonly backgroundColor: Color;
  /** The first three are on the cover. */
  readonly icons: readonly [PackIcon, ...PackIcon[]];
}

export interface PackIcon {
  /** Unique within its icon pack. Projects store it, so it never changes. */
  readonly key: string;
  readonly name: MessageDescriptor;
  /** Replaces that of the icon pack. */
  readonly backgroundColor?: Color;
  readonly grid: IconGrid;
}
