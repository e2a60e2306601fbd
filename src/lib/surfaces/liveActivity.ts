import type {NotificationSettings} from '../../models/notification';
import type {LiveActivityState, SnapshotGoal} from '../../models/snapshot';
import {HOUR_MS, type Instant} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays} from '../calendar/dates';
import type {Formatter} from '../format/formatter';
import type {GoalCard} from '../goals/goalCard';
import {buildLiveCard} from '../goals/liveCard';
import {isQuietMinute} from '../notifications/quietHours';
import {buildSnapshotGoal} from './snapshotGoals';

/** More rows would exceed the lock screen's height limit of 160 points. */
const MAX_GOAL_COUNT = 3;
/** iOS ends an activity after this long. One that is gone sooner was dismissed by the user. */
const SYSTEM_TIMEOUT_MS = 8 * HOUR_MS;

export interface LiveActivityInput {
  cards: readonly GoalCard[];
  settings: NotificationSettings;
  now: Instant;
  /** In the device's current zone. */
  calendar: Calendar;
  syncedText: string;
}

/** A goal with nothing measured, such as tonight's sleep, has an empty `percentText`. */
function buildLiveGoal(card: GoalCard, format: Formatter): SnapshotGoal {
  const goal = buildSnapshotGoal(card, format);
  return card.current.value === undefined ? {...goal, percentText: ''} : goal;
}

/** The open goals whose start hour has come or, if there are none yet, those whose hour is next. */
export function buildLiveActivity(
  {cards, settings, now, calendar, syncedText}: LiveActivityInput,
  format: Formatter,
): LiveActivityState | undefined {
  const today = calendar.dateOf(now);
  const openCards = cards.flatMap(
    card => buildLiveCard(card, today, format) ?? [],
  );
  if (!settings.liveActivity || openCards.length === 0) {
    return undefined;
  }
  const getStartTime = ({goal}: GoalCard): Instant =>
    calendar.instantAt(today, goal.liveActivityFromHour * 60);
  const startAt = Math.max(now, Math.min(...openCards.map(getStartTime)));
  // iOS announces a scheduled start with a sound. In quiet hours a later refresh starts it silently.
  if (
    startAt > now &&
    isQuietMinute(calendar.clockMinuteOf(startAt), settings)
  ) {
    return undefined;
  }
  return {
    startAt,
    endAt: calendar.startOf(addDays(today, 1)),
    syncedText,
    goals: openCards
      .filter(card => getStartTime(card) <= startAt)
      .slice(0, MAX_GOAL_COUNT)
      .map(card => buildLiveGoal(card, format)),
  };
}

export type LiveActivityAction = 'none' | 'update' | 'restart';

/** How to get from `previous`, which the system may no longer hold, to `next`. */
export function getLiveActivityAction(
  previous: LiveActivityState | undefined,
  next: LiveActivityState,
  exists: boolean,
  now: Instant,
): LiveActivityAction {
  if (!previous || previous.endAt <= now) {
    return 'restart';
  }
  const areBothStarted = Math.max(previous.startAt, next.startAt) <= now;
  if (!exists) {
    const wasDismissed =
      areBothStarted && now - previous.startAt < SYSTEM_TIMEOUT_MS;
    return wasDismissed ? 'none' : 'restart';
  }
  if (!areBothStarted && previous.startAt !== next.startAt) {
    return 'restart';
  }
  const updated = {...next, startAt: previous.startAt};
  return JSON.stringify(updated) === JSON.stringify(previous)
    ? 'none'
    : 'update';
}
