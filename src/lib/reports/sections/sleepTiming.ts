import {textOf} from '../../../i18n';
import type {Axis, ChartModel} from '../../../models/chart';
import type {DayMap} from '../../../models/days';
import type {ReportSeries, ReportStat} from '../../../models/report';
import {DAY_MIN} from '../../../models/time';
import {steppedAxis} from '../../charts/axes';
import {createSpanChart} from '../../charts/spanChart';
import {mapValues} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {
  computeClockSpread,
  computeMeanClockMinute,
  getNightSpan,
  MIN_TIMING_NIGHTS,
  subtractClockMinutes,
} from '../../sleep/timing';
import {extent} from '../../stats';
import {createMissingStat, createStatBlocks} from '../statBlocks';
import {
  getChartOptions,
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';
import type {Nights} from './sleepDuration';

/** Clock minutes. */
interface NightTimes {
  bedtime: number;
  wakeTime: number;
}

const FIELDS = ['bedtime', 'wakeTime'] as const;
const AXIS_STEPS_MIN = [60, 120, 180, 240, 300, 360, 480, 720];

const t = textOf('reports');

/** Runs downwards, so that a night reads from the top. */
function createClockAxis(minutes: readonly number[], format: Formatter): Axis {
  const {min, max} = extent(minutes) ?? {min: 0, max: 0};
  const origin = Math.floor(min / 60) * 60;
  const axis = steppedAxis(
    {min: 0, max: max - origin},
    AXIS_STEPS_MIN,
    offset => format.clock(origin + offset),
  );
  return {
    min: origin + axis.max,
    max: origin,
    ticks: axis.ticks.map(({at, label}) => ({at: origin + at, label})),
  };
}

function createTimingChart(
  times: DayMap<NightTimes>,
  scope: ReportScope,
): ChartModel {
  const {format} = scope;
  const bedtimes = [...times.values()].map(({bedtime}) => bedtime);
  const centre = computeMeanClockMinute(bedtimes) ?? 0;
  const unwrapBedtime = ({bedtime}: NightTimes): number =>
    centre + subtractClockMinutes(bedtime, centre);
  const unwrapWakeTime = (night: NightTimes): number =>
    unwrapBedtime(night) +
    ((night.wakeTime - night.bedtime + DAY_MIN) % DAY_MIN);
  return createSpanChart(
    {
      ...getChartOptions(t('sleep.timing'), scope),
      lows: pluckDays(times, unwrapBedtime),
      highs: pluckDays(times, unwrapWakeTime),
      color: 'sleep',
      createAxis: minutes => createClockAxis(minutes, format),
      formatValue: format.clock,
      formatSpan: (low, high) =>
        textOf('common')('date.range', {
          from: format.clock(low),
          to: format.clock(high),
        }),
    },
    format,
  );
}

function createClockStat(
  field: keyof NightTimes,
  times: DayMap<NightTimes>,
  format: Formatter,
): ReportStat {
  const name = t(`sleep.${field}`);
  const minutes = [...times.values()].map(night => night[field]);
  const meanMinute = computeMeanClockMinute(minutes);
  if (minutes.length < MIN_TIMING_NIGHTS) {
    const count = MIN_TIMING_NIGHTS - minutes.length;
    return createMissingStat(name, t('sleep.needsNights', {count}));
  }
  if (meanMinute === undefined) {
    return createMissingStat(name, t('sleep.variesWidely'));
  }
  const amount = format.amount('duration', computeClockSpread(minutes));
  return {
    label: name,
    figure: {value: format.clock(meanMinute), unit: ''},
    note: t('sleep.spread', {amount}),
  };
}

export function createTimingSection(
  {days}: Nights,
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const times = mapValues(selectDays(days, scope.range), night => {
    const span = getNightSpan(night);
    return (
      span && {
        bedtime: format.calendar.clockMinuteOf(span.start),
        wakeTime: format.calendar.clockMinuteOf(span.end),
      }
    );
  });
  if (times.size === 0) {
    return undefined;
  }
  // A single night is truncated as a clock shows it. Means use the exact times.
  const clockTimes = mapValues(times, ({bedtime, wakeTime}) => ({
    bedtime: Math.floor(bedtime),
    wakeTime: Math.floor(wakeTime),
  }));
  const series = FIELDS.map((id): ReportSeries => ({
    id,
    name: t(`sleep.${id}`),
    measure: 'clock',
    isTotal: false,
    days: pluckDays(clockTimes, night => night[id]),
  }));
  return {
    id: 'timing',
    title: t('sleep.timing'),
    blocks: [
      {kind: 'chart', chart: createTimingChart(clockTimes, scope)},
      ...createStatBlocks(
        FIELDS.map(field => createClockStat(field, times, format)),
      ),
    ],
    series,
  };
}
