import {createEmitter} from '../../src/data/emitter';
import type {Network} from '../../src/services/device';

export interface DevNetwork extends Network {
  setOnline(online: boolean): void;
}

export function devNetwork(): DevNetwork {
  const changed = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: changed.subscribe,
    setOnline(online) {
      isOnline = online;
      changed.emit(online);
    },
  };
}
