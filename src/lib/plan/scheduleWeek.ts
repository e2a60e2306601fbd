import type {SessionEdit, SessionRole} from '../../models/plan';
import type {
  ScheduledSession,
  ScheduledWeek,
  WeekParameters,
} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import {addDays, weekdayOf} from '../calendar/dates';
import {datesIn, includesDate} from '../calendar/ranges';
import {compareText, isDefined, unique} from '../collections';
import {matchSession} from './matching';
import {createPrescription} from './prescription';
import {
  findBreakPeriod,
  getReturnPercent,
  hasPregnancyLimits,
} from './restrictions';
import {getWeekdayRole} from './trainingDays';
import type {ScheduleContext} from './weekParameters';

/** A session that has no date yet. */
export type QueuedSession = Pick<
  ScheduledSession,
  'role' | 'pausedDates' | 'availableFrom'
>;

/** A training day, on the date that the user moved it to. */
interface Slot {
  id: string;
  date: LocalDate;
  role: SessionRole;
  edit?: SessionEdit;
}

function listSlots(
  {plan}: ScheduleContext,
  {range, days}: WeekParameters,
  edits: readonly SessionEdit[],
): Slot[] {
  return datesIn(range)
    .filter(date => date >= plan.startsOn)
    .filter(date => !plan.suspensions?.some(each => includesDate(each, date)))
    .filter(date => days.weekdays.includes(weekdayOf(date)))
    .map(date => {
      const edit = edits.find(({sessionId}) => sessionId === date);
      const role = getWeekdayRole(days, weekdayOf(date));
      return {id: date, date: edit?.move?.date ?? date, role, edit};
    });
}

/** Ignores the week's edits if they put two sessions on one day, as they can after a change of training days. */
function listValidSlots(
  context: ScheduleContext,
  week: WeekParameters,
): Slot[] {
  const edits = context.edits.get(week.range.from) ?? [];
  const slots = listSlots(context, week, edits);
  const hasCollision =
    unique(slots.map(({date}) => date)).length < slots.length;
  return hasCollision ? listSlots(context, week, []) : slots;
}

/** The first session available on the slot's date, preferring the role that the user moved there. */
function findQueueIndex(queue: readonly QueuedSession[], slot: Slot): number {
  const available = queue.filter(item => item.availableFrom <= slot.date);
  const moved = available.find(({role}) => role === slot.edit?.move?.role);
  return queue.indexOf(moved ?? available[0]);
}

function getUnmatchedState(
  context: ScheduleContext,
  date: LocalDate,
): ScheduledSession['state'] {
  if (findBreakPeriod(context.breakPeriods, date)) {
    return 'paused';
  }
  if (date >= context.today) {
    return 'planned';
  }
  return context.isReadable(date) ? 'missed' : 'unread';
}

function createSession(
  context: ScheduleContext,
  week: WeekParameters,
  {id, date, edit}: Slot,
  queued: QueuedSession,
): ScheduledSession {
  const prescription = createPrescription(context.plan, week, queued.role, {
    returnPercent: getReturnPercent(context.breakPeriods, date),
    hasPregnancyLimits: hasPregnancyLimits(context.pregnancies, date),
    isEasier: edit?.isEasier ?? false,
  });
  const match = matchSession(context, date, prescription.durationMin);
  const state = match.matchedWorkoutId
    ? 'done'
    : getUnmatchedState(context, date);
  return {id, date, state, ...queued, ...prescription, ...match};
}

/**
 * Each training day enqueues its own session and takes the first available one, so
 * paused sessions come first after a break and push the others back. Only paused
 * sessions are carried over: once none is left, each weekday has its own role again.
 */
export function scheduleWeek(
  context: ScheduleContext,
  parameters: WeekParameters,
  backlog: readonly QueuedSession[],
): {week: ScheduledWeek; backlog: QueuedSession[]} {
  const slots = listValidSlots(context, parameters);
  const queue = [...backlog];
  const sessions: ScheduledSession[] = [];
  for (const slot of slots) {
    queue.push({
      role: slot.role,
      pausedDates: [],
      availableFrom: context.plan.startsOn,
    });
    const queueIndex = findQueueIndex(queue, slot);
    const session = createSession(context, parameters, slot, queue[queueIndex]);
    const period = findBreakPeriod(context.breakPeriods, slot.date);
    if (period && session.state === 'paused') {
      queue[queueIndex] = {
        role: session.role,
        pausedDates: [...session.pausedDates, slot.date],
        availableFrom: addDays(period.to, 1),
      };
    } else {
      queue.splice(queueIndex, 1);
    }
    sessions.push(session);
  }
  return {
    week: {
      ...parameters,
      sessions: sessions.sort((a, b) => compareText(a.date, b.date)),
      edits: slots.map(({edit}) => edit).filter(isDefined),
    },
    backlog: queue.filter(({pausedDates}) => pausedDates.length > 0),
  };
}
