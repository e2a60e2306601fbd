import {z} from 'zod';
import {SPORTS} from './sport';
import {DAY_MIN, localDateSchema} from './time';

const MAX_SESSIONS_PER_WEEK = 28;
const idSchema = z.string().min(1).max(64);

/** `missed` is derived on each phone and never saved, since another phone may hold the workout. */
export const SESSION_STATES = ['planned', 'done', 'missed', 'paused'] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export const planSessionSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  sport: z.enum(SPORTS),
  durationMin: z.int().min(1).max(DAY_MIN),
  targetType: z.enum(['pace', 'hr']),
  /** Seconds per kilometre for `pace`, beats per minute for `hr`. */
  targetValue: z.number().positive(),
  matchedWorkoutId: z.string().min(1).max(200).nullable(),
  state: z.enum(SESSION_STATES),
});
export type PlanSession = z.infer<typeof planSessionSchema>;

export const planWeekSchema = z.object({
  id: idSchema,
  weekStart: localDateSchema,
  sessions: z.array(planSessionSchema).max(MAX_SESSIONS_PER_WEEK),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;
