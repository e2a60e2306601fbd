import {textOf} from '../../i18n';
import {maxBy} from '../collections';
import type {Formatter} from '../format/formatter';
import type {Figure} from '../format/numbers';
import {clamp} from '../stats';
import type {WorkoutAnalysis} from './analysis';
import type {Split} from './splits';
import {formatSpeed, getDistanceUnit, getSplitLengthM, usesPace} from './units';

const t = textOf('workouts');

export interface SplitRow {
  /** The split's number or, for the remainder, its fraction of a whole split. */
  label: string;
  speed: Figure;
  /** Speed relative to the fastest whole split, from 0 to 1. */
  fraction: number;
  isFastest: boolean;
  heartRate?: string;
  altitudeChange?: string;
}

const getSpeedMps = (split: Split): number => split.distanceM / split.movingS;

export function listSplitRows(
  {workout, splits}: Pick<WorkoutAnalysis, 'workout' | 'splits'>,
  format: Formatter,
): SplitRow[] {
  const splitM = getSplitLengthM(workout, format.units);
  const wholeSplits = splits.filter(split => split.isWhole);
  const fastest = maxBy(wholeSplits, getSpeedMps);
  return splits.map(split => {
    const speedMps = getSpeedMps(split);
    const {meanHeartRate, altitudeChangeM} = split;
    return {
      label: split.isWhole
        ? String(split.number)
        : format.number(split.distanceM / splitM, 2),
      speed: formatSpeed(speedMps, workout, format),
      fraction: clamp(speedMps / getSpeedMps(fastest ?? split), 0, 1),
      isFastest:
        split === fastest &&
        wholeSplits.some(other => other.movingS - split.movingS >= 1),
      heartRate:
        meanHeartRate === undefined
          ? undefined
          : format.amount('heartRate', meanHeartRate),
      altitudeChange:
        altitudeChangeM === undefined || workout.sport === 'swim'
          ? undefined
          : format.signed('elevation', altitudeChangeM),
    };
  });
}

/** `per km`, `per 100 m`, or `km/h for each km`. */
export function describeSplitUnit(
  {workout}: WorkoutAnalysis,
  format: Formatter,
): string {
  const {unit} = formatSpeed(1, workout, format);
  return usesPace(workout)
    ? t('splits.per', {unit: unit.replace('/', '')})
    : t('splits.speedPer', {
        speedUnit: unit,
        unit: getDistanceUnit(workout, format.units).label,
      });
}
