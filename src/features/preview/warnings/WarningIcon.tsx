import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui';

export function WarningIcon({ failsInGame }: { readonly failsInGame: boolean }): ReactNode {
  return failsInGame ? (
    <Icon icon={TriangleAlert} color="warning" />
  ) : (
    <Icon icon={Info} color="identifier" />
  );
}
