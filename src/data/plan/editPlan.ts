import type {NewTrainingPlan} from '../../lib/plan/planProposal';
import {getDaysChangeDate} from '../../lib/plan/weeks';
import type {TrainingDays, WeekEdits} from '../../models/plan';
import type {Core} from '../core';
import {ONLY_KEY} from '../storage/collection';
import {deleting, saving, type RecordChange} from '../storage/records';
import {PLAN_EDITS, PLAN_WEEKS, TRAINING_PLAN} from './collections';

async function listWeekDeletions({records}: Core): Promise<RecordChange[]> {
  const [weeks, edits] = await Promise.all([
    records.list(PLAN_WEEKS),
    records.list(PLAN_EDITS),
  ]);
  return [
    ...weeks.map(({weekStart}) => deleting(PLAN_WEEKS, weekStart)),
    ...edits.map(({weekStart}) => deleting(PLAN_EDITS, weekStart)),
  ];
}

/** Replaces any existing plan, with its weeks and edits. */
export function startTrainingPlan(
  core: Core,
  plan: NewTrainingPlan,
): Promise<void> {
  return core.records.runTransaction(async () => [
    ...(await listWeekDeletions(core)),
    saving(TRAINING_PLAN, {...plan, id: core.newId()}),
  ]);
}

export function endTrainingPlan(core: Core): Promise<void> {
  return core.records.runTransaction(async () => [
    ...(await listWeekDeletions(core)),
    deleting(TRAINING_PLAN, ONLY_KEY),
  ]);
}

/** Applies `days` from `getDaysChangeDate` on, and discards the edits of those weeks. */
export function changeTrainingDays(
  core: Core,
  days: TrainingDays,
): Promise<void> {
  return core.records.runTransaction(async () => {
    const plan = await core.records.get(TRAINING_PLAN);
    if (!plan) {
      return [];
    }
    const from = getDaysChangeDate(plan, core.today());
    // The first entry is always kept, since `plan.volumeMin` refers to its day count.
    const earlier = plan.trainingDays.filter(
      (entry, index) => index === 0 || entry.from < from,
    );
    const edits = await core.records.list(PLAN_EDITS);
    return [
      ...edits
        .filter(({weekStart}) => weekStart >= from)
        .map(({weekStart}) => deleting(PLAN_EDITS, weekStart)),
      saving(TRAINING_PLAN, {
        ...plan,
        trainingDays: [...earlier, {...days, from}],
      }),
    ];
  });
}

export function saveWeekEdits(core: Core, weekEdits: WeekEdits): Promise<void> {
  return core.records.put(PLAN_EDITS, weekEdits);
}
