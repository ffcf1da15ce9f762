import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/Services';
import { usePreference } from '../store';
import { COLORS, ColorSchemeContext } from '../ui';

/** Applies the chosen theme, or else the device's. */
export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { appearance } = useServices();
  const [theme] = usePreference('theme');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? deviceScheme : theme;

  // The editor's keyboard, the pickers and the share sheet are drawn by the system.
  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  }, [appearance, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
