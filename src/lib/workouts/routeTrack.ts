import {SECOND_MS, type TimeSpan} from '../../models/time';
import type {RoutePoint, Workout} from '../../models/workout';
import type {Track, TrackPoint} from '../../models/workoutRecording';
import {filterWithAltitude, smoothAltitudes} from './elevation';
import {getDistanceM} from './geo';
import {isPausedAt} from './pauses';
import {getSportProfile} from './sportProfiles';
import {getTrackTotals} from './track';

const MIN_INTERVAL_MS = 5 * SECOND_MS;
const MAX_ACCURACY_M = 50;
const MAX_CONSECUTIVE_OUTLIERS = 5;
const MAX_TRACK_JOIN_M = 1000;

export type RouteSegments = readonly (readonly RoutePoint[])[];

type RouteContext = Pick<Workout, 'sport' | 'pauses'>;

/** Imported files can hold an untimed track far from the timed one. */
function isSeparateTrack(previous: RoutePoint, point: RoutePoint): boolean {
  return (
    (previous.t === undefined) !== (point.t === undefined) &&
    getDistanceM(previous, point) > MAX_TRACK_JOIN_M
  );
}

/** Starts a new segment at the first point after each pause, and at each separate track. No point is dropped. */
export function splitRoute(
  points: readonly RoutePoint[],
  pauses: readonly TimeSpan[],
): RouteSegments {
  const startIndices: number[] = [];
  let pauseIndex = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    let isStart = index === 0 || isSeparateTrack(points[index - 1], point);
    while (
      pauseIndex < pauses.length &&
      pauses[pauseIndex].end <= (point.t ?? -Infinity)
    ) {
      pauseIndex++;
      isStart = true;
    }
    if (isStart) {
      startIndices.push(index);
    }
  }
  return startIndices.map((start, index) =>
    points.slice(start, startIndices[index + 1]),
  );
}

/** The indices of accurate, unpaused points at least 5 s apart, plus the last one. */
function thinSegment(
  segment: readonly RoutePoint[],
  pauses: readonly TimeSpan[],
): number[] {
  const indices: number[] = [];
  let keptTime = -Infinity;
  let skippedIndex: number | undefined;
  for (let index = 0; index < segment.length; index++) {
    const {t, accuracyM = 0} = segment[index];
    if (
      accuracyM > MAX_ACCURACY_M ||
      (t !== undefined && (t <= keptTime || isPausedAt(pauses, t)))
    ) {
      continue;
    }
    if (t !== undefined && t - keptTime < MIN_INTERVAL_MS) {
      skippedIndex = index;
    } else {
      indices.push(index);
      keptTime = t ?? keptTime;
      skippedIndex = undefined;
    }
  }
  return skippedIndex === undefined ? indices : [...indices, skippedIndex];
}

function appendSegment(
  track: TrackPoint[],
  segment: readonly RoutePoint[],
  indexOffset: number,
  {sport, pauses}: RouteContext,
): void {
  const {minSpeedMps, maxSpeedMps} = getSportProfile(sport);
  let {distanceM, movingS, timerS} = getTrackTotals(track);
  let previous: RoutePoint | undefined;
  let previousTime: number | undefined;
  let outlierCount = 0;

  for (const index of thinSegment(segment, pauses)) {
    const position = segment[index];
    const {t, altitudeM} = position;
    const stepM = previous ? getDistanceM(previous, position) : 0;
    const stepS = t === undefined ? 0 : (t - (previousTime ?? t)) / SECOND_MS;
    // A step from or to an untimed point has no speed to judge it by.
    const hasSpeed = t !== undefined && previous?.t !== undefined;
    const isOutlier = hasSpeed && stepM > maxSpeedMps * stepS;
    if (isOutlier && outlierCount < MAX_CONSECUTIVE_OUTLIERS) {
      outlierCount++;
      continue;
    }
    if (!isOutlier) {
      timerS += stepS;
      if (!hasSpeed || stepM >= minSpeedMps * stepS) {
        distanceM += stepM;
        movingS += stepS;
      }
    }
    track.push({
      t,
      distanceM,
      movingS,
      timerS,
      isSegmentStart: isOutlier || !previous,
      altitudeM,
      position,
      pointIndex: indexOffset + index,
    });
    previous = position;
    previousTime = t ?? previousTime;
    outlierCount = 0;
  }
}

/** Accumulates distance and time along `segments`. Nothing is counted between two segments. */
export function buildRouteTrack(
  segments: RouteSegments,
  workout: RouteContext,
): Track {
  const track: TrackPoint[] = [];
  let indexOffset = 0;
  for (const segment of segments) {
    appendSegment(track, segment, indexOffset, workout);
    indexOffset += segment.length;
  }
  const altitudePoints = filterWithAltitude(track);
  const smoothed = smoothAltitudes(
    altitudePoints.map(point => point.altitudeM),
  );
  altitudePoints.forEach((point, index) => (point.altitudeM = smoothed[index]));
  return track;
}
