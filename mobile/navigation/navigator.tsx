import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ComponentType, type ReactNode } from 'react';

import { useT } from '@/i18n';
import { useTheme } from '@/theme';

import { STACK_LAYOUT, TAB_LAYOUT } from './layouts';
import { forgetAddress, LINKING } from './linking';
import type { PageParams, StackParams, TabParams } from './routes';
import { Scene, TabScene } from './scene';
import { PAGES, TABS } from './screens';
import { useLoadAhead } from './use-load-ahead';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

// `screens.ts` has checked each screen against its own params.
type Load = () => ComponentType;

const TAB_NAMES = Object.keys(TABS) as (keyof TabParams)[];

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <TabScene turn={TAB_NAMES.indexOf(route.name)}>{children}</TabScene>
      )}
      {...TAB_LAYOUT}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={TABS[name].load as Load} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactNode {
  const t = useT();
  const { scheme, colors } = useTheme();
  useEffect(() => forgetAddress, []);
  useLoadAhead();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        {...STACK_LAYOUT}
      >
        <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => children} />
        {(Object.keys(PAGES) as (keyof PageParams)[]).map((name) => (
          <Stack.Screen key={name} name={name} getComponent={PAGES[name].load as Load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
