import type { ReactNode } from 'react';
import { FormattedText, type FormattedTextProps } from './FormattedText';

const MAX_HUD_FONT_SCALE = 1.3;

/** The game's own text. It lies over the build, so it grows less than the controls do. */
export function HudText(props: FormattedTextProps): ReactNode {
  return <FormattedText maxFontSizeMultiplier={MAX_HUD_FONT_SCALE} {...props} />;
}
