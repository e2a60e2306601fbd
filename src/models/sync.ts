import {z, type ZodType} from 'zod';
import {breakSchema} from './break';
import {dayTagSchema} from './dayTag';
import {focusPlanSchema} from './focus';
import {foodGoalSchema} from './foodGoal';
import {goalSchema} from './goal';
import {planWeekSchema, trainingPlanSchema, weekEditsSchema} from './plan';
import type {Instant} from './time';

export const SYNC_AREAS = ['goals', 'plan'] as const;
export type SyncArea = (typeof SYNC_AREAS)[number];

/** Everything that syncs: the value schema of each collection under `/goals` and `/plan`. */
export const SYNCED_SCHEMAS: Record<SyncArea, Record<string, ZodType>> = {
  goals: {
    goals: goalSchema,
    foodGoals: foodGoalSchema,
    breaks: breakSchema,
    dayTags: dayTagSchema,
  },
  plan: {
    focusPlan: focusPlanSchema,
    planWeeks: planWeekSchema,
    planEdits: weekEditsSchema,
    trainingPlan: trainingPlanSchema,
  },
};

/** The most records in one page, and of one collection in one upload. */
export const SYNC_BATCH_SIZE = 200;

/** Text that PostgreSQL stores unchanged: it refuses NUL and replaces unpaired surrogates. */
export const storableTextSchema = z
  .string()
  .refine(
    text => !/[\p{Cc}\p{Cs}]/u.test(text),
    'Expected no control character or unpaired surrogate',
  );

export interface SyncRecord {
  key: string;
  version: number;
  /** Of two records with one key, the one with the later `changedAt` wins. */
  changedAt: Instant;
  /** `null` marks a deletion. */
  value: unknown;
}

export function createRecordSchema(valueSchema: ZodType): ZodType<SyncRecord> {
  return z.object({
    key: storableTextSchema.min(1).max(200),
    version: z.int().min(1).max(1000),
    changedAt: z.int().min(1),
    value: valueSchema.nullable(),
  });
}

/** Records by collection name. */
export type SyncBatch = Partial<Record<string, SyncRecord[]>>;

export function createBatchSchema(area: SyncArea): ZodType<SyncBatch> {
  return z.strictObject(
    Object.fromEntries(
      Object.entries(SYNCED_SCHEMAS[area]).map(([name, valueSchema]) => [
        name,
        z
          .array(createRecordSchema(valueSchema))
          .max(SYNC_BATCH_SIZE)
          .optional(),
      ]),
    ),
  );
}

export interface SyncPage {
  records: SyncBatch;
  /** Pass it as `after` to get only later changes. */
  cursor: number;
  hasMore: boolean;
}

export function createPageSchema(
  batchSchema: ZodType<SyncBatch>,
): ZodType<SyncPage> {
  return z.object({
    records: batchSchema,
    cursor: z.int(),
    hasMore: z.boolean(),
  });
}
