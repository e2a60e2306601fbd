import {base64} from '@scure/base';
import BlobUtil from 'react-native-blob-util';
import type {TemporaryFiles} from '../../services/documents';

const {fs} = BlobUtil;

/** The cache directory is excluded from backups, and is served by react-native-share's FileProvider. */
const getRootPath = (): string => `${fs.dirs.CacheDir}/exports`;

async function writeBase64(path: string, data: string): Promise<void> {
  await fs.writeFile(path, data, 'base64');
}

export const temporaryFiles: TemporaryFiles = {
  async createDirectory(name) {
    const path = `${getRootPath()}/${name}`;
    await fs.mkdir(path);
    return path;
  },
  listDirectories: async () =>
    (await fs.exists(getRootPath())) ? fs.ls(getRootPath()) : [],
  deleteDirectory: name => fs.unlink(`${getRootPath()}/${name}`),
  async writeFile(path, data) {
    if (typeof data === 'string') {
      await fs.writeFile(path, data, 'utf8');
    } else {
      await writeBase64(path, base64.encode(data));
    }
  },
  writeBase64,
};
