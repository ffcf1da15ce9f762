import { useHasLargeText } from './useHasLargeText';
import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

/** A rail is the tab bar turned upright. It replaces the sidebar where that would not fit its content. */
export function useTabLayout(): 'bottomBar' | 'rail' | 'sidebar' {
  const isWide = useIsWide();
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  if (!isWide) return 'bottomBar';
  return isShort || hasLargeText ? 'rail' : 'sidebar';
}
