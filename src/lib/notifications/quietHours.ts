import type {NotificationSettings} from '../../models/notification';

export function isQuietMinute(
  minute: number,
  {
    hasQuietHours,
    quietFromMinute: from,
    quietToMinute: to,
  }: NotificationSettings,
): boolean {
  const isInRange =
    from <= to ? minute >= from && minute < to : minute >= from || minute < to;
  return hasQuietHours && isInRange;
}

/** The first minute from `minute` on that is outside quiet hours, or `undefined` if they last until midnight. */
export function deferPastQuietHours(
  minute: number,
  settings: NotificationSettings,
): number | undefined {
  if (!isQuietMinute(minute, settings)) {
    return minute;
  }
  return settings.quietToMinute > minute ? settings.quietToMinute : undefined;
}
