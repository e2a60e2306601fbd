import type {TimeSpan} from '../../src/models/time';
import type {PhotoLibrary} from '../../src/services/photoLibrary';
import type {Capture} from '../personas/captures';
import {drawLandscape} from './landscape';
import type {DevPermissions} from './permissions';

/** With limited access, nothing is readable until `changeSelection` selects everything. */
export function createDevPhotoLibrary(
  permissions: DevPermissions,
  listCaptures: (span: TimeSpan) => Capture[] = () => [],
): PhotoLibrary {
  let hasSelection = false;
  return {
    async listAssets(span) {
      return permissions.states.photos === 'limited' && !hasSelection
        ? []
        : listCaptures(span).map(({id, ...capture}) => ({...capture, uri: id}));
    },
    readImage: async ({uri}) =>
      `data:image/svg+xml;base64,${btoa(drawLandscape(uri))}`,
    async changeSelection() {
      hasSelection = true;
    },
  };
}
