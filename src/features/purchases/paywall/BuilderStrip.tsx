import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../../ui';
import { BUILDER_SHOWCASE } from './builderShowcase';

/** Pictures of what the builders make, in one row. */
export function BuilderStrip(): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.strip}>
      {Object.entries(BUILDER_SHOWCASE).map(([kind, { title, cover }]) => (
        <Image key={kind} source={cover} accessible accessibilityLabel={t(title)} style={styles.cover} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  cover: { flex: 1, aspectRatio: 1, borderRadius: radius.control },
});
