import type {DayMap} from '../../models/days';
import type {InsightDriver, InsightOutcome} from '../../models/insight';
import type {DateRange, LocalDate} from '../../models/time';
import {addMonths, startOfMonth} from '../calendar/dates';
import {datesIn, daysBefore} from '../calendar/ranges';
import {isDefined} from '../collections';
import {standardDeviation} from '../stats';
import {adjustSeries, type DailyValues} from './adjustment';
import {runPairTests, type InsightRun} from './findings';
import {isNightOutcome, NIGHT_MIN_EFFECTS} from './pairs';

const WINDOW_DAYS = 365;

export interface InsightInputs {
  drivers: {driver: InsightDriver; values: DayMap<number>}[];
  outcomes: {outcome: InsightOutcome; values: DayMap<number>}[];
}

/**
 * The days analysed by the run of `monthsAgo` months ago. A window ends with a
 * calendar month, because testing again every day would multiply false positives.
 */
export function getRunWindow(today: LocalDate, monthsAgo: number): DateRange {
  return daysBefore(addMonths(startOfMonth(today), -monthsAgo), WINDOW_DAYS);
}

function getMinEffect(outcome: InsightOutcome, values: DailyValues): number {
  return isNightOutcome(outcome)
    ? NIGHT_MIN_EFFECTS[outcome]
    : (standardDeviation(values.filter(isDefined)) ?? Infinity) / 3;
}

export function analyseWindow(
  {drivers, outcomes}: InsightInputs,
  range: DateRange,
): InsightRun {
  const dates = datesIn(range);
  const alignValues = (values: DayMap<number>): DailyValues =>
    dates.map(date => values.get(date));
  return runPairTests(
    drivers.map(({driver, values}) => ({
      driver,
      series: adjustSeries(alignValues(values)),
    })),
    outcomes.map(({outcome, values}) => {
      const series = adjustSeries(alignValues(values));
      return {outcome, series, minEffect: getMinEffect(outcome, series.values)};
    }),
  );
}
