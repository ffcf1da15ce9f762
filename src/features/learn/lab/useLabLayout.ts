import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsWide } from '../../../ui';

export interface LabLayout {
  /** The instruction and the 3D view stand beside the code. */
  readonly hasColumns: boolean;
  /** A small phone, or any phone in landscape. */
  readonly isShort: boolean;
  readonly isKeyboardVisible: boolean;
}

const SHORT_WINDOW_HEIGHT = 600;

export function useLabLayout(): LabLayout {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasColumns = useIsWide() || width > height;
  return { hasColumns, isKeyboardVisible, isShort: height < SHORT_WINDOW_HEIGHT };
}
