import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type WatchTarget = {
  /** `heartRate`, in beats per minute, or `speed`, in metres per second. */
  type: string;
  min: number;
  max: number;
};

export type WatchStep = {
  /** `warmup`, `work`, `recovery` or `cooldown`. */
  phase: string;
  durationS: number;
  target?: WatchTarget;
};

export type WatchWorkout = {
  /** `YYYY-MM-DD`. */
  date: string;
  title: string;
  /** An `HKWorkoutActivityType` raw value or a Health Connect exercise type. */
  sportCode: number;
  isOutdoor: boolean;
  /** The sum of all steps. */
  durationS: number;
  warmup?: WatchStep;
  /** Performed `repeatCount` times between `warmup` and `cooldown`. */
  steps: WatchStep[];
  repeatCount: number;
  cooldown?: WatchStep;
};

export interface Spec extends TurboModule {
  /**
   * Shows the system's prompt if needed. Resolves to `granted`, `denied` or
   * `unavailable` (no paired Apple Watch, or Health Connect without planned exercise).
   */
  requestAccess(): Promise<string>;
  /**
   * Removes every workout that this app scheduled, then schedules `workouts`.
   * It never prompts, and rejects without access.
   */
  replaceWorkouts(workouts: WatchWorkout[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchScheduler');
