import { useWindowDimensions } from 'react-native';
import { clampValue } from '../../../../core/math/clampValue';
import { size } from '../../../../ui';
import { MAX_FONT_SCALE } from '../../../../ui/Text';

/** The height of a completion's label and detail at the user's text size. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(size.touchTarget * clampValue(fontScale, 1, MAX_FONT_SCALE));
}
