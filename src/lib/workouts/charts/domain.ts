import {scaleLinear} from 'd3-scale';
import type {Axis, Point} from '../../../models/chart';
import {SECOND_MS} from '../../../models/time';
import type {SensorValue, Workout} from '../../../models/workout';
import type {Track, TrackPoint} from '../../../models/workoutRecording';
import type {Formatter} from '../../format/formatter';
import {figureText, unitLabel} from '../../format/numbers';
import {filterTimed, getTrackTotals} from '../track';
import {formatDistance, getDistanceUnit} from '../units';

const TICK_COUNT = 4;
const MAX_MINUTES_AXIS_S = 3 * 3600;
/** A line breaks where samples are further apart than this fraction of the axis. */
const MAX_GAP_FRACTION = 1 / 15;

/** The x axis that a workout's charts share: metres of distance, or seconds since the start. */
export interface ChartDomain {
  axis: Axis;
  maxGap: number;
  /** The track points that have a position on the axis. */
  trackPoints: Track;
  getX(point: TrackPoint): number;
  mapSamples(samples: readonly SensorValue[]): Point[];
  formatX(x: number): string;
}

function createAxis(
  max: number,
  unitSize: number,
  unit: string,
  format: Formatter,
): Axis {
  const values = scaleLinear([0, max / unitSize], [0, 1]).ticks(TICK_COUNT);
  return {
    min: 0,
    max,
    ticks: values.map((value, index) => ({
      at: value * unitSize,
      label:
        format.trimmed(value, 3) +
        (index === values.length - 1 ? ` ${unit}` : ''),
    })),
  };
}

export function createTimeDomain(
  {start, end}: Workout,
  track: Track,
  format: Formatter,
): ChartDomain {
  const toSeconds = (time = start): number => (time - start) / SECOND_MS;
  const totalS = toSeconds(end);
  return {
    axis:
      totalS > MAX_MINUTES_AXIS_S
        ? createAxis(totalS, 3600, unitLabel('h'), format)
        : createAxis(totalS, 60, unitLabel('min'), format),
    maxGap: Math.max(60, totalS * MAX_GAP_FRACTION),
    trackPoints: filterTimed(track).filter(({t}) => t >= start && t <= end),
    getX: point => toSeconds(point.t),
    mapSamples: samples =>
      samples
        .filter(sample => sample.start >= start && sample.start <= end)
        .map(sample => ({x: toSeconds(sample.start), y: sample.value})),
    formatX: format.stopwatch,
  };
}

/** Samples between two segments are left out: they belong to a pause or a hidden stretch. */
function mapSamplesToDistance(
  samples: readonly SensorValue[],
  track: Track,
): Point[] {
  const timedPoints = filterTimed(track);
  const points: Point[] = [];
  let index = 1;
  for (const {start, value} of samples) {
    while (index < timedPoints.length && timedPoints[index].t < start) {
      index++;
    }
    if (index >= timedPoints.length) {
      break;
    }
    const before = timedPoints[index - 1];
    const after = timedPoints[index];
    if (start >= before.t && !after.isSegmentStart) {
      const fraction = (start - before.t) / (after.t - before.t || 1);
      const x =
        before.distanceM + (after.distanceM - before.distanceM) * fraction;
      points.push({x, y: value});
    }
  }
  return points;
}

export function createDistanceDomain(
  workout: Workout,
  track: Track,
  format: Formatter,
): ChartDomain {
  const {sizeM, label} = getDistanceUnit(workout, format.units);
  const totalM = getTrackTotals(track).distanceM;
  return {
    axis: createAxis(totalM, sizeM, label, format),
    maxGap: Math.max(300, totalM * MAX_GAP_FRACTION),
    trackPoints: track,
    getX: point => point.distanceM,
    mapSamples: samples => mapSamplesToDistance(samples, track),
    formatX: distanceM =>
      figureText(formatDistance(distanceM, workout, format, 1)),
  };
}
