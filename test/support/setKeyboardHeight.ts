import { useKeyboardState } from 'react-native-keyboard-controller';

/** Applies from the next render. A height of 0 hides the keyboard. */
export function setKeyboardHeight(height) {
  (useKeyboardState as jest.Mock).mockImplementation((select) => select({ isVisible: height > 0, height }));
}
