import {casual, GB} from 'chrono-node/en';
import type {DateRange, Weekday} from '../../../models/time';
import {addDays, startOfWeek, yearOf} from '../../calendar/dates';
import {oneDay} from '../../calendar/ranges';
import {twoDigits} from '../../format/numbers';
import {writesMonthFirst} from '../../format/regions';
import {HOLIDAYS} from './holidays';
import {
  addUnits,
  getMonthsRange,
  getTrailingRange,
  getUnitRange,
} from './periodMath';
import {
  parseUnit,
  resolveUnitsAgo,
  type DateContext,
  type Period,
  type PeriodRule,
} from './period';

const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec';
export const WEEKDAY =
  'sunday|monday|tuesday|wednesday|thursday|friday|saturday|sun|mon|tues|tue|wed|thurs|thu|fri|sat';
const YEAR = '20[1-3]\\d';
const YEAR_SUFFIX = `(?: (?:of |in )?(${YEAR}|this year|last year))?`;
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const SEASON_START_MONTHS: Record<string, number> = {
  spring: 2,
  summer: 5,
  autumn: 8,
  fall: 8,
  winter: 11,
};
const SOUTHERN_REGIONS = ['AU', 'NZ', 'ZA', 'AR', 'BR', 'CL', 'UY'];

const findNameIndex = (names: string, name: string): number =>
  names.split('|').findIndex(each => each.startsWith(name));
export const parseWeekday = (name: string): Weekday =>
  findNameIndex(WEEKDAY, name) as Weekday;

/** In the year that `yearText` names or, without one, the latest occurrence that has begun. */
function resolveAnnual(
  getRange: (year: number) => DateRange | undefined,
  yearText: string | undefined,
  {today}: DateContext,
  mustBeOver = false,
): Period | undefined {
  const thisYear = yearOf(today);
  if (yearText) {
    const range = getRange(
      Number(yearText) || (yearText === 'last year' ? thisYear - 1 : thisYear),
    );
    return range && {range};
  }
  const range = [0, 1, 2, 3]
    .map(yearsAgo => getRange(thisYear - yearsAgo))
    .find(each => each && (mustBeOver ? each.to < today : each.from <= today));
  return range && {range, recurrence: 'year'};
}

function resolveMonth(
  [modifier, name, yearText]: (string | undefined)[],
  context: DateContext,
): Period | undefined {
  const monthIndex = findNameIndex(MONTH, name ?? '');
  const period = resolveAnnual(
    year => getMonthsRange(year, monthIndex),
    yearText,
    context,
    modifier === 'last',
  );
  return period && {...period, unit: 'month'};
}

/** `text` must hold a day, month and year, and nothing else. */
function parseDate(text: string, {region}: DateContext): DateRange | undefined {
  const [result] = (writesMonthFirst(region) ? casual : GB).parse(text);
  if (result?.text !== text || !result.start.isCertain('day')) {
    return undefined;
  }
  const [year, month, day] = (['year', 'month', 'day'] as const).map(
    part => result.start.get(part) ?? 0,
  );
  return oneDay(`${year}-${twoDigits(month)}-${twoDigits(day)}`);
}

function resolveDay(
  [dayAndMonth, yearText]: string[],
  context: DateContext,
): Period | undefined {
  const separator = dayAndMonth.includes('/') ? '/' : ' ';
  const period = resolveAnnual(
    year =>
      parseDate(dayAndMonth.replace(' the ', ' ') + separator + year, context),
    yearText,
    context,
  );
  return period && {...period, unit: 'day'};
}

function resolveDaysOfMonth(
  [firstDay, lastDay, month, yearText]: string[],
  context: DateContext,
): Period | undefined {
  const getRange = (year: number): DateRange | undefined => {
    const [first, last] = [firstDay, lastDay].map(day =>
      parseDate(`${day} ${month} ${year}`, context),
    );
    return first && last && first.from <= last.to
      ? {from: first.from, to: last.to}
      : undefined;
  };
  return resolveAnnual(getRange, yearText, context);
}

function resolveWeekdayOfWeek(
  name: string,
  modifier: string,
  context: DateContext,
): Period {
  const week = resolveUnitsAgo(
    'week',
    modifier === 'last' ? 1 : 0,
    context,
  ).range;
  return {range: oneDay(startOfWeek(week.to, parseWeekday(name))), unit: 'day'};
}

/** Periods that have a name or a date. */
export const NAMED_RULES: PeriodRule[] = [
  [
    `(start|beginning|end) of (?:(${MONTH})${YEAR_SUFFIX}|(${YEAR}|the year|this year|last year))`,
    ([edge, month, monthYear, yearText], context) => {
      const whole = month
        ? resolveMonth([undefined, month, monthYear], context)
        : resolveAnnual(year => getMonthsRange(year, 0, 12), yearText, context);
      return (
        whole && {
          range: getTrailingRange(
            edge === 'end' ? whole.range.to : addDays(whole.range.from, 6),
            'week',
            1,
          ),
        }
      );
    },
  ],
  [
    '(this|last|this past|over the) weekend',
    ([modifier], {today}) => {
      const from = startOfWeek(
        modifier === 'last' ? addDays(today, -2) : today,
        6,
      );
      return {range: {from, to: addDays(from, 1)}, recurrence: 'week'};
    },
  ],
  [
    `(?:(this|last) )?(${WEEKDAY})(?: (night|morning))?`,
    ([modifier, name, dayPart], {today}) => {
      const isNight = dayPart === 'night';
      const date = startOfWeek(
        modifier === 'last' || isNight ? addDays(today, -1) : today,
        parseWeekday(name),
      );
      return {
        range: oneDay(isNight ? addDays(date, 1) : date),
        unit: 'day',
        recurrence: 'week',
        dayPart: dayPart as Period['dayPart'],
      };
    },
  ],
  [
    `(${WEEKDAY}) (?:of )?(this|last) week`,
    ([name, modifier], context) =>
      resolveWeekdayOfWeek(name, modifier, context),
  ],
  [
    `(this|last) week (?:on )?(${WEEKDAY})`,
    ([modifier, name], context) =>
      resolveWeekdayOfWeek(name, modifier, context),
  ],
  [`(?:(this|last) |month of )?(${MONTH})${YEAR_SUFFIX}`, resolveMonth],
  [
    `(?:the )?(first|last) (?:([1-9]\\d?) )?(day|week)s? (?:of|in) (${MONTH})${YEAR_SUFFIX}`,
    ([edge, count = '1', unitText, ...month], context) => {
      const {from, to} =
        resolveMonth([undefined, ...month], context)?.range ?? {};
      const unit = parseUnit(unitText);
      if (!from || !to) {
        return undefined;
      }
      return {
        range:
          edge === 'last'
            ? getTrailingRange(to, unit, Number(count))
            : {from, to: addDays(addUnits(from, unit, Number(count)), -1)},
      };
    },
  ],
  [
    `(first|second|last) half of (${MONTH})${YEAR_SUFFIX}`,
    ([half, ...month], context) => {
      const range = resolveMonth([undefined, ...month], context)?.range;
      return (
        range && {
          range:
            half === 'first'
              ? {...range, to: addDays(range.from, 14)}
              : {...range, from: addDays(range.from, 15)},
        }
      );
    },
  ],
  [
    `(?:year )?(${YEAR})`,
    ([year]) => ({range: getMonthsRange(Number(year), 0, 12), unit: 'year'}),
  ],
  [
    `q([1-4])${YEAR_SUFFIX}`,
    ([quarter, yearText], context) =>
      resolveAnnual(
        year => getMonthsRange(year, 3 * (Number(quarter) - 1), 3),
        yearText,
        context,
      ),
  ],
  [
    `(first|second) half(?: of the year)?${YEAR_SUFFIX}(?! of)`,
    ([half, yearText], context) =>
      resolveAnnual(
        year => getMonthsRange(year, half === 'first' ? 0 : 6, 6),
        yearText,
        context,
      ),
  ],
  [
    `(?:(this|last|the) |(?!fall))(spring|summer|autumn|fall|winter)${YEAR_SUFFIX}`,
    ([modifier, season, yearText], context) => {
      const monthIndex =
        (SEASON_START_MONTHS[season] +
          (SOUTHERN_REGIONS.includes(context.region) ? 6 : 0)) %
        12;
      return resolveAnnual(
        year => getMonthsRange(year, monthIndex, 3),
        yearText,
        context,
        modifier === 'last',
      );
    },
  ],
  [
    `(${Object.keys(HOLIDAYS).join('|')})${YEAR_SUFFIX}`,
    ([name, yearText], context) =>
      resolveDay([HOLIDAYS[name], yearText], context),
  ],
  [
    `(?:(?:${WEEKDAY}) (?:the )?)?(${DAY} (?:of )?(?:${MONTH})|(?:${MONTH}) (?:the )?${DAY}|\\d{1,2}/\\d{1,2})${YEAR_SUFFIX}`,
    resolveDay,
  ],
  [
    `week (?:of|commencing|beginning|starting) (?:the )?(${DAY} (?:of )?(?:${MONTH})|(?:${MONTH}) ${DAY}|christmas)${YEAR_SUFFIX}|christmas week`,
    ([dayText = 'christmas', yearText], context) => {
      const day = resolveDay([HOLIDAYS[dayText] ?? dayText, yearText], context);
      return (
        day && {
          range: getUnitRange(day.range.from, 'week', context.weekStart),
          unit: 'week',
        }
      );
    },
  ],
  [
    `(${YEAR}-\\d\\d-\\d\\d|\\d{1,2}[/.]\\d{1,2}[/.](?:20)?[1-3]\\d)`,
    ([text], context) => {
      const range = parseDate(text, context);
      return range && {range, unit: 'day'};
    },
  ],
  [
    `(?:between (?:the )?(?=\\S+ and)|(?!\\S+ and))(${DAY}) (?:to|and|until|through) (?:the )?(${DAY}) (?:of )?(${MONTH})${YEAR_SUFFIX}`,
    resolveDaysOfMonth,
  ],
  [
    `(?:between (?=\\S+ \\S+ and)|(?!\\S+ \\S+ and))(${MONTH}) (${DAY}) (?:to|and|until|through) (${DAY})(?! (?:${MONTH}))${YEAR_SUFFIX}`,
    ([month, first, last, yearText], context) =>
      resolveDaysOfMonth([first, last, month, yearText], context),
  ],
];
