import {useSyncExternalStore} from 'react';
import {zoneNamed} from '../../../src/lib/calendar/zone';
import {SNAPSHOT_VERSION, type Snapshot} from '../../../src/models/snapshot';
import {DAY_MS, type Instant} from '../../../src/models/time';
import type {SurfaceState} from '../../standIns/surfaces';
import type {PanelProps} from '../section';
import './surfaces.css';

export const SNAPSHOT_CONDITIONS = {
  current: 'As published',
  stale: 'A day old',
  missing: 'Missing',
  newer: 'From a newer version',
};
type SnapshotCondition = keyof typeof SNAPSHOT_CONDITIONS;

export interface Surfaces extends SurfaceState {
  now: Instant;
  condition: SnapshotCondition;
  /** As a native reader decodes it. */
  snapshot?: Snapshot;
  /** `snapshot`, unless it is stale. */
  current?: Snapshot;
}

/** Reads the published JSON by the rules of Snapshot.swift and Snapshot.kt. */
export function useSurfaces({preview, services}: PanelProps): Surfaces {
  const {surfaces, clock} = services;
  const state = useSyncExternalStore(surfaces.subscribe, surfaces.getState);
  const flag = preview.address.get('snapshot') ?? '';
  const condition = (
    flag in SNAPSHOT_CONDITIONS ? flag : 'current'
  ) as SnapshotCondition;
  const now = clock.now();
  const parsed =
    state.snapshotJson === undefined || condition === 'missing'
      ? undefined
      : (JSON.parse(state.snapshotJson) as Snapshot);
  const readerVersion = SNAPSHOT_VERSION - (condition === 'newer' ? 1 : 0);
  if (parsed?.version !== readerVersion) {
    return {...state, now, condition};
  }
  const readAt = now + (condition === 'stale' ? DAY_MS : 0);
  const isCurrent =
    readAt < parsed.expiresAt &&
    zoneNamed(clock.timeZone()).dateOf(readAt) <= parsed.date;
  const current = isCurrent ? parsed : undefined;
  return {...state, now, condition, snapshot: parsed, current};
}
