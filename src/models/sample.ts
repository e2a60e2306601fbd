import {z} from 'zod';
import {METRIC_IDS} from './catalogue';

/** From the most trusted to the least, where sources overlap. */
export const SOURCE_KINDS = ['user', 'watch', 'phone', 'app'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

const sampleDetailSchema = z
  .object({
    /** Of a meal, drink, medicine or condition. */
    name: z.string(),
    note: z.string(),
    /** A medicine's amount, as text. */
    dose: z.string(),
    cycleStart: z.boolean(),
    /** State of Mind, in HealthKit's raw values. */
    moodKind: z.number(),
    labels: z.array(z.number()),
    associations: z.array(z.number()),
    /** PHQ-9 and GAD-7: 0 to 3 for each question, 4 for "prefer not to answer". */
    answers: z.array(z.number()),
    /** A clinical record's FHIR resource, as JSON. */
    fhir: z.string(),
  })
  .partial();
export type SampleDetail = z.infer<typeof sampleDetailSchema>;

/** A value in its metric's base unit. An instant has `end` equal to `start`. */
export const readingSchema = z.object({
  metric: z.enum(METRIC_IDS),
  start: z.number(),
  end: z.number(),
  value: z.number(),
  detail: sampleDetailSchema.optional(),
});
export type Reading = z.infer<typeof readingSchema>;

export interface Sample extends Reading {
  id: string;
  /** The app or device, as the store names it. */
  source: string;
  sourceKind: SourceKind;
  /** Set on what the user entered in Daykeel, which alone can be changed. */
  entryId?: string;
}

/** What one Save makes: at most one reading of each metric. */
export const entrySchema = z.object({
  id: z.string(),
  readings: z.array(readingSchema).min(1),
});
export type Entry = z.infer<typeof entrySchema>;
