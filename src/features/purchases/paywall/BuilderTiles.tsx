import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, createStyles, radius, spacing, Text } from '../../../ui';
import { BUILDER_SHOWCASE } from './builderShowcase';

/** Pictures of what the builders make, in two rows. Compact tiles carry only a title. */
export function BuilderTiles({ isCompact }: { readonly isCompact?: boolean }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.grid, isCompact && styles.compactGrid]}>
      {Object.entries(BUILDER_SHOWCASE).map(([kind, { title, description, cover }]) => (
        <Card key={kind} style={styles.tile}>
          <Image source={cover} alt="" style={isCompact ? styles.compactCover : styles.cover} />
          {isCompact ? (
            <View style={styles.overlayLabel}>
              <Text variant="tab" color="onOverlay">
                {t(title)}
              </Text>
            </View>
          ) : (
            <View style={styles.caption}>
              <Text variant="label">{t(title)}</Text>
              <Text variant="caption" color="textMuted">
                {t(description)}
              </Text>
            </View>
          )}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  compactGrid: { gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
  cover: { width: '100%', aspectRatio: 5 / 4 },
  compactCover: { width: '100%', aspectRatio: 16 / 9 },
  caption: { gap: spacing.xxs, padding: spacing.md },
  overlayLabel: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.overlay,
  },
}));
