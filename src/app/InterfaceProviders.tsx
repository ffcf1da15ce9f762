import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, WindowInsetsContext } from '../ui';
import { LocaleProvider } from './LocaleProvider';
import { ThemeProvider } from './ThemeProvider';

/** Everything that the components in src/ui need above them. */
export function InterfaceProviders({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <WindowInsetsContext value={useSafeAreaInsets()}>
          <ThemeProvider>
            <LocaleProvider>
              <ToastProvider>{children}</ToastProvider>
            </LocaleProvider>
          </ThemeProvider>
        </WindowInsetsContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
