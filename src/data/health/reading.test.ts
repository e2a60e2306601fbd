import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {at, phoneWith, sample, workout} from '../../../test/support/phone';
import {datesIn, daysEnding, oneDay} from '../../lib/calendar/ranges';
import {averageIn} from '../../lib/health/series';
import {SLEEP_STATE} from '../../models/categories';

const WEEK = daysEnding('2027-01-07', 7);
const phoneSource = {source: 'Phone', sourceKind: 'phone'} as const;
const steps = (date, count) =>
  sample('steps', count, `${date}T09:00`, `${date}T10:00`);
const values = ({days}) =>
  Object.fromEntries([...days].map(([date, {value}]) => [date, value]));

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const open = (options = {}, conditions = {}) =>
    phoneWith({...options, conditions: {platform, ...conditions}});

  test('steps that a phone and a watch both counted count once', async () => {
    const {core} = await open({
      samples: [
        steps('2027-01-05', 4000),
        {...steps('2027-01-05', 3800), ...phoneSource},
      ],
    });
    expect(values(await core.health.days('steps', WEEK))).toEqual({
      '2027-01-05': 4000,
    });
  });

  test('unworn days are left out of an average', async () => {
    const {core} = await open({
      samples: [
        steps('2027-01-01', 6000),
        steps('2027-01-03', 9000),
        steps('2027-01-06', 12000),
      ],
    });
    expect(averageIn(await core.health.days('steps', WEEK), WEEK)).toEqual({
      value: 9000,
      dayCount: 3,
    });
  });

  test('every page of samples is read', async () => {
    const minutes = Array.from({length: 1440}, (_, minute) => {
      const start = at('2027-01-05T00:00') + minute * 60_000;
      return {
        ...sample('hrv', minute < 1000 ? 70 : 106, '2027-01-05T00:00'),
        start,
        end: start,
      };
    });
    const {core} = await open({samples: minutes});
    expect(
      (await core.health.days('hrv', WEEK)).days.get('2027-01-05'),
    ).toMatchObject({value: 81, min: 70, max: 106});
    expect(
      (await core.health.samples('hrv', core.calendar.spanOf(WEEK))).samples,
    ).toHaveLength(1440);
  });

  test('after a restart only the day that synced late is read again', async () => {
    const year = daysEnding('2027-01-07', 365);
    const phone = await open({
      samples: datesIn(year).map(date => steps(date, 8000)),
    });
    await phone.core.health.days('steps', year);
    phone.store.add({
      samples: [sample('steps', 500, '2026-07-01T15:00', '2026-07-01T15:10')],
    });
    const core = await phone.restart();
    const {aggregate} = phone.store.bridge;
    const requestedBoundaries = [];
    phone.store.bridge.aggregate = (...args) => {
      requestedBoundaries.push(...args[3]);
      return aggregate(...args);
    };
    const {days} = await core.health.days('steps', year);
    expect(days.get('2026-07-01').value).toBe(8500);
    expect(days.size).toBe(365);
    expect(requestedBoundaries).toEqual([
      {start: at('2026-07-01T00:00'), bucketMs: 86_400_000, count: 1},
    ]);
  });

  test('a sample that another app deletes leaves the figures', async () => {
    const gone = steps('2027-01-03', 9000);
    const {core, store} = await open({
      samples: [steps('2027-01-02', 100), gone],
    });
    await core.health.days('steps', WEEK);
    store.remove([gone.id]);
    await core.refresh();
    expect(values(await core.health.days('steps', WEEK))).toEqual({
      '2027-01-02': 100,
    });
  });

  test('a failing store shows the cache with its age, and caches nothing as empty', async () => {
    const phone = await open({
      now: '2027-01-05T12:00',
      samples: datesIn(WEEK).map(date => steps(date, 5000)),
    });
    await phone.core.health.days('steps', WEEK);
    phone.store.set({failing: true});
    await phone.setClock('2027-01-07T18:00');
    const failed = await phone.core.health.days('steps', WEEK);
    expect(failed).toMatchObject({
      fault: 'failed',
      cachedAt: at('2027-01-05T12:00'),
    });
    expect(failed.days.size).toBe(5);
    expect([...failed.unreadable].sort()).toEqual([
      '2027-01-05',
      '2027-01-06',
      '2027-01-07',
    ]);
    phone.store.set({failing: false});
    await phone.core.refresh();
    expect((await phone.core.health.days('steps', WEEK)).days.size).toBe(7);
  });

  test('history that the store hides is unreadable, and appears once allowed', async () => {
    const year = daysEnding('2027-01-07', 365);
    const {core, store} = await open(
      {samples: datesIn(year).map(date => steps(date, 8000))},
      {historyLimited: true},
    );
    const limited = await core.health.days('steps', year);
    expect(averageIn(limited, year).value).toBe(8000);
    expect(limited.unreadable.has('2026-06-01')).toBe(true);
    expect(limited.days.size + limited.unreadable.size).toBe(365);
    store.set({historyLimited: false});
    await core.refresh();
    expect((await core.health.days('steps', year)).days.size).toBe(365);
  });

  test('a refused type shows nothing, and everything once allowed', async () => {
    const night = sample(
      'sleep',
      SLEEP_STATE.unspecified,
      '2027-01-04T23:00',
      '2027-01-05T06:30',
    );
    const {core, store} = await open({samples: [night]}, {denied: ['sleep']});
    const refused = await core.health.days('sleep', WEEK);
    expect([refused.days.size, refused.access]).toEqual([
      0,
      platform === 'ios' ? 'unknown' : 'denied',
    ]);
    store.set({denied: []});
    await core.refresh();
    expect(values(await core.health.days('sleep', WEEK))).toEqual({
      '2027-01-05': 450,
    });
  });

  test('with no exercise minutes in the store, workouts count, each once', async () => {
    const run = workout('run', '2027-01-05T07:00', 45);
    const {core} = await open({
      workouts: [
        run,
        workout('run', '2027-01-05T07:02', 44, {source: 'Another app'}),
      ],
    });
    expect(values(await core.health.days('exercise', WEEK))).toEqual({
      '2027-01-05': 45,
    });
  });

  test('a damaged cache is rebuilt', async () => {
    const phone = await open({samples: [steps('2027-01-05', 4000)]});
    await phone.core.health.days('steps', WEEK);
    const cached = phone.storage('cache').values;
    cached.forEach((value, key) => cached.set(key, value.slice(5)));
    expect(
      values(await (await phone.restart()).health.days('steps', WEEK)),
    ).toEqual({'2027-01-05': 4000});
  });

  test('whatever the order of reads, late data and restarts, the figures are the store’s', async () => {
    const dates = datesIn(daysEnding('2027-01-06', 45));
    const day = fc.constantFrom(...dates);
    const step = fc.oneof(
      fc.record({add: day}),
      fc.record({read: day}),
      fc.constant({restart: true}),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 25}), async script => {
        const phone = await open();
        const expected = {};
        for (const [index, action] of script.entries()) {
          if ('add' in action) {
            phone.store.add({samples: [steps(action.add, 100 + index)]});
            expected[action.add] = (expected[action.add] ?? 0) + 100 + index;
            await phone.core.refresh();
          } else if ('read' in action) {
            await phone.core.health.days('steps', daysEnding(action.read, 10));
          } else {
            await phone.restart();
          }
        }
        expect(
          values(
            await phone.core.health.days('steps', daysEnding('2027-01-07', 60)),
          ),
        ).toEqual(expected);
      }),
      {numRuns: 25},
    );
  });
});

test('five years of heart rate cross the bridge as one row a day', async () => {
  const {core, store} = await phoneWith({persona: 'decade'});
  const {days} = await core.health.days('heartRate', {
    from: '2021-01-01',
    to: '2025-12-31',
  });
  expect(days.size).toBeGreaterThan(1600);
  expect(store.traffic.rows - days.size).toBeLessThan(150);
});

test('flying west keeps the day open until midnight in the new zone', async () => {
  const evening = at('2026-06-02T21:50', 'America/Los_Angeles');
  const phone = await phoneWith({
    zone: 'America/New_York',
    now: '2026-06-03T00:30',
    samples: [
      {...steps('2026-06-02', 900), start: evening, end: evening + 600_000},
    ],
  });
  expect(phone.core.today()).toBe('2026-06-03');
  await phone.setClock('2026-06-02T22:05', 'America/Los_Angeles');
  expect(phone.core.today()).toBe('2026-06-02');
  expect(
    values(await phone.core.health.days('steps', oneDay('2026-06-02'))),
  ).toEqual({'2026-06-02': 900});
});
