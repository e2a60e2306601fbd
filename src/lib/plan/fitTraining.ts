import type {Break} from '../../models/break';
import {
  MAX_LONG_WEIGHT,
  SESSIONS_PER_WEEK,
  type TrainingDays,
} from '../../models/plan';
import type {Sport} from '../../models/sport';
import type {DateRange, LocalDate, Weekday} from '../../models/time';
import {weekdayOf} from '../calendar/dates';
import {datesIn, includesDate, periodsIn} from '../calendar/ranges';
import {groupBy, mapValues, unique} from '../collections';
import {getBreakDates} from '../goals/breaks';
import {clamp, mean, median, roundTo} from '../stats';
import {sumActiveMinutes} from '../workouts/activeTime';
import {chooseLongWeekday, chooseWeekdays, sortWeekdays} from './trainingDays';
import {MIN_MINUTES_PER_SESSION} from './volume';

export const INPUT_WEEKS = 6;
export const MIN_ACTIVE_WEEKS = 4;
export const STARTER_SESSION_MIN = 25;
const MAX_MINUTES_PER_SESSION = 300;
const DEFAULT_LONG_WEIGHT = 1.5;
/** Outside these ratios of long to other workouts, the user's long workout would often not match a default one. */
const DEFAULT_WEIGHT_RATIOS = {min: 1.2, max: 2};
const STARTER_WEEKDAYS: Weekday[] = [1, 3, 6];
/** Offered without any history. The first is the default. */
const STARTER_SPORTS: Sport[] = ['walk', 'run', 'ride', 'swim'];

export interface PastWorkout {
  sport: Sport;
  date: LocalDate;
  activeS: number;
}

export interface InputWeek extends DateRange {
  /** Why the week is left out of the fit. */
  exclusion?: 'break' | 'noHistory';
}

export interface TrainingFit {
  sport: Sport;
  /** All input weeks, oldest first, including those left out. */
  weeks: (InputWeek & {minutes: number})[];
  /** The counted weeks with a workout. */
  activeWeekCount: number;
  /** The median of the counted weeks. */
  usualMin: number;
  isStarter: boolean;
  volumeMin: number;
  longWeight: number;
  days: TrainingDays;
}

interface HistoryGaps {
  breaks: readonly Break[];
  firstWorkoutDate: LocalDate | undefined;
  unreadable: ReadonlySet<LocalDate>;
}

/** `range` must consist of whole weeks. */
export function listInputWeeks(
  range: DateRange,
  {breaks, firstWorkoutDate, unreadable}: HistoryGaps,
): InputWeek[] {
  return periodsIn(range, 'week', weekdayOf(range.from)).map(week => {
    const hasHistory =
      firstWorkoutDate !== undefined &&
      firstWorkoutDate <= week.to &&
      !datesIn(week).some(date => unreadable.has(date));
    if (!hasHistory) {
      return {...week, exclusion: 'noHistory'};
    }
    const hasBreak = getBreakDates(breaks, week).size > 0;
    return hasBreak ? {...week, exclusion: 'break'} : week;
  });
}

export function filterCounted<Item extends {date: LocalDate}>(
  items: readonly Item[],
  weeks: readonly InputWeek[],
): Item[] {
  return items.filter(({date}) =>
    weeks.some(week => !week.exclusion && includesDate(week, date)),
  );
}

function fitDays(
  workouts: readonly PastWorkout[],
  sessionCount: number,
  firstWeekday: Weekday,
): TrainingDays {
  const durations = mapValues(
    groupBy(workouts, ({date}) => weekdayOf(date)),
    group => group.map(({activeS}) => activeS / 60),
  );
  const weekdays = chooseWeekdays(durations, sessionCount, firstWeekday);
  return {weekdays, longWeekday: chooseLongWeekday(durations, weekdays)};
}

function fitLongWeight(
  workouts: readonly PastWorkout[],
  longWeekday: Weekday,
): number {
  const getMeanS = (isLong: boolean): number | undefined =>
    mean(
      workouts
        .filter(({date}) => (weekdayOf(date) === longWeekday) === isLong)
        .map(({activeS}) => activeS),
    );
  const [longS, otherS] = [getMeanS(true), getMeanS(false)];
  const ratio = longS && otherS ? longS / otherS : DEFAULT_LONG_WEIGHT;
  return ratio >= DEFAULT_WEIGHT_RATIOS.min &&
    ratio <= DEFAULT_WEIGHT_RATIOS.max
    ? DEFAULT_LONG_WEIGHT
    : clamp(roundTo(ratio, 0.1), DEFAULT_WEIGHT_RATIOS.min, MAX_LONG_WEIGHT);
}

/** `workouts` must be of `sport` and lie in counted weeks. */
function fitSport(
  sport: Sport,
  workouts: readonly PastWorkout[],
  inputWeeks: readonly InputWeek[],
): TrainingFit {
  const firstWeekday = weekdayOf(inputWeeks[0].from);
  const weeks = inputWeeks.map(week => {
    const inWeek = workouts.filter(({date}) => includesDate(week, date));
    return {...week, minutes: sumActiveMinutes(inWeek), count: inWeek.length};
  });
  const counted = weeks.filter(({exclusion}) => !exclusion);
  const activeWeekCount = counted.filter(({count}) => count > 0).length;
  const usualMin = roundTo(median(counted.map(week => week.minutes)) ?? 0, 1);
  const evidence = {sport, weeks, activeWeekCount, usualMin};
  if (activeWeekCount < MIN_ACTIVE_WEEKS) {
    const weekdays = sortWeekdays(STARTER_WEEKDAYS, firstWeekday);
    return {
      ...evidence,
      isStarter: true,
      volumeMin: STARTER_SESSION_MIN * weekdays.length,
      longWeight: 1,
      days: {weekdays, longWeekday: weekdays[weekdays.length - 1]},
    };
  }
  const sessionCount = clamp(
    roundTo(median(counted.map(({count}) => count)) ?? 0, 1),
    SESSIONS_PER_WEEK.min,
    SESSIONS_PER_WEEK.max,
  );
  const volumeMin = clamp(
    usualMin,
    MIN_MINUTES_PER_SESSION * sessionCount,
    MAX_MINUTES_PER_SESSION * sessionCount,
  );
  const days = fitDays(workouts, sessionCount, firstWeekday);
  const longWeight = fitLongWeight(workouts, days.longWeekday);
  return {...evidence, isStarter: false, volumeMin, longWeight, days};
}

/** One fit for each sport on offer: those with enough history first, then by minutes trained. */
export function fitTraining(
  workouts: readonly PastWorkout[],
  weeks: readonly InputWeek[],
): TrainingFit[] {
  const bySport = groupBy(filterCounted(workouts, weeks), ({sport}) => sport);
  const getMinutes = ({sport}: TrainingFit): number =>
    sumActiveMinutes(bySport.get(sport) ?? []);
  return unique([...STARTER_SPORTS, ...bySport.keys()])
    .map(sport => fitSport(sport, bySport.get(sport) ?? [], weeks))
    .sort(
      (a, b) =>
        Number(a.isStarter) - Number(b.isStarter) ||
        getMinutes(b) - getMinutes(a),
    );
}
