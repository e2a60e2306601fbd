import {createDevStore} from '../../dev/store/devStore';
import {memorySource} from '../../dev/store/memorySource';
import {DAY_MS, HOUR_MS} from '../../src/models/time';

export const STEPS = 'HKQuantityTypeIdentifierStepCount';
export const WATER = 'HKQuantityTypeIdentifierDietaryWater';

/** Hours from the start of 1 June 2026, UTC. */
export const hour = hours => Date.UTC(2026, 5, 1) + hours * HOUR_MS;
export const days = count => [{start: hour(0), bucketMs: DAY_MS, count}];

let made = 0;

export function sample(metric, from, to, value, more = {}) {
  return {
    id: `s${++made}`,
    metric,
    start: hour(from),
    end: hour(to),
    value,
    source: 'Watch',
    sourceKind: 'watch',
    ...more,
  };
}

export function newRow(type, value, more = {}) {
  return {type, unit: '', start: hour(9), end: hour(9), value, ...more};
}

export async function storeWith(data, conditions = {}, saved = undefined) {
  const clock = {now: hour(72)};
  const store = await createDevStore({
    source: memorySource(Array.isArray(data) ? {samples: data} : data),
    now: () => clock.now,
    conditions,
    saved,
  });
  const rows = async type =>
    (await store.bridge.readSamples(type, '', 0, hour(9999), '')).rows;
  const totals = async (type, runs = days(3)) =>
    (await store.bridge.aggregate(type, '', 'total', runs)).map(b => b.value);
  return {...store, clock, rows, totals};
}
