import {textOf} from '../../../i18n';
import {MAX_BREAKDOWN_LENGTH, type Aggregate} from '../../../models/finding';
import type {Query} from '../../../models/query';
import {dayCount} from '../../calendar/ranges';
import {isDefined} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {isMinimum, meetsThreshold} from '../evaluation/observation';
import {
  getTraits,
  isGrowing,
  isIntermittent,
  isNightly,
  usesSingleReadings,
} from '../subjects';
import {comparesTotals, describeComparison} from './describeComparison';
import {describeSleepWithNaps} from './describeSleepWithNaps';
import {
  describeSelection,
  formatQuantity,
  formatRecordCount,
  formatValue,
  getSubjectNoun,
  type Sentences,
  type WordingContext,
} from './phrases';

const t = textOf('assistant');

/** `45 min and 8.2 km`. */
export function describeExtent(
  {durationMin, distanceM}: Pick<Aggregate, 'durationMin' | 'distanceM'>,
  format: Formatter,
): string | undefined {
  const parts = [
    durationMin ? format.amount('duration', durationMin) : undefined,
    distanceM ? format.amount('distance', distanceM) : undefined,
  ];
  return format.list(parts.filter(isDefined)) || undefined;
}

function describeBreakdown(
  breakdown: NonNullable<Aggregate['breakdown']>,
  format: Formatter,
): string {
  if (breakdown.length === 1) {
    return t('answer.singleKind', breakdown[0]);
  }
  const list = format.list(
    breakdown.map(({label, count}) => `${label} (${format.number(count)})`),
  );
  return t(
    breakdown.length < MAX_BREAKDOWN_LENGTH
      ? 'answer.breakdown'
      : 'answer.topBreakdown',
    {list},
  );
}

function describeEvents(
  {subject}: Query,
  aggregate: Aggregate,
  when: string,
  format: Formatter,
): Sentences {
  const {
    range,
    total = 0,
    breakdown,
    durationMin = 0,
    distanceM = 0,
  } = aggregate;
  const quantity = formatQuantity(subject, total, format);
  const extent = describeExtent(aggregate, format);
  const meanExtent = describeExtent(
    {
      durationMin: durationMin / total,
      distanceM: subject.sport && distanceM / total,
    },
    format,
  );
  const days = t('answer.dayShare', {
    count: dayCount(range),
    recorded: aggregate.dayCount,
    total: format.number(dayCount(range)),
  });
  return [
    range.from === range.to || subject.tag || aggregate.filter
      ? t('answer.recorded', {quantity, when})
      : t('answer.recordedOn', {quantity, when, days}),
    extent && t('answer.extent', {count: total, extent, meanExtent}),
    breakdown && describeBreakdown(breakdown, format),
  ];
}

function describeAmounts(
  {subject, statistic}: Query,
  aggregate: Aggregate,
  when: string,
  format: Formatter,
): Sentences {
  const {
    range,
    total = 0,
    average = 0,
    recordCount,
    averagedCount = 0,
  } = aggregate;
  const {recordUnit, aggregation} = getTraits(subject);
  const quantity = formatQuantity(subject, total, format);
  if (aggregate.napMin) {
    return [describeSleepWithNaps(total, aggregate.napMin, format, {when})];
  }
  if (range.from === range.to && recordUnit !== 'workout') {
    return [
      t(subject.id === 'sleep' ? 'answer.slept' : 'answer.recorded', {
        quantity,
        when,
        value: formatValue(subject, total, format),
      }),
    ];
  }
  const includesToday = averagedCount < recordCount;
  const values = {
    when,
    per: t(`per.${recordUnit}`),
    records: formatRecordCount(subject, recordCount, format),
    averaged: includesToday
      ? t('answer.fullDays', {count: averagedCount})
      : formatRecordCount(subject, averagedCount, format),
  };
  const leadsWithAverage =
    statistic === 'average'
      ? aggregation === 'daily' || recordUnit === 'workout'
      : statistic !== 'total' && isNightly(subject);
  if (leadsWithAverage && recordCount > 1) {
    return [
      t('answer.averaged', {
        ...values,
        quantity: formatQuantity(subject, average, format),
      }),
      isNightly(subject)
        ? undefined
        : t(includesToday ? 'answer.totalWithToday' : 'answer.total', {
            value: formatValue(subject, total, format),
          }),
    ];
  }
  return [
    t(includesToday ? 'answer.recordedOverWithToday' : 'answer.recordedOver', {
      ...values,
      quantity,
    }),
    recordCount > 1
      ? t(
          includesToday ||
            (aggregation === 'occasional' && recordUnit === 'day')
            ? 'answer.fullDaysAverage'
            : 'answer.thatAverages',
          {
            ...values,
            value: formatValue(subject, average, format),
          },
        )
      : undefined,
  ];
}

export function describeAggregate(
  query: Query,
  aggregate: Aggregate,
  context: WordingContext,
  when = describeSelection(aggregate, query.subject, context),
): Sentences {
  const {subject, rateUnit} = query;
  const {format} = context;
  const {aggregation} = getTraits(subject);
  const {range, average, averagedCount = 0, recordCount, rate} = aggregate;

  const noun = getSubjectNoun(subject);
  if (recordCount === 0) {
    return [t('missing.empty', {noun, when})];
  }
  if (aggregation !== 'level') {
    const describe = aggregation === 'event' ? describeEvents : describeAmounts;
    return [
      rate && rateUnit
        ? t(`answer.rate.${rateUnit}`, {
            quantity: formatQuantity(subject, rate, format),
          })
        : undefined,
      ...describe(query, aggregate, when, format),
    ];
  }
  if (average === undefined) {
    return [t('answer.variesWidely', {noun, when})];
  }
  const values = {
    noun,
    when,
    value: formatValue(subject, average, format, aggregate.diastolic),
    records: formatRecordCount(subject, averagedCount, format),
  };
  if (range.from === range.to && recordCount === 1) {
    return [
      t(
        usesSingleReadings(subject) ? 'answer.dayMean' : 'answer.dayLevel',
        values,
      ),
    ];
  }
  return [t('answer.level', values)];
}

/** Yes or no for "did I walk 10,000 steps yesterday?". */
function describeThresholdVerdict(
  {subject, threshold}: Query,
  {range, total = 0}: Aggregate,
  {today}: WordingContext,
): string | undefined {
  if (!threshold) {
    return undefined;
  }
  const isMet = meetsThreshold(
    subject,
    {date: range.to, value: total},
    threshold,
  );
  if (
    range.to === today &&
    isGrowing(subject) &&
    isMet !== isMinimum(threshold)
  ) {
    return t(isMet ? 'answer.soFar' : 'answer.notYet');
  }
  return t(isMet ? 'answer.yes' : 'answer.no');
}

export function describeAggregates(
  query: Query,
  aggregates: readonly Aggregate[],
  context: WordingContext,
): Sentences {
  const canCompare =
    (isIntermittent(query.subject) && comparesTotals(query, aggregates)) ||
    aggregates.every(({average}) => average !== undefined);
  return aggregates.length === 2 && canCompare && !query.rateUnit
    ? describeComparison(query, aggregates, context)
    : aggregates.flatMap(aggregate => [
        describeThresholdVerdict(query, aggregate, context),
        ...describeAggregate(query, aggregate, context),
      ]);
}
