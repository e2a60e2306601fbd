import {daysEnding} from '../../lib/calendar/ranges';
import {mapValues} from '../../lib/collections';
import {
  combineExposures,
  computeDosePercent,
  DOSE_WINDOW_DAYS,
  toExposure,
  type Exposure,
} from '../../lib/hearing/soundDose';
import {getPeriodRange} from '../../lib/reports/periods';
import type {DayMap, DaySeries} from '../../models/days';
import type {PeriodId} from '../../models/report';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {splitTask, type TaskOptions} from '../tasks';

const SOUND_METRICS = ['headphoneSound', 'surroundingSound'] as const;
export type SoundMetric = (typeof SOUND_METRICS)[number];

export interface SoundLevels {
  metric: SoundMetric;
  range: DateRange;
  series: DaySeries;
  /** Over all of `range`; absent if nothing was recorded. */
  exposure?: Exposure;
}

export interface WeeklyDose extends SoundLevels {
  /** Each day's share of the weekly allowance, in percent. */
  dailyPercents: DayMap;
}

async function loadLevels(
  core: Core,
  metric: SoundMetric,
  range: DateRange,
  task?: TaskOptions,
): Promise<SoundLevels> {
  const series = await core.health.days(metric, range, task);
  return {
    metric,
    range,
    series,
    exposure: combineExposures([...series.days.values()].map(toExposure)),
  };
}

/** Headphone listening of today and the six days before. */
export async function loadWeeklyDose(core: Core): Promise<WeeklyDose> {
  const levels = await loadLevels(
    core,
    'headphoneSound',
    daysEnding(core.today(), DOSE_WINDOW_DAYS),
  );
  return {
    ...levels,
    dailyPercents: mapValues(levels.series.days, day => ({
      value: computeDosePercent(toExposure(day)),
    })),
  };
}

export async function loadSoundLevels(
  core: Core,
  period: PeriodId,
  task: TaskOptions = {},
): Promise<SoundLevels[]> {
  const range = getPeriodRange(
    period,
    core.today(),
    await core.health.firstDate(SOUND_METRICS),
  );
  const tasks = splitTask(task, SOUND_METRICS.length);
  return Promise.all(
    SOUND_METRICS.map((metric, index) =>
      loadLevels(core, metric, range, tasks[index]),
    ),
  );
}
