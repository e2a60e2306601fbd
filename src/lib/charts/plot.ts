import type {ChartModel, Point, Size} from '../../models/chart';
import type {ValueRange} from '../../models/measure';

export const LABEL_SIZE = 11;
const LETTER_WIDTH = 6.2;
const LABEL_ROW_HEIGHT = 20;
/** Room for a dot, or half a label, on the plot's edge. */
const EDGE = 5;

/** pixel = offset + value × factor */
export interface Projection {
  offset: number;
  factor: number;
}

/** Where the data is drawn, inside the labels. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: Projection;
  y: Projection;
}

export const labelWidth = (label: string): number =>
  label.length * LETTER_WIDTH;

export const toPixel = ({offset, factor}: Projection, value: number): number =>
  offset + value * factor;

export const fromPixel = (
  {offset, factor}: Projection,
  pixel: number,
): number => (pixel - offset) / factor;

function projection(
  {min, max}: ValueRange,
  first: number,
  last: number,
): Projection {
  const factor = (last - first) / (max - min || 1);
  return {
    factor,
    offset: (max === min ? (first + last) / 2 : first) - min * factor,
  };
}

export function plotOf(
  {x, y, layers}: ChartModel,
  {width, height}: Size,
): Plot {
  const edge = layers.some(({kind}) => kind === 'line' || kind === 'dots')
    ? EDGE
    : 0;
  const gutter =
    y.ticks.length > 0
      ? Math.max(26, ...y.ticks.map(({label}) => labelWidth(label))) + 9
      : edge;
  const left = y.side === 'left' ? gutter : 0;
  const right = width - (y.side === 'left' ? edge : gutter);
  const top = layers.some(({kind}) => kind === 'marks')
    ? 2 * EDGE + 2
    : EDGE + 1;
  const bottom = height - (x.ticks.length > 0 ? LABEL_ROW_HEIGHT : EDGE);
  return {
    left,
    right,
    top,
    bottom,
    x: projection(x, left, right),
    y: projection(y, bottom, top),
  };
}

/**
 * A line's unbroken runs in pixels. Of the points in one column only the lowest
 * and highest are kept, so the drawing follows the width and loses no peak.
 */
export function projectRuns(
  points: readonly Point[],
  {x, y}: Plot,
  maxGap = Infinity,
): Point[][] {
  const runs: Point[][] = [];
  const pixelOf = (point: Point): Point => ({
    x: x.offset + point.x * x.factor,
    y: y.offset + point.y * y.factor,
  });
  for (let index = 0; index < points.length;) {
    if (index === 0 || points[index].x - points[index - 1].x > maxGap) {
      runs.push([]);
    }
    let low = points[index];
    let high = low;
    const columnEnd = low.x + 1.5 / x.factor;
    for (
      index++;
      index < points.length && points[index].x < columnEnd;
      index++
    ) {
      const point = points[index];
      low = point.y < low.y ? point : low;
      high = point.y > high.y ? point : high;
    }
    const run = runs[runs.length - 1];
    run.push(pixelOf(low.x <= high.x ? low : high));
    if (low !== high) {
      run.push(pixelOf(low.x <= high.x ? high : low));
    }
  }
  return runs;
}
