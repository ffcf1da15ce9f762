import { useWindowDimensions } from 'react-native';
import { useKeyboardHeight } from '../../../ui';

const MIN_HEIGHT_ABOVE_KEYBOARD = 280;

/** False while the keyboard leaves no room for the header and the tabs, as on a phone in landscape. */
export function useAreBarsVisible(): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight === 0 || height - keyboardHeight >= MIN_HEIGHT_ABOVE_KEYBOARD;
}
