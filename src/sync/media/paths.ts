import type { MediaVariant } from '../../domain/types';
import { getMediaKind, PENDING_MEDIA_DIRECTORY } from '../outbox/items';
import type { MediaSource } from '../types';

export const CACHE_DIRECTORY = 'media-cache';

const VIDEO_EXTENSION_PATTERN = /\.(?:mp4|mov|m4v)$/i;
const PHOTO_EXTENSION_PATTERN = /\.(?:jpe?g|hei[cf]|png|webp|avif)$/i;

export function isVideoPath(path: string): boolean {
  return VIDEO_EXTENSION_PATTERN.test(path);
}

/** iOS displays and plays a local file only when its name has an extension. */
export function getPendingPath(mediaId: string, source: MediaSource): string {
  const { fileName } = source.type === 'library' ? source.asset : source.file;
  const isVideo = getMediaKind({ source, details: null }) === 'video';
  const pattern = isVideo ? VIDEO_EXTENSION_PATTERN : PHOTO_EXTENSION_PATTERN;
  const extension =
    pattern.exec(fileName ?? '')?.[0] ?? (isVideo ? '.mp4' : '.jpg');
  return `${PENDING_MEDIA_DIRECTORY}/${mediaId}${extension.toLowerCase()}`;
}

/** `mediaId` comes from a server, so it must not be able to name a directory. */
function getFileStem(mediaId: string, variant: MediaVariant): string {
  return `${mediaId.replace(/[^\w-]/g, '')}_${variant}`;
}

export function getCachePath(
  tripId: string,
  mediaId: string,
  variant: MediaVariant,
): string {
  return `${getCachePrefix(tripId)}${getFileStem(mediaId, variant)}.jpg`;
}

export function getCachePrefix(tripId: string): string {
  return `${CACHE_DIRECTORY}/${tripId}_`;
}

export function getAlbumDirectory(tripId: string): string {
  return `albums/${tripId}`;
}

export function getAlbumStem(
  tripId: string,
  mediaId: string,
  variant: MediaVariant,
): string {
  return `${getAlbumDirectory(tripId)}/${getFileStem(mediaId, variant)}`;
}

/** `extension` has no leading dot. */
export function getAlbumPath(
  tripId: string,
  mediaId: string,
  variant: MediaVariant,
  extension: string,
): string {
  return `${getAlbumStem(tripId, mediaId, variant)}.${extension}`;
}
