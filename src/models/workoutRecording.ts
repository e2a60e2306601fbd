import type {Instant} from './time';
import type {RoutePoint, SensorValue, Workout} from './workout';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** Each list is sorted by start, and empty if the sensor recorded nothing. */
export type Sensors = Record<SensorName, readonly SensorValue[]>;

export const SENSOR_NAMES = [
  'heartRate',
  'cadence',
  'steps',
  'power',
  'speed',
  'strideLength',
  'groundContact',
  'verticalOscillation',
  'distance',
  'strokes',
] as const;
export type SensorName = (typeof SENSOR_NAMES)[number];

/** Everything that the health store holds for one workout. `points` is untrimmed. */
export interface WorkoutRecording<Recorded extends Workout = Workout> {
  workout: Recorded;
  points: readonly RoutePoint[];
  sensors: Sensors;
}

/** Cumulative distance and time at one point of a workout. */
export interface TrackPoint {
  t: Instant | undefined;
  distanceM: number;
  movingS: number;
  /** Moving and standing time, without pauses and gaps between segments. */
  timerS: number;
  /** True if no recorded step leads from the previous point to this one. */
  isSegmentStart: boolean;
  /** Median-smoothed. */
  altitudeM?: number;
  position?: RoutePoint;
  /** The index of `position` in the flattened route segments. */
  pointIndex?: number;
}

export type Track = readonly TrackPoint[];

/** A reference to a photo or video in the device's library. */
export interface MediaAsset {
  uri: string;
  kind: 'photo' | 'video';
  takenAt: Instant;
  durationS?: number;
}

export interface WorkoutMedia extends MediaAsset {
  /** The route point nearest to `takenAt`. */
  position?: RoutePoint;
  distanceM?: number;
}

/** A Web Mercator view with 512-pixel tiles, as Mapbox defines zoom. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}
