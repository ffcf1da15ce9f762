import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { WindowInsetsContext } from './overlay/WindowInsetsContext';
import { size } from './theme/tokens';
import { usePageMargin } from './usePageMargin';
import { useTabLayout } from './useTabLayout';

const TAB_LAYOUT_WIDTHS = { bottomBar: 0, rail: size.railWidth, sidebar: size.sidebarWidth };

/** The width that the safe areas, the tabs and the page margins leave to a tab's content. */
export function useTabContentWidth(): number {
  const { left, right } = use(WindowInsetsContext);
  return useWindowDimensions().width - left - right - TAB_LAYOUT_WIDTHS[useTabLayout()] - 2 * usePageMargin();
}
