import {textOf} from '../../../i18n';
import type {Point, Shape, Size} from '../../../models/chart';
import type {Coordinate, MapCamera} from '../../../models/workoutRecording';
import {linePath, rectPath, segmentPath} from '../../charts/paths';
import type {Formatter} from '../../format/formatter';
import {unitLabel} from '../../format/numbers';
import {shownUnit} from '../../format/units';
import type {TrimmedRoute} from '../trimRoute';
import {getMetresPerPixel, type Projector} from './projection';

const MIN_VERTEX_SPACING_PX = 1.5;
const MAX_SCALE_BAR_PX = 84;
const MAX_GRID_CELL_PX = 30;
const EDGE_PX = 12;

const t = textOf('workouts');

function projectSegment(
  segment: readonly Coordinate[],
  project: Projector,
): Point[] {
  const vertices = [project(segment[0])];
  for (let index = 1; index < segment.length - 1; index++) {
    const vertex = project(segment[index]);
    const {x, y} = vertices[vertices.length - 1];
    if (
      Math.abs(vertex.x - x) + Math.abs(vertex.y - y) >=
      MIN_VERTEX_SPACING_PX
    ) {
      vertices.push(vertex);
    }
  }
  return [...vertices, project(segment[segment.length - 1])];
}

export function buildRouteShapes(
  {segments}: TrimmedRoute,
  project: Projector,
): Shape[] {
  const d = segments
    .map(segment => linePath(projectSegment(segment, project)))
    .join('');
  return [
    {kind: 'path', d, color: 'workout', strokeWidth: 34, opacity: 0.05},
    {kind: 'path', d, color: 'workout', strokeWidth: 18, opacity: 0.08},
    {kind: 'path', d, color: 'card', strokeWidth: 6.5},
    {kind: 'path', d, color: 'workout', strokeWidth: 3.5},
  ];
}

/** The longest bar of 1, 2 or 5 times a power of ten that fits. */
function selectScaleBar(
  camera: MapCamera,
  format: Formatter,
): {lengthPx: number; label: string} {
  const metresPerPixel = getMetresPerPixel(camera);
  const maxLengthM = MAX_SCALE_BAR_PX * metresPerPixel;
  const longUnit = shownUnit('distance', format.units);
  const unit =
    maxLengthM >= longUnit.size
      ? longUnit
      : shownUnit('elevation', format.units);
  const maxValue = maxLengthM / unit.size;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value =
    magnitude * ([5, 2].find(factor => factor * magnitude <= maxValue) ?? 1);
  return {
    lengthPx: (value * unit.size) / metresPerPixel,
    label: `${format.trimmed(value, 1)} ${unitLabel(unit.id)}`,
  };
}

function buildGridPath({width, height}: Size, cellPx: number): string {
  let path = '';
  for (let x = EDGE_PX % cellPx; x < width; x += cellPx) {
    path += segmentPath(x, 0, x, height);
  }
  for (let y = (height - EDGE_PX) % cellPx; y < height; y += cellPx) {
    path += segmentPath(0, y, width, y);
  }
  return path;
}

/** What replaces map tiles: a grid whose major cells match the scale bar, and a north arrow. */
export function buildBackdropShapes(
  camera: MapCamera,
  size: Size,
  format: Formatter,
): Shape[] {
  const {lengthPx, label} = selectScaleBar(camera, format);
  const minorCellPx = lengthPx / Math.ceil(lengthPx / MAX_GRID_CELL_PX);
  const baseline = size.height - EDGE_PX;
  const arrowX = size.width - EDGE_PX - 4;
  const caption = {kind: 'text', color: 'muted', size: 10} as const;
  const gridLine = {kind: 'path', color: 'line', strokeWidth: 1} as const;
  return [
    {kind: 'path', color: 'inset', d: rectPath(0, 0, size.width, size.height)},
    {...gridLine, opacity: 0.4, d: buildGridPath(size, minorCellPx)},
    {...gridLine, opacity: 0.6, d: buildGridPath(size, lengthPx)},
    {
      kind: 'path',
      color: 'muted',
      strokeWidth: 1.2,
      d: `M${EDGE_PX} ${baseline - 4}v4h${lengthPx.toFixed(1)}v-4`,
    },
    {...caption, text: label, anchor: 'start', x: EDGE_PX + 1, y: baseline - 7},
    {
      kind: 'path',
      color: 'muted',
      d: `M${arrowX} ${baseline - 11}l4.5 11l-4.5 -3l-4.5 3z`,
    },
    {
      ...caption,
      text: t('map.north'),
      anchor: 'middle',
      x: arrowX,
      y: baseline - 14,
    },
  ];
}
