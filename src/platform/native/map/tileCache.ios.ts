import type { ReadDirResItemT } from '@dr.pogodin/react-native-fs';

import type { TileCache } from '../../device';
import { lifecycle } from '../device';
import { listEntries, removeIfPresent } from '../files/absolutePaths';
import { createSerialQueue } from '../files/createSerialQueue';
import { TILE_ROOT_DIRECTORY } from './tileDirectory';

async function listTiles(directory: string): Promise<ReadDirResItemT[]> {
  const tiles: ReadDirResItemT[] = [];
  for (const entry of await listEntries(directory)) {
    for (const tile of entry.isFile() ? [entry] : await listTiles(entry.path)) {
      tiles.push(tile);
    }
  }
  return tiles;
}

async function evictOldestTiles(byteLimit: number): Promise<void> {
  const tiles = await listTiles(TILE_ROOT_DIRECTORY);
  tiles.sort((first, second) => Number(second.mtime) - Number(first.mtime));
  let totalBytes = 0;
  for (const { path, size } of tiles) {
    totalBytes += size;
    if (totalBytes > byteLimit) {
      await removeIfPresent(path);
    }
  }
}

/** react-native-maps never evicts, so the limit is applied when set and on backgrounding. */
export function createTileCache(): TileCache {
  const enqueueTask = createSerialQueue();
  let currentByteLimit = Infinity;
  const applyLimit = () =>
    enqueueTask(() => evictOldestTiles(currentByteLimit));

  lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      applyLimit();
    }
  });

  return {
    setByteLimit(byteLimit) {
      currentByteLimit = byteLimit;
      return applyLimit();
    },
    clearTiles: () => enqueueTask(() => removeIfPresent(TILE_ROOT_DIRECTORY)),
  };
}
