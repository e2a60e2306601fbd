import type {ReadState} from '../../models/days';
import type {Effort} from '../../models/focus';
import type {DatedTarget} from '../../models/goal';
import type {LocalDate} from '../../models/time';
import {clamp, percentile, roundTo} from '../stats';
import type {Baseline} from './baseline';
import {NOMINAL_DAYS, type AmountKey, type GoalLimits} from './goalLimits';

/** All that is needed to fit an amount goal and to show its evidence. */
export interface AmountFit extends AmountKey {
  limits: GoalLimits;
  baseline: Baseline;
  measuresTimeInBed: boolean;
  /** Whether a check-in may offer to raise the target. */
  mayRise: boolean;
  /** Whether anything has recorded the metric in the days read. */
  hasSource: boolean;
  state: ReadState;
}

type FitInput = Pick<AmountFit, 'metric' | 'period' | 'limits' | 'baseline'>;

const EFFORT_PERCENTILES: Record<Effort, number> = {
  gentle: 30,
  steady: 55,
  stretch: 75,
};
const HOLDING_PERCENTILE = 40;

export function canFit({baseline}: FitInput): boolean {
  return baseline.missingCount === 0;
}

/** The ratio of the goal's period to one baseline sample. */
export function getSampleScale({metric, period}: AmountKey): number {
  return period === 'month' && metric !== 'sleep'
    ? NOMINAL_DAYS.month / NOMINAL_DAYS.week
    : 1;
}

export function fitTarget(fit: FitInput, effort: Effort): number {
  const {metric, baseline, limits} = fit;
  if (!canFit(fit)) {
    return limits.startingPoint;
  }
  const values = baseline.samples.map(({value}) => value * getSampleScale(fit));
  const getPercentile = (rank: number): number => percentile(values, rank) ?? 0;
  const mayPassAim =
    effort === 'stretch' && metric !== 'sleep' && metric !== 'water';
  const cap =
    mayPassAim || limits.aim === undefined
      ? Infinity
      : Math.max(limits.aim, getPercentile(HOLDING_PERCENTILE));
  const value = Math.min(cap, getPercentile(EFFORT_PERCENTILES[effort]));
  return clamp(roundTo(value, limits.step), limits.floor, limits.ceiling);
}

export function createAmountTarget(
  fit: AmountFit,
  value: number,
  from: LocalDate,
): DatedTarget {
  const isStartingPoint = !canFit(fit) && value === fit.limits.startingPoint;
  return {
    from,
    value,
    ...(isStartingPoint && {isStartingPoint}),
    ...(fit.measuresTimeInBed && {measuresTimeInBed: true}),
  };
}
