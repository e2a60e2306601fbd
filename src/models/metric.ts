import type {Measure, ValueRange} from './measure';
import type {Tone} from './tone';

export type Platform = 'ios' | 'android';

/** How the samples of one day become that day's figure. */
export type Summary =
  /** Values add up. */
  | 'total'
  /** The mean, with the lowest and highest. */
  | 'spread'
  /** Minutes asleep, on the day of waking. */
  | 'asleep'
  /** Minutes in bed, on the day of getting up. */
  | 'inBed'
  /** Minutes that at least one sample covers. */
  | 'covered'
  /** How many samples there are. */
  | 'count'
  | 'highest'
  | 'latest'
  /** A sound level, averaged by energy over time. */
  | 'level';

export interface StoreType {
  /** HealthKit's raw identifier, or Health Connect's `Record` or `Record.field`. */
  name: string;
  /** HealthKit's unit string. Health Connect's units are fixed by the bridge. */
  unit?: string;
  /** Our value is the store's times this. */
  scale?: number;
  /** Whether the store can sum a day up itself. */
  aggregates?: boolean;
  /** The store's category codes and ours for each. Without it they are equal. */
  codes?: Readonly<Record<number, number>>;
  /** Written for a value of ours that `codes` lacks. */
  otherCode?: number;
  readOnly?: boolean;
  /** Health Connect: the permission's name after `READ_` or `WRITE_`. */
  permission?: string;
}

export interface Metric {
  measure: Measure;
  summary: Summary;
  tone: Tone;
  /** Absent where the store has no such type. */
  ios?: StoreType;
  android?: StoreType;
  /** The user can enter it. What a store lacks or refuses goes to the journal. */
  logged?: boolean;
  /** What an entry may hold. */
  range?: ValueRange;
  /** The system asks for it on a sheet of its own, from the screen that shows it. */
  askedApart?: boolean;
}
