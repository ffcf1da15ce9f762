import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme/createStyles';
import { radius, shadow, spacing } from './theme/tokens';

export interface CardProps extends ViewProps {
  /** Adds the standard padding, and a gap between children. */
  readonly isPadded?: boolean;
}

export function Card({ isPadded, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.lg },
}));
