import type {DataKind} from './catalogue';
import type {DaySummary, ReadState} from './days';
import type {ReportId} from './report';
import type {Sample} from './sample';
import type {DetailedEpisode} from './sleep';
import type {Instant, LocalDate, TimeSpan} from './time';
import type {Tone} from './tone';
import type {Workout} from './workout';

interface BandDefinition {
  kind: DataKind;
  tone: Tone;
  report: ReportId;
}

/** In display order. */
export const BANDS = {
  sleep: {kind: 'sleep', tone: 'sleep', report: 'sleep'},
  activity: {kind: 'steps', tone: 'activity', report: 'activity'},
  heart: {kind: 'heartRate', tone: 'heart', report: 'heart'},
  water: {kind: 'water', tone: 'water', report: 'nutrition'},
  nutrition: {kind: 'dietaryEnergy', tone: 'nutrition', report: 'nutrition'},
  medication: {
    kind: 'medicationDose',
    tone: 'medication',
    report: 'medication',
  },
  workouts: {kind: 'workouts', tone: 'workout', report: 'workouts'},
} as const satisfies Record<string, BandDefinition>;

export type BandId = keyof typeof BANDS;
export const BAND_IDS = Object.keys(BANDS) as BandId[];

/** The span is the item's own, and may extend beyond the day that shows it. */
export type TimelineItem =
  | ({type: 'sleep'} & DetailedEpisode & Pick<Sample, 'entryId'>)
  | ({type: 'inBed'; durationMin: number} & TimeSpan)
  | ({type: 'steps' | 'heartRate'} & DaySummary & TimeSpan)
  | ({type: 'sample'} & Sample)
  | ({type: 'workout'} & Workout);

export interface TimelineBand {
  id: BandId;
  /** In order of start. */
  items: TimelineItem[];
  /** Absent if nothing counts towards this day. */
  summary?: DaySummary;
  /** Set on the sleep band of a day that has time in bed but no time asleep. */
  inBedMin?: number;
  state: ReadState;
}

export interface Timeline extends TimeSpan {
  date: LocalDate;
  /** The time of loading. */
  now: Instant;
  bands: TimelineBand[];
}
