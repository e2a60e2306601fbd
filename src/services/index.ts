import type {ApiTransport} from './apiTransport';
import type {Billing} from './billing';
import type {Clock, Device, Network} from './device';
import type {DocumentServices} from './documents';
import type {HealthStoreBridge} from './healthStore';
import type {ImageServices} from './imagePicker';
import type {MapSnapshots} from './maps';
import type {Permissions} from './permissions';
import type {PhotoLibrary} from './photoLibrary';
import type {KeyValueStorage, Secrets} from './storage';
import type {SurfaceServices} from './surfaces';
import type {SystemModel} from './systemModel';
import type {WatchScheduler} from './watchScheduler';

/** Everything outside the app's own code. Each entry hands its own set to `App`. */
export interface Services
  extends DocumentServices, ImageServices, SurfaceServices {
  clock: Clock;
  device: Device;
  network: Network;
  /** Kept apart, so that opening the records never lists the cache. */
  recordStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  secrets: Secrets;
  permissions: Permissions;
  healthStore: HealthStoreBridge;
  api: ApiTransport;
  /** Undefined in a build with no store; the Paywall then reports that purchases are unavailable. */
  billing?: Billing;
  photoLibrary: PhotoLibrary;
  /** Undefined without a Mapbox token. */
  mapSnapshots?: MapSnapshots;
  watchScheduler: WatchScheduler;
  /** Without it, summaries keep the app's own sentences. */
  systemModel?: SystemModel;
}
