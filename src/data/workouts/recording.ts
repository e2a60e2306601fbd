import {deriveCadence} from '../../lib/workouts/sensors';
import {getSportProfile} from '../../lib/workouts/sportProfiles';
import {MINUTE_MS} from '../../models/time';
import type {RoutePoint, Workout} from '../../models/workout';
import {
  SENSOR_NAMES,
  type Sensors,
  type WorkoutRecording,
} from '../../models/workoutRecording';
import type {Core} from '../core';

/** Heart rate is read past the end, for the one-minute recovery. */
const RECOVERY_WINDOW_MS = 2 * MINUTE_MS;

/** Health Connect can grant a route for a single read, so the latest one is kept in memory. */
const consentedRoutes = new WeakMap<
  Core,
  {workoutId: string; points: RoutePoint[]}
>();

async function loadSensors({health}: Core, workout: Workout): Promise<Sensors> {
  const metrics = {
    ...getSportProfile(workout.sport).sensorMetrics,
    heartRate: 'heartRate' as const,
  };
  const entries = await Promise.all(
    SENSOR_NAMES.map(async name => {
      const metric = metrics[name];
      // The span is half-open, and a sample at the workout's last instant belongs to it.
      const end = workout.end + (name === 'heartRate' ? RECOVERY_WINDOW_MS : 1);
      const span = {start: workout.start, end};
      return [
        name,
        metric ? await health.workoutSeries(workout, metric, span) : [],
      ];
    }),
  );
  const sensors = Object.fromEntries(entries) as Sensors;
  return {
    ...sensors,
    heartRate: sensors.heartRate.filter(({value}) => value > 0),
    cadence:
      sensors.cadence.length > 0
        ? sensors.cadence
        : deriveCadence(sensors.steps),
  };
}

/** Rejects with a `StoreError`. */
export async function loadRecording<Recorded extends Workout>(
  core: Core,
  workout: Recorded,
): Promise<WorkoutRecording<Recorded>> {
  const consented = consentedRoutes.get(core);
  const [points, sensors] = await Promise.all([
    consented?.workoutId === workout.id
      ? consented.points
      : core.health.route(workout),
    loadSensors(core, workout),
  ]);
  return {workout, points, sensors};
}

export async function loadRecordedRecoveryBpm(
  {health}: Core,
  workout: Workout,
): Promise<number | undefined> {
  const samples = await health.workoutSeries(workout, 'heartRateRecovery', {
    start: workout.end - MINUTE_MS,
    end: workout.end + RECOVERY_WINDOW_MS,
  });
  return samples.pop()?.value;
}

/** Shows Health Connect's consent dialog for another app's route. */
export async function requestRouteConsent(
  core: Core,
  workout: Workout,
): Promise<void> {
  const points = await core.health.route(workout, true);
  if (points.length > 0) {
    consentedRoutes.set(core, {workoutId: workout.id, points});
    await core.refresh();
  }
}
