import { createCipheriv } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaFile } from '../../dev/api/ApiAuthor';
import { writeExif, type ExifOptions } from '../../dev/pictures/exif';
import {
  renderPicture,
  type PictureOptions,
} from '../../dev/pictures/renderPicture';
import { renderVideo, type VideoOptions } from '../../dev/pictures/renderVideo';

let fileCount = 0;

export interface PhotoOptions extends ExifOptions, Partial<PictureOptions> {
  fileName?: string;
  /** Pads the file to this size, with bytes that decoders ignore. */
  byteSize?: number;
}

/** Returns reproducible bytes in which a misplaced chunk changes the checksum. */
function createPadding(byteCount: number): Buffer {
  const key = Buffer.alloc(16);
  return createCipheriv('aes-128-ctr', key, key).update(
    Buffer.alloc(byteCount),
  );
}

/** A JPEG taken in Florence on 9 June 2026 at 11:20, unless `options` differ. */
export async function createPhoto(
  options: PhotoOptions = {},
): Promise<MediaFile> {
  const { fileName = `IMG_${++fileCount}.JPG`, byteSize = 0 } = options;
  const picture = await renderPicture({
    seed: fileName,
    scene: 'hills',
    width: 480,
    height: 640,
    ...options,
  });
  const jpeg = writeExif(picture, {
    takenAt: '2026-06-09T09:20:00Z',
    utcOffsetMinutes: 120,
    position: { lat: 43.773, lon: 11.256 },
    ...options,
  });
  const padding = createPadding(Math.max(0, byteSize - jpeg.length));
  return { fileName, kind: 'photo', bytes: Buffer.concat([jpeg, padding]) };
}

export async function createVideo(
  options: Partial<VideoOptions> = {},
): Promise<MediaFile> {
  const fileName = `VID_${++fileCount}.MP4`;
  const bytes = await renderVideo({
    seed: fileName,
    durationSec: 2,
    takenAt: '2026-06-09T09:25:00Z',
    ...options,
  });
  return { fileName, kind: 'video', bytes };
}

export async function readMediaFile(filePath: string): Promise<MediaFile> {
  return {
    fileName: path.basename(filePath),
    kind: /\.(mov|mp4)$/i.test(filePath) ? 'video' : 'photo',
    bytes: await readFile(filePath),
  };
}
