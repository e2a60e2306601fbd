import type {Axis} from '../../../models/chart';
import type {Measure} from '../../../models/measure';
import {steppedAxis, valueAxis} from '../../charts/axes';
import type {Formatter} from '../../format/formatter';
import {twoDigits} from '../../format/numbers';
import {extent, percentile} from '../../stats';

const PACE_STEPS_S = [10, 15, 30, 60, 90, 120, 180, 300, 600, 1200, 1800, 3600];
const PACE_PADDING = 0.03;
/** Slower paces come from near-stops, and would flatten the rest of the chart. */
const SLOWEST_PACE_PERCENTILE = 97;

/** Spans at least `minSpan`, so that a steady value is not drawn as large swings. */
export function createMeasureAxis(
  values: readonly number[],
  measure: Measure,
  minSpan: number,
  format: Formatter,
): Axis {
  const {min, max} = extent(values) ?? {min: 0, max: 0};
  return valueAxis([min, Math.max(max, min + minSpan)], measure, format);
}

/** Over seconds per split, inverted so that faster is higher. */
export function createPaceAxis(paces: readonly number[]): Axis {
  const range = {
    min: (extent(paces)?.min ?? 0) * (1 - PACE_PADDING),
    max: (percentile(paces, SLOWEST_PACE_PERCENTILE) ?? 0) * (1 + PACE_PADDING),
  };
  const {min, max, ticks} = steppedAxis(
    range,
    PACE_STEPS_S,
    seconds => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`,
  );
  return {min: max, max: min, ticks};
}
