import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../../ui';
import { useLabLayout, type LabLayout } from './useLabLayout';

interface StepLayoutProps {
  readonly results: ReactNode;
  readonly instruction: ReactNode;
  readonly code: ReactNode;
  /** Left out while the keyboard is open. */
  readonly footer: ReactNode;
  /** When false, `code` and `footer` are hidden, and `results` fills the screen. */
  readonly isCodeVisible: boolean;
}

/** Arranges a step. `results` and `code` keep their position in the tree, so rotation does not remount them. */
export function StepLayout({
  results,
  instruction,
  code,
  footer,
  isCodeVisible,
}: StepLayoutProps): ReactNode {
  const layout = useLabLayout();
  const { hasColumns, isLarge, isKeyboardVisible } = layout;
  const hasResultsColumn = hasColumns && isLarge;
  return (
    <View style={[styles.body, hasColumns && styles.columns]}>
      <View style={[getGuideStyle(layout), !isCodeVisible && styles.fullGuide]}>
        {results}
        {!hasResultsColumn && instruction}
      </View>
      <View
        style={[
          hasColumns ? styles.sideWork : styles.bottomWork,
          isKeyboardVisible && styles.shrinking,
          !isCodeVisible && styles.hidden,
        ]}
      >
        {hasResultsColumn && <View style={styles.sideInstruction}>{instruction}</View>}
        {code}
        {!isKeyboardVisible && <View style={[styles.footer, !hasColumns && styles.margins]}>{footer}</View>}
      </View>
    </View>
  );
}

function getGuideStyle({ hasColumns, isLarge, isKeyboardVisible }: LabLayout): StyleProp<ViewStyle> {
  if (hasColumns) return styles.sideGuide;
  return [styles.topGuide, styles.margins, isKeyboardVisible && { maxHeight: isLarge ? '50%' : '30%' }];
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  margins: { paddingHorizontal: spacing.md },
  topGuide: { flexShrink: 1, gap: spacing.md },
  sideGuide: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
  fullGuide: { flexGrow: 1, paddingBottom: spacing.md },
  hidden: { display: 'none' },
  bottomWork: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  sideWork: { flex: 1.1 },
  sideInstruction: { maxHeight: '40%', marginBottom: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
