import {z} from 'zod';
import type {ValueRange} from './measure';
import {localDateSchema} from './time';

export const SEXES = ['female', 'male', 'other'] as const;

export const MAX_HEART_RATE_RANGE: ValueRange = {min: 100, max: 230};

export const personalDetailsSchema = z
  .object({
    birthDate: localDateSchema,
    sex: z.enum(SEXES),
    heightCm: z.number().positive(),
    /** The user's own measurement, never an estimate. */
    maxHeartRate: z
      .number()
      .min(MAX_HEART_RATE_RANGE.min)
      .max(MAX_HEART_RATE_RANGE.max),
  })
  .partial();
export type PersonalDetails = z.infer<typeof personalDetailsSchema>;

export interface AboutYou extends PersonalDetails {
  ageYears?: number;
}
