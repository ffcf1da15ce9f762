import type { IconPackId } from '../../../core/entitlement/products';
import type { IconPack } from '../IconPack';
import { ICON_PACKS } from '../packs';

/** Returns the current icon pack, then the other owned ones, then the rest. */
export function orderIconPacks(currentId: IconPackId, ownedIds: readonly IconPackId[]): IconPack[] {
  const currentPacks = ICON_PACKS.filter(({ id }) => id === currentId);
  const ownedPacks = ICON_PACKS.filter(({ id }) => ownedIds.includes(id));
  return [...new Set([...currentPacks, ...ownedPacks, ...ICON_PACKS])];
}
