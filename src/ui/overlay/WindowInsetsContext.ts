import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** The window's own safe area. An overlay covers the tab bar, so the insets of its screen do not apply. */
export const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });
