import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARTWORK, Card, LoadingState, spacing, Text, useHasLargeText } from '../../../ui';
import { PlanCard } from './PlanCard';
import type { PlanChoice } from './usePlanChoice';

const ARTWORK_SIZE = 112;

/** The plans with their prices, or the reason why there are none. */
export function PlanPicker({ choice }: { readonly choice: PlanChoice }): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();

  if (choice.status === 'loading') {
    return (
      <Card>
        <LoadingState label={t`Loading prices…`} />
      </Card>
    );
  }
  if (choice.status === 'ready') {
    return (
      <View role="radiogroup" aria-label={t`Subscription`} style={styles.plans}>
        {choice.offers.map((offer) => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            isSelected={offer === choice.selectedOffer}
            onPress={() => choice.selectPlan(offer.plan)}
          />
        ))}
      </View>
    );
  }
  const isOffline = choice.status === 'offline';
  return (
    <Card isPadded role="alert" style={!hasLargeText && styles.failureRow}>
      <Image
        source={isOffline ? ARTWORK.offline : ARTWORK.denied}
        alt=""
        contentFit="contain"
        style={styles.artwork}
      />
      <View style={styles.failureTexts}>
        <Text variant="heading">{isOffline ? t`Can’t reach the store` : t`Pro isn’t on sale here`}</Text>
        <Text variant="bodySmall" color="textMuted">
          {isOffline
            ? t`Check your connection and try again.`
            : t`Check your store account, or try again later.`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  failureRow: { flexDirection: 'row', alignItems: 'center' },
  artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE },
  failureTexts: { flexShrink: 1, gap: spacing.xs },
});
