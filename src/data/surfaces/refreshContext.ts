import {textOf} from '../../i18n';
import {calendarIn} from '../../lib/calendar/calendar';
import {dateFormats, type DateFormats} from '../../lib/format/dates';
import type {LiveActivityInput} from '../../lib/surfaces/liveActivity';
import type {Break} from '../../models/break';
import type {LocalDate} from '../../models/time';
import type {Core} from '../core';
import {loadBreaks} from '../goals/breaks';
import {loadGoalCards} from '../goals/goalCards';
import {loadNotificationSettings} from '../notifications/settings';
import {loadPremiumStatus, type PremiumStatus} from '../premium/premium';

const t = textOf('surfaces');

/** What the snapshot, the notifications and the live activity all read. */
export interface RefreshContext extends LiveActivityInput {
  today: LocalDate;
  /** Minutes after midnight on the device's clock. */
  minute: number;
  breaks: readonly Break[];
  premium: PremiumStatus;
}

/** On the day of a flight, `core.format` still writes times in the zone in which the day began. */
export function getDeviceFormats({format, services}: Core): DateFormats {
  return dateFormats(format.locale, calendarIn(services.clock.timeZone()));
}

export async function loadRefreshContext(core: Core): Promise<RefreshContext> {
  const now = core.now();
  const [cards, breaks, settings, premium] = await Promise.all([
    loadGoalCards(core),
    loadBreaks(core),
    loadNotificationSettings(core),
    loadPremiumStatus(core),
  ]);
  const calendar = calendarIn(core.services.clock.timeZone());
  const syncedAt = Math.min(
    now,
    ...cards.map(({series}) => series.cachedAt ?? now),
  );
  return {
    now,
    today: calendar.dateOf(now),
    minute: calendar.clockMinuteOf(now),
    calendar,
    cards,
    breaks,
    settings,
    premium,
    syncedText: t('synced', {moment: getDeviceFormats(core).moment(syncedAt)}),
  };
}
