import type {Phone} from '../../dev/node/phone';
import {FOCUS_PLAN} from '../../src/data/focus/focusPlan';
import {refreshSurfaces} from '../../src/data/surfaces/refresh';
import type {NotificationKind} from '../../src/models/notification';
import type {Snapshot} from '../../src/models/snapshot';
import {phoneWith} from './phone';

export const FOCUS_START = '2026-12-01';

/** A phone that has finished onboarding and has no goals. */
export async function openOnboardedPhone(
  options?: Parameters<typeof phoneWith>[0],
) {
  const phone = await phoneWith(options);
  await phone.core.records.put(FOCUS_PLAN, {
    focus: 'fitness',
    effort: 'steady',
    startedOn: FOCUS_START,
  });
  return phone;
}

/** Refreshes, at `localTime` if given, and returns what the system then holds. */
export async function refreshAt(
  phone: Phone,
  localTime?: string,
  zone?: string,
) {
  await (localTime ? phone.setClock(localTime, zone) : phone.core.refresh());
  await refreshSurfaces(phone.core);
  const state = phone.services.surfaces.getState();
  return {
    ...state,
    snapshot: JSON.parse(state.snapshotJson ?? 'null') as Snapshot,
    listKind: (kind: NotificationKind) =>
      state.notifications.filter(item => item.kind === kind),
  };
}
