import type { ColorName } from './theme/colors';

export type ButtonVariant =
  'primary' | 'secondary' | 'tonal' | 'surface' | 'ghost' | 'link' | 'destructive' | 'overlay';

export const BUTTON_COLORS: Readonly<
  Record<ButtonVariant, { background?: ColorName; foreground: ColorName }>
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  tonal: { background: 'accentSurface', foreground: 'accent' },
  surface: { background: 'surface', foreground: 'text' },
  ghost: { foreground: 'text' },
  link: { foreground: 'accent' },
  destructive: { background: 'errorSurface', foreground: 'error' },
  overlay: { background: 'overlay', foreground: 'onOverlay' },
};
