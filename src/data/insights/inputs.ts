import {widen} from '../../lib/calendar/ranges';
import {mapValues} from '../../lib/collections';
import {fillRestDays} from '../../lib/goals/goalSeries';
import {
  getFollowingSleeps,
  getIntakeValues,
  getRecordedValues,
  getTagIndicators,
  selectMainSource,
  type FollowingSleep,
} from '../../lib/insights/inputs';
import type {InsightInputs} from '../../lib/insights/monthlyRuns';
import {NIGHT_OUTCOMES} from '../../lib/insights/pairs';
import {
  createSourceReducer,
  getSleepingLnHrv,
} from '../../lib/readiness/observations';
import {computeSleepEfficiency} from '../../lib/sleep/quality';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import type {DayMap} from '../../models/days';
import type {
  DriverMetric,
  FocusOutcome,
  NightOutcome,
} from '../../models/insight';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {tagsByDay} from '../tags/dayTags';
import {splitTask, type TaskOptions} from '../tasks';

const DRIVER_METRICS: readonly DriverMetric[] = [
  'steps',
  'exercise',
  'caffeine',
  'alcohol',
  'water',
  'sleep',
];

async function loadDriverValues(
  {health, calendar}: Core,
  metric: DriverMetric,
  range: DateRange,
  task: TaskOptions,
): Promise<DayMap<number>> {
  const series = await health.days(metric, range, task);
  switch (metric) {
    case 'steps':
    case 'sleep':
      return getRecordedValues(series);
    case 'exercise':
      return getRecordedValues(
        fillRestDays(series, await health.days('steps', range), range),
      );
    default:
      return getIntakeValues(series, calendar);
  }
}

async function loadDrivers(
  core: Core,
  range: DateRange,
  task: TaskOptions,
): Promise<InsightInputs['drivers']> {
  const tasks = splitTask(task, DRIVER_METRICS.length);
  const metricDrivers = await Promise.all(
    DRIVER_METRICS.map(async (metric, index) => ({
      driver: {kind: 'metric', metric} as const,
      values: await loadDriverValues(core, metric, range, tasks[index]),
    })),
  );
  const indicators = getTagIndicators(await tagsByDay(core, range), range);
  const tagDrivers = [...indicators].map(([tag, values]) => ({
    driver: {kind: 'tag', tag} as const,
    values,
  }));
  return [...metricDrivers, ...tagDrivers];
}

/** Each outcome is keyed by the day that precedes its sleep. */
async function loadNightOutcomes(
  {health, calendar}: Core,
  range: DateRange,
  task: TaskOptions,
): Promise<InsightInputs['outcomes']> {
  const readRange = widen(range, 1);
  const [sleepTask, hrvTask, restingTask] = splitTask(task, 3);
  const [nights, hrv, resting] = await Promise.all([
    health.reduce(SLEEP_DAYS, readRange, sleepTask),
    health.reduce(createSourceReducer('hrv'), readRange, hrvTask),
    health.days('restingHeartRate', readRange, restingTask),
  ]);
  const lnHrv = selectMainSource(getSleepingLnHrv(hrv.days, nights.days));
  const restingBpm = getRecordedValues(resting);
  const getters: Record<
    NightOutcome,
    (sleep: FollowingSleep) => number | undefined
  > = {
    sleep: ({episode}) => episode.asleepMin,
    sleepEfficiency: ({episode}) => computeSleepEfficiency(episode),
    restingHeartRate: ({wakeDate}) => restingBpm.get(wakeDate),
    hrv: ({wakeDate}) => lnHrv.get(wakeDate),
  };
  const sleeps = getFollowingSleeps(nights, calendar);
  return NIGHT_OUTCOMES.map(outcome => ({
    outcome,
    values: mapValues(sleeps, getters[outcome]),
  }));
}

export async function loadInsightInputs(
  core: Core,
  range: DateRange,
  focusOutcome: FocusOutcome | undefined,
  task: TaskOptions,
): Promise<InsightInputs> {
  const [driverTask, outcomeTask] = splitTask(task, 2);
  const [drivers, outcomes] = await Promise.all([
    loadDrivers(core, range, driverTask),
    loadNightOutcomes(core, range, outcomeTask),
  ]);
  if (focusOutcome) {
    const series = await core.health.days(focusOutcome, range, {
      signal: task.signal,
    });
    outcomes.push({outcome: focusOutcome, values: getRecordedValues(series)});
  }
  return {drivers, outcomes};
}
