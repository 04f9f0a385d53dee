import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import type {
  MapCamera,
  MapPadding,
  MapViewport,
  RouteMapProps,
} from '../../src/platform/components';
import { useRouteLine } from '../../web/map/useRouteLine';
import { CachedTileLayer } from './CachedTileLayer';
import { RouteMapMarker } from './RouteMapMarker';

const DEFAULT_ZOOM = 10;
const MAX_ZOOM = 19;
const CONTAINER_STYLE = { flex: 1, zIndex: 0, background: 'transparent' };

function moveCamera(
  map: L.Map,
  camera: MapCamera,
  padding: MapPadding,
  animate: boolean,
): void {
  if (camera.type === 'bounds') {
    const { south, west, north, east } = camera.bounds;
    map.fitBounds(L.latLngBounds([south, west], [north, east]), {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      maxZoom: camera.maxZoom,
      animate,
    });
    return;
  }
  const zoom = camera.zoom ?? map.getZoom();
  const centerPoint = map
    .project([camera.center.lat, camera.center.lon], zoom)
    .add([
      (padding.right - padding.left) / 2,
      (padding.bottom - padding.top) / 2,
    ]);
  map.setView(map.unproject(centerPoint, zoom), zoom, { animate });
}

function getViewport(map: L.Map): MapViewport {
  const bounds = map.getBounds();
  const westLon = bounds.getSouthWest().wrap().lng;
  return {
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      north: bounds.getNorth(),
      west: westLon,
      east: westLon + bounds.getEast() - bounds.getWest(),
    },
  };
}

/** Leaflet in place of the phone's map. Tests read the route from `data-route`. */
export function RouteMap(props: RouteMapProps) {
  const { tileUrl, route, markers, camera, isInteractive, isOffline } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  const applyCamera = useEffectEvent((target: L.Map, animate: boolean) =>
    moveCamera(target, camera, props.padding, animate),
  );
  const reportViewport = useEffectEvent((target: L.Map) =>
    props.onViewportChange?.(getViewport(target)),
  );
  const reportPress = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onMapPress?.({ lat: latlng.lat, lon: latlng.wrap().lng }),
  );

  useEffect(() => {
    const container = containerRef.current!;
    const createdMap = L.map(container, {
      center: [0, 0],
      zoom: DEFAULT_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      // Leaflet throws when a zoom animation outlives its map.
      zoomAnimation: false,
      fadeAnimation: false,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
      dragging: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: isInteractive,
      keyboard: isInteractive,
    });
    createdMap.on('click', event => reportPress(event));
    createdMap.on('moveend', () => reportViewport(createdMap));

    // A screen below the top of the stack has no size, which frames nothing.
    let hasLayout = false;
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight === 0) {
        return;
      }
      createdMap.invalidateSize();
      if (!hasLayout) {
        hasLayout = true;
        applyCamera(createdMap, false);
        setMap(createdMap);
      }
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      setMap(null);
      createdMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    if (map) {
      applyCamera(map, true);
    }
  }, [map, camera]);

  useEffect(() => {
    if (!map) {
      return;
    }
    const layer = new CachedTileLayer(tileUrl, isOffline).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, tileUrl, isOffline]);

  useRouteLine(map, route);

  return (
    <View style={props.style}>
      <div
        ref={containerRef}
        style={CONTAINER_STYLE}
        data-testid="route-map"
        data-route={JSON.stringify(route)}
      />
      {map &&
        markers.map(marker => (
          <RouteMapMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={props.onMarkerPress}
          />
        ))}
    </View>
  );
}
