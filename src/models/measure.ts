/**
 * What a figure measures, with the unit that it is stored, computed and
 * exported in. Only the formatter and the parser know the user's own units.
 */
export const BASE_UNITS = {
  count: 'count',
  steps: 'count',
  floors: 'count',
  drinks: 'count',
  hours: 'h',
  duration: 'min',
  minutes: 'min',
  milliseconds: 'ms',
  energy: 'kcal',
  distance: 'm',
  elevation: 'm',
  length: 'cm',
  height: 'cm',
  mass: 'kg',
  grams: 'g',
  milligrams: 'mg',
  volume: 'mL',
  airflow: 'L/min',
  temperature: '°C',
  glucose: 'mmol/L',
  pressure: 'mmHg',
  heartRate: 'bpm',
  breathRate: '/min',
  oxygenUptake: 'mL/kg/min',
  percent: '%',
  finePercent: '%',
  speed: 'm/s',
  climbSpeed: 'm/s',
  decibels: 'dB',
  power: 'W',
  stepRate: '/min',
  pedalRate: 'rpm',
  index: 'index',
  score: 'score',
  code: 'code',
} as const;

export type Measure = keyof typeof BASE_UNITS;

/** Both limits are allowed. */
export interface ValueRange {
  min: number;
  max: number;
}
