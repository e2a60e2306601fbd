import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {DaySeries, ReadState} from '../../models/days';
import type {ReportId} from '../../models/report';
import type {FigureId, SnapshotAnswer} from '../../models/snapshot';
import type {DateRange, LocalDate} from '../../models/time';
import type {Workout} from '../../models/workout';
import {addDays} from '../calendar/dates';
import {dayCount} from '../calendar/ranges';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {figureText} from '../format/numbers';
import {HOUR, shownUnit, toUnit} from '../format/units';
import {metricName} from '../health/names';
import {latestOf} from '../health/series';
import {createLink} from '../links/links';
import {roundTo} from '../stats';
import {getWorkoutTitle} from '../workouts/names';
import {formatDistance} from '../workouts/units';
import {getSnapshotColor} from './snapshotGoals';

const t = textOf('surfaces');

const FIGURE_REPORTS: Record<FigureId, ReportId> = {
  steps: 'activity',
  sleep: 'sleep',
  activeEnergy: 'activity',
  exercise: 'activity',
  distance: 'activity',
  water: 'nutrition',
  restingHeartRate: 'heart',
  weight: 'body',
};

export interface AnswerContext {
  /** The days that were searched. It ends today. */
  range: DateRange;
  /** Whether data before `range` exists that only premium may read. */
  hasLockedHistory: boolean;
  /** The clock time at which the store was read. */
  timeText: string;
  format: Formatter;
}

/** Whether the answer is the latest reading with its date, instead of today's total. */
export function isDatedFigure(id: FigureId): boolean {
  return id === 'weight' || id === 'restingHeartRate';
}

/** `7 hours and 5 minutes`. A speech engine reads `h` as a letter. */
function spellDuration(totalMin: number, format: Formatter): string {
  const hours = Math.floor(Math.round(totalMin) / 60);
  const minutes = Math.round(totalMin) % 60;
  return format.list([
    ...(hours > 0 ? [t('answer.hours', {count: hours})] : []),
    ...(minutes > 0 || hours === 0
      ? [t('answer.minutes', {count: minutes})]
      : []),
  ]);
}

function spellDay(date: LocalDate, {range, format}: AnswerContext): string {
  if (date === range.to) {
    return t('answer.day.today');
  }
  return date === addDays(range.to, -1)
    ? t('answer.day.yesterday')
    : t('answer.day.other', {date: format.date(date, 'spoken')});
}

function describeMissing(
  name: string,
  {access, fault}: ReadState,
  {range, hasLockedHistory}: AnswerContext,
): string {
  const count = dayCount(range);
  if (fault || access === 'denied' || access === 'notAsked') {
    return t('answer.unreadable', {name});
  }
  if (count === 1) {
    return t('answer.empty', {name});
  }
  return t(hasLockedHistory ? 'answer.locked' : 'answer.emptyRange', {
    name,
    count,
  });
}

function describeFigure(
  id: FigureId,
  {date, value}: {date: LocalDate; value: number},
  context: AnswerContext,
): string {
  const {format, timeText: time} = context;
  const name = metricName(id);
  const amount = format.amount(METRICS[id].measure, value);
  if (id === 'sleep') {
    return t('answer.sleep', {amount: spellDuration(value, format)});
  }
  return isDatedFigure(id)
    ? t('answer.dated', {name, amount, day: spellDay(date, context)})
    : t(id === 'steps' ? 'answer.steps' : 'answer.today', {name, amount, time});
}

function addDayToName(
  name: string,
  date: LocalDate,
  {range, format}: AnswerContext,
): string {
  return date === range.to
    ? name
    : t('answer.datedName', {name, day: format.day(date, range.to)});
}

export function buildFigureAnswer(
  id: FigureId,
  series: DaySeries,
  context: AnswerContext,
): SnapshotAnswer {
  const {measure, tone} = METRICS[id];
  const name = metricName(id);
  const color = getSnapshotColor(tone);
  const link = createLink('reports', FIGURE_REPORTS[id]);
  const latest = latestOf(series);
  if (!latest) {
    const speech = describeMissing(name, series, context);
    return {id, name, color, speech, link};
  }
  const unit = id === 'sleep' ? HOUR : shownUnit(measure, context.format.units);
  return {
    id,
    name: addDayToName(name, latest.date, context),
    color,
    value: roundTo(toUnit(latest.value, unit), 10 ** -unit.decimals),
    text: context.format.amount(measure, latest.value),
    speech: describeFigure(id, latest, context),
    link,
  };
}

export function buildWorkoutAnswer(
  read: ReadState & {workouts: readonly Workout[]},
  context: AnswerContext,
): SnapshotAnswer {
  const {format} = context;
  const id = 'lastWorkout';
  const color = getSnapshotColor('workout');
  const workout = read.workouts.at(-1);
  if (!workout) {
    const name = t('answer.lastWorkout');
    const speech = describeMissing(metricName('workouts'), read, context);
    return {id, name, color, speech, link: createLink('workouts')};
  }
  const {activeS, distanceM, meanHeartRate} = workout;
  const date = format.calendar.dateOf(workout.start);
  const title = getWorkoutTitle(workout, format.calendar);
  const distance = distanceM
    ? figureText(formatDistance(distanceM, workout, format))
    : undefined;
  const heartRate = meanHeartRate
    ? t('answer.heartRate', {amount: format.amount('heartRate', meanHeartRate)})
    : undefined;
  const figures = [spellDuration(activeS / 60, format), distance, heartRate];
  return {
    id,
    name: addDayToName(title, date, context),
    color,
    text: [format.amount('duration', activeS / 60), distance]
      .filter(isDefined)
      .join(' · '),
    speech: t('answer.workout', {
      title,
      day: spellDay(date, context),
      figures: format.list(figures.filter(isDefined)),
    }),
    link: createLink('workouts', date, workout.id),
  };
}
