import {z} from 'zod';
import {DAY_MIN, localDateSchema, type Instant} from './time';

/** In order of priority under the daily limit. */
export const NOTIFICATION_KINDS = [
  'cycle',
  'training',
  'checkIn',
  'readiness',
  'goalNudge',
  'goalMet',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const TIME_SENSITIVE_KINDS: readonly NotificationKind[] = [
  'cycle',
  'readiness',
  'goalNudge',
  'goalMet',
];

export const MAX_NOTIFICATIONS_PER_DAY = 3;

export const plannedNotificationSchema = z.object({
  /** Identifies the event, so that it is delivered once. */
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** The day whose limit it counts against. */
  date: localDateSchema,
  title: z.string(),
  body: z.string(),
  link: z.string(),
  deliverAt: z.number(),
  expiresAt: z.number(),
});
export type PlannedNotification = z.infer<typeof plannedNotificationSchema>;

/** A notification before settings, quiet hours and the daily limit are applied. */
export interface NotificationCandidate extends Omit<
  PlannedNotification,
  'deliverAt' | 'expiresAt'
> {
  /** Minutes after midnight. Absent if the text has current figures, which are delivered now or never. */
  minute?: number;
}

const minuteSchema = z
  .int()
  .min(0)
  .max(DAY_MIN - 1);

export const notificationSettingsSchema = z.object({
  cycle: z.boolean(),
  training: z.boolean(),
  checkIn: z.boolean(),
  readiness: z.boolean(),
  goalNudge: z.boolean(),
  goalMet: z.boolean(),
  liveActivity: z.boolean(),
  isCycleDiscreet: z.boolean(),
  hasQuietHours: z.boolean(),
  quietFromMinute: minuteSchema,
  quietToMinute: minuteSchema,
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  cycle: true,
  training: true,
  checkIn: true,
  readiness: true,
  goalNudge: true,
  goalMet: true,
  liveActivity: true,
  isCycleDiscreet: true,
  hasQuietHours: true,
  quietFromMinute: 22 * 60,
  quietToMinute: 7 * 60,
};

/** The notifications that the operating system holds, by id. */
export interface SystemNotificationIds {
  scheduled: string[];
  displayed: string[];
}

export function isDelivered(
  {deliverAt}: PlannedNotification,
  now: Instant,
): boolean {
  return deliverAt <= now;
}
