import {memoize} from '../../src/lib/memoize';
import {
  DATA_KINDS,
  EXTRA_ACCESS,
  storeTypeOf,
  type MetricId,
} from '../../src/models/catalogue';
import type {Platform, StoreType} from '../../src/models/metric';
import {storeError} from './conditions';

export interface KnownType extends StoreType {
  /** The source's metrics that the store files under this type. */
  metrics: MetricId[];
}

export const typesOf = memoize((platform: Platform) => {
  const types = new Map<string, KnownType>(
    EXTRA_ACCESS[platform].map(type => [type.name, {...type, metrics: []}]),
  );
  for (const kind of DATA_KINDS) {
    const type = storeTypeOf(kind, platform);
    if (type && kind !== 'timeInBed') {
      const metrics = types.get(type.name)?.metrics ?? [];
      types.set(type.name, {
        ...type,
        metrics: kind === 'workouts' ? metrics : [...metrics, kind],
      });
    }
  }
  // Health Connect has one distance for all sports.
  types.get('Distance')?.metrics.push('cyclingDistance');
  return types;
});

export function typeNamed(platform: Platform, name: string): KnownType {
  const type = typesOf(platform).get(name);
  if (!type) {
    throw storeError('failed', `The store has no type ${name}.`);
  }
  return type;
}

export function workoutTypeName(platform: Platform): string {
  return storeTypeOf('workouts', platform)?.name ?? '';
}
