import {describe, expect, test} from 'vitest';
import {
  createDailySamples,
  createNights,
  storeGoal,
} from '../../../test/support/goals';
import {at, phoneWith, sample, workout} from '../../../test/support/phone';
import {openOnboardedPhone, refreshAt} from '../../../test/support/surfaces';
import {GOAL_METRICS} from '../../models/goal';
import {CALENDAR_UNITS} from '../../models/time';
import {FOCUS_PLAN} from '../focus/focusPlan';
import {ONLY_KEY} from '../storage/collection';
import {loadAnswer} from './answers';
import {refreshSurfaces} from './refresh';

async function openStepsPhone(options = {}) {
  const phone = await openOnboardedPhone({
    samples: createDailySamples('steps', '2027-01-05', [9000, 8000, 7999]),
    ...options,
  });
  await storeGoal(phone, 'steps', 'day', 8000, '2027-01-05');
  return phone;
}

test('a goal has its progress and streak, and 100% only when it is met', async () => {
  const {snapshot} = await refreshAt(await openStepsPhone());
  expect(snapshot.goals).toMatchObject([
    {
      share: 0.99,
      percentText: '99%',
      progressText: '7,999 of 8,000 today',
      streakText: '2 days',
    },
  ]);
});

test('the focus shows its main measure', async () => {
  const {snapshot} = await refreshAt(await openStepsPhone());
  expect(snapshot.focus).toMatchObject({
    name: 'Fitness',
    value: '8,500',
    unit: 'steps',
  });
});

test('a locked store on a new day shows no figure from yesterday', async () => {
  const phone = await openStepsPhone();
  await refreshAt(phone);
  phone.store.set({locked: true});
  const {snapshot} = await refreshAt(phone, '2027-01-08T09:00');
  expect(snapshot).toMatchObject({
    date: '2027-01-08',
    syncedText: 'Synced 7 Jan, 18:00',
    goals: [{share: 0, percentText: '—'}],
  });
  expect(snapshot.answers[0].value).toBeUndefined();
});

test('after a flight it follows the device’s clock', async () => {
  const zone = 'America/New_York';
  const {snapshot} = await refreshAt(
    await openStepsPhone(),
    '2027-01-07T14:00',
    zone,
  );
  expect(snapshot).toMatchObject({
    syncedText: 'Synced 7 Jan, 14:00',
    expiresAt: at('2027-01-08T00:00', zone),
  });
});

test('everything is cleared when the plan is erased', async () => {
  const phone = await openStepsPhone();
  await refreshAt(phone);
  await phone.core.records.remove(FOCUS_PLAN, ONLY_KEY);
  const {snapshot, notifications, liveActivity} = await refreshAt(phone);
  expect([snapshot, notifications, liveActivity]).toEqual([{}, [], undefined]);
});

test('a failure to publish does not stop the live activity', async () => {
  const snapshotPublisher = {
    publishSnapshot: () => Promise.reject(new Error('disk full')),
  };
  const phone = await openStepsPhone({services: {snapshotPublisher}});
  await expect(refreshSurfaces(phone.core)).rejects.toThrow('disk full');
  expect(phone.services.surfaces.getState().liveActivity).toBeDefined();
});

test('with every possible goal, the snapshot is under 16 KB and the live activity under 4 KB', async () => {
  const phone = await openOnboardedPhone({persona: 'everyday'});
  for (const metric of GOAL_METRICS) {
    for (const period of CALENDAR_UNITS) {
      await storeGoal(phone, metric, period, 1_000_000, '2027-01-01');
    }
  }
  const {snapshotJson, liveActivity} = await refreshAt(phone);
  expect(Buffer.byteLength(snapshotJson)).toBeLessThan(16_000);
  expect(Buffer.byteLength(JSON.stringify(liveActivity))).toBeLessThan(4000);
});

describe('answers', () => {
  const ask = async (id, options) =>
    loadAnswer((await phoneWith(options)).core, id);
  const workouts = [
    workout('run', '2026-12-31T07:00', 65, {
      distanceM: 10_500,
      meanHeartRate: 150,
    }),
  ];

  test('a figure is a number in the user’s unit, with its day', async () => {
    const samples = [sample('weight', 80, '2027-01-06T07:00')];
    expect(await ask('weight', {samples, region: 'US'})).toMatchObject({
      value: 176.4,
      name: 'Weight · Yesterday',
      speech: 'Weight yesterday: 176.4 lb.',
    });
  });

  test('sleep is a number of hours', async () => {
    expect(
      await ask('sleep', {samples: createNights('2027-01-07', [450])}),
    ).toMatchObject({
      value: 7.5,
      speech: 'You slept 7 hours and 30 minutes.',
    });
  });

  test('a missing figure has no value', async () => {
    const answer = await ask('steps', {
      samples: [sample('steps', 900, '2027-01-06T10:00')],
    });
    expect([answer.value, answer.speech]).toEqual([
      undefined,
      'Steps: nothing recorded today.',
    ]);
  });

  test('premium reads a workout from before the free week', async () => {
    expect((await ask('lastWorkout', {workouts, premium: true})).speech).toBe(
      'Morning run on Thursday 31 December: 1 hour and 5 minutes, 10.50 km and an average heart rate of 150 bpm.',
    );
  });

  test('a free user is told that the same workout needs premium', async () => {
    expect((await ask('lastWorkout', {workouts})).speech).toBe(
      'Workouts: nothing in the last 7 days. Earlier history needs Premium.',
    );
  });
});
