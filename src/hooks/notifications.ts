import {
  loadNotificationSettings,
  saveNotificationSettings,
} from '../data/notifications/settings';
import type {NotificationSettings} from '../models/notification';
import type {PermissionState} from '../services/permissions';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useNotificationSettings(): Load<{
  settings: NotificationSettings;
  permission: PermissionState;
}> {
  return useCoreQuery(['notificationSettings'], async core => ({
    settings: await loadNotificationSettings(core),
    permission: await core.services.permissions.check('notifications'),
  }));
}

export function useSaveNotificationSettings(): Action<
  Partial<NotificationSettings>
> {
  return useCoreAction(saveNotificationSettings);
}
