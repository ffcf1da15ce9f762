import { createContext, use } from 'react';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  readonly colorScheme: ColorScheme;
  readonly colors: Colors;
}

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Provided once at the root. Nest it to fix the scheme of a subtree, such as controls over a 3D scene. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

const THEMES: Readonly<Record<ColorScheme, Theme>> = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
};
