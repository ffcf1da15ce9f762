import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import type { Purchase } from './usePurchase';

export function RestoreButton({ purchase }: { readonly purchase: Purchase }): ReactNode {
  return (
    <Button
      variant="link"
      isBusy={purchase.status === 'restoring'}
      isDisabled={purchase.isBusy}
      onPress={purchase.restorePurchases}
    >
      <Trans>Restore purchases</Trans>
    </Button>
  );
}
