import type {Metric} from '../metric';
import {quantity, record} from './storeTypes';

const sensor = {summary: 'spread', tone: 'workout'} as const;
const total = {summary: 'total', tone: 'workout'} as const;

/** Read over the time of one workout. */
export const workoutMetrics = {
  runningSpeed: {
    ...sensor,
    measure: 'speed',
    ios: quantity('RunningSpeed', 'm/s'),
    android: record('Speed', 'SPEED'),
  },
  runningPower: {
    ...sensor,
    measure: 'power',
    ios: quantity('RunningPower', 'W'),
    android: record('Power', 'POWER'),
  },
  strideLength: {
    ...sensor,
    measure: 'length',
    ios: quantity('RunningStrideLength', 'cm'),
  },
  verticalOscillation: {
    ...sensor,
    measure: 'length',
    ios: quantity('RunningVerticalOscillation', 'cm'),
  },
  groundContact: {
    ...sensor,
    measure: 'milliseconds',
    ios: quantity('RunningGroundContactTime', 'ms'),
  },
  stepCadence: {
    ...sensor,
    measure: 'stepRate',
    android: record('StepsCadence', 'STEPS'),
  },
  cyclingPower: {
    ...sensor,
    measure: 'power',
    ios: quantity('CyclingPower', 'W'),
    android: record('Power', 'POWER'),
  },
  cyclingCadence: {
    ...sensor,
    measure: 'pedalRate',
    ios: quantity('CyclingCadence', 'count/min'),
    android: record('CyclingPedalingCadence', 'EXERCISE'),
  },
  cyclingDistance: {
    ...total,
    measure: 'distance',
    ios: quantity('DistanceCycling', 'm'),
  },
  swimStrokes: {
    ...total,
    measure: 'count',
    ios: quantity('SwimmingStrokeCount', 'count'),
  },
  workoutEffort: {
    ...sensor,
    measure: 'count',
    ios: quantity('WorkoutEffortScore', 'appleEffortScore'),
  },
} satisfies Record<string, Metric>;
