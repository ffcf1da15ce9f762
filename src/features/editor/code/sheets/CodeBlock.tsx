import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../../../ui';

export function CodeBlock({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.block}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  block: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
