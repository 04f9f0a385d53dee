import { type ExpandedTags, load } from 'exifreader';

import { createPosition } from '../positions';
import { orientSize } from './bytes';
import { parseTimestamp } from './timestamps';
import type { Capture, CaptureTime, PixelSize } from './types';
import { readXmpTime } from './xmp';

/** What a JPEG, PNG or WebP container holds. `size` is as stored. */
export interface ImageContainer {
  size: PixelSize;
  exifBlock: Uint8Array | null;
  xmpBlock: Uint8Array | null;
}

/** Exif orientations 5 to 8 include a quarter turn. */
const FIRST_SIDEWAYS_ORIENTATION = 5;
const EXIF_PREFIX_BYTES = 'Exif\0\0'.length;

/** Damaged metadata gives no tags: the picture itself may still be intact. */
export function loadTags(bytes: Uint8Array): ExpandedTags {
  try {
    return load(bytes, {
      expanded: true,
      includeOffsets: true,
      excludeTags: { icc: true, makerNotes: true, thumbnail: true, xmp: true },
    });
  } catch {
    return {};
  }
}

function readGpsTime({ exif }: ExpandedTags): CaptureTime | null {
  const date = exif?.GPSDateStamp?.description;
  const clock = exif?.GPSTimeStamp?.description
    .split(':')
    .map(part => String(Math.floor(Number(part))).padStart(2, '0'))
    .join(':');
  return parseTimestamp(`${date} ${clock}Z`);
}

export function readCapture(
  tags: ExpandedTags,
  xmpBlock: Uint8Array | null,
): Capture {
  const { exif = {}, gps } = tags;
  const position = createPosition(gps?.Latitude, gps?.Longitude);
  // `DateTime` is the last edit, which is the capture only in a camera's own file.
  const isCameraFile = Boolean(exif.Make ?? exif.DateTimeOriginal);
  const captureTime =
    parseTimestamp(
      exif.DateTimeOriginal?.description,
      (exif.OffsetTimeOriginal ?? exif.OffsetTime)?.description,
    ) ??
    parseTimestamp(
      exif.DateTimeDigitized?.description,
      (exif.OffsetTimeDigitized ?? exif.OffsetTime)?.description,
    ) ??
    (xmpBlock && readXmpTime(xmpBlock)) ??
    (position ? readGpsTime(tags) : null) ??
    (isCameraFile
      ? parseTimestamp(exif.DateTime?.description, exif.OffsetTime?.description)
      : null);
  return { position, captureTime };
}

/** Returns the upright size and the capture data of `container`. */
export function applyExif(container: ImageContainer): PixelSize & Capture {
  const { size, exifBlock, xmpBlock } = container;
  if (!exifBlock) {
    return { ...size, ...readCapture({}, xmpBlock) };
  }
  // The TIFF data follows "Exif\0\0" in a JPEG, and in some PNG and WebP files.
  const hasPrefix = exifBlock[0] === 'E'.charCodeAt(0);
  const tags = loadTags(exifBlock.slice(hasPrefix ? EXIF_PREFIX_BYTES : 0));
  const orientation = Number(tags.exif?.Orientation?.value);
  return {
    ...orientSize(size, orientation >= FIRST_SIDEWAYS_ORIENTATION),
    ...readCapture(tags, xmpBlock),
  };
}
