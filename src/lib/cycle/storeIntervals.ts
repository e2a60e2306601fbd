import type {MetricId} from '../../models/catalogue';
import {CONTRACEPTIVE, nameOfCode} from '../../models/categories';
import type {StageInterval} from '../../models/lifeStage';
import type {Entry, Sample} from '../../models/sample';
import type {LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays, daysBetween} from '../calendar/dates';
import {sortIntoDays} from '../calendar/sortIntoDays';
import {compareText, mapValues} from '../collections';
import type {DayReducer} from '../health/dayReducer';
import {getGestationStart, MAX_GESTATION_DAYS} from '../pregnancy/progress';

/** Foundation's `distantFuture`, which HealthKit uses as the end of an ongoing sample. */
const ONGOING_END = Date.UTC(4001, 0, 1);
const FOREIGN_ID_PREFIX = 'store/';
/** Two pregnancies or lactations whose starts are this close are the same one. */
const SAME_START_DAYS = 28;

function convertSample(sample: Sample, calendar: Calendar): StageInterval {
  const start = calendar.dateOf(sample.start);
  const end =
    sample.end < ONGOING_END ? calendar.dateOf(sample.end) : undefined;
  const dates = {
    // HealthKit gives an edited sample a new id, so the start date identifies it.
    id: sample.entryId ?? `${FOREIGN_ID_PREFIX}${sample.metric}/${start}`,
    start,
    end,
    storeEnd: end,
  };
  if (sample.metric === 'contraceptive') {
    const method = nameOfCode(CONTRACEPTIVE, sample.value) ?? 'unspecified';
    return {...dates, kind: 'contraception', method};
  }
  return {
    ...dates,
    kind: sample.metric === 'pregnancy' ? 'pregnancy' : 'lactation',
  };
}

function createIntervalReducer(metric: MetricId): DayReducer<StageInterval[]> {
  return {
    name: 'intervals',
    metric,
    reachDays: 0,
    reduce: (samples, calendar) =>
      mapValues(sortIntoDays(samples, calendar), daySamples =>
        daySamples.map(sample => convertSample(sample, calendar)),
      ),
  };
}

/** The store's intervals by start date. They are cached, so a locked phone still knows them. */
export const INTERVAL_REDUCERS = (
  ['pregnancy', 'lactation', 'contraceptive'] as const
).map(createIntervalReducer);

/** `undefined` for another app's interval, and for menopause, which has no store type. */
export function createIntervalEntry(
  interval: StageInterval,
  calendar: Calendar,
): Entry | undefined {
  const {id, start, end} = interval;
  if (id.startsWith(FOREIGN_ID_PREFIX)) {
    return undefined;
  }
  const span = {
    start: calendar.startOf(start),
    end: end ? calendar.startOf(end) : ONGOING_END,
  };
  switch (interval.kind) {
    case 'pregnancy':
    case 'lactation':
      return {id, readings: [{...span, metric: interval.kind, value: 0}]};
    case 'contraception':
      return {
        id,
        readings: [
          {
            ...span,
            metric: 'contraceptive',
            value: CONTRACEPTIVE[interval.method],
          },
        ],
      };
    case 'perimenopause':
    case 'menopause':
      return undefined;
  }
}

function isSameInterval(own: StageInterval, stored: StageInterval): boolean {
  return (
    own.id === stored.id ||
    (own.kind === stored.kind &&
      own.kind !== 'contraception' &&
      stored.id.startsWith(FOREIGN_ID_PREFIX) &&
      Math.abs(daysBetween(own.start, stored.start)) <= SAME_START_DAYS &&
      (stored.end === undefined || stored.end > own.start))
  );
}

/** Drops an end that is still in the future, and ends a pregnancy that was left running. */
function resolveEnd(interval: StageInterval, today: LocalDate): StageInterval {
  const limit =
    interval.kind === 'pregnancy'
      ? addDays(getGestationStart(interval), MAX_GESTATION_DAYS)
      : undefined;
  return {
    ...interval,
    end: [interval.end, limit].find(end => end !== undefined && end <= today),
  };
}

/**
 * The user's records override the store's version of the same interval, except
 * that an end set later in the store ends it. The result is sorted by start.
 */
export function mergeIntervals(
  records: readonly StageInterval[],
  stored: readonly StageInterval[],
  today: LocalDate,
): StageInterval[] {
  const overrides = records.map(record => ({
    ...record,
    end:
      record.end ??
      stored.find(
        interval =>
          isSameInterval(record, interval) &&
          interval.end &&
          interval.end !== record.storeEnd,
      )?.end,
  }));
  const storeOnly = stored.filter(
    interval => !records.some(record => isSameInterval(record, interval)),
  );
  return [...storeOnly, ...overrides]
    .filter(({isHidden}) => !isHidden)
    .map(interval => resolveEnd(interval, today))
    .sort((a, b) => compareText(a.start, b.start));
}
