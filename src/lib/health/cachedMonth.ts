import type {DayMap} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {dayOfMonth} from '../calendar/dates';
import {datesIn, sharedDays, widen} from '../calendar/ranges';
import {touchedSince, type ChangeLog} from './changeLog';

/** One month of one metric's day values, as the cache stores it. */
export interface CachedMonth<T> {
  logId: string;
  revision: number;
  /** The zones that its days were cut in. */
  zones: string;
  /** The days of the month that were read, and were right at `revision`. */
  fresh: number[];
  /** By day of the month. One that is no longer fresh is kept for when the store fails. */
  values: Partial<Record<number, T>>;
}

/** The month with the days that changed since it was cached no longer fresh. */
export function caughtUp<T>(
  cached: CachedMonth<T> | undefined,
  month: DateRange,
  reachDays: number,
  log: ChangeLog,
  calendar: Calendar,
): CachedMonth<T> {
  const reach = widen(month, reachDays + 1);
  const stamp = {
    logId: log.id,
    revision: log.revision,
    zones: calendar.zonesOver(reach),
  };
  if (
    cached?.logId !== stamp.logId ||
    cached.zones !== stamp.zones ||
    cached.revision > log.revision
  ) {
    return {...stamp, fresh: [], values: cached?.values ?? {}};
  }
  if (cached.revision === log.revision) {
    return cached;
  }
  const changed = new Set(
    touchedSince(log, cached.revision, calendar.spanOf(reach)).flatMap(
      ({start, end}) => {
        const days = sharedDays(
          month,
          widen(
            {from: calendar.dateOf(start), to: calendar.dateOf(end)},
            reachDays,
          ),
        );
        return days ? datesIn(days).map(dayOfMonth) : [];
      },
    ),
  );
  return {
    ...stamp,
    fresh: cached.fresh.filter(day => !changed.has(day)),
    values: cached.values,
  };
}

/** Of days that all lie in the month, those that must be read. */
export function staleDates(
  cached: CachedMonth<unknown>,
  days: DateRange,
): LocalDate[] {
  const first = dayOfMonth(days.from);
  return datesIn(days).filter(
    (_, index) => !cached.fresh.includes(first + index),
  );
}

export function withDaysRead<T>(
  cached: CachedMonth<T>,
  days: DateRange,
  read: DayMap<T>,
): CachedMonth<T> {
  const fresh = new Set(cached.fresh);
  const values = {...cached.values};
  for (const date of datesIn(days)) {
    fresh.add(dayOfMonth(date));
    values[dayOfMonth(date)] = read.get(date);
  }
  return {...cached, fresh: [...fresh], values};
}
