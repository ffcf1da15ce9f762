import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/Services';
import { size, spacing, Text, Touchable, useToast } from '../../../ui';

/** Opens the terms of use or the privacy policy in the browser. */
export function LegalLinks(): ReactNode {
  const { t } = useLingui();
  const { legalUrls } = useServices();
  const showToast = useToast();
  const links = [
    { label: t`Terms of use`, url: legalUrls.terms },
    { label: t`Privacy policy`, url: legalUrls.privacy },
  ];

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast({ tone: 'error', message: t`Couldn’t open ${url}` }));
  }

  return (
    <View style={styles.row}>
      {links.map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => openLink(url)} style={styles.link}>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: size.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
