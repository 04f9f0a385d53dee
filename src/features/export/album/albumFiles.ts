import type { MediaManifestEntry } from '../../../api';
import type { MediaKind } from '../../../domain/types';
import type { FileInfo } from '../../../platform/files';
import { getAlbumPath, getAlbumStem } from '../../../sync';
import { getBestFile, type MediaFile } from '../jobs/mediaFiles';
import type { TripMedia } from '../jobs/tripMedia';

export interface StoredMedia extends FileInfo {
  id: string;
  kind: MediaKind;
}

export function sumByteSizes(files: { byteSize: number }[]): number {
  return files.reduce((total, file) => total + file.byteSize, 0);
}

/**
 * Authors get the renditions too, since a phone may be unable to display a
 * HEIC or HEVC original. The best file is last: it marks a medium as complete.
 */
export function listAlbumFiles(
  tripId: string,
  entry: MediaManifestEntry,
): MediaFile[] {
  const renditions = entry.otherRenditions.map(({ variant, byteSize }) => {
    const extension = variant === 'playback' ? 'mp4' : 'jpg';
    const path = getAlbumPath(tripId, entry.id, variant, extension);
    return { mediaId: entry.id, variant, byteSize, path };
  });
  return [...renditions, getBestFile(tripId, entry)];
}

/** Returns one group of files for each incomplete medium. */
export function listMissingFiles(
  tripId: string,
  entries: MediaManifestEntry[],
  storedFiles: FileInfo[],
): MediaFile[][] {
  const byteSizes = new Map(
    storedFiles.map(({ path, byteSize }) => [path, byteSize]),
  );
  return entries
    .map(entry =>
      listAlbumFiles(tripId, entry).filter(
        ({ path, byteSize }) => byteSizes.get(path) !== byteSize,
      ),
    )
    .filter(files => files.length > 0);
}

/** Finds the best file of each complete medium, without asking the server. */
export function listStoredMedia(
  tripMedia: TripMedia[],
  storedFiles: FileInfo[],
  hasOriginals: boolean,
): StoredMedia[] {
  const filesByStem = new Map(
    storedFiles.map(file => [file.path.replace(/\.\w+$/, ''), file]),
  );
  return tripMedia.flatMap(({ media: { id, kind }, step }) => {
    const rendition = kind === 'video' ? 'playback' : 'preview';
    const variant = hasOriginals ? 'original' : rendition;
    const file = filesByStem.get(getAlbumStem(step.tripId, id, variant));
    return file ? [{ ...file, id, kind }] : [];
  });
}
