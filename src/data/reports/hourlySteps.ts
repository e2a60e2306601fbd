import {startOfMonth} from '../../lib/calendar/dates';
import {groupBy} from '../../lib/collections';
import type {DayValue} from '../../lib/health/series';
import {
  HOUR_MS,
  type DateRange,
  type Instant,
  type LocalDate,
  type TimeSpan,
} from '../../models/time';
import type {Core} from '../core';
import {breathe} from '../tasks';

const CACHE_NAMESPACE = 'reports/hourlySteps1';
const HOUR_COUNT = 24;

/** An entry is current while its `total` equals the day's. */
type CachedMonth = Partial<Record<LocalDate, {total: number; hours: number[]}>>;

export function listHourBoundaries({start, end}: TimeSpan): Instant[] {
  const hourCount = Math.ceil((end - start) / HOUR_MS);
  return Array.from({length: hourCount + 1}, (_, index) =>
    Math.min(end, start + index * HOUR_MS),
  );
}

/** Each day's steps by clock hour. Empty if the store cannot be read. */
async function readHours(
  {health, calendar}: Core,
  range: DateRange,
): Promise<Map<LocalDate, number[]>> {
  const boundaries = listHourBoundaries(calendar.spanOf(range));
  const days = new Map<LocalDate, number[]>();
  for (const bucket of (await health.buckets('steps', boundaries)).buckets) {
    const date = calendar.dateOf(bucket.start);
    const hours = days.get(date) ?? new Array<number>(HOUR_COUNT).fill(0);
    hours[Math.floor(calendar.clockMinuteOf(bucket.start) / 60) % HOUR_COUNT] +=
      bucket.value;
    days.set(date, hours);
  }
  return days;
}

/** The steps of each clock hour on each of `days`. Only days whose total changed are read again. */
export async function loadHourlySteps(
  core: Core,
  days: readonly DayValue[],
  signal?: AbortSignal,
): Promise<number[][]> {
  const profiles: number[][] = [];
  for (const [month, monthDays] of groupBy(days, ({date}) =>
    startOfMonth(date),
  )) {
    await breathe(signal);
    const [cached = {}] = await core.cache.read<CachedMonth>(CACHE_NAMESPACE, [
      month,
    ]);
    const stale = monthDays.filter(
      ({date, value}) => cached[date]?.total !== value,
    );
    if (stale.length > 0) {
      const fresh = await readHours(core, {
        from: stale[0].date,
        to: stale[stale.length - 1].date,
      });
      for (const {date, value} of stale) {
        const hours = fresh.get(date);
        cached[date] = hours && {total: value, hours};
      }
      await core.cache.write([
        {folder: CACHE_NAMESPACE, name: month, value: cached},
      ]);
    }
    profiles.push(
      ...monthDays.flatMap(({date}) =>
        cached[date] ? [cached[date].hours] : [],
      ),
    );
  }
  return profiles;
}
