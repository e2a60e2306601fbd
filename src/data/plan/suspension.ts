import {z} from 'zod';
import {addDays} from '../../lib/calendar/dates';
import {localDateSchema, type LocalDate} from '../../models/time';
import type {Core} from '../core';
import {isPremium} from '../premium/premium';
import {ONLY_KEY, singleRecord} from '../storage/collection';
import {deleting, saving} from '../storage/records';
import {TRAINING_PLAN} from './collections';

/** The first date on which this phone found the plan locked. It does not sync. */
export const PLAN_LOCK = singleRecord(
  'planLock',
  1,
  z.object({planId: z.string(), from: localDateSchema}),
);

/** Removes the sessions from `from` to yesterday, so that a plan that was locked is neither missed nor adapted. */
export function recordPlanSuspension(
  core: Core,
  from: LocalDate,
): Promise<void> {
  return core.records.runTransaction(async () => {
    const plan = await core.records.get(TRAINING_PLAN);
    const to = addDays(core.today(), -1);
    const unlock = deleting(PLAN_LOCK, ONLY_KEY);
    if (!plan || from > to) {
      return [unlock];
    }
    const suspensions = [...(plan.suspensions ?? []), {from, to}];
    return [unlock, saving(TRAINING_PLAN, {...plan, suspensions})];
  });
}

/** Covers premium that returns without a purchase in the app: a grant, a restore or a late renewal. */
export async function trackPlanSuspension(core: Core): Promise<void> {
  const [plan, lock, isUnlocked] = await Promise.all([
    core.records.get(TRAINING_PLAN),
    core.records.get(PLAN_LOCK),
    isPremium(core),
  ]);
  const lockedFrom = lock?.planId === plan?.id ? lock?.from : undefined;
  if (plan && !isUnlocked && !lockedFrom) {
    await core.records.put(PLAN_LOCK, {planId: plan.id, from: core.today()});
  } else if (plan && isUnlocked && lockedFrom) {
    // Another phone may have recorded this suspension, with its true end.
    await (plan.suspensions?.some(({to}) => to >= lockedFrom)
      ? core.records.remove(PLAN_LOCK)
      : recordPlanSuspension(core, lockedFrom));
  }
}
