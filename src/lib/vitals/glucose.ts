import {MG_DL_PER_MMOL_L} from '../../models/catalogue/body';
import type {ValueRange} from '../../models/measure';
import type {DateRange, LocalDate} from '../../models/time';
import {sum} from '../stats';
import {
  BIN_FLOORS_MG_DL,
  SLOT_MS,
  type GlucoseDay,
  type GlucoseTally,
} from './glucoseDays';

export const GLUCOSE_BANDS = [
  'veryLow',
  'low',
  'inRange',
  'high',
  'veryHigh',
] as const;
export type GlucoseBand = (typeof GLUCOSE_BANDS)[number];

const MIN_SLOT_COVERAGE = 0.7;
export const MIN_GMI_DAYS = 14;

export interface GlucoseSummary {
  /** In mmol/L: of the slots when `timeInRange` is set, else of the readings. */
  mean: number;
  readingCount: number;
  readingsInRange: number;
  /** The share of the elapsed time that readings cover, from 0 to 1. */
  coverage: number;
  /** Percentages: of time when `timeInRange` is set, else of the readings. */
  bands: Record<GlucoseBand, number>;
  /** A percentage. Needs 70% coverage. */
  timeInRange?: number;
  /** Percentages. They need 70% coverage and 14 days. */
  gmi?: number;
  variation?: number;
}

/**
 * The part of `range` over which coverage is measured. With `MIN_GMI_DAYS` or more
 * `recordedDates` it is their span, so that one sensor's wear counts in any longer range.
 */
export function getGlucoseWindow(
  range: DateRange,
  recordedDates: readonly LocalDate[],
): DateRange {
  return recordedDates.length < MIN_GMI_DAYS
    ? range
    : {from: recordedDates[0], to: recordedDates[recordedDates.length - 1]};
}

/** Each band's limits in whole mg/dL. */
export function getBandLimits(
  isPregnant: boolean,
): Record<GlucoseBand, ValueRange> {
  const inRange = isPregnant ? {min: 63, max: 140} : {min: 70, max: 180};
  return {
    veryLow: {min: 0, max: 53},
    low: {min: 54, max: inRange.min - 1},
    inRange,
    high: {min: inRange.max + 1, max: 250},
    veryHigh: {min: 251, max: Infinity},
  };
}

function mergeTallies(tallies: readonly GlucoseTally[]): GlucoseTally {
  return {
    count: sum(tallies.map(({count}) => count)),
    total: sum(tallies.map(({total}) => total)),
    squareTotal: sum(tallies.map(({squareTotal}) => squareTotal)),
    bins: BIN_FLOORS_MG_DL.map((_, index) =>
      sum(tallies.map(({bins}) => bins[index])),
    ),
  };
}

function countWithin({bins}: GlucoseTally, {min, max}: ValueRange): number {
  return sum(
    bins.filter(
      (_, index) =>
        BIN_FLOORS_MG_DL[index] >= min && BIN_FLOORS_MG_DL[index] <= max,
    ),
  );
}

/** The glucose management indicator, as a percentage. */
export function computeGmi({count, total}: GlucoseTally): number {
  return 3.31 + 0.02392 * (total / count) * MG_DL_PER_MMOL_L;
}

/** The coefficient of variation, as a percentage. */
export function computeVariation(tally: GlucoseTally): number {
  const {count, total, squareTotal} = tally;
  const variance = (squareTotal - (total * total) / count) / (count - 1);
  return (100 * Math.sqrt(Math.max(0, variance))) / (total / count);
}

/** `elapsedMs` is the length of the period that `days` come from, up to now. */
export function summariseGlucose(
  days: readonly GlucoseDay[],
  elapsedMs: number,
  isPregnant = false,
): GlucoseSummary | undefined {
  if (days.length === 0) {
    return undefined;
  }
  const limits = getBandLimits(isPregnant);
  const readings = mergeTallies(days.map(day => day.readings));
  const slots = mergeTallies(days.map(day => day.slots));
  const coverage = Math.min(1, (slots.count * SLOT_MS) / elapsedMs);
  const isContinuous = coverage >= MIN_SLOT_COVERAGE;
  const hasEnoughDays = isContinuous && days.length >= MIN_GMI_DAYS;
  const basis = isContinuous ? slots : readings;
  const bands = Object.fromEntries(
    GLUCOSE_BANDS.map(band => [
      band,
      (100 * countWithin(basis, limits[band])) / basis.count,
    ]),
  ) as Record<GlucoseBand, number>;
  return {
    mean: basis.total / basis.count,
    readingCount: readings.count,
    readingsInRange: countWithin(readings, limits.inRange),
    coverage,
    bands,
    timeInRange: isContinuous ? bands.inRange : undefined,
    gmi: hasEnoughDays ? computeGmi(slots) : undefined,
    variation: hasEnoughDays ? computeVariation(slots) : undefined,
  };
}
