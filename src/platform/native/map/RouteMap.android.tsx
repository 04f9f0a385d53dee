import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  TransformRequestManager,
  type CameraRef,
  type StyleSpecification,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeLongitude } from '../../../domain/geometry';
import { colors } from '../../../theme/tokens';
import type { RouteMapProps } from '../../components';
import { normalizeBounds } from './geometry';
import { MAX_TILE_ZOOM, ROUTE_STROKES } from './mapAppearance';
import { MarkerContent } from './MarkerContent';
import { useMapCamera, type CameraMove } from './useMapCamera';

// MapLibre's world is 512 points wide at zoom 0, and that of `RouteMapProps` is 256.
const ZOOM_OFFSET = 1;

// Tile providers require a User-Agent that identifies the app.
TransformRequestManager.addHeader({ name: 'User-Agent', value: 'Roampost' });

function createMapStyle(tileUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: {
      tiles: {
        type: 'raster',
        tiles: [tileUrl],
        tileSize: 256,
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': colors.mapBackground },
      },
      { id: 'tiles', type: 'raster', source: 'tiles' },
    ],
  };
}

/** Ignores `isOffline`: MapLibre tracks connectivity and falls back to its cache. */
export function RouteMap({
  tileUrl,
  route,
  markers,
  camera,
  padding,
  isInteractive,
  onMarkerPress,
  onMapPress,
  onViewportChange,
  style,
}: RouteMapProps) {
  const cameraRef = useRef<CameraRef>(null);
  const { handleLayout, handleMapReady } = useMapCamera(
    camera,
    padding,
    moveCamera,
  );
  const mapStyle = useMemo(() => createMapStyle(tileUrl), [tileUrl]);
  const line = useMemo(
    () => ({
      type: 'LineString' as const,
      coordinates: route.map(({ lat, lon }) => [lon, lat]),
    }),
    [route],
  );

  function moveCamera({ center, zoom, durationMs }: CameraMove) {
    cameraRef.current?.easeTo({
      center: [center.lon, center.lat],
      zoom: zoom === undefined ? undefined : Math.max(0, zoom - ZOOM_OFFSET),
      padding,
      duration: durationMs,
    });
  }

  function reportViewport({ bounds, zoom }: ViewState) {
    const [west, south, east, north] = bounds;
    onViewportChange?.({
      bounds: normalizeBounds({ west, south, east, north }),
      zoom: zoom + ZOOM_OFFSET,
    });
  }

  return (
    <View
      style={style}
      onLayout={handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
    >
      <Map
        style={StyleSheet.absoluteFill}
        mapStyle={mapStyle}
        // A SurfaceView ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={handleMapReady}
        onRegionDidChange={event => reportViewport(event.nativeEvent)}
        onPress={({ nativeEvent: { lngLat } }) =>
          onMapPress?.({ lat: lngLat[1], lon: normalizeLongitude(lngLat[0]) })
        }
      >
        <Camera ref={cameraRef} maxZoom={MAX_TILE_ZOOM - ZOOM_OFFSET} />
        {route.length > 1 && (
          <GeoJSONSource id="route" data={line}>
            {ROUTE_STROKES.map(({ id, color, width }) => (
              <Layer
                key={id}
                id={id}
                type="line"
                layout={{ 'line-cap': 'round', 'line-join': 'round' }}
                paint={{ 'line-color': color, 'line-width': width }}
              />
            ))}
          </GeoJSONSource>
        )}
        {markers.map(marker => (
          <Marker
            key={marker.id}
            lngLat={[
              normalizeLongitude(marker.position.lon),
              marker.position.lat,
            ]}
            style={{ zIndex: marker.zIndex }}
            onPress={event => {
              // The event would bubble to the map's `onPress`.
              event.stopPropagation();
              onMarkerPress?.(marker.id);
            }}
          >
            <MarkerContent
              marker={marker}
              onActivate={() => onMarkerPress?.(marker.id)}
            />
          </Marker>
        ))}
      </Map>
    </View>
  );
}
