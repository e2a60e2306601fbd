import type {
  PermissionKind,
  Permissions,
  PermissionState,
} from '../../src/services/permissions';

export interface DevPermissions extends Permissions {
  /** One that is `askable` is granted when asked for. */
  states: Record<PermissionKind, PermissionState>;
  settingsOpened: number;
}

export function devPermissions(): DevPermissions {
  const permissions: DevPermissions = {
    states: {photos: 'granted', notifications: 'granted'},
    settingsOpened: 0,
    check: async kind => permissions.states[kind],
    async request(kind) {
      if (permissions.states[kind] === 'askable') {
        permissions.states[kind] = 'granted';
      }
      return permissions.states[kind];
    },
    async openSettings() {
      permissions.settingsOpened++;
    },
  };
  return permissions;
}
