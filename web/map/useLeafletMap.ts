import * as L from 'leaflet';
import { type RefObject, useEffect, useState } from 'react';

import { pageData } from '../data/pageData';

const MAX_ZOOM = 18;
const TILE_TIMEOUT_MS = 4_000;

/** `loading` ends with the first tiles, their failure or a timeout. */
type TileStatus = 'loading' | 'shown' | 'failed';

export function useLeafletMap(containerRef: RefObject<HTMLElement | null>) {
  const [map, setMap] = useState<L.Map | null>(null);
  const [tileStatus, setTileStatus] = useState<TileStatus>('loading');

  useEffect(() => {
    const leafletMap = L.map(containerRef.current!, {
      // Leaflet's own controls take HTML; ours take text.
      attributionControl: false,
      zoomControl: false,
      zoomSnap: 0.25,
      maxZoom: MAX_ZOOM,
    });
    let hasLoadedTile = false;
    const timer = setTimeout(() => setTileStatus('shown'), TILE_TIMEOUT_MS);
    L.tileLayer(pageData.tileUrl, {
      maxZoom: MAX_ZOOM,
      // A flight would otherwise request tiles at every zoom that it passes.
      updateWhenZooming: false,
    })
      .on('tileload', () => {
        hasLoadedTile = true;
      })
      .on('load', () => {
        clearTimeout(timer);
        setTileStatus(hasLoadedTile ? 'shown' : 'failed');
      })
      .addTo(leafletMap);
    setMap(leafletMap);
    return () => {
      clearTimeout(timer);
      leafletMap.remove();
    };
  }, [containerRef]);

  return { map, tileStatus };
}
