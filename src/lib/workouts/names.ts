import {textOf} from '../../i18n';
import {
  DAY_MIN,
  DAY_MS,
  MINUTE_MS,
  type Instant,
  type LocalDate,
} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {MediaAsset} from '../../models/workoutRecording';
import type {Calendar} from '../calendar/calendar';
import {dateOfDayNumber} from '../calendar/dates';
import type {DateStyle} from '../format/dates';
import type {Formatter} from '../format/formatter';

const MAX_TITLE_LENGTH = 120;

const t = textOf('workouts');

/** Minutes after midnight at `time`, in the time zone where the workout took place. */
function getWorkoutClockMinute(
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
  const recordedTitle = (workout.title ?? '').replace(/\s+/g, ' ').trim();
  return (
    [...recordedTitle].slice(0, MAX_TITLE_LENGTH).join('') ||
    t(`dayPartTitle.${dayPart}`, {sport: t(`sportNoun.${workout.sport}`)})
  );
}

/** The date of the start where the workout took place, which can differ from its calendar day after travel. */
export function getWorkoutDate(
  {start, utcOffsetMin}: Workout,
  calendar: Calendar,
): LocalDate {
  return utcOffsetMin === undefined
    ? calendar.dateOf(start)
    : dateOfDayNumber(Math.floor((start + utcOffsetMin * MINUTE_MS) / DAY_MS));
}

/** The clock time where the workout took place. */
export function formatWorkoutTime(
  workout: Workout,
  time: Instant,
  format: Formatter,
): string {
  return format.clock(getWorkoutClockMinute(workout, time, format.calendar));
}

export function describeWorkoutTime(
  workout: Workout,
  format: Formatter,
  dateStyle: DateStyle = 'spoken',
): string {
  return t('detail.when', {
    date: format.date(getWorkoutDate(workout, format.calendar), dateStyle),
    start: formatWorkoutTime(workout, workout.start, format),
    end: formatWorkoutTime(workout, workout.end, format),
  });
}

/** Prefers the device's model, as the source's name often contains its owner's name. */
export function getDeviceName({device, source}: Workout): string {
  return (device ?? source).trim();
}

export function describeMedia(
  {kind, takenAt}: MediaAsset,
  workout: Workout,
  format: Formatter,
): string {
  return t(`media.${kind}`, {
    time: formatWorkoutTime(workout, takenAt, format),
  });
}
