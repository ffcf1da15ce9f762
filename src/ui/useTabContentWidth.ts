import { useWindowDimensions } from 'react-native';
import { size } from './theme/tokens';
import { useIsWide, usePageMargin } from './useIsWide';

/** The width that the sidebar and the page margins leave to a tab's content. It ignores safe areas. */
export function useTabContentWidth(): number {
  const sidebarWidth = useIsWide() ? size.sidebarWidth : 0;
  return useWindowDimensions().width - sidebarWidth - 2 * usePageMargin();
}
