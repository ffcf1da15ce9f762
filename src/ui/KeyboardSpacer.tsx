import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

/**
 * The last child of a screen that does not scroll: as tall as the keyboard, or else the home bar.
 * It resizes in one step, because a WebView or GL view would otherwise be laid out on every frame.
 */
export function KeyboardSpacer(): ReactNode {
  const keyboardHeight = useKeyboardHeight();
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: Math.max(keyboardHeight, bottom) }} />;
}
