import { createStore } from 'zustand/vanilla';

import type { MediaVariant } from '../../domain/types';
import type { Services } from '../../platform/services';
import type { PersistedStore, Settings } from '../../store';
import {
  CACHE_DIRECTORY,
  getAlbumDirectory,
  getAlbumStem,
  getCachePrefix,
} from './paths';

/** The part of the cache limit that the map's tiles may use. */
const TILE_SHARE = 0.2;
const MEDIA_VARIANTS: MediaVariant[] = [
  'icon',
  'thumbnail',
  'preview',
  'playback',
  'original',
];
const USAGE_ORDER_KEY = 'mediaCacheOrder';
// Keeps the stored list below the 2 MB limit of a value.
const MAX_STORED_PATH_COUNT = 10_000;

/** The index of downloaded files. Album files are never evicted. */
export class MediaCache {
  /** `revision` increases whenever a file is added or removed. */
  readonly store = createStore(() => ({ byteSize: 0, revision: 0 }));
  /** Byte sizes by path, least recently used first. */
  private readonly files = new Map<string, number>();
  /** Paths by stem, by trip id. */
  private readonly albums = new Map<string, Map<string, string>>();
  private byteSize = 0;
  private indexLoad: Promise<void> | null = null;
  private hasUnsavedUsage = false;

  constructor(
    private readonly services: Services,
    private readonly settings: PersistedStore<Settings>,
  ) {}

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  findAlbumFile(
    tripId: string,
    mediaId: string,
    variant: MediaVariant,
  ): string | undefined {
    return this.albums.get(tripId)?.get(getAlbumStem(tripId, mediaId, variant));
  }

  loadIndex(): Promise<void> {
    this.indexLoad ??= this.readIndex().catch(error => {
      // The next call reads again.
      this.indexLoad = null;
      throw error;
    });
    return this.indexLoad;
  }

  async loadAlbum(tripId: string): Promise<void> {
    if (!this.albums.has(tripId)) {
      await this.reloadAlbum(tripId);
    }
  }

  async reloadAlbum(tripId: string): Promise<void> {
    const files = await this.services.fileSystem.listFiles(
      getAlbumDirectory(tripId),
    );
    this.albums.set(
      tripId,
      new Map(files.map(({ path }) => [path.replace(/\.\w+$/, ''), path])),
    );
    this.publishChange();
  }

  async hasAlbum(tripId: string): Promise<boolean> {
    await this.loadAlbum(tripId);
    return Boolean(this.albums.get(tripId)?.size);
  }

  async removeAlbumMedia(tripId: string, mediaIds: string[]): Promise<void> {
    const paths = mediaIds.flatMap(mediaId =>
      MEDIA_VARIANTS.flatMap(
        variant => this.findAlbumFile(tripId, mediaId, variant) ?? [],
      ),
    );
    if (paths.length > 0) {
      await Promise.all(
        paths.map(path => this.services.fileSystem.removePath(path)),
      );
      await this.reloadAlbum(tripId);
    }
  }

  markUsed(path: string): void {
    const byteSize = this.files.get(path);
    if (byteSize !== undefined) {
      this.files.delete(path);
      this.files.set(path, byteSize);
      this.hasUnsavedUsage = true;
    }
  }

  async addFile(path: string, byteSize: number): Promise<void> {
    this.byteSize += byteSize - (this.files.get(path) ?? 0);
    this.files.set(path, byteSize);
    this.markUsed(path);
    await this.evictFiles();
  }

  async applyByteLimit(): Promise<void> {
    const tileByteLimit = Math.round(
      this.settings.getState().cacheByteLimit * TILE_SHARE,
    );
    await Promise.all([
      this.evictFiles(),
      this.services.tileCache.setByteLimit(tileByteLimit),
    ]);
  }

  /** The most recently used file stays, even when it alone exceeds the limit. */
  private async evictFiles(): Promise<void> {
    await this.loadIndex();
    let excessBytes =
      this.byteSize -
      this.settings.getState().cacheByteLimit * (1 - TILE_SHARE);
    const evictedPaths: string[] = [];
    for (const [path, byteSize] of this.files) {
      if (excessBytes <= 0 || evictedPaths.length === this.files.size - 1) {
        break;
      }
      evictedPaths.push(path);
      excessBytes -= byteSize;
    }
    await this.removeFiles(evictedPaths);
  }

  async removeAllFiles(): Promise<void> {
    await this.loadIndex();
    await this.removeFiles([...this.files.keys()]);
  }

  async removeTripFiles(tripId: string): Promise<void> {
    await this.loadIndex();
    this.albums.delete(tripId);
    await this.services.fileSystem.removePath(getAlbumDirectory(tripId));
    const prefix = getCachePrefix(tripId);
    await this.removeFiles(
      [...this.files.keys()].filter(path => path.startsWith(prefix)),
    );
  }

  async saveUsageOrder(): Promise<void> {
    if (this.hasUnsavedUsage) {
      this.hasUnsavedUsage = false;
      const paths = [...this.files.keys()].slice(-MAX_STORED_PATH_COUNT);
      await this.services.storage.setItem(
        USAGE_ORDER_KEY,
        JSON.stringify(paths),
      );
    }
  }

  private async readIndex(): Promise<void> {
    const [files, orderJson] = await Promise.all([
      this.services.fileSystem.listFiles(CACHE_DIRECTORY),
      this.services.storage.getItem(USAGE_ORDER_KEY),
    ]);
    for (const { path, byteSize } of files) {
      this.files.set(path, byteSize);
      this.byteSize += byteSize;
    }
    (JSON.parse(orderJson ?? '[]') as string[]).forEach(path =>
      this.markUsed(path),
    );
    this.hasUnsavedUsage = false;
    this.publishChange();
  }

  private async removeFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      this.byteSize -= this.files.get(path) ?? 0;
      this.files.delete(path);
    }
    // Publishing first would start a new download that the removal then deletes.
    await Promise.all(
      paths.map(path => this.services.fileSystem.removePath(path)),
    );
    this.publishChange();
  }

  private publishChange(): void {
    this.store.setState(({ revision }) => ({
      byteSize: this.byteSize,
      revision: revision + 1,
    }));
  }
}
