import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ProReason } from '../../../core/entitlement/tierRules';
import { ScreenFooter, ScrollPage, size, spacing, useIsShort, useIsWide } from '../../../ui';
import { LegalLinks } from '../checkout/LegalLinks';
import { RestoreButton } from '../checkout/RestoreButton';
import type { Purchase } from '../checkout/usePurchase';
import { BenefitList } from './BenefitList';
import { BuilderStrip } from './BuilderStrip';
import { BuilderTiles } from './BuilderTiles';
import { PaywallHeading } from './PaywallHeading';
import { PlanPicker } from './PlanPicker';
import { SubscribeControls } from './SubscribeControls';
import { usePlanChoice, type PlanChoice } from './usePlanChoice';

const MAX_COLUMNS_WIDTH = 1040;
/** In a shorter window, measured at the user's text size, a pinned footer would hide too much of the page. */
const MIN_HEIGHT_FOR_FOOTER = 600;
/** In a shorter window, the tiles and benefits would push the prices out of view. */
const MIN_HEIGHT_FOR_TILES = 800;

interface PaywallOfferProps {
  readonly reason?: ProReason;
  readonly purchase: Purchase;
}

interface OfferLayoutProps extends PaywallOfferProps {
  readonly choice: PlanChoice;
}

/** What Pro includes and what it costs. */
export function PaywallOffer(props: PaywallOfferProps): ReactNode {
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const choice = usePlanChoice(props.purchase);
  if (isWide && width > height) return <TwoColumnOffer {...props} choice={choice} />;
  return <OneColumnOffer {...props} choice={choice} />;
}

function TwoColumnOffer({ reason, purchase, choice }: OfferLayoutProps): ReactNode {
  const isShort = useIsShort();
  const introduction = (
    <>
      <PaywallHeading reason={reason} />
      {isShort && <BuilderStrip />}
      <BenefitList />
    </>
  );
  return (
    <ScrollPage isFullWidth>
      <View style={styles.columns}>
        <View style={styles.column}>{isShort ? introduction : <BuilderTiles />}</View>
        <View style={[styles.column, styles.planColumn]}>
          {!isShort && introduction}
          <PlanPicker choice={choice} />
          <SubscribeControls choice={choice} purchase={purchase} />
          <View>
            <RestoreButton purchase={purchase} />
            <LegalLinks />
          </View>
        </View>
      </View>
    </ScrollPage>
  );
}

function OneColumnOffer({ reason, purchase, choice }: OfferLayoutProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const hasTiles = height / fontScale >= MIN_HEIGHT_FOR_TILES;
  const checkout = (
    <View>
      <SubscribeControls choice={choice} purchase={purchase} />
      <LegalLinks />
    </View>
  );
  return (
    <>
      <ScrollPage>
        <PaywallHeading reason={reason} />
        {hasTiles ? <BuilderTiles isCompact /> : <BuilderStrip />}
        {hasTiles && <BenefitList />}
        <PlanPicker choice={choice} />
        {!hasFooter && checkout}
        {!hasTiles && <BenefitList />}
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
  column: { flex: 1, gap: spacing.lg },
  planColumn: { maxWidth: size.dialogWidth },
});
