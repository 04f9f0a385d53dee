import { createHash } from 'node:crypto';

import type { FileInfo, FileSystem } from '../../src/platform/files';

export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 64_000_000_000;

  writeFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, bytes);
  }

  readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`File ${path} does not exist`);
    }
    return bytes;
  }

  getUri(path: string): string {
    return `file:///data/${path}`;
  }

  async getByteSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async readBytes(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    return Uint8Array.from(
      this.readFile(path).subarray(offset, offset + length),
    );
  }

  async computeHash(
    path: string,
    algorithm: 'sha1' | 'sha256',
  ): Promise<string> {
    return createHash(algorithm).update(this.readFile(path)).digest('hex');
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    return [...this.files]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
      .map(([path, bytes]) => ({ path, byteSize: bytes.length }));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.writeFile(targetPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    [...this.files.keys()]
      .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
      .forEach(filePath => this.files.delete(filePath));
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
