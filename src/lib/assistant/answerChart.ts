import type {ChartModel} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {Finding} from '../../models/finding';
import type {Query, Subject} from '../../models/query';
import type {DateRange} from '../../models/time';
import {dayCount, daysEnding} from '../calendar/ranges';
import {steppedAxis} from '../charts/axes';
import {findColumn} from '../charts/columns';
import {dailyChart} from '../charts/dailyChart';
import {getColumnPoints} from '../charts/dailyLayers';
import {
  computeChartColumns,
  createDateChart,
  qualifyAmount,
  type DateChartOptions,
} from '../charts/dateChart';
import {groupBy, mapValues} from '../collections';
import type {Formatter} from '../format/formatter';
import {extent, sum} from '../stats';
import {toComparable, type Observation} from './evaluation/observation';
import {
  getTone,
  getTraits,
  isGrowing,
  isIntermittent,
  usesSingleReadings,
} from './subjects';
import {
  capitalize,
  formatValue,
  getSubjectNoun,
  type WordingContext,
} from './wording/phrases';

const MIN_CHART_DAYS = 7;
const LATEST_CHART_DAYS = 30;

/** Axis steps of the subjects whose values are not shown as plain amounts. */
const WORDED_AXIS_STEPS: Partial<Record<Subject['id'], number[]>> = {
  bedtime: [60, 120, 240, 480],
  wakeTime: [60, 120, 240, 480],
  workoutSpeed: [0.1, 0.25, 0.5, 1, 2.5, 5, 10],
  mood: [2 / 3],
};

/** The days to chart under an answer. A single day is shown with the days before it. */
export function getChartRange(
  {statistic}: Query,
  finding: Finding,
): DateRange | undefined {
  if (
    finding.kind === 'goals' ||
    finding.kind === 'cycle' ||
    finding.kind === 'missing'
  ) {
    return undefined;
  }
  if (finding.kind === 'record' && statistic === 'latest') {
    return daysEnding(finding.record.date, LATEST_CHART_DAYS);
  }
  const {range} =
    finding.kind === 'aggregates' ? finding.aggregates[0] : finding;
  return dayCount(range) < MIN_CHART_DAYS
    ? daysEnding(range.to, MIN_CHART_DAYS)
    : range;
}

function summariseDays(
  subject: Subject,
  observations: readonly Observation[],
): DayMap {
  const isLevel = getTraits(subject).aggregation === 'level';
  return mapValues(
    groupBy(observations, ({date}) => date),
    day => ({
      value:
        sum(day.map(({value}) => toComparable(subject, value))) /
        (isLevel ? day.length : 1),
      min: day[0].min,
      max: day[0].max,
    }),
  );
}

function createWordedChart(
  subject: Subject,
  days: DayMap,
  axisSteps: number[],
  options: DateChartOptions,
  format: Formatter,
): ChartModel {
  const columns = computeChartColumns(days, options, format);
  const values = columns.map(({value}) => value);
  const formatColumnValue = (value: number): string =>
    capitalize(formatValue(subject, value, format));
  return createDateChart(
    options,
    {
      y: steppedAxis(
        extent(values) ?? {min: 0, max: 0},
        axisSteps,
        formatColumnValue,
      ),
      layers: [
        {
          kind: 'dots',
          color: getTone(subject),
          points: getColumnPoints(columns),
        },
      ],
      values,
      formatValue: formatColumnValue,
      describeColumn(date) {
        const column = findColumn(columns, date);
        return (
          column && {
            y: column.value,
            text: qualifyAmount(
              formatColumnValue(column.value),
              column,
              options,
            ),
          }
        );
      },
    },
    format,
  );
}

export function createAnswerChart(
  {subject, groupBy: unit, threshold}: Query,
  range: DateRange,
  observations: readonly Observation[],
  {format, today}: WordingContext,
): ChartModel {
  const {measure, aggregation, recordUnit} = getTraits(subject);
  const days = summariseDays(subject, observations);
  const options: DateChartOptions = {
    name: capitalize(
      getSubjectNoun(
        subject.id === 'bloodPressure' ? {id: 'systolic'} : subject,
      ),
    ),
    range,
    unit: unit === 'week' || unit === 'month' ? unit : undefined,
    aggregation:
      isIntermittent(subject) ||
      (isGrowing(subject) && (unit === 'week' || unit === 'month'))
        ? 'total'
        : undefined,
    runningDay: isGrowing(subject) ? today : undefined,
  };
  const axisSteps = WORDED_AXIS_STEPS[subject.id];
  if (axisSteps || measure === 'clock') {
    return createWordedChart(subject, days, axisSteps ?? [], options, format);
  }
  const levelStyle =
    recordUnit === 'day' && subject.id !== 'weight' ? 'line' : 'dots';
  const readingStyle = usesSingleReadings(subject) ? 'ranges' : levelStyle;
  return dailyChart(
    {
      ...options,
      days,
      measure,
      color: getTone(subject),
      style: aggregation === 'level' ? readingStyle : 'bars',
      goalOn:
        threshold && !isIntermittent(subject)
          ? () => threshold.value
          : undefined,
    },
    format,
  );
}
