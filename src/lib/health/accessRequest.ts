import {
  DATA_KINDS,
  EXTRA_ACCESS,
  METRICS,
  storeTypeOf,
  type DataKind,
} from '../../models/catalogue';
import type {Platform} from '../../models/metric';
import {isDefined, unique} from '../collections';

export interface AccessRequest {
  read: string[];
  write: string[];
}

export const isAskedApart = (kind: DataKind): boolean =>
  kind !== 'workouts' && METRICS[kind].askedApart === true;

export const isLogged = (kind: DataKind): boolean =>
  kind !== 'workouts' && METRICS[kind].logged === true;

export function typeNames(
  kinds: readonly DataKind[],
  platform: Platform,
): string[] {
  return unique(
    kinds.map(kind => storeTypeOf(kind, platform)?.name).filter(isDefined),
  );
}

/** The system's main sheet: reading everything, and writing only what the user logs. */
export function mainAccessRequest(platform: Platform): AccessRequest {
  const kinds = DATA_KINDS.filter(kind => !isAskedApart(kind));
  const written = kinds.filter(
    kind => isLogged(kind) && !storeTypeOf(kind, platform)?.readOnly,
  );
  return {
    read: [
      ...typeNames(kinds, platform),
      ...EXTRA_ACCESS[platform].map(({name}) => name),
    ],
    write: typeNames(written, platform),
  };
}
