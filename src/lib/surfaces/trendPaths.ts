import type {Size} from '../../models/chart';
import type {SnapshotFocus} from '../../models/snapshot';

/** Keeps a round line cap inside the box. */
const INSET = 3;

export interface TrendPath {
  d: string;
  strokeWidth: number;
  opacity: number;
}

/** The progress bar or sparkline of `focus` as SVG strokes, laid out as the native widgets draw them. */
export function buildTrendPaths(
  {share, sparkline}: SnapshotFocus,
  {width, height}: Size,
): TrendPath[] {
  const scale = (fraction: number, length: number): string =>
    (INSET + fraction * (length - 2 * INSET)).toFixed(1);
  if (share !== undefined) {
    const start = `M${INSET} ${scale(1, height)}`;
    return [
      {d: `${start}H${scale(1, width)}`, strokeWidth: 5, opacity: 0.2},
      {d: `${start}H${scale(share, width)}`, strokeWidth: 5, opacity: 1},
    ];
  }
  const commands = sparkline.map(
    ({x, y, isSegmentStart}) =>
      `${isSegmentStart ? 'M' : 'L'}${scale(x, width)} ${scale(y, height)}`,
  );
  return [{d: commands.join(''), strokeWidth: 2.5, opacity: 1}];
}
