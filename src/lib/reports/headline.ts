import {textOf} from '../../i18n';
import type {Change, Headline} from '../../models/report';
import type {DateRange} from '../../models/time';
import {daysBetween} from '../calendar/dates';
import {dayCount} from '../calendar/ranges';
import {averageIn, latestOf, type DayValue} from '../health/series';
import {mean} from '../stats';
import {describeChange, formatRangeLength, isComparable} from './comparison';
import {getFirstRecordDate, type DailyFigure} from './dailyFigure';
import {getPreviousRange} from './periods';
import {selectDays, sumDays, type ReportScope} from './scope';
import {formatRangeDate} from './statBlocks';

/** Records must begin within this share of the previous period for its total to be compared. */
const MAX_UNCOVERED_SHARE = 0.1;
const MAX_NAMED_RANGE_DAYS = 366;

const t = textOf('reports');

function getCaptionKey({
  kind,
  isTotal,
}: DailyFigure): 'nights' | 'totals' | 'days' {
  if (kind === 'sleep') {
    return 'nights';
  }
  return isTotal ? 'totals' : 'days';
}

/** The mean of `completeDays` or, with none, the last day that has a value. */
export function createMeanHeadline(
  figure: DailyFigure,
  completeDays: readonly DayValue[],
  scope: ReportScope,
): Headline {
  const {range, today, format} = scope;
  const {measure, isTotal} = figure;
  const count = completeDays.length;
  const average = mean(completeDays.map(({value}) => value));
  const previous = averageIn(figure, getPreviousRange(range));
  const change =
    average !== undefined && previous && isComparable(count, previous.dayCount)
      ? describeChange(average - previous.value, measure, format)
      : undefined;
  if (count > 1) {
    const caption = t(`caption.${getCaptionKey(figure)}`, {
      count,
      number: format.number(count),
    });
    return {figure: format.figure(measure, average), caption, change};
  }
  const day =
    completeDays.at(0) ??
    latestOf({...figure, days: selectDays(figure.days, range)});
  const date = day?.date ?? range.to;
  return {
    figure: format.figure(measure, day?.value),
    caption:
      isTotal && date === today
        ? t('caption.soFar')
        : t('caption.on', {date: formatRangeDate(date, scope)}),
    change,
  };
}

function sumRange({days}: DailyFigure, range: DateRange): number {
  return sumDays(selectDays(days, range));
}

function compareTotals(
  figure: DailyFigure,
  {range, format}: ReportScope,
): Change | undefined {
  const previous = getPreviousRange(range);
  const isCovered =
    daysBetween(previous.from, getFirstRecordDate(figure)) <=
      dayCount(previous) * MAX_UNCOVERED_SHARE &&
    ![...figure.unreadable].some(date => date >= previous.from);
  const difference = sumRange(figure, range) - sumRange(figure, previous);
  return isCovered
    ? describeChange(difference, figure.measure, format)
    : undefined;
}

/** The sum over the range, today included. */
export function createTotalHeadline(
  figure: DailyFigure,
  scope: ReportScope,
): Headline {
  const {range, format} = scope;
  return {
    figure: format.figure(figure.measure, sumRange(figure, range)),
    caption:
      dayCount(range) > MAX_NAMED_RANGE_DAYS
        ? t('caption.total')
        : t('caption.sum', {period: formatRangeLength(range)}),
    change: compareTotals(figure, scope),
  };
}
