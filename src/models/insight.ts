export type DriverMetric =
  'steps' | 'exercise' | 'caffeine' | 'alcohol' | 'water' | 'sleep';

/** The explanatory variable of a pair. */
export type InsightDriver =
  {kind: 'metric'; metric: DriverMetric} | {kind: 'tag'; tag: string};

/** Measured over the main sleep that follows the driver's day. */
export type NightOutcome =
  'sleep' | 'sleepEfficiency' | 'restingHeartRate' | 'hrv';

/** Measured on the driver's own day. A focus adds at most one. */
export type FocusOutcome = 'glucose' | 'dietaryEnergy' | 'mood' | 'steps';

export type InsightOutcome = NightOutcome | FocusOutcome;

/** A pair that passed the significance and effect size thresholds in one run. */
export interface Finding {
  driver: InsightDriver;
  outcome: InsightOutcome;
  correlation: number;
  /** The increase of the driver that `effect` refers to: 1 for a tag. */
  driverChange: number;
  /** In the outcome's base unit; a natural logarithm for `hrv`. */
  effect: number;
  /** Paired days; for a tag, the paired days that carry it. */
  dayCount: number;
}

export interface Insight extends Finding {
  /** True until two consecutive monthly runs have accepted the pair. */
  isEarlySign: boolean;
}
