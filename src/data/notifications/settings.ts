import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsSchema,
  type NotificationSettings,
} from '../../models/notification';
import type {Core} from '../core';
import {singleRecord} from '../storage/collection';

export const NOTIFICATION_SETTINGS = singleRecord(
  'notificationSettings',
  1,
  notificationSettingsSchema,
);

export async function loadNotificationSettings(
  core: Core,
): Promise<NotificationSettings> {
  return (
    (await core.records.get(NOTIFICATION_SETTINGS)) ??
    DEFAULT_NOTIFICATION_SETTINGS
  );
}

export async function saveNotificationSettings(
  core: Core,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  await core.records.update(
    NOTIFICATION_SETTINGS,
    (settings = DEFAULT_NOTIFICATION_SETTINGS) => ({...settings, ...changes}),
  );
}
