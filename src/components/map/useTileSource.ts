import { useMemo } from 'react';

import { useServerInfo } from '../../hooks';
import type { TileSource } from './TileMap';

/** The tile source of the server that holds trip `tripId`. */
export function useTileSource(tripId: string): TileSource | null {
  const server = useServerInfo(tripId);
  return useMemo(
    () =>
      server && { url: server.tileUrl, attribution: server.tileAttribution },
    [server],
  );
}
