import type {DayMap} from '../../models/days';
import type {SleepDay, SleepEpisode} from '../../models/sleep';
import {
  DAY_MS,
  MINUTE_MS,
  type DateRange,
  type LocalDate,
  type TimeSpan,
} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays} from '../calendar/dates';
import {datesIn} from '../calendar/ranges';
import {overlapMs} from '../calendar/spans';
import type {DayValue} from '../health/series';
import {sum} from '../stats';

export const MIN_REGULARITY_PAIRS = 5;
export const DEBT_WINDOW_DAYS = 7;
export const MIN_DEBT_NIGHTS = 5;
export const DEFAULT_SLEEP_GOAL_MIN = 480;
const NOON_MIN = 12 * 60;

/** A percentage. Undefined when neither time in bed nor time awake was recorded. */
export function computeSleepEfficiency({
  start,
  end,
  asleepMin,
  inBedMin,
  stageMin,
}: SleepEpisode): number | undefined {
  if (inBedMin === undefined && stageMin.awake === undefined) {
    return undefined;
  }
  return (100 * asleepMin) / (inBedMin ?? (end - start) / MINUTE_MS);
}

/** Minutes short of the goal over `nights`. Needs `MIN_DEBT_NIGHTS` of them. */
export function computeSleepDebt(
  nights: readonly DayValue[],
  getGoalMin: (date: LocalDate) => number,
): number | undefined {
  return nights.length < MIN_DEBT_NIGHTS
    ? undefined
    : Math.max(0, sum(nights.map(({date, value}) => getGoalMin(date) - value)));
}

/** The sleep of `spans` inside `window`, in milliseconds from its start. */
function clipToWindow(
  spans: readonly TimeSpan[],
  window: TimeSpan,
): TimeSpan[] {
  const clipped: TimeSpan[] = [];
  for (const span of spans) {
    if (span.end > window.start && span.start < window.end) {
      clipped.push({
        start: Math.max(span.start, window.start) - window.start,
        end: Math.min(span.end, window.end) - window.start,
      });
    }
  }
  return clipped;
}

/** The time that exactly one of two sorted lists of disjoint spans covers. */
function measureMismatchMs(first: TimeSpan[], second: TimeSpan[]): number {
  let sharedMs = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    sharedMs += overlapMs(first[firstIndex], second[secondIndex]);
    if (first[firstIndex].end < second[secondIndex].end) {
      firstIndex++;
    } else {
      secondIndex++;
    }
  }
  const totalMs = sum(first.concat(second).map(({start, end}) => end - start));
  return totalMs - 2 * sharedMs;
}

export interface Regularity {
  /** From 0 to 100. Needs `MIN_REGULARITY_PAIRS` pairs. */
  index?: number;
  /** Adjacent noon-to-noon days that both hold sleep. */
  pairCount: number;
}

/** The Sleep Regularity Index of the noon-to-noon days that end in `range`. */
export function computeRegularity(
  days: DayMap<SleepDay>,
  range: DateRange,
  calendar: Calendar,
): Regularity {
  const getSleep = (date: LocalDate): TimeSpan[] =>
    days.get(date)?.asleep ?? [];
  let mismatchMs = 0;
  let pairCount = 0;
  let previous: TimeSpan[] = [];
  let start = calendar.instantAt(addDays(range.from, -1), NOON_MIN);
  for (const date of datesIn(range)) {
    const end = calendar.instantAt(date, NOON_MIN);
    const nearby = getSleep(addDays(date, -1)).concat(getSleep(date));
    const current = clipToWindow(nearby, {start, end});
    if (previous.length > 0 && current.length > 0) {
      mismatchMs += measureMismatchMs(previous, current);
      pairCount++;
    }
    previous = current;
    start = end;
  }
  const matchShare = 1 - mismatchMs / (pairCount * DAY_MS);
  return pairCount < MIN_REGULARITY_PAIRS
    ? {pairCount}
    : {pairCount, index: Math.max(0, 200 * matchShare - 100)};
}
