import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StateArtwork } from './StateArtwork';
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

/** An empty, offline, locked, denied or failed state. */
export function EmptyState({ artwork, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {artwork !== undefined && <StateArtwork source={artwork} />}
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
    marginHorizontal: 'auto',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
