import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Core} from '../../data/core';
import {deleteExpiredExports} from '../../data/export/exportFiles';
import {startAutoSync} from '../../data/sync/autoSync';
import {getApiFailure} from '../../lib/account/apiError';
import {MINUTE_MS} from '../../models/time';
import {redirectOnRefusal} from '../api';

const POLL_MS = 5 * MINUTE_MS;

/** Other failures are retried silently, as the user did not start the request. */
function handleSyncError(error: unknown): void {
  if (getApiFailure(error) === 'unauthorized') {
    redirectOnRefusal(error);
  }
}

/**
 * Polls while the app is in the foreground, since Health Connect, the server and
 * midnight raise no event. Returns the function that stops it.
 */
export function startForegroundRefresh(core: Core): () => void {
  const autoSync = startAutoSync(core, handleSyncError);
  let refreshedAt = core.now();
  function refreshApp(): void {
    refreshedAt = core.now();
    core.refresh().catch(() => undefined);
    autoSync.requestSync();
    void deleteExpiredExports(core);
  }
  const isDue = (): boolean =>
    Math.abs(core.now() - refreshedAt) > POLL_MS ||
    core.calendar.dateOf(refreshedAt) !== core.today();
  const timer = setInterval(
    () => AppState.currentState === 'active' && isDue() && refreshApp(),
    MINUTE_MS / 4,
  );
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      refreshApp();
    }
  });
  onlineManager.setEventListener(core.services.network.subscribe);
  void deleteExpiredExports(core);
  return () => {
    clearInterval(timer);
    appState.remove();
    autoSync.stop();
  };
}
