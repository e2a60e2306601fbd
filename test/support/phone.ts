import {localInstant, openPhone, type PhoneOptions} from '../../dev/node/phone';
import {createPersona, type PersonaId} from '../../dev/personas';
import {memorySource} from '../../dev/store/memorySource';
import {LOCALES, type Region} from '../../dev/standIns/locales';
import {calendarIn} from '../../src/lib/calendar/calendar';
import {createFormatter} from '../../src/lib/format/formatter';
import {preferencesIn} from '../../src/lib/format/regions';
import type {MetricId} from '../../src/models/catalogue';
import type {Sample} from '../../src/models/sample';
import type {Sport} from '../../src/models/sport';
import type {Workout} from '../../src/models/workout';

export const ZONE = 'Europe/Berlin';
export const NOW = '2027-01-07T18:00';

export const at = (localTime: string, zone = ZONE) =>
  localInstant(localTime, zone);

export function formatterFor(region: Region = 'GB', zone = ZONE) {
  const {units, weekStart} = preferencesIn(region);
  return createFormatter(LOCALES[region], units, calendarIn(zone, weekStart));
}

let made = 0;

/** Times are local to Berlin. */
export function sample(
  metric: MetricId,
  value: number,
  start: string,
  end = start,
  more: Partial<Sample> = {},
): Sample {
  return {
    id: `sample-${made++}`,
    metric,
    value,
    start: at(start),
    end: at(end),
    source: 'Watch',
    sourceKind: 'watch',
    ...more,
  };
}

export function workout(
  sport: Sport,
  start: string,
  minutes: number,
  more: Partial<Workout> = {},
): Workout {
  return {
    id: `workout-${made++}`,
    sport,
    start: at(start),
    end: at(start) + minutes * 60_000,
    activeS: minutes * 60,
    pauses: [],
    laps: [],
    route: 'absent',
    source: 'Watch',
    ...more,
  };
}

type Options = Partial<Omit<PhoneOptions, 'now'>> &
  Parameters<typeof memorySource>[0] & {
    now?: string;
    persona?: PersonaId;
    seed?: number;
  };

/** A phone that holds a persona, a source, or just the samples and workouts given. */
export function phoneWith({
  now = NOW,
  zone = ZONE,
  persona,
  seed,
  ...options
}: Options = {}) {
  const source = persona
    ? createPersona(persona, {zone, anchor: now.slice(0, 10), seed})
    : memorySource(options);
  return openPhone({source, ...options, zone, now: at(now, zone)});
}
