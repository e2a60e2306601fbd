import type {Block, Layer, PathShape, Point} from '../../models/chart';
import {areaPath, circlePath, linePath, rectPath, segmentPath} from './paths';
import {projectRuns, toPixel, type Plot} from './plot';

const BAR_SHARE = 0.7;
const WIDEST_BAR = 32;
const WIDEST_SLIM_BAR = 12;
const CORNER = 4;
const STACKED_CORNER = 1.5;
const MIN_DOT_SPACING = 7;
const MIN_DOTTED_PLOT_WIDTH = 100;

function blockPath(
  {from, to, low, high}: Block,
  plot: Plot,
  maxBarWidth?: number,
  cornerRadius = CORNER,
): string {
  const slot = (to - from) * plot.x.factor;
  const width = Math.max(
    1,
    maxBarWidth ? Math.min(maxBarWidth, slot * BAR_SHARE) : slot,
  );
  // A recorded zero stays visible, unlike a day with no record.
  const height = Math.max(1.5, Math.abs((high - low) * plot.y.factor));
  const floor = Math.max(toPixel(plot.y, low), toPixel(plot.y, high));
  return rectPath(
    toPixel(plot.x, from) + (slot - width) / 2,
    floor - height,
    width,
    height,
    cornerRadius,
  );
}

const dotsPath = (points: readonly Point[], radius: number): string =>
  points.map(({x, y}) => circlePath(x, y, radius)).join('');

/** A dot that stands clear of what lies under it. */
export function haloDot({x, y}: Point, color: PathShape['color']): PathShape[] {
  return [
    {kind: 'path', color: 'card', d: circlePath(x, y, 5)},
    {kind: 'path', color, d: circlePath(x, y, 3.2)},
  ];
}

function lineShapes(
  {
    points,
    maxGap,
    area,
    endDot,
    pointDots,
    color,
    opacity,
  }: Extract<Layer, {kind: 'line'}>,
  plot: Plot,
): PathShape[] {
  const runs = projectRuns(points, plot, maxGap);
  const lines = runs.filter(run => run.length > 1);
  const [last] = endDot ? projectRuns(points.slice(-1), plot) : [];
  const hasRoomForDots =
    plot.right - plot.left >=
    Math.max(MIN_DOTTED_PLOT_WIDTH, points.length * MIN_DOT_SPACING);
  const dottedRuns =
    pointDots && hasRoomForDots ? runs : runs.filter(run => run.length === 1);
  return [
    {
      kind: 'path',
      color,
      opacity: 0.14,
      d: area
        ? lines.map(run => areaPath(run, () => plot.bottom)).join('')
        : '',
    },
    {
      kind: 'path',
      color,
      opacity,
      strokeWidth: 2,
      d: lines.map(linePath).join(''),
    },
    {
      kind: 'path',
      color,
      opacity,
      d: dotsPath(dottedRuns.flat(), 2.5),
    },
    ...(last ? haloDot(last[0], color) : []),
  ];
}

/** A layer is a few paths, however many points it holds. */
export function layerShapes(layer: Layer, plot: Plot): PathShape[] {
  const paint = {
    kind: 'path',
    color: layer.color,
    opacity: layer.opacity,
  } as const;
  const across = (value: number): number => toPixel(plot.x, value);
  const up = (value: number): number => toPixel(plot.y, value);
  switch (layer.kind) {
    case 'bars':
      return [
        {
          ...paint,
          d: layer.bars
            .map(bar =>
              blockPath(
                bar,
                plot,
                layer.slim ? WIDEST_SLIM_BAR : WIDEST_BAR,
                layer.isStacked ? STACKED_CORNER : CORNER,
              ),
            )
            .join(''),
        },
      ];
    case 'blocks':
      return [
        {
          ...paint,
          d: layer.blocks.map(block => blockPath(block, plot)).join(''),
        },
      ];
    case 'line':
      return lineShapes(layer, plot);
    case 'dots':
      return [
        {
          ...paint,
          d: dotsPath(
            projectRuns(layer.points, plot).flat(),
            layer.points.length > 40 ? 1.8 : 3,
          ),
        },
      ];
    case 'ribbon':
      return [
        {
          ...paint,
          d: areaPath(
            layer.points.map(({x, high}) => ({x: across(x), y: up(high)})),
            index => up(layer.points[index].low),
          ),
        },
      ];
    case 'rule':
      return [
        {
          ...paint,
          strokeWidth: 1.2,
          dashed: true,
          d: layer.steps
            .map(({from, to, y}) =>
              segmentPath(across(from), up(y), across(to), up(y)),
            )
            .join(''),
        },
      ];
    case 'marks':
      return [
        {
          ...paint,
          d: layer.at.map(x => circlePath(across(x), 3, 2)).join(''),
        },
      ];
  }
}
