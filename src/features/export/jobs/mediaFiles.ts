import {
  ApiError,
  buildMediaUrl,
  createResponseError,
  type ApiErrorCode,
  type MediaManifestEntry,
} from '../../../api';
import type { MediaVariant } from '../../../domain/types';
import { TransferError, type FileSystem } from '../../../platform/files';
import { getAlbumPath } from '../../../sync';
import { ExportError } from './failures';
import { requireTripAccess, type TripContext } from './tripMedia';

const DOWNLOAD_TIMEOUT_MS = 30_000;
/** Left free so that new steps and the system can still be written. */
const RESERVED_BYTES = 200_000_000;

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'image/avif': 'avif',
  'image/heic': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** A download has no response body, so its status alone gives the cause. */
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  404: 'not_found',
  410: 'link_revoked',
};

export interface MediaFile {
  mediaId: string;
  variant: MediaVariant;
  byteSize: number;
  path: string;
}

export function getExtension({ kind, mimeType }: MediaManifestEntry): string {
  return (
    EXTENSIONS_BY_MIME_TYPE[mimeType] ?? (kind === 'video' ? 'mp4' : 'jpg')
  );
}

/** An author's original or a follower's largest rendition, at its album path. */
export function getBestFile(
  tripId: string,
  entry: MediaManifestEntry,
): MediaFile {
  const { id: mediaId, variant, byteSize } = entry;
  const path = getAlbumPath(tripId, mediaId, variant, getExtension(entry));
  return { mediaId, variant, byteSize, path };
}

export async function ensureFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const shortfallBytes =
    requiredBytes + RESERVED_BYTES - (await fileSystem.getFreeBytes());
  if (shortfallBytes > 0) {
    throw new ExportError({ code: 'phoneFull', shortfallBytes });
  }
}

export async function downloadMediaFile(
  context: TripContext,
  { mediaId, variant, byteSize, path }: MediaFile,
  options: { signal: AbortSignal; onProgress(receivedBytes: number): void },
): Promise<void> {
  const { fileSystem, fileTransfer } = context.services;
  const { serverUrl, authorization } = requireTripAccess(context);
  const { status } = await fileTransfer
    .downloadFile({
      ...options,
      url: buildMediaUrl(serverUrl, mediaId, variant),
      headers: { Authorization: authorization },
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      path,
    })
    .catch(async (error: unknown) => {
      // The native transfer reports a full disk as a network failure.
      await ensureFreeSpace(fileSystem, byteSize);
      if (error instanceof TransferError) {
        throw new ApiError(error.reason === 'timeout' ? 'timeout' : 'network');
      }
      throw error;
    });
  // A captive portal answers 200 with a page, which has another size.
  if (status !== 200 || (await fileSystem.getByteSize(path)) !== byteSize) {
    await fileSystem.removePath(path);
    const code = ERROR_CODES_BY_STATUS[status];
    throw code ? new ApiError(code) : createResponseError(status, null);
  }
}
