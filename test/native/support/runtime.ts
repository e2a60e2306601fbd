import {createRequire} from 'node:module';
import {compileFunction} from 'node:vm';
import {build} from 'vite';
import {vi} from 'vitest';
import type {Phone} from '../../../dev/node/phone';

const requirePackage = createRequire(import.meta.url);
/** Packages that need a phone, and the polyfill, which would replace Node's own `Intl`. */
const PHONE_PACKAGES =
  /react-native|@react-navigation|@rnmapbox|nativewind|intl-pluralrules|\.css$/;

/** Accepts any call or property access. It stands for the UI libraries, as nothing is rendered. */
const INERT = new Proxy(() => {}, {
  get: (_target, key) => (key === Symbol.toPrimitive ? () => '' : INERT),
  apply: () => INERT,
});

/** The production entry with all of its own modules. Packages stay external. */
export async function bundleEntry(): Promise<string> {
  const {output} = await build({
    configFile: false,
    logLevel: 'silent',
    build: {
      ssr: 'index.js',
      write: false,
      rolldownOptions: {
        external: (id, importer) =>
          Boolean(importer) && /^[@\w]|\.css$/.test(id),
        output: {format: 'cjs'},
      },
    },
  });
  return output[0].code;
}

function createNotifee() {
  const scheduled = new Map();
  const displayed = new Map();
  return {
    scheduled,
    displayed,
    createChannel: vi.fn(),
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
    getInitialNotification: vi.fn(async () => null),
    displayNotification: async notification =>
      displayed.set(notification.id, notification),
    createTriggerNotification: async (notification, trigger) =>
      scheduled.set(notification.id, {notification, trigger}),
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    getDisplayedNotifications: async () => [...displayed.values()],
    cancelNotification: async id =>
      [scheduled, displayed].forEach(items => items.delete(id)),
  };
}

/** Runs `bundle` as a phone would, with the native modules backed by `phone`'s store and storage. */
export function launchBundle(
  bundle: string,
  {services, core}: Phone,
  pendingLink = '',
) {
  const {platform} = core.health;
  const notifee = createNotifee();
  const AppRegistry = {
    registerComponent: vi.fn(),
    registerHeadlessTask: vi.fn(),
  };
  const Linking = {addEventListener: vi.fn()};
  const changeListeners = [];
  const turboModules = {
    AppSupport: {getConstants: () => ({apiUrl: '', mapboxToken: ''})},
    HealthStoreBridge: {
      ...services.healthStore,
      onChange: listener => changeListeners.push(listener),
    },
    SnapshotPublisher: {publishSnapshot: vi.fn()},
    SurfacesIOS:
      platform === 'ios'
        ? {
            hasActivity: vi.fn(),
            startActivity: vi.fn(),
            takePendingLink: async () => pendingLink,
          }
        : null,
  };
  const packages = {
    'react-native': {
      AppRegistry,
      Linking,
      Platform: {
        OS: platform,
        select: options => options[platform] ?? options.default,
      },
      TurboModuleRegistry: {
        get: name => turboModules[name] ?? null,
        getEnforcing: name => turboModules[name] ?? INERT,
      },
    },
    '@notifee/react-native': {
      default: notifee,
      EventType: {PRESS: 1, DELIVERED: 3},
      AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
    },
    '@react-native-async-storage/async-storage': {
      createAsyncStorage: name =>
        name === 'records' ? services.recordStorage : services.cacheStorage,
    },
    'react-native-keychain': {
      async getGenericPassword({service}) {
        const password = await services.secrets.get(
          service.replace('app.daykeel.', ''),
        );
        return password ? {password} : false;
      },
    },
    'react-native-localize': {
      getTimeZone: services.clock.timeZone,
      getCountry: () => 'GB',
      getNumberFormatSettings: () => ({
        decimalSeparator: '.',
        groupingSeparator: ',',
      }),
      uses24HourClock: () => true,
    },
    'react-native-permissions': {
      checkNotifications: async () => ({status: 'granted'}),
    },
  };
  const requireModule = (name: string) =>
    PHONE_PACKAGES.test(name)
      ? Object.setPrototypeOf({...packages[name]}, INERT)
      : requirePackage(name);
  compileFunction(bundle, ['require'])(requireModule);

  const Root = AppRegistry.registerComponent.mock.calls[0][1]();
  return {
    ...turboModules,
    notifee,
    AppRegistry,
    Linking,
    /** What the registered component hands to `App`. */
    appServices: Root().props.children[0].props.services,
    emitStoreChange: (types: string[]) =>
      changeListeners.forEach(listener => listener({types})),
  };
}
