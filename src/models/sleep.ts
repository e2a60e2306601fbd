import type {TimeSpan} from './time';

export const SLEEP_STAGES = [
  'awake',
  'rem',
  'core',
  'deep',
  'unspecified',
] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export interface SleepSegment extends TimeSpan {
  stage: SleepStage;
}

/** One stretch of sleep, from first falling asleep to last waking. */
export interface SleepEpisode extends TimeSpan {
  asleepMin: number;
  stageMin: Partial<Record<SleepStage, number>>;
  /** Only where time in bed was recorded. */
  inBedMin?: number;
}

export interface DetailedEpisode extends SleepEpisode {
  segments: SleepSegment[];
  /** The best first. */
  sources: string[];
}

/** All that ended on one day. */
export interface SleepDay {
  /** Naps included. Absent on a day with only time in bed. */
  asleepMin?: number;
  inBedMin?: number;
  /** The longest episode of three hours or more, at any hour. */
  main?: SleepEpisode;
  naps: SleepEpisode[];
  /** The longest stay in bed. */
  bed?: TimeSpan;
  /** When the user was asleep, naps included. */
  asleep: TimeSpan[];
}
