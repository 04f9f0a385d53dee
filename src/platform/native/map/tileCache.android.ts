import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { TileCache } from '../../device';

export function createTileCache(): TileCache {
  return {
    setByteLimit: byteLimit =>
      OfflineManager.setMaximumAmbientCacheSize(byteLimit),
    clearTiles: () => OfflineManager.clearAmbientCache(),
  };
}
