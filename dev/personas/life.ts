import {calendarIn} from '../../src/lib/calendar/calendar';
import {
  dateOfDayNumber,
  dayNumber,
  weekdayOf,
} from '../../src/lib/calendar/dates';
import {zoneNamed} from '../../src/lib/calendar/zone';
import {
  MINUTE_MS,
  type Instant,
  type LocalDate,
  type TimeSpan,
  type Weekday,
} from '../../src/models/time';
import {Dice} from './dice';
import type {Traits} from './traits';

const REMEMBERED_DAYS = 64;
const YEAR_DAYS = 365.25;
const WARMEST_DAY = 200;

/** One persona's setting. A `day` is always a count of days since 1970. */
export interface Life {
  traits: Traits;
  firstDay: number;
  anchorDay: number;
  dice(topic: string, day: number): Dice;
  at(day: number, clockMinute: number): Instant;
  spanOf(day: number): TimeSpan;
  dayOf(instant: Instant): number;
  utcOffsetMin(instant: Instant): number;
}

export type Daily<Value> = (life: Life, day: number) => Value;

export interface LifeOptions {
  zone: string;
  /** The day on which the persona was first opened. */
  anchor: LocalDate;
  seed?: number;
}

export function createLife(
  traits: Traits,
  {zone, anchor, seed = 1}: LifeOptions,
): Life {
  const calendar = calendarIn(zone);
  const anchorDay = dayNumber(anchor);
  const ownSeed = seed * 1000 + traits.ageYears;
  return {
    traits,
    anchorDay,
    firstDay: anchorDay - traits.historyDays,
    dice: (topic, day) => new Dice(ownSeed, topic, day),
    at: (day, minute) =>
      calendar.instantAt(dateOfDayNumber(day), Math.round(minute)),
    spanOf: day =>
      calendar.spanOf({from: dateOfDayNumber(day), to: dateOfDayNumber(day)}),
    dayOf: instant => dayNumber(calendar.dateOf(instant)),
    utcOffsetMin: instant => zoneNamed(zone).offsetMs(instant) / MINUTE_MS,
  };
}

/** Keeps a few days of something that several metrics are made from. */
export function remembered<Value>(compute: Daily<Value>): Daily<Value> {
  const slots: {life: Life; day: number; value: Value}[] = [];
  return (life, day) => {
    const index = wrap(day, REMEMBERED_DAYS);
    if (slots[index]?.life !== life || slots[index].day !== day) {
      slots[index] = {life, day, value: compute(life, day)};
    }
    return slots[index].value;
  };
}

/** The remainder, never negative. */
export function wrap(value: number, length: number): number {
  return ((value % length) + length) % length;
}

/** For something done every so many days, one of which is `daysAgo` before the anchor. */
export function isDue(
  life: Life,
  day: number,
  everyDays: number,
  daysAgo: number,
): boolean {
  return wrap(life.anchorDay - day, everyDays) === daysAgo;
}

export function weekdayOn(day: number): Weekday {
  return weekdayOf(dateOfDayNumber(day));
}

export function isWeekend(day: number): boolean {
  return weekdayOn(day) % 6 === 0;
}

/** From -1 in midwinter to 1 in midsummer. */
export function season(day: number): number {
  return Math.cos((2 * Math.PI * (day - WARMEST_DAY)) / YEAR_DAYS);
}

/** Wanders smoothly between -1 and 1, turning about every `turnDays`. */
export function drift(
  life: Life,
  topic: string,
  day: number,
  turnDays: number,
): number {
  const turn = Math.floor(day / turnDays);
  const from = life.dice(`~${topic}`, turn).between(-1, 1);
  const to = life.dice(`~${topic}`, turn + 1).between(-1, 1);
  return (
    from + ((to - from) * (1 - Math.cos(Math.PI * (day / turnDays - turn)))) / 2
  );
}

/** Slowly improving shape: near -1 years ago, 0 at the anchor, and never past 1. */
export function shape(life: Life, day: number): number {
  return Math.tanh((day - life.anchorDay) / YEAR_DAYS);
}
