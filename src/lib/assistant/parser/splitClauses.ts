import type {Keyword} from './keywords';
import {mentionsSubject} from './resolveSubjects';
import {hasKeyword, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

const STATISTIC_KEYWORDS: Keyword[] = [
  'total',
  'average',
  'highest',
  'lowest',
  'best',
  'worst',
  'latest',
  'first',
  'howOften',
  'streak',
  'trend',
  'goal',
  'habitual',
  'negation',
];
const GROUPING_KEYWORDS: Keyword[] = [
  'day',
  'week',
  'month',
  'year',
  'weekday',
  'perDay',
  'perWeek',
  'perMonth',
];
const FIGURE_KEYWORDS: Keyword[] = ['distance', 'duration', 'speed', 'energy'];

const isSelection = ({period, weekdays}: Token): boolean =>
  Boolean(period ?? weekdays);

/** The tokens from the first period or weekday to the last, with the words that introduce them. */
function getSelectionTokens(tokens: readonly Token[]): Token[] {
  let start = tokens.findIndex(isSelection);
  while (
    isKeyword(
      tokens[start - 1],
      'filler',
      'since',
      'rangeStart',
      'rangeEnd',
      'versus',
      'before',
      'after',
      'more',
      'less',
    )
  ) {
    start--;
  }
  return tokens.slice(start, tokens.findLastIndex(isSelection) + 1);
}

/** Copies into `clause` the period, statistic and workout figure that only another clause states. */
function completeClause(clause: Token[], clauses: readonly Token[][]): Token[] {
  const selectionSource = clause.some(isSelection)
    ? undefined
    : clauses.find(tokens => tokens.some(isSelection));
  const isOwnQuestion = hasKeyword(
    clause,
    'howMany',
    'howMuch',
    'auxiliary',
    ...STATISTIC_KEYWORDS,
  );
  const isSport =
    clause.some(({subject}) => subject?.sport) || hasKeyword(clause, 'walk');
  const sharedKeywords = [
    ...STATISTIC_KEYWORDS,
    ...GROUPING_KEYWORDS,
    ...(isSport && !hasKeyword(clause, ...FIGURE_KEYWORDS)
      ? FIGURE_KEYWORDS
      : []),
  ];
  const sharedTokens = isOwnQuestion
    ? []
    : clauses[0].filter(
        token => !token.subject && isKeyword(token, ...sharedKeywords),
      );
  const trailingTokens = hasKeyword(clause, ...STATISTIC_KEYWORDS)
    ? []
    : clauses[clauses.length - 1].filter(
        token =>
          isKeyword(token, 'goal', 'trend') &&
          !isKeyword(token, 'weightChange'),
      );
  // In "how far and how fast did I run", both figures belong to the sport.
  const needsSport =
    hasKeyword(clause, ...FIGURE_KEYWORDS) &&
    !clause.some(({subject}) => subject) &&
    !hasKeyword(clause, 'walk', 'eat');
  const sportTokens = needsSport
    ? clauses
        .flat()
        .filter(token => token.subject?.sport || isKeyword(token, 'latest'))
    : [];
  return [
    ...clause,
    ...sharedTokens,
    ...trailingTokens,
    ...sportTokens,
    ...(selectionSource ? getSelectionTokens(selectionSource) : []),
  ];
}

/** Splits at each "and", "or" or "versus" that has a subject on both sides. */
export function splitClauses(tokens: readonly Token[]): Token[][] {
  const isSeparator = (token: Token): boolean =>
    isKeyword(token, 'conjunction', 'alternative', 'versus', 'with') &&
    !isKeyword(token, 'negation') &&
    !(token.text === 'than' && tokens[tokens.indexOf(token) + 1]?.isAmount);
  const clauses: Token[][] = [[]];
  tokens.forEach((token, index) => {
    const clause = clauses[clauses.length - 1];
    const nextIndex = tokens.findIndex(
      (other, otherIndex) => otherIndex > index && isSeparator(other),
    );
    const following = tokens.slice(
      index + 1,
      nextIndex < 0 ? undefined : nextIndex,
    );
    if (
      isSeparator(token) &&
      mentionsSubject(clause) &&
      mentionsSubject(following)
    ) {
      clauses.push([]);
    } else {
      clause.push(token);
    }
  });
  if (clauses.length === 1) {
    return clauses;
  }
  const subjectKeys = new Set(
    clauses.map(clause =>
      JSON.stringify(
        clause
          .filter(token => mentionsSubject([token]))
          .map(({subject, keywords}) => subject ?? keywords),
      ),
    ),
  );
  // "Steps this week vs steps last week" is one comparison.
  if (subjectKeys.size === 1 && hasKeyword(tokens, 'versus', 'alternative')) {
    return [[...tokens]];
  }
  if (tokens.some(({isAmount}) => isAmount)) {
    throw new UnclearQuestionError('unsupported');
  }
  // Without two periods, "compare" and "more" set the subjects against each other.
  const comparesSubjects =
    tokens.filter(isSelection).length < 2 &&
    hasKeyword(tokens, 'versus', 'alternative') &&
    !clauses.flat().some(({text}) => text === 'than');
  return clauses.map(clause =>
    completeClause(clause, clauses).filter(
      token =>
        !(
          comparesSubjects &&
          !mentionsSubject([token]) &&
          isKeyword(token, 'versus', 'more', 'less')
        ),
    ),
  );
}
