import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components/ToastHost';
import {
  CoreContext,
  usePreferences,
  ViewsContext,
} from './contexts/CoreContext';
import {Themed, useLook} from './contexts/ThemeContext';
import {useLaunch} from './hooks/launch';
import {QueryScope} from './hooks/query/QueryScope';
import {useSurfaceUpdates} from './hooks/surfaces';
import {i18n} from './i18n';
import {Navigation} from './navigation/Navigation';
import {LaunchScreen} from './screens/launch/LaunchScreen';
import type {Services} from './services';
import type {PlatformViews} from './services/views';

function SchemeStatusBar(): ReactElement {
  return (
    <StatusBar
      barStyle={useLook().scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}

function SurfaceUpdates(): null {
  useSurfaceUpdates();
  return null;
}

function InOwnTheme({children}: {children: ReactNode}): ReactElement {
  const {accent, scheme} = usePreferences();
  return (
    <Themed accent={accent} scheme={scheme}>
      <SchemeStatusBar />
      {children}
    </Themed>
  );
}

interface Props {
  services: Services;
  views: PlatformViews;
}

export function App({services, views}: Props): ReactElement {
  const launch = useLaunch(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          {launch.state === 'ready' ? (
            <CoreContext value={launch.data}>
              <ViewsContext value={views}>
                <QueryScope>
                  <SurfaceUpdates />
                  <InOwnTheme>
                    <Navigation />
                    <ToastHost position="bottom" />
                  </InOwnTheme>
                </QueryScope>
              </ViewsContext>
            </CoreContext>
          ) : (
            <Themed accent="lagoon" scheme="system">
              <LaunchScreen
                onRetry={launch.state === 'failed' ? launch.retry : undefined}
              />
            </Themed>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
