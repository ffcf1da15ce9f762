import { useWindowDimensions } from 'react-native';
import { size } from './theme/tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideBreakpoint;
}
