import {textOf} from '../../../i18n';
import type {Axis, ChartModel, Point} from '../../../models/chart';
import type {ColorName} from '../../../models/tone';
import type {SensorValue, Workout} from '../../../models/workout';
import type {Track} from '../../../models/workoutRecording';
import {nearest} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {figureText} from '../../format/numbers';
import {clamp, extent} from '../../stats';
import type {WorkoutAnalysis} from '../analysis';
import {filterWithAltitude} from '../elevation';
import {getTrackTotals} from '../track';
import {formatSpeed, getSplitLengthM, usesPace} from '../units';
import {
  createDistanceDomain,
  createTimeDomain,
  type ChartDomain,
} from './domain';
import {computeSpeedSeries} from './speedSeries';
import {createMeasureAxis, createPaceAxis} from './valueAxes';

const MIN_TRACK_TIME_COVERAGE = 0.9;

const t = textOf('workouts');

export interface WorkoutChart {
  id: 'heartRate' | 'speed' | 'elevation';
  title: string;
  /** The whole workout's average or range. */
  caption: string;
  chart: ChartModel;
}

interface Series extends Pick<WorkoutChart, 'id' | 'title'> {
  color: ColorName;
  points: Point[];
  /** Defaults to the range of the values. */
  caption?: string;
  maxGap?: number;
  createAxis(values: number[]): Axis;
  formatValue(value: number): string;
}

/** Distance, unless rests or a missing part of the track would drop out of the chart. */
export function selectChartDomain(
  {workout, speedMps}: WorkoutAnalysis,
  track: Track,
  format: Formatter,
): ChartDomain {
  const isTracked =
    getTrackTotals(track).timerS >= MIN_TRACK_TIME_COVERAGE * workout.activeS;
  return speedMps && isTracked && !workout.poolLengthM
    ? createDistanceDomain(workout, track, format)
    : createTimeDomain(workout, track, format);
}

function createSpeedSeries(
  workout: Workout,
  speedMps: number,
  domain: ChartDomain,
  format: Formatter,
): Series {
  const isPace = usesPace(workout);
  const splitM = getSplitLengthM(workout, format.units);
  /** Converts m/s to the plotted value, and is its own inverse. */
  const convertSpeed = (value: number): number =>
    isPace ? splitM / value : value;
  return {
    id: 'speed',
    title: t(isPace ? 'figure.pace' : 'figure.speed'),
    color: 'workout',
    points: computeSpeedSeries(domain).map(({x, y}) => ({
      x,
      y: convertSpeed(y),
    })),
    caption: t('chart.average', {
      value: figureText(formatSpeed(speedMps, workout, format)),
    }),
    createAxis: values =>
      isPace
        ? createPaceAxis(values)
        : createMeasureAxis(values, 'speed', 1, format),
    formatValue: value =>
      figureText(formatSpeed(convertSpeed(value), workout, format)),
  };
}

function buildChart(series: Series, domain: ChartDomain): WorkoutChart {
  const {id, title, color, points, caption, maxGap, formatValue} = series;
  const values = points.map(point => point.y);
  const axis = series.createAxis(values);
  const low = Math.min(axis.min, axis.max);
  const high = Math.max(axis.min, axis.max);
  const {min, max} = extent(values) ?? axis;
  const range = {min: formatValue(min), max: formatValue(max)};
  const clamped = points.map(({x, y}) => ({x, y: clamp(y, low, high)}));
  return {
    id,
    title,
    caption: caption ?? t('chart.range', range),
    chart: {
      x: domain.axis,
      y: axis,
      layers: [{kind: 'line', color, area: true, maxGap, points: clamped}],
      summary: t('chart.summary', {title, ...range}),
      readoutAt(x) {
        const point = nearest(points, x, candidate => candidate.x);
        return point && Math.abs(point.x - x) <= domain.maxGap / 2
          ? {
              x,
              y: clamp(point.y, low, high),
              title: domain.formatX(x),
              text: formatValue(point.y),
            }
          : undefined;
      },
    },
  };
}

/** Pads the y labels to one length, so that stacked plots have the same width. */
function alignPlots(charts: WorkoutChart[]): WorkoutChart[] {
  const ticks = charts.flatMap(({chart}) => chart.y.ticks);
  const labelLength = Math.max(0, ...ticks.map(({label}) => label.length));
  ticks.forEach(tick => (tick.label = tick.label.padEnd(labelLength)));
  return charts;
}

/** Heart rate, then pace or speed, then elevation. A chart with no data is left out. */
export function buildWorkoutCharts(
  {workout, speedMps}: WorkoutAnalysis,
  heartRates: readonly SensorValue[],
  domain: ChartDomain,
  format: Formatter,
): WorkoutChart[] {
  const {meanHeartRate, peakHeartRate, sport} = workout;
  const altitudePoints =
    sport === 'swim' ? [] : filterWithAltitude(domain.trackPoints);
  const allSeries: Series[] = [
    {
      id: 'heartRate',
      title: t('chart.heartRate'),
      color: 'heart',
      points: domain.mapSamples(heartRates),
      caption: t('chart.averageAndPeak', {
        average: format.amount('heartRate', meanHeartRate),
        peak: format.figure('heartRate', peakHeartRate).value,
      }),
      maxGap: domain.maxGap,
      createAxis: values => createMeasureAxis(values, 'heartRate', 20, format),
      formatValue: bpm => format.amount('heartRate', bpm),
    },
    ...(speedMps ? [createSpeedSeries(workout, speedMps, domain, format)] : []),
    {
      id: 'elevation',
      title: t('chart.elevation'),
      color: 'body',
      points: altitudePoints.map(point => ({
        x: domain.getX(point),
        y: point.altitudeM,
      })),
      createAxis: values => createMeasureAxis(values, 'elevation', 30, format),
      formatValue: altitudeM => format.amount('elevation', altitudeM),
    },
  ];
  return alignPlots(
    allSeries
      .filter(({points}) => points.length > 1 && domain.axis.max > 0)
      .map(series => buildChart(series, domain)),
  );
}
