import type {PlanWeek, TrainingPlan} from '../../models/plan';
import type {
  ScheduledSession,
  ScheduledWeek,
  ScheduleInput,
} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import {includesDate} from '../calendar/ranges';
import {mergeBreaks} from './restrictions';
import {scheduleWeek, type QueuedSession} from './scheduleWeek';
import {getFirstWeekParameters, getNextWeekParameters} from './weekParameters';
import {getOpenRange} from './weeks';

/** The input of a plan with no workouts, breaks, edits or saved weeks. */
export function createEmptyInput(
  plan: TrainingPlan,
  today: LocalDate,
): ScheduleInput {
  return {
    plan,
    today,
    breaks: [],
    pregnancies: [],
    workoutsByDate: new Map(),
    isReadable: () => true,
    localWorkoutIds: new Set(),
    savedWeeks: new Map(),
    edits: new Map(),
    blockPaces: new Map(),
  };
}

function setResumeDates(sessions: readonly ScheduledSession[]): void {
  const resumeDates = new Map(
    sessions
      .filter(({state}) => state !== 'paused')
      .flatMap(({date, pausedDates}) =>
        pausedDates.map(pausedDate => [pausedDate, date] as const),
      ),
  );
  for (const session of sessions) {
    session.resumesOn = resumeDates.get(session.date);
  }
}

/**
 * Replays the plan from its first week to the end of its open range. The result
 * depends only on `input`, never on when or how often it was computed before.
 */
export function buildSchedule(input: ScheduleInput): ScheduledWeek[] {
  const context = {...input, breakPeriods: mergeBreaks(input.breaks)};
  const lastDate = getOpenRange(input.plan, input.today).to;
  const weeks: ScheduledWeek[] = [];
  let backlog: QueuedSession[] = [];
  let parameters = getFirstWeekParameters(context);
  // Weeks after `lastDate` are computed only to find where paused sessions resume.
  while (
    parameters.range.from <= lastDate ||
    backlog.some(({pausedDates}) => pausedDates[0] <= lastDate)
  ) {
    const result = scheduleWeek(context, parameters, backlog);
    weeks.push(result.week);
    backlog = result.backlog;
    parameters = getNextWeekParameters(context, result.week);
  }
  setResumeDates(weeks.flatMap(({sessions}) => sessions));
  return weeks.filter(({range}) => range.from <= lastDate);
}

export interface SessionInWeek {
  week: ScheduledWeek;
  session: ScheduledSession;
}

export function findSessionOn(
  weeks: readonly ScheduledWeek[],
  date: LocalDate,
): SessionInWeek | undefined {
  const week = weeks.find(({range}) => includesDate(range, date));
  const session = week?.sessions.find(candidate => candidate.date === date);
  return week && session && {week, session};
}

/** The record that syncs. It holds no workout figure and no `missed` state. */
export function toPlanWeek(planId: string, week: ScheduledWeek): PlanWeek {
  return {
    id: `${planId}/${week.index}`,
    planId,
    weekStart: week.range.from,
    volumeMin: week.volumeMin,
    targetBasis: week.targetBasis,
    sessions: week.sessions.map(({state, ...session}) => ({
      id: session.id,
      date: session.date,
      sport: session.sport,
      durationMin: session.durationMin,
      targetType: session.targetType,
      targetValue: session.targetValue,
      matchedWorkoutId: session.matchedWorkoutId,
      state: state === 'done' || state === 'paused' ? state : 'planned',
    })),
  };
}
