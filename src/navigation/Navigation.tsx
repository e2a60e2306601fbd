import {
  createPathConfigForStaticNavigation,
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToday} from '../contexts/CoreContext';
import {navigationRef} from '../contexts/navigationRef';
import {useLook} from '../contexts/ThemeContext';
import {useSetupStage, type SetupStage} from '../hooks/launch';
import {useLinkListener} from '../hooks/surfaces';
import {getLinkPath, LINK_PREFIX} from '../lib/links/links';
import type {LocalDate} from '../models/time';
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
import {onboardingRoutes, signedOutRoutes} from '../screens/onboarding/routes';
import {planRoutes} from '../screens/plan/routes';
import {reportsRoutes} from '../screens/reports/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {todayRoutes} from '../screens/today/routes';
import {workoutsRoutes} from '../screens/workouts/routes';
import {guardScreen} from './guardScreen';
import {createLinkAction, createLinkState, resolvePath} from './linking';
import {Tabs} from './Tabs';

const StageContext = createContext<SetupStage>('firstRun');
const useIsSignedOut = (): boolean => useContext(StageContext) === 'signedOut';
const useIsOnboarded = (): boolean => useContext(StageContext) === 'done';
const useIsOnboarding = (): boolean => !useIsOnboarded();

const RootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  screenLayout: guardScreen,
  groups: {
    SignedOut: {if: useIsSignedOut, screens: signedOutRoutes},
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

// Only screens that name a path can be linked to.
const PATH_CONFIG = {
  screens: createPathConfigForStaticNavigation(RootStack) ?? {},
};

type LinkingOptions = ComponentProps<typeof StaticNavigation>['linking'];

/** Handles the link that launched the app. Later ones come from `LinkSource`, which buffers them. */
function createLinkingOptions(today: LocalDate): LinkingOptions {
  return {
    enabled: true,
    prefixes: [LINK_PREFIX],
    // The default gives up after 150 ms, which a busy launch can exceed.
    getInitialURL: () => Linking.getInitialURL(),
    subscribe: () => undefined,
    getStateFromPath: path =>
      createLinkState(resolvePath(path, PATH_CONFIG, today)),
    config: {initialRouteName: 'Tabs'},
  };
}

function openLink(link: string, today: LocalDate): void {
  const action = createLinkAction(
    resolvePath(getLinkPath(link), PATH_CONFIG, today),
    navigationRef.getCurrentRoute(),
  );
  const isOnboarded = navigationRef.getRootState()?.routeNames.includes('Tabs');
  if (action && isOnboarded) {
    navigationRef.dispatch(action);
  }
}

export function Navigation(): ReactElement {
  const {t} = useTranslation();
  const {scheme} = useLook();
  const today = useToday();
  const stage = useSetupStage();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinkingOptions(today), [today]);
  useLinkListener(isReady ? openLink : undefined);
  if (stage === undefined) {
    return <LaunchScreen />;
  }
  return (
    <StageContext value={stage}>
      <StaticNavigation
        ref={navigationRef}
        linking={linking}
        onReady={() => setIsReady(true)}
        theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
        documentTitle={{formatter: () => t('appName')}}
      />
    </StageContext>
  );
}
