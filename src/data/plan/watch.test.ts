import {describe, expect, test} from 'vitest';
import {
  createBreak,
  createPlan,
  openPhoneWithPlan,
} from '../../../test/support/trainingPlan';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {BREAKS} from '../goals/breaks';
import {endTrainingPlan} from './editPlan';
import {updateTrainingPlan} from './updatePlan';
import {loadWatchDelivery, sendToWatch} from './watch';

async function openAndSend(options = {}) {
  const phone = await openPhoneWithPlan(options);
  await sendToWatch(phone.core);
  return {...phone, watch: phone.services.watchScheduler};
}

const listDays = watch => watch.workouts.map(({date}) => Number(date.slice(8)));

describe('sending on Thursday the 7th', () => {
  test('schedules the sessions up to Wednesday the 13th', async () => {
    expect(listDays((await openAndSend()).watch)).toEqual([7, 10, 11, 12]);
  });

  test('twice makes no duplicates', async () => {
    const {core, watch} = await openAndSend();
    await sendToWatch(core);
    expect(listDays(watch)).toEqual([7, 10, 11, 12]);
  });

  test('gives a tempo run its steps and heart rate ranges', async () => {
    expect((await openAndSend()).watch.workouts[0]).toMatchObject({
      title: 'Tempo run',
      durationS: 1980,
      warmup: {durationS: 480, target: {type: 'heartRate', min: 115, max: 129}},
      steps: [{durationS: 1020, target: {min: 146, max: 160}}],
      cooldown: {durationS: 480},
    });
  });

  test('converts a pace of 6:30/km to a speed range', async () => {
    const plan = createPlan({targetType: 'pace', targetBasis: 300});
    const {watch} = await openAndSend({plan});
    expect(watch.workouts[1].steps[0].target).toEqual({
      type: 'speed',
      min: expect.closeTo(2.44),
      max: expect.closeTo(2.7),
    });
  });

  test.each([
    ['ios', 37],
    ['android', 56],
  ])('uses the code for running on %s', async (platform, expected) => {
    const {watch} = await openAndSend({conditions: {platform}});
    expect(watch.workouts[0].sportCode).toBe(expected);
  });

  test.each(['denied', 'unavailable'] as const)('reports %s', async status => {
    const {core, services} = await openPhoneWithPlan();
    services.watchScheduler.mode = status;
    expect(await sendToWatch(core)).toEqual({status});
  });
});

describe('after sending', () => {
  test('a break removes its sessions from the watch', async () => {
    const {core, watch} = await openAndSend();
    await core.records.put(BREAKS, createBreak('2027-01-09', '2027-01-11'));
    await updateTrainingPlan(core);
    expect(listDays(watch)).toEqual([7, 12]);
  });

  test('a pregnancy replaces the tempo run', async () => {
    const {core, watch} = await openAndSend();
    await core.records.put(STAGE_INTERVALS, {
      id: 'p',
      kind: 'pregnancy',
      start: '2026-12-01',
    });
    await updateTrainingPlan(core);
    expect(watch.workouts[0].title).toBe('Easy run');
  });

  test('ending the plan clears the watch', async () => {
    const {core, watch} = await openAndSend();
    await endTrainingPlan(core);
    await updateTrainingPlan(core);
    expect(watch.workouts).toEqual([]);
  });

  test('a new day alone writes nothing', async () => {
    const {core, watch, setClock} = await openAndSend();
    await setClock('2027-01-08T09:00');
    await updateTrainingPlan(core);
    expect(watch.writeCount).toBe(1);
  });

  test('a failed write is marked outdated until an update succeeds', async () => {
    const {core, watch} = await openAndSend();
    watch.mode = 'failing';
    await expect(sendToWatch(core)).rejects.toThrow();
    expect((await loadWatchDelivery(core)).isOutdated).toBe(true);
    watch.mode = 'granted';
    await updateTrainingPlan(core);
    expect((await loadWatchDelivery(core)).isOutdated).toBe(false);
  });
});

test('nothing reaches the watch before the user sends it', async () => {
  const {core, services} = await openPhoneWithPlan();
  await updateTrainingPlan(core);
  expect(services.watchScheduler.writeCount).toBe(0);
});
