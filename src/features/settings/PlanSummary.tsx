import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubscriptionClaims } from '../../core/entitlement/entitlementClaims';
import { useRootNavigation } from '../../navigation/routes';
import { ARTWORK, Badge, Button, spacing, Text, useHasLargeText } from '../../ui';
import { describeSubscription, PLAN_NAMES } from '../purchases';

const ARTWORK_SIZE = 112;

/** The current plan: what happens to a subscription next, or else the way to the Paywall. */
export function PlanSummary({ subscription }: { readonly subscription?: SubscriptionClaims }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.summary}>
      <View style={styles.details}>
        {subscription ? <ProDetails subscription={subscription} /> : <FreeDetails />}
      </View>
      {!hasLargeText && (
        <Image
          source={subscription ? ARTWORK.success : ARTWORK.emptyProjects}
          alt=""
          contentFit="contain"
          style={styles.artwork}
        />
      )}
    </View>
  );
}

function ProDetails({ subscription }: { readonly subscription: SubscriptionClaims }): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <>
      <View style={styles.titleRow}>
        <Text variant="title">{t`You have Pro`}</Text>
        <Badge tone="accent">{t(PLAN_NAMES[subscription.plan])}</Badge>
      </View>
      <Text variant="bodySmall" color={subscription.isInGracePeriod ? 'warning' : 'textMuted'}>
        {describeSubscription(i18n, subscription)}
      </Text>
    </>
  );
}

function FreeDetails(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <>
      <Text variant="title">{t`Free plan`}</Text>
      <Text variant="bodySmall" color="textMuted">
        {t`Pro adds builders, world export and unlimited projects.`}
      </Text>
      <Button variant="tonal" onPress={() => navigation.navigate('Paywall')} style={styles.button}>
        {t`See Pro`}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  artwork: { width: ARTWORK_SIZE, aspectRatio: 6 / 5 },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
