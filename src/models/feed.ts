import {z} from 'zod';
import type {ValueRange} from './measure';

export const FEED_KINDS = ['breast', 'bottle', 'pump'] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

export const FEED_SIDES = ['left', 'right', 'both'] as const;
export type FeedSide = (typeof FEED_SIDES)[number];

export const FEED_DURATION_MIN: ValueRange = {min: 1, max: 180};
export const FEED_VOLUME_ML: ValueRange = {min: 0, max: 1000};

/** A breastfeed, a bottle feed or a pumping session. Neither health store has a type for it. */
export const feedSchema = z.object({
  id: z.string().min(1).max(64),
  kind: z.enum(FEED_KINDS),
  start: z.number(),
  side: z.enum(FEED_SIDES).optional(),
  durationMin: z.number().positive().optional(),
  volumeMl: z.number().nonnegative().optional(),
});
export type Feed = z.infer<typeof feedSchema>;
