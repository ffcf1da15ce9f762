import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './theme/createStyles';
import { size, spacing } from './theme/tokens';
import { useIsShort } from './useIsShort';

/** The screen's main actions, pinned above the home bar. In a short window they share one row. */
export function ScreenFooter({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isShort = useIsShort();
  const { bottom, left, right } = useSafeAreaInsets();
  // The surface reaches the window's edges, past the padding of Screen.
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left + spacing.lg,
    paddingRight: right + spacing.lg,
    paddingBottom: Math.max(bottom, spacing.md),
  };
  return (
    <View style={[styles.footer, insetStyle]}>
      <View style={isShort ? styles.row : styles.column}>
        {Children.map(children, (child) => child && <View style={isShort && styles.cell}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
}));
