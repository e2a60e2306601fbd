import type {SensorName, WorkoutRecording} from '../../models/workoutRecording';
import type {MaxHeartRate, WorkoutSummary} from '../../models/workoutSummary';
import {findBestEfforts, type BestEffort} from './bestEfforts';
import {computeDecouplingPercent} from './decoupling';
import {
  computeElevationGain,
  computeFlatDistanceM,
  filterWithAltitude,
} from './elevation';
import type {Movement} from './movement';
import {computeHeartRateRecovery} from './recovery';
import {computeSensorMean} from './sensors';
import {computeSplits, type Split} from './splits';
import {getSportProfile} from './sportProfiles';
import {summariseStrokes, type StrokeSummary} from './swim';
import {getTrackTotals} from './track';

/** A track that covers less of the distance gives no figures for the whole workout. */
const MIN_TRACK_COVERAGE = 0.9;

export const TECHNIQUE_SENSORS = [
  'cadence',
  'strideLength',
  'groundContact',
  'verticalOscillation',
  'power',
] as const satisfies SensorName[];
export type TechniqueSensor = (typeof TECHNIQUE_SENSORS)[number];

/** The figures of a whole workout. It holds no coordinates. */
export interface WorkoutAnalysis {
  workout: WorkoutSummary;
  maxHeartRate?: MaxHeartRate;
  distanceM?: number;
  movingS: number;
  /** The mean over moving time. Absent for sports without a pace. */
  speedMps?: number;
  gradeAdjustedSpeedMps?: number;
  elevationGainM?: number;
  heartRateRecoveryBpm?: number;
  decouplingPercent?: number;
  splits: Split[];
  bestEfforts: BestEffort[];
  technique: Partial<Record<TechniqueSensor, number>>;
  strokes: StrokeSummary[];
}

interface AnalysisOptions {
  splitM: number;
  maxHeartRate?: MaxHeartRate;
  /** The health store's own one-minute recovery. */
  recordedRecoveryBpm?: number;
}

function computeTechnique({
  workout,
  sensors,
}: WorkoutRecording): WorkoutAnalysis['technique'] {
  // Mean cadence conventionally leaves out coasting and standing; mean power does not.
  const samples = {
    ...sensors,
    cadence: sensors.cadence.filter(({value}) => value > 0),
  };
  return Object.fromEntries(
    TECHNIQUE_SENSORS.map(name => [
      name,
      computeSensorMean(samples[name], workout, workout.pauses),
    ]),
  );
}

export function analyseWorkout(
  recording: WorkoutRecording<WorkoutSummary>,
  {track, distanceM, untimedM = 0, movingS}: Movement,
  {splitM, maxHeartRate, recordedRecoveryBpm}: AnalysisOptions,
): WorkoutAnalysis {
  const {workout, sensors} = recording;
  const {sport, poolLengthM} = workout;
  const trackM = getTrackTotals(track).distanceM;
  const wholeTrack =
    trackM >= MIN_TRACK_COVERAGE * (distanceM ?? 0) ? track : [];
  const profile = filterWithAltitude(wholeTrack);
  const hasProfile = profile.length > 1;
  const speedMps =
    distanceM && movingS > 0 && getSportProfile(sport).speedDisplay !== 'none'
      ? (distanceM - untimedM) / movingS
      : undefined;
  const splits = speedMps
    ? computeSplits(wholeTrack, splitM, sensors.heartRate, workout.pauses)
    : [];

  return {
    workout,
    maxHeartRate,
    distanceM,
    movingS,
    speedMps,
    gradeAdjustedSpeedMps:
      sport === 'run' && hasProfile && speedMps
        ? (speedMps * computeFlatDistanceM(profile, 0, trackM)) / trackM
        : undefined,
    elevationGainM:
      workout.elevationGainM ??
      (hasProfile
        ? computeElevationGain(profile.map(point => point.altitudeM))
        : undefined),
    heartRateRecoveryBpm:
      recordedRecoveryBpm ??
      (maxHeartRate &&
        computeHeartRateRecovery(
          sensors.heartRate,
          workout.end,
          maxHeartRate.bpm,
        )),
    decouplingPercent: computeDecouplingPercent(recording, wholeTrack, splits),
    splits,
    bestEfforts:
      sport === 'run' || sport === 'walk' ? findBestEfforts(track) : [],
    technique: computeTechnique(recording),
    strokes:
      poolLengthM && track.length > 0
        ? summariseStrokes(workout.laps, poolLengthM, sensors.strokes)
        : [],
  };
}
