import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import type { ProReason } from '../../../core/entitlement/tierRules';
import type { ScreenProps } from '../../../navigation/routes';
import { ARTWORK, Screen, ScreenHeader } from '../../../ui';
import { useRecordEvent } from '../../telemetry';
import { usePurchase } from '../checkout/usePurchase';
import { describeSubscription } from '../entitlement/describeSubscription';
import { useEntitlement } from '../entitlement/useEntitlement';
import { PaywallOffer } from './PaywallOffer';
import { PaywallOutcome } from './PaywallOutcome';

const PRODUCT_NAME = 'Command Editor Pro';

/** Leaving this screen, by any means, settles the gate that opened it. */
export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const recordEvent = useRecordEvent();
  useEffect(() => recordEvent({ name: 'paywall_shown' }), [recordEvent]);
  return (
    <Screen>
      <ScreenHeader title={PRODUCT_NAME} isModal onBack={navigation.goBack} />
      <PaywallContent reason={route.params?.reason} onContinue={navigation.goBack} />
    </Screen>
  );
}

interface PaywallContentProps {
  readonly reason?: ProReason;
  readonly onContinue: () => void;
}

function PaywallContent({ reason, onContinue }: PaywallContentProps): ReactNode {
  const { t, i18n } = useLingui();
  const { subscription } = useEntitlement();
  const purchase = usePurchase();

  if (subscription) {
    return (
      <PaywallOutcome
        artwork={ARTWORK.success}
        title={t`You have Pro`}
        description={describeSubscription(i18n, subscription)}
        onContinue={onContinue}
      />
    );
  }
  if (purchase.status === 'pending') {
    return (
      <PaywallOutcome
        artwork={ARTWORK.locked}
        title={t`Waiting for approval`}
        description={t`Your purchase unlocks as soon as a parent approves it or the payment arrives.`}
        onContinue={onContinue}
      />
    );
  }
  return <PaywallOffer reason={reason} purchase={purchase} />;
}
