import {expect, test} from 'vitest';
import {phoneWith, sample, workout} from '../../../test/support/phone';
import {findBrokenTexts, flattenSection} from '../../../test/support/reports';
import {describeReadingRow} from '../../lib/reports/readingRows';
import {DATA_KINDS} from '../../models/catalogue';
import {SLEEP_STATE} from '../../models/categories';
import {loadDayReadings} from './dayReadings';

async function readDay(kind, date, options) {
  const {core} = await phoneWith(options);
  const day = await loadDayReadings(core, kind, date);
  return (
    day && {
      sections: day.sections.map(flattenSection),
      rows: day.rows.map(row => describeReadingRow(row, core.format)),
    }
  );
}

test.each([
  ['2027-01-01', false, true],
  ['2026-12-31', false, false],
  ['2026-12-31', true, true],
])('%s with premium %s is visible: %s', async (date, premium, isVisible) => {
  expect((await readDay('steps', date, {premium})) !== undefined).toBe(
    isVisible,
  );
});

test('a night lists its samples from before midnight, and not the next night’s', async () => {
  const samples = [
    sample('sleep', SLEEP_STATE.core, '2027-01-05T22:40', '2027-01-05T23:40'),
    sample('sleep', SLEEP_STATE.deep, '2027-01-05T23:40', '2027-01-06T06:10'),
    sample('sleep', SLEEP_STATE.core, '2027-01-06T23:00', '2027-01-07T06:00'),
  ];
  const {rows} = await readDay('sleep', '2027-01-06', {samples});
  expect(rows.map(({title}) => title)).toEqual([
    'Core, 1 h',
    'Deep, 6 h 30 min',
  ]);
});

test('blood pressure is listed as pairs with time and source', async () => {
  const samples = [
    sample('systolic', 121, '2027-01-06T08:00'),
    sample('diastolic', 79, '2027-01-06T08:00'),
  ];
  expect((await readDay('diastolic', '2027-01-06', {samples})).rows).toEqual([
    {title: '121/79 mmHg', subtitle: 'Watch', time: '08:00'},
  ]);
});

test('the day that the clocks go back has 25 hourly slots', async () => {
  const options = {
    now: '2026-10-26T12:00',
    samples: [sample('steps', 500, '2026-10-25T23:30')],
  };
  const [{chart}] = (await readDay('steps', '2026-10-25', options)).sections;
  expect(chart.readoutAt(24)).toMatchObject({
    x: 24,
    title: '23:00 to 00:00',
    text: '500 steps',
  });
});

test('on Android the day’s exercise lists its workouts', async () => {
  const options = {
    workouts: [workout('run', '2027-01-06T07:00', 30)],
    conditions: {platform: 'android'},
  };
  expect(
    (await readDay('exercise', '2027-01-06', options)).rows.map(
      ({title}) => title,
    ),
  ).toEqual(['Morning run']);
});

test('every kind’s day has clean text', async () => {
  const {core} = await phoneWith({persona: 'everyday'});
  for (const kind of DATA_KINDS) {
    const {sections, rows} = await loadDayReadings(core, kind, '2027-01-05');
    const summary = rows
      .slice(0, 5)
      .flatMap(row => Object.values(describeReadingRow(row, core.format)))
      .join(' ');
    expect(findBrokenTexts({sections, summary}), kind).toEqual([]);
  }
}, 30_000);

test('a day with several blood pressure readings leads with their average', async () => {
  const {core} = await phoneWith({
    samples: [
      sample('systolic', 124, '2027-01-06T07:00'),
      sample('diastolic', 80, '2027-01-06T07:00'),
      sample('systolic', 118, '2027-01-06T21:00'),
      sample('diastolic', 74, '2027-01-06T21:00'),
    ],
  });
  const {sections} = await loadDayReadings(core, 'systolic', '2027-01-06');
  expect(sections[0].headline.figure.value).toBe('121/77');
});
