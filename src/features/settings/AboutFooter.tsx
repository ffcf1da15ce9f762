import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARTWORK, size, spacing, Text } from '../../ui';
import { LegalLinks } from '../purchases';

/** Mojang's usage guidelines prescribe this exact wording, so it is not translated. */
const DISCLAIMER =
  'NOT AN OFFICIAL MINECRAFT PRODUCT. NOT APPROVED BY OR ASSOCIATED WITH MOJANG OR MICROSOFT.';

export function AboutFooter(): ReactNode {
  const { t } = useLingui();
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.footer}>
      <Image source={ARTWORK.logo} alt="" contentFit="contain" style={styles.logo} />
      <View>
        <Text variant="label" align="center">{t`Command Editor for Minecraft`}</Text>
        {version !== undefined && (
          <Text variant="caption" color="textMuted" align="center">{t`Version ${version}`}</Text>
        )}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t`This app is independent. It doesn’t come from the makers of Minecraft.`}
      </Text>
      <Text variant="tab" color="textMuted" align="center" accessibilityLanguage="en">
        {DISCLAIMER}
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: size.dialogWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  logo: { width: spacing.xxxl, height: spacing.xxxl, alignSelf: 'center' },
});
