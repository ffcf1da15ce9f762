import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_PROJECT_LIMIT } from '../../../core/entitlement/tierRules';
import { useRootNavigation } from '../../../navigation/routes';
import { ProgressBar, radius, spacing, Text, Touchable, useTheme, type ColorName } from '../../../ui';
import { useProjects } from '../../storage';
import { useVerifiedEntitlement } from '../entitlement/useEntitlement';

/** Shows how many free projects are in use, and leads to the Paywall. With Pro it renders nothing. */
export function ProjectMeter({ backgroundColor }: { readonly backgroundColor: ColorName }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const entitlement = useVerifiedEntitlement();
  const projectLimit = FREE_PROJECT_LIMIT;
  const projectCount = Math.min(useProjects().length, projectLimit);
  if (!entitlement || entitlement.pro) return null;

  const usageLabel = t`${projectCount} of ${projectLimit} free projects`;
  return (
    <Touchable
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.meter, { backgroundColor: colors[backgroundColor] }]}
    >
      <Text variant="captionStrong">{usageLabel}</Text>
      <View aria-hidden>
        <ProgressBar label={usageLabel} progress={projectCount / projectLimit} segmentCount={projectLimit} />
      </View>
      <Text variant="captionStrong" color="accent">{t`See Pro`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
});
