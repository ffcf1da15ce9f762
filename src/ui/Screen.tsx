import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme/useTheme';

/**
 * The root of a screen: the background, inside the top and side safe areas.
 * The bottom one is left to ScrollPage or ScreenFooter, so that content can scroll beneath the home bar.
 */
export function Screen({ children }: { readonly children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
}
