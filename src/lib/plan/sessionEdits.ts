import type {SessionEdit} from '../../models/plan';
import type {ScheduledSession, ScheduleInput} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import {datesIn} from '../calendar/ranges';
import {getBreakDates} from '../goals/breaks';
import {matchesDuration} from './matching';
import type {SessionInWeek} from './schedule';

export interface MoveOption {
  date: LocalDate;
  /** `swap` exchanges two sessions; `match` moves onto a workout that completes the session. */
  effect: 'move' | 'swap' | 'match';
}

function getMoveEffect(
  {today, workoutsByDate}: ScheduleInput,
  {week, session}: SessionInWeek,
  date: LocalDate,
): MoveOption['effect'] | undefined {
  const occupant = week.sessions.find(other => other.date === date);
  if (occupant) {
    const canSwap =
      session.state === 'planned' &&
      occupant.state === 'planned' &&
      occupant.availableFrom <= session.date;
    return canSwap ? 'swap' : undefined;
  }
  const workouts = workoutsByDate.get(date) ?? [];
  if (workouts.some(item => matchesDuration(item, session.durationMin))) {
    return 'match';
  }
  return date >= today ? 'move' : undefined;
}

/** The days that a session can move to. It stays in its week, since volume adapts week by week. */
export function listMoveOptions(
  input: ScheduleInput,
  {week, session}: SessionInWeek,
): MoveOption[] {
  if (session.state === 'done') {
    return [];
  }
  const breakDates = getBreakDates(input.breaks, week.range);
  return datesIn(week.range)
    .filter(date => date >= session.availableFrom)
    .filter(date => date !== session.date && !breakDates.has(date))
    .flatMap(date => {
      const effect = getMoveEffect(input, {week, session}, date);
      return effect ? [{date, effect}] : [];
    });
}

function mergeEdit(
  edits: readonly SessionEdit[],
  change: SessionEdit,
): SessionEdit[] {
  const existing = edits.find(edit => edit.sessionId === change.sessionId);
  const merged = {...existing, ...change};
  const others = edits.filter(edit => edit !== existing);
  return merged.move || merged.isEasier ? [...others, merged] : others;
}

function createMove(
  {id, role}: ScheduledSession,
  date: LocalDate,
): SessionEdit {
  return {sessionId: id, move: {date, role}};
}

/** The week's edits after moving the session to `date`. A session already there takes its place. */
export function moveSession(
  {week, session}: SessionInWeek,
  date: LocalDate,
): SessionEdit[] {
  const edits = mergeEdit(week.edits, createMove(session, date));
  const occupant = week.sessions.find(other => other.date === date);
  return occupant
    ? mergeEdit(edits, createMove(occupant, session.date))
    : edits;
}

/** The week's edits after making the session easier, or restoring it. */
export function setSessionEasier(
  {week, session}: SessionInWeek,
  isEasier: boolean,
): SessionEdit[] {
  return mergeEdit(week.edits, {sessionId: session.id, isEasier});
}

export function canMakeEasier({state, reduction}: ScheduledSession): boolean {
  return state === 'planned' && reduction === undefined;
}
