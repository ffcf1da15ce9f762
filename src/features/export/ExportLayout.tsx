import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollPage, size, spacing, useIsShort, useIsWide } from '../../ui';

interface ExportLayoutProps {
  readonly summary: ReactNode;
  readonly checklist: ReactNode;
  readonly formatPicker: ReactNode;
}

/** Two columns on a wide landscape window, and otherwise one. */
export function ExportLayout({ summary, checklist, formatPicker }: ExportLayoutProps): ReactNode {
  const isWide = useIsWide();
  const isShort = useIsShort();
  const { width, height } = useWindowDimensions();
  if (isWide && width > height) {
    return (
      <ScrollPage isFullWidth>
        <View style={styles.columns}>
          <View style={styles.column}>
            {summary}
            {isShort && formatPicker}
          </View>
          <View style={styles.column}>
            {checklist}
            {!isShort && formatPicker}
          </View>
        </View>
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
      {summary}
      {checklist}
      {formatPicker}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  column: { flex: 1, maxWidth: size.sheetWidth, gap: spacing.lg },
});
