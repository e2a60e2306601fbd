import {z} from 'zod';
import {
  assignZoneCenters,
  findRouteEnds,
} from '../../lib/workouts/privacyZones';
import type {RoutePoint} from '../../models/workout';
import {
  DEFAULT_TRIM_M,
  privacyOffsetSchema,
  trimSchema,
  type PrivacyOffset,
} from '../../models/workoutExport';
import type {Coordinate} from '../../models/workoutRecording';
import type {Core} from '../core';
import {singleRecord, type Collection} from '../storage/collection';
import {saving} from '../storage/records';
import {createQueue} from '../tasks';

export const PRIVACY_OFFSETS: Collection<PrivacyOffset> = {
  name: 'routeOffsets',
  version: 1,
  schema: privacyOffsetSchema,
  keyOf: ({lat, lon}) => `${lat},${lon}`,
};

export const WORKOUT_TRIMS: Collection<{workoutId: string; trimM: number}> = {
  name: 'workoutTrims',
  version: 1,
  schema: z.object({workoutId: z.string(), trimM: trimSchema}),
  keyOf: ({workoutId}) => workoutId,
};

export const DEFAULT_TRIM = singleRecord('defaultTrim', 1, trimSchema);

/** Serialises offset creation, so that concurrent loads cannot draw two offsets for one location. */
const enqueue = createQueue();

function getSecureRandom({services}: Core): number {
  return services.device
    .randomBytes(4)
    .reduce((fraction, byte) => (fraction + byte) / 256, 0);
}

/** A new offset is stored before it is used, so a failed write rejects. */
export function loadZoneCenters(
  core: Core,
  points: readonly RoutePoint[],
): Promise<Coordinate[]> {
  return enqueue(async () => {
    const {centers, newOffsets} = assignZoneCenters(
      findRouteEnds(points),
      await core.records.list(PRIVACY_OFFSETS),
      () => getSecureRandom(core),
    );
    await core.records.put(PRIVACY_OFFSETS, ...newOffsets);
    return centers;
  });
}

/** `undefined` until the user has chosen a trim for this workout. */
export async function loadWorkoutTrimM(
  {records}: Core,
  workoutId: string,
): Promise<number | undefined> {
  return (await records.get(WORKOUT_TRIMS, workoutId))?.trimM;
}

export async function loadInitialTrimM(
  core: Core,
  workoutId: string,
): Promise<number> {
  return (
    (await loadWorkoutTrimM(core, workoutId)) ??
    (await core.records.get(DEFAULT_TRIM)) ??
    DEFAULT_TRIM_M
  );
}

/** A trim above 0 also becomes the default for other workouts; 0 applies to this one alone. */
export async function saveWorkoutTrim(
  core: Core,
  workoutId: string,
  trimM: number,
): Promise<void> {
  if ((await loadWorkoutTrimM(core, workoutId)) !== trimM) {
    await core.records.apply([
      saving(WORKOUT_TRIMS, {workoutId, trimM}),
      ...(trimM > 0 ? [saving(DEFAULT_TRIM, trimM)] : []),
    ]);
  }
}
