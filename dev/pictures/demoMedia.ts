import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import seedrandom from 'seedrandom';

import { renderPicture, type PictureOptions } from './renderPicture';

/** Lists the JPEG files in `DEMO_MEDIA_DIR` by name; none when it is unset. */
export function listDemoPhotoPaths(): string[] {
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
