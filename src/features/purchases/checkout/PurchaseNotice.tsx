import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Notice, type Tone } from '../../../ui';
import type { Purchase, PurchaseStatus } from './usePurchase';

interface StatusNotice {
  readonly tone: Tone;
  readonly message: MessageDescriptor;
}

const STATUS_NOTICES: Readonly<Partial<Record<PurchaseStatus, StatusNotice>>> = {
  pending: {
    tone: 'warning',
    message: msg`Your purchase unlocks as soon as a parent approves it or the payment arrives.`,
  },
  cancelled: { tone: 'neutral', message: msg`Cancelled. You didn’t pay anything.` },
  refused: { tone: 'error', message: msg`The store didn’t accept that. Check your store account.` },
  offline: { tone: 'error', message: msg`Can’t reach the store. Trying again never makes you pay twice.` },
  restored: { tone: 'accent', message: msg`Your purchases are restored.` },
  noPurchases: { tone: 'neutral', message: msg`This store account has nothing to restore.` },
};

/** Explains the outcome of a purchase or restore, with a retry after a failure. */
export function PurchaseNotice({ purchase }: { readonly purchase: Purchase }): ReactNode {
  const { t } = useLingui();
  const notice = STATUS_NOTICES[purchase.status];
  if (!notice) return null;
  const retryAction = { label: t`Try again`, onPress: purchase.retryRequest };
  return (
    <Notice tone={notice.tone} isAnnounced action={notice.tone === 'error' ? retryAction : undefined}>
      {t(notice.message)}
    </Notice>
  );
}
