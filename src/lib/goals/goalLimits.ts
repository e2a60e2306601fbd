import {METRICS} from '../../models/catalogue';
import type {FocusId} from '../../models/focus';
import type {GoalKey, GoalMetric} from '../../models/goal';
import type {ValueRange} from '../../models/measure';
import type {Units} from '../../models/preferences';
import type {CalendarUnit} from '../../models/time';
import {shownUnit, type UnitId} from '../format/units';
import {roundTo} from '../stats';

/** The metrics whose goal is an amount to reach. Weight has rules of its own. */
export type AmountMetric = Exclude<GoalMetric, 'weight'>;

export interface AmountKey extends GoalKey {
  metric: AmountMetric;
}

/** In the metric's base unit, for one period. */
export interface GoalLimits {
  step: number;
  floor: number;
  /** The target when there is too little data to fit one. */
  startingPoint: number;
  /** The level past which a target holds instead of rising. */
  aim?: number;
  ceiling: number;
}

export interface LimitContext {
  focus?: FocusId;
  ageYears?: number;
  units: Units;
}

export const NOMINAL_DAYS: Record<CalendarUnit, number> = {
  day: 1,
  week: 7,
  month: 30,
};

/** The period that each metric's limits are stated for, and that a new goal starts with. */
export const USUAL_PERIODS: Record<GoalMetric, CalendarUnit> = {
  steps: 'day',
  activeEnergy: 'day',
  sleep: 'day',
  exercise: 'week',
  water: 'day',
  weight: 'month',
};

// prettier-ignore
const BASE_LIMITS: Record<AmountMetric, GoalLimits> = {
  steps: {step: 100, floor: 1000, startingPoint: 6000, aim: 10_000, ceiling: 50_000},
  sleep: {step: 5, floor: 360, startingPoint: 420, aim: 480, ceiling: 540},
  exercise: {step: 5, floor: 30, startingPoint: 90, aim: 150, ceiling: 2520},
  activeEnergy: {step: 10, floor: 100, startingPoint: 300, ceiling: 4000},
  water: {step: 50, floor: 1200, startingPoint: 1800, aim: 2500, ceiling: 3500},
};

const SENIOR_AGE_YEARS = 60;
const SENIOR_STEPS_AIM = 8000;
const HIGH_EXERCISE_AIM_MIN = 300;

/** Steps in non-base display units, so that a target is exactly the figure shown. */
const DISPLAY_STEPS: Partial<Record<UnitId, number>> = {flOz: 2, kJ: 50};

function getBaseAim(
  metric: AmountMetric,
  {focus, ageYears = 0}: LimitContext,
): number | undefined {
  if (metric === 'steps' && ageYears >= SENIOR_AGE_YEARS) {
    return SENIOR_STEPS_AIM;
  }
  if (metric === 'exercise' && (focus === 'sport' || focus === 'loseWeight')) {
    return HIGH_EXERCISE_AIM_MIN;
  }
  return BASE_LIMITS[metric].aim;
}

export function roundDownTo(value: number, step: number): number {
  return Math.floor(value / step + 1e-9) * step;
}

export function roundUpTo(value: number, step: number): number {
  return -roundDownTo(-value, step);
}

export function getGoalLimits(
  {metric, period}: AmountKey,
  context: LimitContext,
): GoalLimits {
  const base = BASE_LIMITS[metric];
  // A sleep goal is a mean per night, so it does not grow with its period.
  const scale =
    metric === 'sleep'
      ? 1
      : NOMINAL_DAYS[period] / NOMINAL_DAYS[USUAL_PERIODS[metric]];
  const unit = shownUnit(METRICS[metric].measure, context.units);
  const baseStep = (DISPLAY_STEPS[unit.id] ?? base.step) * unit.size;
  const scaleLimit = (value: number): number =>
    Math.max(baseStep, roundTo(value * scale, baseStep));
  const aim = getBaseAim(metric, context);
  return {
    step: scaleLimit(baseStep),
    floor: roundUpTo(base.floor * scale, baseStep),
    startingPoint: scaleLimit(base.startingPoint),
    aim: aim && scaleLimit(aim),
    ceiling: roundDownTo(base.ceiling * scale, baseStep),
  };
}

/** What a user may type. Only the sleep floor is a safety limit; the other floors bind the fit alone. */
export function getAllowedRange(
  metric: AmountMetric,
  limits: GoalLimits,
): ValueRange {
  return {
    min: metric === 'sleep' ? limits.floor : limits.step,
    max: limits.ceiling,
  };
}
