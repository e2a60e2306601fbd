import {textOf} from '../../i18n';
import type {ChartModel} from '../../models/chart';
import type {FocusId} from '../../models/focus';
import type {SnapshotFocus, SnapshotPoint} from '../../models/snapshot';
import {getFocusName} from '../focus/focusText';
import {SIGNAL_DAYS} from '../focus/indicator';
import type {MainMeasure} from '../focus/mainMeasure';
import type {Formatter} from '../format/formatter';
import {NO_VALUE} from '../format/numbers';
import type {GoalCard} from '../goals/goalCard';
import {summariseGoal} from '../goals/goalSummary';
import {describeRunningPeriod} from '../goals/goalText';
import {createLink} from '../links/links';
import {clamp, extent} from '../stats';
import {getSnapshotColor} from './snapshotGoals';

const t = textOf('surfaces');

type Measure = Omit<MainMeasure, 'text'>;

const NO_MEASURE: Measure = {
  figure: {value: NO_VALUE, unit: ''},
  caption: t('noMeasure'),
  color: 'water',
};

function computeFraction(value: number, from: number, to: number): number {
  return from === to ? 0.5 : Number(((value - from) / (to - from)).toFixed(3));
}

/** The last `SIGNAL_DAYS` of the chart's trend line. Empty with fewer than two points. */
function buildSparkline({layers, x}: ChartModel): SnapshotPoint[] {
  const {points = [], maxGap = Infinity} =
    layers.findLast(layer => layer.kind === 'line') ?? {};
  const recent = points.filter(point => point.x > x.max - SIGNAL_DAYS);
  const range = extent(recent.map(({y}) => y));
  if (!range || recent.length < 2) {
    return [];
  }
  return recent.map((point, index) => ({
    x: computeFraction(point.x, recent[0].x, recent[recent.length - 1].x),
    y: computeFraction(point.y, range.max, range.min),
    isSegmentStart: index === 0 || point.x - recent[index - 1].x > maxGap,
  }));
}

/** The lead goal stands in for a main measure that has no data. */
export function getGoalMeasure(card: GoalCard, format: Formatter): Measure {
  return {
    figure: summariseGoal(card, format).figure,
    caption: t('goalCaption', {
      name: card.name,
      running: describeRunningPeriod(card.goal),
    }),
    color: card.color,
    progress: card.current.value === undefined ? undefined : card.share,
  };
}

export function buildSnapshotFocus(
  focus: FocusId,
  {figure, caption, color, chart, progress}: Measure = NO_MEASURE,
): SnapshotFocus {
  return {
    name: getFocusName(focus),
    value: figure.value,
    unit: figure.unit,
    caption,
    color: getSnapshotColor(color),
    sparkline: chart ? buildSparkline(chart) : [],
    share: progress === undefined ? undefined : clamp(progress, 0, 1),
    link: createLink('focus'),
  };
}
