import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/*
 * Types are named as the catalogue names them for the platform. Times are
 * milliseconds since 1970 and spans are half-open. HealthKit values are in the
 * unit asked for; Health Connect's are in m, kg, g, mL, kcal, °C, mmol/L, mmHg,
 * m/s, W, ms and percent. Category values are the store's own codes.
 *
 * A call rejects with one of these codes: unavailable, locked, denied,
 * rateLimited, refused (a write that the store will never take) or failed.
 */

export type StoreStatus = {
  /** `ios` or `android`. */
  platform: string;
  /** `available`, `outdated` (Health Connect needs installing or updating) or `missing`. */
  availability: string;
};

export type TypeAccess = {
  type: string;
  /** `granted`, `unknown`, `denied`, `notAsked` or `unsupported`. */
  read: string;
  write: boolean;
  /** Set when the store hides what is older. */
  readableFrom?: number;
};

export type Characteristics = {
  /** `YYYY-MM-DD`. */
  birthDate?: string;
  /** `female`, `male` or `other`. */
  sex?: string;
};

export type FirstSample = {type: string; start: number};

/** `count` buckets of equal length. Days of 23 or 25 hours get a run of their own. */
export type BucketRun = {start: number; bucketMs: number; count: number};

/** `value` is the sum or the mean. A bucket with no samples is left out. */
export type Bucket = {start: number; value: number; min?: number; max?: number};

export type RowDetail = {
  name?: string;
  note?: string;
  dose?: string;
  cycleStart?: boolean;
  moodKind?: number;
  labels?: number[];
  associations?: number[];
  answers?: number[];
  fhir?: string;
  /** What the user chose, where the store's scale is coarser than ours. */
  chosenValue?: number;
};

/**
 * A Health Connect series gives a row for each value. A sleep session gives a
 * row for each stage and one with code 100 for the whole; a session without
 * stages gives one row with the code for sleeping.
 */
export type SampleRow = {
  /** The store's id, which the rows of one record share. */
  id: string;
  start: number;
  end: number;
  value: number;
  source: string;
  /** `user`, `watch`, `phone` or `app`. */
  sourceKind: string;
  /** Set on what `writeEntry` wrote. */
  entryId?: string;
  detail?: RowDetail;
};

export type SamplePage = {rows: SampleRow[]; nextPage?: string};

export type WorkoutEventRow = {
  /** `pause`, `resume` or `lap`. */
  kind: string;
  start: number;
  end: number;
  /** The platform's code for a lap's swimming stroke. */
  stroke?: number;
};

export type WorkoutRow = {
  id: string;
  /** The platform's code for the sport. */
  activity: number;
  start: number;
  end: number;
  /** The store's own duration, which leaves pauses out. */
  durationS?: number;
  events: WorkoutEventRow[];
  /** `present`, `absent` or `needsConsent`. */
  route: string;
  source: string;
  device?: string;
  title?: string;
  utcOffsetMin?: number;
  indoor?: boolean;
  distanceM?: number;
  energyKcal?: number;
  elevationGainM?: number;
  meanHeartRate?: number;
  poolLengthM?: number;
  temperatureC?: number;
  /** In HealthKit's percent unit: 0.57, though watches often store 57. */
  humidity?: number;
  weatherCode?: number;
};

export type WorkoutPage = {rows: WorkoutRow[]; nextPage?: string};

export type SeriesRow = {start: number; end: number; value: number};

export type RouteRow = {
  lat: number;
  lon: number;
  t?: number;
  altitudeM?: number;
  accuracyM?: number;
};

/** An empty token asks for one that starts now. */
export type ChangeCursor = {type: string; token: string};

export type ChangedSpan = {start: number; end: number};

export type TypeChanges = {
  type: string;
  token: string;
  /** The times of added and updated samples. Neighbours may be joined. */
  touched: ChangedSpan[];
  /** Neither store says when a deleted sample was. */
  deletedIds: string[];
  /** The token was too old, or too much changed to list. `token` starts now. */
  expired: boolean;
};

export type NewRow = {
  type: string;
  unit: string;
  start: number;
  end: number;
  value: number;
  detail?: RowDetail;
};

export type StoreChange = {types: string[]};

export interface Spec extends TurboModule {
  getStatus(): Promise<StoreStatus>;
  getAccess(types: string[]): Promise<TypeAccess[]>;
  /** Resolves when the system's sheet closes, whatever the user chose. */
  requestAccess(read: string[], write: string[]): Promise<void>;
  /** Where access is changed, or where Health Connect is installed. */
  openSettings(): Promise<void>;
  readCharacteristics(): Promise<Characteristics>;
  /** A type with no readable sample is left out. */
  readFirstSamples(types: string[]): Promise<FirstSample[]>;
  /** `statistic` is `total` or `spread`. Overlapping sources count once. */
  aggregate(
    type: string,
    unit: string,
    statistic: string,
    runs: BucketRun[],
  ): Promise<Bucket[]>;
  /** Samples that overlap the span, in any order. The first page is `''`. */
  readSamples(
    type: string,
    unit: string,
    start: number,
    end: number,
    page: string,
  ): Promise<SamplePage>;
  /** Workouts that start in the span. */
  readWorkouts(start: number, end: number, page: string): Promise<WorkoutPage>;
  /**
   * A sensor's single values over a workout's time, condensed series opened.
   * They come from the workout's own source or, if it has none, from any.
   */
  readWorkoutSeries(
    workoutId: string,
    type: string,
    unit: string,
    start: number,
    end: number,
  ): Promise<SeriesRow[]>;
  /** All of a workout's points, in order. Empty if consent is needed and not given. */
  readRoute(workoutId: string, askConsent: boolean): Promise<RouteRow[]>;
  readChanges(cursors: ChangeCursor[]): Promise<TypeChanges[]>;
  /**
   * Saves all rows or none, at most one of each type. A higher `version` of the
   * same entry replaces its rows of those types, so a retry makes no double.
   * Blood pressure rows, and nutrient rows, are saved as one correlation or record.
   */
  writeEntry(entryId: string, version: number, rows: NewRow[]): Promise<void>;
  /** Resolves also when there is nothing to delete. */
  deleteEntry(entryId: string, types: string[]): Promise<void>;
  /**
   * Names the types whose changes raise `onChange` and wake the app. Health
   * Connect announces none, so Android runs the headless task `HealthRefresh` hourly.
   */
  observe(types: string[]): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<StoreChange>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HealthStoreBridge');
