import type {Calendar} from '../../lib/calendar/calendar';
import {dayOfMonth, daysBetween} from '../../lib/calendar/dates';
import {datesIn, sharedDays} from '../../lib/calendar/ranges';
import {
  caughtUp,
  staleDates,
  withDaysRead,
  type CachedMonth,
} from '../../lib/health/cachedMonth';
import type {ChangeLog} from '../../lib/health/changeLog';
import {memoize} from '../../lib/memoize';
import type {DataKind} from '../../models/catalogue';
import type {DayMap, DaySeries} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import type {Vault} from '../storage/vault';
import {breathe, createQueue, type TaskOptions} from '../tasks';
import {faultOf} from './faults';

/** Stale days this close together are cheaper to read in one call than in two. */
const LONGEST_BRIDGED_GAP_DAYS = 3;

/** One way to see a kind of data by day. */
export interface DayView<T> {
  kind: DataKind;
  name: string;
  reachDays: number;
  /** The number of months that the next `load` may cover without blocking the UI. */
  getBatchMonthCount(): number;
  load(range: DateRange, calendar: Calendar): Promise<DayMap<T>>;
}

export type CachedDays<T> = Pick<DaySeries<T>, 'days' | 'unreadable' | 'fault'>;

interface Request<T> extends TaskOptions, Pick<DaySeries, 'fault'> {
  view: DayView<T>;
  range: DateRange;
  log: ChangeLog;
  calendar: Calendar;
}

/** Loads the days that the cache lacks. After a fault, or given one, it shows what it has. */
export type DayCache = <T>(request: Request<T>) => Promise<CachedDays<T>>;

function runsOf(dates: readonly LocalDate[]): DateRange[] {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const last: DateRange | undefined = runs[runs.length - 1];
    if (last && daysBetween(last.to, date) <= LONGEST_BRIDGED_GAP_DAYS) {
      last.to = date;
    } else {
      runs.push({from: date, to: date});
    }
  }
  return runs;
}

export function createDayCache(vault: Vault): DayCache {
  const shelfOf = memoize((_folder: string) => ({
    months: new Map<LocalDate, CachedMonth<unknown> | undefined>(),
    inTurn: createQueue(),
  }));

  async function read<T>(
    folder: string,
    {view, range, log, calendar, fault, signal, onProgress}: Request<T>,
  ): Promise<CachedDays<T>> {
    const shelf = shelfOf(folder).months as Map<
      LocalDate,
      CachedMonth<T> | undefined
    >;
    const days = new Map<LocalDate, T>();
    const unreadable = new Set<LocalDate>();
    const pendingMonths = calendar.periodsIn(range, 'month');
    const monthCount = pendingMonths.length;

    while (pendingMonths.length > 0) {
      await breathe(signal);
      const months = pendingMonths.splice(0, view.getBatchMonthCount());
      const unopened = months
        .map(({from}) => from)
        .filter(name => !shelf.has(name));
      (await vault.read<CachedMonth<T>>(folder, unopened)).forEach(
        (stored, at) => shelf.set(unopened[at], stored),
      );
      const parts = months.map(month => ({
        name: month.from,
        wanted: sharedDays(month, range) ?? month,
        value: caughtUp(
          shelf.get(month.from),
          month,
          view.reachDays,
          log,
          calendar,
        ),
        changed: false,
      }));

      try {
        for (const run of fault
          ? []
          : runsOf(
              parts.flatMap(({value, wanted}) => staleDates(value, wanted)),
            )) {
          const loaded = await view.load(run, calendar);
          for (const part of parts) {
            const own = sharedDays(part.wanted, run);
            if (own) {
              part.value = withDaysRead(part.value, own, loaded);
              part.changed = true;
            }
          }
        }
      } catch (error) {
        fault = faultOf(error);
      }

      for (const {name, value, wanted} of parts) {
        shelf.set(name, value);
        for (const date of datesIn(wanted)) {
          const day = value.values[dayOfMonth(date)];
          if (day !== undefined) {
            days.set(date, day);
          }
        }
        if (fault) {
          staleDates(value, wanted).forEach(date => unreadable.add(date));
        }
      }
      await breathe();
      await vault.write(
        parts
          .filter(({changed}) => changed)
          .map(({name, value}) => ({folder, name, value})),
      );
      onProgress?.(1 - pendingMonths.length / monthCount);
    }
    return {days, unreadable, fault};
  }

  return request => {
    const folder = `days/${request.view.kind}/${request.view.name}`;
    return shelfOf(folder).inTurn(() => read(folder, request));
  };
}
