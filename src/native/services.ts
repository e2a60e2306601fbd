import {createHttpTransport} from '../api/httpTransport';
import type {Services} from '../services';
import type {PlatformViews} from '../services/views';
import {clock, device, network} from './device';
import {documentServices} from './documents';
import {mapSnapshots, StreetMap} from './mapbox';
import {permissions} from './permissions';
import {photoLibrary} from './photoLibrary';
import {DatePicker, TimePicker} from './pickers';
import appSupport from './specs/NativeAppSupport';
import healthStore from './specs/NativeHealthStoreBridge';
import systemModel from './specs/NativeSystemModelIOS';
import watchScheduler from './specs/NativeWatchScheduler';
import {cacheStorage, recordStorage, secrets} from './storage';
import {surfaceServices} from './surfaces';
import {imageServices} from './imagePicker';

export const nativeServices: Services = {
  clock,
  device,
  network,
  recordStorage,
  cacheStorage,
  secrets,
  permissions,
  healthStore,
  api: createHttpTransport(appSupport.getConstants().apiUrl),
  ...documentServices,
  ...imageServices,
  ...surfaceServices,
  photoLibrary,
  mapSnapshots,
  watchScheduler,
  systemModel: systemModel ?? undefined,
};

export const nativeViews: PlatformViews = {DatePicker, TimePicker, StreetMap};
