import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_HEIGHT_ABOVE_KEYBOARD = 280;

/** False while the keyboard leaves no room for the header and the tabs, as on a phone in landscape. */
export function useHasRoomForBars(): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboardHeight === 0 || height - keyboardHeight >= MIN_HEIGHT_ABOVE_KEYBOARD;
}
