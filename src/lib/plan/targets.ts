import type {TargetType} from '../../models/plan';
import {extent, roundTo} from '../stats';

export const REFERENCE_DISTANCE_M = 5000;
const RIEGEL_EXPONENT = 1.06;
/** Seconds per kilometre. A run outside it is a mislabelled ride or walk, or has a GPS fault. */
const PLAUSIBLE_PACE_S = {min: 150, max: 600};

export type Intensity = 'starter' | 'easy' | 'quality';

/** Multiples of the 5 km pace, and fractions of the maximum heart rate. */
const TARGET_FACTORS: Record<TargetType, Record<Intensity, number>> = {
  pace: {starter: 1.3, easy: 1.3, quality: 1.08},
  hr: {starter: 0.65, easy: 0.68, quality: 0.85},
};

export interface TimedDistance {
  distanceM: number;
  elapsedS: number;
}

/** The fastest 5 km pace, in seconds per kilometre, that Riegel's formula gives for efforts of 5 km or more. */
export function estimateReferencePace(
  efforts: readonly TimedDistance[],
): number | undefined {
  const paces = efforts
    .filter(({distanceM}) => distanceM >= REFERENCE_DISTANCE_M)
    .map(({distanceM, elapsedS}) => {
      const referenceS =
        elapsedS * (REFERENCE_DISTANCE_M / distanceM) ** RIEGEL_EXPONENT;
      return roundTo((1000 * referenceS) / REFERENCE_DISTANCE_M, 0.1);
    })
    .filter(
      paceS => paceS >= PLAUSIBLE_PACE_S.min && paceS <= PLAUSIBLE_PACE_S.max,
    );
  return extent(paces)?.min;
}

export function getTargetValue(
  targetType: TargetType,
  targetBasis: number,
  intensity: Intensity,
): number {
  return roundTo(targetBasis * TARGET_FACTORS[targetType][intensity], 1);
}
