import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter, size, spacing, useHasLargeText, useIsWide } from '../../../ui';

interface BuilderLayoutProps {
  readonly preview: ReactNode;
  /** The share of the window's height that the preview takes on a phone in portrait. */
  readonly previewHeightRatio?: number;
  /** Pinned below the fields. */
  readonly action: ReactNode;
  readonly children: ReactNode;
}

const DEFAULT_PREVIEW_HEIGHT_RATIO = 0.36;
const TABLET_PREVIEW_HEIGHT_RATIO = 0.38;
const LARGE_TEXT_PREVIEW_HEIGHT_RATIO = 0.22;

/** Fits a chest's nine slots at 44 points each, with their frame and the margins. */
export const SIDE_FORM_WIDTH = 444;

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
  const phoneRatio = useHasLargeText() ? LARGE_TEXT_PREVIEW_HEIGHT_RATIO : previewHeightRatio;
  const previewHeight = Math.round(height * (useIsWide() ? TABLET_PREVIEW_HEIGHT_RATIO : phoneRatio));
  return (
    <View
      style={[styles.layout, isLandscape && [styles.row, { paddingBottom: Math.max(bottom, spacing.md) }]]}
    >
      {/* The keyboard clips the preview instead of resizing it, which would recreate its GL context. */}
      <View
        style={isLandscape ? styles.sidePreview : [styles.topPreview, isKeyboardVisible && styles.collapsed]}
      >
        <View style={isLandscape ? styles.layout : { height: previewHeight }}>{preview}</View>
      </View>
      <View style={isLandscape ? styles.sideForm : styles.layout}>
        <KeyboardAwareScrollView
          bottomOffset={spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}
        >
          <View style={styles.fields}>{children}</View>
        </KeyboardAwareScrollView>
        {isLandscape ? (
          <View style={[styles.action, styles.sideAction]}>{action}</View>
        ) : (
          <ScreenFooter>
            <View style={styles.action}>{action}</View>
          </ScreenFooter>
        )}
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
  sideForm: { width: SIDE_FORM_WIDTH },
  page: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  fields: { width: '100%', maxWidth: size.formWidth, gap: spacing.lg },
  action: { gap: spacing.sm },
  sideAction: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
