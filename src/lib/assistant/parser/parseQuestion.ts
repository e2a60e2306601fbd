import type {Units} from '../../../models/preferences';
import {MAX_QUERY_COUNT, type Query, type Subject} from '../../../models/query';
import type {LocalDate} from '../../../models/time';
import {periodOf} from '../../calendar/ranges';
import {isDefined} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {getPeriodRange} from '../../reports/periods';
import {getComparedWeeks} from '../../today/compareWeeks';
import {isIntermittent} from '../subjects';
import {buildQueries, type QueryContext} from './buildQueries';
import {listClauses, OVERVIEW_SUBJECTS} from './listClauses';
import {rewriteIdioms} from './rewriteIdioms';
import {hasOpeningRemark, isStatement} from './statements';
import {hasKeyword, hasText, tokenize, type Token} from './tokenize';
import {UnclearQuestionError, type UnclearReason} from './unclearQuestion';

export interface ParseContext {
  today: LocalDate;
  format: Formatter;
  customTags: readonly string[];
  /** The queries of the last answered question. */
  previousQueries: readonly Query[];
}

export type ParsedQuestion =
  | {
      /** An `open` question asks for advice or a reason. */
      kind: 'figures' | 'open';
      queries: Query[];
      /** The display units that the question names. */
      units: Partial<Units>;
      /** The message says more than `queries` answer, so it may describe a danger. */
      hasUnparsedText: boolean;
    }
  | {
      kind: 'unclear';
      reason: UnclearReason;
      words: string[];
      subject?: Subject;
    };

const UNIT_WORDS: [RegExp, Partial<Units>][] = [
  [/(\b|\d)(miles?|mi)$/, {distance: 'mi'}],
  [/(\b|\d)(kms?|kilomet\w+)$/, {distance: 'km'}],
  [/(\b|\d)(pounds?|lbs?)$/, {mass: 'lb'}],
  [/(\b|\d)(kgs?|kilos?|kilograms?)$/, {mass: 'kg'}],
  [/(\b|\d)(oz|ounces?)$/, {volume: 'flOz'}],
  [/(\b|\d)(ml|lit(re|er)s?)$/, {volume: 'mL'}],
  [/^(kj|kilojoules?)$/, {energy: 'kJ'}],
  [/^fahrenheit$/, {temperature: 'fahrenheit'}],
  [/^celsius$/, {temperature: 'celsius'}],
];

function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}

/** The 30-day trends that a model may quote. */
function buildOpenQueries(
  subjects: readonly Subject[],
  today: LocalDate,
): Query[] {
  return (subjects.length > 0 ? subjects : OVERVIEW_SUBJECTS)
    .slice(0, MAX_QUERY_COUNT)
    .map(subject => ({
      subject,
      statistic: 'trend',
      ranges: [getPeriodRange('30d', today)],
      filters: [],
    }));
}

/** This week against last leads with the same complete weekdays of each, as Today's comparison does. */
function addMatchedWeeks(
  query: Query,
  {today, weekStart}: QueryContext,
): Query[] {
  const {current, previous, isThisWeek} = getComparedWeeks(today, weekStart);
  const wholeWeeks = [
    {from: current.from, to: today},
    periodOf(previous.from, 'week', weekStart),
  ];
  const comparesWeeks =
    isThisWeek && JSON.stringify(query.ranges) === JSON.stringify(wholeWeeks);
  return comparesWeeks &&
    query.filters.length === 0 &&
    (query.subject.id === 'exercise' || !isIntermittent(query.subject))
    ? [
        {...query, ranges: [current, previous]},
        {...query, expectedSign: undefined},
      ]
    : [query];
}

function buildFigureQueries(
  tokens: Token[],
  context: ParseContext & QueryContext,
): Query[] {
  if (
    hasKeyword(tokens, 'future') &&
    !tokens.some(({subject}) => subject?.id === 'cycle')
  ) {
    throw new UnclearQuestionError('future');
  }
  const unknownWords = tokens
    .filter(({isUnknown}) => isUnknown)
    .map(({text}) => text);
  if (unknownWords.length > 0) {
    const isTimeOfDay = unknownWords.some(word =>
      /^(morning|afternoon|evening|breakfast|lunch|dinner)s?$/.test(word),
    );
    throw new UnclearQuestionError(
      isTimeOfDay ? 'timeOfDay' : 'unknownWords',
      unknownWords,
    );
  }
  if (isStatement(tokens, context.today)) {
    throw new UnclearQuestionError('statement');
  }
  const queries = removeDuplicates(
    listClauses(tokens, context.previousQueries, context.today).flatMap(
      clause => buildQueries(clause, context),
    ),
  );
  if (queries.length === 0 || queries.length > MAX_QUERY_COUNT) {
    throw new UnclearQuestionError('unsupported');
  }
  return queries.length === 1 ? addMatchedWeeks(queries[0], context) : queries;
}

/** Every word must be accounted for. Otherwise the result is `unclear`, and no figure is given. */
export function parseQuestion(
  question: string,
  parseContext: ParseContext,
): ParsedQuestion {
  const {today, format, customTags} = parseContext;
  const context = {
    ...parseContext,
    weekStart: format.calendar.weekStart,
    region: format.locale.region,
  };
  const typedTokens = tokenize(question, customTags, context);
  const tokens = rewriteIdioms(typedTokens);
  const subjects = removeDuplicates(
    tokens.map(({subject}) => subject).filter(isDefined),
  );
  if (hasKeyword(tokens, 'advice')) {
    return {
      kind: 'open',
      queries: buildOpenQueries(subjects, today),
      units: {},
      hasUnparsedText: true,
    };
  }
  try {
    const namedUnits = UNIT_WORDS.filter(([pattern]) =>
      hasText(tokens, pattern),
    ).map(([, units]) => units);
    return {
      kind: 'figures',
      queries: buildFigureQueries(tokens, context),
      units: Object.assign({}, ...namedUnits) as Partial<Units>,
      hasUnparsedText: hasOpeningRemark(typedTokens),
    };
  } catch (error) {
    if (error instanceof UnclearQuestionError) {
      return {
        kind: 'unclear',
        reason: error.reason,
        words: error.words,
        subject: subjects[0],
      };
    }
    throw error;
  }
}
