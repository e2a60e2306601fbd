export type PermissionKind = 'photos' | 'notifications';

/** `blocked` can be changed only in the system's settings. */
export type PermissionState = 'granted' | 'limited' | 'askable' | 'blocked';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionState>;
  request(kind: PermissionKind): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
