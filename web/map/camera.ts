import * as L from 'leaflet';

import { MAX_FOCUS_ZOOM } from '../../src/domain/pins';
import type { Bounds, Position } from '../../src/domain/types';

const WORLD_CENTER: L.LatLngTuple = [10, 10];
const FLIGHT_DURATION_SEC = 0.7;
const PADDING_FRACTION = 0.13;
const ATTRIBUTION_HEIGHT_PX = 20;
const MAX_CLUSTER_ZOOM = 16;
const TILE_SIZE_PX = 256;

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export function toLatLng({ lat, lon }: Position): L.LatLngTuple {
  return [lat, lon];
}

export function getViewport(map: L.Map): Viewport {
  const bounds = map.getBounds();
  return {
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
  };
}

function toLatLngBounds({ south, west, north, east }: Bounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

function getPadding(map: L.Map): L.Point {
  return map.getSize().multiplyBy(PADDING_FRACTION);
}

function getFlightOptions(isAnimated: boolean): L.ZoomPanOptions {
  const { matches } = window.matchMedia('(prefers-reduced-motion: reduce)');
  return { animate: isAnimated && !matches, duration: FLIGHT_DURATION_SEC };
}

/** The first move must not be animated: a new map has no view to fly from. */
export function showRoute(
  map: L.Map,
  bounds: Bounds | null,
  isAnimated = true,
): void {
  if (!bounds) {
    const worldZoom = Math.log2(
      Math.max(map.getSize().x, map.getSize().y) / TILE_SIZE_PX,
    );
    map.setView(WORLD_CENTER, Math.ceil(worldZoom));
    return;
  }
  map.flyToBounds(toLatLngBounds(bounds), {
    paddingTopLeft: getPadding(map),
    paddingBottomRight: getPadding(map).add([0, ATTRIBUTION_HEIGHT_PX]),
    maxZoom: MAX_FOCUS_ZOOM,
    ...getFlightOptions(isAnimated),
  });
}

export function showCluster(map: L.Map, bounds: Bounds): void {
  map.flyToBounds(toLatLngBounds(bounds), {
    padding: getPadding(map).multiplyBy(2),
    maxZoom: MAX_CLUSTER_ZOOM,
    ...getFlightOptions(true),
  });
}

export function showPosition(
  map: L.Map,
  position: Position,
  zoom: number,
  isAnimated: boolean,
): void {
  map.flyTo(toLatLng(position), Math.round(zoom), getFlightOptions(isAnimated));
}
