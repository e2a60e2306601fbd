import {textOf} from '../../../i18n';
import {type Aggregate} from '../../../models/finding';
import type {Query} from '../../../models/query';
import {isDefined} from '../../collections';
import {getTraits, isGrowing, isIntermittent} from '../subjects';
import {describeDifference, describeRateDifference} from './describeDifference';
import {
  describeFilter,
  describeRange,
  describeSelection,
  formatQuantity,
  formatRecordCount,
  formatValue,
  getSubjectNoun,
  type Sentences,
  type WordingContext,
} from './phrases';

const t = textOf('assistant');

/** Whether a comparison is between totals rather than means. */
export function comparesTotals(
  {subject, statistic}: Query,
  aggregates: readonly Aggregate[],
): boolean {
  const {aggregation, recordUnit} = getTraits(subject);
  if (
    aggregation === 'level' ||
    (aggregation === 'occasional' &&
      recordUnit === 'workout' &&
      statistic === 'average')
  ) {
    return false;
  }
  return (
    statistic === 'total' ||
    aggregation !== 'daily' ||
    aggregates.every(({range}) => range.from === range.to)
  );
}

export function describeVerdict(
  {expectedSign}: Query,
  sign: number,
): string | undefined {
  return expectedSign && t(sign === expectedSign ? 'answer.yes' : 'answer.no');
}

export function describeComparison(
  query: Query,
  sides: readonly Aggregate[],
  context: WordingContext,
): Sentences {
  const {subject} = query;
  const {format} = context;
  const {aggregation, recordUnit} = getTraits(subject);
  const isTotal = comparesTotals(query, sides);
  const comparesFilters = query.filters.length > 1;
  const values = sides.map(side => (isTotal ? side.total : side.average) ?? 0);
  const [first, second] = sides.map((side, index) => {
    const {range, filter} = side;
    const isOneDay = range.from === range.to;
    const amount =
      index === 0 && aggregation !== 'level'
        ? formatQuantity(subject, values[index], format)
        : formatValue(subject, values[index], format, side.diastolic);
    const countsAllDays = isTotal && isIntermittent(subject);
    const coverage = countsAllDays
      ? textOf('common')('count.day', {count: side.selectedDayCount ?? 0})
      : formatRecordCount(
          subject,
          (isTotal ? side.recordCount : side.averagedCount) ?? 0,
          format,
        );
    return [
      amount,
      isTotal || isOneDay || aggregation === 'level'
        ? undefined
        : t(`per.${recordUnit}`),
      comparesFilters && filter
        ? describeFilter(filter, subject, format)
        : describeSelection(side, subject, context),
      isOneDay ? undefined : `(${coverage})`,
    ]
      .filter(isDefined)
      .join(' ');
  });
  const {sign, text: difference} =
    comparesFilters && isTotal && isIntermittent(subject)
      ? describeRateDifference(sides)
      : describeDifference(subject, values[0], values[1], format);
  const verb = isTotal ? 'recorded' : 'averaged';
  const addsOtherFigure =
    aggregation === 'daily' &&
    !comparesFilters &&
    (isTotal || isGrowing(subject)) &&
    sides.every(({recordCount}) => recordCount > 1);
  const [firstOther, secondOther] = sides.map(side =>
    formatValue(subject, (isTotal ? side.average : side.total) ?? 0, format),
  );
  const totalsKey = sides.some(
    ({recordCount, averagedCount = 0}) => averagedCount < recordCount,
  )
    ? 'comparison.totalsWithToday'
    : 'comparison.totals';
  return [
    describeVerdict(query, sign),
    t(`comparison.${aggregation === 'level' ? 'level' : verb}`, {
      noun: getSubjectNoun(subject),
      first,
      second,
      difference,
    }),
    addsOtherFigure
      ? t(isTotal ? 'comparison.averages' : totalsKey, {
          first: firstOther,
          second: secondOther,
        })
      : undefined,
    comparesFilters
      ? t('comparison.period', {
          when: describeRange(sides[0].range, subject, context),
        })
      : undefined,
    comparesFilters && query.filters[0].kind === 'condition'
      ? t('comparison.notCause')
      : undefined,
  ];
}
