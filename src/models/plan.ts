import {z} from 'zod';
import {SPORTS} from './sport';
import {DAY_MIN, localDateSchema, weekdaySchema} from './time';

/* Everything in this file syncs through `/plan`, so it holds no health sample. */

export const SESSIONS_PER_WEEK = {min: 2, max: 6};
export const MAX_LONG_WEIGHT = 3;
const MAX_SCHEDULE_COUNT = 1000;

const idSchema = z.string().min(1).max(64);
const volumeSchema = z
  .int()
  .min(1)
  .max(7 * DAY_MIN);

export const TARGET_TYPES = ['pace', 'hr'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** A session's function in the week, which sets its share of the volume. */
const SESSION_ROLES = ['easy', 'quality', 'long'] as const;
export type SessionRole = (typeof SESSION_ROLES)[number];

const trainingDaysSchema = z.object({
  weekdays: z
    .array(weekdaySchema)
    .min(SESSIONS_PER_WEEK.min)
    .max(SESSIONS_PER_WEEK.max),
  longWeekday: weekdaySchema,
});
export type TrainingDays = z.infer<typeof trainingDaysSchema>;

/** What the user confirmed. Every session is derived from it. */
export const trainingPlanSchema = z.object({
  id: idSchema,
  sport: z.enum(SPORTS),
  startsOn: localDateSchema,
  /** Fixed at creation, so that every phone divides the plan into the same weeks. */
  firstWeekday: weekdaySchema,
  /** True if there was too little training to fit the plan to. */
  isStarter: z.boolean(),
  /** The first week's minutes. */
  volumeMin: volumeSchema,
  /** The long session's length as a multiple of the others'. */
  longWeight: z.number().min(1).max(MAX_LONG_WEIGHT),
  targetType: z.enum(TARGET_TYPES),
  /** The 5 km pace in seconds per kilometre for `pace`, the maximum heart rate for `hr`. */
  targetBasis: z.number().positive(),
  /** Oldest first. Each applies to the weeks that start on or after `from`. */
  trainingDays: z
    .array(trainingDaysSchema.extend({from: localDateSchema}))
    .min(1)
    .max(MAX_SCHEDULE_COUNT),
  /** Past periods without premium, which have no sessions. */
  suspensions: z
    .array(z.object({from: localDateSchema, to: localDateSchema}))
    .max(MAX_SCHEDULE_COUNT)
    .optional(),
});
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;

const sessionEditSchema = z.object({
  sessionId: idSchema,
  /** `role` keeps a moved session the same while a break reorders the others. */
  move: z
    .object({date: localDateSchema, role: z.enum(SESSION_ROLES)})
    .optional(),
  isEasier: z.boolean().optional(),
});
export type SessionEdit = z.infer<typeof sessionEditSchema>;

/** Stored apart from `PlanWeek`, so that an automatic update never overwrites a user's edit. */
export const weekEditsSchema = z.object({
  planId: idSchema,
  weekStart: localDateSchema,
  edits: z.array(sessionEditSchema).max(SESSIONS_PER_WEEK.max),
});
export type WeekEdits = z.infer<typeof weekEditsSchema>;

/** `missed` is derived on each phone and never saved, since another phone may hold the workout. */
const SESSION_STATES = ['planned', 'done', 'missed', 'paused'] as const;
export type SessionState = (typeof SESSION_STATES)[number];

const planSessionSchema = z.object({
  /** The date of the training day that the session belongs to, before any move by the user. */
  id: idSchema,
  date: localDateSchema,
  sport: z.enum(SPORTS),
  durationMin: z.int().min(1).max(DAY_MIN),
  targetType: z.enum(TARGET_TYPES),
  /** Seconds per kilometre for `pace`, beats per minute for `hr`. */
  targetValue: z.number().positive(),
  matchedWorkoutId: z.string().min(1).max(200).nullable(),
  state: z.enum(SESSION_STATES),
});
export type PlanSession = z.infer<typeof planSessionSchema>;

/** A week that has started. A phone that cannot read its workouts relies on this record. */
export const planWeekSchema = z.object({
  id: idSchema,
  planId: idSchema,
  weekStart: localDateSchema,
  volumeMin: volumeSchema,
  targetBasis: z.number().positive(),
  sessions: z.array(planSessionSchema).max(SESSIONS_PER_WEEK.max),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;
