import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionState} from '../services/permissions';

const {ANDROID, IOS} = PERMISSIONS;

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function photoPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [IOS.PHOTO_LIBRARY];
  }
  return Platform.Version >= 33
    ? [
        ANDROID.READ_MEDIA_IMAGES,
        ANDROID.READ_MEDIA_VIDEO,
        ANDROID.READ_MEDIA_VISUAL_USER_SELECTED,
      ]
    : [ANDROID.READ_EXTERNAL_STORAGE];
}

async function photoState(
  ask: (
    permissions: Permission[],
  ) => Promise<Record<Permission, PermissionStatus>>,
): Promise<PermissionState> {
  const wanted = photoPermissions();
  const answers = await ask(wanted);
  const state = STATES[answers[wanted[0]]];
  return state !== 'granted' &&
    answers[ANDROID.READ_MEDIA_VISUAL_USER_SELECTED] === 'granted'
    ? 'limited'
    : state;
}

export const permissions: Permissions = {
  check: async kind =>
    kind === 'photos'
      ? photoState(checkMultiple)
      : STATES[(await checkNotifications()).status],
  request: async kind =>
    kind === 'photos'
      ? photoState(requestMultiple)
      : STATES[(await requestNotifications(['alert', 'sound'])).status],
  openSettings: () => openSettings(),
};
