import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, spacing, Text } from '../../../ui';
import { PurchaseNotice } from '../checkout/PurchaseNotice';
import type { Purchase } from '../checkout/usePurchase';
import { describeBilling } from './describeBilling';
import type { PlanChoice } from './usePlanChoice';

interface SubscribeControlsProps {
  readonly choice: PlanChoice;
  readonly purchase: Purchase;
}

/** The outcome of the last attempt, the Paywall's main button, and what that button will charge. */
export function SubscribeControls({ choice, purchase }: SubscribeControlsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.controls}>
      {purchase.status === 'restored' ? (
        <Notice>{t`Your icon packs are restored. This store account doesn’t have Pro.`}</Notice>
      ) : (
        <PurchaseNotice purchase={purchase} />
      )}
      <MainButton choice={choice} purchase={purchase} />
      {choice.status === 'ready' && (
        <Text variant="caption" color="textMuted" align="center">
          {t(describeBilling(choice.selectedOffer))}
        </Text>
      )}
    </View>
  );
}

function MainButton({ choice, purchase }: SubscribeControlsProps): ReactNode {
  const { t } = useLingui();
  if (choice.status === 'offline' || choice.status === 'unavailable') {
    return <Button variant="primary" onPress={choice.reloadOffers}>{t`Try again`}</Button>;
  }
  const offer = choice.status === 'ready' ? choice.selectedOffer : undefined;
  return (
    <Button
      variant="primary"
      isBusy={purchase.status === 'purchasing'}
      isDisabled={!offer || purchase.isBusy}
      onPress={() => offer && purchase.purchaseProduct(offer.productId)}
    >
      {offer?.trialDayCount === undefined ? t`Subscribe` : t`Start free trial`}
    </Button>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
