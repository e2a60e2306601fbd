import {MG_DL_PER_MMOL_L} from '../../models/catalogue/body';
import type {Sample} from '../../models/sample';
import {MINUTE_MS, type LocalDate, type TimeSpan} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {oneDay} from '../calendar/ranges';
import {sortIntoDays} from '../calendar/sortIntoDays';
import {firstIndexFrom, mapValues} from '../collections';
import type {DayReducer} from '../health/dayReducer';
import {mean, roundTo} from '../stats';

export const SLOT_MS = 5 * MINUTE_MS;
const MAX_HELD_SLOTS = 3;
const MORNING_HOURS = {from: 4, to: 10};

/** The lowest mg/dL of each histogram bin. The edges serve both the standard and the pregnancy bands. */
export const BIN_FLOORS_MG_DL = [0, 54, 63, 70, 141, 181, 251];

/** Sufficient statistics of some values in mmol/L. */
export interface GlucoseTally {
  count: number;
  total: number;
  squareTotal: number;
  /** Counts, indexed as `BIN_FLOORS_MG_DL`. */
  bins: number[];
}

export interface GlucoseDay {
  readings: GlucoseTally;
  /** Of the 5-minute slots that a reading covers. */
  slots: GlucoseTally;
  /** The mean of each clock hour, or null without a reading. */
  hourly: (number | null)[];
  /** The first reading from 04:00 to 09:59. */
  morning?: number;
}

export function tallyGlucose(values: readonly number[]): GlucoseTally {
  const bins = BIN_FLOORS_MG_DL.map(() => 0);
  let total = 0;
  let squareTotal = 0;
  for (const value of values) {
    const mgDl = roundTo(value * MG_DL_PER_MMOL_L, 1);
    let bin = bins.length - 1;
    while (bin > 0 && mgDl < BIN_FLOORS_MG_DL[bin]) {
      bin--;
    }
    bins[bin]++;
    total += value;
    squareTotal += value * value;
  }
  return {count: values.length, total, squareTotal, bins};
}

/** Each slot's mean, repeated over the empty slots that follow it, for 15 minutes at most. */
function computeSlotValues(
  samples: readonly Sample[],
  day: TimeSpan,
): number[] {
  const getSlot = (index: number): number =>
    Math.floor(((samples[index]?.start ?? day.end) - day.start) / SLOT_MS);
  const values: number[] = [];
  for (let first = 0, next = 0; first < samples.length; first = next) {
    const slot = getSlot(first);
    let total = 0;
    for (; getSlot(next) === slot; next++) {
      total += samples[next].value;
    }
    const heldSlots = Math.min(MAX_HELD_SLOTS, getSlot(next) - slot);
    for (let held = 0; held < heldSlots; held++) {
      values.push(total / (next - first));
    }
  }
  return values;
}

function summariseDay(
  samples: readonly Sample[],
  date: LocalDate,
  calendar: Calendar,
): GlucoseDay {
  const values = samples.map(({value}) => value);
  const hourStarts = Array.from({length: 24}, (_, hour) =>
    firstIndexFrom(
      samples,
      calendar.instantAt(date, hour * 60),
      ({start}) => start,
    ),
  );
  const sliceHours = (from: number, to: number): number[] =>
    values.slice(hourStarts[from], hourStarts[to]);
  return {
    readings: tallyGlucose(values),
    slots: tallyGlucose(
      computeSlotValues(samples, calendar.spanOf(oneDay(date))),
    ),
    hourly: hourStarts.map((_, hour) => {
      const value = mean(sliceHours(hour, hour + 1));
      return value === undefined ? null : roundTo(value, 0.01);
    }),
    morning: sliceHours(MORNING_HOURS.from, MORNING_HOURS.to)[0],
  };
}

export const GLUCOSE_DAYS: DayReducer<GlucoseDay> = {
  name: 'profile',
  metric: 'glucose',
  reachDays: 0,
  reduce: (samples, calendar) =>
    mapValues(sortIntoDays(samples, calendar), (day, date) =>
      summariseDay(day, date, calendar),
    ),
};
