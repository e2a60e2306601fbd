import {createEmitter} from '../../src/data/emitter';
import type {
  WatchScheduler,
  WatchWorkout,
} from '../../src/services/watchScheduler';

export const WATCH_MODES = [
  'granted',
  'denied',
  'unavailable',
  'failing',
] as const;

export interface DevWatchScheduler extends WatchScheduler {
  /** `failing` grants access and rejects every write. */
  mode: (typeof WATCH_MODES)[number];
  workouts: WatchWorkout[];
  writeCount: number;
  subscribe(listener: () => void): () => void;
}

export function createDevWatchScheduler(): DevWatchScheduler {
  const changed = createEmitter();
  const scheduler: DevWatchScheduler = {
    mode: 'granted',
    workouts: [],
    writeCount: 0,
    subscribe: changed.subscribe,
    requestAccess: async () =>
      scheduler.mode === 'failing' ? 'granted' : scheduler.mode,
    async replaceWorkouts(workouts) {
      if (scheduler.mode !== 'granted') {
        throw new Error(`Watch mode is "${scheduler.mode}"`);
      }
      scheduler.workouts = workouts;
      scheduler.writeCount++;
      changed.emit();
    },
  };
  return scheduler;
}
