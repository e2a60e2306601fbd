import {describe, expect, it} from 'vitest';
import {
  createDailySamples,
  createNights,
  loadFirstCard,
  repeatValue,
  storeBreak,
  storeGoal,
  storeWeightGoal,
} from '../../../test/support/goals';
import {at, phoneWith, sample} from '../../../test/support/phone';
import {describeRemaining} from '../../lib/goals/remaining';
import {loadGoals, loadRetiredGoals, restoreGoal, retireGoals} from './goals';

/** A Monday. */
const START = '2026-06-01';

async function openWithGoal(
  metric,
  period,
  target,
  values,
  today,
  from = START,
) {
  const samples =
    metric === 'sleep'
      ? createNights(from, values)
      : createDailySamples(metric, from, values);
  const phone = await phoneWith({samples, now: `${today}T18:00`});
  await storeGoal(phone, metric, period, target, from);
  return phone;
}

const getStatuses = card => card.periods.map(({status}) => status);

async function loadRemaining(phone) {
  return describeRemaining(
    await loadFirstCard(phone),
    phone.core.today(),
    phone.core.format,
  );
}

describe('streaks', () => {
  it('counts a 23-hour day as one day', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      repeatValue(8000, 3),
      '2026-03-30',
      '2026-03-28',
    );
    expect((await loadFirstCard(phone)).streak.current).toBe(3);
  });

  it('is not broken by the running day', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      [9000, 9000, 100],
      '2026-06-03',
    );
    expect((await loadFirstCard(phone)).streak.current).toBe(2);
  });

  it('is broken by an ended day with nothing recorded', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      [9000, 9000, undefined, 9000],
      '2026-06-04',
    );
    expect((await loadFirstCard(phone)).streak).toEqual({
      current: 1,
      best: 2,
      lastMetPeriod: '2026-06-04',
    });
  });

  it('starts no earlier than its goal', async () => {
    const phone = await phoneWith({
      samples: createDailySamples('steps', START, repeatValue(9000, 10)),
      now: '2026-06-10T18:00',
    });
    await storeGoal(phone, 'steps', 'day', 8000, '2026-06-09');
    expect((await loadFirstCard(phone)).streak.current).toBe(2);
  });

  it('is repaired by data that arrives late', async () => {
    const phone = await openWithGoal(
      'water',
      'day',
      2000,
      [2000, 500, 2000],
      '2026-06-03',
    );
    expect((await loadFirstCard(phone)).streak.current).toBe(1);
    const start = at('2026-06-02T20:00');
    await phone.core.health.save({
      id: 'late',
      readings: [{metric: 'water', start, end: start, value: 1500}],
    });
    expect((await loadFirstCard(phone)).streak.current).toBe(3);
  });

  it('keeps earlier days under their own target', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      6000,
      [...repeatValue(7000, 5), 9500],
      '2026-06-06',
    );
    await storeGoal(phone, 'steps', 'day', 9000, '2026-06-06');
    expect((await loadFirstCard(phone)).streak.current).toBe(6);
  });

  it('reopens the day after a flight west', async () => {
    const lateWalk = at('2026-06-02T21:45', 'America/Los_Angeles');
    const phone = await phoneWith({
      zone: 'America/New_York',
      now: '2026-06-03T00:30',
      samples: [
        ...createDailySamples('steps', '2026-05-28', [
          ...repeatValue(9000, 5),
          7000,
        ]),
        {
          ...sample('steps', 1500, '2026-06-03T06:45'),
          start: lateWalk,
          end: lateWalk,
        },
      ],
    });
    await storeGoal(phone, 'steps', 'day', 8000, '2026-05-28');
    expect((await loadFirstCard(phone)).streak.current).toBe(0);
    await phone.setClock('2026-06-02T21:30', 'America/Los_Angeles');
    await phone.setClock('2026-06-02T22:00');
    expect((await loadFirstCard(phone)).streak.current).toBe(6);
  });

  it('treats days that may not be read as neutral', async () => {
    const phone = await phoneWith({
      now: '2026-06-03T18:00',
      conditions: {platform: 'android', denied: ['steps']},
    });
    await storeGoal(phone, 'steps', 'day', 8000, START);
    expect(getStatuses(await loadFirstCard(phone))).toEqual([
      'unknown',
      'unknown',
      'open',
    ]);
  });

  it('starts again after a retirement, and keeps the best streak', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      repeatValue(9000, 8),
      '2026-06-04',
    );
    await retireGoals(phone.core, await loadGoals(phone.core));
    await phone.setClock('2026-06-08T18:00');
    await restoreGoal(phone.core, (await loadRetiredGoals(phone.core))[0]);
    expect((await loadFirstCard(phone)).streak).toMatchObject({
      current: 1,
      best: 3,
    });
  });

  it('counts a sleep streak of several months', async () => {
    const phone = await openWithGoal(
      'sleep',
      'day',
      420,
      repeatValue(430, 122),
      '2026-09-30',
    );
    expect((await loadFirstCard(phone)).streak.current).toBe(122);
  });

  it('survives a restart', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      [9000, 0, 9000],
      '2026-06-03',
    );
    await storeBreak(phone, '2026-06-02');
    await phone.restart();
    expect((await loadFirstCard(phone)).streak.current).toBe(2);
  });
});

describe('breaks', () => {
  it('neither break nor extend a daily streak', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      [9000, 9000, 9000, 100, 9000, 100, 9000],
      '2026-06-07',
    );
    await storeBreak(phone, '2026-06-04', '2026-06-06');
    expect((await loadFirstCard(phone)).streak.current).toBe(4);
  });

  it('pause a whole week that they overlap', async () => {
    const minutes = [160, 40, 155].flatMap(total => [
      total,
      ...repeatValue(undefined, 6),
    ]);
    const phone = await openWithGoal(
      'exercise',
      'week',
      150,
      minutes,
      '2026-06-22',
    );
    await storeBreak(phone, '2026-06-10');
    expect((await loadFirstCard(phone)).streak.current).toBe(2);
  });

  it('show on the card before they start', async () => {
    const phone = await openWithGoal(
      'steps',
      'day',
      8000,
      repeatValue(9000, 20),
      '2026-06-20',
    );
    await storeBreak(phone, '2026-06-22', '2026-06-23');
    const {recentPeriods} = await loadFirstCard(phone);
    expect(recentPeriods.slice(-4).map(({status}) => status)).toEqual([
      'met',
      'upcoming',
      'paused',
      'paused',
    ]);
  });
});

describe('weekly and monthly goals', () => {
  it('sum one week across New Year', async () => {
    const phone = await openWithGoal(
      'exercise',
      'week',
      150,
      [0, 0, 0, 80, 0, 75],
      '2027-01-04',
      '2026-12-28',
    );
    expect((await loadFirstCard(phone)).periods[0]).toMatchObject({
      value: 155,
      status: 'met',
    });
  });

  it('scale the target of a part first week', async () => {
    const phone = await openWithGoal(
      'exercise',
      'week',
      140,
      [80],
      '2026-06-04',
      '2026-06-04',
    );
    expect((await loadFirstCard(phone)).current).toMatchObject({
      target: 80,
      status: 'met',
    });
  });

  it('average sleep over the recorded nights', async () => {
    const phone = await openWithGoal(
      'sleep',
      'week',
      420,
      [400, 460, 40],
      '2026-06-08',
    );
    expect((await loadFirstCard(phone)).periods[0]).toMatchObject({
      value: 430,
      status: 'met',
    });
  });

  it('keep a sleep average open while it can still fall', async () => {
    const phone = await openWithGoal(
      'sleep',
      'week',
      420,
      [480, 480],
      '2026-06-02',
    );
    expect((await loadFirstCard(phone)).current.status).toBe('open');
  });

  it('say what is needed per day', async () => {
    const phone = await openWithGoal(
      'exercise',
      'week',
      150,
      [70],
      '2026-06-04',
    );
    expect(await loadRemaining(phone)).toBe(
      '80 min to go: about 20 min a day over the 4 days left.',
    );
  });

  it('never urge catching up on water beyond the daily limit', async () => {
    const phone = await openWithGoal(
      'water',
      'week',
      14_000,
      [2000],
      '2026-06-06',
    );
    expect(await loadRemaining(phone)).toContain('start afresh on 8 Jun');
  });
});

describe('a weight goal', () => {
  async function openWithWeightGoal(weights, today) {
    const phone = await phoneWith({
      samples: createDailySamples('weight', START, weights),
      now: `${today}T18:00`,
    });
    await storeWeightGoal(phone, 80, 70, START);
    return phone;
  }

  it('is judged on the trend, not on one low weigh-in', async () => {
    const phone = await openWithWeightGoal(
      [...repeatValue(80, 29), 77],
      '2026-07-01',
    );
    expect((await loadFirstCard(phone)).periods[0].status).toBe('missed');
  });

  it('is neutral in a month with no weigh-in', async () => {
    const phone = await openWithWeightGoal(
      [80, ...repeatValue(78, 29)],
      '2026-08-01',
    );
    expect(getStatuses(await loadFirstCard(phone))).toEqual([
      'met',
      'unknown',
      'open',
    ]);
  });
});
