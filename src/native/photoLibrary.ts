import {
  CameraRoll,
  iosRefreshGallerySelection,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {createThumbnail} from 'react-native-create-thumbnail';
import {SECOND_MS} from '../models/time';
import type {MediaAsset} from '../models/workoutRecording';
import type {PhotoLibrary} from '../services/photoLibrary';
import {permissions} from './permissions';
import appSupport from './specs/NativeAppSupport';

const PAGE_SIZE = 200;

function toAsset({node}: PhotoIdentifier): MediaAsset {
  const asset = {uri: node.image.uri, takenAt: node.timestamp * SECOND_MS};
  return node.type.startsWith('video')
    ? {...asset, kind: 'video', durationS: node.image.playableDuration}
    : {...asset, kind: 'photo'};
}

/** `createThumbnail` always writes a file, which is deleted as soon as it is read. */
async function readVideoFrame(url: string, maxSizePx: number): Promise<string> {
  const thumbnail = await createThumbnail({
    url,
    format: 'jpeg',
    maxWidth: maxSizePx,
    maxHeight: maxSizePx,
  });
  const path = thumbnail.path.replace('file://', '');
  try {
    return (await BlobUtil.fs.readFile(path, 'base64')) as string;
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

export const photoLibrary: PhotoLibrary = {
  async listAssets({start, end}) {
    const assets: MediaAsset[] = [];
    let cursor: string | undefined;
    do {
      const {edges, page_info: page} = await CameraRoll.getPhotos({
        first: PAGE_SIZE,
        after: cursor,
        // The library excludes `fromTime` and includes `toTime`.
        fromTime: start - 1,
        toTime: end - 1,
        include: ['playableDuration'],
      });
      assets.push(...edges.map(toAsset));
      cursor = page.has_next_page ? page.end_cursor : undefined;
    } while (cursor !== undefined);
    return assets;
  },
  async readImage({uri, kind}, maxSizePx) {
    // PhotoKit returns video frames itself, and `createThumbnail` cannot open its `ph://` URIs.
    const base64 = await (kind === 'video' && Platform.OS === 'android'
      ? readVideoFrame(uri, maxSizePx)
      : appSupport.readPhoto(uri, maxSizePx));
    return `data:image/jpeg;base64,${base64}`;
  },
  async changeSelection() {
    await (Platform.OS === 'ios'
      ? iosRefreshGallerySelection()
      : permissions.request('photos'));
  },
};
