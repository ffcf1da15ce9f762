import Backpack from 'lucide-react-native/icons/backpack';
import type { ReactNode } from 'react';
import { hasIdentifier } from '../../../core/catalog';
import { Icon, size } from '../../../ui';
import { BlockThumbnail } from '../../../ui/BlockThumbnail';

/** Only blocks have art. Other items share one icon. */
export function ItemIcon({ id }: { readonly id: string }): ReactNode {
  if (hasIdentifier('block', id)) return <BlockThumbnail id={id} size={size.iconLarge} />;
  return <Icon icon={Backpack} color="textMuted" size={size.iconLarge} />;
}
