import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {createContext, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {navigationRef} from '../contexts/navigationRef';
import {useLook} from '../contexts/ThemeContext';
import {useHasPlan} from '../hooks/launch';
import {accountRoutes} from '../screens/account/routes';
import {assistantRoutes} from '../screens/assistant/routes';
import {cycleRoutes} from '../screens/cycle/routes';
import {exportRoutes} from '../screens/export/routes';
import {focusRoutes} from '../screens/focus/routes';
import {goalsRoutes} from '../screens/goals/routes';
import {hearingRoutes} from '../screens/hearing/routes';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {logRoutes} from '../screens/log/routes';
import {mealsRoutes} from '../screens/meals/routes';
import {notificationsRoutes} from '../screens/notifications/routes';
import {onboardingRoutes} from '../screens/onboarding/routes';
import {planRoutes} from '../screens/plan/routes';
import {reportsRoutes} from '../screens/reports/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {todayRoutes} from '../screens/today/routes';
import {workoutsRoutes} from '../screens/workouts/routes';
import {guardScreen} from './guardScreen';
import {Tabs} from './Tabs';

const HasPlanContext = createContext(false);
const useIsOnboarded = (): boolean => useContext(HasPlanContext);
const useIsOnboarding = (): boolean => !useContext(HasPlanContext);

const RootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  screenLayout: guardScreen,
  groups: {
    Onboarding: {if: useIsOnboarding, screens: onboardingRoutes},
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...todayRoutes,
        ...focusRoutes,
        ...goalsRoutes,
        ...reportsRoutes,
        ...exportRoutes,
        ...workoutsRoutes,
        ...planRoutes,
        ...logRoutes,
        ...mealsRoutes,
        ...cycleRoutes,
        ...hearingRoutes,
        ...assistantRoutes,
        ...settingsRoutes,
        ...notificationsRoutes,
        ...accountRoutes,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const StaticNavigation = createStaticNavigation(RootStack);

// Only screens that name a path can be linked to, and each opens over the tabs.
const LINKING = {
  enabled: true,
  prefixes: ['daykeel://'],
  config: {initialRouteName: 'Tabs'},
};

export function Navigation(): ReactElement {
  const {t} = useTranslation();
  const {scheme} = useLook();
  const hasPlan = useHasPlan();
  if (hasPlan === undefined) {
    return <LaunchScreen />;
  }
  return (
    <HasPlanContext value={hasPlan}>
      <StaticNavigation
        ref={navigationRef}
        linking={LINKING}
        theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
        documentTitle={{formatter: () => t('appName')}}
      />
    </HasPlanContext>
  );
}
