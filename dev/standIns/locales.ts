import type {DeviceLocale} from '../../src/models/preferences';

export const LOCALES = {
  GB: {
    region: 'GB',
    decimalSeparator: '.',
    groupSeparator: ',',
    uses24HourClock: true,
  },
  US: {
    region: 'US',
    decimalSeparator: '.',
    groupSeparator: ',',
    uses24HourClock: false,
  },
  DE: {
    region: 'DE',
    decimalSeparator: ',',
    groupSeparator: '.',
    uses24HourClock: true,
  },
} satisfies Record<string, DeviceLocale>;

export type Region = keyof typeof LOCALES;
