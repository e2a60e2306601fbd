import type {TimeSpan} from '../../src/models/time';
import type {Services} from '../../src/services';
import type {Clock} from '../../src/services/device';
import type {HealthStoreBridge} from '../../src/services/healthStore';
import type {KeyValueStorage} from '../../src/services/storage';
import type {Capture} from '../personas/captures';
import {createDevApiTransport, type DevApiTransport} from './apiTransport';
import {createDevBilling, type DevBilling} from './billing';
import {createDocumentServices, type DocumentState} from './documents';
import {LOCALES, type Region} from './locales';
import {devNetwork, type DevNetwork} from './network';
import {devPermissions, type DevPermissions} from './permissions';
import {createDevPhotoLibrary} from './photoLibrary';
import {secretsIn} from './storage';
import {createSurfaceServices, type DevSurfaceServices} from './surfaces';
import {
  createDevWatchScheduler,
  type DevWatchScheduler,
} from './watchScheduler';
import {createImageServices} from './imagePicker';

/** What differs between the browser, the command line and a test. */
export interface Surroundings {
  clock: Clock;
  region(): Region;
  healthStore: HealthStoreBridge;
  /** The same name gives the same storage. */
  openStorage(name: string): KeyValueStorage;
  listCaptures?(span: TimeSpan): Capture[];
}

/** The services, with the handles by which a test or the panel steers them. */
export interface DevServices extends Services {
  network: DevNetwork;
  permissions: DevPermissions;
  api: DevApiTransport;
  billing: DevBilling;
  documentState: DocumentState;
  links: DevSurfaceServices['links'];
  surfaces: DevSurfaceServices['surfaces'];
  watchScheduler: DevWatchScheduler;
}

export function devServices({
  clock,
  region,
  healthStore,
  openStorage,
  listCaptures,
}: Surroundings): DevServices {
  const permissions = devPermissions();
  return {
    clock,
    device: {
      locale: () => LOCALES[region()],
      randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
    },
    network: devNetwork(),
    recordStorage: openStorage('records'),
    cacheStorage: openStorage('cache'),
    secrets: secretsIn(openStorage('keychain')),
    permissions,
    healthStore,
    api: createDevApiTransport(),
    billing: createDevBilling(clock, openStorage('billing')),
    ...createDocumentServices(),
    ...createImageServices(),
    ...createSurfaceServices(clock),
    photoLibrary: createDevPhotoLibrary(permissions, listCaptures),
    watchScheduler: createDevWatchScheduler(),
  };
}
