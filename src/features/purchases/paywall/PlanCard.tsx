import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, ChoiceCard, spacing, Text, useHasLargeText } from '../../../ui';
import { PLAN_NAMES } from '../entitlement/describeSubscription';
import type { PlanOffer } from './planOffers';

interface PlanCardProps {
  readonly offer: PlanOffer;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** The billed amount is the card's largest text, as the stores require. */
export function PlanCard({ offer, isSelected, onPress }: PlanCardProps): ReactNode {
  const { t } = useLingui();
  const { plan, displayPrice, trialDayCount, savingPercent } = offer;
  const hasLargeText = useHasLargeText();
  const priceAlignment = hasLargeText ? 'left' : 'right';
  return (
    <ChoiceCard isSelected={isSelected} onPress={onPress}>
      <View style={!hasLargeText && [styles.row, styles.spread]}>
        <View style={styles.details}>
          <View style={styles.row}>
            <Text variant="heading">{t(PLAN_NAMES[plan])}</Text>
            {savingPercent !== undefined && (
              <Badge tone="accent">
                {t({ message: `Save ${savingPercent}%`, comment: 'Pay less money' })}
              </Badge>
            )}
          </View>
          {trialDayCount !== undefined && (
            <Text variant="caption" color="textMuted">
              {t`Try it free for ${plural(trialDayCount, { one: '# day', other: '# days' })}`}
            </Text>
          )}
        </View>
        <View>
          <Text variant="title" align={priceAlignment}>
            {displayPrice}
          </Text>
          <Text variant="caption" color="textMuted" align={priceAlignment}>
            {plan === 'yearly' ? t`per year` : t`per month`}
          </Text>
        </View>
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  spread: { flexWrap: 'nowrap', justifyContent: 'space-between' },
  details: { flexShrink: 1, gap: spacing.xxs },
});
