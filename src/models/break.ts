import {z} from 'zod';
import {localDateSchema} from './time';

export const BREAK_REASONS = ['ill', 'away', 'other'] as const;
export type BreakReason = (typeof BREAK_REASONS)[number];

/** Derived from the dates and today, never stored. */
export type BreakState = 'scheduled' | 'active' | 'ended';

export const MAX_BREAK_DAYS = 366;

/** Both dates are included. */
export const breakSchema = z
  .object({
    id: z.string().min(1).max(64),
    start: localDateSchema,
    end: localDateSchema,
    reason: z.enum(BREAK_REASONS),
  })
  .refine(({start, end}) => start <= end, {
    path: ['end'],
    message: 'end must not be before start',
  });
export type Break = z.infer<typeof breakSchema>;
