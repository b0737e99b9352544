import type { ReactNode } from 'react';
import { usePreferences } from '../data/preferences.ts';
import { HomeScreen } from '../features/home/home-screen.tsx';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen.tsx';
import type { Routes, TabRoutes } from '../navigation/routes.ts';
import { createStack, createTabs } from '../platform/navigators';
import { FailureBoundary, LazyScreen } from './lazy-screen.tsx';
import { STACK_SCREENS, TAB_SCREENS } from './screens.ts';
import { TabBar } from './tab-bar.tsx';

const Stack = createStack<Routes>();
const Tab = createTabs<TabRoutes>();

/** Onboarding takes only Home's place, so that a link opens its own screen even on first launch. */
function FirstScreen(): ReactNode {
  return <FailureBoundary>{usePreferences().onboarded ? <HomeScreen /> : <OnboardingScreen />}</FailureBoundary>;
}

function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={FirstScreen} />
      {Object.entries(TAB_SCREENS).map(([name, loader]) => (
        <Tab.Screen key={name} name={name as keyof TabRoutes}>
          {({ route }) => <LazyScreen loader={loader} route={route} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries(STACK_SCREENS).map(([name, loader]) => (
        <Stack.Screen key={name} name={name as keyof Routes}>
          {({ route }) => <LazyScreen loader={loader} route={route} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
