import {hex} from '@scure/base';
import {createCalendar, type Calendar} from '../lib/calendar/calendar';
import {withZone} from '../lib/calendar/zoneHistory';
import {createFormatter, type Formatter} from '../lib/format/formatter';
import {preferencesIn} from '../lib/format/regions';
import type {Choices, Preferences} from '../models/preferences';
import type {Instant, LocalDate} from '../models/time';
import type {Services} from '../services';
import {createEmitter} from './emitter';
import {openHealth, type Health} from './health/health';
import {CHOICES, ZONE_HISTORY} from './settings/choices';
import {openCipher} from './storage/cipher';
import {createRecords, type Records} from './storage/records';
import {createVault, type Vault} from './storage/vault';
import {loadOnce} from './tasks';

/** What every function in data/ is handed, by hooks, background work and the command line alike. */
export interface Core {
  services: Services;
  health: Health;
  records: Records;
  /** For what can be rebuilt. It never rejects: a failed read finds nothing. */
  cache: Vault;
  readonly preferences: Preferences;
  readonly calendar: Calendar;
  readonly format: Formatter;
  now(): Instant;
  today(): LocalDate;
  newId(): string;
  choose(choices: Choices): Promise<void>;
  /** Catches up with the device's zone and locale and with the health store. */
  refresh(): Promise<void>;
  /** Called whenever anything that a screen shows may have changed. */
  subscribe(listener: () => void): () => void;
}

function forgiving(vault: Vault): Vault {
  return {
    read: <Value>(folder: string, names: readonly string[]) =>
      vault.read<Value>(folder, names).catch(() => names.map(() => undefined)),
    readAll: <Value>(folder: string) =>
      vault.readAll<Value>(folder).catch(() => []),
    write: async items =>
      items.length > 0 ? vault.write(items).catch(() => undefined) : undefined,
    remove: (folder, names) =>
      vault.remove(folder, names).catch(() => undefined),
  };
}

type Setting = Pick<Core, 'preferences' | 'calendar' | 'format'>;

async function readSetting(
  {clock, device}: Services,
  records: Records,
): Promise<Setting> {
  const [choices, noted = []] = await Promise.all([
    records.get(CHOICES),
    records.get(ZONE_HISTORY),
  ]);
  const zones = withZone(noted, clock.timeZone(), clock.now());
  if (zones !== noted) {
    // With no room to note the zone, the app still opens, and tries again next time.
    await records.put(ZONE_HISTORY, zones).catch(() => undefined);
  }
  const locale = device.locale();
  const preferences = preferencesIn(locale.region, choices);
  const calendar = createCalendar(zones, preferences.weekStart);
  return {
    preferences,
    calendar,
    format: createFormatter(locale, preferences.units, calendar),
  };
}

export async function openCore(services: Services): Promise<Core> {
  const {clock, device} = services;
  const cipher = await openCipher(services);
  const records = createRecords(
    createVault(services.recordStorage, cipher, 'records1'),
    clock,
  );
  const cache = forgiving(createVault(services.cacheStorage, cipher, 'cache1'));
  const changed = createEmitter();
  const newId = (): string => hex.encode(device.randomBytes(12));
  let setting = await readSetting(services, records);
  const health = await openHealth({
    services,
    records,
    cache,
    newId,
    calendar: () => setting.calendar,
    onChange: changed.emit,
  });
  records.subscribe(() => changed.emit());

  return {
    services,
    health,
    records,
    cache,
    get preferences() {
      return setting.preferences;
    },
    get calendar() {
      return setting.calendar;
    },
    get format() {
      return setting.format;
    },
    now: () => clock.now(),
    today: () => setting.calendar.dateOf(clock.now()),
    newId,
    async choose(choices) {
      await records.update(CHOICES, before => ({
        ...before,
        ...choices,
        units: {...before?.units, ...choices.units},
      }));
      setting = await readSetting(services, records);
      changed.emit();
    },
    async refresh() {
      setting = await readSetting(services, records);
      await health.refresh();
    },
    subscribe: changed.subscribe,
  };
}

const cores = new Map<Services, Promise<Core>>();

/** The one core of a running app, which its screens and its background work share. */
export function sharedCore(services: Services): Promise<Core> {
  return loadOnce(cores, services, async () => {
    const core = await openCore(services);
    await core.health.refresh();
    return core;
  });
}
