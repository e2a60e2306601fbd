import type {DayMap} from '../../models/days';
import type {Effort} from '../../models/focus';
import type {DatedTarget, GoalKey, WeightStage} from '../../models/goal';
import type {Units} from '../../models/preferences';
import type {LocalDate} from '../../models/time';
import {advanceTrend, computeBmi} from '../body/weightTrend';
import {addDays, daysBetween, endOfMonth} from '../calendar/dates';
import {shownUnit} from '../format/units';
import {roundTo} from '../stats';
import {roundDownTo, roundUpTo} from './goalLimits';

export const MIN_TARGET_BMI = 18.5;
const MIN_LOSS_BMI = 20;
export const ADULT_AGE_YEARS = 18;
const MAX_WEEKLY_RATE_KG = 1;
const MAX_WEIGH_IN_AGE_DAYS = 90;
const SUGGESTED_LOSS_SHARE = 0.05;
const MIN_SUGGESTED_LOSS_KG = 1;
const WEIGHT_PRECISION_KG = 0.1;
/** The trend approaches a weight asymptotically, so this near counts as there. */
const ARRIVAL_TOLERANCE_KG = 0.25;
export const HOLD_TOLERANCE_KG = 1;

const WEEKLY_RATE_SHARES: Record<Effort, number> = {
  gentle: 0.0025,
  steady: 0.005,
  stretch: 0.0075,
};

export type MaternityStage = 'pregnancy' | 'lactation';

export interface BodyProfile {
  trendKg: number;
  heightCm: number;
  ageYears: number;
  maternityStage?: MaternityStage;
}

/** All that is needed to set a weight goal and to show its evidence. */
export interface WeightFit extends GoalKey {
  metric: 'weight';
  body: Partial<BodyProfile>;
  weighIns: DayMap;
  trend: DayMap;
}

export type LossRestriction = MaternityStage | 'minor' | 'lowBmi';

/** The trend at the last weigh-in on or before `date`, unless that is too old to plan from. */
export function findTrendOn(
  trend: DayMap,
  date: LocalDate,
): number | undefined {
  for (let age = 0; age <= MAX_WEIGH_IN_AGE_DAYS; age++) {
    const day = trend.get(addDays(date, -age));
    if (day) {
      return day.value;
    }
  }
  return undefined;
}

export function isCompleteProfile(
  body: Partial<BodyProfile>,
): body is BodyProfile {
  return (
    body.trendKg !== undefined &&
    body.heightCm !== undefined &&
    body.ageYears !== undefined
  );
}

/** Why no loss goal may be set, as far as the known fields of `body` tell. */
export function findLossRestriction({
  trendKg,
  heightCm,
  ageYears,
  maternityStage,
}: Partial<BodyProfile>): LossRestriction | undefined {
  if (maternityStage === 'pregnancy') {
    return maternityStage;
  }
  if (ageYears !== undefined && ageYears < ADULT_AGE_YEARS) {
    return 'minor';
  }
  const hasLowBmi =
    trendKg && heightCm && computeBmi(trendKg, heightCm) < MIN_LOSS_BMI;
  return maternityStage ?? (hasLowBmi ? 'lowBmi' : undefined);
}

/** Half a kilogram or one pound, in kilograms. */
export function getWeightStepKg(units: Units): number {
  return units.mass === 'kg' ? 0.5 : shownUnit('mass', units).size;
}

function getWeightAtBmi(bmi: number, heightCm: number): number {
  return bmi * (heightCm / 100) ** 2;
}

export function getLowestTargetKg(heightCm: number, stepKg: number): number {
  return roundUpTo(getWeightAtBmi(MIN_TARGET_BMI, heightCm), stepKg);
}

/** 5% under the trend, or less where that would pass the BMI at which loss goals stop. */
export function suggestFinalWeight(
  {trendKg, heightCm}: BodyProfile,
  stepKg: number,
): number {
  const finalKg = Math.max(
    trendKg * (1 - SUGGESTED_LOSS_SHARE),
    getWeightAtBmi(MIN_LOSS_BMI, heightCm),
  );
  return roundUpTo(Math.min(finalKg, trendKg - MIN_SUGGESTED_LOSS_KG), stepKg);
}

export function getWeeklyRateKg(trendKg: number, effort: Effort): number {
  return Math.min(MAX_WEEKLY_RATE_KG, trendKg * WEEKLY_RATE_SHARES[effort]);
}

export function getDirection(
  trendKg: number,
  finalKg: number,
): WeightStage['direction'] {
  if (Math.abs(finalKg - trendKg) <= ARRIVAL_TOLERANCE_KG) {
    return 'hold';
  }
  return finalKg < trendKg ? 'lose' : 'gain';
}

/** The trend after `dayCount` days of daily weigh-ins that lie on the planned line. */
function projectTrend(
  {finalKg, effort}: WeightStage,
  startKg: number,
  dayCount: number,
): number {
  const dailyRateKg = getWeeklyRateKg(startKg, effort) / 7;
  let trendKg = startKg;
  for (let day = 1; day <= dayCount; day++) {
    const changeKg = Math.min(dailyRateKg * day, Math.abs(finalKg - startKg));
    const weightKg = startKg + Math.sign(finalKg - startKg) * changeKg;
    trendKg = advanceTrend(trendKg, weightKg, 1);
  }
  return trendKg;
}

/** Rounded towards the start, so that following the planned line always meets it. */
function computeStageTarget(
  stage: WeightStage,
  startKg: number,
  dayCount: number,
): number {
  if (stage.direction === 'hold') {
    return stage.finalKg;
  }
  const round = stage.direction === 'lose' ? roundUpTo : roundDownTo;
  const targetKg = round(
    projectTrend(stage, startKg, dayCount),
    WEIGHT_PRECISION_KG,
  );
  return roundTo(targetKg, WEIGHT_PRECISION_KG);
}

/** The target for the month of `from`, on the way from `trendKg` to `finalKg`. */
export function createWeightTarget(
  trendKg: number,
  finalKg: number,
  effort: Effort,
  from: LocalDate,
  direction = getDirection(trendKg, finalKg),
): DatedTarget {
  const dueOn = endOfMonth(from);
  const weightStage = {direction, finalKg, effort, dueOn};
  const value = computeStageTarget(
    weightStage,
    trendKg,
    daysBetween(from, dueOn),
  );
  return {from, value, weightStage};
}

/** The stage that follows `stage`: onwards, or holding once the loss is done or must stop. */
export function createNextWeightTarget(
  {direction, finalKg, effort}: WeightStage,
  body: BodyProfile,
  from: LocalDate,
): DatedTarget {
  const {trendKg} = body;
  if (getDirection(trendKg, finalKg) !== direction) {
    return createWeightTarget(trendKg, finalKg, effort, from, 'hold');
  }
  const mustStop = direction === 'lose' && findLossRestriction(body);
  const nextKg = mustStop ? roundTo(trendKg, WEIGHT_PRECISION_KG) : finalKg;
  return createWeightTarget(trendKg, nextKg, effort, from);
}

/** The target for a period that ends on `date`: before the stage is due, the planned trend on that day. */
export function getWeightTargetOn(
  {from, value, weightStage}: DatedTarget,
  date: LocalDate,
  trend: DayMap,
): number {
  const startKg = findTrendOn(trend, from);
  return weightStage && startKg && date < weightStage.dueOn
    ? computeStageTarget(weightStage, startKg, daysBetween(from, date))
    : value;
}

export function meetsWeightTarget(
  trendKg: number,
  targetKg: number,
  direction: WeightStage['direction'] = 'lose',
): boolean {
  const excessKg = roundTo(trendKg - targetKg, WEIGHT_PRECISION_KG);
  if (direction === 'hold') {
    return Math.abs(excessKg) <= HOLD_TOLERANCE_KG;
  }
  return direction === 'lose' ? excessKg <= 0 : excessKg >= 0;
}
