import type {Track, WorkoutRecording} from '../../models/workoutRecording';
import {mean, standardDeviation} from '../stats';
import {computeFlatDistanceM, filterWithAltitude} from './elevation';
import {buildHeartRateHistogram, getCoverage} from './heartRate';
import {computeSensorMean} from './sensors';
import type {Split} from './splits';
import {
  filterTimed,
  getTimeSpan,
  getTrackTotals,
  interpolateField,
} from './track';

const WARM_UP_S = 10 * 60;
const MIN_MOVING_S = 40 * 60;
const MIN_HEART_RATE_COVERAGE = 0.8;
const MAX_PACE_VARIATION = 0.1;

function isSteadyPace(splits: readonly Split[]): boolean {
  const paces = splits.map(split => split.movingS / split.distanceM);
  const deviation = standardDeviation(paces) ?? Infinity;
  return deviation <= MAX_PACE_VARIATION * (mean(paces) ?? 0);
}

/** The percentage of output per heartbeat lost from the first half of a steady run or ride to the second. */
export function computeDecouplingPercent(
  {workout, sensors}: Omit<WorkoutRecording, 'points'>,
  track: Track,
  splits: readonly Split[],
): number | undefined {
  const {sport, pauses, activeS} = workout;
  const {movingS} = getTrackTotals(track);
  if (
    (sport !== 'run' && sport !== 'ride') ||
    movingS < MIN_MOVING_S ||
    !isSteadyPace(splits) ||
    getCoverage(buildHeartRateHistogram(sensors.heartRate, workout), activeS) <
      MIN_HEART_RATE_COVERAGE
  ) {
    return undefined;
  }
  const timedPoints = filterTimed(track);
  const profile = filterWithAltitude(track);

  function computeEfficiency(fromS: number, toS: number): number | undefined {
    const span = getTimeSpan(timedPoints, 'movingS', fromS, toS);
    const [fromM, toM] = [fromS, toS].map(seconds =>
      interpolateField(timedPoints, 'movingS', seconds, 'distanceM'),
    );
    const output =
      sport === 'ride'
        ? computeSensorMean(sensors.power, span, pauses)
        : computeFlatDistanceM(profile, fromM, toM) / (toS - fromS);
    const heartRate = computeSensorMean(sensors.heartRate, span, pauses);
    return output && heartRate ? output / heartRate : undefined;
  }

  const midpointS = (WARM_UP_S + movingS) / 2;
  const first = computeEfficiency(WARM_UP_S, midpointS);
  const second = computeEfficiency(midpointS, movingS);
  return first && second ? (100 * (first - second)) / first : undefined;
}
