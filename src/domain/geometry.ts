import type { Bounds, Position } from './types';

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function computeRouteDistanceKm(route: readonly Position[]): number {
  let distanceKm = 0;
  let previous: Position | undefined;
  for (const position of route) {
    distanceKm += previous ? computeDistanceKm(previous, position) : 0;
    previous = position;
  }
  return distanceKm;
}

/** Shifts `lon` by whole turns to within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns the equivalent longitude in [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return unwrapLongitude(lon, 0);
}

/** Returns null for an empty route. `route` must be unwrapped. */
export function computeBounds(route: readonly Position[]): Bounds | null {
  if (route.length === 0) {
    return null;
  }
  const bounds = { south: 90, west: Infinity, north: -90, east: -Infinity };
  for (const { lat, lon } of route) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return { ...bounds, east: Math.min(bounds.east, bounds.west + 360) };
}

/**
 * Shifts longitudes by whole turns so that every leg takes the short way and
 * the westernmost position lies in [-180, 180).
 */
export function unwrapRoute(positions: readonly Position[]): Position[] {
  let previousLon = 0;
  let westLon = Infinity;
  const route = positions.map(({ lat, lon }) => {
    previousLon = unwrapLongitude(lon, previousLon);
    westLon = Math.min(westLon, previousLon);
    return { lat, lon: previousLon };
  });
  if (westLon >= -180) {
    return route;
  }
  const shift = -360 * Math.round(westLon / 360);
  return route.map(({ lat, lon }) => ({ lat, lon: lon + shift }));
}
