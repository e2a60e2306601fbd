import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type {FilePicker, PickResult} from '../../services/documents';

const {fs} = BlobUtil;
const COPY_NAME = 'picked.txt';

async function readPickedFile(
  {uri, size}: DocumentPickerResponse,
  maxBytes: number,
): Promise<PickResult> {
  if (size !== null && size > maxBytes) {
    return {status: 'tooLarge'};
  }
  // A content URI on Android is not readable as a path.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return {status: 'picked', text: String(await fs.readFile(path, 'utf8'))};
  } finally {
    await fs.unlink(path);
  }
}

export const filePicker: FilePicker = {
  async pickTextFile(maxBytes) {
    try {
      const [file] = await pick({mode: 'import'});
      return await readPickedFile(file, maxBytes);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  },
};
