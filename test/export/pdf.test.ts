import {beforeAll, describe, expect, test} from 'vitest';
import {renderPdf} from '../../dev/node/renderFile';
import {CONDITIONS} from '../../src/data/diagnoses/diagnoses';
import {SLEEP_STATE} from '../../src/models/categories';
import {REPORT_IDS} from '../../src/models/report';
import {extractPdfPages} from '../support/pdf';
import {sample, workout} from '../support/phone';
import {
  addTags,
  buildContent,
  buildPageTexts,
  openPremiumPhone,
  SPECIAL_TEXTS,
} from './support';

const STEPS = [sample('steps', 6000, '2027-01-05T09:00', '2027-01-05T10:00')];

function createPressure(time: string, systolic: number, diastolic: number) {
  const typed = {source: 'Health', sourceKind: 'user'} as const;
  return [
    sample('systolic', systolic, time, time, typed),
    sample('diastolic', diastolic, time, time, typed),
  ];
}

const PRESSURES = [
  ...createPressure('2026-12-01T08:00', 110, 70),
  ...createPressure('2026-12-01T20:00', 130, 90),
  ...createPressure('2026-12-02T08:00', 140, 84),
];

async function buildText(phoneOptions, exportOptions = {}) {
  return (
    await buildPageTexts(await openPremiumPhone(phoneOptions), exportOptions)
  ).join(' ');
}

describe('a PDF rendered by Chromium', () => {
  const tags = [...SPECIAL_TEXTS, 'الصلاة'];
  let pages: string[];

  beforeAll(async () => {
    const phone = await openPremiumPhone({samples: STEPS, region: 'US'});
    await addTags(phone, tags);
    const content = await buildContent(phone, {
      reportIds: ['activity', 'sleep'],
    });
    pages = await extractPdfPages(await renderPdf(content));
  }, 60_000);

  test('has searchable user text of any script', () => {
    expect(tags.filter(tag => !pages.join(' ').includes(tag))).toEqual([]);
  });

  test('has exactly one page for each laid-out Letter page', () => {
    expect(pages.map(page => page.match(/Page \d+ of \d+/g))).toEqual(
      pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
    );
  });
});

test('a single report has no cover', async () => {
  expect(await buildText({samples: STEPS})).not.toContain('Contents');
});

test('the name and birth date repeat on every page', async () => {
  const person = {name: ' Zoë  Okafor ', birthDate: '1980-05-04', note: ''};
  const pages = await buildPageTexts(await openPremiumPhone(), {
    reportIds: ['sleep', 'heart'],
    person,
  });
  expect(
    pages.map(page => page.includes('Zoë Okafor, born 4 May 1980')),
  ).toEqual([true, true, true]);
});

test('a note too long for the cover moves whole to the first report', async () => {
  const lines = Array.from({length: 30}, (_, index) => `Question ${index}.`);
  const person = {name: '', note: lines.join('\n')};
  const [cover, second] = await buildPageTexts(await openPremiumPhone(), {
    reportIds: REPORT_IDS,
    person,
  });
  expect(cover).not.toContain('Question');
  expect(second).toContain(lines.join(' '));
});

test('an empty period says so', async () => {
  expect(await buildText({})).toContain('Nothing was recorded in this period.');
});

test('a store that cannot be read is not reported as an empty period', async () => {
  const text = await buildText(
    {samples: STEPS, conditions: {locked: true}},
    {reportIds: ['activity', 'sleep']},
  );
  expect(text).toContain('Could not be read when this file was made: Steps');
  expect(text).not.toMatch(/Nothing (was )?recorded/);
});

test('a report states when it was made and its time zone', async () => {
  expect(await buildText({samples: STEPS})).toContain(
    'Made on 7 Jan 2027, 18:00 Time zone Europe/Berlin',
  );
});

test('sources are listed as measured or typed', async () => {
  const samples = [
    ...PRESSURES,
    sample('temperature', 36.6, '2026-12-02T08:00'),
  ];
  expect(
    await buildText({samples}, {reportIds: ['vitals'], period: '3m'}),
  ).toContain(
    'Sources, measured Watch: Temperature Sources, typed in Health: Blood pressure',
  );
});

test('a phone that records only time in bed is not a source of sleep', async () => {
  const night = ['2027-01-04T23:00', '2027-01-05T07:00'];
  const samples = [
    sample('sleep', SLEEP_STATE.inBed, ...night, {source: 'Phone'}),
    sample('sleep', SLEEP_STATE.deep, ...night),
  ];
  expect(await buildText({samples}, {reportIds: ['sleep']})).toContain(
    'Phone: Time in bed Watch: Sleep ',
  );
});

test('a logged fatigue symptom is not a source of the Workouts report', async () => {
  const text = await buildText(
    {
      workouts: [workout('run', '2027-01-05T08:00', 30)],
      samples: [
        sample('fatigue', 2, '2027-01-05T12:00', undefined, {source: 'Diary'}),
      ],
    },
    {reportIds: ['workouts']},
  );
  expect(text).not.toContain('Diary');
});

test("a day's heart rate is a range, not a mean that a workout would skew", async () => {
  const samples = [55, 150, 152, 160].map((bpm, index) =>
    sample('heartRate', bpm, `2027-01-05T08:0${index}`),
  );
  expect(await buildText({samples}, {reportIds: ['heart']})).toContain(
    'Heart rate range (bpm) Tue 5 Jan 55–160',
  );
});

test('Vitals lists each blood pressure reading of 3 months', async () => {
  const text = await buildText(
    {samples: PRESSURES},
    {reportIds: ['vitals'], period: '3m'},
  );
  expect(text.match(/\w+ \d Dec, \d\d:\d\d \d+ \d+/g)).toEqual([
    'Tue 1 Dec, 08:00 110 70',
    'Tue 1 Dec, 20:00 130 90',
    'Wed 2 Dec, 08:00 140 84',
  ]);
});

test.each([
  ['6m', '30 Nov to 6 Dec'],
  ['1y', 'Dec 2026'],
])(
  'Vitals for %s sums readings up with their extremes',
  async (period, rowLabel) => {
    // The day means are 120/80 and 140/84.
    expect(
      await buildText({samples: PRESSURES}, {reportIds: ['vitals'], period}),
    ).toContain(`${rowLabel} 130 (110–140) 82 (70–90)`);
  },
);

test('a month of workouts is summed, not averaged', async () => {
  const workouts = [
    workout('run', '2026-12-01T08:00', 30),
    workout('run', '2026-12-09T08:00', 50),
  ];
  expect(
    await buildText({workouts}, {reportIds: ['workouts'], period: '1y'}),
  ).toContain('Dec 2026 1 h 20 2');
});

test('each diagnosis is marked with its origin', async () => {
  const phone = await openPremiumPhone({persona: 'everyday'});
  await phone.core.records.put(CONDITIONS, {
    id: 'a',
    name: 'Migraine',
    status: 'active',
    recordedDate: '2027-01-02',
  });
  const [page] = await buildPageTexts(phone, {subject: 'diagnoses'});
  expect(page).toMatch(
    /Migraine .*Self-reported in Daykeel Asthma .*Clinical record from/,
  );
});

test.each(['glucose', 'menopause', 'sparse'])(
  'no page for %s shows an invalid figure or an ISO date',
  async persona => {
    const {pages} = await buildContent(await openPremiumPhone({persona}), {
      reportIds: REPORT_IDS,
    });
    expect(pages.join('')).not.toMatch(
      /NaN|undefined|Infinity|\{\{|\d{4}-\d\d-\d\d/,
    );
  },
);
