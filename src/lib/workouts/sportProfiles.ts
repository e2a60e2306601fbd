import type {MetricId} from '../../models/catalogue';
import type {Sport} from '../../models/sport';
import type {SensorName} from '../../models/workoutRecording';

export interface SportProfile {
  speedDisplay: 'pace' | 'swimPace' | 'speed' | 'none';
  /** A slower step counts as standing. */
  minSpeedMps: number;
  /** A faster step counts as a GPS error. */
  maxSpeedMps: number;
  /** The metric behind each of the sport's sensors, besides heart rate. */
  sensorMetrics: Partial<Record<SensorName, MetricId>>;
}

const DEFAULT_PROFILE: SportProfile = {
  speedDisplay: 'speed',
  minSpeedMps: 0.5,
  maxSpeedMps: 12,
  sensorMetrics: {},
};

const STATIONARY_PROFILE: SportProfile = {
  ...DEFAULT_PROFILE,
  speedDisplay: 'none',
};

const WALK_PROFILE: SportProfile = {
  ...DEFAULT_PROFILE,
  speedDisplay: 'pace',
  minSpeedMps: 0.2,
  sensorMetrics: {cadence: 'stepCadence', steps: 'steps', distance: 'distance'},
};

const PROFILES: Partial<Record<Sport, SportProfile>> = {
  run: {
    ...DEFAULT_PROFILE,
    speedDisplay: 'pace',
    sensorMetrics: {
      ...WALK_PROFILE.sensorMetrics,
      power: 'runningPower',
      speed: 'runningSpeed',
      strideLength: 'strideLength',
      groundContact: 'groundContact',
      verticalOscillation: 'verticalOscillation',
    },
  },
  walk: WALK_PROFILE,
  hike: WALK_PROFILE,
  ride: {
    speedDisplay: 'speed',
    minSpeedMps: 1,
    maxSpeedMps: 35,
    sensorMetrics: {
      cadence: 'cyclingCadence',
      power: 'cyclingPower',
      distance: 'cyclingDistance',
    },
  },
  swim: {
    ...DEFAULT_PROFILE,
    speedDisplay: 'swimPace',
    minSpeedMps: 0.2,
    sensorMetrics: {strokes: 'swimStrokes'},
  },
  ski: {...DEFAULT_PROFILE, maxSpeedMps: 35},
  strength: STATIONARY_PROFILE,
  yoga: STATIONARY_PROFILE,
  pilates: STATIONARY_PROFILE,
  climb: STATIONARY_PROFILE,
};

export function getSportProfile(sport: Sport): SportProfile {
  return PROFILES[sport] ?? DEFAULT_PROFILE;
}
