export const REPORT_IDS = [
  'sleep',
  'activity',
  'heart',
  'vitals',
  'nutrition',
  'workouts',
  'body',
  'mobility',
  'respiration',
  'medication',
  'cycle',
  'menopause',
] as const;
export type ReportId = (typeof REPORT_IDS)[number];

export const PERIOD_IDS = ['7d', '30d', '3m', '6m', '1y', 'all'] as const;
export type PeriodId = (typeof PERIOD_IDS)[number];
