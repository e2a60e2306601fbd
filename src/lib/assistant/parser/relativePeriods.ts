import {ALL_TIME_START} from '../../../models/query';
import {datesIn, daysEnding, oneDay} from '../../calendar/ranges';
import {
  addUnits,
  getTrailingRange,
  getUnitRange,
  shiftRange,
} from './periodMath';
import {
  parseUnit,
  resolveUnitsAgo,
  type DateContext,
  type Period,
  type PeriodRule,
} from './period';

const UNIT = '(day|night|week|month|quarter|year)s?';
const TRAILING =
  '(?:(?:over )?the (?:last|past)|(?:over |this )?past|over last)';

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

/** Periods that are counted from today, or from another period. */
export const RELATIVE_RULES: PeriodRule[] = [
  [
    '(?:today)s?|my day(?! tag)',
    (_, context) => resolveUnitsAgo('day', 0, context),
  ],
  ['(?:yesterday)s?', (_, context) => resolveUnitsAgo('day', 1, context)],
  [
    '(?:last night|yesterday night|overnight)s?(?! shift)',
    (_, {today}) => ({range: oneDay(today), unit: 'day', dayPart: 'night'}),
  ],
  [
    '(?:on|for) the ([12]?\\d|3[01])(?:st|nd|rd|th)$',
    ([day], {today}) => {
      const date = datesIn(daysEnding(today, 62)).findLast(
        each => Number(each.slice(8)) === Number(day),
      );
      return date ? {range: oneDay(date), unit: 'day'} : undefined;
    },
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
    `(?:(?:${TRAILING}|last|over|in(?! 1 )|for) )([1-9]\\d{0,2}) ?${UNIT}`,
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
    '(?:exactly (a|[1-9]\\d?) (week|month|year)s? ago|(a|[1-9]\\d?) (week|month|year)s? ago today)',
    (groups, {today}) => {
      const [countText, unitText] = groups.filter(Boolean);
      const date = addUnits(
        today,
        parseUnit(unitText),
        -(Number(countText) || 1),
      );
      return {range: oneDay(date), unit: 'day'};
    },
  ],
  [
    `the (?:(?:next|following) ${UNIT}|${UNIT} after(?: that)?)$`,
    ([nextUnit, afterUnit], context) => {
      const unit = parseUnit(nextUnit ?? afterUnit);
      return {...resolveUnitsAgo(unit, -1, context), offset: {unit, count: -1}};
    },
  ],
  [
    '(start|beginning|end) of last month',
    ([edge], context) => {
      const {from, to} = resolveUnitsAgo('month', 1, context).range;
      return {
        range: daysEnding(edge === 'end' ? to : addUnits(from, 'day', 6), 7),
      };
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
