import type { Color } from '../../core/art';
import { FREE_ICON_PACK_ID } from '../../core/entitlement/products';
import type { IconPack, PackIcon } from './IconPack';
import { ICON_PACKS } from './packs';

/** An icon as a project stores it. */
export interface IconChoice {
  readonly iconPackId: string;
  readonly iconKey: string;
}

export interface ResolvedIcon {
  readonly iconPack: IconPack;
  readonly icon: PackIcon;
}

export const DEFAULT_ICON_CHOICE: IconChoice = { iconPackId: FREE_ICON_PACK_ID, iconKey: 'grass_block' };

/** Returns undefined for an imported project, which has no choice, and for a choice from a newer app. */
export function findIcon({ iconPackId, iconKey }: Partial<IconChoice>): ResolvedIcon | undefined {
  const iconPack = ICON_PACKS.find(({ id }) => id === iconPackId);
  const icon = iconPack?.icons.find(({ key }) => key === iconKey);
  return iconPack && icon && { iconPack, icon };
}

export function getIcon(choice: IconChoice): ResolvedIcon {
  const resolvedIcon = findIcon(choice);
  if (!resolvedIcon) {
    throw new RangeError(`choice must name a bundled icon, got "${choice.iconPackId}/${choice.iconKey}"`);
  }
  return resolvedIcon;
}

export function getBackgroundColor({ iconPack, icon }: ResolvedIcon): Color {
  return icon.backgroundColor ?? iconPack.backgroundColor;
}
