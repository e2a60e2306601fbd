import type {Cycle} from '../../models/cycle';
import type {ValueRange} from '../../models/measure';
import {extent, median} from '../stats';
import {hasUsableLength} from './cycles';
import {separateOutliers} from './prediction';

export interface CycleStatistics {
  cycleCount: number;
  medianLengthDays: number;
  lengthRange: ValueRange;
  medianPeriodDays: number;
}

/** Over the completed cycles, less outliers. `undefined` if there is none. */
export function computeCycleStatistics(
  cycles: readonly Cycle[],
): CycleStatistics | undefined {
  const {lengths} = separateOutliers(cycles);
  const medianLengthDays = median(lengths);
  const lengthRange = extent(lengths);
  const medianPeriodDays = median(
    cycles.filter(hasUsableLength).map(({periodDays}) => periodDays),
  );
  if (
    medianLengthDays === undefined ||
    medianPeriodDays === undefined ||
    !lengthRange
  ) {
    return undefined;
  }
  return {
    cycleCount: lengths.length,
    medianLengthDays,
    lengthRange,
    medianPeriodDays,
  };
}
