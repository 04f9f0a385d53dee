import { v5 as createNameUuid } from 'uuid';

import { resolveDataPath } from '../files/absolutePaths';

export const TILE_ROOT_DIRECTORY = resolveDataPath('map-tiles');

/** react-native-maps names a tile only by z/x/y, so sources need separate directories. */
export function getTileDirectory(tileUrl: string): string {
  return `${TILE_ROOT_DIRECTORY}/${createNameUuid(tileUrl, createNameUuid.URL)}`;
}
