import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { spacing } from './theme/tokens';

export interface SectionProps {
  readonly title: string;
  readonly footnote?: string;
  /** True for form fields, false for rows. */
  readonly isPadded?: boolean;
  readonly children: ReactNode;
}

/** A titled card of rows or form fields. */
export function Section({ title, footnote, isPadded, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.caption}>
        {title}
      </Text>
      <Card isPadded={isPadded}>{children}</Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
