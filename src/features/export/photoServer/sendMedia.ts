import { getLocalTimeMs } from '../../../domain/days';
import { inspectMedia } from '../../../domain/metadata';
import type { ZonedTime } from '../../../domain/types';
import type { FileSystem } from '../../../platform/files';
import {
  downloadMediaFile,
  ensureFreeSpace,
  getBestFile,
  getExtension,
} from '../jobs/mediaFiles';
import type { RemoteMedia, TripContext } from '../jobs/tripMedia';
import type { AssetDetails } from './ImmichClient';
import type { PhotoServerSession } from './PhotoServerConnection';

export interface SentMedia {
  /** `withoutDetails`: uploaded, but its text, place or time could not be set. */
  status: 'done' | 'withoutDetails' | 'alreadyThere' | 'inTrash';
  assetId: string;
}

interface SendOptions {
  signal: AbortSignal;
  /** From 0 to 1, over the download and the upload. */
  onProgress(fraction: number): void;
}

function getMediaTime({ media, step }: RemoteMedia): ZonedTime {
  return {
    takenAt: media.takenAt ?? step.takenAt,
    utcOffsetMinutes: step.utcOffsetMinutes,
  };
}

/** Returns, for example, `2026-06-09T11:20:00+02:00`. */
function formatZonedTime(time: ZonedTime): string {
  const clock = new Date(getLocalTimeMs(time)).toISOString().slice(0, 19);
  const offsetMinutes = Math.abs(time.utcOffsetMinutes);
  const offset = [Math.floor(offsetMinutes / 60), offsetMinutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${clock}${time.utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Holds no user text, so it is safe in a multipart header and on any disk. */
function buildFileName(item: RemoteMedia): string {
  const clock = formatZonedTime(getMediaTime(item)).slice(0, 19);
  const stem = `${clock.replace(/[-:]/g, '')}_${item.entry.id.slice(0, 8)}`;
  return `${stem.replace(/\W/g, '')}.${getExtension(item.entry)}`;
}

/** The step's text, and its place and time where the file has none of its own. */
async function buildAssetDetails(
  fileSystem: FileSystem,
  item: RemoteMedia,
  path: string,
): Promise<AssetDetails> {
  const { position, text } = item.step;
  const inspection = await inspectMedia({
    byteSize: item.entry.byteSize,
    readBytes: (offset, length) => fileSystem.readBytes(path, offset, length),
  });
  const metadata = inspection.ok ? inspection.metadata : null;
  return {
    ...(text.trim() !== '' && { description: text }),
    ...(position &&
      !metadata?.position && {
        latitude: position.lat,
        longitude: position.lon,
      }),
    ...(!metadata?.captureTime && {
      dateTimeOriginal: formatZonedTime(getMediaTime(item)),
    }),
  };
}

async function uploadFile(
  fileSystem: FileSystem,
  { immich, version }: PhotoServerSession,
  item: RemoteMedia,
  path: string,
  onProgress: SendOptions['onProgress'],
): Promise<SentMedia> {
  const { id: mediaId, mimeType, byteSize } = item.entry;
  const sha1 = await fileSystem.computeHash(path, 'sha1');
  // Only a shortcut, which versions 1.137 to 1.140 refuse to a scoped key.
  const existing = await immich.findAssetByChecksum(sha1).catch(() => null);
  if (existing) {
    const status = existing.isTrashed ? 'inTrash' : 'alreadyThere';
    return { status, assetId: existing.id };
  }

  // On iOS, the upload first writes its multipart body to a temporary file.
  await ensureFreeSpace(fileSystem, byteSize);
  const details = await buildAssetDetails(fileSystem, item, path);
  const { id: assetId, isCreated } = await immich.uploadAsset({
    mediaId,
    path,
    fileName: buildFileName(item),
    mimeType,
    takenAt: formatZonedTime(getMediaTime(item)),
    onProgress: sentBytes => onProgress(Math.min(sentBytes / byteSize, 1)),
  });
  if (!isCreated) {
    // An existing asset keeps the edits that its owner made.
    return { status: 'alreadyThere', assetId };
  }
  try {
    if (Object.keys(details).length > 0) {
      await immich.updateAsset(assetId, details, version);
    }
    return { status: 'done', assetId };
  } catch {
    return { status: 'withoutDetails', assetId };
  }
}

/** Uploads the offline album's file, or else a temporary download. */
export async function sendMedia(
  context: TripContext,
  session: PhotoServerSession,
  item: RemoteMedia,
  { signal, onProgress }: SendOptions,
): Promise<SentMedia> {
  const { fileSystem } = context.services;
  const file = getBestFile(context.tripId, item.entry);
  if ((await fileSystem.getByteSize(file.path)) === file.byteSize) {
    return uploadFile(fileSystem, session, item, file.path, onProgress);
  }

  // One directory per trip, so that the next item also removes what a crash left.
  const directory = `photo-server-export/${context.tripId}`;
  const path = `${directory}/media.${getExtension(item.entry)}`;
  try {
    await ensureFreeSpace(fileSystem, file.byteSize);
    await downloadMediaFile(
      context,
      { ...file, path },
      {
        signal,
        onProgress: receivedBytes =>
          onProgress(receivedBytes / file.byteSize / 2),
      },
    );
    return await uploadFile(fileSystem, session, item, path, fraction =>
      onProgress((1 + fraction) / 2),
    );
  } finally {
    await fileSystem.removePath(directory);
  }
}
