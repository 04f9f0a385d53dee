import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import seedrandom from 'seedrandom';

import { computeDistanceKm } from '../../src/domain/geometry';
import type { Position } from '../../src/domain/types';
import { renderPicture, type PictureOptions } from './renderPicture';

/** Lists the JPEG files in `DEMO_MEDIA_DIR` by name; none when it is unset. */
function listDemoPhotoPaths(): string[] {
  const directory = process.env.DEMO_MEDIA_DIR;
  if (!directory) {
    return [];
  }
  return readdirSync(directory)
    .filter(fileName => /\.jpe?g$/i.test(fileName))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

/** Returns a photo from `DEMO_MEDIA_DIR`, or a drawn landscape without it. */
export function loadDemoPicture(options: PictureOptions): Promise<Buffer> {
  const photoPaths = listDemoPhotoPaths();
  const photoPath =
    photoPaths[Math.floor(seedrandom(options.seed)() * photoPaths.length)];
  return photoPath ? readFile(photoPath) : renderPicture(options);
}

/**
 * Returns the photo at `index` by distance from `position`, or null unless
 * `DEMO_MEDIA_DIR` has a photos.json that lists `{file, lat, lon}`.
 */
export async function loadNearbyPhoto(
  position: Position,
  index: number,
): Promise<Buffer | null> {
  const directory = process.env.DEMO_MEDIA_DIR;
  if (!directory || !existsSync(path.join(directory, 'photos.json'))) {
    return null;
  }
  const photos: (Position & { file: string })[] = JSON.parse(
    await readFile(path.join(directory, 'photos.json'), 'utf8'),
  );
  photos.sort(
    (left, right) =>
      computeDistanceKm(position, left) - computeDistanceKm(position, right),
  );
  return readFile(path.join(directory, photos[index % photos.length]!.file));
}
