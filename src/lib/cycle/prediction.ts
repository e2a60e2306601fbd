import type {Cycle, PeriodEstimate, Prediction} from '../../models/cycle';
import type {StageInterval} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {daysEnding, oneDay, widen} from '../calendar/ranges';
import {median, roundTo, sum} from '../stats';
import {hasUsableLength, listPauses} from './cycles';
import {getLifeStageOn, overlapsRange} from './lifeStage';

export const RECENT_CYCLE_COUNT = 12;
const MIN_CYCLES_FOR_OUTLIERS = 3;
const OUTLIER_RATIO = 1.75;
/** A short history is pulled towards a standard deviation of 3 days. */
const PRIOR_SUM_OF_SQUARES = 27;
const Z_80_PERCENT = 1.28;
const MIN_MARGIN_DAYS = 2;
const LUTEAL_DAYS = 14;
const FERTILE_DAYS = 6;
const MAX_MARGIN_FOR_FERTILE_DAYS = 5;

function computeMarginDays(lengths: readonly number[]): number {
  const count = lengths.length;
  const meanLength = sum(lengths) / count;
  const sumOfSquares = sum(lengths.map(length => (length - meanLength) ** 2));
  const variance = (PRIOR_SUM_OF_SQUARES + sumOfSquares) / (count + 2);
  return Math.max(
    MIN_MARGIN_DAYS,
    roundTo(Z_80_PERCENT * Math.sqrt(variance * (1 + 1 / count)), 1),
  );
}

/** Splits the usable cycles into typical lengths and cycles that may hide an unlogged period. */
export function separateOutliers(cycles: readonly Cycle[]): {
  lengths: number[];
  outliers: Cycle[];
} {
  const usable = cycles.filter(hasUsableLength);
  const lengths = usable.map(({lengthDays}) => lengthDays);
  const limit =
    lengths.length >= MIN_CYCLES_FOR_OUTLIERS
      ? OUTLIER_RATIO * (median(lengths) ?? Infinity)
      : Infinity;
  return {
    lengths: lengths.filter(length => length < limit),
    outliers: usable.filter(({lengthDays}) => lengthDays >= limit),
  };
}

function estimateNextPeriod(
  cycles: readonly Cycle[],
  today: LocalDate,
  isLessCertain: boolean,
): PeriodEstimate | undefined {
  const {lengths, outliers} = separateOutliers(
    cycles.filter(hasUsableLength).slice(-RECENT_CYCLE_COUNT),
  );
  const medianLength = median(lengths);
  if (medianLength === undefined) {
    return undefined;
  }
  const cycleLengthDays = roundTo(medianLength, 1);
  const date = addDays(cycles[cycles.length - 1].start, cycleLengthDays);
  const marginDays = computeMarginDays(lengths);
  const window = widen(oneDay(date), marginDays);
  return {
    status: 'estimated',
    date,
    window,
    marginDays,
    cycleLengthDays,
    cycleCount: lengths.length,
    isLate: today > window.to,
    isLessCertain,
    fertileWindow:
      isLessCertain || marginDays > MAX_MARGIN_FOR_FERTILE_DAYS
        ? undefined
        : daysEnding(addDays(date, -LUTEAL_DAYS), FERTILE_DAYS),
    outliers,
  };
}

/** Predicts from the last logged start. A late period never moves the estimate forward. */
export function predictPeriod(
  cycles: readonly Cycle[],
  intervals: readonly StageInterval[],
  today: LocalDate,
): Prediction {
  const pauses = listPauses(intervals);
  const activePause = pauses.find(pause => overlapsRange(pause, oneDay(today)));
  if (activePause) {
    return {status: 'paused', reason: activePause.kind};
  }
  const previousCycle = cycles.at(-2);
  if (
    !previousCycle ||
    pauses.some(pause =>
      overlapsRange(pause, {from: previousCycle.start, to: today}),
    )
  ) {
    return {status: 'needsMoreCycles'};
  }
  const isLessCertain = getLifeStageOn(intervals, today).stage !== 'cycling';
  return (
    estimateNextPeriod(cycles, today, isLessCertain) ?? {
      status: 'needsMoreCycles',
    }
  );
}
