import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {FLOW, INTENSITY, SLEEP_STATE} from '../../src/models/categories';
import {SOURCE_KINDS} from '../../src/models/sample';
import {days, hour, sample, STEPS, storeWith, WATER} from './fixtures';

const phone = {source: 'Phone', sourceKind: 'phone'};

describe('totals', () => {
  it.each([
    [
      'the watch beats the phone',
      [
        [9, 10, 4000],
        [9, 10, 3800, phone],
      ],
      [4000],
    ],
    [
      'the phone fills what is left',
      [
        [9, 10, 4000],
        [9, 11, 1000, phone],
      ],
      [4500],
    ],
    [
      'a repeat counts once',
      [
        [9, 10, 70],
        [9, 10, 5],
        [9, 10, 70],
      ],
      [75],
    ],
    [
      'one source adds up',
      [
        [9, 11, 100],
        [10, 12, 50],
      ],
      [150],
    ],
    ['midnight splits a sample', [[23, 27, 400]], [100, 300]],
    [
      'a covered instant is dropped',
      [
        [9, 10, 9],
        [9.5, 9.5, 5, phone],
        [10, 10, 2, phone],
      ],
      [11],
    ],
  ])('%s', async (_, rows, expected) => {
    const store = await storeWith(rows.map(row => sample('steps', ...row)));
    expect(await store.totals(STEPS)).toEqual(expected);
  });

  it('adds every drink', async () => {
    const store = await storeWith([
      sample('water', 9, 10, 250),
      sample('water', 9, 10, 250),
      sample('water', 9, 10, 300, phone),
    ]);
    expect(await store.totals(WATER)).toEqual([800]);
  });

  it('equals an hour-by-hour count of the best source', async () => {
    const row = fc.record({
      from: fc.nat(60),
      hours: fc.integer({min: 1, max: 9}),
      value: fc.nat(999),
      rank: fc.nat(3),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(row, {selector: r => r.value}),
        async rows => {
          let expected = 0;
          for (let at = 0; at < 72; at++) {
            const here = rows.filter(
              r => r.from <= at && at < r.from + r.hours,
            );
            const best = Math.min(...here.map(r => r.rank));
            here.forEach(
              r => (expected += r.rank === best ? r.value / r.hours : 0),
            );
          }
          const store = await storeWith(
            rows.map(r =>
              sample('steps', r.from, r.from + r.hours, r.value, {
                sourceKind: SOURCE_KINDS[r.rank],
              }),
            ),
          );
          expect(
            (await store.totals(STEPS)).reduce((a, b) => a + b, 0),
          ).toBeCloseTo(expected);
        },
      ),
    );
  });
});

describe('platform forms', () => {
  it.each([
    [
      'bodyFat',
      24,
      'HKQuantityTypeIdentifierBodyFatPercentage',
      0.24,
      'BodyFat',
      24,
    ],
    ['height', 180, 'HKQuantityTypeIdentifierHeight', 180, 'Height', 1.8],
    [
      'sleep',
      SLEEP_STATE.deep,
      'HKCategoryTypeIdentifierSleepAnalysis',
      4,
      'SleepSession',
      5,
    ],
    [
      'menstrualFlow',
      FLOW.heavy,
      'HKCategoryTypeIdentifierMenstrualFlow',
      4,
      'MenstruationFlow',
      3,
    ],
  ])('%s', async (metric, value, ios, iosValue, android, androidValue) => {
    const store = await storeWith([sample(metric, 1, 2, value)]);
    expect((await store.rows(ios))[0].value).toBe(iosValue);
    store.set({platform: 'android'});
    expect((await store.rows(android))[0].value).toBe(androidValue);
  });

  it('gives a spread, unless the platform has none', async () => {
    const {bridge, set} = await storeWith([
      sample('hrv', 1, 1, 30),
      sample('hrv', 2, 2, 60),
    ]);
    expect(
      await bridge.aggregate(
        'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
        'ms',
        'spread',
        days(3),
      ),
    ).toEqual([{start: hour(0), value: 45, min: 30, max: 60}]);
    set({platform: 'android'});
    await expect(
      bridge.aggregate('HeartRateVariabilityRmssd', '', 'spread', days(3)),
    ).rejects.toMatchObject({code: 'failed'});
  });

  it('pages at 1,000 on Android', async () => {
    const {bridge, traffic} = await storeWith(
      Array.from({length: 1440}, (_, at) =>
        sample('heartRate', at / 32, at / 32 + 1, 70),
      ),
      {platform: 'android'},
    );
    const first = await bridge.readSamples('HeartRate', '', 0, hour(72), '');
    const second = await bridge.readSamples(
      'HeartRate',
      '',
      0,
      hour(72),
      first.nextPage,
    );
    expect([first.rows.length, second.rows.length, second.nextPage]).toEqual([
      1000,
      440,
      undefined,
    ]);
    expect(traffic).toMatchObject({calls: 2, rows: 1440});
  });

  it('keeps a route back until the user consents', async () => {
    const run = {
      id: 'w',
      sport: 'run',
      start: hour(8),
      end: hour(9),
      activeS: 1800,
      pauses: [{start: hour(8.5), end: hour(9)}],
      laps: [],
      route: 'present',
      source: 'Watch',
    };
    const {bridge} = await storeWith(
      {workouts: [run], routes: {w: [{lat: 1, lon: 2}]}},
      {platform: 'android', routeConsent: 'given'},
    );
    expect((await bridge.readWorkouts(0, hour(72), '')).rows).toMatchObject([
      {activity: 56, route: 'needsConsent', events: [{kind: 'pause'}]},
    ]);
    expect(await bridge.readFirstSamples(['ExerciseSession'])).toMatchObject([
      {start: hour(8)},
    ]);
    expect(await bridge.readRoute('w', false)).toEqual([]);
    expect(await bridge.readRoute('w', true)).toHaveLength(1);
    expect(await bridge.readRoute('w', false)).toHaveLength(1);
  });
});

describe('what is hidden', () => {
  it('hides what has not ended, except an ongoing pregnancy', async () => {
    const store = await storeWith([
      sample('headache', 71, 73, INTENSITY.mild),
      sample('pregnancy', 0, 5000, 0),
    ]);
    expect(await store.rows('HKCategoryTypeIdentifierHeadache')).toEqual([]);
    expect(await store.rows('HKCategoryTypeIdentifierPregnancy')).toHaveLength(
      1,
    );
  });

  it('keeps a denial secret on iOS and tells it on Android', async () => {
    const store = await storeWith([sample('steps', 1, 2, 9)], {
      denied: ['steps'],
    });
    expect(await store.bridge.getAccess([STEPS])).toMatchObject([
      {read: 'unknown'},
    ]);
    expect(await store.totals(STEPS)).toEqual([]);
    store.set({platform: 'android'});
    expect(
      await store.bridge.getAccess(['Steps', 'StepsCadence', 'Weight', STEPS]),
    ).toMatchObject(
      ['denied', 'denied', 'granted', 'unsupported'].map(read => ({read})),
    );
    await expect(store.totals('Steps')).rejects.toMatchObject({code: 'denied'});
  });

  it('limits history to 30 days', async () => {
    const {bridge} = await storeWith(
      [sample('steps', -700, -699, 9), sample('steps', 1, 2, 9)],
      {historyLimited: true},
    );
    expect(await bridge.getAccess([STEPS])).toMatchObject([
      {readableFrom: hour(72 - 720)},
    ]);
    expect(await bridge.readFirstSamples([STEPS, WATER])).toEqual([
      {type: STEPS, start: hour(1)},
    ]);
  });

  it.each([
    [{locked: true}, 'locked'],
    [{failing: true}, 'failed'],
    [{asked: false}, 'denied'],
    [{availability: 'outdated'}, 'unavailable'],
  ])('rejects under %o', async (conditions, code) => {
    const store = await storeWith([], conditions);
    await expect(store.totals(STEPS)).rejects.toMatchObject({code});
  });

  it('lifts a rate limit after its calls', async () => {
    const store = await storeWith([], {rateLimited: 1});
    await expect(store.totals(STEPS)).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect(await store.totals(STEPS)).toEqual([]);
  });
});
