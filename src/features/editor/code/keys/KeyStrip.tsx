import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, spacing } from '../../../../ui';

interface KeyStripProps {
  /** The accessibility label. */
  readonly label: string;
  readonly leadingKey: ReactNode;
  readonly trailingKey?: ReactNode;
  readonly children: ReactNode;
}

/** A scrolling row of keys between two pinned ones. */
export function KeyStrip({ label, leadingKey, trailingKey, children }: KeyStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} style={styles.strip}>
      {leadingKey}
      <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
        {children}
      </ScrollView>
      {trailingKey !== undefined && <View style={styles.trailingKey}>{trailingKey}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', padding: spacing.xxs, backgroundColor: colors.background },
  trailingKey: { marginLeft: spacing.xxs },
}));
