import type {SleepDay} from '../../models/sleep';
import {DAY_MIN, MINUTE_MS, type TimeSpan} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {isDefined} from '../collections';
import {standardDeviation, sum} from '../stats';
import {SHORTEST_MAIN_SLEEP_MIN} from './sleepDays';

export const MIN_TIMING_NIGHTS = 3;
const MIN_VECTOR_LENGTH = 0.5;
const RADIANS_PER_MINUTE = (2 * Math.PI) / DAY_MIN;

/** The main sleep or, on a day with only time in bed, that stay. */
export function getNightSpan({
  main,
  asleepMin,
  bed,
}: SleepDay): TimeSpan | undefined {
  const isNightInBed =
    asleepMin === undefined &&
    bed !== undefined &&
    bed.end - bed.start >= SHORTEST_MAIN_SLEEP_MIN * MINUTE_MS;
  return main ?? (isNightInBed ? bed : undefined);
}

/** The signed minutes from clock minute `from` to `to`, the short way round: −720 to 720. */
export function subtractClockMinutes(to: number, from: number): number {
  const difference = to - from;
  return difference - DAY_MIN * Math.round(difference / DAY_MIN);
}

/** The circular mean of clock minutes. Undefined if they are too scattered to have one. */
export function computeMeanClockMinute(
  minutes: readonly number[],
): number | undefined {
  const sine = sum(minutes.map(at => Math.sin(at * RADIANS_PER_MINUTE)));
  const cosine = sum(minutes.map(at => Math.cos(at * RADIANS_PER_MINUTE)));
  return Math.hypot(sine, cosine) / minutes.length >= MIN_VECTOR_LENGTH
    ? (Math.atan2(sine, cosine) / RADIANS_PER_MINUTE + DAY_MIN) % DAY_MIN
    : undefined;
}

/** Each night's bedtime (`start`) or wake time (`end`), as a clock minute. */
export function getClockMinutes(
  nights: readonly SleepDay[],
  edge: keyof TimeSpan,
  calendar: Calendar,
): number[] {
  return nights
    .map(getNightSpan)
    .filter(isDefined)
    .map(span => calendar.clockMinuteOf(span[edge]));
}

/** The standard deviation of clock minutes. Needs `MIN_TIMING_NIGHTS` of them. */
export function computeClockSpread(
  minutes: readonly number[],
): number | undefined {
  const centre = computeMeanClockMinute(minutes) ?? minutes[0];
  return minutes.length < MIN_TIMING_NIGHTS
    ? undefined
    : standardDeviation(minutes.map(at => subtractClockMinutes(at, centre)));
}

export function computeBedtimeSpread(
  nights: readonly SleepDay[],
  calendar: Calendar,
): number | undefined {
  return computeClockSpread(getClockMinutes(nights, 'start', calendar));
}
