import { useWindowDimensions } from 'react-native';
import { size } from '../../../../ui';
import { MAX_FONT_SCALE } from '../../../../ui/Text';

/** The height of a completion's label and detail at the user's text size. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(size.touchTarget * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE));
}
