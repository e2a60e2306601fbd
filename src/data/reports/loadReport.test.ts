import {expect, test, vi} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {
  createDailySamples,
  findBrokenTexts,
  readReport,
} from '../../../test/support/reports';
import {REPORT_IDS} from '../../models/report';
import {FOCUS_PLAN} from '../focus/focusPlan';
import {Cancelled} from '../tasks';
import {loadTrends} from '../trends/loadTrends';
import {loadDetailedReport, loadReportPage} from './loadReport';
import {loadReportPreviews} from './previews';

async function openWithFocus(focus, options = {}) {
  const {core} = await phoneWith({persona: 'everyday', ...options});
  await core.records.put(FOCUS_PLAN, {
    focus,
    effort: 'steady',
    startedOn: '2027-01-01',
  });
  return core;
}

test.each([
  ['everyday', 'ios', '30d'],
  ['menopause', 'ios', '7d'],
  ['pregnant', 'android', '7d'],
  ['sparse', 'ios', 'all'],
  ['empty', 'android', '1y'],
])(
  'every report of %s on %s for %s has clean text and distinct ids',
  async (persona, platform, period) => {
    const {core} = await phoneWith({persona, conditions: {platform}});
    for (const id of REPORT_IDS) {
      const report = await readReport(core, id, period);
      expect(findBrokenTexts(report)).toEqual([]);
      expect(Object.keys(report.byId)).toHaveLength(report.sections.length);
      expect(new Set(report.series.map(series => series.id)).size).toBe(
        report.series.length,
      );
    }
  },
  30_000,
);

test.each([
  ['glucose', 'vitals', 'glucose'],
  ['heart', 'vitals', 'bloodPressure'],
  ['stress', 'heart', 'hrv'],
  ['sleep', 'heart', 'restingHeartRate'],
])('with the focus %s, %s opens on %s', async (focus, id, sectionId) => {
  expect(
    (await readReport(await openWithFocus(focus), id)).sections[0].id,
  ).toBe(sectionId);
});

test('a requested section leads whatever the focus', async () => {
  const request = {id: 'heart', period: '30d', leadSectionId: 'cardioFitness'};
  const {report} = await loadReportPage(await openWithFocus('stress'), request);
  expect(report.sections[0].id).toBe('cardioFitness');
});

test('trend cards follow the focus’s report order', async () => {
  const {cards} = await loadTrends(await openWithFocus('loseWeight'), '7d');
  expect(cards.map(({section}) => section.id)).toEqual([
    'weight',
    'steps',
    'cardioFitness',
    'sleep',
    'restingHeartRate',
    'respiratoryRate',
  ]);
});

test('an empty trend card knows whether an earlier period has records', async () => {
  const {core} = await phoneWith({
    samples: [sample('weight', 80, '2026-06-01T08:00')],
  });
  const {cards} = await loadTrends(core, '7d');
  expect(
    cards.filter(card => card.hasHistory).map(card => card.metric),
  ).toEqual(['weight']);
});

test('previews say why a report is empty', async () => {
  const {core} = await phoneWith({
    samples: [sample('weight', 80, '2026-06-01T08:00')],
    conditions: {platform: 'android', denied: ['sleep']},
  });
  const reasons = Object.fromEntries(
    (await loadReportPreviews(core)).map(({id, emptyReason}) => [
      id,
      emptyReason,
    ]),
  );
  expect(reasons).toMatchObject({
    sleep: 'denied',
    mobility: 'unsupported',
    body: 'noRecentData',
    heart: 'noData',
    medication: 'noData',
  });
});

test('a refused read on iOS yields no figure', async () => {
  const {core} = await phoneWith({
    persona: 'everyday',
    conditions: {denied: ['sleep']},
  });
  expect(await readReport(core, 'sleep')).toMatchObject({
    sections: [],
    states: [{isEmpty: true, state: {access: 'unknown'}}],
  });
});

test('five years of heart rate cross the bridge as daily rows', async () => {
  const {core, store} = await phoneWith({
    samples: createDailySamples('heartRate', Array(1826).fill(70)),
  });
  const readSamples = vi.spyOn(store.bridge, 'readSamples');
  await readReport(core, 'heart', 'all');
  expect(readSamples).not.toHaveBeenCalled();
});

test('reopening reads only the day that changed', async () => {
  const {core, store} = await phoneWith({
    samples: createDailySamples('restingHeartRate', Array(200).fill(60)),
  });
  await readReport(core, 'heart', 'all');
  store.add({samples: [sample('restingHeartRate', 80, '2026-10-10T10:00')]});
  await core.refresh();
  const aggregate = vi.spyOn(store.bridge, 'aggregate');
  await readReport(core, 'heart', 'all');
  expect(
    aggregate.mock.settledResults.flatMap(({value}) => value),
  ).toHaveLength(1);
});

test('with the store failing, the cached figures show with their age', async () => {
  const phone = await phoneWith({
    samples: createDailySamples('restingHeartRate', [58, 62], '2027-01-05'),
  });
  await readReport(phone.core, 'heart');
  phone.store.set({failing: true});
  const {byId, states} = await readReport(await phone.restart(), 'heart');
  expect(byId.restingHeartRate.figure).toBe('60 bpm');
  expect(states[0].state).toMatchObject({
    fault: 'failed',
    cachedAt: phone.core.now(),
  });
});

test('progress rises to 1 without moving back', async () => {
  const {core} = await phoneWith({
    samples: createDailySamples('steps', Array(800).fill(5000)),
  });
  const shares = [];
  await loadReportPage(
    core,
    {id: 'activity', period: 'all'},
    {
      onProgress: share => shares.push(share),
    },
  );
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares[0] < 0.2, shares.at(-1)]).toEqual([true, 1]);
});

test('a cancelled load rejects', async () => {
  const {core} = await phoneWith({
    samples: createDailySamples('steps', [5000]),
  });
  await expect(
    loadReportPage(
      core,
      {id: 'activity', period: '1y'},
      {signal: AbortSignal.abort()},
    ),
  ).rejects.toThrow(Cancelled);
});

test('a detailed report lists each blood pressure reading with its source', async () => {
  const origin = {source: 'Health', sourceKind: 'user'};
  const samples = [
    ['systolic', 121],
    ['diastolic', 79],
  ].map(([metric, value]) =>
    sample(metric, value, '2027-01-05T08:00', undefined, origin),
  );
  const {core} = await phoneWith({samples});
  const {records} = await loadDetailedReport(core, 'vitals', {
    from: '2027-01-01',
    to: '2027-01-07',
  });
  expect(records.map(({rows}) => rows)).toEqual([
    [[samples[0].start, 121, 79, 'Typed into Health']],
  ]);
});
