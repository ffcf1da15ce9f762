import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { ColorScheme } from './colors';
import { useTheme, type Theme } from './useTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the styles of the current theme. Each theme's styles are built once. */
export function createStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = new Map<ColorScheme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByScheme.get(theme.colorScheme) ?? buildStyles(theme);
    stylesByScheme.set(theme.colorScheme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
