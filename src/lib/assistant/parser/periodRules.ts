import {casual, GB} from 'chrono-node/en';
import {ALL_TIME_START} from '../../../models/query';
import type {DateRange, LocalDate, Weekday} from '../../../models/time';
import {addDays, startOfWeek, yearOf} from '../../calendar/dates';
import {oneDay} from '../../calendar/ranges';
import {twoDigits} from '../../format/numbers';
import {writesMonthFirst} from '../../format/regions';
import {
  addUnits,
  getMonthsRange,
  getTrailingRange,
  getUnitRange,
  shiftRange,
  type PeriodUnit,
} from './periodMath';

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

type PeriodRule = [
  pattern: string,
  resolve: (groups: string[], context: DateContext) => Period | undefined,
];

const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec';
export const WEEKDAY =
  'sunday|monday|tuesday|wednesday|thursday|friday|saturday|sun|mon|tues|tue|wed|thurs|thu|fri|sat';
const UNIT = '(day|night|week|month|quarter|year)s?';
const YEAR = '20[1-3]\\d';
const YEAR_SUFFIX = `(?: (?:of |in )?(${YEAR}|this year|last year))?`;
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const TRAILING =
  '(?:(?:over )?the (?:last|past)|(?:over |this )?past|over last)';

const SEASON_START_MONTHS: Record<string, number> = {
  spring: 2,
  summer: 5,
  autumn: 8,
  fall: 8,
  winter: 11,
};
const SOUTHERN_REGIONS = ['AU', 'NZ', 'ZA', 'AR', 'BR', 'CL', 'UY'];
const HOLIDAYS: Record<string, string> = {
  'christmas eve': '24 december',
  'christmas day': '25 december',
  christmas: '25 december',
  'boxing day': '26 december',
  'new year eve': '31 december',
  'new years eve': '31 december',
  'new year day': '1 january',
  'new years day': '1 january',
};

const findNameIndex = (names: string, name: string): number =>
  names.split('|').findIndex(each => each.startsWith(name));
const parseUnit = (word: string): PeriodUnit =>
  word === 'night' ? 'day' : (word as PeriodUnit);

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

function resolveUnitsAgo(
  unit: PeriodUnit,
  count: number,
  {today, weekStart}: DateContext,
): Period {
  return {
    range: getUnitRange(addUnits(today, unit, -count), unit, weekStart),
    unit,
  };
}

function resolvePreceding(
  [countText, unitText]: string[],
  context: DateContext,
): Period {
  const offset = {unit: parseUnit(unitText), count: Number(countText ?? 1)};
  return offset.count === 1
    ? {...resolveUnitsAgo(offset.unit, 1, context), offset}
    : {
        range: getTrailingRange(context.today, offset.unit, offset.count),
        offset,
      };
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

const RELATIVE_RULES: PeriodRule[] = [
  ['(?:today)s?|my day', (_, context) => resolveUnitsAgo('day', 0, context)],
  ['(?:yesterday)s?', (_, context) => resolveUnitsAgo('day', 1, context)],
  [
    '(?:last night|yesterday night|overnight)s?',
    (_, {today}) => ({range: oneDay(today), unit: 'day', dayPart: 'night'}),
  ],
  [
    'this morning',
    (_, {today}) => ({range: oneDay(today), unit: 'day', dayPart: 'morning'}),
  ],
  [
    `${UNIT} before (?:last|yesterday)`,
    ([unit], context) =>
      resolveUnitsAgo(parseUnit(unit), unit === 'night' ? 1 : 2, context),
  ],
  [
    '(?:this|current) (week|month|quarter|year)s?',
    ([unit], context) => resolveUnitsAgo(parseUnit(unit), 0, context),
  ],
  [
    '(week|month|year) to date',
    ([unit], context) => resolveUnitsAgo(parseUnit(unit), 0, context),
  ],
  [
    'last (week|month|quarter|year)s?',
    ([unit], context) => resolveUnitsAgo(parseUnit(unit), 1, context),
  ],
  [
    `(?:${TRAILING}|my) (week|month|quarter|year)`,
    ([unit], {today}) => ({
      range:
        unit === 'month'
          ? getTrailingRange(today, 'day', 30)
          : getTrailingRange(today, parseUnit(unit), 1),
    }),
  ],
  [
    `(?:(?:${TRAILING}|last|over|in|for) )([1-9]\\d{0,2}) ?${UNIT}`,
    ([count, unit], {today}) => ({
      range: getTrailingRange(today, parseUnit(unit), Number(count)),
    }),
  ],
  [
    `([1-9]\\d{0,2}) ${UNIT}(?= average| trend)`,
    ([count, unit], {today}) => ({
      range: getTrailingRange(today, parseUnit(unit), Number(count)),
    }),
  ],
  [
    `(?:${TRAILING}|last) few ${UNIT}`,
    ([unit], {today}) => ({range: getTrailingRange(today, parseUnit(unit), 3)}),
  ],
  [
    'recently|lately|recent|these days|nowadays',
    (_, {today}) => ({range: getTrailingRange(today, 'day', 30)}),
  ],
  [
    `(a|[1-9]\\d{0,2}) ${UNIT} (?:ago|back)`,
    ([countText, unitText], context) => {
      const count = Number(countText) || 1;
      // One night ago is the night that ended today.
      const date = addUnits(
        context.today,
        parseUnit(unitText),
        unitText === 'night' ? 1 - count : -count,
      );
      const unit = unitText === 'year' ? 'month' : parseUnit(unitText);
      return {range: getUnitRange(date, unit, context.weekStart), unit};
    },
  ],
  [
    `(?:previous|prior|preceding) (?:([1-9]\\d{0,2}) )?${UNIT}`,
    resolvePreceding,
  ],
  [
    `the (?:([1-9]\\d{0,2}) )?${UNIT} (?:before|prior|earlier)(?: that| it)?(?! last| yesterday)`,
    resolvePreceding,
  ],
  [
    `(?:same|this) (time|period|day|week|month) (?:last|a) (week|month|year)(?: ago)?`,
    ([part, unitText], context) => {
      const unit = parseUnit(unitText);
      const base =
        part === 'time' || part === 'period'
          ? getTrailingRange(context.today, 'day', unit === 'week' ? 1 : 7)
          : getUnitRange(context.today, parseUnit(part), context.weekStart);
      return {
        range: shiftRange(base, unit, -1),
        offset: {unit, count: 1, keepsLength: true},
      };
    },
  ],
  [
    'ever|all time|on record|to date|lifetime|since (?:i started|the start|the beginning|records began)',
    (_, {today}) => ({range: {from: ALL_TIME_START, to: today}}),
  ],
  [
    'since (?:the )?(?:start|beginning) of (?:the|this) (week|month|year)',
    ([unit], context) => resolveUnitsAgo(parseUnit(unit), 0, context),
  ],
];

const NAMED_RULES: PeriodRule[] = [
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

export const PERIOD_RULES = [...RELATIVE_RULES, ...NAMED_RULES];
