import {MINUTE_MS, type Instant, type TimeSpan} from '../../src/models/time';
import {
  drift,
  isWeekend,
  remembered,
  season,
  weekdayOn,
  wrap,
  type Life,
} from './life';

type Tag = 'nightShift' | 'businessTrip' | 'sickLeave' | 'travel' | 'fasting';

const ROTA_DAYS = 10;
const SHIFTS_IN_A_ROW = 3;

/** Sick leave falls between the weekly run and walk, so that neither is ever missed. */
const TRIPS: readonly {
  tag: Tag;
  everyWeeks: number;
  weeksAgo: number;
  weekdays: readonly number[];
}[] = [
  {tag: 'sickLeave', everyWeeks: 19, weeksAgo: 7, weekdays: [3, 4, 5]},
  {tag: 'travel', everyWeeks: 17, weeksAgo: 11, weekdays: [3, 4, 5, 6]},
  {tag: 'businessTrip', everyWeeks: 6, weeksAgo: 2, weekdays: [3, 4, 5]},
  {tag: 'fasting', everyWeeks: 5, weeksAgo: 3, weekdays: [1]},
];

const SLEEP_CHANGE_MIN: Record<Tag, number> = {
  nightShift: -85,
  businessTrip: -50,
  sickLeave: 55,
  travel: 15,
  fasting: 0,
};

export function tagOn(life: Life, day: number): Tag | undefined {
  if (life.traits.upsets === 'nightShifts') {
    return wrap(life.anchorDay - 2 - day, ROTA_DAYS) < SHIFTS_IN_A_ROW
      ? 'nightShift'
      : undefined;
  }
  if (life.traits.upsets !== 'trips') {
    return undefined;
  }
  const weekday = weekdayOn(day);
  const weeksAgo = Math.floor((life.anchorDay - day + weekday) / 7);
  return TRIPS.find(
    trip =>
      wrap(weeksAgo, trip.everyWeeks) === trip.weeksAgo &&
      trip.weekdays.includes(weekday),
  )?.tag;
}

export function isIll(life: Life, day: number): boolean {
  return tagOn(life, day) === 'sickLeave';
}

/** Whether a habit is forgotten on this day, as it never is in the week up to the anchor. */
export function lapses(
  life: Life,
  habit: string,
  day: number,
  probability: number,
): boolean {
  const daysAgo = life.anchorDay - day;
  return (
    (daysAgo < 0 || daysAgo > 7) &&
    life.dice(`!${habit}`, day).chance(probability)
  );
}

interface Coffee {
  name: string;
  hour: number;
  caffeineMg: number;
  sleepLostMin: number;
}

const COFFEES = [
  {name: 'Coffee', hour: 8.9, caffeineMg: 95, sleepLostMin: 0, chance: 1},
  {name: 'Tea', hour: 11, caffeineMg: 45, sleepLostMin: 8, chance: 0.55},
  {
    name: 'Flat white',
    hour: 16.4,
    caffeineMg: 130,
    sleepLostMin: 42,
    chance: 0.3,
  },
];

export function coffeesOn(life: Life, day: number): Coffee[] {
  const dice = life.dice('coffee', day);
  return COFFEES.filter(cup => dice.chance(cup.chance)).map(cup => ({
    ...cup,
    hour: dice.around(cup.hour, 0.2),
  }));
}

export function drinksOn(life: Life, day: number): number {
  const tag = tagOn(life, day);
  if (
    life.traits.stage === 'pregnant' ||
    (tag && tag !== 'travel' && tag !== 'businessTrip')
  ) {
    return 0;
  }
  const dice = life.dice('drinks', day);
  return dice.chance(isWeekend(day + 1) ? 0.55 : 0.16)
    ? dice.pick([1, 1, 2, 2, 3])
    : 0;
}

/** How bad the sweats are in the night that ends on this day, from 0 to 3. */
export function sweatsOn(life: Life, day: number): number {
  if (life.traits.stage !== 'menopause') {
    return 0;
  }
  const dice = life.dice('sweats', day);
  return dice.chance(0.35 + 0.2 * drift(life, 'flushes', day, 30))
    ? dice.pick([1, 1, 2, 2, 3])
    : 0;
}

/** The time in bed that ends on this day. */
export const nightOf = remembered((life, day): TimeSpan => {
  const dice = life.dice('night', day);
  const tag = tagOn(life, day - 1);
  const lostMin = coffeesOn(life, day - 1).reduce(
    (total, cup) => total + cup.sleepLostMin,
    0,
  );
  const lieIn = isWeekend(day) ? 1 : 0;
  const lengthMin =
    dice.around(life.traits.inBedMin, 22) +
    28 * lieIn -
    7 * season(day) -
    lostMin +
    (tag ? SLEEP_CHANGE_MIN[tag] : 0);
  const upMinute =
    tag === 'nightShift'
      ? 8 * 60 + Math.min(lengthMin, 430)
      : 6.8 * 60 + 60 * lieIn;
  const end = life.at(day, dice.around(upMinute, 11));
  return {start: end - Math.round(lengthMin) * MINUTE_MS, end};
});

/** A usual hour of the day, pushed back when the person got up late. */
export function awakeAt(life: Life, day: number, hour: number): Instant {
  const afterRisingMin = Math.round(8 + Math.max(0, hour - 7) * 30);
  return Math.max(
    life.at(day, hour * 60),
    nightOf(life, day).end + afterRisingMin * MINUTE_MS,
  );
}

export function napsOn(life: Life, day: number): TimeSpan[] {
  const dice = life.dice('nap', day);
  const beforeShift =
    tagOn(life, day) === 'nightShift' && tagOn(life, day - 1) !== 'nightShift';
  const dozes =
    life.traits.upsets === 'trips' &&
    (isIll(life, day) || (isWeekend(day) && dice.chance(0.2)));
  if (!beforeShift && !dozes) {
    return [];
  }
  const start = life.at(day, dice.around(14.6 * 60, 8));
  return [{start, end: start + dice.whole(20, 45) * MINUTE_MS}];
}
