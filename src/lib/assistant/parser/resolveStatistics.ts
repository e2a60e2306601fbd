import {GOAL_METRICS} from '../../../models/goal';
import type {Query, Statistic, Subject, SubjectId} from '../../../models/query';
import {getTraits, isIntermittent} from '../subjects';
import type {Keyword} from './keywords';
import {hasKeyword, hasText, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

const HIGHER_IS_BETTER: readonly SubjectId[] = [
  'steps',
  'distance',
  'activeEnergy',
  'exercise',
  'floors',
  'standHours',
  'sleep',
  'deepSleep',
  'remSleep',
  'sleepEfficiency',
  'water',
  'hrv',
  'cardioFitness',
  'heartRateRecovery',
  'mood',
  'mindfulMinutes',
  'readiness',
  'timeInRange',
  'peakFlow',
  'walkingSpeed',
  'workouts',
  'workoutTime',
  'workoutDistance',
  'workoutEnergy',
  'workoutClimb',
  'workoutSpeed',
];

/** The sign of a change for the better. `undefined` where the app does not rate a change. */
function getBetterSign({id}: Subject): 1 | -1 | undefined {
  if (id === 'restingHeartRate') {
    return -1;
  }
  return HIGHER_IS_BETTER.includes(id) ? 1 : undefined;
}

/** The direction that a question such as "did I sleep more" proposes. */
export function resolveDirection(
  tokens: readonly Token[],
  subject: Subject,
): 1 | -1 | undefined {
  const betterSign = getBetterSign(subject);
  const signs = {
    more: 1,
    less: -1,
    better: betterSign,
    worse: betterSign && -betterSign,
  };
  const named = (Object.keys(signs) as (keyof typeof signs)[]).filter(keyword =>
    hasKeyword(tokens, keyword),
  );
  return named.length === 1
    ? (signs[named[0]] as 1 | -1 | undefined)
    : undefined;
}

export function resolveGrouping(tokens: readonly Token[]): Query['groupBy'] {
  const groupings: [Query['groupBy'], Keyword[]][] = [
    ['weekday', ['weekday']],
    ['year', ['year']],
    ['month', ['month', 'perMonth']],
    ['week', ['week', 'perWeek']],
    ['day', ['day', 'perDay']],
  ];
  const named = groupings.filter(([, keywords]) =>
    hasKeyword(tokens, ...keywords),
  );
  if (named.length > 1) {
    throw new UnclearQuestionError('ambiguousPeriod');
  }
  const grouping = named[0]?.[0];
  return grouping === 'day' && hasKeyword(tokens, 'habitual')
    ? 'weekday'
    : grouping;
}

function listExtremes(tokens: readonly Token[], subject: Subject): Statistic[] {
  const isClock = getTraits(subject).measure === 'clock';
  const betterSign = getBetterSign(subject);
  const isBest = hasKeyword(tokens, 'best');
  const isWorst = hasKeyword(tokens, 'worst');
  const isHighest =
    hasKeyword(tokens, 'highest') ||
    (isClock && hasText(tokens, /^latest$/)) ||
    (isBest && betterSign !== -1) ||
    (isWorst && betterSign !== 1);
  const isLowest =
    hasKeyword(tokens, 'lowest') ||
    (isClock && hasText(tokens, /^earliest$/)) ||
    (isBest && betterSign !== 1) ||
    (isWorst && betterSign !== -1);
  return [
    ...(isHighest ? (['highest'] as const) : []),
    ...(isLowest ? (['lowest'] as const) : []),
  ];
}

function resolveThresholdStatistic(tokens: readonly Token[]): Statistic {
  if (hasKeyword(tokens, 'streak')) {
    return 'streak';
  }
  if (
    hasKeyword(
      tokens,
      'highest',
      'lowest',
      'best',
      'worst',
      'average',
      'trend',
      'week',
      'month',
      'year',
      'weekday',
      'perWeek',
      'perMonth',
    )
  ) {
    throw new UnclearQuestionError('unsupported');
  }
  if (hasKeyword(tokens, 'first')) {
    return 'first';
  }
  return hasKeyword(tokens, 'latest', 'when') ? 'latest' : 'count';
}

/** Statistics that exclude all others. */
function findSoleStatistic(
  tokens: readonly Token[],
  subject: Subject,
): Statistic | undefined {
  const has = (...keywords: Keyword[]): boolean =>
    hasKeyword(tokens, ...keywords);
  const isGoalMetric =
    subject.id === 'goals' ||
    (GOAL_METRICS as readonly string[]).includes(subject.id);
  if (tokens.some(({isAmount}) => isAmount)) {
    return resolveThresholdStatistic(tokens);
  }
  if (has('goal') || (has('streak') && isGoalMetric && !has('negation'))) {
    return 'goal';
  }
  const hasBareComparator =
    has('atLeast', 'atMost', 'below', 'before', 'after') ||
    hasText(tokens, /^(above|exceed\w*|beyond)$/);
  const countsLongPeriods =
    has('howMany', 'streak') && hasText(tokens, /^(weeks|months|years)$/);
  if (hasBareComparator || countsLongPeriods) {
    throw new UnclearQuestionError('unsupported');
  }
  if (has('negation')) {
    const asksAboutLogging = hasText(tokens, /^(log|logged|recorded|tracked)$/);
    if (
      !(isIntermittent(subject) || asksAboutLogging) ||
      subject.id === 'medicationDose' ||
      has(
        'streak',
        'latest',
        'first',
        'highest',
        'lowest',
        'average',
        'perWeek',
        'perMonth',
      )
    ) {
      throw new UnclearQuestionError('unsupported');
    }
    return 'countWithout';
  }
  return has('streak') ? 'streak' : undefined;
}

/** The statistics that the tokens ask for. Empty if they name none. */
export function resolveStatistics(
  tokens: readonly Token[],
  subject: Subject,
): Statistic[] {
  const has = (...keywords: Keyword[]): boolean =>
    hasKeyword(tokens, ...keywords);
  const sole = findSoleStatistic(tokens, subject);
  if (sole) {
    return [sole];
  }
  const {aggregation, measure} = getTraits(subject);
  const isClock = measure === 'clock';
  const isLatest = has('latest') && !(isClock && hasText(tokens, /^latest$/));
  const isFirst = has('first') && !(isClock && hasText(tokens, /^earliest$/));
  const isPeakOfOneWorkout =
    subject.id === 'workoutPeakHeartRate' && (isLatest || isFirst);
  const extremes = isPeakOfOneWorkout ? [] : listExtremes(tokens, subject);
  // "Which sport do I do most" is answered by the summary's breakdown.
  if (has('commonest') || (aggregation === 'event' && extremes.length > 0)) {
    if (resolveGrouping(tokens)) {
      return has('commonest') ? ['highest'] : extremes;
    }
    if (!has('commonest') && !hasText(tokens, /^(most|top)$/)) {
      throw new UnclearQuestionError('unsupported');
    }
    return ['total'];
  }
  const countsRecords =
    has('howOften') ||
    (has('howMany') &&
      hasText(tokens, /^(days|nights|readings|entries|measurements)$/));
  if (countsRecords && !isIntermittent(subject)) {
    if (
      isClock ||
      subject.id === 'awakeInSleep' ||
      extremes.length > 0 ||
      has('more', 'less', 'better', 'worse', 'usual', 'above') ||
      hasText(tokens, /^(high|low|well|loud)$/)
    ) {
      throw new UnclearQuestionError('unsupported');
    }
    return ['count'];
  }
  const positions: Statistic[] = [
    ...(isLatest ? (['latest'] as const) : []),
    ...(isFirst ? (['first'] as const) : []),
  ];
  const selectors = [...extremes, ...positions];
  const isList = has('conjunction', 'alternative');
  if (selectors.length > 0) {
    if (
      has('trend', 'usual') ||
      (positions.length > 0 &&
        ((extremes.length > 0 && !isList) ||
          has('week', 'month', 'year', 'versus')))
    ) {
      throw new UnclearQuestionError('unsupported');
    }
    return isList && has('average') ? ['average', ...selectors] : selectors;
  }
  if (has('weekday', 'year') || (has('week', 'month') && !has('average'))) {
    throw new UnclearQuestionError('ambiguousPeriod');
  }
  if (has('trend')) {
    return ['trend'];
  }
  const isAverage = has(
    'average',
    'perDay',
    'perWeek',
    'perMonth',
    'perWorkout',
  );
  if (has('total') || (countsRecords && !isAverage)) {
    return ['total'];
  }
  if (isAverage) {
    return ['average'];
  }
  // "When was that?" keeps the previous question's statistic.
  const refersBack =
    /^(that|it|this)$/.test(tokens.at(-1)?.text ?? '') && tokens.length === 3;
  return tokens[0]?.text === 'when' && !isClock && !refersBack
    ? ['latest']
    : [];
}
