import {
  DATA_KINDS,
  EXTRA_ACCESS,
  METRICS,
  storeTypeOf,
} from '../../../src/models/catalogue';
import type {Platform} from '../../../src/models/metric';

export const readTypes = (platform: Platform) => [
  ...DATA_KINDS.flatMap(kind => storeTypeOf(kind, platform) ?? []),
  ...EXTRA_ACCESS[platform],
];

export const writtenTypes = (platform: Platform) =>
  Object.values(METRICS)
    .filter(metric => metric.logged)
    .flatMap(metric => metric[platform] ?? [])
    .filter(type => !type.readOnly);
