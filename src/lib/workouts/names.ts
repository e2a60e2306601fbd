import {textOf} from '../../i18n';
import type {Sport} from '../../models/sport';
import {DAY_MIN, MINUTE_MS, type Instant} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {Calendar} from '../calendar/calendar';

const t = textOf('workouts');

export function getSportName(sport: Sport): string {
  return t(`sport.${sport}`);
}

/** Minutes after midnight at `time`, in the time zone where the workout took place. */
export function getWorkoutClockMinute(
  {utcOffsetMin}: Pick<Workout, 'utcOffsetMin'>,
  time: Instant,
  calendar: Calendar,
): number {
  return Math.floor(
    utcOffsetMin === undefined
      ? calendar.clockMinuteOf(time)
      : (time / MINUTE_MS + utcOffsetMin) % DAY_MIN,
  );
}

function getDayPart(
  clockMinute: number,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  const hour = clockMinute / 60;
  if (hour < 4 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** The recorded title, else a generated one such as "Morning run". */
export function getWorkoutTitle(workout: Workout, calendar: Calendar): string {
  const dayPart = getDayPart(
    getWorkoutClockMinute(workout, workout.start, calendar),
  );
  return (
    workout.title?.trim() ||
    t(`dayPartTitle.${dayPart}`, {sport: t(`sportNoun.${workout.sport}`)})
  );
}
