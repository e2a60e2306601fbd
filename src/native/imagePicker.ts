import {base64} from '@scure/base';
import BlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
} from 'react-native-image-picker';
import type {ImageServices} from '../services/imagePicker';

const {fs} = BlobUtil;
const FILE_SCHEME = 'file://';

const PICKER_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.8,
  includeBase64: true,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const toPath = (uri: string): string => decodeURI(uri.replace(FILE_SCHEME, ''));

async function deleteImage(uri: string): Promise<void> {
  if (uri.startsWith(FILE_SCHEME)) {
    await fs.unlink(toPath(uri)).catch(() => undefined);
  }
}

/** Deletes the picker's temporary copy, which can hold the photo's location. */
async function consumeAsset({
  uri = '',
  base64: data = '',
}: Asset): Promise<Uint8Array> {
  await deleteImage(uri);
  return base64.decode(data);
}

export const imageServices: ImageServices = {
  imagePicker: {
    async pickImages(source, maxCount) {
      const {errorCode, assets = []} = await (source === 'camera'
        ? launchCamera(PICKER_OPTIONS)
        : launchImageLibrary({...PICKER_OPTIONS, selectionLimit: maxCount}));
      return errorCode
        ? {status: errorCode === 'permission' ? 'denied' : 'unavailable'}
        : {
            status: 'picked',
            images: await Promise.all(assets.map(consumeAsset)),
          };
    },
  },
  imageFiles: {
    async saveImage(name, bytes) {
      // The cache directory is excluded from backups.
      const path = `${fs.dirs.CacheDir}/${name}`;
      await fs.writeFile(path, base64.encode(bytes), 'base64');
      return FILE_SCHEME + encodeURI(path);
    },
    hasImage: uri => fs.exists(toPath(uri)),
    deleteImage,
    async appendImage(form, fieldName, uri) {
      // React Native's FormData takes a file by its URI, where the DOM's types expect a Blob.
      const file = {uri, name: 'photo', type: 'application/octet-stream'};
      form.append(fieldName, file as unknown as Blob);
    },
  },
};
