import {storeTypeOf} from '../../src/models/catalogue';
import type {StoreType} from '../../src/models/metric';
import {DAY_MS, type Instant} from '../../src/models/time';
import type {TypeAccess} from '../../src/services/healthStore';
import {storeError, type StoreConditions} from './conditions';
import {typeNamed, typesOf, type KnownType} from './knownTypes';
import type {SavedState} from './savedState';

const HISTORY_MS = 30 * DAY_MS;

export interface Access {
  describe(name: string): TypeAccess;
  request(read: string[], write: string[]): void;
  /** From when other apps' data shows: `Infinity` if none does. */
  shownFrom(name: string): Instant;
  mayQuery(name: string): boolean;
  /** The type, unless the store answers a query for it with an error. */
  open(name: string): KnownType;
  restartHistory(): void;
}

/** Health Connect grants several types under one permission. */
function grantOf(type: StoreType | undefined): string | undefined {
  return type?.permission ?? type?.name;
}

export function createAccess(
  conditions: StoreConditions,
  requested: SavedState['requested'],
  now: () => Instant,
): Access {
  let historyFrom = now() - HISTORY_MS;

  const grantNamed = (name: string): string | undefined =>
    grantOf(typesOf(conditions.platform).get(name));

  function wasAsked(use: 'read' | 'write', name: string): boolean {
    return conditions.asked || requested[use].includes(grantNamed(name) ?? '');
  }

  function isDenied(name: string): boolean {
    return (
      (name === 'History' && conditions.historyLimited) ||
      conditions.denied.some(
        kind =>
          grantOf(storeTypeOf(kind, conditions.platform)) === grantNamed(name),
      )
    );
  }

  function readAccess(name: string): string {
    if (grantNamed(name) === undefined) {
      return 'unsupported';
    }
    if (!wasAsked('read', name)) {
      return 'notAsked';
    }
    if (conditions.platform === 'ios') {
      return 'unknown';
    }
    return isDenied(name) ? 'denied' : 'granted';
  }

  const mayQuery = (name: string): boolean =>
    ['unknown', 'granted'].includes(readAccess(name));

  return {
    mayQuery,
    describe(name) {
      const type = typesOf(conditions.platform).get(name);
      return {
        type: name,
        read: readAccess(name),
        write:
          type !== undefined &&
          !type.readOnly &&
          !conditions.writesDenied &&
          wasAsked('write', name),
        ...(conditions.historyLimited &&
          mayQuery(name) &&
          !isDenied(name) && {readableFrom: historyFrom}),
      };
    },
    request(read, write) {
      const grants = (known: string[], names: string[]): string[] => [
        ...new Set([
          ...known,
          ...names.flatMap(name => grantNamed(name) ?? []),
        ]),
      ];
      requested.read = grants(requested.read, read);
      requested.write = grants(requested.write, write);
    },
    shownFrom(name) {
      if (!mayQuery(name) || isDenied(name)) {
        return Infinity;
      }
      return conditions.historyLimited ? historyFrom : -Infinity;
    },
    open(name) {
      const type = typeNamed(conditions.platform, name);
      if (!mayQuery(name)) {
        throw storeError('denied', `Reading ${name} is not allowed.`);
      }
      return type;
    },
    restartHistory() {
      historyFrom = now() - HISTORY_MS;
    },
  };
}
