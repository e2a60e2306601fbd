import {useEffect} from 'react';
import {useCore} from '../contexts/CoreContext';
import {loadAnswer} from '../data/surfaces/answers';
import {startSurfaceUpdates} from '../data/surfaces/refresh';
import {loadRefreshContext} from '../data/surfaces/refreshContext';
import {loadSnapshot} from '../data/surfaces/snapshot';
import type {AnswerId, Snapshot, SnapshotAnswer} from '../models/snapshot';
import type {LocalDate} from '../models/time';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useSurfaceUpdates(): void {
  const core = useCore();
  useEffect(() => startSurfaceUpdates(core), [core]);
}

/** Links are buffered while `listener` is `undefined`. */
export function useLinkListener(
  listener: ((link: string, today: LocalDate) => void) | undefined,
): void {
  const core = useCore();
  useEffect(
    () =>
      listener &&
      core.services.links.subscribe(link => listener(link, core.today())),
    [core, listener],
  );
}

export function useSnapshot(): Load<Snapshot> {
  return useCoreQuery(['snapshot'], async core =>
    loadSnapshot(core, await loadRefreshContext(core)),
  );
}

export function useAnswer(id: AnswerId): Load<SnapshotAnswer> {
  return useCoreQuery(['answer', id], core => loadAnswer(core, id));
}
