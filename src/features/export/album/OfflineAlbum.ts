import { createStore } from 'zustand/vanilla';

import type { FileInfo } from '../../../platform/files';
import { getAlbumDirectory } from '../../../sync';
import { isDeletedMedia, toFailure } from '../jobs/failures';
import {
  estimateRemainingMs,
  Job,
  type BatchProgress,
  type JobContext,
} from '../jobs/Job';
import {
  downloadMediaFile,
  ensureFreeSpace,
  type MediaFile,
} from '../jobs/mediaFiles';
import { fetchRemoteMedia, type TripContext } from '../jobs/tripMedia';
import { listAlbumFiles, listMissingFiles, sumByteSizes } from './albumFiles';

const WORKER_COUNT = 3;

/** Starts no further item after a failure, and rejects once all have ended. */
async function processConcurrently<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const queue = [...items];
  const errors: unknown[] = [];
  async function runWorker() {
    while (queue.length > 0 && errors.length === 0) {
      await processItem(queue.shift()!).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** The files on disk are the only state, so a download resumes after a restart. */
export class OfflineAlbum {
  readonly job = new Job<BatchProgress>();
  /** `files` is null until the directory has been read. */
  readonly store = createStore<{ files: FileInfo[] | null }>(() => ({
    files: null,
  }));

  constructor(private readonly context: TripContext) {}

  async loadFiles(): Promise<FileInfo[]> {
    const { services, tripId } = this.context;
    const files = await services.fileSystem.listFiles(
      getAlbumDirectory(tripId),
    );
    this.store.setState({ files });
    return files;
  }

  downloadAlbum(): Promise<void> {
    const { client, tripId } = this.context;
    return this.job.runTask(async jobContext => {
      try {
        await this.downloadMissingFiles(jobContext);
      } finally {
        // A transfer can end after a sign-out has removed the trip's files.
        const isRemoved =
          client.trips.getTripState(tripId).status === 'missing';
        await (isRemoved ? this.removeFiles() : this.publishFiles());
      }
    });
  }

  async removeAlbum(): Promise<void> {
    await this.job.stopTask();
    await this.removeFiles();
  }

  private async removeFiles(): Promise<void> {
    const { services, tripId } = this.context;
    await services.fileSystem.removePath(getAlbumDirectory(tripId));
    await this.publishFiles();
  }

  private async publishFiles(): Promise<void> {
    await this.context.client.media.reloadAlbum(this.context.tripId);
    await this.loadFiles();
  }

  private async downloadMissingFiles({
    signal,
    reportProgress,
  }: JobContext<BatchProgress>): Promise<void> {
    const { services, tripId } = this.context;
    const { remoteMedia } = await fetchRemoteMedia(this.context);
    const entries = remoteMedia.map(({ entry }) => entry);
    const fileGroups = listMissingFiles(
      tripId,
      entries,
      await this.loadFiles(),
    );
    const missingBytes = sumByteSizes(fileGroups.flat());
    const totalBytes = sumByteSizes(
      entries.flatMap(entry => listAlbumFiles(tripId, entry)),
    );
    await ensureFreeSpace(services.fileSystem, missingBytes);

    const startedAtMs = Date.now();
    let doneCount = entries.length - fileGroups.length;
    let receivedBytes = 0;
    const publishProgress = () =>
      reportProgress({
        doneCount,
        totalCount: entries.length,
        fraction: 1 - (missingBytes - receivedBytes) / (totalBytes || 1),
        remainingMs: estimateRemainingMs(
          startedAtMs,
          receivedBytes,
          missingBytes,
        ),
      });

    const downloadFile = async (file: MediaFile) => {
      let countedBytes = 0;
      const onProgress = (fileBytes: number) => {
        receivedBytes += fileBytes - countedBytes;
        countedBytes = fileBytes;
        publishProgress();
      };
      await downloadMediaFile(this.context, file, { signal, onProgress });
      onProgress(file.byteSize);
    };

    publishProgress();
    await processConcurrently(fileGroups, async files => {
      try {
        for (const file of files) {
          if (signal.aborted) {
            return;
          }
          await downloadFile(file);
        }
      } catch (error) {
        if (!isDeletedMedia(toFailure(error))) {
          throw error;
        }
      }
      doneCount += 1;
      publishProgress();
    });
  }
}
