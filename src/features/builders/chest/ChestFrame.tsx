import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CHEST_COLORS, radius, spacing } from '../../../ui';
import { SIDE_FORM_WIDTH } from '../form/BuilderLayout';

/** The wood around the slots. On a phone it extends into the page margins, so that slots fit a thumb. */
export function ChestFrame({ children }: { readonly children: ReactNode }): ReactNode {
  const isFullWidth = useWindowDimensions().width < SIDE_FORM_WIDTH;
  return <View style={[styles.frame, isFullWidth ? styles.fullWidth : styles.inset]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    paddingVertical: spacing.sm,
    borderBottomWidth: spacing.xs,
    borderColor: CHEST_COLORS.edge,
    backgroundColor: CHEST_COLORS.wood,
  },
  fullWidth: { marginHorizontal: -spacing.lg },
  inset: { paddingHorizontal: spacing.sm, borderRadius: radius.card },
});
