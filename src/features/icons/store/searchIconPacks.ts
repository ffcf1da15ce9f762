import type { I18n, MessageDescriptor } from '@lingui/core';
import type { ResolvedIcon } from '../iconChoice';
import type { IconPack } from '../IconPack';

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/**
 * Returns the icon packs that have `query` in their own translated name or in an icon's, each with the icon
 * to feature. An empty `query` returns all of them, each with its first icon.
 */
export function searchIconPacks(i18n: I18n, iconPacks: readonly IconPack[], query: string): ResolvedIcon[] {
  const searchTerm = normalizeText(query.trim());
  const isMatch = (name: MessageDescriptor): boolean => normalizeText(i18n._(name)).includes(searchTerm);
  return iconPacks.flatMap((iconPack) => {
    const icon = iconPack.icons.find(({ name }) => isMatch(name));
    return icon || isMatch(iconPack.name) ? { iconPack, icon: icon ?? iconPack.icons[0] } : [];
  });
}

/** Drops letter case and accents. The Turkish dotless i has no decomposition, so it is replaced. */
function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '').replaceAll('ı', 'i');
}
