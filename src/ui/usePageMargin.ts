import { spacing } from './theme/tokens';
import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

/** The horizontal margin between a page's content and its edges. */
export function usePageMargin(): number {
  const isShort = useIsShort();
  return useIsWide() && !isShort ? spacing.xxl : spacing.lg;
}
