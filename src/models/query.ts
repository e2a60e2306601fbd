import {z} from 'zod';
import {METRIC_IDS} from './catalogue';
import {tagSchema} from './dayTag';
import {SPORTS} from './sport';
import {localDateSchema, weekdaySchema} from './time';

/** The start of an all-time range. The loader replaces it with the first recorded date. */
export const ALL_TIME_START = '1970-01-01';
export const MAX_QUERY_COUNT = 4;
export const MAX_RANGE_COUNT = 4;

/** What a question can be about, besides the catalogue's metrics. */
export const DERIVED_SUBJECT_IDS = [
  'deepSleep',
  'remSleep',
  'coreSleep',
  'awakeInSleep',
  'sleepEfficiency',
  'bedtime',
  'wakeTime',
  'naps',
  'bloodPressure',
  'bmi',
  'timeInRange',
  'readiness',
  'soundDose',
  'workouts',
  'workoutTime',
  'workoutDistance',
  'workoutEnergy',
  'workoutClimb',
  'workoutLoad',
  'workoutSpeed',
  'workoutHeartRate',
  'workoutPeakHeartRate',
  'symptoms',
  'tags',
  'goals',
  'cycle',
] as const;
export type DerivedSubjectId = (typeof DERIVED_SUBJECT_IDS)[number];

const subjectSchema = z.object({
  id: z.enum([...METRIC_IDS, ...DERIVED_SUBJECT_IDS]),
  /** Narrows a workout subject to one sport. */
  sport: z.enum(SPORTS).optional(),
  /** Narrows `tags` to one tag. */
  tag: tagSchema.optional(),
});
export type Subject = z.infer<typeof subjectSchema>;
export type SubjectId = Subject['id'];

export const dateRangeSchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
});

const thresholdSchema = z.object({
  comparator: z.enum(['above', 'atLeast', 'below', 'atMost']),
  /** In the subject's base unit. */
  value: z.number(),
});
export type Threshold = z.infer<typeof thresholdSchema>;

const conditionSchema = z.object({
  kind: z.literal('condition'),
  subject: subjectSchema,
  /** Without it, any record of an intermittent subject matches, and any other subject is split at its median. */
  threshold: thresholdSchema.optional(),
  /** 1 selects the day after each matching day. */
  dayOffset: z.literal([0, 1]),
  isNegated: z.boolean(),
});
export type Condition = z.infer<typeof conditionSchema>;

export const dayFilterSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weekdays'),
    weekdays: z.array(weekdaySchema).min(1).max(7),
  }),
  conditionSchema,
]);
export type DayFilter = z.infer<typeof dayFilterSchema>;

/** One statistic of one subject. Several ranges or filters make it a comparison. */
export const querySchema = z.object({
  subject: subjectSchema,
  statistic: z.enum([
    'summary',
    'total',
    'average',
    'highest',
    'lowest',
    'latest',
    'first',
    'count',
    'countWithout',
    'streak',
    'trend',
    'goal',
  ]),
  ranges: z.array(dateRangeSchema).min(1).max(MAX_RANGE_COUNT),
  filters: z.array(dayFilterSchema).max(2),
  threshold: thresholdSchema.optional(),
  /** What `highest` and `lowest` rank. Without it, they rank single records. */
  groupBy: z.enum(['day', 'week', 'month', 'year', 'weekday']).optional(),
  /** Adds the amount per week or month. */
  rateUnit: z.enum(['week', 'month']).optional(),
  /** For a yes-or-no comparison: the sign of the difference that means yes. */
  expectedSign: z.literal([1, -1]).optional(),
});
export type Query = z.infer<typeof querySchema>;
export type Statistic = Query['statistic'];
