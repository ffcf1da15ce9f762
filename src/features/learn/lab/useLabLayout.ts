import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useHasLargeText, useIsShort, useIsWide } from '../../../ui';

export interface LabLayout {
  /** The 3D view stands beside the code, instead of above it. */
  readonly hasColumns: boolean;
  /** A tablet's window: it fits two 3D views, even above the keyboard. */
  readonly isLarge: boolean;
  /** Height is scarce, so the instruction is set smaller and has no title. */
  readonly isCompact: boolean;
  /** Large text leaves room for either the instruction or the 3D view. */
  readonly hasResultsToggle: boolean;
  readonly isKeyboardVisible: boolean;
}

const MIN_REGULAR_HEIGHT = 700;

export function useLabLayout(): LabLayout {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasLargeText = useHasLargeText();
  const isShort = useIsShort();
  const isLarge = useIsWide() && !isShort;
  return {
    hasColumns: width > height,
    isLarge,
    isCompact: isKeyboardVisible || hasLargeText || height < MIN_REGULAR_HEIGHT,
    hasResultsToggle: hasLargeText && !isLarge,
    isKeyboardVisible,
  };
}
