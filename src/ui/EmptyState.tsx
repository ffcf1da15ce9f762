import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { size, spacing } from './theme/tokens';

export interface EmptyStateProps {
  /** An image from `artwork.ts`. */
  readonly artwork?: number;
  readonly title: string;
  readonly description?: string;
  /** The next actions. */
  readonly children?: ReactNode;
}

const MAX_ARTWORK_HEIGHT = 220;

/** An empty, offline, locked, denied or failed state. */
export function EmptyState({ artwork, title, description, children }: EmptyStateProps): ReactNode {
  const artworkHeight = Math.min(MAX_ARTWORK_HEIGHT, useWindowDimensions().height / 4);
  return (
    <View style={styles.container}>
      {artwork !== undefined && (
        <Image
          source={artwork}
          alt=""
          contentFit="contain"
          style={[styles.artwork, { height: artworkHeight }]}
        />
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textMuted" align="center">
          {description}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  artwork: { width: '100%', marginBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
