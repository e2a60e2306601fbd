import NetInfo from '@react-native-community/netinfo';
import 'react-native-get-random-values';
import {
  getCountry,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type {Clock, Device, Network} from '../services/device';

export const clock: Clock = {now: Date.now, timeZone: getTimeZone};

export const device: Device = {
  locale() {
    const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
    return {
      region: getCountry(),
      decimalSeparator,
      groupSeparator: groupingSeparator,
      uses24HourClock: uses24HourClock(),
    };
  },
  // eslint-disable-next-line no-restricted-globals -- react-native-get-random-values provides it
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
};

// Its reachability probe would call a third party's address.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
