import {textOf} from '../../../i18n';
import type {FindingOf} from '../../../models/finding';
import {ALL_TIME_START, type Query, type Subject} from '../../../models/query';
import {daysBetween} from '../../calendar/dates';
import {oneDay} from '../../calendar/ranges';
import {ranksByTotal} from '../evaluation/rank';
import {getTraits} from '../subjects';
import {describeAggregate, describeExtent} from './describeAggregates';
import {
  describeFilter,
  describeRange,
  describeSelection,
  describeThreshold,
  formatQuantity,
  formatRecordCount,
  formatValue,
  getSubjectNoun,
  nameCalendarUnit,
  type Sentences,
  type WordingContext,
} from './phrases';

const t = textOf('assistant');

function getSuperlative({subject, statistic}: Query): string {
  const {measure, aggregation} = getTraits(subject);
  const scales = {
    clock: 'clock',
    speed: 'speed',
    duration: 'length',
    distance: 'length',
  } as const;
  const scale =
    aggregation !== 'event' && measure in scales
      ? scales[measure as keyof typeof scales]
      : 'level';
  return t(
    `superlative.${scale}.${statistic === 'lowest' ? 'lowest' : 'highest'}`,
  );
}

function getRecordNoun(subject: Subject): string {
  const {recordUnit} = getTraits(subject);
  return recordUnit === 'workout'
    ? t(`sport.${subject.sport ?? 'other'}.session`, {count: 1})
    : t(`record.${recordUnit}`, {count: 1});
}

/** `latest run`, `first day with more than 10,000 steps in 2026`. */
function namePosition(
  {subject, statistic, threshold, ranges: [range]}: Query,
  {filter}: FindingOf<'record'>,
  context: WordingContext,
): string {
  const {aggregation, recordUnit} = getTraits(subject);
  const noun = getSubjectNoun(subject);
  const ownName =
    aggregation === 'level' ? noun : t('extreme.recordOf', {noun});
  return [
    t(statistic === 'first' ? 'extreme.first' : 'extreme.latest'),
    threshold || recordUnit === 'workout' ? getRecordNoun(subject) : ownName,
    threshold &&
      t('extreme.with', {
        threshold: describeThreshold(subject, threshold, context.format),
      }),
    filter && describeFilter(filter, subject, context.format),
    range.from !== ALL_TIME_START &&
      range.from !== range.to &&
      describeRange(range, subject, context),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeRecord(
  query: Query,
  finding: FindingOf<'record'>,
  context: WordingContext,
): Sentences {
  const {subject, statistic, threshold} = query;
  const {format} = context;
  const {record, range} = finding;
  const {aggregation, recordUnit, measure} = getTraits(subject);
  const isWorkoutLength =
    recordUnit === 'workout' &&
    (measure === 'duration' || measure === 'distance');
  const values = {
    noun: isWorkoutLength ? getRecordNoun(subject) : getSubjectNoun(subject),
    date: describeRange(oneDay(record.date), subject, context),
    value: formatValue(subject, record.value, format, record.diastolic),
    quantity: formatQuantity(subject, record.value, format),
  };
  const extent = describeExtent(
    {
      durationMin: measure === 'duration' ? undefined : record.durationMin,
      distanceM: measure === 'distance' ? undefined : record.distanceM,
    },
    format,
  );
  const notes = [
    record.isDayMean ? t('extreme.isDayMean') : undefined,
    record.label && t('extreme.entry', {label: record.label}),
    extent && t('extreme.workout', {extent}),
  ];
  if (statistic === 'highest' || statistic === 'lowest') {
    const isDayAmount = aggregation !== 'level' && recordUnit === 'day';
    return [
      t(isDayAmount ? `extreme.${statistic}Day` : 'extreme.record', {
        ...values,
        superlative: getSuperlative(query),
      }),
      ...notes,
      range.from === range.to
        ? undefined
        : t('extreme.among', {
            records: formatRecordCount(subject, finding.recordCount, format),
            when: describeSelection(finding, subject, context),
          }),
    ];
  }
  const levelKey =
    recordUnit === 'workout' ? 'extreme.workoutLevel' : 'extreme.level';
  const valueKey =
    aggregation === 'level' && !threshold ? levelKey : 'extreme.value';
  const daysAgo = daysBetween(record.date, context.today);
  return [
    t(aggregation === 'event' ? 'extreme.event' : valueKey, {
      ...values,
      what: namePosition(query, finding, context),
    }),
    statistic === 'latest' && aggregation === 'event' && daysAgo > 1
      ? t('extreme.daysAgo', {daysAgo})
      : undefined,
    ...notes,
  ];
}

export function describeGroup(
  query: Query,
  finding: FindingOf<'group'>,
  context: WordingContext,
): Sentences {
  const {subject, statistic, groupBy = 'day'} = query;
  const {range, filter} = finding.group;
  const isWorded =
    getTraits(subject).measure === 'clock' || subject.id === 'workoutSpeed';
  const name =
    groupBy === 'weekday' && filter?.kind === 'weekdays'
      ? context.format.weekday(filter.weekdays[0], 'long')
      : (nameCalendarUnit(range, context) ??
        context.format.range(range, 'withYear'));
  const when =
    groupBy === 'weekday' && filter
      ? describeFilter(filter, subject, context.format)
      : t(`extreme.inGroup.${groupBy}`);
  return [
    t('extreme.group', {
      superlative: isWorded
        ? getSuperlative(query)
        : t(
            `superlative.level.${statistic === 'lowest' ? 'lowest' : 'highest'}`,
          ),
      unit: t(`unit.${groupBy}`),
      name,
    }),
    ...describeAggregate(
      {...query, statistic: ranksByTotal(query) ? 'total' : 'average'},
      finding.group,
      context,
      when,
    ),
    t('comparison.period', {
      when: describeSelection(finding, subject, context),
    }),
  ];
}
