import type {Workout} from '../../models/workout';
import type {MediaAsset} from '../../models/workoutRecording';
import type {PermissionState} from '../../services/permissions';
import type {Core} from '../core';
import {changePermission} from '../settings/permissions';

export type PhotoAccess = PermissionState | 'failed';

/** Never rejects: a workout is shown without its photos if the library cannot be read. */
export async function loadMediaAssets(
  {services: {permissions, photoLibrary}}: Core,
  {start, end}: Workout,
): Promise<{photoAccess: PhotoAccess; assets: MediaAsset[]}> {
  try {
    const photoAccess = await permissions.check('photos');
    const isReadable = photoAccess === 'granted' || photoAccess === 'limited';
    const assets = isReadable
      ? await photoLibrary.listAssets({start, end: end + 1})
      : [];
    return {photoAccess, assets};
  } catch {
    return {photoAccess: 'failed', assets: []};
  }
}

/** Opens the system UI that can widen `photoAccess`, then reloads. */
export async function extendPhotoAccess(
  core: Core,
  photoAccess: PhotoAccess,
): Promise<void> {
  if (photoAccess === 'limited') {
    await core.services.photoLibrary.changeSelection();
  } else if (photoAccess === 'askable' || photoAccess === 'blocked') {
    await changePermission(core, 'photos');
  }
  await core.refresh();
}
