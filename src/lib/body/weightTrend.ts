import type {DayMap, DaySummary} from '../../models/days';
import type {DateRange, LocalDate} from '../../models/time';
import {daysBetween} from '../calendar/dates';
import {includesDate} from '../calendar/ranges';

/** Days of weights to read before a range, so that the trend in it is independent of where the read began. */
export const TREND_WARM_UP_DAYS = 120;
export const MIN_TREND_WEIGH_INS = 3;
const DAILY_DECAY = 0.9;
const MAX_GAP_DAYS = 30;
const MIN_RATE_DAYS = 7;

/** The trend after a weigh-in of `weightKg`, `gapDays` after the previous one. */
export function advanceTrend(
  trendKg: number,
  weightKg: number,
  gapDays: number,
): number {
  return gapDays > MAX_GAP_DAYS
    ? weightKg
    : trendKg + (1 - DAILY_DECAY ** gapDays) * (weightKg - trendKg);
}

/** The exponentially smoothed weight on each day of `weights`. */
export function computeWeightTrend(weights: DayMap): DayMap {
  const trend = new Map<LocalDate, DaySummary>();
  let previous: {date: LocalDate; value: number} | undefined;
  weights.forEach(({value: weightKg}, date) => {
    const value = previous
      ? advanceTrend(previous.value, weightKg, daysBetween(previous.date, date))
      : weightKg;
    trend.set(date, {value});
    previous = {date, value};
  });
  return trend;
}

/** Kilograms a week between the first and last trend values in `range`, if they are 7 or more days apart. */
export function computeWeeklyRate(
  trend: DayMap,
  range: DateRange,
): number | undefined {
  const entries = [...trend].filter(([date]) => includesDate(range, date));
  if (entries.length < MIN_TREND_WEIGH_INS) {
    return undefined;
  }
  const [firstDate, first] = entries[0];
  const [lastDate, last] = entries[entries.length - 1];
  const days = daysBetween(firstDate, lastDate);
  return days < MIN_RATE_DAYS
    ? undefined
    : ((last.value - first.value) / days) * 7;
}

export function computeBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}
