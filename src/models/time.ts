import {z} from 'zod';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** A calendar day as `YYYY-MM-DD`, so dates compare and sort as text. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Half-open: `start` is included and `end` is not. */
export interface TimeSpan {
  start: Instant;
  end: Instant;
}

/** 0 is Sunday. */
export const weekdaySchema = z.literal([0, 1, 2, 3, 4, 5, 6]);
export type Weekday = z.infer<typeof weekdaySchema>;

export const CALENDAR_UNITS = ['day', 'week', 'month'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

/** Days from `from` on start at midnight in `zone`. */
export const zoneChangeSchema = z.object({
  zone: z.string(),
  from: localDateSchema,
});
export type ZoneChange = z.infer<typeof zoneChangeSchema>;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;
