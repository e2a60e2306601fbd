import {METRICS} from '../../models/catalogue';
import type {Block, ChartModel} from '../../models/chart';
import type {GoalMetric} from '../../models/goal';
import type {DateRange} from '../../models/time';
import {dateAxis, daySlot, valueAxis} from '../charts/axes';
import {isDefined, nearest} from '../collections';
import type {Formatter} from '../format/formatter';
import {reachesTarget} from './periods';

const MISSED_OPACITY = 0.4;

export interface TargetBar {
  range: DateRange;
  value: number;
  /** Absent where no goal applied. */
  target?: number;
}

interface TargetChartOptions {
  metric: GoalMetric;
  range: DateRange;
  /** In date order. */
  bars: TargetBar[];
  targets: {range: DateRange; target: number}[];
  summary: string;
}

function getCentre({range}: TargetBar): number {
  const {from, to} = daySlot(range);
  return (from + to) / 2;
}

/** One bar per day, week or month under a dashed target. Bars that reach it are solid. */
export function buildTargetChart(
  {metric, range, bars, targets, summary}: TargetChartOptions,
  format: Formatter,
): ChartModel {
  const {measure, tone: color} = METRICS[metric];
  const isReached = ({value, target}: TargetBar): boolean =>
    isDefined(target) && reachesTarget(value, target);
  const toBlock = (bar: TargetBar): Block => ({
    ...daySlot(bar.range),
    low: 0,
    high: bar.value,
  });
  const steps = targets.map(step => ({...daySlot(step.range), y: step.target}));
  const values = [...bars.map(({value}) => value), ...steps.map(({y}) => y)];
  return {
    x: dateAxis(range, format),
    y: valueAxis(values, measure, format, true),
    layers: [
      {
        kind: 'bars',
        color,
        opacity: MISSED_OPACITY,
        bars: bars.filter(bar => !isReached(bar)).map(toBlock),
      },
      {kind: 'bars', color, bars: bars.filter(isReached).map(toBlock)},
      {kind: 'rule', color: 'ink', steps},
    ],
    summary,
    readoutAt(x) {
      const bar = nearest(bars, x, getCentre);
      return (
        bar && {
          x: getCentre(bar),
          title: format.range(bar.range),
          text: format.amount(measure, bar.value),
        }
      );
    },
  };
}
