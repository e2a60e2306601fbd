import type {Instant, LocalDate} from './time';

/** One day's figure. Readings that are averaged also carry their extremes. */
export interface DaySummary {
  value: number;
  min?: number;
  max?: number;
  /** Unknown where the store summed the day up. */
  count?: number;
}

/** In date order. A day with no record has no key. */
export type DayMap<T = DaySummary> = ReadonlyMap<LocalDate, T>;

export type ReadAccess =
  | 'granted'
  /** iOS was asked, and never says what the user answered. */
  | 'unknown'
  | 'denied'
  | 'notAsked'
  /** This phone's store has no such type. */
  | 'unsupported';

export const STORE_FAULTS = [
  'unavailable',
  'locked',
  'denied',
  'rateLimited',
  'refused',
  'failed',
] as const;
export type StoreFault = (typeof STORE_FAULTS)[number];

/** How far a read can be trusted, which decides what its card says. */
export interface ReadState {
  access: ReadAccess;
  /** The first whole day that the store shows, if it hides older ones. */
  readableFrom?: LocalDate;
  /** Why the store could not be read just now. */
  fault?: StoreFault;
  /** With a fault: when the cached figures were last known to be right. */
  cachedAt?: Instant;
}

export interface DaySeries<T = DaySummary> extends ReadState {
  days: DayMap<T>;
  /** The store's first recorded day, which can precede the range that was read. */
  firstStoredDate?: LocalDate;
  /**
   * Days that could not be read in full. They are unknown, not empty: what
   * `days` holds for one may be shown, but not averaged or counted as a miss.
   */
  unreadable: ReadonlySet<LocalDate>;
}
