import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconStoreScreen } from '../features/icons';
import { IncomingFileListener } from '../features/import';
import { LearnScreen, NextLabCard } from '../features/learn';
import { ProjectIcon, ProjectsScreen } from '../features/projects';
import { ProjectMeter } from '../features/purchases';
import { SettingsScreen, UsageConsentCard } from '../features/settings';
import { useProjects } from '../features/storage';
import { useIsWide, useTabLayout } from '../ui';
import type { HomeTabRoutes } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs(): ReactNode {
  const tabLayout = useTabLayout();
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: tabLayout === 'bottomBar' ? 'bottom' : 'left' }}
        screenLayout={({ children }) => <TabInsetsProvider>{children}</TabInsetsProvider>}
        tabBar={(props) =>
          tabLayout === 'sidebar' ? (
            <Sidebar {...props} />
          ) : (
            <TabBar {...props} isRail={tabLayout === 'rail'} />
          )
        }
      >
        <Tab.Screen name="Projects" component={ProjectsTab} />
        <Tab.Screen name="Learn" getComponent={() => LearnScreen} />
        <Tab.Screen name="Icons" component={IconsTab} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
      <IncomingFileListener />
    </>
  );
}

function ProjectsTab(): ReactNode {
  const hasSidebar = useTabLayout() === 'sidebar';
  const hasProjects = useProjects().length > 0;
  const footer = (
    <>
      {hasProjects && !hasSidebar && <ProjectMeter backgroundColor="surface" />}
      <NextLabCard />
    </>
  );
  return <ProjectsScreen header={<UsageConsentCard />} footer={footer} />;
}

function IconsTab(): ReactNode {
  return <IconStoreScreen renderProjectIcon={(project) => <ProjectIcon project={project} />} />;
}

/** Removes the inset that the sidebar or the tab bar already covers. */
function TabInsetsProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const remainingInsets = useIsWide() ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
