import { Trans, useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Notice } from '../../ui';

export function OfflineNotice({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Notice tone="warning" icon={WifiOff} action={{ label: t`Try again`, onPress: onRetry }}>
      <Trans>Can’t reach the store. The icons you own still work.</Trans>
    </Notice>
  );
}
