import {z} from 'zod';
import {addDays, earlierOf, laterOf} from '../../lib/calendar/dates';
import {daysBefore, includesDate} from '../../lib/calendar/ranges';
import {groupBy} from '../../lib/collections';
import {INPUT_WEEKS} from '../../lib/plan/fitTraining';
import {buildSchedule} from '../../lib/plan/schedule';
import {
  BLOCK_WEEKS,
  getOpenRange,
  getWeekIndex,
  getWeekRange,
} from '../../lib/plan/weeks';
import type {ReadState} from '../../models/days';
import type {PlanWeek, TrainingPlan} from '../../models/plan';
import type {
  ScheduledSession,
  ScheduledWeek,
  ScheduleInput,
} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import type {Workout} from '../../models/workout';
import type {Core} from '../core';
import {BREAKS} from '../goals/breaks';
import {isPremium} from '../premium/premium';
import {singleRecord} from '../storage/collection';
import type {TaskOptions} from '../tasks';
import {PLAN_EDITS, PLAN_WEEKS, TRAINING_PLAN} from './collections';
import {loadReferencePace} from './referencePace';
import {loadTrainingLimits} from './trainingProfile';

/** See `ScheduleInput.localWorkoutIds`. It does not sync. */
export const LOCAL_WORKOUT_IDS = singleRecord(
  'planWorkoutIds',
  1,
  z.array(z.string()),
);

export interface ActivePlan {
  status: 'active';
  input: ScheduleInput;
  /** The weeks whose workouts were read, then those ahead, oldest first. */
  weeks: ScheduledWeek[];
  readState: ReadState;
}

export type PlanOverview =
  ActivePlan | {status: 'none'} | {status: 'locked'; hasPlan: boolean};

type PlanRecords = Pick<
  ScheduleInput,
  'breaks' | 'savedWeeks' | 'edits' | 'localWorkoutIds'
>;

export async function loadSavedWeeks(
  {records}: Core,
  plan: TrainingPlan,
): Promise<Map<LocalDate, PlanWeek>> {
  const weeks = await records.list(PLAN_WEEKS);
  return new Map(
    weeks
      .filter(({planId}) => planId === plan.id)
      .map(week => [week.weekStart, week]),
  );
}

async function loadPlanRecords(
  core: Core,
  plan: TrainingPlan,
): Promise<PlanRecords> {
  const [breaks, savedWeeks, weekEdits, workoutIds] = await Promise.all([
    core.records.list(BREAKS),
    loadSavedWeeks(core, plan),
    core.records.list(PLAN_EDITS),
    core.records.get(LOCAL_WORKOUT_IDS),
  ]);
  const edits = new Map(
    weekEdits
      .filter(({planId}) => planId === plan.id)
      .map(week => [week.weekStart, week.edits]),
  );
  return {breaks, savedWeeks, edits, localWorkoutIds: new Set(workoutIds)};
}

async function loadBlockPaces(
  core: Core,
  {plan, savedWeeks}: Pick<ScheduleInput, 'plan' | 'savedWeeks'>,
  workouts: readonly Workout[],
  options: TaskOptions,
): Promise<Map<LocalDate, number>> {
  const paces = new Map<LocalDate, number>();
  const currentIndex = getWeekIndex(plan, core.today());
  for (let index = BLOCK_WEEKS; index <= currentIndex; index += BLOCK_WEEKS) {
    const blockStart = getWeekRange(plan, index).from;
    if (plan.targetType === 'pace' && !savedWeeks.has(blockStart)) {
      const range = daysBefore(blockStart, 7 * INPUT_WEEKS);
      const recent = workouts.filter(({start}) =>
        includesDate(range, core.calendar.dateOf(start)),
      );
      const paceS = await loadReferencePace(core, recent, options);
      if (paceS !== undefined) {
        paces.set(blockStart, paceS);
      }
    }
  }
  return paces;
}

/** Reads workouts from the block before the last saved week. Earlier weeks rely on their saved records. */
async function loadActivePlan(
  core: Core,
  plan: TrainingPlan,
  {signal}: TaskOptions,
): Promise<ActivePlan> {
  const today = core.today();
  const records = await loadPlanRecords(core, plan);
  const lastSaved = [...records.savedWeeks.keys()].pop() ?? plan.startsOn;
  const openRange = getOpenRange(plan, earlierOf(lastSaved, today));
  // The first open week's volume depends on the week before it.
  const from = laterOf(plan.startsOn, addDays(openRange.from, -7));
  const [{workouts, unreadable, ...readState}, limits] = await Promise.all([
    core.health.workouts({from: earlierOf(from, today), to: today}, {signal}),
    loadTrainingLimits(core),
  ]);
  const input: ScheduleInput = {
    ...records,
    plan,
    today,
    pregnancies: limits.pregnancies,
    maxBpm: limits.maxHeartRate?.bpm,
    workoutsByDate: groupBy(
      workouts.filter(({sport}) => sport === plan.sport),
      ({start}) => core.calendar.dateOf(start),
    ),
    isReadable: date => date >= from && !unreadable.has(date),
    blockPaces: await loadBlockPaces(core, {...records, plan}, workouts, {
      signal,
    }),
  };
  const weeks = buildSchedule(input).filter(
    ({range}) => range.from >= openRange.from,
  );
  return {status: 'active', input, weeks, readState};
}

/** The training plan as it stands now. It saves no record. */
export async function loadTrainingPlan(
  core: Core,
  options: TaskOptions = {},
): Promise<PlanOverview> {
  const plan = await core.records.get(TRAINING_PLAN);
  if (!(await isPremium(core))) {
    return {status: 'locked', hasPlan: plan !== undefined};
  }
  return plan ? loadActivePlan(core, plan, options) : {status: 'none'};
}

/** The sessions still to do, from today to `lastDate`. Empty without premium or a plan. */
export async function loadUpcomingSessions(
  core: Core,
  lastDate: LocalDate,
): Promise<ScheduledSession[]> {
  const overview = await loadTrainingPlan(core);
  return (overview.status === 'active' ? overview.weeks : [])
    .flatMap(({sessions}) => sessions)
    .filter(({state, date}) => state === 'planned' && date <= lastDate);
}
