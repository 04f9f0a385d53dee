import type { Position } from '../../src/domain/types';
import type { SceneName } from '../landscapes/drawLandscape';
import { loadDemoPicture } from '../pictures/demoMedia';
import { writeExif } from '../pictures/exif';
import { getDateDaysAgo } from './dates';

interface LibraryPhoto {
  daysAgo: number;
  scene: SceneName;
  position: Position | null;
}

const TROPEA = { lat: 38.678, lon: 15.898 };
const MARATEA = { lat: 39.994, lon: 15.72 };
const BOLOGNA = { lat: 44.494, lon: 11.343 };

/** Photos from the running demo trip that no step has yet. */
const LIBRARY_PHOTOS: LibraryPhoto[] = [
  { daysAgo: 1, scene: 'coast', position: TROPEA },
  { daysAgo: 1, scene: 'town', position: TROPEA },
  { daysAgo: 1, scene: 'hills', position: MARATEA },
  { daysAgo: 1, scene: 'coast', position: MARATEA },
  { daysAgo: 4, scene: 'city', position: BOLOGNA },
  { daysAgo: 4, scene: 'town', position: BOLOGNA },
  { daysAgo: 6, scene: 'lake', position: null },
  { daysAgo: 6, scene: 'mountains', position: null },
  { daysAgo: 6, scene: 'forest', position: null },
];

export const LIBRARY_FILE_NAMES = LIBRARY_PHOTOS.map(
  (_photo, index) => `IMG_${2041 + index}.JPG`,
);

/** `fileName` must be one of `LIBRARY_FILE_NAMES`. */
export async function createLibraryPhoto(fileName: string): Promise<Buffer> {
  const index = LIBRARY_FILE_NAMES.indexOf(fileName);
  const { daysAgo, scene, position } = LIBRARY_PHOTOS[index]!;
  return writeExif(await loadDemoPicture({ seed: fileName, scene }), {
    takenAt: `${getDateDaysAgo(daysAgo)}T${18 - index}:15:00Z`,
    utcOffsetMinutes: 120,
    position,
  });
}
