import type {DateRange, LocalDate} from './time';

export interface FlowDay {
  /** A `FLOW` code. */
  flow: number;
  /** Another app marked the day as a period's start. */
  hasStartMark?: boolean;
}

export interface Cycle {
  start: LocalDate;
  /** From `start` to the period's last day of flow, both included. */
  periodDays: number;
  /** Absent for the latest cycle, and for one that spans a pause. */
  lengthDays?: number;
}

export type PauseReason = 'pregnancy' | 'contraception' | 'menopause';

export interface PeriodEstimate {
  status: 'estimated';
  /** The most likely start of the next period. */
  date: LocalDate;
  /** A nominal 80% prediction interval around `date`. */
  window: DateRange;
  marginDays: number;
  /** The median of the lengths used, rounded. */
  cycleLengthDays: number;
  /** The number of cycle lengths used. */
  cycleCount: number;
  /** Today is after `window`. */
  isLate: boolean;
  /** True in lactation and perimenopause. */
  isLessCertain: boolean;
  fertileWindow?: DateRange;
  /** Cycles left out as too long, which may contain an unlogged period. */
  outliers: Cycle[];
}

export type Prediction =
  | PeriodEstimate
  | {status: 'needsMoreCycles'}
  | {status: 'paused'; reason: PauseReason};
