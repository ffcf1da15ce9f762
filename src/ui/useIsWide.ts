import { useWindowDimensions } from 'react-native';
import { size, spacing } from './theme/tokens';
import { useIsShort } from './useIsShort';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideBreakpoint;
}

/** The horizontal margin between a page's content and its edges. */
export function usePageMargin(): number {
  const isShort = useIsShort();
  return useIsWide() && !isShort ? spacing.xxl : spacing.lg;
}
