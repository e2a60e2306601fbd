import {z} from 'zod';
import {addDays} from '../../lib/calendar/dates';
import {toWatchWorkout} from '../../lib/plan/watchWorkouts';
import {localDateSchema, type LocalDate} from '../../models/time';
import type {WatchWorkout} from '../../services/watchScheduler';
import type {Core} from '../core';
import {singleRecord} from '../storage/collection';
import {createQueue} from '../tasks';
import {loadUpcomingSessions} from './loadPlan';

const SENT_DAYS = 7;

const watchDeliverySchema = z.object({
  /** The last date that the user sent. */
  lastDate: localDateSchema,
  /** Each workout on the watch, serialised for comparison. */
  workouts: z.array(z.object({date: localDateSchema, json: z.string()})),
  /** True after a failed write, which leaves the watch's contents unknown. */
  isOutdated: z.boolean(),
});
export type WatchDelivery = z.infer<typeof watchDeliverySchema>;

export const WATCH_DELIVERY = singleRecord(
  'watchDelivery',
  1,
  watchDeliverySchema,
);

export type WatchRefusal = 'denied' | 'unavailable';
export type SendResult =
  {status: 'sent'; sessionCount: number} | {status: WatchRefusal};

/** A native replacement removes and then adds, so two must never interleave. */
const enqueue = createQueue();

/** What was sent, while any of its days remains. */
export async function loadWatchDelivery(
  core: Core,
): Promise<WatchDelivery | undefined> {
  const delivery = await core.records.get(WATCH_DELIVERY);
  return delivery && delivery.lastDate >= core.today() ? delivery : undefined;
}

async function loadWatchWorkouts(
  core: Core,
  lastDate: LocalDate,
): Promise<WatchWorkout[]> {
  const sessions = await loadUpcomingSessions(core, lastDate);
  return sessions.map(session => toWatchWorkout(session, core.health.platform));
}

function serialiseWorkouts(
  workouts: readonly WatchWorkout[],
): WatchDelivery['workouts'] {
  return workouts.map(item => ({date: item.date, json: JSON.stringify(item)}));
}

async function writeWorkouts(
  core: Core,
  workouts: WatchWorkout[],
  lastDate: LocalDate,
): Promise<void> {
  try {
    await core.services.watchScheduler.replaceWorkouts(workouts);
  } catch (error) {
    const delivery = await loadWatchDelivery(core);
    if (delivery && !delivery.isOutdated) {
      await core.records.put(WATCH_DELIVERY, {...delivery, isOutdated: true});
    }
    throw error;
  }
  await core.records.put(WATCH_DELIVERY, {
    lastDate,
    workouts: serialiseWorkouts(workouts),
    isOutdated: false,
  });
}

/** Replaces what the watch holds with the sessions of today and the next six days. */
export async function sendToWatch(core: Core): Promise<SendResult> {
  const access = await core.services.watchScheduler.requestAccess();
  if (access !== 'granted') {
    return {status: access === 'denied' ? 'denied' : 'unavailable'};
  }
  return enqueue(async () => {
    const lastDate = addDays(core.today(), SENT_DAYS - 1);
    const workouts = await loadWatchWorkouts(core, lastDate);
    await writeWorkouts(core, workouts, lastDate);
    return {status: 'sent', sessionCount: workouts.length};
  });
}

/** Rewrites the days already sent if their sessions have changed. It never prompts. */
export function updateWatch(core: Core): Promise<void> {
  return enqueue(async () => {
    const delivery = await loadWatchDelivery(core);
    if (!delivery) {
      return;
    }
    const workouts = await loadWatchWorkouts(core, delivery.lastDate);
    const remaining = delivery.workouts.filter(
      ({date}) => date >= core.today(),
    );
    const hasChanged =
      JSON.stringify(serialiseWorkouts(workouts)) !== JSON.stringify(remaining);
    if (hasChanged || delivery.isOutdated) {
      await writeWorkouts(core, workouts, delivery.lastDate);
    }
  });
}
