import type {DaySummary} from '../../models/days';
import {sum} from '../stats';

/* The weekly allowance of ITU-T H.870 is the sound energy of 80 dB(A) over 40 hours. */
const REFERENCE_LEVEL_DB = 80;
const REFERENCE_DURATION_MIN = 40 * 60;

export const DOSE_WINDOW_DAYS = 7;

export interface Exposure {
  /** The energy-averaged level. */
  levelDb: number;
  durationMin: number;
}

/** A sound metric's day summary holds the level as `value` and the minutes as `count`. */
export function toExposure({value, count = 0}: DaySummary): Exposure {
  return {levelDb: value, durationMin: count};
}

/** How long listening at `levelDb` takes to use the whole weekly allowance. */
export function computeAllowedMinutes(levelDb: number): number {
  return REFERENCE_DURATION_MIN / 10 ** ((levelDb - REFERENCE_LEVEL_DB) / 10);
}

/** The share of the weekly allowance, which can exceed 100. */
export function computeDosePercent({levelDb, durationMin}: Exposure): number {
  return (100 * durationMin) / computeAllowedMinutes(levelDb);
}

/** Averages levels by energy. Returns `undefined` if no time was recorded. */
export function combineExposures(
  exposures: readonly Exposure[],
): Exposure | undefined {
  const durationMin = sum(exposures.map(exposure => exposure.durationMin));
  const energy = sum(
    exposures.map(
      exposure => exposure.durationMin * 10 ** (exposure.levelDb / 10),
    ),
  );
  return durationMin > 0
    ? {levelDb: 10 * Math.log10(energy / durationMin), durationMin}
    : undefined;
}
