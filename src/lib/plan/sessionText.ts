import {textOf} from '../../i18n';
import type {TargetType} from '../../models/plan';
import type {Prescription, ScheduledSession} from '../../models/planSchedule';
import type {Sport} from '../../models/sport';
import type {Formatter} from '../format/formatter';
import {figureText, type Figure} from '../format/numbers';
import {getMatchingMinutes} from './matching';
import {buildStructure, type SessionStep} from './steps';

/** Sports whose name is a countable noun, as in "an easy run". The others are "a yoga session". */
const COUNTABLE_SPORTS: Sport[] = [
  'run',
  'walk',
  'hike',
  'ride',
  'swim',
  'row',
  'stairs',
  'climb',
  'paddle',
  'other',
];

const t = textOf('plan');
const tWorkouts = textOf('workouts');

export function getSportNoun(sport: Sport): string {
  const noun = tWorkouts(`sportNoun.${sport}`);
  return COUNTABLE_SPORTS.includes(sport)
    ? noun
    : t('session.sportSession', {sport: noun});
}

export function getSessionName({
  kind,
  sport,
}: Pick<Prescription, 'kind' | 'sport'>): string {
  return kind === 'easy' && sport === 'walk'
    ? t('session.briskWalk')
    : t(`session.name.${kind}`, {sport: getSportNoun(sport)});
}

/** "Easy run, 30 min". */
export function getSessionTitle(
  session: Prescription,
  format: Formatter,
): string {
  return t('session.title', {
    name: getSessionName(session),
    duration: format.amount('minutes', session.durationMin),
  });
}

export function formatTarget(
  targetType: TargetType,
  value: number,
  format: Formatter,
): Figure {
  return targetType === 'pace'
    ? format.pace(value)
    : format.figure('heartRate', value);
}

export function describeTarget(
  {targetType, targetValue}: Prescription,
  format: Formatter,
): string {
  return t(`session.target.${targetType}`, {
    value: figureText(formatTarget(targetType, targetValue, format)),
  });
}

/** The line under a session's title: its match, where it moves to, or its target. */
export function describeSession(
  session: ScheduledSession,
  format: Formatter,
): string {
  const {state, matchedWorkout, unmatchedWorkout, resumesOn} = session;
  const sport = getSportNoun(session.sport);
  if (matchedWorkout) {
    const duration = format.amount('minutes', matchedWorkout.activeS / 60);
    return t('session.matched', {sport, duration});
  }
  if (state === 'done') {
    return t('session.matchedEarlier');
  }
  if (resumesOn) {
    return t('session.movesTo', {date: format.date(resumesOn, 'withWeekday')});
  }
  if (state === 'missed' && unmatchedWorkout) {
    const isLonger = unmatchedWorkout.activeS > 60 * session.durationMin;
    return t(isLonger ? 'session.tooLong' : 'session.tooShort', {sport});
  }
  return describeTarget(session, format);
}

/** How a break or the user changed the session. */
export function listSessionChanges(
  {id, date, state, pausedDates, reduction}: ScheduledSession,
  format: Formatter,
): string[] {
  const originalDate = pausedDates[0] ?? id;
  const changes = [];
  if (originalDate !== date) {
    changes.push(
      t('session.movedFrom', {date: format.date(originalDate, 'withWeekday')}),
    );
  }
  if (reduction) {
    changes.push(t(`session.reduction.${reduction}`));
  }
  return state === 'paused' ? [] : changes;
}

/** What completes the session, and why the day's workout did not. */
export function describeMatchRule(
  {sport, durationMin, unmatchedWorkout}: ScheduledSession,
  format: Formatter,
): string {
  const values = {
    sport: getSportNoun(sport),
    ...getMatchingMinutes(durationMin),
  };
  return unmatchedWorkout
    ? t('session.outOfTolerance', {
        ...values,
        duration: formatSeconds(unmatchedWorkout.activeS, format),
      })
    : t('session.matchRule', values);
}

/** Exact to the second, so that a workout just out of tolerance does not read as within it. */
function formatSeconds(durationS: number, format: Formatter): string {
  const wholeS = Math.round(durationS);
  const minutes = format.amount('minutes', Math.floor(wholeS / 60));
  if (wholeS % 60 === 0) {
    return minutes;
  }
  return wholeS < 180
    ? t('step.seconds', {seconds: wholeS})
    : t('step.minutesAndSeconds', {minutes, seconds: wholeS % 60});
}

export interface StepLine {
  label: string;
  detail: string;
}

/** One line for each part of a structured session. A steady session has none. */
export function listStepLines(
  session: Prescription,
  format: Formatter,
): StepLine[] {
  const {warmup, steps, repeatCount, cooldown} = buildStructure(session);
  const describeStep = ({durationS, targetValue}: SessionStep): string => {
    const duration = formatSeconds(durationS, format);
    if (targetValue === undefined) {
      return t('step.walk', {duration});
    }
    const target = formatTarget(session.targetType, targetValue, format);
    return session.kind === 'runWalk'
      ? t('step.run', {duration})
      : t('step.atTarget', {duration, target: figureText(target)});
  };
  if (!warmup) {
    return [];
  }
  const lines: StepLine[] = [
    {label: t('step.warmup'), detail: describeStep(warmup)},
    {
      label:
        session.kind === 'runWalk'
          ? t('step.repeat', {repeatCount})
          : t('step.tempo'),
      detail: steps.map(describeStep).join(', '),
    },
  ];
  return cooldown
    ? [...lines, {label: t('step.cooldown'), detail: describeStep(cooldown)}]
    : lines;
}
