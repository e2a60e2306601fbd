import {describe, expect, it} from 'vitest';
import {
  createNights,
  loadFirstCard,
  storeGoal,
  storeWeightGoal,
} from '../../../test/support/goals';
import {phoneWith} from '../../../test/support/phone';
import {STAGE_INTERVALS} from '../cycle/lifeStage';
import {correctBodyDetails, GOALS, loadGoals, loadRetiredGoals} from './goals';

describe('a weight goal in pregnancy or lactation', () => {
  async function openWithInterval(interval, finalKg = 70) {
    const phone = await phoneWith({now: '2026-09-01T18:00'});
    await storeWeightGoal(phone, 80, finalKg, '2026-03-01');
    await phone.core.records.put(STAGE_INTERVALS, {
      id: 'interval',
      kind: 'pregnancy',
      start: '2026-05-10',
      ...interval,
    });
    return phone;
  }

  it('is retired from the pregnancy’s start', async () => {
    const {core} = await openWithInterval({});
    expect(await loadRetiredGoals(core)).toMatchObject([
      {retiredOn: '2026-05-10'},
    ]);
  });

  it('is not written by a read', async () => {
    const {core} = await openWithInterval({});
    await loadGoals(core);
    expect((await core.records.list(GOALS))[0].retiredOn).toBeUndefined();
  });

  it('stays retired after the pregnancy', async () => {
    const {core} = await openWithInterval({end: '2026-07-20'});
    expect(await loadGoals(core)).toEqual([]);
  });

  it('is restored by a new target, with the time between left out', async () => {
    const phone = await openWithInterval({end: '2026-07-20'});
    await storeWeightGoal(phone, 80, 70, '2026-09-01');
    expect(await loadGoals(phone.core)).toMatchObject([
      {inactiveRanges: [{from: '2026-05-10', to: '2026-08-31'}]},
    ]);
  });

  it.each([
    ['lose', 70, 0],
    ['hold', 80, 1],
  ])(
    'in lactation, a goal to %s at %d kg leaves %d',
    async (_, finalKg, count) => {
      const {core} = await openWithInterval({kind: 'lactation'}, finalKg);
      expect(await loadGoals(core)).toHaveLength(count);
    },
  );
});

describe('a goal to weigh 70 kg, set on 1 March 2026, after a correction', () => {
  async function openWithLossGoal() {
    const phone = await phoneWith({now: '2026-09-01T18:00'});
    await storeWeightGoal(phone, 80, 70, '2026-03-01');
    return phone.core;
  }

  it.each([
    ['is retired at age 16', {birthDate: '2010-01-01'}, 0],
    ['stays retired after the 18th birthday', {birthDate: '2008-03-02'}, 0],
    ['runs if set on the 18th birthday', {birthDate: '2008-03-01'}, 1],
    ['is retired at a final BMI of 18.4', {heightCm: 195}, 0],
    ['runs at a final BMI of 18.6', {heightCm: 194}, 1],
  ])('%s', async (_, details, activeCount) => {
    const core = await openWithLossGoal();
    await correctBodyDetails(core, details);
    expect(await loadGoals(core)).toHaveLength(activeCount);
  });

  it('is reported as retired by that correction', async () => {
    const core = await openWithLossGoal();
    expect(await correctBodyDetails(core, {birthDate: '2010-01-01'})).toEqual({
      hasRetiredGoal: true,
    });
  });

  it('runs again once a mistyped birth date is corrected', async () => {
    const core = await openWithLossGoal();
    await correctBodyDetails(core, {birthDate: '2010-01-01'});
    await correctBodyDetails(core, {birthDate: '2001-01-01'});
    expect(await loadGoals(core)).toHaveLength(1);
  });
});

describe('a sleep target that is raised after the night', () => {
  async function openAfterRaise() {
    const phone = await phoneWith({
      now: '2026-06-03T09:00',
      samples: createNights('2026-06-01', [425, 425, 425, 440]),
    });
    await storeGoal(phone, 'sleep', 'day', 420, '2026-06-01');
    await storeGoal(phone, 'sleep', 'day', 435, '2026-06-03');
    return phone;
  }

  it('keeps that night in the streak', async () => {
    const phone = await openAfterRaise();
    await phone.setClock('2026-06-04T09:00');
    expect((await loadFirstCard(phone)).streak.current).toBe(4);
  });

  it('says that it starts tonight', async () => {
    expect((await loadFirstCard(await openAfterRaise())).progressText).toBe(
      '7 h 05 of 7 h last night · 7 h 15 from tonight',
    );
  });
});
