import {openCore, type Core} from '../../src/data/core';
import {zoneNamed} from '../../src/lib/calendar/zone';
import {memoize} from '../../src/lib/memoize';
import type {Instant} from '../../src/models/time';
import type {Services} from '../../src/services';
import type {Persona} from '../personas';
import type {Region} from '../standIns/locales';
import {devServices, type DevServices} from '../standIns/services';
import {memoryStorage, type MemoryStorage} from '../standIns/storage';
import type {StoreConditions} from '../store/conditions';
import {createDevStore, type DevStore} from '../store/devStore';
import type {HealthSource} from '../store/source';

export interface PhoneOptions {
  source: HealthSource & Partial<Pick<Persona, 'captures'>>;
  now: Instant;
  zone: string;
  region?: Region;
  premium?: boolean;
  conditions?: Partial<StoreConditions>;
  /** Handed to the app in place of the usual stand-ins. */
  services?: Partial<Services>;
}

/** The app without its screens, on a clock that stands still, with storage in memory. */
export interface Phone {
  core: Core;
  store: DevStore;
  services: DevServices;
  storage(name: 'records' | 'cache' | 'keychain'): MemoryStorage;
  /** Moves the clock to a local time, in a new zone if one is given, and brings the app to the front. */
  setClock(localTime: string, zone?: string): Promise<void>;
  /** Replaces `core` with a newly started one on the same storage. */
  restart(): Promise<Core>;
}

/** `2027-01-07T18:00` on a zone's clocks. */
export function localInstant(localTime: string, zone: string): Instant {
  return zoneNamed(zone).instantOf(Date.parse(`${localTime}Z`));
}

export async function openPhone({
  source,
  now,
  zone,
  region = 'GB',
  premium = false,
  conditions,
  services: given,
}: PhoneOptions): Promise<Phone> {
  const clock = {now: () => now, timeZone: () => zone};
  const storage = memoize((_name: string) => memoryStorage());
  const store = await createDevStore({source, now: clock.now, conditions});
  const services = devServices({
    clock,
    region: () => region,
    healthStore: store.bridge,
    openStorage: storage,
    listCaptures: source.captures,
  });
  services.billing.setPremium(premium);
  const start = (): Promise<Core> => openCore({...services, ...given});
  const phone: Phone = {
    core: await start(),
    store,
    services,
    storage,
    setClock(localTime, newZone = zone) {
      zone = newZone;
      now = localInstant(localTime, zone);
      return phone.core.refresh();
    },
    async restart() {
      phone.core = await start();
      return phone.core;
    },
  };
  return phone;
}
