import { useLingui } from '@lingui/react/macro';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider, ListRow, Section, spacing, useTheme, useToast } from '../../ui';
import { PurchaseNotice, useEntitlement, useEntitlementManager, usePurchase } from '../purchases';
import { PlanSummary } from './PlanSummary';

export function SubscriptionSection(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const showToast = useToast();
  const manager = useEntitlementManager();
  const { subscription } = useEntitlement();
  const purchase = usePurchase();

  function openSubscriptionManagement(): void {
    manager
      .openSubscriptionManagement()
      .catch(() => showToast({ tone: 'error', message: t`Can’t reach the store` }));
  }

  return (
    <View style={styles.container}>
      <Section title={t`Subscription`}>
        <PlanSummary subscription={subscription} />
        <Divider />
        {subscription && (
          <>
            <ListRow
              icon={CreditCard}
              title={t`Change or cancel`}
              hasChevron
              onPress={openSubscriptionManagement}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon={RotateCcw}
          title={t`Restore purchases`}
          isDisabled={purchase.isBusy}
          trailing={purchase.isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
          onPress={purchase.restorePurchases}
        />
      </Section>
      <PurchaseNotice purchase={purchase} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
