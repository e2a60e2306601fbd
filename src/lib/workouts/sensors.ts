import {MINUTE_MS, type Instant, type TimeSpan} from '../../models/time';
import type {SensorValue} from '../../models/workout';
import {firstIndexFrom} from '../collections';
import {MAX_HOLD_MS} from './heartRate';
import {getPausedMs} from './pauses';

const MAX_STEPS_PER_MINUTE = 300;

export type Sampler = (time: Instant) => number | undefined;

/** Returns the value held at a time. Calls in time order take constant time. */
export function createSampler(samples: readonly SensorValue[]): Sampler {
  const lastIndex = samples.length - 1;
  let index = -1;
  return time => {
    while (index < lastIndex && samples[index + 1].start <= time) {
      index++;
    }
    while (index >= 0 && samples[index].start > time) {
      index--;
    }
    if (index < 0) {
      return undefined;
    }
    const sample = samples[index];
    return time <= sample.end || time - sample.start <= MAX_HOLD_MS
      ? sample.value
      : undefined;
  };
}

/** The time-weighted mean of the values held during `span`, outside `pauses`. */
export function computeSensorMean(
  samples: readonly SensorValue[],
  span: TimeSpan,
  pauses: readonly TimeSpan[],
): number | undefined {
  let weightedSum = 0;
  let totalMs = 0;
  const firstIndex = firstIndexFrom(samples, span.start, ({start}) => start);
  for (
    let index = Math.max(0, firstIndex - 1);
    index < samples.length && samples[index].start < span.end;
    index++
  ) {
    const sample = samples[index];
    const start = Math.max(sample.start, span.start);
    const end = Math.min(
      Math.max(sample.end, sample.start + MAX_HOLD_MS),
      samples[index + 1]?.start ?? Infinity,
      span.end,
    );
    if (end > start) {
      const heldMs = end - start - getPausedMs(pauses, start, end);
      weightedSum += sample.value * heldMs;
      totalMs += heldMs;
    }
  }
  return totalMs > 0 ? weightedSum / totalMs : undefined;
}

/** HealthKit has no step cadence, so it is derived from the step count samples. */
export function deriveCadence(steps: readonly SensorValue[]): SensorValue[] {
  return steps
    .map(({start, end, value}) => ({
      start,
      end,
      value: (value * MINUTE_MS) / (end - start),
    }))
    .filter(({value}) => value <= MAX_STEPS_PER_MINUTE);
}
