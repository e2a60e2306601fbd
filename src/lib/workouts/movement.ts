import {SECOND_MS} from '../../models/time';
import type {SensorValue, Workout} from '../../models/workout';
import type {
  Track,
  TrackPoint,
  WorkoutRecording,
} from '../../models/workoutRecording';
import {getPausedMs} from './pauses';
import {buildRouteTrack, splitRoute} from './routeTrack';
import {filterTimed, getTrackTotals, scaleTrack} from './track';

const MIN_DISTANCE_SAMPLES = 10;
const MIN_SENSOR_COVERAGE = 0.9;
/** A route is partial if both its time and its distance differ from the recorded totals by more than this fraction. */
const PARTIAL_ROUTE_TOLERANCE = 0.02;

export interface Movement {
  /** From the route, else the pool lengths, else the distance samples. Empty without any. */
  track: Track;
  distanceM?: number;
  /** The part of `distanceM` before the first and after the last timed point, which has no pace. */
  untimedM?: number;
  movingS: number;
  /** The factor that scales GPS steps to the recorded total. */
  routeScale: number;
}

/** Accumulates samples whose value is the distance covered during their span. */
function buildIntervalTrack(
  intervals: readonly SensorValue[],
  workout: Workout,
): Track {
  const track: TrackPoint[] = [];
  let distanceM = 0;
  let movingS = 0;
  let previousEnd = workout.start;
  const appendPoint = (t: number, isSegmentStart: boolean): number =>
    track.push({t, distanceM, movingS, timerS: movingS, isSegmentStart});

  for (const interval of intervals) {
    const start = Math.max(interval.start, previousEnd);
    const end = Math.min(interval.end, workout.end);
    const activeMs =
      end > start ? end - start - getPausedMs(workout.pauses, start, end) : 0;
    if (activeMs > 0) {
      if (track.length === 0 || start > previousEnd) {
        appendPoint(start, true);
      }
      distanceM +=
        (interval.value * activeMs) / (interval.end - interval.start);
      movingS += activeMs / SECOND_MS;
      appendPoint(end, false);
      previousEnd = end;
    }
  }
  return track;
}

function measurePoolSwim(workout: Workout): Movement | undefined {
  const {poolLengthM, laps} = workout;
  if (!poolLengthM || laps.length === 0) {
    return undefined;
  }
  const track = buildIntervalTrack(
    laps.map(lap => ({...lap, value: poolLengthM})),
    workout,
  );
  const totals = getTrackTotals(track);
  const distanceM = workout.distanceM ?? totals.distanceM;
  // Laps that do not add up to the distance are sets of lengths, not single lengths.
  return totals.movingS > 0 &&
    Math.abs(distanceM - totals.distanceM) < poolLengthM
    ? {track, distanceM, movingS: totals.movingS, routeScale: 1}
    : undefined;
}

function buildSensorTrack({
  workout,
  sensors,
}: WorkoutRecording): Track | undefined {
  if (!workout.distanceM || sensors.distance.length < MIN_DISTANCE_SAMPLES) {
    return undefined;
  }
  const track = buildIntervalTrack(sensors.distance, workout);
  const {distanceM, timerS} = getTrackTotals(track);
  return distanceM > 0 && timerS >= MIN_SENSOR_COVERAGE * workout.activeS
    ? scaleTrack(track, workout.distanceM / distanceM)
    : undefined;
}

/**
 * Scaling part of a route to the whole distance would overstate its speed, so it
 * is only ever scaled down. The time that it does not cover counts as moving.
 */
function measurePartialRoute(
  recording: WorkoutRecording,
  track: Track,
  distanceM: number,
): Movement {
  const totals = getTrackTotals(track);
  const movingS = recording.workout.activeS - (totals.timerS - totals.movingS);
  const coveredM = distanceM * (totals.movingS / movingS || 1);
  const routeScale =
    totals.distanceM > distanceM ? coveredM / totals.distanceM : 1;
  return {
    track: buildSensorTrack(recording) ?? scaleTrack(track, routeScale),
    distanceM,
    movingS,
    routeScale,
  };
}

function measureRoute(recording: WorkoutRecording): Movement | undefined {
  const {workout, points} = recording;
  const track = buildRouteTrack(splitRoute(points, workout.pauses), workout);
  const totals = getTrackTotals(track);
  if (totals.distanceM === 0) {
    return undefined;
  }
  const {activeS, distanceM = totals.distanceM} = workout;
  const isPartial =
    totals.timerS < activeS * (1 - PARTIAL_ROUTE_TOLERANCE) &&
    Math.abs(totals.distanceM / distanceM - 1) > PARTIAL_ROUTE_TOLERANCE;
  if (isPartial) {
    return measurePartialRoute(recording, track, distanceM);
  }
  const routeScale = distanceM / totals.distanceM;
  const timedPoints = filterTimed(track);
  const timedM =
    totals.movingS > 0
      ? getTrackTotals(timedPoints).distanceM - timedPoints[0].distanceM
      : totals.distanceM;
  return {
    track: scaleTrack(track, routeScale),
    distanceM,
    untimedM: (totals.distanceM - timedM) * routeScale,
    movingS: totals.movingS || activeS,
    routeScale,
  };
}

export function measureMovement(recording: WorkoutRecording): Movement {
  const {workout} = recording;
  return (
    measurePoolSwim(workout) ??
    measureRoute(recording) ?? {
      track: buildSensorTrack(recording) ?? [],
      distanceM: workout.distanceM,
      movingS: workout.activeS,
      routeScale: 1,
    }
  );
}
