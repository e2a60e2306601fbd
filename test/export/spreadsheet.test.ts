import {expect, test} from 'vitest';
import {sample} from '../support/phone';
import {readRows, readWorkbook} from '../support/workbook';
import {addTags, buildContent, openPremiumPhone} from './support';

const createSteps = (date: string, count: number) =>
  sample('steps', count, `${date}T09:00`, `${date}T10:00`);
const STEPS = [
  createSteps('2027-01-02', 6000),
  createSteps('2027-01-04', 9000),
  createSteps('2027-01-07', 300),
];

async function buildWorkbook(phone, options = {}) {
  return readWorkbook(
    (await buildContent(phone, {...options, format: 'xlsx'})).data,
  );
}

test('a report sheet has a real date and number for each recorded day', async () => {
  const workbook = await buildWorkbook(
    await openPremiumPhone({samples: STEPS}),
  );
  expect(readRows(workbook, 'Activity')).toEqual([
    ['Date', 'Steps'],
    [new Date('2027-01-02'), 6000],
    [new Date('2027-01-04'), 9000],
    [new Date('2027-01-07'), 300],
  ]);
});

test('the summary averages neither today nor unrecorded days', async () => {
  const workbook = await buildWorkbook(
    await openPremiumPhone({samples: STEPS}),
  );
  expect(readRows(workbook, 'Summary')).toEqual([
    [
      'Report',
      'Measure',
      'Days averaged',
      'Average',
      'Lowest day',
      'Highest day',
      'Total',
    ],
    ['Activity', 'Steps', 2, 7500, 6000, 9000, 15_300],
  ]);
});

test('values are in the display unit that the heading names', async () => {
  const phone = await openPremiumPhone({
    region: 'US',
    samples: [sample('weight', 74.84274105, '2027-01-05T07:00')],
  });
  const [headers, row] = readRows(
    await buildWorkbook(phone, {reportIds: ['body']}),
    'Body Measurements',
  );
  expect([headers[1], row[1]]).toEqual(['Weight (lb)', 165]);
});

test('a reading has its local date and time', async () => {
  const samples = [
    sample('systolic', 120, '2026-07-01T08:30'),
    sample('diastolic', 80, '2026-07-01T08:30'),
  ];
  const workbook = await buildWorkbook(await openPremiumPhone({samples}), {
    reportIds: ['vitals'],
    period: '1y',
  });
  expect(readRows(workbook, 'Blood pressure readings')[1]).toEqual([
    new Date('2026-07-01T08:30Z'),
    120,
    80,
    'Watch',
  ]);
});

test('an empty report says so on its sheet', async () => {
  const workbook = await buildWorkbook(await openPremiumPhone());
  expect(readRows(workbook, 'Activity')[1]).toEqual([
    'Nothing was recorded in this period.',
  ]);
});

test('day tags for all time start with the first tag', async () => {
  const phone = await openPremiumPhone();
  await addTags(phone, ['=2+3', 'nightShift'], '2021-03-01');
  expect(
    readRows(
      await buildWorkbook(phone, {subject: 'tags', period: 'all'}),
      'Day tags',
    ).slice(1),
  ).toEqual([
    [new Date('2021-03-01'), '=2+3'],
    [new Date('2021-03-01'), 'Night shift'],
  ]);
});
