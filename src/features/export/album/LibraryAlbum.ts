import { createStore } from 'zustand/vanilla';

import type { Services } from '../../../platform/services';
import { getTripDataKey } from '../../../store';
import { ExportError } from '../jobs/failures';
import { Job, type BatchProgress, type JobContext } from '../jobs/Job';
import { ensureFreeSpace } from '../jobs/mediaFiles';
import { MediaRecords } from '../jobs/MediaRecords';
import { sumByteSizes, type StoredMedia } from './albumFiles';

/** Copies an offline album into the phone's photo library, each medium once. */
export class LibraryAlbum {
  readonly job = new Job<BatchProgress>();
  readonly store = createStore(() => ({ unsavedCount: null as number | null }));
  private readonly savedRecords: MediaRecords<true>;

  constructor(
    private readonly services: Services,
    tripId: string,
  ) {
    this.savedRecords = new MediaRecords(
      services.storage,
      getTripDataKey(tripId, 'libraryAlbumMedia'),
    );
  }

  async loadUnsavedMedia(storedMedia: StoredMedia[]): Promise<StoredMedia[]> {
    const records = await this.savedRecords.readRecords(
      storedMedia.map(({ id }) => id),
    );
    const unsavedMedia = storedMedia.filter(({ id }) => !records.has(id));
    this.store.setState({ unsavedCount: unsavedMedia.length });
    return unsavedMedia;
  }

  saveAlbum(storedMedia: StoredMedia[], albumName: string): Promise<void> {
    return this.job.runTask(jobContext =>
      this.saveUnsavedMedia(storedMedia, albumName, jobContext).finally(() =>
        this.loadUnsavedMedia(storedMedia),
      ),
    );
  }

  /** The library reports no deletion, so only the user knows when this is needed. */
  async saveAlbumAgain(
    storedMedia: StoredMedia[],
    albumName: string,
  ): Promise<void> {
    await this.savedRecords.removeRecords(storedMedia.map(({ id }) => id));
    await this.saveAlbum(storedMedia, albumName);
  }

  private async saveUnsavedMedia(
    storedMedia: StoredMedia[],
    albumName: string,
    { signal, reportProgress }: JobContext<BatchProgress>,
  ): Promise<void> {
    const { fileSystem, photoLibrary } = this.services;
    const unsavedMedia = await this.loadUnsavedMedia(storedMedia);
    const totalCount = unsavedMedia.length;
    await ensureFreeSpace(fileSystem, sumByteSizes(unsavedMedia));

    let refusedCount = 0;
    for (const [index, media] of unsavedMedia.entries()) {
      if (signal.aborted) {
        return;
      }
      reportProgress({
        doneCount: index,
        totalCount,
        fraction: index / totalCount,
        remainingMs: null,
      });
      try {
        await photoLibrary.saveToAlbum(media.path, media.kind, albumName);
      } catch {
        await ensureFreeSpace(fileSystem, media.byteSize);
        refusedCount += 1;
        continue;
      }
      await this.savedRecords.writeRecord(media.id, true);
    }
    if (refusedCount > 0) {
      throw new ExportError({ code: 'libraryRefused', count: refusedCount });
    }
  }
}
