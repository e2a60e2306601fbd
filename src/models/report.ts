import type {Figure} from '../lib/format/numbers';
import type {DataKind} from './catalogue';
import type {ChartModel, LegendItem} from './chart';
import type {DayMap, ReadState} from './days';
import type {Measure} from './measure';
import type {DateRange, LocalDate} from './time';
import type {Tone} from './tone';

export const REPORT_IDS = [
  'sleep',
  'activity',
  'heart',
  'vitals',
  'nutrition',
  'workouts',
  'body',
  'mobility',
  'respiration',
  'medication',
  'cycle',
  'menopause',
] as const;
export type ReportId = (typeof REPORT_IDS)[number];

export const PERIOD_IDS = ['7d', '30d', '3m', '6m', '1y', 'all'] as const;
export type PeriodId = (typeof PERIOD_IDS)[number];

export const REPORT_TONES: Record<ReportId, Tone> = {
  sleep: 'sleep',
  activity: 'activity',
  heart: 'heart',
  vitals: 'heart',
  nutrition: 'nutrition',
  workouts: 'workout',
  body: 'body',
  mobility: 'activity',
  respiration: 'water',
  medication: 'medication',
  cycle: 'cycle',
  menopause: 'cycle',
};

/** The difference from the previous period of the same length. */
export interface Change {
  direction: 'up' | 'down' | 'flat';
  /** `18 min more`. */
  text: string;
}

export interface Headline {
  figure: Figure;
  /** `average over 29 recorded nights`. */
  caption: string;
  change?: Change;
}

export interface ReportStat {
  label: string;
  figure: Figure;
  /** The days that `figure` covers, or why it has no value. */
  note?: string;
}

export interface BreakdownRow extends LegendItem {
  /** The bar's length, from 0 to 1. */
  share: number;
  text: string;
}

/** Formatted cells. Each row is as long as `columns`; an empty cell is ''. */
export interface TextTable {
  columns: string[];
  rows: string[][];
}

export interface CalendarDay {
  level: 'full' | 'partial' | 'none';
}

export type ReportBlock =
  | {
      kind: 'chart';
      chart: ChartModel;
      legend?: LegendItem[];
      /** Set when the chart's rows need a particular height, in points. */
      height?: number;
    }
  | {kind: 'stats'; stats: ReportStat[]}
  /** Labelled horizontal bars. */
  | {kind: 'breakdown'; rows: BreakdownRow[]}
  /** At most four columns, so that it fits a phone. */
  | ({kind: 'table'} & TextTable)
  | {kind: 'sentence'; text: string}
  /** Small print. */
  | {kind: 'note'; text: string}
  /** Screen only: files carry the same days in `series` and `records`. */
  | {kind: 'calendar'; days: DayMap<CalendarDay>};

/** One card on screen, one titled part of a PDF. */
export interface ReportSection {
  /** Unique within its report. */
  id: string;
  title: string;
  /** A few words beside the title. */
  aside?: string;
  headline?: Headline;
  /** `7,340 steps a day`. Only a section that has one can lead its report. */
  summary?: string;
  /** `Within your usual range`. */
  status?: string;
  blocks: ReportBlock[];
  /** Where the section's single readings are: their kind and its last recorded day. */
  readings?: {kind: DataKind; date: LocalDate};
}

/** One value a day, in the base unit of `measure` (`BASE_UNITS`). */
export interface ReportSeries {
  /** A `MetricId`, or the id of a derived figure such as `deepSleep`. */
  id: string;
  name: string;
  /** `clock` is a time of day, in minutes after midnight (0 to 1439). */
  measure: Measure | 'clock';
  /** Whether a day's value grows until midnight, so that averages leave out today. */
  isTotal: boolean;
  /** The period's sum leads, because days without a record had no event. */
  isSummed?: boolean;
  /** How to read a day's value. Files carry it beside the series. */
  note?: string;
  /** Never empty, and only days of the report's range. */
  days: DayMap;
  /** Days that could not be read in full, which averages leave out. */
  unreadable?: ReadonlySet<LocalDate>;
}

export interface KindState {
  kind: DataKind;
  state: ReadState;
  isEmpty: boolean;
}

export interface Report {
  id: ReportId;
  title: string;
  range: DateRange;
  /** One line for a contents list. It also says when nothing was recorded. */
  summary: string;
  /** The first one leads. Empty when nothing was recorded in `range`. */
  sections: ReportSection[];
  /** The most important first. */
  series: ReportSeries[];
  /** Each tagged day's tag labels, joined by commas. */
  tags: DayMap<string>;
  /** The outcome of reading each kind of data that the report shows. */
  states: KindState[];
}

export interface RecordColumn {
  id: string;
  label: string;
  /**
   * A `date` cell holds a `LocalDate`, an `instant` cell an `Instant`, a `text`
   * cell a string, and a cell of a `Measure` a number in its base unit.
   */
  type: 'date' | 'instant' | 'text' | Measure;
}

/** Single readings, doses, workouts or cycles, unformatted and oldest first. */
export interface RecordTable {
  id: string;
  title: string;
  columns: RecordColumn[];
  rows: (string | number | undefined)[][];
}

export interface DetailedReport extends Report {
  /** Only exported files show these. None is empty. */
  records: RecordTable[];
}
