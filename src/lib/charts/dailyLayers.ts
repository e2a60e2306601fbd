import type {Block, Layer, Point} from '../../models/chart';
import type {ValueRange} from '../../models/measure';
import type {DateRange, LocalDate} from '../../models/time';
import type {ColorName} from '../../models/tone';
import {dateOfDayNumber, dayNumber} from '../calendar/dates';
import {dayCount} from '../calendar/ranges';
import {median} from '../stats';
import {daySlot} from './axes';
import {getRangeCentre, type Column} from './columns';

export type GoalLookup = (date: LocalDate) => number | undefined;
type GoalStep = Extract<Layer, {kind: 'rule'}>['steps'][number];

export const PALE_OPACITY = 0.4;
const BAND_OPACITY = 0.13;

export function getColumnPoints(columns: readonly Column[]): Point[] {
  return columns.map(({range, value}) => ({
    x: getRangeCentre(range),
    y: value,
  }));
}

/** `band` across the whole of `range`. Empty without one. */
export function createBandLayer(
  range: DateRange,
  band: ValueRange | undefined,
  color: ColorName,
): Layer {
  return {
    kind: 'blocks',
    color,
    opacity: BAND_OPACITY,
    isBackdrop: true,
    blocks: band ? [{...daySlot(range), low: band.min, high: band.max}] : [],
  };
}

/** The line breaks at a missing column, unless most columns are missing. */
export function createLineLayer(
  columns: readonly Column[],
  color: ColorName,
  area = false,
): Layer {
  const points = getColumnPoints(columns);
  const columnWidth = Math.max(
    1,
    ...columns.slice(0, 3).map(({range}) => dayCount(range)),
  );
  const medianGap =
    median(points.slice(1).map(({x}, index) => x - points[index].x)) ??
    columnWidth;
  const isSparse = medianGap > 1.2 * columnWidth;
  const maxGap = isSparse ? 4 * medianGap : 1.5 * columnWidth;
  return {
    kind: 'line',
    color,
    points,
    maxGap,
    area,
    endDot: true,
    pointDots: true,
  };
}

/** Bars from zero. Those under their goal are paler. */
export function createBarLayers(
  columns: readonly Column[],
  color: ColorName,
  goalOn?: GoalLookup,
): Layer[] {
  const underGoal: Block[] = [];
  const others: Block[] = [];
  for (const {range, value} of columns) {
    const bars = value < (goalOn?.(range.to) ?? -Infinity) ? underGoal : others;
    bars.push({...daySlot(range), low: 0, high: value});
  }
  return [
    {kind: 'bars', color, opacity: PALE_OPACITY, bars: underGoal},
    {kind: 'bars', color, bars: others},
  ];
}

/** Each column's lowest to highest, with a dot at its mean. */
export function createRangeLayers(
  columns: readonly Column[],
  color: ColorName,
): Layer[] {
  const bars = columns
    .filter(({min, max}) => max > min)
    .map(({range, min, max}) => ({...daySlot(range), low: min, high: max}));
  return [
    {kind: 'bars', color, opacity: PALE_OPACITY, bars, slim: true},
    {kind: 'dots', color, points: getColumnPoints(columns)},
  ];
}

/** One step for each run of days with the same target. */
export function computeGoalSteps(
  range: DateRange,
  goalOn: GoalLookup,
): GoalStep[] {
  const steps: GoalStep[] = [];
  const lastDay = dayNumber(range.to);
  for (let day = dayNumber(range.from); day <= lastDay; day++) {
    const y = goalOn(dateOfDayNumber(day));
    const last: GoalStep | undefined = steps[steps.length - 1];
    if (last && last.y === y && last.to === day - 0.5) {
      last.to++;
    } else if (y !== undefined) {
      steps.push({from: day - 0.5, to: day + 0.5, y});
    }
  }
  return steps;
}
