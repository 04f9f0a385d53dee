import { useMemo } from 'react';

import { useNetworkState, useServerInfo } from '../../hooks';
import { TileMap, type TileMapProps, type TileSource } from './TileMap';

export function useTileSource(tripId: string): TileSource | null {
  const server = useServerInfo(tripId);
  return useMemo(
    () =>
      server && { url: server.tileUrl, attribution: server.tileAttribution },
    [server],
  );
}

interface TripMapProps extends Omit<TileMapProps, 'tiles' | 'isOffline'> {
  tripId: string;
}

/** A map on the tile source of the server that holds trip `tripId`. */
export function TripMap({ tripId, ...mapProps }: TripMapProps) {
  const tiles = useTileSource(tripId);
  const { isConnected } = useNetworkState();
  return <TileMap {...mapProps} tiles={tiles} isOffline={!isConnected} />;
}
