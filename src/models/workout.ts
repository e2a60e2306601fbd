import type {Sport, Stroke} from './sport';
import type {Instant, TimeSpan} from './time';

export interface Lap extends TimeSpan {
  stroke?: Stroke;
}

/** Android shows another app's route only after the user agrees, per workout. */
export type RouteState = 'present' | 'absent' | 'needsConsent';

/** A workout as the store recorded it. A total that it lacks is left out. */
export interface Workout extends TimeSpan {
  id: string;
  sport: Sport;
  /** Elapsed time less pauses. */
  activeS: number;
  pauses: TimeSpan[];
  laps: Lap[];
  route: RouteState;
  source: string;
  device?: string;
  title?: string;
  /** Where it took place, as minutes east of UTC. */
  utcOffsetMin?: number;
  indoor?: boolean;
  distanceM?: number;
  energyKcal?: number;
  elevationGainM?: number;
  meanHeartRate?: number;
  poolLengthM?: number;
  temperatureC?: number;
  humidityPercent?: number;
  /** `HKWeatherCondition`'s raw value. */
  weatherCode?: number;
}

export interface RoutePoint {
  lat: number;
  lon: number;
  /** Some imported tracks have points with no time. */
  t?: Instant;
  altitudeM?: number;
  accuracyM?: number;
}

/** One value of a sensor during a workout. */
export interface SensorValue extends TimeSpan {
  value: number;
}
