import type {Stroke} from '../../models/sport';
import {SECOND_MS} from '../../models/time';
import type {Lap, SensorValue} from '../../models/workout';
import {firstIndexFrom, groupBy} from '../collections';
import {mean, sum} from '../stats';

/** The lengths swum in one stroke, since SWOLF is comparable only within a stroke. */
export interface StrokeSummary {
  stroke?: Stroke;
  lengthCount: number;
  speedMps: number;
  strokesPerLength?: number;
  swolf?: number;
}

const getDurationS = ({start, end}: Lap): number => (end - start) / SECOND_MS;

/** Each stroke count sample is assigned to the lap that contains its midpoint. */
function countStrokesByLap(
  laps: readonly Lap[],
  strokeSamples: readonly SensorValue[],
): Map<Lap, number> {
  const counts = new Map<Lap, number>();
  for (const {start, end, value} of strokeSamples) {
    const midpoint = (start + end) / 2;
    const index = firstIndexFrom(laps, midpoint, lap => lap.end);
    if (index < laps.length && laps[index].start <= midpoint) {
      counts.set(laps[index], (counts.get(laps[index]) ?? 0) + value);
    }
  }
  return counts;
}

export function summariseStrokes(
  laps: readonly Lap[],
  poolLengthM: number,
  strokeSamples: readonly SensorValue[],
): StrokeSummary[] {
  const strokeCounts = [...countStrokesByLap(laps, strokeSamples)];
  return [...groupBy(laps, lap => lap.stroke)].map(([stroke, strokeLaps]) => {
    const counted = strokeCounts.filter(([lap]) => lap.stroke === stroke);
    return {
      stroke,
      lengthCount: strokeLaps.length,
      speedMps:
        (strokeLaps.length * poolLengthM) / sum(strokeLaps.map(getDurationS)),
      strokesPerLength: mean(counted.map(([, count]) => count)),
      swolf: mean(counted.map(([lap, count]) => getDurationS(lap) + count)),
    };
  });
}
