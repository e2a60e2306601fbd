import type {MetricId} from './catalogue';

/** Kinds whose entry is one amount of the metric with the same id. */
const AMOUNT_KINDS = [
  'water',
  'caffeine',
  'alcohol',
  'glucose',
  'temperature',
  'weight',
  'exercise',
  'activeEnergy',
] as const satisfies readonly MetricId[];
export type AmountKind = (typeof AMOUNT_KINDS)[number];

/** Each kind has an entry form. */
export const ENTRY_KINDS = [
  ...AMOUNT_KINDS,
  'pressure',
  'dose',
  'sleep',
  'symptom',
  'mood',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];
