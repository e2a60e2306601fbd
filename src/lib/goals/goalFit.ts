import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import {bodyMetrics} from '../../models/catalogue/body';
import type {Effort} from '../../models/focus';
import type {DatedTarget} from '../../models/goal';
import type {ValueRange} from '../../models/measure';
import type {Units} from '../../models/preferences';
import type {LocalDate} from '../../models/time';
import type {Formatter} from '../format/formatter';
import {parseAmount, type Parsed} from '../input/parseAmount';
import {buildAmountEvidence, type Evidence} from './evidence';
import {createAmountTarget, fitTarget, type AmountFit} from './fitTarget';
import {getAllowedRange, roundDownTo} from './goalLimits';
import {getMetricName} from './goalText';
import {buildWeightEvidence} from './weightEvidence';
import {
  createWeightTarget,
  findLossRestriction,
  getDirection,
  getLowestTargetKg,
  getWeightStepKg,
  isCompleteProfile,
  suggestFinalWeight,
  type BodyProfile,
  type WeightFit,
} from './weightTarget';

/*
 * The one interface over amount and weight goals. A goal's "setting" is the figure
 * that the user chooses: the target itself, or for weight the final weight.
 */

export type GoalFit = AmountFit | WeightFit;

const t = textOf('goals');
const MAX_GAIN_SHARE = 0.25;

export function getFitName(fit: GoalFit): string {
  return getMetricName(
    fit.metric,
    fit.metric === 'sleep' && fit.measuresTimeInBed,
  );
}

/** The fitted setting, or `undefined` if no goal to lose weight can be set. */
export function suggestSetting(
  fit: GoalFit,
  effort: Effort,
  units: Units,
): number | undefined {
  if (fit.metric !== 'weight') {
    return fitTarget(fit, effort);
  }
  return isCompleteProfile(fit.body) && !findLossRestriction(fit.body)
    ? suggestFinalWeight(fit.body, getWeightStepKg(units))
    : undefined;
}

export function getSetting(target: DatedTarget): number {
  return target.weightStage?.finalKg ?? target.value;
}

export function getStepperRange(
  fit: GoalFit,
  units: Units,
): ValueRange & {step: number} {
  if (fit.metric !== 'weight') {
    const {floor, ceiling, step} = fit.limits;
    return {min: floor, max: ceiling, step};
  }
  const step = getWeightStepKg(units);
  const {heightCm = 0, trendKg = 0} = fit.body;
  return {
    min: getLowestTargetKg(heightCm, step),
    max: roundDownTo(trendKg - step, step),
    step,
  };
}

export function createTarget(
  fit: GoalFit,
  setting: number,
  effort: Effort,
  today: LocalDate,
): DatedTarget {
  return fit.metric === 'weight'
    ? createWeightTarget(fit.body.trendKg ?? setting, setting, effort, today)
    : createAmountTarget(fit, setting, today);
}

export function buildEvidence(
  fit: GoalFit,
  target: DatedTarget,
  format: Formatter,
): Evidence | undefined {
  return fit.metric === 'weight'
    ? buildWeightEvidence(fit, target, format)
    : buildAmountEvidence(fit, target.value, format);
}

/** Why not even a goal to hold or gain weight may be set. */
export function findWeightGoalBan(
  body: Partial<BodyProfile>,
): string | undefined {
  const restriction = findLossRestriction(body);
  return restriction === 'pregnancy' || restriction === 'minor'
    ? t(`weight.restriction.${restriction}`)
    : undefined;
}

export function canSetTarget(fit: GoalFit): boolean {
  return (
    fit.metric !== 'weight' ||
    (isCompleteProfile(fit.body) && !findWeightGoalBan(fit.body))
  );
}

export function describeMissingDetails(
  {trendKg, heightCm, ageYears}: Partial<BodyProfile>,
  format: Formatter,
): string {
  const fields = [
    ...(trendKg === undefined ? [t('weight.field.weight')] : []),
    ...(heightCm === undefined ? [t('weight.field.height')] : []),
    ...(ageYears === undefined ? [t('weight.field.birthDate')] : []),
  ];
  return t('weight.needs', {fields: format.list(fields)});
}

function validateFinalWeight(
  finalKg: number,
  body: Partial<BodyProfile>,
  format: Formatter,
): string | undefined {
  if (!isCompleteProfile(body)) {
    return describeMissingDetails(body, format);
  }
  const restriction = findLossRestriction(body);
  if (restriction && getDirection(body.trendKg, finalKg) === 'lose') {
    return t(`weight.restriction.${restriction}`);
  }
  const stepKg = getWeightStepKg(format.units);
  const minKg = getLowestTargetKg(body.heightCm, stepKg);
  if (finalKg < minKg) {
    return t('weight.tooLow', {min: format.amount('mass', minKg)});
  }
  const maxKg = Math.max(
    minKg,
    roundDownTo(body.trendKg * (1 + MAX_GAIN_SHARE), stepKg),
  );
  return finalKg > maxKg
    ? t('weight.tooHigh', {max: format.amount('mass', maxKg)})
    : findWeightGoalBan(body);
}

/** Reads a typed setting and checks it against every safety limit. */
export function parseSetting(
  text: string,
  fit: GoalFit,
  format: Formatter,
): Parsed<number> {
  const {measure} = METRICS[fit.metric];
  if (fit.metric !== 'weight') {
    const range = getAllowedRange(fit.metric, fit.limits);
    return parseAmount(text, measure, range, format);
  }
  const parsed = parseBodyMeasurement(text, 'weight', format);
  const error =
    parsed.ok && validateFinalWeight(parsed.value, fit.body, format);
  return error ? {ok: false, error} : parsed;
}

export function parseBodyMeasurement(
  text: string,
  metric: 'weight' | 'height',
  format: Formatter,
): Parsed<number> {
  const {measure, range} = bodyMetrics[metric];
  return parseAmount(text, measure, range, format);
}
