import { useWindowDimensions } from 'react-native';
import { size } from './theme/tokens';

/** Whether the window is as short as a phone in landscape. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < size.shortBreakpoint;
}
