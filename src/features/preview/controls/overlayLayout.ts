import type { FrameInsets } from '../camera/frameBoxes';
import type { Viewport } from '../camera/orbitCamera';

/** `landscape` is short and wide, as on a turned phone. `compact` is short and narrow, as above a keyboard. */
export type OverlayLayout = 'tall' | 'landscape' | 'compact';

/** The width, in points, of the timeline in the landscape layout. */
export const CORNER_STACK_WIDTH = 320;

const MIN_TALL_HEIGHT = 520;
const MIN_LANDSCAPE_WIDTH = 600;

const INSETS: Readonly<Record<OverlayLayout, FrameInsets>> = {
  tall: { top: 56, bottom: 72 },
  landscape: { top: 32, left: CORNER_STACK_WIDTH - 60 },
  compact: { top: 32, bottom: 56 },
};

export function getOverlayLayout(viewport: Viewport | undefined): OverlayLayout {
  if (viewport === undefined || viewport.height >= MIN_TALL_HEIGHT) return 'tall';
  return viewport.width >= MIN_LANDSCAPE_WIDTH ? 'landscape' : 'compact';
}

export function getOverlayInsets(viewport: Viewport): FrameInsets {
  return INSETS[getOverlayLayout(viewport)];
}
