import type {Core} from '../../src/data/core';
import {TRAINING_PLAN} from '../../src/data/plan/collections';
import {loadTrainingPlan, type ActivePlan} from '../../src/data/plan/loadPlan';
import {groupBy} from '../../src/lib/collections';
import {buildSchedule, createEmptyInput} from '../../src/lib/plan/schedule';
import type {Break} from '../../src/models/break';
import type {TrainingPlan} from '../../src/models/plan';
import type {ScheduleInput} from '../../src/models/planSchedule';
import type {Weekday} from '../../src/models/time';
import {phoneWith} from './phone';

/** A Monday. */
export const PLAN_START = '2027-01-04';

/** By default, 150 minutes of running: 33 on Monday, Tuesday and Thursday, and 51 on Sunday. */
export function createPlan({
  weekdays = [1, 2, 4, 0],
  ...overrides
}: Partial<TrainingPlan> & {weekdays?: Weekday[]} = {}): TrainingPlan {
  return {
    id: 'plan',
    sport: 'run',
    startsOn: PLAN_START,
    firstWeekday: 1,
    isStarter: false,
    volumeMin: 150,
    longWeight: overrides.isStarter ? 1 : 1.5,
    targetType: 'hr',
    targetBasis: 180,
    trainingDays: [{from: PLAN_START, weekdays, longWeekday: weekdays.at(-1)}],
    ...overrides,
  };
}

export function createBreak(
  start: string,
  end: string,
  reason: Break['reason'] = 'away',
): Break {
  return {id: `${start}/${end}`, start, end, reason};
}

type InputOptions = Partial<ScheduleInput> & {
  workouts?: [date: string, minutes: number][];
};

export function createInput({
  plan = createPlan(),
  today = PLAN_START,
  workouts = [],
  ...overrides
}: InputOptions = {}): ScheduleInput {
  const rows = workouts.map(([date, minutes]) => ({
    id: `${date}/${minutes}`,
    date,
    activeS: minutes * 60,
  }));
  return {
    ...createEmptyInput(plan, today),
    workoutsByDate: groupBy(rows, ({date}) => date),
    ...overrides,
  };
}

export function buildWeeks(options?: InputOptions) {
  return buildSchedule(createInput(options));
}

type PhoneOptions = Parameters<typeof phoneWith>[0] & {plan?: TrainingPlan};

export async function openPhoneWithPlan({
  plan = createPlan(),
  ...options
}: PhoneOptions = {}) {
  const phone = await phoneWith({premium: true, ...options});
  await phone.core.records.put(TRAINING_PLAN, plan);
  return phone;
}

export async function loadWeeks(core: Core) {
  return ((await loadTrainingPlan(core)) as ActivePlan).weeks;
}
