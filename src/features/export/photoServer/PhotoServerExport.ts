import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { getTripDataKey } from '../../../store';
import {
  ExportError,
  isDeletedMedia,
  toFailure,
  type Failure,
} from '../jobs/failures';
import { estimateRemainingMs, Job, type JobContext } from '../jobs/Job';
import { MediaRecords } from '../jobs/MediaRecords';
import {
  fetchRemoteMedia,
  type RemoteMedia,
  type TripContext,
} from '../jobs/tripMedia';
import type {
  PhotoServerConnection,
  PhotoServerSession,
} from './PhotoServerConnection';
import { resolveAlbum } from './resolveAlbum';
import { sendMedia, type SentMedia } from './sendMedia';

const ALBUM_BATCH_SIZE = 500;

export type MediaResult = SentMedia | { status: 'failed'; failure: Failure };

export interface ExportProgress {
  mediaId: string;
  mediaFraction: number;
  remainingMs: number | null;
}

interface Destination {
  session: PhotoServerSession;
  albumId: string;
  records: MediaRecords<SentMedia>;
}

/** Resolves to a failure of one item, and rethrows one that every item would meet. */
async function classifyItemError(
  error: unknown,
  { immich }: PhotoServerSession,
): Promise<Failure> {
  const failure = toFailure(error);
  if (failure.code === 'unreachable' || failure.code === 'photoServerError') {
    // A proxy can cut one large upload while the server itself is up.
    await immich.pingServer();
    return { code: 'interrupted' };
  }
  const isItemFailure =
    ['rejected', 'unsupportedType', 'tooLarge'].includes(failure.code) ||
    isDeletedMedia(failure);
  if (!isItemFailure) {
    throw error;
  }
  return failure;
}

/** Sends one trip to the photo server, one medium at a time. */
export class PhotoServerExport {
  readonly job = new Job<ExportProgress>();
  /** By media id; a medium without a result has yet to be sent. */
  readonly store = createStore(() => ({
    results: new Map<string, MediaResult>(),
  }));
  private remoteMedia: RemoteMedia[] = [];
  private queue: RemoteMedia[] = [];

  constructor(
    private readonly context: TripContext,
    private readonly connection: PhotoServerConnection,
  ) {
    let config = connection.getConfig();
    connection.store.subscribe(() => {
      // A run must not go on with a key that the user has removed or replaced.
      if (config && !shallow(config, connection.getConfig())) {
        void this.job.stopTask();
        this.store.setState({ results: new Map() });
      }
      config = connection.getConfig();
    });
  }

  /** Shows what earlier runs sent to the server at `url`, also before a restart. */
  async loadResults(url: string, mediaIds: string[]): Promise<void> {
    const records = await this.getRecords(url).readRecords(mediaIds);
    if (!this.job.isRunning) {
      this.store.setState(({ results }) => ({
        results: new Map([...records, ...results]),
      }));
    }
  }

  exportTrip(): Promise<void> {
    return this.job.runTask(async jobContext => {
      const session = await this.connection.openSession(jobContext.signal);
      const { trip, remoteMedia } = await fetchRemoteMedia(this.context);
      const destination = {
        session,
        albumId: await resolveAlbum(
          this.context.services.storage,
          session,
          trip,
        ),
        records: this.getRecords(session.url),
      };
      const results = await this.verifySentMedia(destination, remoteMedia);
      this.store.setState({ results });
      this.remoteMedia = remoteMedia;
      this.queue = remoteMedia.filter(({ media }) => !results.has(media.id));
      await this.sendQueue(destination, jobContext);
    });
  }

  /** Queues the medium again while an export runs, and otherwise resumes it. */
  async retryMedia(mediaId: string): Promise<void> {
    const item = this.remoteMedia.find(({ media }) => media.id === mediaId);
    if (this.job.isRunning && item && !this.queue.includes(item)) {
      this.queue.unshift(item);
      this.setResult(mediaId, null);
    }
    await this.exportTrip();
  }

  /**
   * Adds the assets of earlier runs to the album again. That fills a recreated
   * album, and reveals deleted assets, without transferring a file.
   */
  private async verifySentMedia(
    { session, albumId, records }: Destination,
    remoteMedia: RemoteMedia[],
  ): Promise<Map<string, MediaResult>> {
    const mediaIds = remoteMedia.map(({ media }) => media.id);
    const sentMedia = [...(await records.readRecords(mediaIds))];
    const isRepeat = sentMedia.length === mediaIds.length;
    const candidates = sentMedia.filter(
      ([, { status }]) => status !== 'inTrash',
    );
    const results = new Map<string, MediaResult>();
    while (candidates.length > 0) {
      const batch = candidates.splice(0, ALBUM_BATCH_SIZE);
      const assetIds = new Set(batch.map(([, { assetId }]) => assetId));
      const albumAssetIds = new Set(
        await session.immich.addAssetsToAlbum(albumId, [...assetIds]),
      );
      for (const [mediaId, { assetId, status }] of batch) {
        if (albumAssetIds.has(assetId)) {
          results.set(mediaId, {
            assetId,
            status: isRepeat ? 'alreadyThere' : status,
          });
        }
      }
    }
    return results;
  }

  private async sendQueue(
    destination: Destination,
    { signal, reportProgress }: JobContext<ExportProgress>,
  ): Promise<void> {
    const startedAtMs = Date.now();
    let processedBytes = 0;
    while (this.queue.length > 0 && !signal.aborted) {
      const totalBytes = this.queue.reduce(
        (total, { entry }) => total + entry.byteSize,
        processedBytes,
      );
      const item = this.queue.shift()!;
      const { id: mediaId, byteSize } = item.entry;
      const onProgress = (mediaFraction: number) =>
        reportProgress({
          mediaId,
          mediaFraction,
          remainingMs: estimateRemainingMs(
            startedAtMs,
            processedBytes + mediaFraction * byteSize,
            totalBytes,
          ),
        });
      onProgress(0);
      const result = await this.sendItem(destination, item, signal, onProgress);
      if (!signal.aborted) {
        this.setResult(mediaId, result);
      }
      processedBytes += byteSize;
    }
  }

  private async sendItem(
    { session, albumId, records }: Destination,
    item: RemoteMedia,
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ): Promise<MediaResult> {
    try {
      const sent = await sendMedia(this.context, session, item, {
        signal,
        onProgress,
      });
      const albumAssetIds = await session.immich.addAssetsToAlbum(albumId, [
        sent.assetId,
      ]);
      if (albumAssetIds.length === 0 && sent.status !== 'inTrash') {
        throw new ExportError({ code: 'rejected' });
      }
      await records.writeRecord(item.media.id, sent);
      return sent;
    } catch (error) {
      const failure = await classifyItemError(error, session);
      return { status: 'failed', failure };
    }
  }

  private getRecords(url: string): MediaRecords<SentMedia> {
    return new MediaRecords(
      this.context.services.storage,
      getTripDataKey(this.context.tripId, `photoServerMedia:${url}`),
    );
  }

  private setResult(mediaId: string, result: MediaResult | null): void {
    const results = new Map(this.store.getState().results);
    if (result) {
      results.set(mediaId, result);
    } else {
      results.delete(mediaId);
    }
    this.store.setState({ results });
  }
}
