import {isDefined} from '../collections';
import {clamp, mean} from '../stats';

/** One element per consecutive day; `undefined` is a missing value. */
export type DailyValues = readonly (number | undefined)[];

export interface AdjustedSeries {
  values: DailyValues;
  /** `values` without the weekday pattern and slow drift. */
  residuals: DailyValues;
  /** Root mean square of `residuals`. */
  residualRms: number;
  /** Lag-1 autocorrelation of `residuals`, from 0 to `MAX_AUTOCORRELATION`. */
  autocorrelation: number;
}

const WEEK_DAYS = 7;
const MOVING_MEAN_RADIUS_DAYS = 14;
const MAX_AUTOCORRELATION = 0.9;

export function computeDotProduct(
  a: readonly number[],
  b: readonly number[],
): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) {
    total += a[index] * b[index];
  }
  return total;
}

export function computeRms(values: readonly number[]): number {
  return values.length === 0
    ? 0
    : Math.sqrt(computeDotProduct(values, values) / values.length);
}

function subtractWeekdayMeans(values: DailyValues): DailyValues {
  const totals = new Array<number>(WEEK_DAYS).fill(0);
  const counts = new Array<number>(WEEK_DAYS).fill(0);
  values.forEach((value, index) => {
    if (value !== undefined) {
      totals[index % WEEK_DAYS] += value;
      counts[index % WEEK_DAYS]++;
    }
  });
  return values.map((value, index) =>
    value === undefined
      ? undefined
      : value - totals[index % WEEK_DAYS] / counts[index % WEEK_DAYS],
  );
}

function subtractMovingMean(values: DailyValues): DailyValues {
  const prefixSums = [0];
  const prefixCounts = [0];
  values.forEach((value, index) => {
    prefixSums.push(prefixSums[index] + (value ?? 0));
    prefixCounts.push(prefixCounts[index] + (value === undefined ? 0 : 1));
  });
  return values.map((value, index) => {
    if (value === undefined) {
      return undefined;
    }
    const start = Math.max(0, index - MOVING_MEAN_RADIUS_DAYS);
    const end = Math.min(values.length, index + MOVING_MEAN_RADIUS_DAYS + 1);
    const count = prefixCounts[end] - prefixCounts[start];
    return value - (prefixSums[end] - prefixSums[start]) / count;
  });
}

function estimateAutocorrelation(residuals: DailyValues, rms: number): number {
  const products: number[] = [];
  for (let index = 1; index < residuals.length; index++) {
    const previous = residuals[index - 1];
    const current = residuals[index];
    if (previous !== undefined && current !== undefined) {
      products.push(previous * current);
    }
  }
  const covariance = mean(products) ?? 0;
  return rms === 0 ? 0 : clamp(covariance / rms ** 2, 0, MAX_AUTOCORRELATION);
}

/** Removes what two unrelated series have in common: the weekly rhythm and seasonal drift. */
export function adjustSeries(values: DailyValues): AdjustedSeries {
  const residuals = subtractMovingMean(subtractWeekdayMeans(values));
  const residualRms = computeRms(residuals.filter(isDefined));
  return {
    values,
    residuals,
    residualRms,
    autocorrelation: estimateAutocorrelation(residuals, residualRms),
  };
}
