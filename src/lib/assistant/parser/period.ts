import type {DateRange, LocalDate, Weekday} from '../../../models/time';
import {addUnits, getUnitRange, type PeriodUnit} from './periodMath';

export interface Period {
  /** It can extend past today. */
  range: DateRange;
  /** Set if `range` is one whole calendar unit. */
  unit?: PeriodUnit;
  /** How often the name recurs, where the text leaves the occurrence open, as "Monday" and "March" do. */
  recurrence?: 'week' | 'year';
  /** How far the period lies before another one, if the question or the previous one has one. */
  offset?: {unit: PeriodUnit; count: number; keepsLength?: boolean};
  dayPart?: 'night' | 'morning';
}

export interface DateContext {
  today: LocalDate;
  weekStart: Weekday;
  region: string;
}

export type PeriodRule = [
  pattern: string,
  resolve: (groups: string[], context: DateContext) => Period | undefined,
];

export const parseUnit = (word: string): PeriodUnit =>
  word === 'night' ? 'day' : (word as PeriodUnit);

export function resolveUnitsAgo(
  unit: PeriodUnit,
  count: number,
  {today, weekStart}: DateContext,
): Period {
  return {
    range: getUnitRange(addUnits(today, unit, -count), unit, weekStart),
    unit,
  };
}
