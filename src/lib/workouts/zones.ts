import type {
  HeartRateHistogram,
  MaxHeartRate,
  ZoneTimes,
} from '../../models/workoutSummary';
import {roundTo} from '../stats';
import {getCoveredSeconds} from './heartRate';

const ZONE_START_FRACTIONS = [0.6, 0.7, 0.8, 0.9];

/** The user's own value, else Tanaka's estimate from age. */
export function getMaxHeartRate(
  enteredBpm: number | undefined,
  ageYears: number | undefined,
): MaxHeartRate | undefined {
  if (enteredBpm !== undefined) {
    return {bpm: enteredBpm, isEstimated: false};
  }
  return ageYears === undefined
    ? undefined
    : {bpm: roundTo(208 - 0.7 * ageYears, 1), isEstimated: true};
}

/** The lowest whole heart rate of zones 2 to 5. */
export function getZoneStarts(maxBpm: number): number[] {
  return ZONE_START_FRACTIONS.map(fraction => roundTo(maxBpm * fraction, 1));
}

/** Returns 0 for zone 1, up to 4 for zone 5. */
export function getZoneIndex(
  bpm: number,
  zoneStarts: readonly number[],
): number {
  let index = 0;
  while (index < zoneStarts.length && bpm >= zoneStarts[index]) {
    index++;
  }
  return index;
}

export function computeZoneTimes(
  histogram: HeartRateHistogram,
  activeS: number,
  maxBpm: number,
): ZoneTimes {
  const zoneStarts = getZoneStarts(maxBpm);
  const zoneS = [0, 0, 0, 0, 0];
  for (const bin of histogram) {
    zoneS[getZoneIndex(bin[0], zoneStarts)] += bin[1];
  }
  return {
    zoneS,
    noReadingS: Math.max(0, activeS - getCoveredSeconds(histogram)),
  };
}
