import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../src/platform/components';

/** Leaflet adds a marker's y coordinate to its z-index. */
const Z_INDEX_STEP = 10_000;

interface RouteMapMarkerProps {
  map: L.Map;
  marker: MapMarker;
  onPress?(markerId: string): void;
}

export function RouteMapMarker({ map, marker, onPress }: RouteMapMarkerProps) {
  const { size, zIndex } = marker;
  const { lat, lon } = marker.position;
  const [element] = useState(() => document.createElement('div'));
  const reportPress = useEffectEvent(() => onPress?.(marker.id));

  useEffect(() => {
    // Leaflet repeats the tiles around the world, but not the markers.
    const worldOffset = Math.round((map.getCenter().lng - lon) / 360) * 360;
    const layer = L.marker([lat, lon + worldOffset], {
      icon: L.divIcon({ html: element, className: '', iconSize: [size, size] }),
      zIndexOffset: zIndex * Z_INDEX_STEP,
      keyboard: false,
    })
      .on('click', () => reportPress())
      .addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lon, size, zIndex]);

  return createPortal(
    <div
      role="button"
      aria-label={marker.accessibilityLabel}
      data-testid="map-marker"
      data-lat={lat}
      data-lon={lon}
    >
      {marker.content}
    </div>,
    element,
  );
}
