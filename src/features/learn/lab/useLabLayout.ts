import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsWide } from '../../../ui';

export interface LabLayout {
  /** The instruction and the 3D view stand beside the code. */
  readonly hasColumns: boolean;
  /** There is no room for the 3D view. */
  readonly isShort: boolean;
  readonly isKeyboardVisible: boolean;
}

const MIN_HEIGHT_WITH_SCENE = 600;

export function useLabLayout(): LabLayout {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasColumns = useIsWide() || width > height;
  return { hasColumns, isKeyboardVisible, isShort: isKeyboardVisible || height < MIN_HEIGHT_WITH_SCENE };
}
