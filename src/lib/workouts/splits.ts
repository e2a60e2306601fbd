import type {TimeSpan} from '../../models/time';
import type {SensorValue} from '../../models/workout';
import type {Track} from '../../models/workoutRecording';
import {filterWithAltitude} from './elevation';
import {computeSensorMean} from './sensors';
import {
  DISTANCE_EPSILON_M,
  filterTimed,
  getTimeSpan,
  getTrackTotals,
  interpolateField,
} from './track';

const MIN_REMAINDER_M = 50;

export interface Split {
  /** Counts from 1. */
  number: number;
  distanceM: number;
  movingS: number;
  /** False for the remainder at the end. */
  isWhole: boolean;
  meanHeartRate?: number;
  altitudeChangeM?: number;
}

/** Splits with no recorded time are left out. */
export function computeSplits(
  track: Track,
  splitM: number,
  heartRates: readonly SensorValue[] = [],
  pauses: readonly TimeSpan[] = [],
): Split[] {
  const timedPoints = filterTimed(track);
  if (timedPoints.length < 2) {
    return [];
  }
  const altitudePoints = filterWithAltitude(track);
  const totalM = getTrackTotals(timedPoints).distanceM + DISTANCE_EPSILON_M;
  const getMovingS = (distanceM: number): number =>
    interpolateField(timedPoints, 'distanceM', distanceM, 'movingS');
  const getAltitude = (distanceM: number): number =>
    interpolateField(altitudePoints, 'distanceM', distanceM, 'altitudeM');

  const splits: Split[] = [];
  for (
    let index = Math.ceil(timedPoints[0].distanceM / splitM);
    totalM - index * splitM >= MIN_REMAINDER_M;
    index++
  ) {
    const fromM = index * splitM;
    const distanceM = Math.min(splitM, totalM - fromM);
    const toM = fromM + distanceM;
    splits.push({
      number: index + 1,
      distanceM,
      movingS: getMovingS(toM) - getMovingS(fromM),
      isWhole: distanceM === splitM,
      meanHeartRate: computeSensorMean(
        heartRates,
        getTimeSpan(timedPoints, 'distanceM', fromM, toM),
        pauses,
      ),
      altitudeChangeM:
        altitudePoints.length > 1
          ? getAltitude(toM) - getAltitude(fromM)
          : undefined,
    });
  }
  return splits.filter(split => split.movingS > 0);
}
