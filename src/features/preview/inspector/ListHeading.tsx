import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../../ui';

export interface ListHeadingProps {
  readonly title: string;
  /** An identifier or a position. */
  readonly detail?: string;
}

export function ListHeading({ title, detail }: ListHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text variant="codeSmall" color="textMuted" style={styles.text}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flexShrink: 1 },
});
