import {z} from 'zod';
import {weekdaySchema, type Weekday} from './time';

export const ACCENTS = ['lagoon', 'heather', 'fern', 'ember'] as const;
export type Accent = (typeof ACCENTS)[number];

export const SCHEME_CHOICES = ['system', 'light', 'dark'] as const;
export type SchemeChoice = (typeof SCHEME_CHOICES)[number];
export type Scheme = Exclude<SchemeChoice, 'system'>;

export const unitsSchema = z.object({
  mass: z.enum(['kg', 'lb']),
  distance: z.enum(['km', 'mi']),
  energy: z.enum(['kcal', 'kJ']),
  temperature: z.enum(['celsius', 'fahrenheit']),
  glucose: z.enum(['mmolL', 'mgdL']),
  volume: z.enum(['mL', 'flOz']),
});
export type Units = z.infer<typeof unitsSchema>;

/** Only what the user chose; the rest follows the locale. */
export const choicesSchema = z
  .object({
    accent: z.enum(ACCENTS),
    scheme: z.enum(SCHEME_CHOICES),
    weekStart: weekdaySchema,
    units: unitsSchema.partial(),
  })
  .partial();
export type Choices = z.infer<typeof choicesSchema>;

export interface Preferences {
  accent: Accent;
  scheme: SchemeChoice;
  weekStart: Weekday;
  units: Units;
}

export interface DeviceLocale {
  /** ISO 3166, such as `GB`. */
  region: string;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
}
