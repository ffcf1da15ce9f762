import type { ColorName } from './colors';

export type Tone = 'neutral' | 'accent' | 'warning' | 'error';

export const TONE_COLORS: Readonly<Record<Tone, { background: ColorName; foreground: ColorName }>> = {
  neutral: { background: 'surfaceRaised', foreground: 'textMuted' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'errorSurface', foreground: 'error' },
};
