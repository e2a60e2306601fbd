import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FilePicker, PickResult} from '../../services/documents';

const {fs} = BlobUtil;

async function readPickedFile(
  {uri, size}: DocumentPickerResponse,
  maxBytes: number,
): Promise<PickResult> {
  // In import mode iOS returns the file URL of a temporary copy, and Android a content URI of the original.
  const isCopy = Platform.OS === 'ios';
  const path = isCopy ? decodeURIComponent(uri.replace('file://', '')) : uri;
  try {
    if (size !== null && size > maxBytes) {
      return {status: 'tooLarge'};
    }
    return {status: 'picked', text: String(await fs.readFile(path, 'utf8'))};
  } finally {
    if (isCopy) {
      await fs.unlink(path);
    }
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
