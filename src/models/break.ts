import {z} from 'zod';
import {localDateSchema} from './time';

export const BREAK_REASONS = ['ill', 'away', 'other'] as const;

/** Both dates are included. */
export const breakSchema = z.object({
  id: z.string().min(1).max(64),
  start: localDateSchema,
  end: localDateSchema,
  reason: z.enum(BREAK_REASONS),
});
export type Break = z.infer<typeof breakSchema>;
