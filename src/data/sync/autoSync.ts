import {MINUTE_MS, SECOND_MS} from '../../models/time';
import {isSignedIn} from '../account/account';
import type {Core} from '../core';
import {createQueue} from '../tasks';
import {listPendingRecords, SYNCED_COLLECTIONS} from './collections';
import {syncAccount} from './sync';

const DEBOUNCE_MS = 500;
const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface AutoSync {
  requestSync(): void;
  stop(): void;
}

/** Syncs at start, after each local edit and on reconnecting, and retries with exponential backoff. */
export function startAutoSync(
  core: Core,
  onError: (error: unknown) => void,
): AutoSync {
  const enqueue = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  async function runSync(): Promise<void> {
    try {
      if (!isStopped && (await isSignedIn(core))) {
        await syncAccount(core);
      }
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch (error) {
      scheduleSync(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      onError(error);
    }
  }

  function scheduleSync(delayMs = DEBOUNCE_MS): void {
    clearTimeout(timer);
    timer = setTimeout(() => void enqueue(runSync), delayMs);
  }

  async function handleRecordChange(names: string[]): Promise<void> {
    const changed = SYNCED_COLLECTIONS.filter(({name}) => names.includes(name));
    if ((await listPendingRecords(core, changed)).length > 0) {
      scheduleSync();
    }
  }

  const unsubscribeRecords = core.records.subscribe(
    names => void handleRecordChange(names),
  );
  const unsubscribeNetwork = core.services.network.subscribe(isOnline => {
    if (isOnline) {
      scheduleSync();
    }
  });
  scheduleSync();

  return {
    requestSync: () => scheduleSync(),
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeRecords();
      unsubscribeNetwork();
    },
  };
}
