import type {Workout} from '../../models/workout';
import type {MediaAsset} from '../../models/workoutRecording';
import type {PermissionState} from '../../services/permissions';
import type {Core} from '../core';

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
  const {permissions, photoLibrary} = core.services;
  if (photoAccess === 'limited') {
    await photoLibrary.changeSelection();
  } else if (photoAccess === 'askable') {
    await permissions.request('photos');
  } else if (photoAccess === 'blocked') {
    await permissions.openSettings();
  }
  await core.refresh();
}
