import type { I18n, MessageDescriptor } from '@lingui/core';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { ResolvedIcon } from '../iconChoice';
import type { IconPack } from '../IconPack';

/**
 * Returns the icon packs that have `query` in their own translated name or in an icon's, each with the icon
 * to feature. An empty `query` returns all of them, each with its first icon.
 */
export function searchIconPacks(i18n: I18n, iconPacks: readonly IconPack[], query: string): ResolvedIcon[] {
  const searchTerm = normalizeSearchText(query.trim());
  const isMatch = (name: MessageDescriptor): boolean =>
    normalizeSearchText(i18n._(name)).includes(searchTerm);
  return iconPacks.flatMap((iconPack) => {
    const icon = iconPack.icons.find(({ name }) => isMatch(name));
    return icon || isMatch(iconPack.name) ? { iconPack, icon: icon ?? iconPack.icons[0] } : [];
  });
}
