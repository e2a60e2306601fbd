import notifee from '@notifee/react-native';
import {AppRegistry} from 'react-native';
import {sharedCore} from '../../data/core';
import {
  refreshInBackground,
  startSurfaceUpdates,
} from '../../data/surfaces/refresh';
import type {Services} from '../../services';
import {handleNotificationPress} from './links';

/** RefreshWorker.kt starts the task by this name. */
const HEADLESS_TASK_NAME = 'HealthRefresh';

/** Connects each way in which the system wakes the app to the refresh. No screen has to mount. */
export function registerBackgroundRefresh(services: Services): void {
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_NAME,
    () => () => refreshInBackground(services),
  );
  notifee.onBackgroundEvent(event => {
    handleNotificationPress(event);
    return refreshInBackground(services);
  });
  // HealthKit's background delivery reaches the core as a change. The launch screen reports a failure to open it.
  sharedCore(services).then(startSurfaceUpdates, () => undefined);
}
