import type {DayMap} from '../../models/days';
import type {Goal} from '../../models/goal';
import type {ReportSection, ReportSeries} from '../../models/report';
import type {
  CalendarUnit,
  DateRange,
  Instant,
  LocalDate,
} from '../../models/time';
import {includesDate} from '../calendar/ranges';
import type {GoalLookup} from '../charts/dailyLayers';
import type {DateChartOptions} from '../charts/dateChart';
import {mapValues} from '../collections';
import type {Formatter} from '../format/formatter';
import {getDatedTargetOn} from '../goals/targets';
import {sum} from '../stats';

/** What every section of a report is built for. */
export interface ReportScope {
  range: DateRange;
  today: LocalDate;
  now: Instant;
  format: Formatter;
  tags: DayMap<string>;
  breaks: readonly DateRange[];
  goals: readonly Goal[];
}

export interface SectionResult extends ReportSection {
  /** Shown under the chart, only when the section leads its report. */
  leadSentence?: string;
  /** Its cell in the overview table, if the headline's figure alone would be ambiguous. */
  overviewText?: string;
  /** The section's part of `Report.series`. Empty ones are dropped. */
  series?: ReportSeries[];
}

export function selectDays<T>(days: DayMap<T>, range: DateRange): DayMap<T> {
  return mapValues(days, (day, date) =>
    includesDate(range, date) ? day : undefined,
  );
}

/** One figure of each day. Days for which `getValue` is undefined are left out. */
export function pluckDays<T>(
  days: DayMap<T>,
  getValue: (day: T) => number | undefined,
): DayMap {
  return mapValues(days, day => {
    const value = getValue(day);
    return value === undefined ? undefined : {value};
  });
}

export function sumDays(days: DayMap): number {
  return sum([...days.values()].map(({value}) => value));
}

export function getLastDate(days: DayMap<unknown>): LocalDate | undefined {
  return [...days.keys()].pop();
}

export function getChartOptions(
  name: string,
  {range, tags, breaks}: ReportScope,
): DateChartOptions {
  return {name, range, tags, breaks};
}

/**
 * The figure's target for one `period`, on each date, or undefined without a goal.
 * Sleep and weight targets are not sums, so a goal of any period has one.
 */
export function createGoalLookup(
  goals: readonly Goal[],
  id: string,
  period: CalendarUnit = 'day',
): GoalLookup | undefined {
  const isTimeInBed = id === 'timeInBed';
  const metric = isTimeInBed ? 'sleep' : id;
  const isSummed = metric !== 'sleep' && metric !== 'weight';
  const matching = goals.filter(
    goal => goal.metric === metric && (goal.period === period || !isSummed),
  );
  if (matching.length === 0) {
    return undefined;
  }
  return date => {
    for (const goal of matching) {
      const target = getDatedTargetOn(goal, date);
      if (target && Boolean(target.measuresTimeInBed) === isTimeInBed) {
        return target.value;
      }
    }
    return undefined;
  };
}
