import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_SEC,
} from '../limits';
import type { MediaKind } from '../types';
import { detectFormat, getMediaKind, SIGNATURE_BYTES } from './detectFormat';
import { applyExif } from './exif';
import { readHeif } from './heif';
import { readJpeg } from './jpeg';
import { readMovie } from './movie';
import { readPng } from './png';
import {
  type ByteSource,
  type MediaFormat,
  MediaFormatError,
  type MediaInspection,
  type MediaMetadata,
  type RejectionReason,
} from './types';
import { readWebp } from './webp';

/** What is known of a medium; an unknown measure passes its limit. */
interface MediaMeasures {
  kind: MediaKind;
  byteSize: number | null;
  durationSec?: number | null;
  width?: number;
  height?: number;
}

export function findExceededLimit(
  measures: MediaMeasures,
): RejectionReason | null {
  const { kind, byteSize, durationSec, width = 0, height = 0 } = measures;
  if (kind === 'photo') {
    if ((byteSize ?? 0) > MAX_PHOTO_BYTES) {
      return 'photoTooLarge';
    }
    return width * height > MAX_PHOTO_PIXELS ? 'tooManyPixels' : null;
  }
  // A clip that the phone shows as 3:00 is a few frames longer than 180 s.
  if (Math.round(durationSec ?? 0) > MAX_VIDEO_DURATION_SEC) {
    return 'videoTooLong';
  }
  return (byteSize ?? 0) > MAX_VIDEO_BYTES ? 'videoTooLarge' : null;
}

async function readMetadata(
  source: ByteSource,
  format: MediaFormat,
): Promise<MediaMetadata> {
  const photo = { kind: 'photo', durationSec: null } as const;
  switch (format) {
    case 'jpeg':
      return { ...photo, ...applyExif(await readJpeg(source)) };
    case 'png':
      return { ...photo, ...applyExif(await readPng(source)) };
    case 'webp':
      return { ...photo, ...applyExif(await readWebp(source)) };
    case 'heic':
    case 'avif':
      return { ...photo, ...(await readHeif(source)) };
    case 'mp4':
    case 'mov':
      return { kind: 'video', ...(await readMovie(source)) };
  }
}

/** Identifies, measures and checks a file. Rejects only when a read fails. */
export async function inspectMedia(
  source: ByteSource,
): Promise<MediaInspection> {
  const { byteSize } = source;
  if (byteSize === 0) {
    return { ok: false, reason: 'corruptFile' };
  }
  const format = detectFormat(await source.readBytes(0, SIGNATURE_BYTES));
  if (!format) {
    return { ok: false, reason: 'unsupportedType' };
  }
  const sizeLimit = findExceededLimit({ kind: getMediaKind(format), byteSize });
  if (sizeLimit) {
    return { ok: false, reason: sizeLimit };
  }
  try {
    const metadata = await readMetadata(source, format);
    const reason =
      metadata.width > 0 && metadata.height > 0
        ? findExceededLimit({ ...metadata, byteSize })
        : 'corruptFile';
    return reason ? { ok: false, reason } : { ok: true, format, metadata };
  } catch (error) {
    if (error instanceof MediaFormatError) {
      return { ok: false, reason: error.reason };
    }
    throw error;
  }
}
