import type {Axis} from '../../../models/chart';
import type {Measure} from '../../../models/measure';
import {valueAxis} from '../../charts/axes';
import type {Formatter} from '../../format/formatter';
import {twoDigits} from '../../format/numbers';
import {extent, percentile} from '../../stats';

const PACE_ROUNDINGS_S = [10, 15, 30, 60, 120, 240];
const MAX_PACE_ROUNDING_S = 300;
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
  const axis = valueAxis([min, Math.max(max, min + minSpan)], measure, format);
  // An altitude reads as "1,500", not as the default "1.5k".
  return measure === 'elevation'
    ? {
        ...axis,
        ticks: axis.ticks.map(({at}) => ({
          at,
          label: format.figure(measure, at).value,
        })),
      }
    : axis;
}

/** Over seconds per split, inverted so that faster is higher. */
export function createPaceAxis(paces: readonly number[]): Axis {
  const fastest = (extent(paces)?.min ?? 0) * (1 - PACE_PADDING);
  const slowest =
    (percentile(paces, SLOWEST_PACE_PERCENTILE) ?? 0) * (1 + PACE_PADDING);
  const roundingS =
    PACE_ROUNDINGS_S.find(seconds => slowest - fastest <= 5 * seconds) ??
    MAX_PACE_ROUNDING_S;
  const top = Math.floor(fastest / roundingS) * roundingS;
  const step = Math.ceil((slowest - top) / 2 / roundingS) * roundingS;
  const ticks = [top, top + step, top + 2 * step].map(at => ({
    at,
    label: `${Math.floor(at / 60)}:${twoDigits(at % 60)}`,
  }));
  return {min: top + 2 * step, max: top, ticks};
}
