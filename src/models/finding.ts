import {z} from 'zod';
import {GOAL_METRICS} from './goal';
import {
  dateRangeSchema,
  dayFilterSchema,
  MAX_RANGE_COUNT,
  querySchema,
} from './query';
import {CALENDAR_UNITS, localDateSchema} from './time';

export const MAX_BREAKDOWN_LENGTH = 6;

const countSchema = z.int().nonnegative();
const labelSchema = z.string().max(80);

/** The days that a figure covers. */
const selectionSchema = z.object({
  range: dateRangeSchema,
  filter: dayFilterSchema.optional(),
});
export type Selection = z.infer<typeof selectionSchema>;

const aggregateSchema = selectionSchema.extend({
  /** Days with a record. */
  dayCount: countSchema,
  /** Days, nights, workouts, readings or entries, as the subject has them. */
  recordCount: countSchema,
  /** For an intermittent subject: all selected days, with a record or not. */
  selectedDayCount: countSchema.optional(),
  total: z.number().optional(),
  average: z.number().optional(),
  /** The records behind `average`, which omits a daily total that is still growing. */
  averagedCount: countSchema.optional(),
  /** For blood pressure, where `average` is the systolic figure. */
  diastolic: z.number().optional(),
  /** The amount per `Query.rateUnit`. */
  rate: z.number().optional(),
  durationMin: z.number().optional(),
  distanceM: z.number().optional(),
  /** For one day's sleep: the part of `total` that is naps. */
  napMin: z.number().optional(),
  breakdown: z
    .array(z.object({label: labelSchema, count: countSchema}))
    .max(MAX_BREAKDOWN_LENGTH)
    .optional(),
});
export type Aggregate = z.infer<typeof aggregateSchema>;

const datedValueSchema = z.object({date: localDateSchema, value: z.number()});

const goalFindingSchema = z.object({
  metric: z.enum(GOAL_METRICS),
  period: z.enum(CALENDAR_UNITS),
  /** The last goal period in the query's range, which `target`, `value` and `isMet` describe. */
  lastRange: dateRangeSchema,
  target: z.number(),
  value: z.number().optional(),
  isMet: z.boolean(),
  /** The part of the query's range in which the goal existed. */
  range: dateRangeSchema,
  metCount: countSchema,
  missedCount: countSchema,
  currentStreak: countSchema,
  bestStreak: countSchema,
});
export type GoalFinding = z.infer<typeof goalFindingSchema>;

/** The aggregates that answer one query. */
const findingSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('aggregates'),
    aggregates: z.array(aggregateSchema).min(1).max(MAX_RANGE_COUNT),
  }),
  selectionSchema.extend({
    kind: z.literal('record'),
    recordCount: countSchema,
    record: datedValueSchema.extend({
      diastolic: z.number().optional(),
      label: labelSchema.optional(),
      durationMin: z.number().optional(),
      distanceM: z.number().optional(),
      /** `value` is the mean of several readings on `date`. */
      isDayMean: z.boolean().optional(),
    }),
  }),
  selectionSchema.extend({kind: z.literal('group'), group: aggregateSchema}),
  selectionSchema.extend({
    kind: z.literal('count'),
    matchCount: countSchema,
    recordCount: countSchema,
  }),
  selectionSchema.extend({
    kind: z.literal('streak'),
    longest: dateRangeSchema.optional(),
    currentLength: countSchema.optional(),
  }),
  selectionSchema.extend({
    kind: z.literal('weightChange'),
    dayCount: countSchema,
    trend: z.tuple([datedValueSchema, datedValueSchema]),
    weighIns: z.tuple([datedValueSchema, datedValueSchema]),
  }),
  z.object({
    kind: z.literal('goals'),
    goals: z
      .array(goalFindingSchema)
      .min(1)
      .max(GOAL_METRICS.length * CALENDAR_UNITS.length),
  }),
  selectionSchema.extend({
    kind: z.literal('cycle'),
    periodCount: countSchema,
    lastStart: localDateSchema,
    lastPeriodDays: countSchema,
    lastLengthDays: countSchema.optional(),
    cycleDay: countSchema.optional(),
    medianLengthDays: z.number().optional(),
    medianPeriodDays: z.number().optional(),
    next: z.object({date: localDateSchema, window: dateRangeSchema}).optional(),
  }),
  selectionSchema.extend({
    kind: z.literal('missing'),
    reason: z.enum(['empty', 'tooFew', 'noGoal', 'unreadable']),
  }),
]);
export type Finding = z.infer<typeof findingSchema>;
export type FindingOf<Kind extends Finding['kind']> = Extract<
  Finding,
  {kind: Kind}
>;

export const resultSchema = z.object({
  query: querySchema,
  finding: findingSchema,
  /** Days that the store could not read, which no figure includes. */
  unreadableDayCount: countSchema.optional(),
});
export type QueryResult = z.infer<typeof resultSchema>;
