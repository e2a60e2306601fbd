import {fillRestDays} from '../../lib/goals/goalSeries';
import {
  COMPARED_METRICS,
  type ComparedMetric,
} from '../../lib/today/comparedMetrics';
import {
  compareWeeks,
  getComparedWeeks,
  type ComparedWeeks,
  type WeekComparison,
} from '../../lib/today/compareWeeks';
import type {DaySeries, ReadState} from '../../models/days';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {loadFocus} from '../focus/focusPlan';

export interface MetricComparison extends WeekComparison {
  metric: ComparedMetric;
  state: ReadState;
}

export interface WeeklyComparison {
  weeks: ComparedWeeks;
  metrics: MetricComparison[];
}

async function loadComparedSeries(
  {health}: Core,
  metric: ComparedMetric,
  range: DateRange,
): Promise<{metric: ComparedMetric; series: DaySeries}> {
  const series = await health.days(metric, range);
  if (metric === 'exercise') {
    const steps = await health.days('steps', range);
    return {metric, series: fillRestDays(series, steps, range)};
  }
  if (metric === 'sleep' && series.days.size === 0) {
    const timeInBed = await health.days('timeInBed', range);
    if (timeInBed.days.size > 0) {
      return {metric: 'timeInBed', series: timeInBed};
    }
  }
  return {metric, series};
}

export async function loadWeeklyComparison(
  core: Core,
): Promise<WeeklyComparison> {
  const weeks = getComparedWeeks(core.today(), core.calendar.weekStart);
  const range = {from: weeks.previous.from, to: weeks.current.to};
  const compared = await Promise.all(
    COMPARED_METRICS[await loadFocus(core)].map(metric =>
      loadComparedSeries(core, metric, range),
    ),
  );
  return {
    weeks,
    metrics: compared.map(({metric, series}) => ({
      metric,
      state: series,
      ...compareWeeks(series, weeks),
    })),
  };
}
