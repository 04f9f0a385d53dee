import { buildMediaUrl } from '../../api';
import type { ImageVariant } from '../../domain/types';
import type { VideoSource } from '../../platform/components';
import type { SyncContext } from '../context';
import { filterItems, getMediaKind, type UploadItem } from '../outbox/items';
import { Memo } from '../util/Memo';
import { runInBackground } from '../util/tasks';
import { DownloadQueue } from './DownloadQueue';
import { getCachePath, isVideoPath } from './paths';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const VARIANTS_BY_SIZE: ImageVariant[] = ['preview', 'thumbnail', 'icon'];

function hasLocalFile(upload: UploadItem): boolean {
  return upload.source.type === 'file' || upload.byteSize !== null;
}

/** Finds the file to show for a medium, and downloads it when the phone has none. */
export class MediaLoader {
  private readonly downloads = new DownloadQueue();
  private readonly memo = new Memo();

  constructor(private readonly context: SyncContext) {}

  getImageUri(
    tripId: string,
    mediaId: string,
    variant: ImageVariant,
  ): string | null {
    const upload = this.findUpload(mediaId);
    if (upload && hasLocalFile(upload) && getMediaKind(upload) === 'photo') {
      return this.toUri(upload.path);
    }
    if (upload?.source.type === 'library') {
      return upload.source.asset.thumbnailUri;
    }
    return this.toUri(
      this.findImageFile(tripId, mediaId, variant) ??
        this.findAlbumImage(tripId, mediaId),
    );
  }

  /** Any other size of the image, for when the requested one cannot be downloaded. */
  getFallbackUri(tripId: string, mediaId: string): string | null {
    const paths = VARIANTS_BY_SIZE.map(variant =>
      this.findImageFile(tripId, mediaId, variant),
    );
    return this.toUri(paths.find(path => path !== undefined));
  }

  getVideoSource(tripId: string, mediaId: string): VideoSource | null {
    const { accounts, device, mediaCache } = this.context;
    const upload = this.findUpload(mediaId);
    const localUri = this.toUri(
      upload && hasLocalFile(upload)
        ? upload.path
        : (mediaCache.findAlbumFile(tripId, mediaId, 'playback') ??
            mediaCache.findAlbumFile(tripId, mediaId, 'original')),
    );
    const account =
      !upload &&
      device.getState().network.isConnected &&
      accounts.getTripAccount(tripId);
    return this.memo.getValue(mediaId, [localUri ?? account], () => {
      if (localUri) {
        return { uri: localUri };
      }
      return account
        ? {
            uri: buildMediaUrl(account.serverUrl, mediaId, 'playback'),
            headers: { Authorization: account.authorization },
          }
        : null;
    });
  }

  /** Resolves to whether `getImageUri` now has a result. */
  async loadImage(
    tripId: string,
    mediaId: string,
    variant: ImageVariant,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const { mediaCache } = this.context;
    const path = getCachePath(tripId, mediaId, variant);
    await Promise.all([mediaCache.loadIndex(), mediaCache.loadAlbum(tripId)]);
    if (this.getImageUri(tripId, mediaId, variant)) {
      mediaCache.markUsed(path);
      return true;
    }
    return this.downloads.enqueue(
      path,
      () => this.downloadImage(tripId, mediaId, variant),
      signal,
    );
  }

  prefetchMedia(tripId: string, mediaId: string, variant: ImageVariant): void {
    runInBackground(this.loadImage(tripId, mediaId, variant));
  }

  reloadAlbum(tripId: string): Promise<void> {
    return this.context.mediaCache.reloadAlbum(tripId);
  }

  async clearCache(): Promise<void> {
    await Promise.all([
      this.context.mediaCache.removeAllFiles(),
      this.context.services.tileCache.clearTiles(),
    ]);
  }

  private async downloadImage(
    tripId: string,
    mediaId: string,
    variant: ImageVariant,
  ): Promise<boolean> {
    const { accounts, device, mediaCache, services } = this.context;
    const account = accounts.getTripAccount(tripId);
    if (
      !account ||
      !device.getState().network.isConnected ||
      this.lacksRenditions(tripId, mediaId)
    ) {
      return false;
    }
    const path = getCachePath(tripId, mediaId, variant);
    const { status, headers } = await services.fileTransfer.downloadFile({
      url: buildMediaUrl(account.serverUrl, mediaId, variant),
      headers: { Authorization: account.authorization },
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      path,
    });
    // A captive portal answers 200 with a page.
    const isPage = headers['content-type']?.startsWith('image/') === false;
    if (status !== 200 || isPage || !accounts.getIdentity(account.id)) {
      await services.fileSystem.removePath(path);
      return false;
    }
    await mediaCache.addFile(
      path,
      (await services.fileSystem.getByteSize(path)) ?? 0,
    );
    return true;
  }

  private lacksRenditions(tripId: string, mediaId: string): boolean {
    const steps = this.context.tripCache.getContent(tripId)?.steps;
    const unfinishedIds = this.memo.getValue(
      `unfinished/${tripId}`,
      [steps],
      () =>
        [...(steps?.values() ?? [])]
          .flatMap(step => step.media)
          .filter(media => media.processingState !== 'ready')
          .map(media => media.id),
    );
    return (
      unfinishedIds.includes(mediaId) || this.findUpload(mediaId) !== undefined
    );
  }

  private findImageFile(
    tripId: string,
    mediaId: string,
    variant: ImageVariant,
  ): string | undefined {
    const { mediaCache } = this.context;
    const cachePath = getCachePath(tripId, mediaId, variant);
    return (
      mediaCache.findAlbumFile(tripId, mediaId, variant) ??
      (mediaCache.hasFile(cachePath) ? cachePath : undefined)
    );
  }

  private findAlbumImage(tripId: string, mediaId: string): string | undefined {
    const { mediaCache } = this.context;
    const path =
      mediaCache.findAlbumFile(tripId, mediaId, 'preview') ??
      mediaCache.findAlbumFile(tripId, mediaId, 'original');
    return path && !isVideoPath(path) ? path : undefined;
  }

  private findUpload(mediaId: string): UploadItem | undefined {
    const items = this.context.outbox.getItems();
    const uploads = this.memo.getValue(
      'uploads',
      [items],
      () =>
        new Map(
          filterItems(items, 'uploadMedia').map(item => [item.recordId, item]),
        ),
    );
    return uploads.get(mediaId);
  }

  private toUri(path: string | undefined): string | null {
    return path ? this.context.services.fileSystem.getUri(path) : null;
  }
}
