import {expect, test} from 'vitest';
import {at, NOW, phoneWith, sample} from '../../../../test/support/phone';
import {createDailySamples, readReport} from '../../../../test/support/reports';
import {INTENSITY} from '../../../models/categories';

const createPressure = (time, systolic, diastolic) => [
  sample('systolic', systolic, time),
  sample('diastolic', diastolic, time),
];

/** Each of `pressures` twice, five minutes apart, on successive days from 3 January. */
const createSessions = (hour, pressures, firstDay = 3) =>
  pressures.flatMap((pressure, index) =>
    ['00', '05'].flatMap(minute =>
      createPressure(
        `2027-01-0${firstDay + index}T${hour}:${minute}`,
        ...pressure,
      ),
    ),
  );
const MORNINGS = createSessions('07', [
  [124, 80],
  [128, 82],
  [126, 84],
]);
const EVENING_PRESSURES = [
  [120, 76],
  [118, 78],
  [122, 74],
];

async function readVitals(samples) {
  return (await readReport((await phoneWith({samples})).core, 'vitals')).byId;
}

test('mornings and evenings are averaged apart and together', async () => {
  const {bloodPressure} = await readVitals([
    ...MORNINGS,
    ...createSessions('20', EVENING_PRESSURES),
  ]);
  expect(bloodPressure).toMatchObject({
    figure: '123/79 mmHg',
    caption: 'Home average of 12 readings',
    stats: {Morning: '126/82', Evening: '120/76'},
  });
});

test('a reading after midnight belongs to the evening before', async () => {
  const {bloodPressure} = await readVitals([
    ...MORNINGS,
    ...createSessions('01', EVENING_PRESSURES, 4),
  ]);
  expect(bloodPressure.caption).toBe('Home average of 12 readings');
});

test('blood pressure has a usual range for each of its two figures', async () => {
  const offsets = Array.from({length: 28}, (_, index) => index);
  const {bloodPressure} = await readVitals([
    ...createDailySamples(
      'systolic',
      offsets.map(offset => 110 + offset),
    ),
    ...createDailySamples(
      'diastolic',
      offsets.map(offset => 60 + offset),
    ),
  ]);
  expect(bloodPressure.legend.slice(2, 4)).toEqual([
    'Usual 112 to 128 mmHg',
    'Usual 62 to 78 mmHg',
  ]);
});

test('mornings alone are no home average', async () => {
  expect((await readVitals(MORNINGS)).bloodPressure.caption).toBe(
    'Average of 6 readings',
  );
});

test.each([
  ['2027-01-07T17:00', true],
  ['2027-01-03T17:00', false],
])(
  '190/100 at %s shows the advice to measure again: %s',
  async (time, isShown) => {
    const {bloodPressure} = await readVitals(createPressure(time, 190, 100));
    expect(bloodPressure.text.includes('Measure again')).toBe(isShown);
  },
);

test('a few glucose readings are counted, not timed', async () => {
  const {glucoseRange} = await readVitals(
    createDailySamples('glucose', [3.6, 5.6, 6.7, 8.3, 10.5]),
  );
  expect(`${glucoseRange.figure} ${glucoseRange.caption}`).toBe(
    '3 of 5 readings in range',
  );
});

test('14 days of a sensor give time in range within a 30-day period', async () => {
  const quarterHourMs = 15 * 60_000;
  const samples = Array.from({length: 14 * 96}, (_, index) => {
    const start = at('2026-12-15T00:00') + index * quarterHourMs;
    return {
      ...sample('glucose', index % 4 === 0 ? 11 : 6, NOW),
      start,
      end: start,
    };
  });
  const {core} = await phoneWith({samples});
  expect(
    (await readReport(core, 'vitals', '30d')).byId.glucoseRange,
  ).toMatchObject({
    figure: '75%',
    aside: '15 to 28 Dec 2026',
    stats: {GMI: '6.4%'},
  });
});

test('several readings of one day give a lowest and a highest', async () => {
  const {glucose} = await readVitals([
    sample('glucose', 5.2, '2027-01-05T07:00'),
    sample('glucose', 7.1, '2027-01-05T14:00'),
  ]);
  expect(glucose.stats).toEqual({Lowest: '5.2 mmol/L', Highest: '7.1 mmol/L'});
});

test('a symptom logged as not present is no symptom day', async () => {
  const {symptoms} = await readVitals(
    createDailySamples('headache', [
      INTENSITY.mild,
      INTENSITY.notPresent,
      INTENSITY.severe,
    ]),
  );
  expect(symptoms.rows).toEqual([['Headache', '2', 'Severe']]);
});

test('mood is shown in words, with its days by kind', async () => {
  const {mood} = await readVitals(createDailySamples('mood', [1, 0.7, 0, 0.7]));
  expect(mood).toMatchObject({
    figure: 'Pleasant',
    breakdown: {Pleasant: '3 days', Neutral: '1 day', Unpleasant: '0 days'},
  });
});
