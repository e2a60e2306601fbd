import type {StoreType} from '../metric';

type Options = Omit<StoreType, 'name'>;

export function quantity(
  name: string,
  unit: string,
  options?: Options,
): StoreType {
  return {
    name: `HKQuantityTypeIdentifier${name}`,
    unit,
    aggregates: true,
    // HealthKit's percentages run from 0 to 1.
    ...(unit === '%' && {scale: 100}),
    ...options,
  };
}

export function category(name: string, options?: Options): StoreType {
  return {name: `HKCategoryTypeIdentifier${name}`, ...options};
}

export function record(
  name: string,
  permission: string,
  options?: Options,
): StoreType {
  return {name, permission, ...options};
}

export function aggregatedRecord(
  name: string,
  permission: string,
  options?: Options,
): StoreType {
  return record(name, permission, {aggregates: true, ...options});
}

export const READ_ONLY: Options = {readOnly: true};
