import {z} from 'zod';
import {localDateSchema} from './time';

export const PRESET_TAGS = [
  'nightShift',
  'businessTrip',
  'sickLeave',
  'travel',
  'fasting',
] as const;
export type PresetTag = (typeof PRESET_TAGS)[number];

export const LONGEST_TAG = 30;

/** A preset's id, or the user's own words. */
export const tagSchema = z
  .string()
  .min(1)
  .refine(tag => [...tag].length <= LONGEST_TAG);

export const dayTagSchema = z.object({date: localDateSchema, tag: tagSchema});
export type DayTag = z.infer<typeof dayTagSchema>;
