import {textOf} from '../../../i18n';
import type {QuestionPayload} from '../../../models/assistant';
import type {FindingOf, QueryResult} from '../../../models/finding';
import {ALL_TIME_START, type Query} from '../../../models/query';
import {calendarIn} from '../../calendar/calendar';
import {dayCount} from '../../calendar/ranges';
import {createFormatter} from '../../format/formatter';
import {joinSentences} from '../../reports/comparison';
import {isNightly} from '../subjects';
import {describeAggregates} from './describeAggregates';
import {describeVerdict} from './describeComparison';
import {describeDifference} from './describeDifference';
import {describeGoal} from './describeGoal';
import {describeGroup, describeRecord} from './describeRanking';
import {
  describeRange,
  describeSelection,
  describeThreshold,
  formatRecordCount,
  getSubjectNoun,
  type Sentences,
  type WordingContext,
} from './phrases';

const t = textOf('assistant');

function describeCount(
  {subject, statistic, threshold}: Query,
  finding: FindingOf<'count'>,
  context: WordingContext,
): Sentences {
  const {format} = context;
  const values = {
    noun: getSubjectNoun(subject),
    when: describeSelection(finding, subject, context),
    matches: format.number(finding.matchCount),
    share: format.amount(
      'percent',
      (100 * finding.matchCount) / (finding.recordCount || 1),
    ),
    records:
      statistic === 'countWithout'
        ? textOf('common')('count.day', {count: finding.recordCount})
        : formatRecordCount(subject, finding.recordCount, format),
  };
  if (statistic === 'countWithout') {
    return [t('count.without', values)];
  }
  return [
    threshold
      ? t('count.matching', {
          ...values,
          threshold: describeThreshold(subject, threshold, format),
        })
      : t('count.recorded', values),
  ];
}

function describeStreak(
  {subject, threshold}: Query,
  finding: FindingOf<'streak'>,
  context: WordingContext,
): Sentences {
  const {format} = context;
  const {longest, currentLength} = finding;
  const formatLength = (count: number): string =>
    `${count} ${t(isNightly(subject) ? 'record.night' : 'record.day', {count})}`;
  const values = {
    what: threshold
      ? describeThreshold(subject, threshold, format)
      : getSubjectNoun(subject),
    when: describeSelection(finding, subject, context),
  };
  if (!longest) {
    return [t('streak.none', values)];
  }
  return [
    t('streak.longest', {
      ...values,
      length: formatLength(dayCount(longest)),
      dates: describeRange(longest, subject, context),
    }),
    currentLength === undefined
      ? undefined
      : t('streak.current', {length: formatLength(currentLength)}),
    t('comparison.period', values),
  ];
}

function describeWeightChange(
  query: Query,
  {trend, weighIns, dayCount: count}: FindingOf<'weightChange'>,
  {format}: WordingContext,
): Sentences {
  const [trendFrom, trendTo, first, last] = [...trend, ...weighIns].map(
    ({date, value}) =>
      t('weight.on', {
        value: format.amount('mass', value),
        date: format.date(date, 'withYear'),
      }),
  );
  const {sign, text: difference} = describeDifference(
    query.subject,
    trend[1].value,
    trend[0].value,
    format,
  );
  return [
    describeVerdict(query, sign),
    t('weight.trend', {from: trendFrom, to: trendTo, difference}),
    t('weight.weighIns', {count, first, last}),
  ];
}

function describeCycle(
  {subject}: Query,
  finding: FindingOf<'cycle'>,
  context: WordingContext,
): Sentences {
  const {format, today} = context;
  const {
    cycleDay,
    next,
    lastLengthDays,
    medianLengthDays,
    medianPeriodDays = 0,
  } = finding;
  return [
    t('cycle.last', {
      count: finding.lastPeriodDays,
      date: format.date(finding.lastStart, 'withYear'),
    }),
    cycleDay ? t('cycle.day', {cycleDay}) : undefined,
    next &&
      t(next.window.to < today ? 'cycle.late' : 'cycle.next', {
        date: format.date(next.date),
        window: format.range(next.window),
      }),
    t('cycle.count', {
      count: finding.periodCount,
      when: describeSelection(finding, subject, context),
    }),
    medianLengthDays
      ? t('cycle.typical', {
          length: format.number(medianLengthDays),
          periodLength: format.number(medianPeriodDays),
          lastLengthDays,
        })
      : undefined,
  ];
}

function listParagraphs(
  {query, finding}: QueryResult,
  context: WordingContext,
): Sentences[] {
  switch (finding.kind) {
    case 'aggregates':
      return [describeAggregates(query, finding.aggregates, context)];
    case 'record':
      return [describeRecord(query, finding, context)];
    case 'group':
      return [describeGroup(query, finding, context)];
    case 'count':
      return [describeCount(query, finding, context)];
    case 'streak':
      return [describeStreak(query, finding, context)];
    case 'weightChange':
      return [describeWeightChange(query, finding, context)];
    case 'cycle':
      return [describeCycle(query, finding, context)];
    case 'goals':
      return finding.goals.map(goal => describeGoal(goal, context));
    case 'missing': {
      const isAllTime =
        query.ranges[0].from === ALL_TIME_START && !finding.filter;
      const when = isAllTime
        ? t('when.yet')
        : describeSelection(finding, query.subject, context);
      const reason = query.subject.id === 'goals' ? 'noGoals' : finding.reason;
      return [
        [t(`missing.${reason}`, {noun: getSubjectNoun(query.subject), when})],
      ];
    }
  }
}

export function describeResult(
  result: QueryResult,
  context: WordingContext,
): string {
  const {unreadableDayCount: count} = result;
  const text = listParagraphs(result, context)
    .map(sentences => joinSentences(...sentences))
    .join('\n\n');
  return count ? `${text} ${t('missing.unreadableDays', {count})}` : text;
}

/** Findings hold dates and clock minutes but no instants, so the calendar's zone has no effect. */
export function createWordingContext({
  locale,
  units,
  today,
}: QuestionPayload): WordingContext {
  return {today, format: createFormatter(locale, units, calendarIn('UTC'))};
}

/** The built-in answer: a paragraph for each result. */
export function describeResults(payload: QuestionPayload): string {
  const context = createWordingContext(payload);
  return payload.results
    .map(result => describeResult(result, context))
    .join('\n\n');
}
