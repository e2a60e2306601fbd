import type {Sport} from '../../models/sport';
import type {
  HeartRateHistogram,
  TrainingLoad,
} from '../../models/workoutSummary';
import {clamp} from '../stats';
import {getCoverage, MIN_COVERAGE} from './heartRate';

const DEFAULT_RESTING_BPM = 60;
const DEFAULT_INTENSITY = 0.5;
const SPORT_INTENSITIES: Partial<Record<Sport, number>> = {
  run: 0.65,
  ride: 0.6,
  swim: 0.6,
  walk: 0.35,
};

export interface LoadInput {
  sport: Sport;
  activeS: number;
  histogram: HeartRateHistogram;
  /** The user's rating, from 1 to 10. */
  effort?: number;
  maxBpm?: number;
  restingBpm?: number;
  sex?: string;
}

/** Banister's load per minute at `intensity`, the fraction of heart rate reserve. */
function computeLoadPerMinute(intensity: number, sex?: string): number {
  const maleWeight = 0.64 * Math.exp(1.92 * intensity);
  const femaleWeight = 0.86 * Math.exp(1.67 * intensity);
  switch (sex) {
    case 'male':
      return intensity * maleWeight;
    case 'female':
      return intensity * femaleWeight;
    default:
      return (intensity * (maleWeight + femaleWeight)) / 2;
  }
}

/** Banister's TRIMP, scaled up for the time that has no heart rate. */
export function computeTrainingLoad({
  sport,
  activeS,
  histogram,
  effort,
  maxBpm,
  restingBpm = DEFAULT_RESTING_BPM,
  sex,
}: LoadInput): TrainingLoad {
  const coverage = getCoverage(histogram, activeS);
  if (maxBpm === undefined || maxBpm <= restingBpm || coverage < MIN_COVERAGE) {
    const intensity =
      effort === undefined
        ? (SPORT_INTENSITIES[sport] ?? DEFAULT_INTENSITY)
        : 0.3 + 0.06 * effort;
    return {
      value: (activeS / 60) * computeLoadPerMinute(intensity, sex),
      isEstimated: true,
    };
  }
  let total = 0;
  for (const bin of histogram) {
    const intensity = (bin[0] - restingBpm) / (maxBpm - restingBpm);
    total += (bin[1] / 60) * computeLoadPerMinute(clamp(intensity, 0, 1), sex);
  }
  return {value: total / coverage, isEstimated: false};
}
