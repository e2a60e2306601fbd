import {z} from 'zod';
import {computeSchedule} from '../../lib/notifications/schedule';
import {plannedNotificationSchema} from '../../models/notification';
import type {Core} from '../core';
import {singleRecord} from '../storage/collection';
import type {RefreshContext} from '../surfaces/refreshContext';
import {loadCandidates} from './candidates';

/** A record, not a cache entry: losing it would repeat notifications. */
export const NOTIFICATION_LEDGER = singleRecord(
  'notificationLedger',
  1,
  z.array(plannedNotificationSchema),
);

export async function updateNotifications(
  core: Core,
  context: RefreshContext,
): Promise<void> {
  const {notifier, permissions} = core.services;
  const isAllowed = (await permissions.check('notifications')) === 'granted';
  const candidates = isAllowed ? await loadCandidates(core, context) : [];
  const [ledger = [], system] = await Promise.all([
    core.records.get(NOTIFICATION_LEDGER),
    notifier.listIds(),
  ]);
  const schedule = computeSchedule({
    ...context,
    candidates,
    ledger,
    system,
    // Read after `system`, so that a trigger which has just fired counts as delivered.
    now: core.now(),
  });
  await Promise.all(schedule.cancelIds.map(id => notifier.cancel(id)));
  // Saved before posting, so that a failure in between never causes a repeat.
  if (JSON.stringify(schedule.ledger) !== JSON.stringify(ledger)) {
    await core.records.put(NOTIFICATION_LEDGER, schedule.ledger);
  }
  await Promise.all(schedule.posts.map(item => notifier.post(item)));
}
