import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ARTWORK, spacing, Text, useAnnouncement } from '../../ui';

const ARTWORK_HEIGHT_RATIO = 0.28;

export function SuccessHeading({ fileName }: { readonly fileName: string }): ReactNode {
  const { t } = useLingui();
  const height = useWindowDimensions().height * ARTWORK_HEIGHT_RATIO;
  const title = t`Ready to play!`;
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Image source={ARTWORK.success} alt="" contentFit="contain" style={[styles.artwork, { height }]} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="codeSmall" color="textMuted" align="center">
        {fileName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs }, artwork: { marginBottom: spacing.sm } });
