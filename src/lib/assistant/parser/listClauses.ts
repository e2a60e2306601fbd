import {type Query, type Subject} from '../../../models/query';
import type {LocalDate} from '../../../models/time';
import {getPeriodRange} from '../../reports/periods';
import {getTraits} from '../subjects';
import {type Clause} from './buildQueries';
import {splitCondition} from './extractCondition';
import {
  findWorkoutFigure,
  mentionsSubject,
  resolveSubjects,
} from './resolveSubjects';
import {splitClauses} from './splitClauses';
import {hasKeyword, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

export const OVERVIEW_SUBJECTS: Subject[] = [
  {id: 'steps'},
  {id: 'sleep'},
  {id: 'workouts'},
  {id: 'restingHeartRate'},
];

/** The clauses of a question that names no subject: it is about goals, the previous subjects or everything. */
function listImpliedClauses(
  tokens: Token[],
  previousQueries: readonly Query[],
  today: LocalDate,
): Omit<Clause, 'conditionTokens'>[] {
  const isFollowUp = startsAsFollowUp(tokens) && previousQueries.length > 0;
  const periodCount = tokens.filter(({period}) => period).length;
  if (hasKeyword(tokens, 'goal', 'streak') && !isFollowUp) {
    return [{tokens, subject: {id: 'goals'}}];
  }
  if (
    (hasKeyword(tokens, 'overview') && !isFollowUp) ||
    (previousQueries.length === 0 &&
      periodCount > 0 &&
      hasKeyword(tokens, 'versus'))
  ) {
    const lastWeek: Token = {
      text: 'my week',
      keywords: [],
      period: {range: getPeriodRange('7d', today)},
    };
    return OVERVIEW_SUBJECTS.map(subject => ({
      tokens: periodCount > 0 ? tokens : [...tokens, lastWeek],
      subject,
    }));
  }
  if (
    tokens.every(token =>
      isKeyword(
        token,
        'filler',
        'auxiliary',
        'conjunction',
        'greeting',
        'thanks',
        'followUp',
        'affects',
      ),
    )
  ) {
    throw new UnclearQuestionError(
      hasKeyword(tokens, 'thanks') ? 'thanks' : 'greeting',
    );
  }
  if (previousQueries.length === 0) {
    throw new UnclearQuestionError('noSubject');
  }
  return previousQueries.map(base => ({tokens, subject: base.subject, base}));
}

function startsAsFollowUp(tokens: readonly Token[]): boolean {
  return tokens[0]?.text === 'and' || hasKeyword(tokens, 'followUp');
}

/** "How far?" or "and my pace?" after a question about workouts. */
function findWorkoutFollowUp(
  tokens: Token[],
  [base]: readonly Query[],
): Omit<Clause, 'conditionTokens'> | undefined {
  const isElliptical =
    startsAsFollowUp(tokens) || !tokens.some(({period}) => period);
  if (
    !base ||
    getTraits(base.subject).recordUnit !== 'workout' ||
    !isElliptical ||
    tokens.some(({subject}) => subject) ||
    hasKeyword(
      tokens,
      'walk',
      'move',
      'eat',
      'drink',
      'mass',
      'volume',
      'weightChange',
    )
  ) {
    return undefined;
  }
  const id = findWorkoutFigure(tokens, base.subject.sport);
  if (id === 'workoutSpeed' && !base.subject.sport) {
    throw new UnclearQuestionError('needsSport');
  }
  return id && {tokens, subject: {...base.subject, id}, base};
}

/** "And cycling?" or "and walking?" keeps the figure of a previous question about workouts. */
function inheritFigure(
  subject: Subject,
  tokens: readonly Token[],
  base: Query | undefined,
): Subject {
  if (
    !base ||
    getTraits(base.subject).recordUnit !== 'workout' ||
    hasKeyword(tokens, 'howMany', 'howOften')
  ) {
    return subject;
  }
  const {id} = base.subject;
  if (
    subject.id === 'steps' &&
    hasKeyword(tokens, 'walk') &&
    !tokens.some(token => token.subject)
  ) {
    return id === 'workoutDistance' ? {id: 'distance'} : {id, sport: 'walk'};
  }
  return subject.id === 'workouts' ? {...subject, id} : subject;
}

/** One clause for each subject of the question. */
export function listClauses(
  tokens: Token[],
  previousQueries: readonly Query[],
  today: LocalDate,
): Clause[] {
  const workoutFollowUp = findWorkoutFollowUp(tokens, previousQueries);
  const hasOnlyUnitHint =
    previousQueries.length === 0 &&
    hasKeyword(tokens, 'mass', 'distance', 'volume');
  if (workoutFollowUp || !(mentionsSubject(tokens) || hasOnlyUnitHint)) {
    const clauses = workoutFollowUp
      ? [workoutFollowUp]
      : listImpliedClauses(tokens, previousQueries, today);
    return clauses.map(clause => ({...clause, conditionTokens: []}));
  }
  const {mainTokens, conditionTokens} = splitCondition(tokens);
  const bases =
    startsAsFollowUp(tokens) && previousQueries.length > 0
      ? previousQueries
      : [undefined];
  return splitClauses(mainTokens).flatMap(clauseTokens =>
    resolveSubjects(clauseTokens).flatMap(subject =>
      bases.map(base => ({
        tokens: clauseTokens,
        conditionTokens,
        subject: inheritFigure(subject, clauseTokens, base),
        base,
      })),
    ),
  );
}
