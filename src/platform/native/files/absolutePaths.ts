import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

export function resolveDataPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function listEntries(
  directory: string,
): Promise<ReadDirResItemT[]> {
  return (await exists(directory)) ? readDir(directory) : [];
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function withTemporaryPath<Result>(
  operation: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${TemporaryDirectoryPath}/${createUuid()}.part`;
  try {
    return await operation(temporaryPath);
  } finally {
    await removeIfPresent(temporaryPath);
  }
}

/** Creates the parent directories of `targetPath` and replaces an existing target. */
export async function movePath(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  // Rejects for a missing source while the target is still intact.
  await stat(sourcePath);
  await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  // iOS refuses to move onto an existing path.
  await removeIfPresent(targetPath);
  await moveFile(sourcePath, targetPath);
}

/** An interrupted copy leaves no truncated file at `targetPath`. */
export function copyAtomically(
  source: string,
  targetPath: string,
): Promise<void> {
  return withTemporaryPath(async temporaryPath => {
    await copyFile(source, temporaryPath);
    await movePath(temporaryPath, targetPath);
  });
}
