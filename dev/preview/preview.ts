import {zoneNamed} from '../../src/lib/calendar/zone';
import {
  DAY_MS,
  SECOND_MS,
  type Instant,
  type LocalDate,
} from '../../src/models/time';
import {localInstant} from '../node/phone';
import {createPersona, type Persona} from '../personas';
import type {Surroundings} from '../standIns/services';
import {createDevStore, type DevStore} from '../store/devStore';
import type {KeyValueStore} from '../store/savedState';
import {pageAddress, type Address} from './address';
import {openDroppedFile, type DroppedFile} from './droppedFile';
import {showNotice, showProblem} from './notice';
import {phoneStorage} from './phoneStorage';
import {lastingConditions, readSettings, type Settings} from './settings';

/** The phone that the page's address describes. */
export interface Preview {
  address: Address;
  /** The address's flags as they stand now. */
  readonly settings: Settings;
  surroundings: Surroundings;
  store: DevStore;
  /** One of these two fills the store. */
  persona?: Persona;
  file?: DroppedFile;
  /** Does the work with the clock set back. */
  daysAgo(days: number, work: () => Promise<void>): Promise<void>;
  /** Erases what this phone holds. */
  erase(): Promise<void>;
}

/** Kept, so that a persona's past stays the same when the clock or the zone changes. */
interface FirstRun {
  zone: string;
  anchor: LocalDate;
  /** Whether onboarding, which asks for access, was skipped. */
  asked?: boolean;
}

async function firstRun(
  saved: KeyValueStore,
  run: FirstRun,
): Promise<FirstRun> {
  const text = await saved.getItem('firstRun.v1');
  const first = text ? (JSON.parse(text) as FirstRun) : run;
  first.asked ||= run.asked;
  await saved.setItem('firstRun.v1', JSON.stringify(first));
  return first;
}

async function readFile(
  address: Address,
  {file, zone}: Settings,
): Promise<DroppedFile | undefined> {
  if (!file) {
    return undefined;
  }
  const notice = showNotice('status', `Reading ${file}…`);
  try {
    return await openDroppedFile(file, zone);
  } catch (error) {
    address.set({file: undefined});
    return showProblem(error);
  } finally {
    notice.remove();
  }
}

export async function openPreview(): Promise<Preview> {
  const address = pageAddress();
  let settings = readSettings(address, showProblem);
  const file = await readFile(address, settings);
  const {persona: personaId, seed, platform, zone} = settings;
  const storage = phoneStorage(
    [file?.id ?? personaId, seed, platform].join('-'),
  );
  const saved = storage.open('healthStore');

  let setBackMs = 0;
  const now = (): Instant => shownTime() - setBackMs;

  function shownTime(): Instant {
    if (settings.now) {
      return localInstant(settings.now, settings.zone);
    }
    return file ? file.lastSampleAt + SECOND_MS : Date.now();
  }

  const {asked, ...home} = await firstRun(saved, {
    zone,
    anchor: zoneNamed(zone).dateOf(now()),
    asked: settings.focus !== undefined,
  });
  const persona = createPersona(personaId, {...home, seed});
  const {rateLimited, nextWriteTimesOut} = settings;
  const store = await createDevStore({
    source: file?.source ?? persona,
    now,
    saved,
    conditions: {
      ...lastingConditions(settings),
      asked,
      rateLimited,
      nextWriteTimesOut,
    },
  });
  address.subscribe(() => {
    settings = readSettings(address, showProblem);
    store.set(lastingConditions(settings));
  });

  return {
    address,
    get settings() {
      return settings;
    },
    surroundings: {
      clock: {now, timeZone: () => settings.zone},
      region: () => settings.region,
      healthStore: store.bridge,
      openStorage: storage.open,
      listCaptures: file ? undefined : persona.captures,
    },
    store,
    persona: file ? undefined : persona,
    file,
    daysAgo(days, work) {
      setBackMs = days * DAY_MS;
      return work().finally(() => (setBackMs = 0));
    },
    erase: storage.erase,
  };
}
