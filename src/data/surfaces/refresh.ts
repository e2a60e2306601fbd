import {addDays} from '../../lib/calendar/dates';
import type {Services} from '../../services';
import {sharedCore, type Core} from '../core';
import {FOCUS_PLAN} from '../focus/focusPlan';
import {updateNotifications} from '../notifications/notifications';
import {updateTrainingPlan} from '../plan/updatePlan';
import {createQueue} from '../tasks';
import {updateLiveActivity} from './liveActivity';
import {loadRefreshContext} from './refreshContext';
import {updateSnapshot} from './snapshot';

/** Lets the visible screen reload first. */
const DEBOUNCE_MS = 800;

const enqueue = createQueue();
const observedCores = new WeakSet<Core>();

/** Runs every task to its end, then rethrows the first failure. */
async function settleAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

function hasZoneChanged(core: Core): boolean {
  const tomorrow = addDays(core.today(), 1);
  return core.calendar.zoneOn(tomorrow) !== core.services.clock.timeZone();
}

async function clearSurfaces({
  notifier,
  liveActivity,
  snapshotPublisher,
}: Services): Promise<void> {
  const {scheduled, displayed} = await notifier.listIds();
  await settleAll([
    ...[...scheduled, ...displayed].map(id => notifier.cancel(id)),
    liveActivity.end(),
    // Readers treat JSON without a version as a missing snapshot.
    snapshotPublisher.publishSnapshot('{}'),
  ]);
}

/** Updates the snapshot, the notifications and the live activity, or clears them if there is no focus plan. */
export function refreshSurfaces(core: Core): Promise<void> {
  return enqueue(async () => {
    if (!(await core.records.get(FOCUS_PLAN))) {
      return clearSurfaces(core.services);
    }
    if (hasZoneChanged(core)) {
      await core.refresh();
    }
    const context = await loadRefreshContext(core);
    await settleAll([
      updateSnapshot(core, context),
      updateNotifications(core, context),
      updateLiveActivity(core, context),
    ]);
  });
}

/** Refreshes soon, and after every later change to `core`. Further calls for the same `core` do nothing. */
export function startSurfaceUpdates(core: Core): void {
  if (observedCores.has(core)) {
    return;
  }
  observedCores.add(core);
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleRefresh(): void {
    clearTimeout(timer);
    // A failed refresh is retried on the next change.
    timer = setTimeout(
      () => void refreshSurfaces(core).catch(() => undefined),
      DEBOUNCE_MS,
    );
  }
  core.subscribe(scheduleRefresh);
  scheduleRefresh();
}

/** The work of a background task. It never rejects, as Android keeps a rejected headless task running until its timeout. */
export async function refreshInBackground(services: Services): Promise<void> {
  try {
    const core = await sharedCore(services);
    await core.refresh();
    await settleAll([refreshSurfaces(core), updateTrainingPlan(core)]);
  } catch {
    // The next background task or launch retries.
  }
}
