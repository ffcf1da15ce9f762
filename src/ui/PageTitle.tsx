import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { size, spacing } from './theme/tokens';
import { usePageMargin } from './usePageMargin';

export interface PageTitleProps {
  readonly title: string;
  /** The trailing actions. They wrap below a long title. */
  readonly children?: ReactNode;
}

/** The large title at the top of a tab's scrolling content. */
export function PageTitle({ title, children }: PageTitleProps): ReactNode {
  return (
    <View style={[styles.row, { paddingTop: usePageMargin() }]}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The title takes the spare width, so the actions grow only in a row of their own.
  title: { flexGrow: 1000, flexShrink: 1 },
  actions: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
});
