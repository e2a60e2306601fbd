import type {Break} from '../../models/break';
import type {StageInterval} from '../../models/lifeStage';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays, daysBetween, laterOf} from '../calendar/dates';
import {dayCount, includesDate} from '../calendar/ranges';
import {compareText} from '../collections';
import {getLifeStageOn} from '../cycle/lifeStage';

export const FULL_PERCENT = 100;
export const EASIER_PERCENT = 70;
const SECOND_STAGE_PERCENT = 85;
const STAGE_DAYS = 7;
const LONG_BREAK_DAYS = 14;

/** Consecutive days covered by one or more breaks. */
export interface BreakPeriod extends DateRange {
  hasIllness: boolean;
}

/** Merges overlapping and adjacent breaks. The result is in date order. */
export function mergeBreaks(breaks: readonly Break[]): BreakPeriod[] {
  const periods: BreakPeriod[] = [];
  const sorted = [...breaks].sort((a, b) => compareText(a.start, b.start));
  for (const {start, end, reason} of sorted) {
    const last = periods.at(-1);
    if (last && start <= addDays(last.to, 1)) {
      last.to = laterOf(last.to, end);
      last.hasIllness ||= reason === 'ill';
    } else {
      periods.push({from: start, to: end, hasIllness: reason === 'ill'});
    }
  }
  return periods;
}

export function findBreakPeriod(
  periods: readonly BreakPeriod[],
  date: LocalDate,
): BreakPeriod | undefined {
  return periods.find(period => includesDate(period, date));
}

function getPercentAfterPeriod(period: BreakPeriod, date: LocalDate): number {
  const elapsedDays = daysBetween(period.to, date);
  const lengthDays = dayCount(period);
  if (elapsedDays < 1 || (!period.hasIllness && lengthDays < LONG_BREAK_DAYS)) {
    return FULL_PERCENT;
  }
  if (elapsedDays <= STAGE_DAYS) {
    return EASIER_PERCENT;
  }
  return lengthDays > STAGE_DAYS && elapsedDays <= 2 * STAGE_DAYS
    ? SECOND_STAGE_PERCENT
    : FULL_PERCENT;
}

/** The percentage of its full duration that a session on `date` has after illness or a long break. */
export function getReturnPercent(
  periods: readonly BreakPeriod[],
  date: LocalDate,
): number {
  return Math.min(
    FULL_PERCENT,
    ...periods.map(period => getPercentAfterPeriod(period, date)),
  );
}

/** True in a break for illness and for the first week after it. */
export function isIllOrReturning(
  breaks: readonly Break[],
  date: LocalDate,
): boolean {
  return mergeBreaks(breaks).some(
    ({from, to, hasIllness}) =>
      hasIllness && includesDate({from, to: addDays(to, STAGE_DAYS)}, date),
  );
}

/** True in a pregnancy and for 12 weeks after it. */
export function hasPregnancyLimits(
  pregnancies: readonly StageInterval[],
  date: LocalDate,
): boolean {
  if (pregnancies.length === 0) {
    return false;
  }
  const {stage, isAfterPregnancy} = getLifeStageOn(pregnancies, date);
  return stage === 'pregnancy' || isAfterPregnancy;
}
