import {z} from 'zod';
import {EFFORTS} from './focus';
import {CALENDAR_UNITS, localDateSchema, type CalendarUnit} from './time';

export const GOAL_METRICS = [
  'steps',
  'activeEnergy',
  'sleep',
  'exercise',
  'water',
  'weight',
] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

/** The natural key of a goal: a user has one goal per metric and period. */
export interface GoalKey {
  metric: GoalMetric;
  period: CalendarUnit;
}

export function getGoalId({metric, period}: GoalKey): string {
  return `${metric}-${period}`;
}

const MAX_HISTORY_LENGTH = 5000;

/** One calendar month of the planned line to `finalKg`. Goals sync, so the starting weight is not stored. */
const weightStageSchema = z.object({
  direction: z.enum(['lose', 'gain', 'hold']),
  finalKg: z.number().positive(),
  /** Sets the weekly rate. */
  effort: z.enum(EFFORTS),
  dueOn: localDateSchema,
});
export type WeightStage = z.infer<typeof weightStageSchema>;

/** A target in the metric's base unit, in force from `from` until the next one. */
const datedTargetSchema = z.object({
  from: localDateSchema,
  value: z.number().positive(),
  /** The value is the default, because there was too little data to fit it. */
  isStartingPoint: z.boolean().optional(),
  /** Sleep goals only: time in bed is measured instead of time asleep. */
  measuresTimeInBed: z.boolean().optional(),
  /** Weight goals only: `value` is the trend expected on `weightStage.dueOn`. */
  weightStage: weightStageSchema.optional(),
});
export type DatedTarget = z.infer<typeof datedTargetSchema>;

export const goalSchema = z
  .object({
    id: z.string().max(64),
    metric: z.enum(GOAL_METRICS),
    period: z.enum(CALENDAR_UNITS),
    /** The value of the last entry of `targets`. */
    target: z.number().positive(),
    unit: z.string().max(16),
    liveActivityFromHour: z.number().int().min(0).max(23),
    createdAt: z.iso.datetime(),
    /** In date order. The first entry's `from` is the goal's first day. */
    targets: z.array(datedTargetSchema).min(1).max(MAX_HISTORY_LENGTH),
    /** `user` once the user created or edited it; a change of focus then leaves it alone. */
    origin: z.enum(['plan', 'user']),
    /** The first day on which the goal no longer applies. */
    retiredOn: localDateSchema.optional(),
    /** Earlier retirements that ended with a restore. */
    inactiveRanges: z
      .array(z.object({from: localDateSchema, to: localDateSchema}))
      .max(MAX_HISTORY_LENGTH),
  })
  .refine(goal => goal.id === getGoalId(goal), {
    path: ['id'],
    message: 'id must be "<metric>-<period>"',
  });
export type Goal = z.infer<typeof goalSchema>;

/** Whether the goal is still exactly as a focus plan proposed it. */
export function isUntouchedDefault(goal: Goal): boolean {
  return (
    goal.origin === 'plan' &&
    goal.targets.length === 1 &&
    goal.retiredOn === undefined
  );
}
