import {textOf} from '../../i18n';
import type {Units} from '../../models/preferences';
import type {Workout} from '../../models/workout';
import type {Formatter} from '../format/formatter';
import {unitLabel, type Figure} from '../format/numbers';
import {METRES_PER_FOOT, shownUnit} from '../format/units';
import {roundTo} from '../stats';
import {getSportProfile} from './sportProfiles';

const METRES_PER_YARD = 3 * METRES_PER_FOOT;
const SWIM_SPLIT_UNITS = 100;

const t = textOf('workouts');

type SportContext = Pick<Workout, 'sport' | 'poolLengthM'>;

interface DistanceUnit {
  label: string;
  sizeM: number;
}

/** Open water follows the user's units; a pool is in yards if its length is a whole number of them. */
function usesYards({poolLengthM}: SportContext, units: Units): boolean {
  if (poolLengthM === undefined) {
    return units.distance === 'mi';
  }
  const yards = poolLengthM / METRES_PER_YARD;
  return Math.abs(yards - Math.round(yards)) < 0.02;
}

export function getDistanceUnit(
  workout: SportContext,
  units: Units,
): DistanceUnit {
  if (workout.sport !== 'swim') {
    const {id, size} = shownUnit('distance', units);
    return {label: unitLabel(id), sizeM: size};
  }
  return usesYards(workout, units)
    ? {label: t('unit.yards'), sizeM: METRES_PER_YARD}
    : {label: unitLabel('m'), sizeM: 1};
}

/** The distance that splits and pace refer to: a kilometre or mile, or 100 metres or yards. */
export function getSplitLengthM(workout: SportContext, units: Units): number {
  const {sizeM} = getDistanceUnit(workout, units);
  return workout.sport === 'swim' ? SWIM_SPLIT_UNITS * sizeM : sizeM;
}

export function formatDistance(
  distanceM: number,
  workout: SportContext,
  format: Formatter,
  decimals = 2,
): Figure {
  const {label, sizeM} = getDistanceUnit(workout, format.units);
  return {
    value: format.number(
      distanceM / sizeM,
      workout.sport === 'swim' ? 0 : decimals,
    ),
    unit: label,
  };
}

/** To the nearest half kilometre or mile, so that the length of a hidden stretch cannot be derived. */
export function formatRoundedDistance(
  distanceM: number,
  format: Formatter,
): Figure {
  const {id, size} = shownUnit('distance', format.units);
  return {
    value: format.trimmed(Math.max(0.5, roundTo(distanceM / size, 0.5)), 1),
    unit: unitLabel(id),
  };
}

export function usesPace({sport}: SportContext): boolean {
  const {speedDisplay} = getSportProfile(sport);
  return speedDisplay === 'pace' || speedDisplay === 'swimPace';
}

/** As a pace or a speed, whichever the sport uses. */
export function formatSpeed(
  speedMps: number,
  workout: SportContext,
  format: Formatter,
): Figure {
  switch (getSportProfile(workout.sport).speedDisplay) {
    case 'pace':
      return format.pace(1000 / speedMps);
    case 'swimPace':
      return {
        value: format.stopwatch(
          getSplitLengthM(workout, format.units) / speedMps,
        ),
        unit: `/${SWIM_SPLIT_UNITS} ${getDistanceUnit(workout, format.units).label}`,
      };
    default:
      return format.figure('speed', speedMps);
  }
}

/** The trim is always chosen and shown in metres. */
export function formatTrim(trimM: number): string {
  return `${trimM} ${unitLabel('m')}`;
}
