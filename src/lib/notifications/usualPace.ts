import type {LocalDate} from '../../models/time';
import type {Bucket} from '../../services/healthStore';
import type {Calendar} from '../calendar/calendar';
import {MIN_BASELINE_DAYS} from '../goals/baseline';
import {median, sum} from '../stats';

const HOURS_PER_DAY = 24;

/** One day's totals, indexed by clock hour. */
export type HourlyTotals = number[];

/** Medians over the baseline days. */
export interface UsualPace {
  beforeNow: number;
  afterNow: number;
}

/** `buckets` are at most an hour long. Those outside `dates` are ignored. */
export function computeHourlyTotals(
  buckets: readonly Bucket[],
  dates: readonly LocalDate[],
  calendar: Calendar,
): HourlyTotals[] {
  const totalsByDate = new Map(
    dates.map(date => [date, new Array<number>(HOURS_PER_DAY).fill(0)]),
  );
  for (const {start, value} of buckets) {
    const totals = totalsByDate.get(calendar.dateOf(start));
    if (totals) {
      totals[Math.floor(calendar.clockMinuteOf(start) / 60)] += value;
    }
  }
  return [...totalsByDate.values()];
}

/** `undefined` with fewer than `MIN_BASELINE_DAYS` days. The hour that contains `minute` is split pro rata. */
export function computeUsualPace(
  days: readonly HourlyTotals[],
  minute: number,
): UsualPace | undefined {
  if (days.length < MIN_BASELINE_DAYS) {
    return undefined;
  }
  const hour = Math.floor(minute / 60);
  const before = days.map(
    totals => sum(totals.slice(0, hour)) + totals[hour] * (minute / 60 - hour),
  );
  const after = days.map((totals, index) => sum(totals) - before[index]);
  return {beforeNow: median(before) ?? 0, afterNow: median(after) ?? 0};
}
