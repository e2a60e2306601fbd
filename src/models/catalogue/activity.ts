import type {Metric} from '../metric';
import {aggregatedRecord, category, quantity, READ_ONLY} from './storeTypes';

const total = {summary: 'total', tone: 'activity'} as const;
const gait = {summary: 'spread', tone: 'activity'} as const;

export const activityMetrics = {
  steps: {
    ...total,
    measure: 'steps',
    ios: quantity('StepCount', 'count'),
    android: aggregatedRecord('Steps', 'STEPS'),
  },
  distance: {
    ...total,
    measure: 'distance',
    ios: quantity('DistanceWalkingRunning', 'm'),
    android: aggregatedRecord('Distance', 'DISTANCE'),
  },
  activeEnergy: {
    ...total,
    measure: 'energy',
    ios: quantity('ActiveEnergyBurned', 'kcal', READ_ONLY),
    android: aggregatedRecord(
      'ActiveCaloriesBurned',
      'ACTIVE_CALORIES_BURNED',
      READ_ONLY,
    ),
    logged: true,
    range: {min: 1, max: 5000},
  },
  exercise: {
    ...total,
    tone: 'workout',
    measure: 'minutes',
    ios: quantity('AppleExerciseTime', 'min', READ_ONLY),
    logged: true,
    range: {min: 1, max: 1440},
  },
  floors: {
    ...total,
    measure: 'floors',
    ios: quantity('FlightsClimbed', 'count'),
    android: aggregatedRecord('FloorsClimbed', 'FLOORS_CLIMBED'),
  },
  standHours: {
    ...total,
    measure: 'hours',
    ios: category('AppleStandHour', {codes: {0: 1, 1: 0}}),
  },
  walkingSpeed: {
    ...gait,
    measure: 'speed',
    ios: quantity('WalkingSpeed', 'm/s'),
  },
  stepLength: {
    ...gait,
    measure: 'length',
    ios: quantity('WalkingStepLength', 'cm'),
  },
  walkingAsymmetry: {
    ...gait,
    measure: 'finePercent',
    ios: quantity('WalkingAsymmetryPercentage', '%'),
  },
  doubleSupport: {
    ...gait,
    measure: 'finePercent',
    ios: quantity('WalkingDoubleSupportPercentage', '%'),
  },
  walkingSteadiness: {
    ...gait,
    measure: 'percent',
    ios: quantity('AppleWalkingSteadiness', '%'),
  },
  stairAscentSpeed: {
    ...gait,
    measure: 'climbSpeed',
    ios: quantity('StairAscentSpeed', 'm/s'),
  },
  stairDescentSpeed: {
    ...gait,
    measure: 'climbSpeed',
    ios: quantity('StairDescentSpeed', 'm/s'),
  },
  sixMinuteWalk: {
    ...gait,
    measure: 'elevation',
    ios: quantity('SixMinuteWalkTestDistance', 'm'),
  },
} satisfies Record<string, Metric>;
