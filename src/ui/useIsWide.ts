import { useWindowDimensions } from 'react-native';
import { size, spacing } from './theme/tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideBreakpoint;
}

/** The horizontal margin between a page's content and its edges. */
export function usePageMargin(): number {
  return useIsWide() ? spacing.xxl : spacing.lg;
}
