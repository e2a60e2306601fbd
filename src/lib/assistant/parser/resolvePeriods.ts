import type {DateRange} from '../../../models/time';
import {addDays, earlierOf} from '../../calendar/dates';
import {getUnitRange, shiftRange} from './periodMath';
import type {DateContext, Period} from './period';
import {hasKeyword, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

/** From the start of `first` to the end of `last`. A recurring `first` moves back until it precedes `last`. */
function joinPeriods(first: Period, last: Period): Period {
  let {range} = first;
  while (first.recurrence && range.from > last.range.from) {
    range = shiftRange(range, first.recurrence, -1);
  }
  if (range.from > last.range.to) {
    throw new UnclearQuestionError('ambiguousPeriod');
  }
  return {range: {from: range.from, to: last.range.to}};
}

function isNextDay(period: Period, previous: Period | undefined): boolean {
  return (
    period.unit === 'day' &&
    previous?.unit === 'day' &&
    period.range.from === addDays(previous.range.to, 1)
  );
}

/** Resolves "the month before" or "the same time last year" against `base`. */
export function applyOffset(
  period: Period,
  base: DateRange,
  {today, weekStart}: DateContext,
): Period {
  if (!period.offset) {
    return period;
  }
  const {unit, count, keepsLength} = period.offset;
  const baseUnit = getUnitRange(base.from, unit, weekStart);
  const isWholeUnit =
    count === 1 &&
    base.from === baseUnit.from &&
    base.to >= earlierOf(baseUnit.to, today) &&
    base.to <= baseUnit.to;
  return isWholeUnit && !keepsLength
    ? {range: getUnitRange(addDays(base.from, -1), unit, weekStart), unit}
    : {
        range: shiftRange(
          {from: base.from, to: earlierOf(base.to, today)},
          unit,
          -count,
        ),
      };
}

/** In "this December against last December", both names first resolve to one range. */
function separatePeriods(periods: Period[], texts: string[]): Period[] {
  const [first, second] = periods;
  if (periods.length !== 2 || !first.recurrence) {
    return periods;
  }
  const earlier = {
    ...first,
    range: shiftRange(first.range, first.recurrence, -1),
  };
  if (
    first.range.from === second.range.from &&
    first.range.to === second.range.to
  ) {
    return texts[0].startsWith('last') ? [earlier, second] : [first, earlier];
  }
  return first.recurrence === 'year' && texts[1] === 'last year'
    ? [first, earlier]
    : periods;
}

/** The periods that the tokens name, with "since X" and "from X to Y" each made into one. */
export function resolvePeriods(
  allTokens: readonly Token[],
  context: DateContext,
): Period[] {
  const tokens = allTokens.filter(token => !isKeyword(token, 'filler'));
  const periods: Period[] = [];
  const texts: string[] = [];
  let previousIndex = 0;
  tokens.forEach(({period, text}, index) => {
    const before = tokens[index - 1];
    if (!period) {
      if (isKeyword(before, 'since')) {
        throw new UnclearQuestionError('ambiguousPeriod');
      }
      return;
    }
    const previous = periods.at(-1);
    const opener = tokens[previousIndex - 1];
    const isAdjacent = previous !== undefined && index === previousIndex + 2;
    const comparesEnds =
      hasKeyword(tokens.slice(0, previousIndex), 'versus', 'trend') &&
      !hasKeyword(tokens, 'weightChange') &&
      tokens.filter(token => token.period).length === 2;
    const isRangeEnd =
      isKeyword(before, 'rangeEnd') ||
      (before?.text === 'and' &&
        (opener?.text === 'between' ||
          (isNextDay(period, previous) && !hasKeyword(tokens, 'versus'))));
    const isOpenEnded =
      before?.text === 'from' &&
      !hasKeyword(tokens, 'versus') &&
      isKeyword(tokens[index + 1], 'rangeEnd') &&
      isKeyword(tokens[index + 2], 'current');
    if (previous && isAdjacent && isRangeEnd) {
      if (!comparesEnds) {
        periods[periods.length - 1] = joinPeriods(previous, period);
      } else if (hasKeyword(tokens, 'trend')) {
        periods.unshift(period);
      } else {
        periods.push(applyOffset(period, previous.range, context));
      }
    } else if (
      isKeyword(before, 'before', 'after') ||
      /^(until|till|up to)$/.test(before?.text ?? '')
    ) {
      throw new UnclearQuestionError('ambiguousPeriod');
    } else if (
      previous &&
      !hasKeyword(
        tokens.slice(previousIndex, index),
        'versus',
        'conjunction',
        'alternative',
        'with',
        'rangeEnd',
        'rangeStart',
      )
    ) {
      throw new UnclearQuestionError('ambiguousPeriod');
    } else if (isKeyword(before, 'since') || isOpenEnded) {
      periods.push({range: {from: period.range.from, to: context.today}});
    } else {
      periods.push(
        previous ? applyOffset(period, previous.range, context) : period,
      );
    }
    texts.push(text);
    previousIndex = index;
  });
  if (isKeyword(tokens.at(-1), 'since')) {
    throw new UnclearQuestionError('ambiguousPeriod');
  }
  return separatePeriods(periods, texts);
}
