import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from './theme/tokens';
import { usePageMargin } from './usePageMargin';

export interface ScrollPageProps {
  readonly children: ReactNode;
  /** By default the content is centred at a readable width. */
  readonly isFullWidth?: boolean;
}

/** Scrolling page content with margins. It keeps the focused field and its error above the keyboard. */
export function ScrollPage({ children, isFullWidth }: ScrollPageProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = usePageMargin();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingBottom: bottom + spacing.xl }}
    >
      <View style={[styles.content, !isFullWidth && styles.readableWidth]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: spacing.lg },
  readableWidth: { maxWidth: size.formWidth },
});
