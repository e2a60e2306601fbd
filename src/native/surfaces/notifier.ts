import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import {textOf} from '../../i18n';
import {TIME_SENSITIVE_KINDS} from '../../models/notification';
import {SECOND_MS, type TimeSpan} from '../../models/time';
import type {Notifier} from '../../services/surfaces';
import {PAPER_THEME} from '../../themes/theme';

const t = textOf('notifications');

/** The id of Android's live activity, which `Notifier` does not manage. */
export const ONGOING_NOTIFICATION_ID = 'liveActivity';

/** notifee rejects a trigger that is in the past by the time that it is validated. */
const MIN_TRIGGER_DELAY_MS = SECOND_MS;

/** Displays `notification` at `span.start`. Android also removes it at `span.end`. */
export async function postNotification(
  notification: Notification,
  channel: AndroidChannel,
  span: TimeSpan,
): Promise<void> {
  await notifee.createChannel(channel);
  const now = Date.now();
  const request: Notification = {
    ...notification,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: PAPER_THEME.colors.accent,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: {id: 'default'},
      timeoutAfter: Math.max(SECOND_MS, span.end - Math.max(span.start, now)),
      ...notification.android,
    },
  };
  if (span.start - now < MIN_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(request);
    return;
  }
  await notifee.createTriggerNotification(request, {
    type: TriggerType.TIMESTAMP,
    timestamp: span.start,
    // Inexact, so it needs no permission. Unlike the default WorkManager job, it fires in Doze.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
}

export const listAllIds: Notifier['listIds'] = async () => {
  const [scheduled, displayed] = await Promise.all([
    notifee.getTriggerNotificationIds(),
    notifee.getDisplayedNotifications(),
  ]);
  return {scheduled, displayed: displayed.flatMap(({id}) => id ?? [])};
};

export const notifier: Notifier = {
  async listIds() {
    const {scheduled, displayed} = await listAllIds();
    const isManaged = (id: string): boolean => id !== ONGOING_NOTIFICATION_ID;
    return {
      scheduled: scheduled.filter(isManaged),
      displayed: displayed.filter(isManaged),
    };
  },
  post({id, kind, title, body, link, deliverAt, expiresAt}) {
    const isTimeSensitive = TIME_SENSITIVE_KINDS.includes(kind);
    return postNotification(
      {
        id,
        title,
        body,
        data: {link},
        android: {
          style: {type: AndroidStyle.BIGTEXT, text: body},
          showTimestamp: true,
        },
        ios: {
          sound: 'default',
          interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
          foregroundPresentationOptions: {sound: false},
        },
      },
      {
        id: kind,
        name: t(`setting.${kind}.title`),
        description: t(`setting.${kind}.subtitle`),
        sound: 'default',
        importance: isTimeSensitive
          ? AndroidImportance.HIGH
          : AndroidImportance.DEFAULT,
      },
      {start: deliverAt, end: expiresAt},
    );
  },
  cancel: id => notifee.cancelNotification(id),
};
