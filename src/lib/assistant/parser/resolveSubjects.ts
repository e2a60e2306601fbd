import type {Subject, SubjectId} from '../../../models/query';
import type {Sport} from '../../../models/sport';
import {isDefined} from '../../collections';
import {isSymptom} from '../../symptoms/symptoms';
import {isNightly} from '../subjects';
import type {Keyword} from './keywords';
import {hasKeyword, hasText, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

const NUTRIENTS: SubjectId[] = [
  'protein',
  'carbohydrates',
  'fat',
  'fibre',
  'sugar',
  'sodium',
];
const DRINKS: SubjectId[] = ['water', 'alcohol', 'caffeine'];

/** The subjects that each hint can accompany. With any other subject, the question means something else. */
const COMPATIBLE_SUBJECTS: Partial<Record<Keyword, SubjectId[]>> = {
  walk: ['steps', 'floors', 'stepLength'],
  move: ['steps', 'activeEnergy', 'exercise'],
  drink: [...DRINKS, ...NUTRIENTS, 'dietaryEnergy'],
  eat: [...DRINKS, ...NUTRIENTS, 'dietaryEnergy'],
  burn: ['activeEnergy'],
  energy: ['activeEnergy', 'dietaryEnergy'],
  distance: ['sixMinuteWalk', 'height', 'stepLength', 'strideLength'],
  speed: ['heartRate', 'respiratoryRate', 'weight'],
  climb: ['floors'],
  mass: ['weight', 'leanMass'],
  volume: DRINKS,
  weightChange: ['weight', 'bodyFat', 'leanMass', 'waist', 'cardioFitness'],
};
const HINTS = Object.keys(COMPATIBLE_SUBJECTS) as Keyword[];

export function mentionsSubject(tokens: readonly Token[]): boolean {
  return (
    tokens.some(({subject}) => subject) ||
    hasKeyword(
      tokens.filter(({isAmount}) => !isAmount),
      ...HINTS,
    )
  );
}

/** Whether `other` is a narrower form of `subject`, as deep sleep is of sleep. */
function isNarrowedBy(subject: Subject, other: Subject): boolean {
  switch (subject.id) {
    case 'sleep':
      return other.id !== 'sleep' && (isNightly(other) || other.id === 'naps');
    case 'exercise':
      return other.id === 'workouts';
    case 'workouts':
      return !subject.sport && other.sport !== undefined;
    case 'tags':
      return !subject.tag && other.tag !== undefined;
    case 'symptoms':
      return isSymptom(other.id);
    default:
      return false;
  }
}

function listNamedSubjects(tokens: readonly Token[]): Subject[] {
  const subjects = tokens.map(({subject}) => subject).filter(isDefined);
  const distinct = [
    ...new Map(
      subjects.map(subject => [JSON.stringify(subject), subject]),
    ).values(),
  ];
  return distinct.filter(
    subject => !distinct.some(other => isNarrowedBy(subject, other)),
  );
}

const DISTANCE_SPORTS: readonly (Sport | undefined)[] = [
  'run',
  'walk',
  'hike',
  'ride',
  'swim',
  'row',
  'paddle',
  'ski',
];

/** The figure of a workout that the tokens ask for, if they name one. */
export function findWorkoutFigure(
  tokens: readonly Token[],
  sport: Sport | undefined,
): SubjectId | undefined {
  const has = (...keywords: Keyword[]): boolean =>
    hasKeyword(tokens, ...keywords);
  const figures: [SubjectId, boolean][] = [
    ['workoutSpeed', has('speed')],
    ['workoutClimb', has('climb')],
    ['workoutEnergy', has('energy', 'burn')],
    [
      'workoutDistance',
      !has('speed', 'climb') &&
        (has('distance') || hasText(tokens, /^[\d.]+ ?[km]$/)),
    ],
    ['workoutTime', has('duration')],
  ];
  const ids = figures.filter(([, isNamed]) => isNamed).map(([id]) => id);
  if (ids.length > 1 || has('eat', 'drink', 'mass', 'volume')) {
    throw new UnclearQuestionError('unsupported');
  }
  // "My best month for running" is by distance or time, and "the most runs" by count.
  const ranksSport =
    sport !== undefined &&
    has('best', 'worst', 'highest', 'lowest') &&
    has('week', 'month', 'year', 'perWeek', 'perMonth') &&
    !tokens.some(({subject, text}) => subject && text.endsWith('s'));
  if (ids.length === 0 && (has('length') || ranksSport)) {
    return DISTANCE_SPORTS.includes(sport) ? 'workoutDistance' : 'workoutTime';
  }
  return ids[0];
}

function resolveWorkout(
  tokens: readonly Token[],
  sport: Sport | undefined,
  companion?: Subject,
): Subject {
  const figure = findWorkoutFigure(tokens, sport);
  const companionFigures: Partial<Record<SubjectId, SubjectId>> = {
    heartRate:
      hasKeyword(tokens, 'highest') && !hasKeyword(tokens, 'average')
        ? 'workoutPeakHeartRate'
        : 'workoutHeartRate',
    activeEnergy: 'workoutEnergy',
    workoutLoad: 'workoutLoad',
  };
  const id = companion
    ? companionFigures[companion.id]
    : (figure ?? 'workouts');
  if (!id || (figure && figure !== id)) {
    throw new UnclearQuestionError('unsupported');
  }
  if (id === 'workoutSpeed' && !sport) {
    throw new UnclearQuestionError('needsSport');
  }
  return {id, sport};
}

/** "Walk" means a workout only where steps and distance cannot answer. */
function isWalkingWorkout(tokens: readonly Token[]): boolean {
  const hasAmount = tokens.some(({isAmount}) => isAmount);
  return (
    hasKeyword(tokens, 'walk') &&
    (hasText(tokens, /^walks$/) ||
      hasKeyword(tokens, 'duration', 'length') ||
      hasText(tokens, /^(pace|fastest|slowest)$/) ||
      (!hasAmount && hasKeyword(tokens, 'howOften', 'latest', 'first')))
  );
}

/** The subjects of a clause that has only hints, such as "how far" or "calories". */
function inferSubjectIds(tokens: readonly Token[]): SubjectId[] {
  const has = (...keywords: Keyword[]): boolean =>
    hasKeyword(tokens, ...keywords);
  if (has('drink') && !has('eat', 'volume', 'energy')) {
    if (hasText(tokens, /^(drinks|units)$/)) {
      return ['alcohol'];
    }
    throw new UnclearQuestionError('ambiguousDrink');
  }
  if (has('speed') && !has('walk')) {
    throw new UnclearQuestionError('needsSport');
  }
  const candidates: [boolean, SubjectId[]][] = [
    [has('burn') && has('eat'), ['dietaryEnergy', 'activeEnergy']],
    [has('burn'), ['activeEnergy']],
    [has('eat'), ['dietaryEnergy']],
    [has('energy'), ['activeEnergy', 'dietaryEnergy']],
    [has('speed'), ['walkingSpeed']],
    [has('climb'), ['workoutClimb']],
    [has('distance'), ['distance']],
    [has('move') && has('duration'), ['exercise']],
    [has('walk', 'move'), ['steps']],
    [has('mass', 'weightChange'), ['weight']],
    [has('volume'), ['water']],
  ];
  return candidates.find(([isMatch]) => isMatch)?.[1] ?? [];
}

/** What one clause is about. Empty if it names nothing. */
export function resolveSubjects(tokens: readonly Token[]): Subject[] {
  const named = listNamedSubjects(tokens);
  const hasAmount = tokens.some(({isAmount}) => isAmount);
  const isExerciseSession = ({id}: Subject): boolean =>
    id === 'exercise' &&
    (named.length > 1 ||
      hasKeyword(tokens, 'energy', 'burn', 'distance') ||
      hasText(tokens, /^sessions?$/) ||
      (!hasAmount && hasKeyword(tokens, 'howOften', 'latest')));
  const workout = named.find(
    subject => subject.id === 'workouts' || isExerciseSession(subject),
  );
  const others = named.filter(subject => subject !== workout);
  if (others.length > 1) {
    throw new UnclearQuestionError('unsupported');
  }
  const [subject] = others as (Subject | undefined)[];
  const isWalk = hasKeyword(tokens, 'walk');
  if (workout && isWalk && workout.sport && workout.sport !== 'walk') {
    throw new UnclearQuestionError('unsupported');
  }
  if (
    workout ||
    (subject?.id !== 'steps' &&
      (isWalkingWorkout(tokens) ||
        (isWalk && hasKeyword(tokens, 'energy', 'burn'))))
  ) {
    return [resolveWorkout(tokens, isWalk ? 'walk' : workout?.sport, subject)];
  }
  if (!subject) {
    return inferSubjectIds(tokens).map(id => ({id}));
  }
  const isGoalDistance = (hint: Keyword): boolean =>
    hint === 'distance' && hasKeyword(tokens, 'goal');
  if (
    HINTS.some(
      hint =>
        hasKeyword(tokens, hint) &&
        !isGoalDistance(hint) &&
        !COMPATIBLE_SUBJECTS[hint]?.includes(subject.id),
    )
  ) {
    throw new UnclearQuestionError('unsupported');
  }
  const asksClockTime =
    hasKeyword(tokens, 'clockTime') ||
    hasText(tokens, /^(later|earlier|earliest|midnight)$|\d ?[ap]m$/);
  return [
    asksClockTime && (subject.id === 'sleep' || subject.id === 'timeInBed')
      ? {id: 'bedtime'}
      : subject,
  ];
}
