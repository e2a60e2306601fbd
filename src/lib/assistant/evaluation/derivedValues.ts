import type {SubjectId} from '../../../models/query';
import type {SleepDay, SleepStage} from '../../../models/sleep';
import type {Workout} from '../../../models/workout';
import type {WorkoutSummary} from '../../../models/workoutSummary';
import type {Calendar} from '../../calendar/calendar';
import {getStageMinutes} from '../../reports/sections/sleepStages';
import {computeSleepEfficiency} from '../../sleep/quality';
import {getNightSpan} from '../../sleep/timing';
import {sum} from '../../stats';

const STAGES: Partial<Record<SubjectId, SleepStage>> = {
  deepSleep: 'deep',
  remSleep: 'rem',
  coreSleep: 'core',
  awakeInSleep: 'awake',
};

export function getNightValue(
  id: SubjectId,
  night: SleepDay,
  calendar: Calendar,
): number | undefined {
  const stage = STAGES[id];
  if (stage) {
    const minutes = getStageMinutes(night);
    return minutes && (minutes[stage] ?? 0);
  }
  switch (id) {
    case 'bedtime':
    case 'wakeTime': {
      const span = getNightSpan(night);
      return (
        span &&
        Math.floor(
          calendar.clockMinuteOf(id === 'bedtime' ? span.start : span.end),
        )
      );
    }
    case 'sleepEfficiency':
      return night.main && computeSleepEfficiency(night.main);
    case 'timeInBed':
      return night.inBedMin;
    default:
      return night.asleepMin;
  }
}

/** `undefined` or 0 if the workout did not record the figure. */
export function getWorkoutValue(
  id: SubjectId,
  workout: Workout & Partial<WorkoutSummary>,
): number | undefined {
  const {activeS, distanceM = 0} = workout;
  const values: Partial<Record<SubjectId, number>> = {
    workouts: 1,
    workoutTime: activeS / 60,
    workoutDistance: distanceM,
    workoutEnergy: workout.energyKcal,
    workoutClimb: workout.elevationGainM,
    workoutLoad: workout.load?.value,
    workoutSpeed: activeS > 0 ? distanceM / activeS : undefined,
    workoutHeartRate: workout.meanHeartRate,
    workoutPeakHeartRate: workout.peakHeartRate,
  };
  return values[id];
}

export function getNapMinutes({naps}: SleepDay): number {
  return sum(naps.map(({asleepMin}) => asleepMin));
}
