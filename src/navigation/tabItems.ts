import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import type { HomeTabRoutes } from './routes';

interface TabAppearance {
  readonly label: MessageDescriptor;
  readonly icon: LucideIcon;
}

export interface TabItem extends TabAppearance {
  readonly key: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

const TAB_APPEARANCES: Readonly<Record<keyof HomeTabRoutes, TabAppearance>> = {
  Projects: { label: msg`Projects`, icon: LayoutGrid },
  Learn: { label: msg`Learn`, icon: GraduationCap },
  Icons: { label: msg`Icons`, icon: Shapes },
  Settings: { label: msg`Settings`, icon: Settings },
};

export function getTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map((route, routeIndex) => ({
    ...TAB_APPEARANCES[route.name as keyof HomeTabRoutes],
    key: route.key,
    isSelected: routeIndex === state.index,
    onPress: () => navigation.navigate(route.name),
  }));
}
