import {z} from 'zod';
import {localDateSchema} from './time';

export const FOCUS_IDS = [
  'loseWeight',
  'sleep',
  'sport',
  'heart',
  'glucose',
  'stress',
  'womensHealth',
  'fitness',
] as const;
export type FocusId = (typeof FOCUS_IDS)[number];

export const EFFORTS = ['gentle', 'steady', 'stretch'] as const;
export type Effort = (typeof EFFORTS)[number];

export const focusPlanSchema = z.object({
  focus: z.enum(FOCUS_IDS),
  effort: z.enum(EFFORTS),
  startedOn: localDateSchema,
});
export type FocusPlan = z.infer<typeof focusPlanSchema>;
