import {isDefined, maxBy} from '../collections';
import {clamp, mean, roundTo, standardDeviation, sum} from '../stats';

export const READINESS_INPUTS = ['hrv', 'restingHeartRate', 'sleep'] as const;
export type ReadinessInput = (typeof READINESS_INPUTS)[number];

export const READINESS_BASELINE_DAYS = 60;
const MIN_BASELINE_VALUES = 14;
const MIN_INPUT_COUNT = 2;
const Z_RANGE = {min: -3, max: 2};
const USUAL_SCORES = {min: 35, max: 65};

/** In ln ms, bpm and minutes. */
const SD_FLOORS: Record<ReadinessInput, number> = {
  hrv: 0.05,
  restingHeartRate: 1.5,
  sleep: 20,
};

/** One morning's value and the earlier values from the same source. HRV is in ln ms. */
export interface Observation {
  value: number;
  baseline: readonly number[];
}

export interface ReadinessFactor {
  input: ReadinessInput;
  /** In ms, bpm or minutes. */
  value: number;
  usual: number;
  /** Positive is favourable, also for resting heart rate. */
  z: number;
}

export type Readiness =
  | {level: 'learning'; factors: ReadinessFactor[]}
  | {
      level: 'below' | 'usual' | 'above';
      score: number;
      factors: ReadinessFactor[];
      /** The factor with the largest |z|. */
      mainFactor: ReadinessFactor;
    };

function computeFactor(
  input: ReadinessInput,
  {value, baseline}: Observation,
): ReadinessFactor | undefined {
  const usual = mean(baseline);
  if (usual === undefined || baseline.length < MIN_BASELINE_VALUES) {
    return undefined;
  }
  const sd = Math.max(SD_FLOORS[input], standardDeviation(baseline) ?? 0);
  const sign = input === 'restingHeartRate' ? -1 : 1;
  const z = clamp((sign * (value - usual)) / sd, Z_RANGE.min, Z_RANGE.max);
  return input === 'hrv'
    ? {input, z, value: Math.exp(value), usual: Math.exp(usual)}
    : {input, z, value, usual};
}

export function computeReadiness(
  observations: Partial<Record<ReadinessInput, Observation>>,
): Readiness {
  const factors = READINESS_INPUTS.map(
    input => observations[input] && computeFactor(input, observations[input]),
  ).filter(isDefined);
  const mainFactor = maxBy(factors, ({z}) => Math.abs(z));
  if (!mainFactor || factors.length < MIN_INPUT_COUNT) {
    return {level: 'learning', factors};
  }
  const meanZ = sum(factors.map(({z}) => z)) / factors.length;
  const score = Math.max(0, roundTo(50 + 20 * meanZ, 1));
  if (score < USUAL_SCORES.min) {
    return {level: 'below', score, factors, mainFactor};
  }
  const level = score > USUAL_SCORES.max ? 'above' : 'usual';
  return {level, score, factors, mainFactor};
}
