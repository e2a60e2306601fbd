import {
  estimateReferencePace,
  REFERENCE_DISTANCE_M,
  type TimedDistance,
} from '../../lib/plan/targets';
import {findBestEfforts} from '../../lib/workouts/bestEfforts';
import {measureMovement} from '../../lib/workouts/movement';
import type {Workout} from '../../models/workout';
import {SENSOR_NAMES, type Sensors} from '../../models/workoutRecording';
import type {Core} from '../core';
import {faultOf} from '../health/faults';
import {breathe, type TaskOptions} from '../tasks';

const CACHE_NAMESPACE = 'plan/efforts1';

const NO_SENSORS = Object.fromEntries<Sensors[keyof Sensors]>(
  SENSOR_NAMES.map(name => [name, []]),
) as Sensors;

function getCacheKey({id, end, distanceM}: Workout): string {
  return `${id}/${end}/${distanceM}`;
}

/** `undefined` if the store could not be read. */
async function readRouteEfforts(
  core: Core,
  workout: Workout,
): Promise<TimedDistance[] | undefined> {
  try {
    const points = await core.health.route(workout);
    const {track} = measureMovement({workout, points, sensors: NO_SENSORS});
    return findBestEfforts(track).filter(
      ({distanceM}) => distanceM >= REFERENCE_DISTANCE_M,
    );
  } catch (error) {
    faultOf(error);
    return undefined;
  }
}

/**
 * The 5 km pace of the best effort among the runs in `workouts`. Each route is
 * read once and its efforts are cached. A run without a usable route counts whole.
 */
export async function loadReferencePace(
  core: Core,
  workouts: readonly Workout[],
  {signal, onProgress}: TaskOptions = {},
): Promise<number | undefined> {
  const runs = workouts.filter(
    ({sport, distanceM = Infinity}) =>
      sport === 'run' && distanceM >= REFERENCE_DISTANCE_M,
  );
  const cached = await core.cache.read<TimedDistance[]>(
    CACHE_NAMESPACE,
    runs.map(getCacheKey),
  );
  const efforts: TimedDistance[] = [];
  for (const [index, run] of runs.entries()) {
    let routeEfforts = cached[index];
    if (!routeEfforts && run.route === 'present') {
      await breathe(signal);
      routeEfforts = await readRouteEfforts(core, run);
      if (routeEfforts) {
        await core.cache.write([
          {
            folder: CACHE_NAMESPACE,
            name: getCacheKey(run),
            value: routeEfforts,
          },
        ]);
      }
      onProgress?.((index + 1) / runs.length);
    }
    const wholeRun = {distanceM: run.distanceM ?? 0, elapsedS: run.activeS};
    efforts.push(...(routeEfforts?.length ? routeEfforts : [wholeRun]));
  }
  return estimateReferencePace(efforts);
}
