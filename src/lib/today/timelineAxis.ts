import type {Scene, Size, TextShape} from '../../models/chart';
import type {Timeline} from '../../models/timeline';
import type {Formatter} from '../format/formatter';
import {getX} from './timelineScene';

const LABEL_SIZE = 11;
/** Below this width, 12-hour labels at both midnights would overlap their neighbours. */
const MIN_WIDTH_FOR_12_HOUR_ENDS = 240;
const END_ANCHORS: Partial<Record<number, TextShape['anchor']>> = {
  0: 'start',
  24: 'end',
};

/** Labels sit where the clock showed that hour, so they are uneven on a day with a clock change. */
export function createAxisScene(
  timeline: Timeline,
  size: Size,
  format: Formatter,
): Scene {
  const {uses24HourClock} = format.locale;
  const hours =
    uses24HourClock || size.width >= MIN_WIDTH_FOR_12_HOUR_ENDS
      ? [0, 6, 12, 18, 24]
      : [6, 12, 18];
  const shapes = hours.map((hour): TextShape => {
    const instant =
      hour === 24
        ? timeline.end
        : format.calendar.instantAt(timeline.date, hour * 60);
    return {
      kind: 'text',
      color: 'muted',
      size: LABEL_SIZE,
      anchor: END_ANCHORS[hour] ?? 'middle',
      x: getX(instant, timeline, size.width),
      y: size.height - 2,
      text: uses24HourClock
        ? String(hour)
        : format.clock(hour * 60).replace(':00', ''),
    };
  });
  return {...size, shapes};
}
