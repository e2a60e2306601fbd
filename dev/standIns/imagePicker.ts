import {base64} from '@scure/base';
import type {ImageServices} from '../../src/services/imagePicker';

const URI_PREFIX = 'data:image/*;base64,';

/** An image's URI holds its bytes, so it outlasts a reload without a file. By default the user cancels the picker. */
export function createImageServices(
  chooseImages: () => Promise<Uint8Array[]> = async () => [],
): ImageServices {
  return {
    imagePicker: {
      pickImages: async () => ({
        status: 'picked',
        images: await chooseImages(),
      }),
    },
    imageFiles: {
      saveImage: async (_name, bytes) => URI_PREFIX + base64.encode(bytes),
      hasImage: async () => true,
      deleteImage: async () => undefined,
      async appendImage(form, fieldName, uri) {
        const bytes = base64.decode(uri.slice(URI_PREFIX.length));
        form.append(fieldName, new Blob([new Uint8Array(bytes)]));
      },
    },
  };
}
