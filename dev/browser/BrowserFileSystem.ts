import { clear, createStore, delMany, entries, set } from 'idb-keyval';

import type { FileInfo, FileSystem } from '../../src/platform/files';

const FREE_BYTES = 32_000_000_000;
const MISSING_FILE_URI = 'data:,';

const fileStore = createStore('roampost-files', 'files');

/** Files in IndexedDB, with their handles in memory because `getUri` is synchronous. */
export class BrowserFileSystem implements FileSystem {
  private readonly objectUrls = new WeakMap<Blob, string>();

  private constructor(private readonly blobsByPath: Map<string, Blob>) {}

  static async load(): Promise<BrowserFileSystem> {
    return new BrowserFileSystem(
      new Map(await entries<string, Blob>(fileStore)),
    );
  }

  getBlob(path: string): Blob {
    const blob = this.blobsByPath.get(path);
    if (!blob) {
      throw new Error(`File ${path} does not exist`);
    }
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, fileStore);
    this.blobsByPath.set(path, blob);
  }

  async removeAllFiles(): Promise<void> {
    await clear(fileStore);
    this.blobsByPath.clear();
  }

  getUri(path: string): string {
    const blob = this.blobsByPath.get(path);
    if (!blob) {
      return MISSING_FILE_URI;
    }
    const objectUrl = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  async getByteSize(path: string): Promise<number | null> {
    return this.blobsByPath.get(path)?.size ?? null;
  }

  async readBytes(path: string, offset: number, length: number) {
    const range = this.getBlob(path).slice(offset, offset + length);
    return new Uint8Array(await range.arrayBuffer());
  }

  async computeHash(path: string, algorithm: 'sha1' | 'sha256') {
    const digest = await crypto.subtle.digest(
      algorithm === 'sha1' ? 'SHA-1' : 'SHA-256',
      await this.getBlob(path).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    return [...this.blobsByPath]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
      .map(([path, blob]) => ({ path, byteSize: blob.size }));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBlob(targetPath, this.getBlob(sourcePath));
    await this.removePath(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    const removedPaths = [...this.blobsByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
    await delMany(removedPaths, fileStore);
    removedPaths.forEach(filePath => this.blobsByPath.delete(filePath));
  }

  async getFreeBytes(): Promise<number> {
    return FREE_BYTES;
  }
}
