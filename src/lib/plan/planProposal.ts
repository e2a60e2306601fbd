import type {ReadState} from '../../models/days';
import type {StageInterval} from '../../models/lifeStage';
import {
  SESSIONS_PER_WEEK,
  type TargetType,
  type TrainingDays,
  type TrainingPlan,
} from '../../models/plan';
import type {ScheduledSession} from '../../models/planSchedule';
import type {Sport} from '../../models/sport';
import type {LocalDate, Weekday} from '../../models/time';
import type {MaxHeartRate} from '../../models/workoutSummary';
import {addDays, laterOf, startOfWeek, weekdayOf} from '../calendar/dates';
import {datesIn, periodOf} from '../calendar/ranges';
import {unique} from '../collections';
import {STARTER_SESSION_MIN, type TrainingFit} from './fitTraining';
import {buildSchedule, createEmptyInput} from './schedule';
import {resizeVolume} from './volume';

/** What recent training offers, before the user's choices. */
export interface TrainingProfile {
  today: LocalDate;
  firstWeekday: Weekday;
  /** The first is the suggested one. */
  fits: TrainingFit[];
  /** The 5 km running pace, in seconds per kilometre. */
  referencePaceS?: number;
  maxHeartRate?: MaxHeartRate;
  pregnancies: StageInterval[];
  readState: ReadState;
}

/** An absent choice takes the fitted value. */
export interface TrainingChoices {
  sport?: Sport;
  days?: TrainingDays;
  targetType?: TargetType;
  startsOn?: LocalDate;
}

export type NewTrainingPlan = Omit<TrainingPlan, 'id'>;

export interface PlanProposal {
  fit: TrainingFit;
  days: TrainingDays;
  startsOn: LocalDate;
  volumeMin: number;
  targetType: TargetType;
  canUsePace: boolean;
  /** A full week without breaks. Empty while `days` is invalid; its targets are 0 while `plan` is absent. */
  sampleWeek: ScheduledSession[];
  /** Absent while `days` is invalid or the targets have no basis. */
  plan?: NewTrainingPlan;
}

export function hasValidDayCount({weekdays}: TrainingDays): boolean {
  return (
    weekdays.length >= SESSIONS_PER_WEEK.min &&
    weekdays.length <= SESSIONS_PER_WEEK.max
  );
}

/** Today, tomorrow and the start of next week. */
export function listStartDates(profile: TrainingProfile): LocalDate[] {
  const {today, firstWeekday} = profile;
  const nextWeekStart = addDays(startOfWeek(today, firstWeekday), 7);
  return unique([today, addDays(today, 1), nextWeekStart]);
}

/** `date`, or the next week's start if the rest of its week has no training day. */
function skipEmptyWeek(
  date: LocalDate,
  {weekdays}: TrainingDays,
  firstWeekday: Weekday,
): LocalDate {
  const {to} = periodOf(date, 'week', firstWeekday);
  const hasSession = datesIn({from: date, to}).some(remaining =>
    weekdays.includes(weekdayOf(remaining)),
  );
  return hasSession ? date : addDays(to, 1);
}

export function proposePlan(
  profile: TrainingProfile,
  choices: TrainingChoices = {},
): PlanProposal {
  const {fits, today, firstWeekday, referencePaceS, pregnancies} = profile;
  const fit = fits.find(({sport}) => sport === choices.sport) ?? fits[0];
  const {sport, isStarter} = fit;
  const days = choices.days ?? fit.days;
  const dayCount = days.weekdays.length;
  const canUsePace =
    sport === 'run' && !isStarter && referencePaceS !== undefined;
  const targetType = canUsePace ? (choices.targetType ?? 'pace') : 'hr';
  const startsOn = laterOf(choices.startsOn ?? today, today);
  const resolved = {fit, days, startsOn, targetType, canUsePace};
  if (!hasValidDayCount(days)) {
    return {...resolved, volumeMin: fit.volumeMin, sampleWeek: []};
  }

  const targetBasis =
    targetType === 'pace' ? referencePaceS : profile.maxHeartRate?.bpm;
  const firstDate = skipEmptyWeek(startsOn, days, firstWeekday);
  const weekStart = startOfWeek(firstDate, firstWeekday);
  const plan = {
    sport,
    startsOn: firstDate,
    firstWeekday,
    isStarter,
    volumeMin: isStarter
      ? STARTER_SESSION_MIN * dayCount
      : resizeVolume(fit.volumeMin, fit.days.weekdays.length, dayCount),
    longWeight: fit.longWeight,
    targetType,
    targetBasis: targetBasis ?? 0,
    trainingDays: [{...days, from: weekStart}],
  };
  const [{sessions}] = buildSchedule({
    ...createEmptyInput(
      {...plan, id: 'sample', startsOn: weekStart},
      weekStart,
    ),
    pregnancies,
  });
  return {
    ...resolved,
    volumeMin: plan.volumeMin,
    sampleWeek: sessions,
    plan: targetBasis === undefined ? undefined : plan,
  };
}
