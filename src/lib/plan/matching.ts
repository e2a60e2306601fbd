import type {ValueRange} from '../../models/measure';
import type {
  MatchableWorkout,
  ScheduledSession,
  ScheduleInput,
} from '../../models/planSchedule';
import type {LocalDate} from '../../models/time';
import {startOfWeek} from '../calendar/dates';
import {maxBy} from '../collections';

const TOLERANCE_PERCENT = 30;

export function matchesDuration(
  {activeS}: MatchableWorkout,
  durationMin: number,
): boolean {
  const plannedS = 60 * durationMin;
  return 100 * Math.abs(activeS - plannedS) <= TOLERANCE_PERCENT * plannedS;
}

/** The whole minutes that match a session of `durationMin`. */
export function getMatchingMinutes(durationMin: number): ValueRange {
  const toleranceMin = Math.floor((durationMin * TOLERANCE_PERCENT) / 100);
  return {min: durationMin - toleranceMin, max: durationMin + toleranceMin};
}

/** The saved match for `date` if this phone cannot verify it: the day is unreadable, or the workout is another phone's. */
function findUnverifiableMatch(
  input: ScheduleInput,
  date: LocalDate,
): string | undefined {
  const savedId = input.savedWeeks
    .get(startOfWeek(date, input.plan.firstWeekday))
    ?.sessions.find(session => session.date === date)?.matchedWorkoutId;
  if (!savedId) {
    return undefined;
  }
  const isLocal =
    input.localWorkoutIds.has(savedId) ||
    input.workoutsByDate.get(date)?.some(({id}) => id === savedId);
  return isLocal && input.isReadable(date) ? undefined : savedId;
}

export type SessionMatch = Pick<
  ScheduledSession,
  'matchedWorkoutId' | 'matchedWorkout' | 'unmatchedWorkout'
>;

/** A day holds at most one session, so a workout can match only one. */
export function matchSession(
  input: ScheduleInput,
  date: LocalDate,
  durationMin: number,
): SessionMatch {
  const closest = maxBy(
    input.workoutsByDate.get(date) ?? [],
    ({activeS}) => -Math.abs(activeS - 60 * durationMin),
  );
  const savedId = findUnverifiableMatch(input, date);
  return closest && matchesDuration(closest, durationMin)
    ? {matchedWorkoutId: savedId ?? closest.id, matchedWorkout: closest}
    : {matchedWorkoutId: savedId ?? null, unmatchedWorkout: closest};
}
