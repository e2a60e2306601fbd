import {describe, expect, test, vi} from 'vitest';
import {at, phoneWith, sample, workout} from '../../../test/support/phone';
import {overlapMs} from '../../lib/calendar/spans';
import {sum} from '../../lib/stats';
import {SLEEP_STATE} from '../../models/categories';
import {loadTimeline} from './timeline';

const TODAY = '2027-01-07';

async function loadBand(core, id, date = TODAY) {
  const {bands} = await loadTimeline(core, date);
  return bands.find(band => band.id === id);
}

const createWaterEntry = (value, localTime) => ({
  id: 'glass',
  readings: [
    {metric: 'water', value, start: at(localTime), end: at(localTime)},
  ],
});

describe('a night from 22:40 to 06:10', () => {
  const samples = [
    sample('sleep', SLEEP_STATE.core, '2026-06-01T22:40', '2026-06-02T06:10'),
  ];

  test.each([
    ['2026-06-01', 80],
    ['2026-06-02', 370],
  ])('covers %s for %i minutes', async (date, expectedMin) => {
    const {core} = await phoneWith({samples});
    const timeline = await loadTimeline(core, date);
    const [night] = timeline.bands[0].items;
    expect(overlapMs(night, timeline) / 60_000).toBe(expectedMin);
  });

  test('counts in full on the day of waking only', async () => {
    const {core} = await phoneWith({samples});
    expect(
      (await loadBand(core, 'sleep', '2026-06-01')).summary,
    ).toBeUndefined();
    expect((await loadBand(core, 'sleep', '2026-06-02')).summary).toEqual({
      value: 450,
    });
  });
});

test('time in bed is never shown as sleep', async () => {
  const {core} = await phoneWith({
    samples: [
      sample(
        'sleep',
        SLEEP_STATE.inBed,
        '2027-01-06T23:00',
        '2027-01-07T07:00',
      ),
    ],
  });
  expect(await loadBand(core, 'sleep')).toMatchObject({
    summary: undefined,
    inBedMin: 480,
    items: [{type: 'inBed', durationMin: 480}],
  });
});

test('steps that a phone and a watch both recorded count once', async () => {
  const span = ['2027-01-07T09:00', '2027-01-07T10:00'];
  const {core} = await phoneWith({
    samples: [
      sample('steps', 4000, ...span),
      sample('steps', 3800, ...span, {source: 'Phone', sourceKind: 'phone'}),
    ],
  });
  const {items} = await loadBand(core, 'activity');
  expect(items.map(({value}) => value)).toEqual([2000, 2000]);
});

test.each([
  ['2026-03-29', '2026-03-30', 23],
  ['2026-10-25', '2026-10-26', 25],
])(
  '%s is cut into two buckets for each of its hours',
  async (date, nextDate, hours) => {
    const {core} = await phoneWith({
      samples: [
        sample('steps', hours * 200, `${date}T00:00`, `${nextDate}T00:00`),
      ],
    });
    const {items} = await loadBand(core, 'activity', date);
    expect(items.map(({value}) => Math.round(value))).toEqual(
      Array(hours * 2).fill(100),
    );
  },
);

test('a workout across midnight is drawn on the second day, and not counted there', async () => {
  const {core} = await phoneWith({
    workouts: [workout('run', '2027-01-06T23:30', 60)],
  });
  expect(await loadBand(core, 'workouts')).toMatchObject({
    items: [{sport: 'run'}],
    summary: undefined,
  });
});

test.each(['ios', 'android'])(
  'on %s, the items of a band add up to its daily total',
  async platform => {
    const {core} = await phoneWith({
      persona: 'everyday',
      conditions: {platform},
    });
    for (const id of ['activity', 'water', 'nutrition']) {
      const {items, summary} = await loadBand(core, id);
      expect(sum(items.map(({value}) => value)), id).toBeCloseTo(
        summary.value,
        0,
      );
    }
  },
);

test('an entry that the store refused appears from the journal', async () => {
  const {core} = await phoneWith({conditions: {writesDenied: true}});
  await core.health.save(createWaterEntry(250, '2027-01-07T10:00'));
  expect((await loadBand(core, 'water')).items).toMatchObject([
    {value: 250, entryId: 'glass'},
  ]);
});

test('an entry moves when only its time is edited', async () => {
  const {core} = await phoneWith();
  const original = createWaterEntry(250, '2027-01-07T10:00');
  await core.health.save(original);
  await loadTimeline(core, TODAY);
  await core.health.save(createWaterEntry(250, '2027-01-07T15:00'), original);
  expect((await loadBand(core, 'water')).items).toMatchObject([
    {start: at('2027-01-07T15:00')},
  ]);
});

test('an entry logged while the store fails joins the cached items', async () => {
  const {core, store} = await phoneWith({
    samples: [sample('water', 100, '2027-01-07T08:00')],
  });
  await loadTimeline(core, TODAY);
  store.set({failing: true});
  await core.refresh();
  await core.health.save(createWaterEntry(250, '2027-01-07T10:00'));
  const {items} = await loadBand(core, 'water');
  expect(items.map(({value}) => value)).toEqual([100, 250]);
});

test('a manually logged night carries the id of its entry', async () => {
  const {core} = await phoneWith();
  const reading = {
    metric: 'sleep',
    value: SLEEP_STATE.unspecified,
    start: at('2027-01-06T23:00'),
    end: at('2027-01-07T07:00'),
  };
  await core.health.save({id: 'night', readings: [reading]});
  expect((await loadBand(core, 'sleep')).items).toMatchObject([
    {entryId: 'night'},
  ]);
});

test('manually logged exercise counts in the workouts band', async () => {
  const {core} = await phoneWith({
    workouts: [workout('run', '2027-01-07T12:00', 45)],
  });
  const reading = {
    metric: 'exercise',
    value: 30,
    start: at('2027-01-07T07:00'),
    end: at('2027-01-07T07:30'),
  };
  await core.health.save({id: 'yoga', readings: [reading]});
  expect(await loadBand(core, 'workouts')).toMatchObject({
    items: [{entryId: 'yoga'}, {sport: 'run'}],
    summary: {value: 75},
  });
});

describe('the cache', () => {
  const getItems = ({bands}) => bands.map(({items}) => items);

  test('serves every band, with its age, while the store fails', async () => {
    const phone = await phoneWith({persona: 'everyday'});
    const expected = await loadTimeline(phone.core, TODAY);
    phone.store.set({failing: true});
    await phone.setClock('2027-01-07T21:00');
    const actual = await loadTimeline(await phone.restart(), TODAY);
    expect(getItems(actual)).toEqual(getItems(expected));
    for (const {state} of actual.bands) {
      expect(state).toMatchObject({
        fault: 'failed',
        cachedAt: at('2027-01-07T18:00'),
      });
    }
  });

  test('keeps an unchanged day from crossing the bridge again', async () => {
    const phone = await phoneWith({persona: 'everyday'});
    await loadTimeline(phone.core, TODAY);
    const spies = ['aggregate', 'readSamples', 'readWorkouts'].map(method =>
      vi.spyOn(phone.store.bridge, method),
    );
    await loadTimeline(await phone.restart(), TODAY);
    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  test('takes in steps that arrive later', async () => {
    const phone = await phoneWith({
      samples: [
        sample('steps', 100, '2027-01-07T09:00', '2027-01-07T09:10'),
        sample('steps', 700, '2027-01-07T19:00', '2027-01-07T19:10'),
      ],
    });
    await loadTimeline(phone.core, TODAY);
    await phone.setClock('2027-01-07T20:00');
    const {items} = await loadBand(phone.core, 'activity');
    expect(items.map(({value}) => value)).toEqual([100, 700]);
  });

  test.each(['ios', 'android'])(
    'on %s, hides a band once its access is withdrawn',
    async platform => {
      const phone = await phoneWith({
        persona: 'everyday',
        conditions: {platform},
      });
      await loadTimeline(phone.core, TODAY);
      phone.store.set({denied: ['heartRate']});
      await phone.core.refresh();
      expect((await loadBand(phone.core, 'heart')).items).toEqual([]);
    },
  );
});
