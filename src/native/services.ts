import {createHttpTransport} from '../api/httpTransport';
import type {Services} from '../services';
import type {PlatformViews} from '../services/views';
import {clock, device, network} from './device';
import {documentServices} from './documents';
import {permissions} from './permissions';
import {DatePicker, TimePicker} from './pickers';
import appSupport from './specs/NativeAppSupport';
import healthStore from './specs/NativeHealthStoreBridge';
import {cacheStorage, recordStorage, secrets} from './storage';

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
};

export const nativeViews: PlatformViews = {DatePicker, TimePicker};
