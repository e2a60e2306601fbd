import {textOf} from '../../../i18n';
import {METRICS, type MetricId} from '../../../models/catalogue';
import type {ChartModel} from '../../../models/chart';
import type {DaySummary} from '../../../models/days';
import type {ReportBlock, ReportSection} from '../../../models/report';
import type {Sample} from '../../../models/sample';
import {HOUR_MS, MINUTE_MS, type LocalDate} from '../../../models/time';
import {oneDay} from '../../calendar/ranges';
import {valueAxis} from '../../charts/axes';
import {formatValueRange} from '../../charts/dailyChart';
import {
  createSlotChart,
  describeHourSlot,
  formatHourLabel,
} from '../../charts/slotChart';
import {maxBy, nearest, unique} from '../../collections';
import type {Formatter} from '../../format/formatter';
import type {Figure} from '../../format/numbers';
import {metricName} from '../../health/names';
import {averagePressures, type Pressure} from '../../vitals/bloodPressure';
import {createNoteBlocks} from '../figureSection';
import {createRangeFigure, createStatBlocks} from '../statBlocks';
import type {TimedValue} from '../readingReducers';
import {createPressureFigure} from './bloodPressure';

export interface MetricDay {
  metric: MetricId;
  date: LocalDate;
  summary: DaySummary;
  samples: readonly Sample[];
  /** Of a total: each hour with a record, by its start. */
  hours: readonly TimedValue[];
}

const LABELLED_HOURS = [0, 6, 12, 18];
const MIN_LINE_SAMPLES = 48;
const MAX_LINE_GAP_MS = 45 * MINUTE_MS;

const t = textOf('reports');

/** One bar for each of the day's 23 to 25 hours. */
function createHourlyChart(
  {metric, date, hours}: MetricDay,
  format: Formatter,
): ChartModel {
  const {measure, tone} = METRICS[metric];
  const {start, end} = format.calendar.spanOf(oneDay(date));
  const slots = Array.from(
    {length: Math.ceil((end - start) / HOUR_MS)},
    (_, index) => {
      const hourStart = start + index * HOUR_MS;
      return {
        ...describeHourSlot(format.calendar.clockMinuteOf(hourStart), format),
        value: hours.find(hour => hour.start === hourStart)?.value,
      };
    },
  );
  const peak = maxBy(slots, ({value = 0}) => value);
  const summary = t('day.peak', {
    name: metricName(metric),
    hour: peak?.title,
    amount: format.amount(measure, peak?.value),
  });
  return createSlotChart({slots, measure, color: tone, summary}, format);
}

function createSamplesChart(
  {metric, date, summary, samples}: MetricDay,
  format: Formatter,
): ChartModel {
  const {measure, tone} = METRICS[metric];
  const {start, end} = format.calendar.spanOf(oneDay(date));
  const points = samples.map(sample => ({
    x: Math.max(start, sample.start),
    y: sample.value,
  }));
  const {value, min = value, max = value} = summary;
  return {
    x: {
      min: start,
      max: end,
      ticks: LABELLED_HOURS.map(hour => ({
        at: format.calendar.instantAt(date, hour * 60),
        label: formatHourLabel(hour * 60, format),
      })),
    },
    y: valueAxis(
      points.map(({y}) => y),
      measure,
      format,
    ),
    layers: [
      points.length < MIN_LINE_SAMPLES
        ? {kind: 'dots', color: tone, points}
        : {kind: 'line', color: tone, points, maxGap: MAX_LINE_GAP_MS},
    ],
    summary: t('summary.named', {
      name: metricName(metric),
      amount: formatValueRange({min, max}, measure, format),
    }),
    readoutAt(x) {
      const point = nearest(points, x, each => each.x);
      return (
        point && {
          ...point,
          title: format.time(point.x),
          text: format.amount(measure, point.y),
        }
      );
    },
  };
}

function createSpreadBlocks(day: MetricDay, format: Formatter): ReportBlock[] {
  const {measure} = METRICS[day.metric];
  return day.samples.length < 2
    ? []
    : [
        {kind: 'chart', chart: createSamplesChart(day, format)},
        ...createStatBlocks(
          (['min', 'max'] as const).map(edge => ({
            label: t(`stat.${edge}`),
            figure: format.figure(measure, day.summary[edge]),
          })),
        ),
      ];
}

function createTotalBlocks(day: MetricDay, format: Formatter): ReportBlock[] {
  const mayOverlap =
    !METRICS[day.metric].logged &&
    unique(day.samples.map(({source}) => source)).length > 1;
  return day.hours.length === 0
    ? []
    : [
        {kind: 'chart', chart: createHourlyChart(day, format)},
        ...createNoteBlocks(mayOverlap ? t('day.overlap') : undefined),
      ];
}

export function createMetricDaySection(
  day: MetricDay,
  format: Formatter,
): ReportSection {
  const {measure, summary} = METRICS[day.metric];
  const {value, min = value, max = value} = day.summary;
  const createSection = (
    kind: 'total' | 'range' | 'average' | 'reading',
    figure: Figure,
    blocks: ReportBlock[],
  ): ReportSection => ({
    id: day.metric,
    title: metricName(day.metric),
    headline: {
      figure,
      caption: t(`day.caption.${kind}`, {
        date: format.date(day.date, 'withWeekday'),
      }),
    },
    blocks,
  });
  const figure = format.figure(measure, value);
  if (summary !== 'spread') {
    return createSection('total', figure, createTotalBlocks(day, format));
  }
  const blocks = createSpreadBlocks(day, format);
  // Dense workout samples inflate the mean heart rate, so its range leads instead.
  return day.metric === 'heartRate'
    ? createSection(
        'range',
        createRangeFigure({min, max}, measure, format),
        blocks.filter(({kind}) => kind === 'chart'),
      )
    : createSection(
        day.samples.length > 1 ? 'average' : 'reading',
        figure,
        blocks,
      );
}

/** Empty with under two `readings`, as the list then shows the same figure. */
export function createPressureDaySections(
  readings: readonly Pressure[],
  date: LocalDate,
  format: Formatter,
): ReportSection[] {
  const average = averagePressures(readings);
  if (!average || readings.length < 2) {
    return [];
  }
  const headline = {
    figure: createPressureFigure(average, format),
    caption: t('day.caption.average', {date: format.date(date, 'withWeekday')}),
  };
  return [
    {id: 'bloodPressure', title: t('pressure.title'), headline, blocks: []},
  ];
}
