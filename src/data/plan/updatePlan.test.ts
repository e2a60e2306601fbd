import {describe, expect, test} from 'vitest';
import {workout} from '../../../test/support/phone';
import {
  createBreak,
  loadWeeks,
  openPhoneWithPlan,
} from '../../../test/support/trainingPlan';
import {BREAKS} from '../goals/breaks';
import {purchaseSubscription} from '../premium/purchases';
import {PLAN_WEEKS} from './collections';
import {changeTrainingDays, endTrainingPlan} from './editPlan';
import {loadTrainingPlan} from './loadPlan';
import {updateTrainingPlan} from './updatePlan';

const createMondayRun = (minutes = 33, more = {}) =>
  workout('run', '2027-01-04T07:00', minutes, more);

async function loadMondayState({core}) {
  await core.refresh();
  await updateTrainingPlan(core);
  return (await loadWeeks(core))[0].sessions[0].state;
}

async function openMatchedPhone() {
  const run = createMondayRun();
  const phone = await openPhoneWithPlan({workouts: [run]});
  expect(await loadMondayState(phone)).toBe('done');
  return {phone, run};
}

async function copyWeeks(source, target) {
  const weeks = await source.core.records.list(PLAN_WEEKS);
  await target.core.records.put(PLAN_WEEKS, ...weeks);
}

describe('matching', () => {
  test('another sport does not match', async () => {
    const workouts = [createMondayRun(33, {sport: 'walk'})];
    expect(await loadMondayState(await openPhoneWithPlan({workouts}))).toBe(
      'missed',
    );
  });

  test('pauses do not count towards the duration', async () => {
    const run = createMondayRun(60);
    const pauses = [{start: run.start + 600_000, end: run.start + 2_400_000}];
    const workouts = [{...run, pauses, activeS: 1800}];
    expect(await loadMondayState(await openPhoneWithPlan({workouts}))).toBe(
      'done',
    );
  });

  test('a workout that syncs late corrects a missed session', async () => {
    const phone = await openPhoneWithPlan();
    expect(await loadMondayState(phone)).toBe('missed');
    phone.store.add({workouts: [createMondayRun()]});
    expect(await loadMondayState(phone)).toBe('done');
  });

  test('deleting the workout makes its session missed', async () => {
    const {phone, run} = await openMatchedPhone();
    phone.store.remove([run.id]);
    expect(await loadMondayState(phone)).toBe('missed');
  });

  test('a match survives the loss of read access', async () => {
    const phone = await openPhoneWithPlan({
      workouts: [createMondayRun()],
      conditions: {platform: 'android'},
    });
    await updateTrainingPlan(phone.core);
    phone.store.set({denied: ['workouts']});
    expect(await loadMondayState(phone)).toBe('done');
  });
});

describe('a second phone', () => {
  test('keeps a match whose workout it lacks', async () => {
    const second = await openPhoneWithPlan();
    await copyWeeks((await openMatchedPhone()).phone, second);
    expect(await loadMondayState(second)).toBe('done');
  });

  test('that overwrites a match while offline has it restored by the first', async () => {
    const {phone: first, run} = await openMatchedPhone();
    const second = await openPhoneWithPlan();
    await updateTrainingPlan(second.core);
    await copyWeeks(second, first);
    await updateTrainingPlan(first.core);
    const [week] = await first.core.records.list(PLAN_WEEKS);
    expect(week.sessions[0].matchedWorkoutId).toBe(run.id);
  });
});

test('an update with nothing new writes nothing', async () => {
  const {core} = (await openMatchedPhone()).phone;
  const changes = [];
  core.records.subscribe(names => changes.push(...names));
  await updateTrainingPlan(core);
  expect(changes).toEqual([]);
});

test('deleting a break puts its sessions back', async () => {
  const {core} = await openPhoneWithPlan();
  const expected = await loadWeeks(core);
  const item = createBreak('2027-01-05', '2027-01-20', 'ill');
  await core.records.put(BREAKS, item);
  await updateTrainingPlan(core);
  expect(await loadWeeks(core)).not.toEqual(expected);
  await core.records.remove(BREAKS, item.id);
  expect(await loadWeeks(core)).toEqual(expected);
});

test('new training days apply from next week', async () => {
  const {core} = await openPhoneWithPlan();
  await changeTrainingDays(core, {weekdays: [3, 6], longWeekday: 6});
  const weeks = (await loadWeeks(core)).slice(0, 2);
  expect(
    weeks.map(week => week.sessions.map(item => item.durationMin)),
  ).toEqual([
    [33, 33, 33, 51],
    [30, 45],
  ]);
});

test('without premium the plan is suspended and kept', async () => {
  const {core} = await openPhoneWithPlan({premium: false});
  expect(await loadTrainingPlan(core)).toEqual({
    status: 'locked',
    hasPlan: true,
  });
});

test('weeks without premium are neither missed nor adapted', async () => {
  // The month of premium ends before the plan's first session is due.
  const phone = await openPhoneWithPlan({
    premium: false,
    now: '2026-12-04T12:00',
  });
  await purchaseSubscription(phone.core, 'monthly');
  await phone.setClock('2027-02-01T08:00');
  await purchaseSubscription(phone.core, 'monthly');
  const weeks = (await loadWeeks(phone.core)).slice(0, 5);
  expect(weeks.map(({sessions}) => sessions.length)).toEqual([0, 0, 0, 0, 4]);
  expect(weeks[4].volumeMin).toBe(150);
});

test('ending the plan deletes its weeks', async () => {
  const {core} = (await openMatchedPhone()).phone;
  await endTrainingPlan(core);
  expect(await core.records.list(PLAN_WEEKS)).toEqual([]);
});
