import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../ui';

interface BuilderLayoutProps {
  readonly preview: ReactNode;
  /** The share of the window's height that the preview takes in portrait. */
  readonly previewHeightRatio?: number;
  /** Pinned below the fields. */
  readonly action: ReactNode;
  readonly children: ReactNode;
}

const DEFAULT_PREVIEW_HEIGHT_RATIO = 0.36;
const MAX_FORM_WIDTH = 420;

/** Keeps the preview in view: beside the scrolling fields in landscape, and above them in portrait. */
export function BuilderLayout({
  preview,
  previewHeightRatio = DEFAULT_PREVIEW_HEIGHT_RATIO,
  action,
  children,
}: BuilderLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLandscape = width > height;
  const previewHeight = Math.round(height * previewHeightRatio);
  return (
    <View style={[styles.layout, isLandscape && styles.row, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      {/* The keyboard clips the preview instead of resizing it, which would recreate its GL context. */}
      <View
        style={isLandscape ? styles.sidePreview : [styles.topPreview, isKeyboardVisible && styles.collapsed]}
      >
        <View style={isLandscape ? styles.layout : { height: previewHeight }}>{preview}</View>
      </View>
      <View style={[styles.layout, isLandscape && styles.sideForm]}>
        <KeyboardAwareScrollView
          bottomOffset={spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
        >
          {children}
        </KeyboardAwareScrollView>
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePreview: { flex: 1, paddingLeft: spacing.lg },
  topPreview: { paddingHorizontal: spacing.lg, marginBottom: spacing.md, overflow: 'hidden' },
  collapsed: { height: 0, marginBottom: 0 },
  sideForm: { maxWidth: MAX_FORM_WIDTH },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  action: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
