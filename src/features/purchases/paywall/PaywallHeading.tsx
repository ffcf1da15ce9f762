import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_PROJECT_LIMIT, type ProReason } from '../../../core/entitlement/tierRules';
import { Text } from '../../../ui';

/** The title, and one sentence on why the Paywall opened. */
export function PaywallHeading({ reason }: { readonly reason?: ProReason }): ReactNode {
  const { t } = useLingui();
  const projectLimit = FREE_PROJECT_LIMIT;
  const explanations: Record<ProReason, string> = {
    projectLimit: t`You’ve used all ${projectLimit} free projects.`,
    builders: t`Builders are part of Pro.`,
    worldExport: t`World export is part of Pro.`,
  };
  return (
    <View>
      <Text role="heading" variant="display">{t`Build more with Pro`}</Text>
      <Text color="textMuted">
        {reason ? explanations[reason] : t`The editor, 3D preview and Labs stay free.`}
      </Text>
    </View>
  );
}
