import type {
  Axis,
  ChartModel,
  Scene,
  Shape,
  Size,
  TextShape,
} from '../../models/chart';
import {clamp} from '../stats';
import {layerShapes} from './layers';
import {segmentPath} from './paths';
import {LABEL_SIZE, labelWidth, plotOf, toPixel, type Plot} from './plot';

const label = (
  text: string,
  x: number,
  y: number,
  anchor: TextShape['anchor'],
): TextShape => ({
  kind: 'text',
  color: 'muted',
  size: LABEL_SIZE,
  text,
  x,
  y,
  anchor,
});

/** Labels stay inside the plot, and one that would touch its neighbour is left out. */
function bottomLabels(
  {ticks}: Axis,
  plot: Plot,
  baseline: number,
): TextShape[] {
  let free = -Infinity;
  return ticks.flatMap(tick => {
    const half = labelWidth(tick.label) / 2;
    const centre = clamp(
      toPixel(plot.x, tick.at),
      plot.left + half,
      plot.right - half,
    );
    if (centre - half < free) {
      return [];
    }
    free = centre + half + 6;
    return [label(tick.label, centre, baseline, 'middle')];
  });
}

export function chartScene(chart: ChartModel, size: Size): Scene {
  const plot = plotOf(chart, size);
  const rows = chart.y.ticks.map(tick => ({
    text: tick.label,
    y: toPixel(plot.y, tick.at),
  }));
  const named = chart.y.side === 'left';
  const shapes: Shape[] = [
    {
      kind: 'path',
      color: 'line',
      strokeWidth: 1,
      d: named
        ? ''
        : rows.map(({y}) => segmentPath(plot.left, y, plot.right, y)).join(''),
    },
    ...chart.layers.flatMap(layer => layerShapes(layer, plot)),
    ...rows.map(({text, y}) =>
      label(text, named ? 0 : plot.right + 8, y + 4, 'start'),
    ),
    ...bottomLabels(chart.x, plot, size.height - 4),
  ];
  return {
    ...size,
    shapes: shapes.filter(shape => shape.kind === 'text' || shape.d !== ''),
  };
}

/** The chart with no axes, for a small glance at its shape. */
export function withoutAxes(chart: ChartModel): ChartModel {
  return {
    summary: chart.summary,
    x: {...chart.x, ticks: []},
    y: {...chart.y, ticks: []},
    layers: chart.layers.filter(
      ({kind, isBackdrop}) => kind !== 'marks' && !isBackdrop,
    ),
  };
}
