import type {LocalDate} from './time';
import type {Workout} from './workout';

export interface MaxHeartRate {
  bpm: number;
  /** True when derived from age, false when entered by the user. */
  isEstimated: boolean;
}

/** Seconds spent at each whole heart rate, in ascending order of `bpm`. */
export type HeartRateHistogram = [bpm: number, seconds: number][];

export interface ZoneTimes {
  /** Seconds in zones 1 to 5. */
  zoneS: number[];
  noReadingS: number;
}

export interface TrainingLoad {
  value: number;
  /** True when derived from duration and effort instead of heart rate. */
  isEstimated: boolean;
}

/** A workout with the figures that need its heart rate but not its route. */
export interface WorkoutSummary extends Workout {
  /** The calendar day of `start`. */
  date: LocalDate;
  load: TrainingLoad;
  peakHeartRate?: number;
  /** Absent without a maximum heart rate, or under 50% heart rate coverage. */
  zones?: ZoneTimes;
}

export interface FitnessDay {
  date: LocalDate;
  load: number;
  fitness: number;
  fatigue: number;
  /** `fitness` minus `fatigue`. */
  form: number;
}
