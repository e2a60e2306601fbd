import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Core} from '../../data/core';
import {MINUTE_MS} from '../../models/time';

const POLL_MS = 5 * MINUTE_MS;

/**
 * Keeps the app current while it is in front: Health Connect announces no
 * change, and nothing announces midnight. Returns the call that stops it.
 */
export function keepCurrent(core: Core): () => void {
  let refreshedAt = core.now();
  function refresh(): void {
    refreshedAt = core.now();
    core.refresh().catch(() => undefined);
  }
  const isDue = (): boolean =>
    core.now() - refreshedAt > POLL_MS ||
    core.calendar.dateOf(refreshedAt) !== core.today();
  const timer = setInterval(
    () => AppState.currentState === 'active' && isDue() && refresh(),
    MINUTE_MS / 4,
  );
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      refresh();
    }
  });
  onlineManager.setEventListener(core.services.network.subscribe);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
