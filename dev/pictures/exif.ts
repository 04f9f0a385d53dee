import piexif from 'piexifjs';

import { MS_PER_MINUTE } from '../../src/domain/days';
import type { Position } from '../../src/domain/types';

const OFFSET_TIME_ORIGINAL = 0x9011;

// piexifjs predates EXIF 2.31, which added the offset tags.
Object.assign(piexif.TAGS.Exif, {
  [OFFSET_TIME_ORIGINAL]: { name: 'OffsetTimeOriginal', type: 'Ascii' },
});

export interface ExifOptions {
  /** An ISO 8601 instant. */
  takenAt?: string | null;
  utcOffsetMinutes?: number;
  position?: Position | null;
}

function createTimeTags(takenAt: string, utcOffsetMinutes: number) {
  const localTime = new Date(
    Date.parse(takenAt) + utcOffsetMinutes * MS_PER_MINUTE,
  ).toISOString();
  const offset = new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE)
    .toISOString()
    .slice(11, 16);
  return {
    [piexif.ExifIFD.DateTimeOriginal]:
      `${localTime.slice(0, 10).replaceAll('-', ':')} ${localTime.slice(11, 19)}`,
    [OFFSET_TIME_ORIGINAL]: `${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`,
  };
}

function createGpsTags({ lat, lon }: Position) {
  const { GPSIFD, GPSHelper } = piexif;
  return {
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(lat)),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(lon)),
  };
}

/** Returns `jpeg` with its EXIF block replaced, as a camera would write it. */
export function writeExif(
  jpeg: Buffer,
  { takenAt, utcOffsetMinutes = 0, position }: ExifOptions,
): Buffer {
  const exif = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: 1 },
    Exif: takenAt ? createTimeTags(takenAt, utcOffsetMinutes) : {},
    GPS: position ? createGpsTags(position) : {},
  });
  return Buffer.from(piexif.insert(exif, jpeg.toString('binary')), 'binary');
}
