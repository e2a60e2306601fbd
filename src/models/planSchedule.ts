import type {Break} from './break';
import type {StageInterval} from './lifeStage';
import type {
  PlanSession,
  PlanWeek,
  SessionEdit,
  SessionRole,
  SessionState,
  TrainingDays,
  TrainingPlan,
} from './plan';
import type {DateRange, LocalDate} from './time';
import type {Workout} from './workout';

export type MatchableWorkout = Pick<Workout, 'id' | 'activeS'>;

/** Everything that a plan's weeks are computed from. */
export interface ScheduleInput {
  plan: TrainingPlan;
  today: LocalDate;
  breaks: readonly Break[];
  pregnancies: readonly StageInterval[];
  /** The workouts of the plan's sport, by start date. */
  workoutsByDate: ReadonlyMap<LocalDate, readonly MatchableWorkout[]>;
  /** Whether `workoutsByDate` is complete for `date`. */
  isReadable(date: LocalDate): boolean;
  /** The matched workouts that this phone's store has held. A missing one was deleted. */
  localWorkoutIds: ReadonlySet<string>;
  /** By week start. */
  savedWeeks: ReadonlyMap<LocalDate, PlanWeek>;
  /** By week start. */
  edits: ReadonlyMap<LocalDate, SessionEdit[]>;
  /** The 5 km pace measured before each unsaved block, by the block's first date. */
  blockPaces: ReadonlyMap<LocalDate, number>;
  /** This phone's current maximum heart rate, which overrides the plan's. */
  maxBpm?: number;
}

export type SessionKind = SessionRole | 'runWalk';

/** What the user is asked to do. */
export interface Prescription extends Pick<
  PlanSession,
  'sport' | 'durationMin' | 'targetType' | 'targetValue'
> {
  role: SessionRole;
  kind: SessionKind;
  /** The target of a quality session's warm-up and cool-down. */
  easyTargetValue: number;
  /** The running part of each `runWalk` interval. */
  runIntervalS: number;
  /** Why the session is shorter and easier than its role. */
  reduction?: 'afterBreak' | 'byUser';
}

export interface ScheduledSession
  extends Prescription, Omit<PlanSession, 'state'> {
  /** `unread` is a past session on a day whose workouts could not be read. */
  state: SessionState | 'unread';
  /** Absent if only another phone holds the matched workout. */
  matchedWorkout?: MatchableWorkout;
  /** The day's closest workout, if its duration is out of tolerance. */
  unmatchedWorkout?: MatchableWorkout;
  /** The dates on which breaks paused this session before it reached `date`. */
  pausedDates: LocalDate[];
  /** The first date after the last such break, else the start of the plan. */
  availableFrom: LocalDate;
  /** For a paused session, the date on which it takes place instead. */
  resumesOn?: LocalDate;
}

export type VolumeReason =
  | 'firstWeek'
  | 'raised'
  | 'lowered'
  | 'held'
  | 'noneDue'
  | 'pending'
  | 'unread'
  | 'afterBreak'
  | 'pregnancy'
  | 'atMaximum'
  | 'atMinimum';

/** How the previous week set this week's volume. */
export interface VolumeChange {
  reason: VolumeReason;
  /** The unsigned change, in whole percent. */
  percent: number;
  doneCount: number;
  dueCount: number;
}

/** The values that all sessions of one week share. */
export interface WeekParameters {
  /** 0 for the plan's first week. */
  index: number;
  range: DateRange;
  days: TrainingDays;
  /** The minutes of a full week, before breaks and reductions. */
  volumeMin: number;
  change: VolumeChange;
  targetBasis: number;
  /** The fully done weeks that have advanced a starter plan's intervals. */
  starterLevel: number;
}

export interface ScheduledWeek extends WeekParameters {
  /** In date order, at most one a day. */
  sessions: ScheduledSession[];
  /** The edits in effect. */
  edits: SessionEdit[];
}
