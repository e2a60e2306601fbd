// Codegen requires the types in the spec's own file, so they are re-exported from there.
import type {Spec} from '../native/specs/NativeWatchScheduler';

export type {
  WatchStep,
  WatchTarget,
  WatchWorkout,
} from '../native/specs/NativeWatchScheduler';

/** WorkoutKit on iOS, planned exercise in Health Connect on Android. */
export type WatchScheduler = Omit<Spec, 'getConstants'>;
