import {
  inspectMedia,
  isPlausibleTime,
  type Capture,
  type MediaInspection,
  type MediaMetadata,
} from '../../../domain/metadata';
import { createPosition } from '../../../domain/positions';
import { resolveCaptureTime } from '../../../domain/timeZones';
import type {
  FileSystem,
  ImportedFile,
  LibraryAsset,
} from '../../../platform/files';
import type { MediaDetails, NewMedia } from '../../../sync';
import { findAssetRejection, type Rejection } from '../rejections';

/** A pick, divided into the items that go on and those that do not. */
export interface ValidatedMedia {
  items: NewMedia[];
  rejections: Rejection[];
}

const NO_CAPTURE: Capture = { position: null, captureTime: null };

function getAssetCapture(asset: LibraryAsset): Capture {
  return {
    position: createPosition(asset.position?.lat, asset.position?.lon),
    captureTime: isPlausibleTime(asset.createdAtMs)
      ? { type: 'instant', instantMs: asset.createdAtMs }
      : null,
  };
}

/** Before its file is read, a library item has only the library's index. */
export function getItemCapture({ source, details }: NewMedia): Capture {
  return (
    details ??
    (source.type === 'library' ? getAssetCapture(source.asset) : NO_CAPTURE)
  );
}

/** `fallback` supplies what the file does not state. */
export function createMediaDetails(
  metadata: MediaMetadata,
  fallback: Capture,
): MediaDetails {
  const position = metadata.position ?? fallback.position;
  const captureTime = metadata.captureTime ?? fallback.captureTime;
  const takenAt =
    captureTime && resolveCaptureTime(captureTime, position).takenAt;
  return { ...metadata, position, captureTime, takenAt };
}

export async function inspectFile(
  fileSystem: FileSystem,
  path: string,
): Promise<MediaInspection> {
  return inspectMedia({
    byteSize: (await fileSystem.getByteSize(path)) ?? 0,
    readBytes: (offset, length) => fileSystem.readBytes(path, offset, length),
  });
}

export function validateAssets(
  assets: readonly LibraryAsset[],
  capacity: number,
): ValidatedMedia {
  const items: NewMedia[] = [];
  const rejections: Rejection[] = [];
  for (const asset of assets) {
    const rejection = findAssetRejection(asset, capacity - items.length);
    if (rejection) {
      rejections.push(rejection);
    } else {
      items.push({ source: { type: 'library', asset } });
    }
  }
  return { items, rejections };
}

/** Reads each file, and removes the app's copy of those it refuses. */
export async function validateFiles(
  fileSystem: FileSystem,
  files: readonly ImportedFile[],
  capacity: number,
): Promise<ValidatedMedia> {
  const items: NewMedia[] = [];
  const rejections: Rejection[] = [];
  for (const file of files) {
    const inspection = await inspectFile(fileSystem, file.path);
    if (inspection.ok && items.length < capacity) {
      const details = createMediaDetails(inspection.metadata, NO_CAPTURE);
      const { kind } = details;
      items.push({ source: { type: 'file', file, kind }, details });
    } else {
      const reason = inspection.ok ? 'tooManyMedia' : inspection.reason;
      rejections.push({ name: file.fileName, reason });
      await fileSystem.removePath(file.path);
    }
  }
  return { items, rejections };
}
