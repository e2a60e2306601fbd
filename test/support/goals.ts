import type {Phone} from '../../dev/node/phone';
import {replaceBreak} from '../../src/data/goals/breaks';
import {loadGoalCards} from '../../src/data/goals/goalCards';
import {saveGoal} from '../../src/data/goals/goals';
import {addDays} from '../../src/lib/calendar/dates';
import {createWeightTarget} from '../../src/lib/goals/weightTarget';
import type {MetricId} from '../../src/models/catalogue';
import {SLEEP_STATE} from '../../src/models/categories';
import type {GoalMetric} from '../../src/models/goal';
import type {CalendarUnit} from '../../src/models/time';
import {at, sample} from './phone';

export const repeatValue = <Value>(value: Value, count: number): Value[] =>
  Array(count).fill(value);

/** One morning sample per day from `from` on. `undefined` leaves a day unrecorded. */
export function createDailySamples(
  metric: MetricId,
  from: string,
  values: (number | undefined)[],
) {
  return values.flatMap((value, index) =>
    value === undefined
      ? []
      : [sample(metric, value, `${addDays(from, index)}T10:00`)],
  );
}

/** One night per day from `from` on, each ending at 07:00. */
export function createNights(
  from: string,
  durationsMin: number[],
  state: number = SLEEP_STATE.unspecified,
) {
  return durationsMin.map((durationMin, index) => {
    const end = `${addDays(from, index)}T07:00`;
    return sample('sleep', state, end, end, {
      start: at(end) - durationMin * 60_000,
    });
  });
}

export function storeGoal(
  {core}: Phone,
  metric: GoalMetric,
  period: CalendarUnit,
  value: number,
  from: string,
) {
  return saveGoal(core, {
    metric,
    period,
    target: {from, value},
    liveActivityFromHour: 17,
  });
}

export function storeBreak({core}: Phone, start: string, end = start) {
  return replaceBreak(core, core.newId(), {start, end, reason: 'away'});
}

export async function loadFirstCard({core}: Phone) {
  return (await loadGoalCards(core))[0];
}

export function storeWeightGoal(
  {core}: Phone,
  startKg: number,
  finalKg: number,
  from: string,
) {
  const target = createWeightTarget(startKg, finalKg, 'steady', from);
  return saveGoal(core, {
    metric: 'weight',
    period: 'month',
    target,
    liveActivityFromHour: 8,
  });
}
