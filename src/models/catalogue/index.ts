import type {Metric, Platform, StoreType} from '../metric';
import {activityMetrics} from './activity';
import {bodyMetrics} from './body';
import {careMetrics} from './care';
import {cycleMetrics} from './cycle';
import {heartMetrics} from './heart';
import {intakeMetrics} from './intake';
import {sleepMetrics} from './sleep';
import {record} from './storeTypes';
import {symptomMetrics} from './symptoms';
import {workoutMetrics} from './workout';

const catalogue = {
  ...activityMetrics,
  ...sleepMetrics,
  ...heartMetrics,
  ...bodyMetrics,
  ...intakeMetrics,
  ...workoutMetrics,
  ...cycleMetrics,
  ...symptomMetrics,
  ...careMetrics,
};

export type MetricId = keyof typeof catalogue;
export const METRICS: Readonly<Record<MetricId, Metric>> = catalogue;
export const METRIC_IDS = Object.keys(catalogue) as MetricId[];

/** Anything that the store grants access to and reports changes in. */
export type DataKind = MetricId | 'workouts';
export const DATA_KINDS: readonly DataKind[] = [...METRIC_IDS, 'workouts'];

const WORKOUT_TYPES: Record<Platform, StoreType> = {
  ios: {name: 'HKWorkoutTypeIdentifier'},
  android: record('ExerciseSession', 'EXERCISE'),
};

export function storeTypeOf(
  kind: DataKind,
  platform: Platform,
): StoreType | undefined {
  return (kind === 'workouts' ? WORKOUT_TYPES : METRICS[kind])[platform];
}

/** Asked for beside the data types, and never read by name. */
export const EXTRA_ACCESS: Record<Platform, readonly StoreType[]> = {
  ios: [
    {name: 'HKWorkoutRouteTypeIdentifier'},
    {name: 'HKCharacteristicTypeIdentifierDateOfBirth'},
    {name: 'HKCharacteristicTypeIdentifierBiologicalSex'},
  ],
  android: [
    record('ElevationGained', 'ELEVATION_GAINED'),
    record('History', 'HEALTH_DATA_HISTORY'),
    record('Background', 'HEALTH_DATA_IN_BACKGROUND'),
  ],
};
