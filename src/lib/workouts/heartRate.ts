import {SECOND_MS} from '../../models/time';
import type {SensorValue, Workout} from '../../models/workout';
import type {HeartRateHistogram} from '../../models/workoutSummary';
import {getPausedMs, isPausedAt} from './pauses';

/** A sensor sample holds until the next one, for at most this long. */
export const MAX_HOLD_MS = 30 * SECOND_MS;
/** Below this coverage, zones are hidden and load is estimated. */
export const MIN_COVERAGE = 0.5;

/** `samples` must be sorted by start. Paused time is excluded. */
export function buildHeartRateHistogram(
  samples: readonly SensorValue[],
  {start, end, pauses}: Pick<Workout, 'start' | 'end' | 'pauses'>,
): HeartRateHistogram {
  const heldMsByBpm = new Map<number, number>();
  for (let index = 0; index < samples.length; index++) {
    const {start: time, value} = samples[index];
    if (time < start || time > end || value <= 0) {
      continue;
    }
    const nextTime =
      index + 1 < samples.length ? samples[index + 1].start : end;
    const holdEnd = Math.min(nextTime, time + MAX_HOLD_MS, end);
    const heldMs = holdEnd - time - getPausedMs(pauses, time, holdEnd);
    if (heldMs > 0 || !isPausedAt(pauses, time)) {
      const bpm = Math.round(value);
      heldMsByBpm.set(bpm, (heldMsByBpm.get(bpm) ?? 0) + heldMs);
    }
  }
  return [...heldMsByBpm]
    .sort((a, b) => a[0] - b[0])
    .map(([bpm, heldMs]) => [bpm, heldMs / SECOND_MS]);
}

export function getCoveredSeconds(histogram: HeartRateHistogram): number {
  return histogram.reduce((total, bin) => total + bin[1], 0);
}

/** The fraction of `activeS` that has a heart rate, from 0 to 1. */
export function getCoverage(
  histogram: HeartRateHistogram,
  activeS: number,
): number {
  return activeS > 0 ? Math.min(1, getCoveredSeconds(histogram) / activeS) : 0;
}

/** Weighted by time. */
export function getMeanHeartRate(
  histogram: HeartRateHistogram,
): number | undefined {
  const coveredS = getCoveredSeconds(histogram);
  return coveredS === 0
    ? undefined
    : histogram.reduce((total, bin) => total + bin[0] * bin[1], 0) / coveredS;
}

export function getPeakHeartRate(
  histogram: HeartRateHistogram,
): number | undefined {
  return histogram.length > 0 ? histogram[histogram.length - 1][0] : undefined;
}
