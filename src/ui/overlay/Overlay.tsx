import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';
import type { OverlayTransition } from './useOverlayTransition';

interface OverlayProps {
  readonly label: string;
  readonly transition: OverlayTransition;
  readonly onClose: () => void;
  /** Positions the panel in the area above the keyboard. */
  readonly layoutStyle: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The modal layer of sheets and drawers. Android's back button and a tap on the scrim close it. */
export function Overlay({
  label,
  transition: { isPresented, progress },
  onClose,
  layoutStyle,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View onAccessibilityEscape={onClose} style={[styles.fill, layoutStyle]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dismissArea: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
