import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {calendarIn, createCalendar} from './calendar';
import {addDays, addMonths, fullYearsBetween, weekdayOf} from './dates';
import {oneDay, periodOf} from './ranges';
import {sortIntoDays} from './sortIntoDays';
import {withZone} from './zoneHistory';

const HOUR_MS = 3_600_000;
const ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const zoneArbitrary = fc.constantFrom(...ZONES);
const instantArbitrary = fc.integer({
  min: Date.UTC(2015, 0, 1),
  max: Date.UTC(2030, 0, 1),
});

function getDayLengthHours(calendar, date) {
  const {start, end} = calendar.spanOf(oneDay(date));
  return (end - start) / HOUR_MS;
}

function formatDateWithIntl(instant, timeZone) {
  return new Date(instant).toLocaleDateString('sv-SE', {timeZone});
}

describe('one time zone', () => {
  test.each([
    ['Europe/Berlin', '2026-03-29', 23],
    ['Europe/Berlin', '2026-10-25', 25],
    ['Australia/Lord_Howe', '2026-10-04', 23.5],
    ['America/Santiago', '2026-09-06', 23],
  ])('in %s, %s lasts %d hours', (zone, date, expectedHours) => {
    expect(getDayLengthHours(calendarIn(zone), date)).toBe(expectedHours);
  });

  test('a skipped clock time resolves to the instant after the transition', () => {
    expect(calendarIn('Europe/Berlin').instantAt('2026-03-29', 150)).toBe(
      Date.parse('2026-03-29T03:30+02:00'),
    );
  });

  test('a repeated clock time resolves to its first occurrence', () => {
    expect(calendarIn('Europe/Berlin').instantAt('2026-10-25', 150)).toBe(
      Date.parse('2026-10-25T02:30+02:00'),
    );
  });

  test('the date of any instant equals the date from Intl', () => {
    fc.assert(
      fc.property(zoneArbitrary, instantArbitrary, (zone, instant) => {
        expect(calendarIn(zone).dateOf(instant)).toBe(
          formatDateWithIntl(instant, zone),
        );
      }),
    );
  });

  test('sortIntoDays assigns every item to its date from Intl', () => {
    const offsetsArbitrary = fc.array(fc.nat(120 * HOUR_MS));
    fc.assert(
      fc.property(
        zoneArbitrary,
        instantArbitrary,
        offsetsArbitrary,
        (zone, firstInstant, offsets) => {
          const items = offsets
            .sort((a, b) => a - b)
            .map(offset => ({start: firstInstant + offset}));
          const dates = [...sortIntoDays(items, calendarIn(zone))].flatMap(
            ([date, dayItems]) => dayItems.map(() => date),
          );
          expect(dates).toEqual(
            items.map(({start}) => formatDateWithIntl(start, zone)),
          );
        },
      ),
    );
  });
});

describe('a change of time zone', () => {
  function createCalendarAfterFlight(origin, destination, arrival) {
    const history = [{zone: origin, from: '2010-01-01'}];
    return createCalendar(withZone(history, destination, arrival), 1);
  }

  test('a flight from Berlin to New York extends that day by six hours', () => {
    const calendar = createCalendarAfterFlight(
      'Europe/Berlin',
      'America/New_York',
      Date.parse('2026-06-02T14:00-04:00'),
    );
    expect(getDayLengthHours(calendar, '2026-06-02')).toBe(30);
  });

  test('the boundaries of a day that ended in both zones do not move', () => {
    fc.assert(
      fc.property(
        zoneArbitrary,
        zoneArbitrary,
        instantArbitrary,
        (origin, destination, arrival) => {
          const [earlierDate] = [origin, destination]
            .map(zone => formatDateWithIntl(arrival, zone))
            .sort();
          const endedDay = oneDay(addDays(earlierDate, -1));
          expect(
            createCalendarAfterFlight(origin, destination, arrival).spanOf(
              endedDay,
            ),
          ).toEqual(calendarIn(origin).spanOf(endedDay));
        },
      ),
    );
  });

  test('day boundaries stay in ascending order across the date line', () => {
    const boundaries = createCalendarAfterFlight(
      'Pacific/Pago_Pago',
      'Pacific/Kiritimati',
      Date.parse('2026-06-02T20:00-11:00'),
    ).boundariesOf({from: '2026-06-01', to: '2026-06-05'});
    expect(boundaries).toEqual([...boundaries].sort((a, b) => a - b));
  });
});

describe('date arithmetic', () => {
  test('addMonths clamps to the last day of a shorter month', () => {
    expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
  });

  test.each([
    ['2027-03-13', 36],
    ['2027-03-14', 37],
  ])('the age on %s for a birth on 1990-03-14 is %d', (date, expectedAge) => {
    expect(fullYearsBetween('1990-03-14', date)).toBe(expectedAge);
  });

  test('weekdayOf handles dates before 1970', () => {
    expect(weekdayOf('1969-07-20')).toBe(0);
  });

  test.each([
    [1, {from: '2026-12-28', to: '2027-01-03'}],
    [0, {from: '2026-12-27', to: '2027-01-02'}],
  ])('a week starting on weekday %d spans New Year', (weekStart, expected) => {
    expect(periodOf('2027-01-02', 'week', weekStart)).toEqual(expected);
  });
});
