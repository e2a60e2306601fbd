import type {GoalMetric} from './goal';
import type {Instant, LocalDate} from './time';

// Snapshot.swift and Snapshot.kt declare the same types. test/native/snapshot.test.ts compares them.

/** A native reader treats any other version as a missing snapshot. */
export const SNAPSHOT_VERSION = 1;

export const FIGURE_IDS = [
  'steps',
  'sleep',
  'activeEnergy',
  'exercise',
  'distance',
  'water',
  'restingHeartRate',
  'weight',
] as const;
export type FigureId = (typeof FIGURE_IDS)[number];

/** What a voice shortcut can ask for. */
export const ANSWER_IDS = [...FIGURE_IDS, 'lastWorkout'] as const;
export type AnswerId = (typeof ANSWER_IDS)[number];

/** Both are `#RRGGBB`. */
export interface SnapshotColor {
  light: string;
  dark: string;
}

export interface SnapshotGoal {
  id: string;
  icon: GoalMetric | 'paused';
  name: string;
  color: SnapshotColor;
  /** From 0 to 1. */
  share: number;
  percentText: string;
  progressText: string;
  /** Absent without a running streak. */
  streakText?: string;
  link: string;
}

/** Both coordinates are from 0 to 1, with the origin at the top left. */
export interface SnapshotPoint {
  x: number;
  y: number;
  /** The line is not joined to the previous point. */
  isSegmentStart: boolean;
}

export interface SnapshotFocus {
  name: string;
  value: string;
  unit: string;
  caption: string;
  color: SnapshotColor;
  sparkline: SnapshotPoint[];
  /** From 0 to 1. Drawn as a bar in place of the sparkline. */
  share?: number;
  link: string;
}

export interface SnapshotAnswer {
  id: AnswerId;
  name: string;
  color: SnapshotColor;
  /** In the user's unit. Absent for a workout, and if nothing is recorded. */
  value?: number;
  /** Absent if nothing is recorded. The watch's summary lists the answers that have it. */
  text?: string;
  speech: string;
  link: string;
}

/** Everything that widgets, watches and voice shortcuts show, already formatted. */
export interface Snapshot {
  version: number;
  /** The snapshot is stale once the device's date is later than this, or from `expiresAt`. */
  date: LocalDate;
  expiresAt: Instant;
  syncedText: string;
  isPremium: boolean;
  goals: SnapshotGoal[];
  focus: SnapshotFocus;
  answers: SnapshotAnswer[];
}

export interface LiveActivityState {
  startAt: Instant;
  endAt: Instant;
  syncedText: string;
  /** Never empty. */
  goals: SnapshotGoal[];
}
