import {useCore} from '../contexts/CoreContext';
import type {Platform} from '../models/metric';
import type {StoreStatus} from '../services/healthStore';
import type {PermissionKind, PermissionState} from '../services/permissions';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useStorePlatform(): Platform {
  return useCore().health.platform;
}

export function useStoreAvailability(): Load<StoreStatus['availability']> {
  return useCoreQuery(
    ['storeAvailability'],
    async ({services}) => (await services.healthStore.getStatus()).availability,
  );
}

export function useRequestPermission(
  kind: PermissionKind,
): Action<void, PermissionState> {
  return useCoreAction(({services}) => services.permissions.request(kind));
}
