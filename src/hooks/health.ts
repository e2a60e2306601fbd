import type {DataKind} from '../models/catalogue';
import {useCoreAction, type Action} from './useCoreQuery';

export function useRefresh(): Action {
  return useCoreAction(core => core.refresh());
}

export function useRequestHealthAccess(): Action<DataKind | undefined> {
  return useCoreAction((core, kind: DataKind | undefined) =>
    core.health.requestAccess(kind),
  );
}

export function useOpenHealthSettings(): Action {
  return useCoreAction(({services}) =>
    services.healthStore
      .openSettings()
      .catch(() => services.permissions.openSettings()),
  );
}
