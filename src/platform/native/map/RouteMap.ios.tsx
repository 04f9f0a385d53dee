import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  UrlTile,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';

import { normalizeLongitude } from '../../../domain/geometry';
import { computeZoom } from '../../../domain/mercator';
import type { Position } from '../../../domain/types';
import type { RouteMapProps } from '../../components';
import { computeSpan, normalizeBounds, splitAtAntimeridian } from './geometry';
import { MAX_TILE_ZOOM, ROUTE_STROKES } from './mapAppearance';
import { MarkerContent } from './MarkerContent';
import { getTileDirectory } from './tileDirectory';
import { useMapCamera, type CameraMove } from './useMapCamera';

// The library also caches error responses, which only a refresh replaces.
const TILE_MAX_AGE_SEC = 7 * 24 * 60 * 60;

function convertPosition({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function RouteMap({
  tileUrl,
  route,
  markers,
  camera,
  padding,
  isInteractive,
  isOffline,
  onMarkerPress,
  onMapPress,
  onViewportChange,
  style,
}: RouteMapProps) {
  const mapRef = useRef<MapView>(null);
  const { size, handleLayout, handleMapReady } = useMapCamera(
    camera,
    padding,
    moveCamera,
  );
  const tileDirectory = useMemo(() => getTileDirectory(tileUrl), [tileUrl]);
  // MapKit draws nothing for a longitude beyond ±180.
  const lines = useMemo(
    () => splitAtAntimeridian(route).map(line => line.map(convertPosition)),
    [route],
  );

  function moveCamera({ center, zoom, frame, durationMs }: CameraMove) {
    const coordinate = convertPosition(center);
    if (zoom !== undefined) {
      const region = { ...coordinate, ...computeSpan(center, zoom, frame) };
      mapRef.current?.animateToRegion(region, durationMs);
    } else if (durationMs > 0) {
      mapRef.current?.animateCamera({ center: coordinate });
    } else {
      mapRef.current?.setCamera({ center: coordinate });
    }
  }

  // The corners are measured because MapKit's own region depends on the padding.
  async function reportViewport() {
    const map = mapRef.current;
    if (!map || !size || !onViewportChange) {
      return;
    }
    const [northWest, southEast] = await Promise.all([
      map.coordinateForPoint({ x: 0, y: 0 }),
      map.coordinateForPoint({ x: size.width, y: size.height }),
    ]);
    const bounds = normalizeBounds({
      north: northWest.latitude,
      west: northWest.longitude,
      south: southEast.latitude,
      east: southEast.longitude,
    });
    const zoom = computeZoom((bounds.east - bounds.west) / 360, size.width);
    onViewportChange({ bounds, zoom });
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') {
      onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  return (
    <View
      style={style}
      onLayout={handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        mapPadding={padding}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={reportViewport}
        onPress={handlePress}
      >
        <UrlTile
          key={tileUrl}
          urlTemplate={tileUrl}
          shouldReplaceMapContent
          maximumNativeZ={MAX_TILE_ZOOM}
          tileCachePath={tileDirectory}
          tileCacheMaxAge={TILE_MAX_AGE_SEC}
          offlineMode={isOffline}
        />
        {lines.flatMap((coordinates, lineIndex) =>
          ROUTE_STROKES.map(({ id, color, width }) => (
            <Polyline
              key={`${id}-${lineIndex}`}
              coordinates={coordinates}
              strokeColor={color}
              strokeWidth={width}
              lineCap="round"
              lineJoin="round"
            />
          )),
        )}
        {markers.map(marker => (
          <Marker
            key={marker.id}
            coordinate={{
              latitude: marker.position.lat,
              longitude: normalizeLongitude(marker.position.lon),
            }}
            zIndex={marker.zIndex}
            onPress={() => onMarkerPress?.(marker.id)}
          >
            <MarkerContent
              marker={marker}
              onActivate={() => onMarkerPress?.(marker.id)}
            />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}
