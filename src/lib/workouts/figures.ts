import {textOf} from '../../i18n';
import type texts from '../../i18n/locales/en/workouts.json';
import type {Measure} from '../../models/measure';
import {SECOND_MS} from '../../models/time';
import type {Workout} from '../../models/workout';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import type {Figure} from '../format/numbers';
import {
  TECHNIQUE_SENSORS,
  type TechniqueSensor,
  type WorkoutAnalysis,
} from './analysis';
import {
  formatDistance,
  formatRoundedDistance,
  formatSpeed,
  usesPace,
} from './units';
import {getWeatherName} from './weather';

/** Two durations closer than this are shown as one. */
const MIN_TIME_DIFFERENCE_S = 5;

const TECHNIQUE_MEASURES: Record<TechniqueSensor, Measure> = {
  cadence: 'stepRate',
  strideLength: 'length',
  groundContact: 'milliseconds',
  verticalOscillation: 'length',
  power: 'power',
};

const t = textOf('workouts');

type FigureId = keyof typeof texts.figure;

/** The screen, the PDFs and the memory image all render these, so they cannot disagree. */
export interface WorkoutFigure {
  id: FigureId;
  label: string;
  figure: Figure;
  note?: string;
}

function createFigure<Value>(
  id: FigureId,
  value: Value | undefined,
  formatValue: (value: Value) => Figure,
  note?: string,
): WorkoutFigure | undefined {
  return value === undefined
    ? undefined
    : {id, label: t(`figure.${id}`), figure: formatValue(value), note};
}

const toPlainFigure = (value: string): Figure => ({value, unit: ''});

/** The figures from which a workout's exact duration could be derived. */
function listExactTimeFigures(
  {workout, movingS, elevationGainM}: WorkoutAnalysis,
  format: Formatter,
): (WorkoutFigure | undefined)[] {
  const createTimeFigure = (
    id: FigureId,
    seconds: number,
  ): WorkoutFigure | undefined =>
    Math.abs(seconds - workout.activeS) < MIN_TIME_DIFFERENCE_S
      ? undefined
      : createFigure(id, format.stopwatch(seconds), toPlainFigure);
  const hikeGainM =
    workout.sport === 'hike' && movingS > 0 ? elevationGainM : undefined;
  return [
    createFigure('ascentRate', hikeGainM, gainM => {
      const {value, unit} = format.figure(
        'elevation',
        (gainM * 3600) / movingS,
      );
      return {value, unit: t('unit.perHour', {unit})};
    }),
    createTimeFigure('movingTime', movingS),
    createTimeFigure('elapsedTime', (workout.end - workout.start) / SECOND_MS),
  ];
}

function getSpeedFigureId({workout, movingS}: WorkoutAnalysis): FigureId {
  if (workout.activeS - movingS < MIN_TIME_DIFFERENCE_S) {
    return usesPace(workout) ? 'pace' : 'speed';
  }
  return usesPace(workout) ? 'movingPace' : 'movingSpeed';
}

/** Most important first. `isRounded` is for figures shown beside a trimmed map. */
export function listMainFigures(
  analysis: WorkoutAnalysis,
  format: Formatter,
  isRounded = false,
): WorkoutFigure[] {
  const {workout} = analysis;
  const formatPace = (mps: number): Figure => formatSpeed(mps, workout, format);
  const formatHeartRate = (bpm: number): Figure =>
    format.figure('heartRate', bpm);
  const ascent = createFigure('ascent', analysis.elevationGainM, gainM =>
    format.figure('elevation', gainM),
  );
  const isHike = workout.sport === 'hike';
  return [
    createFigure('distance', analysis.distanceM, distanceM =>
      isRounded
        ? formatRoundedDistance(distanceM, format)
        : formatDistance(distanceM, workout, format),
    ),
    createFigure('time', workout.activeS, seconds =>
      isRounded
        ? format.figure('duration', seconds / 60)
        : toPlainFigure(format.stopwatch(seconds)),
    ),
    isHike ? ascent : undefined,
    createFigure(getSpeedFigureId(analysis), analysis.speedMps, formatPace),
    createFigure('meanHeartRate', workout.meanHeartRate, formatHeartRate),
    createFigure('energy', workout.energyKcal, kcal =>
      format.figure('energy', kcal),
    ),
    createFigure('peakHeartRate', workout.peakHeartRate, formatHeartRate),
    isHike || workout.sport === 'swim' ? undefined : ascent,
    createFigure(
      'gradeAdjustedPace',
      analysis.gradeAdjustedSpeedMps,
      formatPace,
    ),
    createFigure('poolLength', workout.poolLengthM, lengthM =>
      formatDistance(lengthM, workout, format),
    ),
    ...(isRounded ? [] : listExactTimeFigures(analysis, format)),
  ].filter(isDefined);
}

export function listTechniqueFigures(
  {workout, technique}: WorkoutAnalysis,
  format: Formatter,
): WorkoutFigure[] {
  return TECHNIQUE_SENSORS.map(name =>
    createFigure(name, technique[name], value =>
      format.figure(
        name === 'cadence' && workout.sport === 'ride'
          ? 'pedalRate'
          : TECHNIQUE_MEASURES[name],
        value,
        name === 'verticalOscillation' ? 1 : undefined,
      ),
    ),
  ).filter(isDefined);
}

export function listLoadFigures(
  {workout: {load}, heartRateRecoveryBpm, decouplingPercent}: WorkoutAnalysis,
  format: Formatter,
  recoveryHours?: number,
): WorkoutFigure[] {
  return [
    createFigure(
      'load',
      format.number(load.value),
      toPlainFigure,
      load.isEstimated ? t('load.estimated') : undefined,
    ),
    createFigure(
      'recoveryTime',
      recoveryHours,
      hours => format.figure('hours', hours),
      t('load.roughGuide'),
    ),
    createFigure(
      'heartRateRecovery',
      heartRateRecoveryBpm,
      bpm => format.figure('heartRate', bpm),
      t('load.afterOneMinute'),
    ),
    createFigure(
      'decoupling',
      decouplingPercent,
      percent => format.figure('finePercent', percent),
      t('load.halves'),
    ),
  ].filter(isDefined);
}

export function listConditionFigures(
  {indoor, temperatureC, humidityPercent, weatherCode}: Workout,
  format: Formatter,
): WorkoutFigure[] {
  return [
    createFigure(
      'setting',
      indoor ? t('detail.indoor') : undefined,
      toPlainFigure,
    ),
    createFigure('temperature', temperatureC, celsius =>
      format.figure('temperature', celsius, 0),
    ),
    createFigure('humidity', humidityPercent, percent =>
      format.figure('percent', percent),
    ),
    createFigure('weather', getWeatherName(weatherCode), toPlainFigure),
  ].filter(isDefined);
}
