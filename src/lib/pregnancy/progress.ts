import type {
  PregnancyInterval,
  PregnancyProgress,
} from '../../models/lifeStage';
import type {LocalDate} from '../../models/time';
import {addDays, daysBetween, earlierOf} from '../calendar/dates';

export const TERM_DAYS = 280;
/** A pregnancy that was never ended stops counting at 44 weeks. */
export const MAX_GESTATION_DAYS = 44 * 7;
export const SECOND_TRIMESTER_WEEK = 14;
export const THIRD_TRIMESTER_WEEK = 28;

function getDueDate({start, dueDate}: PregnancyInterval): LocalDate {
  return dueDate ?? addDays(start, TERM_DAYS);
}

/** The date of gestational age 0+0, counted back from the due date. */
export function getGestationStart(interval: PregnancyInterval): LocalDate {
  return addDays(getDueDate(interval), -TERM_DAYS);
}

function getTrimester(week: number): PregnancyProgress['trimester'] {
  if (week >= THIRD_TRIMESTER_WEEK) {
    return 3;
  }
  return week >= SECOND_TRIMESTER_WEEK ? 2 : 1;
}

/** Gestational age on `date`. The count stops at `interval.end`. */
export function computePregnancyProgress(
  interval: PregnancyInterval,
  date: LocalDate,
): PregnancyProgress {
  const dueDate = getDueDate(interval);
  const daysUntilDue = daysBetween(
    earlierOf(date, interval.end ?? date),
    dueDate,
  );
  const ageDays = Math.max(0, TERM_DAYS - daysUntilDue);
  const week = Math.floor(ageDays / 7);
  return {
    interval,
    dueDate,
    week,
    day: ageDays % 7,
    trimester: getTrimester(week),
    daysUntilDue,
  };
}
