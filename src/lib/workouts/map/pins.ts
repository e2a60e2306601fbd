import type {Point, Shape} from '../../../models/chart';
import type {Coordinate, WorkoutMedia} from '../../../models/workoutRecording';
import {circlePath, rectPath} from '../../charts/paths';
import {labelWidth} from '../../charts/plot';
import type {RouteMarker} from './markers';
import type {Projector} from './projection';

const PIN_HEIGHT = 44;
const LABEL_HEIGHT = 22;
const LABEL_PADDING = 9;
const DOT_RADIUS = 7;
/** From the centre of the dot to the centre of the label. */
const LABEL_OFFSET = 22;

interface PinGroup {
  position: Coordinate;
  media: WorkoutMedia[];
  /** -1 puts the label above the dot, 1 below it. */
  direction: number;
  labelCenter: Point;
}

function getLabelWidth(label: string): number {
  return Math.max(PIN_HEIGHT, labelWidth(label) + 2 * LABEL_PADDING);
}

function createPinMarker(
  {position, media, direction}: PinGroup,
  time: string,
): RouteMarker {
  const text = media.length > 1 ? `${time} +${media.length - 1}` : time;
  const width = getLabelWidth(text);
  const x = width / 2;
  const dotY = direction < 0 ? PIN_HEIGHT - DOT_RADIUS : DOT_RADIUS;
  const labelY = dotY + direction * LABEL_OFFSET;
  const labelTop = labelY - LABEL_HEIGHT / 2;
  const shapes: Shape[] = [
    {kind: 'path', color: 'card', d: circlePath(x, dotY, DOT_RADIUS)},
    {kind: 'path', color: 'accent', d: circlePath(x, dotY, DOT_RADIUS - 2)},
    {
      kind: 'path',
      color: 'accent',
      d: rectPath(0, labelTop, width, LABEL_HEIGHT, LABEL_HEIGHT),
    },
    {
      kind: 'text',
      color: 'onAccent',
      size: 11.5,
      anchor: 'middle',
      text,
      x,
      y: labelY + 4,
    },
  ];
  return {
    key: media[0].uri,
    position,
    media,
    anchorY: dotY / PIN_HEIGHT,
    scene: {width, height: PIN_HEIGHT, shapes},
  };
}

/** A label that would overlap another moves below its dot; if it overlaps there too, the pins merge. */
export function createPinMarkers(
  media: readonly WorkoutMedia[],
  project: Projector,
  formatTime: (item: WorkoutMedia) => string,
): RouteMarker[] {
  const groups: PinGroup[] = [];
  for (const item of media) {
    if (!item.position) {
      continue;
    }
    const {x, y} = project(item.position);
    const clearance = getLabelWidth(formatTime(item)) + LABEL_PADDING;
    const candidates = [-1, 1].map(direction => {
      const labelY = y + direction * LABEL_OFFSET;
      const overlapped = groups.find(
        ({labelCenter}) =>
          Math.abs(labelCenter.x - x) < clearance &&
          Math.abs(labelCenter.y - labelY) < LABEL_HEIGHT + 2,
      );
      return {direction, labelCenter: {x, y: labelY}, overlapped};
    });
    const free = candidates.find(({overlapped}) => !overlapped);
    if (free) {
      groups.push({...free, position: item.position, media: [item]});
    } else {
      candidates[0].overlapped?.media.push(item);
    }
  }
  return groups.map(group =>
    createPinMarker(group, formatTime(group.media[0])),
  );
}
