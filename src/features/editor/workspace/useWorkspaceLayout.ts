import { useWindowDimensions } from 'react-native';
import { useHasLargeText, useIsWide } from '../../../ui';

const MIN_SIDEBAR_WINDOW_WIDTH = 1000;
const MIN_PREVIEW_WINDOW_HEIGHT = 500;

export interface WorkspaceLayoutFlags {
  /** Otherwise the file tree is a drawer. */
  readonly hasSidebar: boolean;
  /** Otherwise the preview is its own screen, as on a phone in either orientation. */
  readonly hasInlinePreview: boolean;
}

export function useWorkspaceLayout(): WorkspaceLayoutFlags {
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return {
    hasSidebar: width >= MIN_SIDEBAR_WINDOW_WIDTH && !hasLargeText,
    hasInlinePreview: useIsWide() && height >= MIN_PREVIEW_WINDOW_HEIGHT,
  };
}
