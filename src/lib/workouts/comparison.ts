import {textOf} from '../../i18n';
import type {Workout} from '../../models/workout';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {figureText} from '../format/numbers';
import {median} from '../stats';
import {getSportProfile} from './sportProfiles';
import {formatSpeed, usesPace} from './units';

const MIN_EARLIER_WORKOUTS = 3;
const SPEED_TOLERANCE = 0.02;
const DURATION_TOLERANCE = 0.1;

const t = textOf('workouts');

function getSpeedMps({sport, distanceM, activeS}: Workout): number | undefined {
  return distanceM &&
    activeS > 0 &&
    getSportProfile(sport).speedDisplay !== 'none'
    ? distanceM / activeS
    : undefined;
}

function getUsualValue(values: readonly number[]): number | undefined {
  return values.length < MIN_EARLIER_WORKOUTS ? undefined : median(values);
}

/** One sentence that sets `workout` against the median of the earlier ones of its sport. */
export function compareWithUsual(
  workout: Workout,
  recentWorkouts: readonly Workout[],
  format: Formatter,
): string | undefined {
  const earlier = recentWorkouts.filter(
    other => other.sport === workout.sport && other.start < workout.start,
  );
  const speedMps = getSpeedMps(workout);
  const usualMps = getUsualValue(earlier.map(getSpeedMps).filter(isDefined));
  if (speedMps && usualMps) {
    if (Math.abs(speedMps / usualMps - 1) < SPEED_TOLERANCE) {
      return t('comparison.samePace');
    }
    // For a pace, this is the speed whose pace equals the difference of the two paces.
    const differenceMps = usesPace(workout)
      ? 1 / Math.abs(1 / speedMps - 1 / usualMps)
      : Math.abs(speedMps - usualMps);
    return t(speedMps > usualMps ? 'comparison.faster' : 'comparison.slower', {
      difference: figureText(formatSpeed(differenceMps, workout, format)),
    });
  }

  const usualS = getUsualValue(earlier.map(other => other.activeS));
  if (!usualS) {
    return undefined;
  }
  const differenceS = workout.activeS - usualS;
  return Math.abs(differenceS) < Math.max(60, usualS * DURATION_TOLERANCE)
    ? t('comparison.sameDuration')
    : t(differenceS > 0 ? 'comparison.longer' : 'comparison.shorter', {
        difference: format.difference('duration', differenceS / 60),
      });
}
