import {
  isAskedApart,
  mainAccessRequest,
  typeNames,
} from '../../lib/health/accessRequest';
import {DATA_KINDS, storeTypeOf, type DataKind} from '../../models/catalogue';
import type {ReadAccess} from '../../models/days';
import type {Platform} from '../../models/metric';
import type {Instant} from '../../models/time';
import type {HealthStoreBridge} from '../../services/healthStore';
import {loadOnce} from '../tasks';
import {callStore, StoreError} from './faults';

export interface KindAccess {
  read: ReadAccess;
  write: boolean;
  readableFrom?: Instant;
}

export interface StoreAccess {
  /** Rejects with `unavailable` while Health Connect needs installing or updating. */
  of(kind: DataKind): Promise<KindAccess>;
  /** Shows the system's sheet: the main one, or the kind's own if it has one. */
  request(kind?: DataKind): Promise<void>;
  forget(): void;
}

const UNSUPPORTED: KindAccess = {read: 'unsupported', write: false};

export function isReadable(access: ReadAccess): boolean {
  return access === 'granted' || access === 'unknown';
}

export function createStoreAccess(
  bridge: HealthStoreBridge,
  platform: Platform,
): StoreAccess {
  const known = new Map<'all', Promise<Map<string, KindAccess>>>();

  async function readAll(): Promise<Map<string, KindAccess>> {
    const {availability} = await callStore(() => bridge.getStatus());
    if (availability === 'outdated') {
      throw new StoreError('unavailable');
    }
    const rows =
      availability === 'missing'
        ? []
        : await callStore(() =>
            bridge.getAccess(typeNames(DATA_KINDS, platform)),
          );
    return new Map(
      rows.map(({type, read, write, readableFrom}) => [
        type,
        {read: read as ReadAccess, write, readableFrom},
      ]),
    );
  }

  return {
    async of(kind) {
      const type = storeTypeOf(kind, platform);
      return (
        (type && (await loadOnce(known, 'all', readAll)).get(type.name)) ??
        UNSUPPORTED
      );
    },
    request(kind) {
      const {read, write} =
        kind && isAskedApart(kind)
          ? {read: typeNames([kind], platform), write: []}
          : mainAccessRequest(platform);
      return callStore(() => bridge.requestAccess(read, write));
    },
    forget: () => known.clear(),
  };
}
