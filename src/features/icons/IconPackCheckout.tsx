import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getIconPackProductId, type IconPackId } from '../../core/entitlement/products';
import { Button, Notice, Text } from '../../ui';
import { PurchaseNotice, useEntitlement, usePurchase, type Purchase } from '../purchases';
import { OfflineNotice } from './OfflineNotice';
import { useIconPackOffers } from './useIconPackOffers';

interface IconPackCheckoutProps {
  readonly iconPackId: IconPackId;
  readonly buttonVariant: 'primary' | 'tonal';
}

/** Sells one icon pack and reports the outcome. Key it by `iconPackId`, so that no outcome carries over. */
export function IconPackCheckout(props: IconPackCheckoutProps): ReactNode {
  const { t } = useLingui();
  const purchase = usePurchase();
  const isOwned = useEntitlement().ownedIconPacks.includes(props.iconPackId);
  if (!isOwned) return <PurchaseControls {...props} purchase={purchase} />;
  return (
    purchase.status !== 'idle' && <Notice tone="accent" isAnnounced>{t`These icons are yours now.`}</Notice>
  );
}

function PurchaseControls({
  iconPackId,
  buttonVariant,
  purchase,
}: IconPackCheckoutProps & { readonly purchase: Purchase }): ReactNode {
  const { t } = useLingui();
  const offers = useIconPackOffers();
  const price = offers.findPrice(iconPackId);

  if (offers.status === 'offline') return <OfflineNotice onRetry={offers.reloadOffers} />;
  if (offers.status === 'ready' && price === undefined) {
    return <Notice>{t`These icons aren’t on sale here.`}</Notice>;
  }
  return (
    <>
      <PurchaseNotice purchase={purchase} />
      <Button
        variant={buttonVariant}
        isBusy={price === undefined || purchase.isBusy}
        isDisabled={purchase.status === 'pending'}
        onPress={() => purchase.purchaseProduct(getIconPackProductId(iconPackId))}
      >
        {price === undefined ? t`Loading prices…` : t`Buy for ${price}`}
      </Button>
      <Text variant="caption" color="textMuted" align="center">
        <Trans>Pay once, and use these icons in all your packs.</Trans>
      </Text>
    </>
  );
}
