import {describe, expect, it} from 'vitest';
import {calendarIn} from '../../src/lib/calendar/calendar';
import {addDays} from '../../src/lib/calendar/dates';
import {datesIn, daysEnding, oneDay} from '../../src/lib/calendar/ranges';
import {totalMinutes, touchesSpan} from '../../src/lib/calendar/spans';
import {mean, median, sum} from '../../src/lib/stats';
import {DATA_KINDS, METRIC_IDS} from '../../src/models/catalogue';
import {SLEEP_STATE} from '../../src/models/categories';
import {DAY_MS} from '../../src/models/time';
import {createPersona, PERSONA_IDS} from '.';

const zone = 'America/New_York';
// The clocks went forward two days before.
const anchor = '2027-03-16';
const calendar = calendarIn(zone);
const open = (id, seed = 1) => createPersona(id, {zone, anchor, seed});
const lastDays = count => calendar.spanOf(daysEnding(anchor, count));
const on = date => calendar.spanOf(oneDay(date));
const values = samples => samples.map(sample => sample.value);
const everything = (persona, span) =>
  METRIC_IDS.flatMap(metric => persona.samples(metric, span));

function asleepMinutes(persona, date) {
  const bed = persona
    .samples('sleep', on(date))
    .find(sample => sample.value === SLEEP_STATE.inBed);
  return totalMinutes(
    persona
      .samples('sleep', bed)
      .filter(sample => sample.value >= SLEEP_STATE.core),
  );
}

function nextDayEffect(happened, outcome) {
  const dates = datesIn(daysEnding(anchor, 300));
  const after = wanted =>
    mean(
      dates
        .filter(date => happened(date) === wanted)
        .map(date => outcome(addDays(date, 1)))
        .filter(Boolean),
    );
  return after(true) - after(false);
}

describe.each(PERSONA_IDS)('%s', id => {
  it('gives the same ordered samples whatever span is asked for', () => {
    const week = everything(open(id), lastDays(5));
    expect(new Set(week.map(sample => sample.id)).size).toBe(week.length);
    expect(
      week.filter(
        ({metric, start, end, value}, index) =>
          !Number.isFinite(value) ||
          !Number.isInteger(start) ||
          end < start ||
          (week[index - 1]?.metric === metric && week[index - 1].start > start),
      ),
    ).toEqual([]);
    for (const date of datesIn(daysEnding(addDays(anchor, -1), 3))) {
      expect(JSON.stringify(everything(open(id), on(date)))).toBe(
        JSON.stringify(week.filter(sample => touchesSpan(sample, on(date)))),
      );
    }
  });

  it('has nothing before the first start of each metric', () => {
    const persona = open(id);
    for (const metric of METRIC_IDS) {
      const end = persona.firstStart(metric) ?? on(anchor).start;
      expect(persona.samples(metric, {start: -Infinity, end})).toEqual([]);
    }
  });
});

it('lives other days with another seed', () => {
  expect(values(open('everyday', 2).samples('steps', on(anchor)))).not.toEqual(
    values(open('everyday').samples('steps', on(anchor))),
  );
});

it('gives everyday ordinary totals, and a little too little sleep', () => {
  const persona = open('everyday');
  const dates = datesIn(daysEnding(anchor, 28));
  const usual = metric =>
    median(
      dates.map(date =>
        sum(
          values(
            persona
              .samples(metric, on(date))
              .filter(sample => sample.source !== 'Phone'),
          ),
        ),
      ),
    );
  for (const [figure, low, high] of [
    [usual('steps'), 6000, 10_000],
    [usual('activeEnergy'), 300, 600],
    [usual('dietaryEnergy'), 1700, 2400],
    [usual('water'), 1400, 2400],
    [median(dates.map(date => asleepMinutes(persona, date))), 380, 420],
  ]) {
    expect(figure).toBeGreaterThan(low);
    expect(figure).toBeLessThan(high);
  }
});

it('plants effects for the insights to find', () => {
  const everyday = open('everyday');
  const worker = open('shift-worker');
  const total = (metric, date) =>
    sum(values(everyday.samples(metric, on(date))));
  expect(
    nextDayEffect(
      date => total('caffeine', date) > 200,
      date => asleepMinutes(everyday, date),
    ),
  ).toBeLessThan(-25);
  expect(
    nextDayEffect(
      date => total('alcohol', date) > 0,
      date => total('restingHeartRate', date),
    ),
  ).toBeGreaterThan(3);
  expect(
    nextDayEffect(
      date => worker.tags(oneDay(date)).length > 0,
      date => asleepMinutes(worker, date),
    ),
  ).toBeLessThan(-60);
});

it('is 22 weeks pregnant at the anchor, with no period since', () => {
  const persona = open('pregnant');
  const [pregnancy] = persona.samples('pregnancy', on(anchor));
  expect(Math.floor((on(anchor).start - pregnancy.start) / DAY_MS / 7)).toBe(
    22,
  );
  expect(persona.samples('menstrualFlow', lastDays(150))).toEqual([]);
  expect(
    persona.samples('menstrualPeriod', lastDays(426)).length,
  ).toBeGreaterThan(8);
});

it('keeps sparse to a phone and empty to nothing', () => {
  const kindsOf = persona =>
    DATA_KINDS.filter(kind => persona.firstStart(kind) !== undefined);
  expect(kindsOf(open('empty'))).toEqual([]);
  expect(kindsOf(open('sparse'))).toEqual(['steps', 'distance', 'sleep']);
  expect(asleepMinutes(open('sparse'), anchor)).toBe(0);
});

it("holds about 5 million samples in a decade that ends in everyday's days", () => {
  const decade = open('decade');
  const counts = Array.from(
    {length: 63},
    (_, index) => everything(decade, on(addDays(anchor, -58 * index))).length,
  );
  expect((mean(counts) * 3653) / 1e6).toBeCloseTo(5, 0);
  expect(decade.workouts(lastDays(3653)).length / 3000).toBeCloseTo(1, 1);
  expect(JSON.stringify(everything(decade, lastDays(7)))).toBe(
    JSON.stringify(everything(open('everyday'), lastDays(7))),
  );
});
