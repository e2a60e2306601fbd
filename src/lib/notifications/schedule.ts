import {
  isDelivered,
  MAX_NOTIFICATIONS_PER_DAY,
  NOTIFICATION_KINDS,
  type NotificationCandidate,
  type NotificationKind,
  type NotificationSettings,
  type PlannedNotification,
  type SystemNotificationIds,
} from '../../models/notification';
import {HOUR_MS, type Instant} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {addDays} from '../calendar/dates';
import {deferPastQuietHours, isQuietMinute} from './quietHours';

/** A reminder whose time has passed, as after a flight east, is still delivered for this long. */
const MAX_DELAY_MS = 3 * HOUR_MS;
/** Longer than any event's id stays current: a monthly goal, or a cycle's reminders. */
const HISTORY_DAYS = 45;
const NOON_MINUTE = 12 * 60;
/** These report a fact, so they stay true until they expire. The others ask for an action. */
const INFORMATIONAL_KINDS: readonly NotificationKind[] = [
  'goalMet',
  'readiness',
];

export interface ScheduleInput {
  candidates: readonly NotificationCandidate[];
  /** The `ledger` of the previous schedule. */
  ledger: readonly PlannedNotification[];
  system: SystemNotificationIds;
  settings: NotificationSettings;
  now: Instant;
  /** In the device's current zone. */
  calendar: Calendar;
}

export interface Schedule {
  /** Recently delivered notifications, then pending ones. */
  ledger: PlannedNotification[];
  cancelIds: string[];
  posts: PlannedNotification[];
}

function getDeliveryTime(
  {date, minute}: NotificationCandidate,
  {settings, now, calendar}: ScheduleInput,
): Instant | undefined {
  const canDeliverNow =
    date === calendar.dateOf(now) &&
    !isQuietMinute(calendar.clockMinuteOf(now), settings);
  if (minute === undefined) {
    return canDeliverNow ? now : undefined;
  }
  const dueMinute = deferPastQuietHours(minute, settings);
  if (dueMinute === undefined) {
    return undefined;
  }
  const dueAt = calendar.instantAt(date, dueMinute);
  if (dueAt > now) {
    return dueAt;
  }
  return canDeliverNow && now - dueAt <= MAX_DELAY_MS ? now : undefined;
}

/** The enabled candidates that have a delivery time, in order of priority. */
function listDeliverable(input: ScheduleInput): PlannedNotification[] {
  const {candidates, settings, calendar} = input;
  return NOTIFICATION_KINDS.filter(kind => settings[kind])
    .flatMap(kind => candidates.filter(candidate => candidate.kind === kind))
    .flatMap(candidate => {
      const {minute: _minute, ...content} = candidate;
      const deliverAt = getDeliveryTime(candidate, input);
      const expiresAt = calendar.startOf(addDays(candidate.date, 1));
      return deliverAt === undefined ? [] : {...content, deliverAt, expiresAt};
    });
}

function listDelivered(
  deliverable: readonly PlannedNotification[],
  {ledger, system, now, calendar}: ScheduleInput,
): PlannedNotification[] {
  const oldestDate = addDays(calendar.dateOf(now), -HISTORY_DAYS);
  // iOS triggers follow the wall clock, so after a flight east one fires before its `deliverAt`.
  const hasFiredEarly = (id: string): boolean =>
    !system.scheduled.includes(id) &&
    deliverable.some(item => item.id === id && isDelivered(item, now));
  return ledger.filter(
    item =>
      item.date >= oldestDate &&
      (isDelivered(item, now) || hasFiredEarly(item.id)),
  );
}

function isWithinDailyLimit(
  {date, kind}: PlannedNotification,
  others: readonly PlannedNotification[],
  {now, calendar}: ScheduleInput,
): boolean {
  const sameDay = others.filter(other => other.date === date);
  const isSecondNudge =
    kind === 'goalNudge' && sameDay.some(other => other.kind === kind);
  // A goal that is met in the morning leaves the day's last slot for a nudge.
  const reservedCount =
    kind === 'goalMet' && calendar.clockMinuteOf(now) < NOON_MINUTE ? 1 : 0;
  return (
    sameDay.length + reservedCount < MAX_NOTIFICATIONS_PER_DAY && !isSecondNudge
  );
}

function isSameRequest(
  a: PlannedNotification,
  b: PlannedNotification,
): boolean {
  return (['id', 'title', 'body', 'link', 'deliverAt'] as const).every(
    key => a[key] === b[key],
  );
}

/** Decides what is delivered when, and which changes make the system hold exactly that. */
export function computeSchedule(input: ScheduleInput): Schedule {
  const {candidates, ledger, system, now} = input;
  const deliverable = listDeliverable(input);
  const delivered = listDelivered(deliverable, input);
  const pending: PlannedNotification[] = [];
  for (const item of deliverable) {
    const accepted = [...delivered, ...pending];
    const isRepeat = accepted.some(({id}) => id === item.id);
    if (!isRepeat && isWithinDailyLimit(item, accepted, input)) {
      pending.push(item);
    }
  }

  const unchanged = pending.filter(
    item =>
      system.scheduled.includes(item.id) &&
      ledger.some(previous => isSameRequest(previous, item)),
  );
  const stillTrue = delivered.filter(
    ({id, kind, title, expiresAt}) =>
      now < expiresAt &&
      (INFORMATIONAL_KINDS.includes(kind) ||
        candidates.some(other => other.id === id && other.title === title)),
  );
  const retainedIds = new Set([...unchanged, ...stillTrue].map(({id}) => id));
  return {
    ledger: [...delivered, ...pending].sort(
      (a, b) => a.deliverAt - b.deliverAt,
    ),
    cancelIds: [...system.scheduled, ...system.displayed].filter(
      id => !retainedIds.has(id),
    ),
    posts: pending.filter(({id}) => !retainedIds.has(id)),
  };
}
