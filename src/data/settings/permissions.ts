import type {DataKind} from '../../models/catalogue';
import type {PermissionKind, PermissionState} from '../../services/permissions';
import type {Core} from '../core';

/** One kind for each group that the system's permission sheet lists. */
const LISTED_KINDS: readonly DataKind[] = [
  'sleep',
  'steps',
  'heartRate',
  'workouts',
  'weight',
  'water',
  'dietaryEnergy',
  'glucose',
  'menstrualFlow',
  'medicationDose',
];

export type HealthAccessStatus =
  | 'allowed'
  | 'denied'
  | 'notAsked'
  /** iOS hides a refusal, so a kind with no record may or may not be allowed. */
  | 'noData'
  | 'unsupported'
  | 'unavailable'
  | 'unreadable';

export interface PermissionOverview {
  health: {kind: DataKind; status: HealthAccessStatus}[];
  device: Record<PermissionKind, PermissionState>;
}

async function loadHealthAccessStatus(
  {health}: Core,
  kind: DataKind,
): Promise<HealthAccessStatus> {
  const {access, fault} = await health.stateOf(kind);
  if (fault) {
    return fault === 'unavailable' || fault === 'denied' ? fault : 'unreadable';
  }
  if (access === 'unknown') {
    return (await health.firstDate([kind])) === undefined
      ? 'noData'
      : 'allowed';
  }
  return access === 'granted' ? 'allowed' : access;
}

export async function loadPermissionOverview(
  core: Core,
): Promise<PermissionOverview> {
  const {permissions} = core.services;
  const [photos, notifications, health] = await Promise.all([
    permissions.check('photos'),
    permissions.check('notifications'),
    Promise.all(
      LISTED_KINDS.map(async kind => ({
        kind,
        status: await loadHealthAccessStatus(core, kind),
      })),
    ),
  ]);
  return {health, device: {photos, notifications}};
}

/** Shows the system prompt while it is available, and the system settings after that. */
export async function changePermission(
  core: Core,
  kind: PermissionKind,
): Promise<void> {
  const {permissions} = core.services;
  if ((await permissions.check(kind)) !== 'askable') {
    return permissions.openSettings();
  }
  const state = await permissions.request(kind);
  // Android reports a blocked permission as askable, then refuses the request without a prompt.
  if (state === 'blocked' && core.health.platform === 'android') {
    return permissions.openSettings();
  }
  await core.refresh();
}
