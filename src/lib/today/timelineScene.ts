import {DOSE} from '../../models/categories';
import type {PathShape, Scene, Size} from '../../models/chart';
import type {SleepStage} from '../../models/sleep';
import {HOUR_MS, type Instant, type TimeSpan} from '../../models/time';
import {
  BANDS,
  type BandId,
  type Timeline,
  type TimelineBand,
  type TimelineItem,
} from '../../models/timeline';
import {clusterSpans, overlapMs} from '../calendar/spans';
import {circlePath, linePath, rectPath, segmentPath} from '../charts/paths';
import {groupBy} from '../collections';
import {describeStage} from '../sleep/hypnogram';
import {clamp} from '../stats';

/** Between the scene's top or bottom edge and the track, so that stacked tracks are apart. */
const TRACK_MARGIN = 4;
/** Between the scene's top or bottom edge and the items. */
const ITEM_MARGIN = 9;
const TRACK_RADIUS = 9;
const BLOCK_RADIUS = 5;
const MIN_BLOCK_WIDTH = 6;
const DOT_RADIUS = 5;
const BAR_WIDTH_RATIO = 0.68;
/** Minimum vertical scales, so that a quiet day does not look like an active one. */
const MIN_STEPS_SCALE = 400;
const MIN_HEART_RATE_SCALE = 30;
const MAX_LINE_GAP_MS = HOUR_MS;

/** The hypnogram's rows, from top to bottom. */
const STAGE_ROWS: readonly SleepStage[] = ['awake', 'rem', 'core', 'deep'];

/** The day's span mapped onto a rectangle in pixels. */
interface Frame extends TimeSpan, Size {
  now: Instant;
}
/** `color` defaults to the band's tone. */
type Mark = Pick<PathShape, 'd'> & Partial<PathShape>;
type DrawItems = (items: readonly TimelineItem[], frame: Frame) => Mark[];

/** Linear in elapsed time, so a day of 23 or 25 hours fills `width` exactly. */
export function getX(instant: Instant, day: TimeSpan, width: number): number {
  return (
    clamp((instant - day.start) / (day.end - day.start || 1), 0, 1) * width
  );
}

export function getInstantAt(x: number, day: TimeSpan, width: number): Instant {
  return day.start + (x / width) * (day.end - day.start);
}

/** A bucket that is still in progress is centred no later than `frame.now`. */
function getCenterX({start, end}: TimeSpan, frame: Frame): number {
  return getX(clamp(frame.now, start, (start + end) / 2), frame, frame.width);
}

/** `ratio` runs from 0 at the bottom of the item area to 1 at its top. */
function getY(ratio: number, {height}: Frame): number {
  return height - ITEM_MARGIN - ratio * (height - 2 * ITEM_MARGIN);
}

function getBlockPath(
  span: TimeSpan,
  frame: Frame,
  {
    minWidth = MIN_BLOCK_WIDTH,
    margin = ITEM_MARGIN,
    radius = BLOCK_RADIUS,
  } = {},
): string {
  const left = getX(span.start, frame, frame.width);
  const right = getX(span.end, frame, frame.width);
  const width = Math.max(minWidth, right - left);
  const x = clamp((left + right - width) / 2, 0, frame.width - width);
  return rectPath(x, margin, width, frame.height - 2 * margin, radius);
}

/** Sleep without a stage fills the height of all rows. */
function drawStage(
  stage: SleepStage,
  segments: readonly TimeSpan[],
  frame: Frame,
): Mark {
  if (stage === 'unspecified') {
    const blocks = segments.map(segment =>
      getBlockPath(segment, frame, {minWidth: 1}),
    );
    return {opacity: 0.7, d: blocks.join('')};
  }
  const rowHeight = (frame.height - 2 * ITEM_MARGIN) / STAGE_ROWS.length;
  const top = ITEM_MARGIN + STAGE_ROWS.indexOf(stage) * rowHeight;
  const bars = segments.map(({start, end}) => {
    const left = getX(start, frame, frame.width);
    const width = Math.max(1, getX(end, frame, frame.width) - left);
    return rectPath(left, top, width, rowHeight, 2);
  });
  const {color, opacity} = describeStage(stage);
  return {color, opacity, d: bars.join('')};
}

const drawSleep: DrawItems = (items, frame) => {
  const backgrounds = items.map(item => ({
    opacity: item.type === 'inBed' ? 0.35 : 0.12,
    d: getBlockPath(item, frame, {margin: TRACK_MARGIN, radius: TRACK_RADIUS}),
  }));
  const segments = items
    .flatMap(item => (item.type === 'sleep' ? item.segments : []))
    .filter(segment => overlapMs(segment, frame) > 0);
  const stages = [...groupBy(segments, ({stage}) => stage)].map(
    ([stage, group]) => drawStage(stage, group, frame),
  );
  return [...backgrounds, ...stages];
};

const drawSteps: DrawItems = (items, frame) => {
  const buckets = items.filter(item => 'value' in item);
  const scale = Math.max(MIN_STEPS_SCALE, ...buckets.map(({value}) => value));
  const bars = buckets.map(bucket => {
    const left = getX(bucket.start, frame, frame.width);
    const right = getX(bucket.end, frame, frame.width);
    const width = (right - left) * BAR_WIDTH_RATIO;
    const bottom = getY(0, frame);
    const top = Math.min(bottom - 2, getY(bucket.value / scale, frame));
    return rectPath(
      left + (right - left - width) / 2,
      top,
      width,
      bottom - top,
      1.5,
    );
  });
  return [{d: bars.join('')}];
};

const drawHeartRate: DrawItems = (items, frame) => {
  const buckets = items.filter(item => 'value' in item);
  const values = buckets.map(({value}) => value);
  const min = Math.min(...values);
  const scale = Math.max(MIN_HEART_RATE_SCALE, Math.max(...values) - min);
  return clusterSpans(buckets, MAX_LINE_GAP_MS).map(run => {
    const points = run.items.map(bucket => ({
      x: getCenterX(bucket, frame),
      y: getY((bucket.value - min) / scale, frame),
    }));
    return points.length > 1
      ? {d: linePath(points), strokeWidth: 1.6}
      : {d: circlePath(points[0].x, points[0].y, 2)};
  });
};

/** A skipped dose is an outlined dot. */
const drawDots: DrawItems = (items, frame) =>
  items.map(item => {
    const x = clamp(
      getCenterX(item, frame),
      DOT_RADIUS,
      frame.width - DOT_RADIUS,
    );
    const isSkipped =
      item.type === 'sample' &&
      item.metric === 'medicationDose' &&
      item.value === DOSE.skipped;
    return isSkipped
      ? {d: circlePath(x, frame.height / 2, DOT_RADIUS - 1), strokeWidth: 1.6}
      : {d: circlePath(x, frame.height / 2, DOT_RADIUS)};
  });

const drawBlocks: DrawItems = (items, frame) =>
  items.map(item => ({d: getBlockPath(item, frame)}));

const ITEM_RENDERERS: Record<BandId, DrawItems> = {
  sleep: drawSleep,
  activity: drawSteps,
  heart: drawHeartRate,
  water: drawDots,
  nutrition: drawDots,
  medication: drawDots,
  workouts: drawBlocks,
};

/** One band's track, its items, the highlight behind `selected`, and the current time. */
export function createBandScene(
  {start, end, now}: Timeline,
  {id, items}: TimelineBand,
  size: Size,
  selected?: TimeSpan,
): Scene {
  const frame = {start, end, now, ...size};
  const color = BANDS[id].tone;
  const track = {margin: TRACK_MARGIN, radius: TRACK_RADIUS};
  const shapes: Omit<PathShape, 'kind'>[] = [
    {color: 'inset', d: getBlockPath(frame, frame, track)},
  ];
  if (selected) {
    const minWidth = selected.end > selected.start ? 8 : 4 * DOT_RADIUS;
    const d = getBlockPath(selected, frame, {margin: 0, minWidth});
    shapes.push({color, opacity: 0.22, d});
  }
  shapes.push(
    ...ITEM_RENDERERS[id](items, frame).map(mark => ({color, ...mark})),
  );
  if (now >= start && now < end) {
    const x = getX(now, frame, size.width);
    const d = segmentPath(x, 0, x, size.height);
    shapes.push({color: 'muted', opacity: 0.7, strokeWidth: 1, d});
  }
  return {
    ...size,
    shapes: shapes
      .filter(({d}) => d !== '')
      .map(shape => ({kind: 'path', ...shape})),
  };
}
