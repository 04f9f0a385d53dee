import {
  exists,
  getFSInfo,
  hash,
  read,
  stat,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import type { FileSystem } from '../../files';
import {
  convertPathToUri,
  listEntries,
  movePath,
  removeIfPresent,
  resolveDataPath,
} from './absolutePaths';

export async function readBase64(
  path: string,
  offset: number,
  length: number,
): Promise<string> {
  const absolutePath = resolveDataPath(path);
  const { size } = await stat(absolutePath);
  const availableLength = Math.min(length, size - offset);
  // Length 0 reads the whole file on iOS, and a read at the end throws on Android.
  return availableLength > 0
    ? read(absolutePath, availableLength, offset, 'base64')
    : '';
}

export const fileSystem: FileSystem = {
  getUri: path => convertPathToUri(resolveDataPath(path)),

  async getByteSize(path) {
    const absolutePath = resolveDataPath(path);
    return (await exists(absolutePath))
      ? (await stat(absolutePath)).size
      : null;
  },

  readBytes: async (path, offset, length) =>
    toByteArray(await readBase64(path, offset, length)),

  computeHash: (path, algorithm) => hash(resolveDataPath(path), algorithm),

  async listFiles(directory) {
    const entries = await listEntries(resolveDataPath(directory));
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({
        path: `${directory}/${name}`,
        byteSize: size,
      }));
  },

  moveFile: (sourcePath, targetPath) =>
    movePath(resolveDataPath(sourcePath), resolveDataPath(targetPath)),

  removePath: path => removeIfPresent(resolveDataPath(path)),

  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
