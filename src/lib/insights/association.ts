import {clamp} from '../stats';
import {
  computeDotProduct,
  computeRms,
  type AdjustedSeries,
  type DailyValues,
} from './adjustment';

export const MIN_PAIRED_DAYS = 42;
const CLIP_RMS_MULTIPLE = 2.5;
/** A residual RMS below this is floating-point error, not variation. */
const MIN_RESIDUAL_RMS = 1e-9;

export interface Association {
  /** The indices of the days on which both series have a value. */
  pairedIndices: number[];
  slope: number;
  correlation: number;
  zScore: number;
}

interface WhitenedPairs {
  pairedIndices: number[];
  xs: number[];
  ys: number[];
}

/** The Prais-Winsten transform over the paired days, with `autocorrelation` decaying across gaps. */
function whitenPairs(
  driver: DailyValues,
  outcome: DailyValues,
  autocorrelation: number,
): WhitenedPairs {
  const pairs: WhitenedPairs = {pairedIndices: [], xs: [], ys: []};
  let previousX = 0;
  let previousY = 0;
  let weight = 0;
  for (let index = 0; index < driver.length; index++) {
    const x = driver[index];
    const y = outcome[index];
    weight *= autocorrelation;
    if (x !== undefined && y !== undefined) {
      const scale = Math.sqrt(1 - weight * weight);
      pairs.pairedIndices.push(index);
      pairs.xs.push((x - weight * previousX) / scale);
      pairs.ys.push((y - weight * previousY) / scale);
      previousX = x;
      previousY = y;
      weight = 1;
    }
  }
  return pairs;
}

function clipOutliers(values: readonly number[]): number[] {
  const limit = CLIP_RMS_MULTIPLE * computeRms(values);
  const clipped = values.slice();
  for (let index = 0; index < clipped.length; index++) {
    if (clipped[index] > limit) {
      clipped[index] = limit;
    } else if (clipped[index] < -limit) {
      clipped[index] = -limit;
    }
  }
  return clipped;
}

function computeCorrelation(xs: number[], ys: number[]): number {
  const correlation =
    computeDotProduct(xs, ys) /
    Math.sqrt(computeDotProduct(xs, xs) * computeDotProduct(ys, ys));
  // Rounding can push a perfect correlation outside the domain of atanh.
  return clamp(correlation, -1, 1);
}

function hasVariation(
  {values, residualRms}: AdjustedSeries,
  indices: readonly number[],
): boolean {
  return (
    residualRms > MIN_RESIDUAL_RMS &&
    indices.some(index => values[index] !== values[indices[0]])
  );
}

/** Returns `undefined` with fewer than `MIN_PAIRED_DAYS` pairs, or if either series is constant. */
export function measureAssociation(
  driver: AdjustedSeries,
  outcome: AdjustedSeries,
): Association | undefined {
  const {pairedIndices, xs, ys} = whitenPairs(
    driver.residuals,
    outcome.residuals,
    outcome.autocorrelation,
  );
  if (
    pairedIndices.length < MIN_PAIRED_DAYS ||
    !hasVariation(driver, pairedIndices) ||
    !hasVariation(outcome, pairedIndices)
  ) {
    return undefined;
  }
  const correlation = computeCorrelation(clipOutliers(xs), clipOutliers(ys));
  // Fisher's z, less the degrees of freedom that `adjustSeries` consumes.
  const degreesOfFreedom = 0.9 * pairedIndices.length - 9;
  return {
    pairedIndices,
    slope: computeDotProduct(xs, ys) / computeDotProduct(xs, xs),
    correlation,
    zScore: Math.atanh(correlation) * Math.sqrt(degreesOfFreedom),
  };
}
