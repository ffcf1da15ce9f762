import { useWindowDimensions } from 'react-native';
import { useHasLargeText, useIsShort, useIsWide } from '../../../ui';

const MIN_SIDEBAR_WINDOW_WIDTH = 1000;

export interface WorkspaceLayoutFlags {
  /** Otherwise the file tree is a drawer. */
  readonly hasSidebar: boolean;
  /** Otherwise the preview is its own screen, as on a phone in either orientation. */
  readonly hasInlinePreview: boolean;
}

export function useWorkspaceLayout(): WorkspaceLayoutFlags {
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  return {
    hasSidebar: width >= MIN_SIDEBAR_WINDOW_WIDTH && !hasLargeText,
    hasInlinePreview: isWide && !isShort,
  };
}
