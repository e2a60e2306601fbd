import {textOf} from '../../i18n';
import type {DeviceLocale} from '../../models/preferences';
import {
  DAY_MIN,
  type DateRange,
  type Instant,
  type LocalDate,
  type Weekday,
} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {
  addDays,
  daysBetween,
  spellDate,
  startOfMonth,
  yearOf,
} from '../calendar/dates';
import {twoDigits} from './numbers';
import {writesMonthFirst} from './regions';

/** Each style's pattern with the day first, and with the month first. */
const PATTERNS = {
  short: ['D MMM', 'MMM D'],
  withYear: ['D MMM YYYY', 'MMM D, YYYY'],
  long: ['D MMMM YYYY', 'MMMM D, YYYY'],
  withWeekday: ['ddd D MMM', 'ddd, MMM D'],
  spoken: ['dddd D MMMM', 'dddd, MMMM D'],
  month: ['MMMM YYYY', 'MMMM YYYY'],
  shortMonth: ['MMM YYYY', 'MMM YYYY'],
  monthName: ['MMMM', 'MMMM'],
} as const;
export type DateStyle = keyof typeof PATTERNS;

/** The patterns of both ends of a range within one month, which names the month and year once. */
const MONTH_FIRST_RANGE_PATTERNS = {
  short: ['MMM D', 'D'],
  withYear: ['MMM D', 'D, YYYY'],
  long: ['MMMM D', 'D, YYYY'],
} as const;

const NEAR_DAYS: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};
const A_SUNDAY = '2023-01-01';

export interface DateFormats {
  date(date: LocalDate, style?: DateStyle): string;
  /** `Today`, `Yesterday`, `Mon 4 Jan`, and with its year if that is not this one. */
  day(date: LocalDate, today: LocalDate): string;
  /** `9 to 11 Jan`. A short range gets its years when they differ. */
  range(range: DateRange, style?: 'short' | 'withYear' | 'long'): string;
  weekday(weekday: Weekday, style?: 'letter' | 'short' | 'long'): string;
  /** Minutes after midnight as a time of day. They may run past either end of the day. */
  clock(minute: number): string;
  time(instant: Instant): string;
  /** `7 Jan, 16:02`. */
  moment(instant: Instant, style?: DateStyle): string;
}

const t = textOf('common');

export function dateFormats(
  locale: DeviceLocale,
  calendar: Calendar,
): DateFormats {
  const monthFirst = writesMonthFirst(locale.region);

  function date(value: LocalDate, style: DateStyle = 'short'): string {
    return spellDate(value, PATTERNS[style][monthFirst ? 1 : 0]);
  }

  function clock(minute: number): string {
    const wrapped = ((Math.round(minute) % DAY_MIN) + DAY_MIN) % DAY_MIN;
    const hour = Math.floor(wrapped / 60);
    const minutes = twoDigits(wrapped % 60);
    return locale.uses24HourClock
      ? `${twoDigits(hour)}:${minutes}`
      : `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  const time = (instant: Instant): string =>
    clock(Math.floor(calendar.clockMinuteOf(instant)));

  return {
    date,
    day(value, today) {
      const near = NEAR_DAYS[daysBetween(today, value)];
      return near
        ? t(`date.${near}`)
        : date(
            value,
            yearOf(value) === yearOf(today) ? 'withWeekday' : 'withYear',
          );
    },
    range(
      {from, to},
      style = yearOf(from) === yearOf(to) ? 'short' : 'withYear',
    ) {
      if (from === to) {
        return date(from, style);
      }
      if (startOfMonth(from) !== startOfMonth(to)) {
        return t('date.range', {from: date(from, style), to: date(to, style)});
      }
      const [fromPattern, toPattern] = monthFirst
        ? MONTH_FIRST_RANGE_PATTERNS[style]
        : ['D', PATTERNS[style][0]];
      return t('date.range', {
        from: spellDate(from, fromPattern),
        to: spellDate(to, toPattern),
      });
    },
    weekday(weekday, style = 'short') {
      const name = spellDate(
        addDays(A_SUNDAY, weekday),
        style === 'long' ? 'dddd' : 'ddd',
      );
      return style === 'letter' ? name[0] : name;
    },
    clock,
    time,
    moment: (instant, style) =>
      t('date.at', {
        date: date(calendar.dateOf(instant), style),
        time: time(instant),
      }),
  };
}
