import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FailureBoundary } from '../app/FailureBoundary';
import { BuilderScreen, BuildersScreen } from '../features/builders';
import { ExportScreen } from '../features/export';
import { ImportScreen } from '../features/import';
import { EditorScreen } from '../features/editor';
import { LabScreen } from '../features/learn';
import { EveryTickScreen, ManifestScreen } from '../features/manifest';
import { PreviewScreen } from '../features/preview';
import { ProjectCover, RecentlyDeletedScreen, WizardScreen } from '../features/projects';
import { PaywallScreen } from '../features/purchases';
import { LicensesScreen, SupportScreen } from '../features/settings';
import { useTheme, type Theme } from '../ui';
import { HomeTabs } from './HomeTabs';
import type { RootStackRoutes, ScreenProps } from './routes';

const Stack = createNativeStackNavigator<RootStackRoutes>();

/** iOS 26 swipes back from anywhere by default, which would compete with orbiting and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** With `getComponent`, a screen's modules are evaluated when it first opens. */
export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ navigation, route, children }) => (
          <FailureBoundary onBack={route.name === 'Home' ? undefined : navigation.goBack}>
            {children}
          </FailureBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Wizard" getComponent={() => WizardScreen} />
        <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
        <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
        <Stack.Screen name="Manifest" getComponent={() => ManifestScreen} />
        <Stack.Screen name="EveryTick" getComponent={() => EveryTickScreen} />
        <Stack.Screen name="Preview" getComponent={() => PreviewScreen} />
        <Stack.Screen name="Builders" getComponent={() => BuildersScreen} />
        <Stack.Screen name="Builder" getComponent={() => BuilderScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Lab" getComponent={() => LabScreen} />
        <Stack.Screen name="Export" component={ExportRoute} />
        {/* Not a modal: the resumed action may open a picker, which iOS refuses while a modal closes. */}
        <Stack.Screen
          name="Paywall"
          getComponent={() => PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Support" getComponent={() => SupportScreen} />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function ExportRoute(props: ScreenProps<'Export'>): ReactNode {
  return <ExportScreen {...props} renderProjectCover={(project) => <ProjectCover project={project} />} />;
}

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const { accent, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: error },
  };
}
