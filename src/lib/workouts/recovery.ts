import {SECOND_MS, type Instant} from '../../models/time';
import type {SensorValue} from '../../models/workout';
import {clamp, extent, roundTo} from '../stats';
import {interpolateField} from './track';
import {getZoneIndex, getZoneStarts} from './zones';

const ZONE_3_INDEX = 2;
const MIN_FITNESS = 30;

/** The fall in heart rate one minute after `end`. It needs a finish in zone 3 or above. */
export function computeHeartRateRecovery(
  heartRates: readonly SensorValue[],
  end: Instant,
  maxBpm: number,
): number | undefined {
  const selectSamples = (fromS: number, toS: number): SensorValue[] =>
    heartRates.filter(
      ({start}) =>
        start >= end + fromS * SECOND_MS && start <= end + toS * SECOND_MS,
    );
  const finishBpm = extent(selectSamples(-30, 0).map(({value}) => value))?.max;
  const laterSamples = selectSamples(45, 75);
  if (
    finishBpm === undefined ||
    laterSamples.length === 0 ||
    getZoneIndex(finishBpm, getZoneStarts(maxBpm)) < ZONE_3_INDEX
  ) {
    return undefined;
  }
  return (
    finishBpm -
    interpolateField(laterSamples, 'start', end + 60 * SECOND_MS, 'value')
  );
}

/** A rough guide, in steps of 6 hours. `fitness` is that of the day before. */
export function estimateRecoveryHours(load: number, fitness: number): number {
  return clamp(roundTo((12 * load) / Math.max(fitness, MIN_FITNESS), 6), 6, 72);
}
