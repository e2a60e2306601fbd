import type {Calendar} from '../../lib/calendar/calendar';
import {addDays, laterOf} from '../../lib/calendar/dates';
import {datesIn, sharedDays} from '../../lib/calendar/ranges';
import type {ChangeLog} from '../../lib/health/changeLog';
import {storeTypeOf} from '../../models/catalogue';
import type {DaySeries, ReadState, StoreFault} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import type {TaskOptions} from '../tasks';
import {isReadable} from './access';
import type {DayView} from './dayCache';
import {faultOf} from './faults';
import type {HealthParts} from './parts';

export interface Standing extends ReadState {
  /** Absent when the store has no such type or may not be read. */
  log?: ChangeLog;
}

/** Whether a kind can be read just now, and where it has changed. */
export async function standingOf(
  {platform, access, tracker, calendar}: HealthParts,
  kind: DayView<unknown>['kind'],
): Promise<Standing> {
  const type = storeTypeOf(kind, platform);
  if (!type) {
    return {access: 'unsupported'};
  }
  try {
    const {read, readableFrom} = await access.of(kind);
    if (!isReadable(read)) {
      return {access: read};
    }
    return {
      access: read,
      log: await tracker.current(type.name),
      readableFrom:
        readableFrom === undefined
          ? undefined
          : addDays(calendar().dateOf(readableFrom - 1), 1),
    };
  } catch (error) {
    const fault: StoreFault = faultOf(error);
    const log = await tracker.lastKnown(type.name);
    return {
      access: 'unknown',
      fault,
      log,
      cachedAt: log.checkedAt || undefined,
    };
  }
}

/** The days of the range about which the store can say nothing. */
function hiddenDates(
  {access, fault, cachedAt, readableFrom}: Standing,
  range: DateRange,
  calendar: Calendar,
): LocalDate[] {
  let hidden: DateRange | undefined;
  if (access === 'denied' || access === 'notAsked') {
    hidden = range;
  } else if (fault) {
    hidden =
      cachedAt === undefined
        ? range
        : sharedDays(range, {from: calendar.dateOf(cachedAt), to: range.to});
  } else if (readableFrom) {
    hidden = sharedDays(range, {
      from: range.from,
      to: addDays(readableFrom, -1),
    });
  }
  return hidden ? datesIn(hidden) : [];
}

/** A view's days from the store alone, through the cache. */
export async function storedDays<T>(
  parts: HealthParts,
  view: DayView<T>,
  range: DateRange,
  options: TaskOptions = {},
): Promise<DaySeries<T>> {
  const calendar = parts.calendar();
  const {log, ...state} = await standingOf(parts, view.kind);
  const hidden = hiddenDates(state, range, calendar);
  const readableFrom =
    state.readableFrom && state.readableFrom > range.from
      ? state.readableFrom
      : undefined;
  const firstStoredDate =
    log?.firstStart === undefined ? undefined : calendar.dateOf(log.firstStart);
  const recorded =
    firstStoredDate === undefined
      ? undefined
      : sharedDays(range, {
          from: laterOf(
            addDays(firstStoredDate, -view.reachDays),
            readableFrom ?? range.from,
          ),
          to: calendar.dateOf(parts.clock.now()),
        });
  if (!log || !recorded) {
    options.onProgress?.(1);
    return {
      ...state,
      readableFrom,
      days: new Map(),
      unreadable: new Set(hidden),
    };
  }
  const {days, unreadable, fault} = await parts.dayCache({
    ...options,
    view,
    range: recorded,
    log,
    calendar,
    fault: state.fault,
  });
  return {
    ...state,
    readableFrom,
    fault,
    days,
    firstStoredDate,
    unreadable: new Set([...hidden, ...unreadable]),
  };
}
