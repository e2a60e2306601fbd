import {textOf} from '../../../i18n';
import type {ChartModel, LegendItem} from '../../../models/chart';
import {slotAxis, valueAxis} from '../../charts/axes';
import {formatValueRange} from '../../charts/dailyChart';
import {describeHourSlot} from '../../charts/slotChart';
import {isDefined, maxBy, nearest} from '../../collections';
import {percentile} from '../../stats';
import {getBandLimits} from '../../vitals/glucose';
import type {GlucoseDay} from '../../vitals/glucoseDays';
import type {ReportScope, SectionResult} from '../scope';
import {
  convertToMmolL,
  describeWindow,
  type GlucoseInput,
} from './glucoseRange';

/** The median (`y`) and the 10th and 90th percentiles of the clock hour `x`. */
interface ProfilePoint {
  x: number;
  y: number;
  low: number;
  high: number;
}

const HOURS = Array.from({length: 24}, (_, hour) => hour);
const MIN_DAYS_PER_HOUR = 3;
const MIN_HOUR_COUNT = 18;

const t = textOf('reports');

function computeProfile(days: readonly GlucoseDay[]): ProfilePoint[] {
  return HOURS.flatMap(hour => {
    const values = days.map(({hourly}) => hourly[hour]).filter(isDefined);
    const [low = 0, y = 0, high = 0] = [10, 50, 90].map(rank =>
      percentile(values, rank),
    );
    return values.length < MIN_DAYS_PER_HOUR ? [] : [{x: hour, y, low, high}];
  });
}

/** A typical day from a sensor's readings. Spot readings cover too few hours for one. */
export function createGlucoseProfileSection(
  {window, days, isPregnant}: GlucoseInput,
  scope: ReportScope,
): SectionResult | undefined {
  const {format} = scope;
  const points = computeProfile(days);
  const peak = maxBy(points, ({y}) => y);
  if (!peak || points.length < MIN_HOUR_COUNT) {
    return undefined;
  }
  const slots = HOURS.map(hour => describeHourSlot(hour * 60, format));
  const {min, max} = convertToMmolL(getBandLimits(isPregnant).inRange);
  const x = slotAxis(slots.map(({label}) => label));
  const summary = t('glucose.peak', {
    hour: slots[peak.x].title,
    amount: format.amount('glucose', peak.y),
  });
  const chart: ChartModel = {
    x,
    y: valueAxis(
      [min, max, ...points.flatMap(({low, high}) => [low, high])],
      'glucose',
      format,
    ),
    layers: [
      {kind: 'ribbon', color: 'water', opacity: 0.2, points},
      {kind: 'line', color: 'water', points},
      {
        kind: 'rule',
        color: 'ink',
        steps: [min, max].map(y => ({from: x.min, to: x.max, y})),
      },
    ],
    summary,
    readoutAt(at) {
      const point = nearest(points, at, each => each.x) ?? peak;
      const spread = formatValueRange(
        {min: point.low, max: point.high},
        'glucose',
        format,
      );
      return {
        x: point.x,
        y: point.y,
        text: format.amount('glucose', point.y),
        title: `${slots[point.x].title} · ${spread}`,
      };
    },
  };
  const legend: LegendItem[] = [
    {label: t('glucose.median'), color: 'water'},
    {label: t('glucose.mostDays'), color: 'water', opacity: 0.25},
    {label: t('glucose.limits'), color: 'ink', dashed: true},
  ];
  return {
    id: 'glucoseProfile',
    title: t('glucose.profile'),
    aside: describeWindow(window, scope),
    blocks: [
      {kind: 'chart', chart, legend},
      {kind: 'sentence', text: summary},
    ],
  };
}
