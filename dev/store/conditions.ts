import type {DataKind} from '../../src/models/catalogue';
import type {StoreFault} from '../../src/models/days';
import type {Platform} from '../../src/models/metric';

export interface StoreConditions {
  platform: Platform;
  availability: 'available' | 'outdated' | 'missing';
  /** Without it, a type is `notAsked` until `requestAccess` names it. */
  asked: boolean;
  denied: DataKind[];
  writesDenied: boolean;
  /** Reads fail, and writes are queued. */
  locked: boolean;
  failing: boolean;
  /** How many of the next reads and writes are turned away. */
  rateLimited: number;
  /** Hides what is over 30 days older than the moment that this was set. */
  historyLimited: boolean;
  tokensExpired: boolean;
  /** The next write is saved, but rejects as if its answer never came. */
  nextWriteTimesOut: boolean;
  /** Android: whether routes need consent, and what the user answers. */
  routeConsent: 'notNeeded' | 'given' | 'refused';
}

export const DEFAULT_CONDITIONS: Readonly<StoreConditions> = {
  platform: 'ios',
  availability: 'available',
  asked: true,
  denied: [],
  writesDenied: false,
  locked: false,
  failing: false,
  rateLimited: 0,
  historyLimited: false,
  tokensExpired: false,
  nextWriteTimesOut: false,
  routeConsent: 'notNeeded',
};

export function storeError(code: StoreFault, message: string): Error {
  return Object.assign(new Error(message), {code});
}

/** Throws what the conditions put in the way of a call. */
export function admit(
  conditions: StoreConditions,
  call: 'access' | 'read' | 'write',
): void {
  if (conditions.availability !== 'available') {
    throw storeError('unavailable', 'This phone has no health store.');
  }
  if (call === 'access') {
    return;
  }
  if (conditions.rateLimited > 0) {
    conditions.rateLimited--;
    throw storeError('rateLimited', 'Too many calls to the health store.');
  }
  if (conditions.locked && call === 'read') {
    throw storeError('locked', 'The phone is locked.');
  }
  if (conditions.failing) {
    throw storeError('failed', 'The health store failed.');
  }
}
