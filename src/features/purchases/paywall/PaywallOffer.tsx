import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ProReason } from '../../../core/entitlement/tierRules';
import { ScreenFooter, ScrollPage, size, spacing, useIsWide } from '../../../ui';
import { LegalLinks } from '../checkout/LegalLinks';
import { RestoreButton } from '../checkout/RestoreButton';
import type { Purchase } from '../checkout/usePurchase';
import { BenefitList } from './BenefitList';
import { BuilderTiles } from './BuilderTiles';
import { PaywallHeading } from './PaywallHeading';
import { PlanPicker } from './PlanPicker';
import { SubscribeControls } from './SubscribeControls';
import { usePlanChoice } from './usePlanChoice';

const MAX_COLUMNS_WIDTH = 1040;
/** In a shorter window, measured at the user's text size, a pinned footer would hide too much of the page. */
const MIN_HEIGHT_FOR_FOOTER = 600;

interface PaywallOfferProps {
  readonly reason?: ProReason;
  readonly purchase: Purchase;
}

/** What Pro includes and what it costs: two columns on a wide landscape window, and otherwise one. */
export function PaywallOffer({ reason, purchase }: PaywallOfferProps): ReactNode {
  const isWide = useIsWide();
  const { width, height, fontScale } = useWindowDimensions();
  const choice = usePlanChoice(purchase);

  const controls = <SubscribeControls choice={choice} purchase={purchase} />;

  if (isWide && width > height) {
    return (
      <ScrollPage isFullWidth>
        <View style={styles.columns}>
          <View style={styles.tileColumn}>
            <BuilderTiles />
          </View>
          <View style={styles.planColumn}>
            <PaywallHeading reason={reason} />
            <BenefitList />
            <PlanPicker choice={choice} />
            {controls}
            <View>
              <RestoreButton purchase={purchase} />
              <LegalLinks />
            </View>
          </View>
        </View>
      </ScrollPage>
    );
  }
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const checkout = (
    <View>
      {controls}
      <LegalLinks />
    </View>
  );
  return (
    <>
      <ScrollPage>
        <PaywallHeading reason={reason} />
        <BuilderTiles isCompact />
        <BenefitList />
        <PlanPicker choice={choice} />
        {!hasFooter && checkout}
        <RestoreButton purchase={purchase} />
      </ScrollPage>
      {hasFooter && <ScreenFooter>{checkout}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    width: '100%',
    maxWidth: MAX_COLUMNS_WIDTH,
    alignSelf: 'center',
    marginVertical: 'auto',
    flexDirection: 'row',
    gap: spacing.xxl,
  },
  tileColumn: { flex: 1 },
  planColumn: { flex: 1, maxWidth: size.dialogWidth, gap: spacing.lg },
});
