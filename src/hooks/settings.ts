import {
  changePermission,
  loadPermissionOverview,
  type PermissionOverview,
} from '../data/settings/permissions';
import type {Choices} from '../models/preferences';
import type {PermissionKind} from '../services/permissions';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useSavePreferences(): Action<Choices> {
  return useCoreAction((core, choices: Choices) => core.choose(choices));
}

export function usePermissionOverview(): Load<PermissionOverview> {
  return useCoreQuery(['permissionOverview'], loadPermissionOverview);
}

export function useChangePermission(): Action<PermissionKind> {
  return useCoreAction(changePermission);
}
