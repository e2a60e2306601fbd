import type {ValueRange} from '../../models/measure';
import type {LocalDate} from '../../models/time';
import {clamp} from '../stats';

export const TERM_WEEK = 40;
export const EARLY_GAIN_END_WEEK = 13;
const EARLY_GAIN_KG: ValueRange = {min: 0.5, max: 2};

/** Institute of Medicine (2009): total gain by BMI before pregnancy. */
const TOTAL_GAIN_KG: {
  belowBmi: number;
  single: ValueRange;
  twins?: ValueRange;
}[] = [
  {belowBmi: 18.5, single: {min: 12.5, max: 18}},
  {belowBmi: 25, single: {min: 11.5, max: 16}, twins: {min: 17, max: 25}},
  {belowBmi: 30, single: {min: 7, max: 11.5}, twins: {min: 14, max: 23}},
  {belowBmi: Infinity, single: {min: 5, max: 9}, twins: {min: 11, max: 19}},
];

export interface WeighIn {
  date: LocalDate;
  /** Gestational age, with days as a fraction. */
  week: number;
  weightKg: number;
}

export interface PregnancyWeight {
  /** Oldest first. */
  weighIns: WeighIn[];
  startWeightKg?: number;
  heightCm?: number;
  startBmi?: number;
  isTwins: boolean;
}

/** `undefined` for twins under a BMI of 18.5, for which no range is published. */
export function getTotalGainKg(
  startBmi: number,
  isTwins: boolean,
): ValueRange | undefined {
  const row = TOTAL_GAIN_KG.find(({belowBmi}) => startBmi < belowBmi);
  return isTwins ? row?.twins : row?.single;
}

/** The guide range at `week`. It exists only for one baby and a known `startBmi`. */
export function computeGainBandKg(
  {startBmi, isTwins}: Pick<PregnancyWeight, 'startBmi' | 'isTwins'>,
  week: number,
): ValueRange | undefined {
  const total =
    startBmi === undefined || isTwins
      ? undefined
      : getTotalGainKg(startBmi, false);
  if (!total) {
    return undefined;
  }
  const earlyShare = clamp(week / EARLY_GAIN_END_WEEK, 0, 1);
  const lateShare = clamp(
    (week - EARLY_GAIN_END_WEEK) / (TERM_WEEK - EARLY_GAIN_END_WEEK),
    0,
    1,
  );
  const interpolateLimit = (limit: keyof ValueRange): number =>
    EARLY_GAIN_KG[limit] * earlyShare +
    (total[limit] - EARLY_GAIN_KG[limit]) * lateShare;
  return {min: interpolateLimit('min'), max: interpolateLimit('max')};
}
