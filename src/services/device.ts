import type {DeviceLocale} from '../models/preferences';
import type {Instant} from '../models/time';

export interface Clock {
  now(): Instant;
  /** The device's IANA zone at this moment. */
  timeZone(): string;
}

export interface Device {
  locale(): DeviceLocale;
  /** From a secure source. Hermes has none of its own. */
  randomBytes(count: number): Uint8Array;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the call that unsubscribes. */
  subscribe(listener: (online: boolean) => void): () => void;
}
