import {addDays} from '../../lib/calendar/dates';
import {oneDay} from '../../lib/calendar/ranges';
import {isDefined} from '../../lib/collections';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import {getBreakDates} from '../../lib/goals/breaks';
import {getStartDate} from '../../lib/goals/targets';
import {
  createPeriodReminders,
  createPregnancyReminders,
  makeDiscreet,
} from '../../lib/notifications/cycleReminders';
import {
  createGoalMet,
  createGoalNudge,
  isNudgeEligible,
} from '../../lib/notifications/goalCandidates';
import {
  createCheckInReminder,
  createReadinessNotification,
  createTrainingReminder,
} from '../../lib/notifications/reminders';
import {computeUsualPace} from '../../lib/notifications/usualPace';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import {
  NOTIFICATION_KINDS,
  type NotificationCandidate,
  type NotificationKind,
} from '../../models/notification';
import {HOUR_MS} from '../../models/time';
import type {Core} from '../core';
import {loadCurrentCycle} from '../cycle/cycle';
import {loadUpcomingSessions} from '../plan/loadPlan';
import {loadReadiness} from '../readiness/readiness';
import type {RefreshContext} from '../surfaces/refreshContext';
import {loadHourlyTotals} from './usualPace';

const TRAINING_LOOKAHEAD_DAYS = 6;
const READINESS_WINDOW_MS = 4 * HOUR_MS;

type CandidateLoader = (
  core: Core,
  context: RefreshContext,
) => Promise<(NotificationCandidate | undefined)[]>;

const loadCycleReminders: CandidateLoader = async (core, {today, settings}) => {
  const {prediction, cycles, intervals} = await loadCurrentCycle(core);
  const {pregnancy} = getLifeStageOn(intervals, today);
  const cycleStart = cycles.at(-1)?.start;
  let reminders: NotificationCandidate[] = [];
  if (pregnancy) {
    reminders = createPregnancyReminders(pregnancy);
  } else if (prediction.status === 'estimated' && cycleStart) {
    reminders = createPeriodReminders(prediction, cycleStart, core.format);
  }
  return settings.isCycleDiscreet ? reminders.map(makeDiscreet) : reminders;
};

const loadTrainingReminders: CandidateLoader = async (
  core,
  {today, premium: {endsOn = today}},
) => {
  const weekEnd = core.calendar.periodOf(today, 'week').to;
  const lastDate = addDays(today, TRAINING_LOOKAHEAD_DAYS);
  const sessions = await loadUpcomingSessions(core, lastDate);
  return sessions
    .filter(({date}) => date === today || date < endsOn)
    .map(session =>
      createTrainingReminder(session, session.date > weekEnd, core.format),
    );
};

const loadCheckInReminders: CandidateLoader = async (
  core,
  {today, cards, breaks},
) => {
  const week = core.calendar.periodOf(today, 'week');
  return [week.from, addDays(week.to, 1)]
    .filter(date => cards.some(({goal}) => getStartDate(goal) < date))
    .filter(date => getBreakDates(breaks, oneDay(date)).size === 0)
    .map(createCheckInReminder);
};

const loadReadinessNotification: CandidateLoader = async (
  core,
  {today, now},
) => {
  const {days, fault} = await core.health.reduce(SLEEP_DAYS, oneDay(today));
  const wokeAt = days.get(today)?.main?.end;
  if (fault || wokeAt === undefined || now - wokeAt > READINESS_WINDOW_MS) {
    return [];
  }
  const readiness = await loadReadiness(core);
  return [createReadinessNotification(readiness, today, core.format)];
};

const loadGoalNudges: CandidateLoader = (
  core,
  {today, minute, cards, breaks},
) =>
  Promise.all(
    cards
      .filter(card => isNudgeEligible(card, today, minute))
      .map(async card => {
        const days = await loadHourlyTotals(core, card, breaks);
        const pace = computeUsualPace(days, minute);
        return pace && createGoalNudge(card, pace, core.format);
      }),
  );

const LOADERS: Record<NotificationKind, CandidateLoader> = {
  cycle: loadCycleReminders,
  training: loadTrainingReminders,
  checkIn: loadCheckInReminders,
  readiness: loadReadinessNotification,
  goalNudge: loadGoalNudges,
  goalMet: async (core, {today, minute, cards}) =>
    cards.map(card => createGoalMet(card, today, minute, core.format)),
};

/** Everything that is worth a notification now or in the coming days. Disabled kinds read no data. */
export async function loadCandidates(
  core: Core,
  context: RefreshContext,
): Promise<NotificationCandidate[]> {
  const candidates = await Promise.all(
    NOTIFICATION_KINDS.filter(kind => context.settings[kind]).map(kind =>
      LOADERS[kind](core, context),
    ),
  );
  return candidates.flat().filter(isDefined);
}
