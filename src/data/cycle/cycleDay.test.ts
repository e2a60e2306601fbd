import {describe, expect, it} from 'vitest';
import {phoneWith, sample} from '../../../test/support/phone';
import {
  FLOW,
  INTENSITY,
  MUCUS,
  OVULATION_RESULT,
  PREGNANCY_RESULT,
} from '../../models/categories';
import {journalEntries} from '../health/journal';
import {loadCycle} from './cycle';
import {loadCycleDay, saveCycleDay, savePastPeriod} from './cycleDay';
import {saveInterval} from './intervals';

const DATE = '2027-01-05';
const PREGNANCY = {id: 'p', kind: 'pregnancy', start: '2026-10-01'};

async function saveValues(core, values, date = DATE) {
  const day = await loadCycleDay(core, date);
  return saveCycleDay(core, {...day, values: {...day.values, ...values}});
}

const readSamples = async (core, metric) =>
  (await core.health.samples(metric, {start: 0, end: core.now() + 1})).samples;
const loadStarts = async core =>
  (await loadCycle(core)).cycles.map(({start}) => start);

describe.each(['ios', 'android'])('on %s', platform => {
  const openPhone = (options = {}) =>
    phoneWith({...options, conditions: {platform, ...options.conditions}});

  it.each([
    ['menstrualFlow', FLOW.heavy],
    ['spotting', 0],
    ['pregnancyBleeding', FLOW.light],
    ['cervicalMucus', MUCUS.eggWhite],
    ['ovulationTest', OVULATION_RESULT.high],
    ['pregnancyTest', PREGNANCY_RESULT.unclear],
    ['abdominalCramps', INTENSITY.moderate],
    ['moodChanges', INTENSITY.severe],
  ])('%s reads back after a restart', async (metric, value) => {
    const phone = await openPhone();
    await saveValues(phone.core, {[metric]: value});
    expect((await loadCycleDay(await phone.restart(), DATE)).values).toEqual({
      [metric]: value,
    });
  });

  it('a past period reads back after a restart', async () => {
    const phone = await openPhone();
    await savePastPeriod(phone.core, {from: '2026-12-01', to: '2026-12-04'});
    expect((await loadCycle(await phone.restart())).cycles).toEqual([
      {start: '2026-12-01', periodDays: 4},
    ]);
  });

  it('the user’s first day reads back after a restart', async () => {
    const phone = await openPhone();
    await savePastPeriod(phone.core, {from: '2027-01-04', to: DATE});
    await saveCycleDay(phone.core, {
      ...(await loadCycleDay(phone.core, DATE)),
      isStart: true,
    });
    expect(await loadStarts(await phone.restart())).toEqual([DATE]);
  });

  it('flow goes to the health store, not the journal', async () => {
    const {core} = await openPhone();
    await saveValues(core, {menstrualFlow: FLOW.light});
    expect(await journalEntries(core.records)).toEqual([]);
  });

  it('flow is kept when the store refuses writes', async () => {
    const phone = await openPhone({conditions: {writesDenied: true}});
    await saveValues(phone.core, {menstrualFlow: FLOW.light});
    expect(await loadStarts(await phone.restart())).toEqual([DATE]);
  });

  it('a double tap saves once', async () => {
    const {core} = await openPhone();
    const form = {
      date: DATE,
      values: {headache: INTENSITY.mild},
      isStart: false,
    };
    await Promise.all([saveCycleDay(core, form), saveCycleDay(core, form)]);
    expect(await readSamples(core, 'headache')).toHaveLength(1);
  });

  it('clearing another app’s flow removes the period', async () => {
    const {core} = await openPhone({
      samples: [sample('menstrualFlow', FLOW.medium, `${DATE}T08:00`)],
    });
    await saveValues(core, {menstrualFlow: undefined});
    expect(await loadStarts(core)).toEqual([]);
  });

  it('undo restores the previous values', async () => {
    const {core} = await openPhone();
    const original = {menstrualFlow: FLOW.light, acne: INTENSITY.mild};
    await saveValues(core, original);
    const {undo} = await saveValues(core, {
      menstrualFlow: FLOW.heavy,
      acne: undefined,
      cervicalMucus: MUCUS.dry,
    });
    await undo();
    expect((await loadCycleDay(core, DATE)).values).toEqual(original);
  });

  it('spotting and cramps start no period', async () => {
    const samples = ['2026-01-05', '2026-02-02', '2026-03-02'].map(date =>
      sample('menstrualFlow', FLOW.medium, `${date}T08:00`),
    );
    const {core} = await openPhone({samples, now: '2026-03-20T18:00'});
    await saveValues(core, {spotting: 0}, '2026-03-16');
    await saveValues(core, {abdominalCramps: INTENSITY.mild}, '2026-03-20');
    expect(await loadCycle(core)).toMatchObject({
      cycleDay: 19,
      prediction: {date: '2026-03-30'},
    });
  });
});

describe('store formats', () => {
  it.each([
    ['ios', 'menstrualFlow'],
    ['android', 'menstrualPeriod'],
  ])(
    'on %s one %s sample can hold a whole period',
    async (platform, metric) => {
      const {core} = await phoneWith({
        conditions: {platform},
        samples: [
          sample(
            metric,
            FLOW.unspecified,
            '2026-12-30T08:00',
            '2027-01-03T00:00',
          ),
        ],
      });
      expect((await loadCycle(core)).cycles).toEqual([
        {start: '2026-12-30', periodDays: 4},
      ]);
    },
  );

  it('moves HealthKit’s cycle-start flag when an earlier day is added', async () => {
    const {core} = await phoneWith();
    await saveValues(core, {menstrualFlow: FLOW.medium});
    await saveValues(core, {menstrualFlow: FLOW.light}, '2027-01-04');
    expect(
      (await readSamples(core, 'menstrualFlow')).map(
        ({detail}) => detail.cycleStart,
      ),
    ).toEqual([true, false]);
  });
});

describe('after a save', () => {
  it.each([
    [PREGNANCY, 'pregnancyBleeding'],
    [{id: 'm', kind: 'menopause', start: '2026-01-01'}, 'menopauseBleeding'],
  ])('spotting in %j points to help', async (interval, expectedTopic) => {
    const {core} = await phoneWith();
    await saveInterval(core, interval);
    expect((await saveValues(core, {spotting: 0})).helpTopic).toBe(
      expectedTopic,
    );
  });

  it('bleeding at 55, four years after the last period, points to help', async () => {
    const {core} = await phoneWith({
      person: {birthDate: '1971-06-01'},
      samples: [sample('menstrualFlow', FLOW.light, '2023-01-01T08:00')],
    });
    expect(
      (await saveValues(core, {menstrualFlow: FLOW.light})).helpTopic,
    ).toBe('menopauseBleeding');
  });

  it('the period that dates a pregnancy does not point to help', async () => {
    const {core} = await phoneWith();
    await saveInterval(core, PREGNANCY);
    expect(
      (await saveValues(core, {menstrualFlow: FLOW.heavy}, PREGNANCY.start))
        .helpTopic,
    ).toBeUndefined();
  });

  it('backdated bleeding in an ended pregnancy does not point to help', async () => {
    const {core} = await phoneWith();
    await saveInterval(core, {...PREGNANCY, end: '2027-01-06'});
    expect(
      (await saveValues(core, {pregnancyBleeding: FLOW.heavy})).helpTopic,
    ).toBeUndefined();
  });

  it('a positive test offers pregnancy mode', async () => {
    const {core} = await phoneWith();
    expect(
      (await saveValues(core, {pregnancyTest: PREGNANCY_RESULT.positive}))
        .offersPregnancyMode,
    ).toBe(true);
  });

  it.each(['2027-01-06', '2026-12-20'])(
    'a positive test offers nothing when a pregnancy ended on %s',
    async end => {
      const {core} = await phoneWith();
      await saveInterval(core, {...PREGNANCY, end});
      expect(
        (await saveValues(core, {pregnancyTest: PREGNANCY_RESULT.positive}))
          .offersPregnancyMode,
      ).toBe(false);
    },
  );
});
