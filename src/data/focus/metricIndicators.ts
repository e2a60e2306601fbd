import {textOf} from '../../i18n';
import type {Indicator} from '../../lib/focus/indicator';
import {
  summariseByLatest,
  summariseByMean,
  summariseByWeeklyTotal,
} from '../../lib/focus/summaries';
import {metricName} from '../../lib/health/names';
import {recordedIn, settledDays} from '../../lib/health/series';
import {getMoodName} from '../../lib/mood/mood';
import {createValenceAxis} from '../../lib/mood/moodChart';
import {METRICS, type MetricId} from '../../models/catalogue';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import {loadGoalSeries} from '../goals/goalSeries';

const t = textOf('focus');

export type IndicatorLoader = (
  core: Core,
  range: DateRange,
) => Promise<Indicator>;

export function describeMetric(
  metric: MetricId,
): Pick<Indicator, 'name' | 'color' | 'measure'> {
  const {tone, measure} = METRICS[metric];
  return {name: metricName(metric), color: tone, measure};
}

/** The mean of a catalogue metric's days. A total that is still growing today is left out. */
export function createMetricLoader(metric: MetricId): IndicatorLoader {
  return async (core, range) => {
    const series = await core.health.days(metric, range);
    const days = recordedIn(series, settledDays(metric, range, core.today()));
    const readings = new Map(days.map(({date, value}) => [date, {value}]));
    return {...describeMetric(metric), ...summariseByMean(readings)};
  };
}

export const loadMood: IndicatorLoader = async (core, range) => ({
  ...(await createMetricLoader('mood')(core, range)),
  axis: createValenceAxis(),
  formatFigure: valence => ({value: getMoodName(valence), unit: ''}),
});

export const loadPressure: IndicatorLoader = async (core, range) => {
  const [systolic, diastolic] = await Promise.all([
    createMetricLoader('systolic')(core, range),
    createMetricLoader('diastolic')(core, range),
  ]);
  return {
    ...systolic,
    name: t('indicator.pressure'),
    formatFigure(value, days) {
      const lower = core.format.figure('pressure', diastolic.summarise(days));
      return {...lower, value: `${core.format.number(value)}/${lower.value}`};
    },
  };
};

/** Loads the first of `metrics` that has readings, or else the first. */
export function createFallbackLoader(...metrics: MetricId[]): IndicatorLoader {
  return async (core, range) => {
    const indicators = await Promise.all(
      metrics.map(metric => createMetricLoader(metric)(core, range)),
    );
    return indicators.find(({readings}) => readings?.size) ?? indicators[0];
  };
}

export const loadWeightTrend: IndicatorLoader = async (core, range) => {
  const {days, weighIns} = await loadGoalSeries(core, 'weight', range);
  return {
    ...describeMetric('weight'),
    ...summariseByLatest(days),
    readings: weighIns,
  };
};

export const loadMindfulMinutes: IndicatorLoader = async (core, range) => {
  const {days} = await core.health.days('mindfulMinutes', range);
  return {
    ...describeMetric('mindfulMinutes'),
    ...summariseByWeeklyTotal(days),
    formatFigure: value => ({
      value: core.format.number(value),
      unit: t('indicator.minutesPerWeek'),
    }),
  };
};
