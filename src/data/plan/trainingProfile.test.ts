import {describe, expect, test} from 'vitest';
import {at, phoneWith, workout} from '../../../test/support/phone';
import {createBreak} from '../../../test/support/trainingPlan';
import {addDays} from '../../lib/calendar/dates';
import {proposePlan} from '../../lib/plan/planProposal';
import type {Sport} from '../../models/sport';
import {BREAKS} from '../goals/breaks';
import {loadTrainingProfile} from './trainingProfile';

/** The Monday six full weeks before the default clock's week. */
const INPUT_START = '2026-11-23';
const person = {birthDate: '1986-06-01'};

/** `minutesByDay` runs from Monday to Sunday, with 0 for no workout. */
function createWeek(
  weekIndex: number,
  minutesByDay: number[],
  sport: Sport = 'run',
) {
  return minutesByDay.flatMap((minutes, dayIndex) => {
    const date = addDays(INPUT_START, 7 * weekIndex + dayIndex);
    return minutes > 0 ? [workout(sport, `${date}T08:00`, minutes)] : [];
  });
}

const repeatWeek = (minutesByDay: number[], sport?: Sport) =>
  [0, 1, 2, 3, 4, 5].flatMap(index => createWeek(index, minutesByDay, sport));

const RUNS = [140, 160, 120, 150, 170, 150].flatMap((total, index) =>
  createWeek(index, [25, 25, 0, 25, 0, 0, total - 75]),
);

async function loadProfile(workouts, options = {}) {
  const {core} = await phoneWith({workouts, person, ...options});
  return loadTrainingProfile(core);
}

const propose = async (workouts, choices = {}) =>
  proposePlan(await loadProfile(workouts), choices);

describe('fitting', () => {
  test('takes the median week, the usual days and the longest day', async () => {
    expect(await propose(RUNS)).toMatchObject({
      volumeMin: 150,
      days: {weekdays: [1, 2, 4, 0], longWeekday: 0},
    });
  });

  test.each([
    [
      [30, 30, 0, 30, 0, 0, 60],
      [33, 33, 33, 51],
    ],
    [
      [40, 40, 0, 40, 0, 0, 100],
      [40, 40, 40, 100],
    ],
    [
      [31, 31, 31, 31, 31, 0, 31],
      [30, 30, 30, 30, 30, 36],
    ],
  ])('splits a usual week of %j into %j', async (minutesByDay, expected) => {
    const {sampleWeek} = await propose(repeatWeek(minutesByDay));
    expect(sampleWeek.map(({durationMin}) => durationMin)).toEqual(expected);
  });

  test('suggests the sport with the most minutes', async () => {
    const rides = repeatWeek([0, 0, 0, 0, 0, 200, 0], 'ride');
    expect((await propose([...RUNS, ...rides])).fit.sport).toBe('ride');
  });

  test('leaves out weeks with a break', async () => {
    const {core} = await phoneWith({workouts: RUNS});
    await core.records.put(BREAKS, createBreak('2026-12-27', '2026-12-28'));
    expect(proposePlan(await loadTrainingProfile(core)).volumeMin).toBe(145);
  });

  test('leaves out weeks before the first workout', async () => {
    const runs = [60, 80, 100, 120].flatMap((total, index) =>
      createWeek(index + 2, [30, 0, 0, total - 30]),
    );
    expect((await propose(runs)).volumeMin).toBe(90);
  });

  test('one short run a week becomes two sessions far apart, of 40 minutes in all', async () => {
    expect(await propose(repeatWeek([0, 0, 0, 0, 0, 0, 30]))).toMatchObject({
      volumeMin: 40,
      days: {weekdays: [3, 0]},
    });
  });

  test('daily training keeps one rest day', async () => {
    const {days} = await propose(repeatWeek(Array(7).fill(30)));
    expect(days.weekdays).toHaveLength(6);
  });

  test('three weeks of training give the starter plan', async () => {
    expect((await propose(RUNS.slice(12))).plan).toMatchObject({
      isStarter: true,
      sport: 'run',
      volumeMin: 75,
      trainingDays: [{weekdays: [1, 3, 6]}],
    });
  });

  test('no training gives walks of 25 minutes at 65% of the maximum heart rate', async () => {
    expect((await propose([])).sampleWeek).toMatchObject(
      Array(3).fill({sport: 'walk', durationMin: 25, targetValue: 117}),
    );
  });
});

describe('choices', () => {
  test.each([
    [[4, 0], 75],
    [[1, 2, 4, 5, 0], 150],
  ])('weekdays %j give %i minutes', async (weekdays, expected) => {
    const proposal = await propose(RUNS, {days: {weekdays, longWeekday: 0}});
    expect(proposal.volumeMin).toBe(expected);
  });

  test('one weekday gives no plan', async () => {
    const days = {weekdays: [0], longWeekday: 0};
    expect((await propose(RUNS, {days})).plan).toBeUndefined();
  });

  test('a plan with no training day left this week starts next week', async () => {
    const days = {weekdays: [1, 3], longWeekday: 3};
    expect((await propose(RUNS, {days})).plan.startsOn).toBe('2027-01-11');
  });

  test('there is no plan without a pace or a maximum heart rate', async () => {
    expect(
      proposePlan(await loadProfile(RUNS, {person: {}})).plan,
    ).toBeUndefined();
  });
});

describe('the reference pace', () => {
  const START = '2026-12-12T08:00';

  /** 5 km due north at 4:00/km, then 1 km at 10:00/km. */
  function createRoutedRun() {
    const run = workout('run', START, 30, {distanceM: 6000, route: 'present'});
    const points = Array.from({length: 121}, (_, index) => ({
      lat: 50 + (index * 50) / 111_195,
      lon: 10,
      t: at(START) + 12_000 * index + 18_000 * Math.max(0, index - 100),
    }));
    return {workouts: [run], routes: {[run.id]: points}};
  }

  test('10 km in 52:00 gives 6:29/km easy and 5:23/km quality', async () => {
    const race = workout('run', START, 52, {distanceM: 10_000});
    const {sampleWeek} = await propose([...RUNS, race]);
    expect(sampleWeek.map(({targetValue}) => targetValue)).toEqual([
      389, 389, 323, 389,
    ]);
  });

  test.each([
    ['under 5 km', 30, 4999],
    ['at walking speed', 60, 5000],
    ['at cycling speed', 30, 20_000],
  ])('ignores a run %s', async (_, minutes, distanceM) => {
    const profile = await loadProfile([
      workout('run', START, minutes, {distanceM}),
    ]);
    expect(profile.referencePaceS).toBeUndefined();
  });

  test('comes from the fastest 5 km of a route', async () => {
    const {core} = await phoneWith(createRoutedRun());
    expect((await loadTrainingProfile(core)).referencePaceS).toBeCloseTo(
      240,
      0,
    );
  });

  test('needs no second read of a route', async () => {
    const {core, store} = await phoneWith(createRoutedRun());
    await loadTrainingProfile(core);
    store.traffic.rows = 0;
    await loadTrainingProfile(core);
    expect(store.traffic.rows).toBe(0);
  });
});
