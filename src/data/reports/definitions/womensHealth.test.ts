import {describe, expect, test} from 'vitest';
import {at, phoneWith, sample} from '../../../../test/support/phone';
import {
  createDailySamples,
  readReport,
  readSections,
} from '../../../../test/support/reports';
import {addDays} from '../../../lib/calendar/dates';
import {FLOW, INTENSITY} from '../../../models/categories';
import {FEEDS} from '../../lactation/lactation';

const PREGNANCY = {id: 'stage', kind: 'pregnancy', start: '2026-10-01'};

describe('cycle', () => {
  const starts = ['2026-10-02', '2026-10-30', '2026-11-29', '2026-12-26'];
  const periods = starts.flatMap(start =>
    createDailySamples(
      'menstrualFlow',
      Array(4).fill(FLOW.medium),
      addDays(start, 3),
    ),
  );

  test('a week without a period leads with the cycle day', async () => {
    expect(
      (await readSections('cycle', {samples: periods})).cycles.figure,
    ).toBe('Day 13');
  });

  test('lengths of 28, 30 and 27 days have a median of 28 and vary by 3', async () => {
    const {cycles} = await readSections('cycle', {
      samples: periods,
      period: '6m',
    });
    expect(cycles).toMatchObject({
      figure: '28 days',
      stats: {Variation: '3 days', 'Period length': '4 days'},
    });
  });

  test('symptoms are counted by cycle day', async () => {
    const cramps = starts
      .slice(0, 3)
      .map(start =>
        sample('abdominalCramps', INTENSITY.mild, `${addDays(start, 1)}T10:00`),
      );
    const {cycleSymptoms} = await readSections('cycle', {
      samples: [...periods, ...cramps],
      period: '6m',
    });
    expect(cycleSymptoms.chart.readoutAt(2).text).toBe(
      'Abdominal cramps: 3 cycles',
    );
  });

  test('a pregnancy leads the report', async () => {
    const [lead] = Object.values(
      await readSections('cycle', {interval: PREGNANCY}),
    );
    expect(lead.summary).toBe('Pregnancy 14 weeks');
  });

  test('feeds are counted by day', async () => {
    const {core} = await phoneWith();
    const feeds = ['06T06:00', '06T09:00'].map(time => ({
      id: time,
      kind: 'breast',
      side: 'left',
      durationMin: 15,
      start: at(`2027-01-${time}`),
    }));
    await core.records.put(FEEDS, ...feeds);
    expect((await readReport(core, 'cycle')).byId.feeds).toMatchObject({
      figure: '2',
      stats: {'Nursing in all': '30 min'},
    });
  });

  test('all time reaches back to a life stage that only the app holds', async () => {
    const interval = {
      id: 'stage',
      kind: 'lactation',
      start: '2026-03-01',
      end: '2026-09-01',
    };
    expect(
      (await readSections('cycle', {interval, period: 'all'})).intervals
        .summary,
    ).toBe('Lactation');
  });
});

describe('menopause', () => {
  test('headaches and periods alone leave the report empty', async () => {
    const samples = [
      ...createDailySamples('headache', [INTENSITY.mild]),
      ...createDailySamples('menstrualFlow', [FLOW.light]),
    ];
    expect(await readSections('menopause', {samples})).toEqual({});
  });

  test('each hot flash of a day counts, unless logged as not present', async () => {
    const samples = [
      INTENSITY.mild,
      INTENSITY.severe,
      INTENSITY.notPresent,
    ].map((value, hour) =>
      sample('hotFlashes', value, `2027-01-06T1${hour}:00`),
    );
    expect((await readSections('menopause', {samples})).hotFlashes.figure).toBe(
      '2',
    );
  });

  test('spotting after menopause says to have it checked', async () => {
    const interval = {id: 'stage', kind: 'menopause', start: '2025-01-01'};
    const {bleeding} = await readSections('menopause', {
      samples: createDailySamples('spotting', [0]),
      interval,
    });
    expect(bleeding.text).toContain('Have this checked by a clinician');
  });
});
