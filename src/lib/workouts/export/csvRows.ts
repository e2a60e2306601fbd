import {SECOND_MS, type Instant} from '../../../models/time';
import type {RoutePoint} from '../../../models/workout';
import {unique} from '../../collections';
import {getPausedMs} from '../pauses';
import {filterTimed, interpolateField} from '../track';
import type {ExportSource} from './source';

export interface CsvRow {
  t: Instant | undefined;
  position: RoutePoint | undefined;
  /** Counts from 1. */
  segmentNumber: number;
  elapsedS: number | undefined;
  distanceM: number | undefined;
}

/** Interpolates the thinned track's distance by route point index. Indices must not decrease. */
function createDistanceReader({
  track,
}: ExportSource): (pointIndex: number) => number {
  let nextIndex = 0;
  return pointIndex => {
    while ((track[nextIndex]?.pointIndex ?? Infinity) <= pointIndex) {
      nextIndex++;
    }
    if (nextIndex === 0 || nextIndex === track.length) {
      return track[nextIndex - 1]?.distanceM ?? 0;
    }
    const {distanceM: fromM, pointIndex: from = 0} = track[nextIndex - 1];
    const {distanceM: toM, pointIndex: to = 0} = track[nextIndex];
    return fromM + ((toM - fromM) * (pointIndex - from)) / (to - from);
  };
}

function buildRouteRows(source: ExportSource): CsvRow[] {
  const {pauses} = source.analysis.workout;
  const getDistance = createDistanceReader(source);
  const rows: CsvRow[] = [];
  let elapsedMs = 0;
  source.route.segments.forEach((segment, segmentIndex) => {
    let latestTime: Instant | undefined;
    segment.forEach(position => {
      const {t} = position;
      if (t !== undefined && t > (latestTime ?? -Infinity)) {
        const from = latestTime ?? t;
        elapsedMs += t - from - getPausedMs(pauses, from, t);
        latestTime = t;
      }
      rows.push({
        t,
        position,
        segmentNumber: segmentIndex + 1,
        elapsedS: t === undefined ? undefined : elapsedMs / SECOND_MS,
        distanceM: getDistance(rows.length),
      });
    });
  });
  return rows;
}

/** One row at the start, at the end, and at each time that a sensor or the track has a value. */
function buildSensorRows({analysis, sensors, track}: ExportSource): CsvRow[] {
  const {start, end, pauses} = analysis.workout;
  const trackPoints = filterTimed(track);
  const times = unique([
    start,
    end,
    ...trackPoints.map(point => point.t),
    ...Object.values(sensors).flatMap(samples =>
      samples.map(sample => sample.start),
    ),
  ]);

  function getDistance(time: Instant): number | undefined {
    if (trackPoints.length > 0) {
      return interpolateField(trackPoints, 't', time, 'distanceM');
    }
    return time === end ? analysis.distanceM : undefined;
  }

  return times
    .filter(t => t >= start && t <= end)
    .sort((a, b) => a - b)
    .map(t => ({
      t,
      position: undefined,
      segmentNumber:
        1 + pauses.filter(pause => pause.end <= t && pause.end < end).length,
      elapsedS: (t - start - getPausedMs(pauses, start, t)) / SECOND_MS,
      distanceM: getDistance(t),
    }));
}

export function buildCsvRows(source: ExportSource): CsvRow[] {
  return source.route.segments.length > 0
    ? buildRouteRows(source)
    : buildSensorRows(source);
}
