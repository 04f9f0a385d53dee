import {
  EARTH_RADIUS_KM,
  normalizeLongitude,
  RADIANS_PER_DEGREE,
} from './geometry';
import type { Position } from './types';

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511;

/** Web Mercator coordinates; the world spans [0, 1] on both axes. */
export interface WorldPoint {
  x: number;
  y: number;
}

function getClampedLatRadians(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return clampedLat * RADIANS_PER_DEGREE;
}

export function projectPosition({ lat, lon }: Position): WorldPoint {
  return {
    x: normalizeLongitude(lon) / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(getClampedLatRadians(lat))) / (2 * Math.PI),
  };
}

export function convertKmToWorldUnits(distanceKm: number, lat: number): number {
  const parallelKm =
    2 * Math.PI * EARTH_RADIUS_KM * Math.cos(getClampedLatRadians(lat));
  return distanceKm / parallelKm;
}

export function convertPointsToWorldUnits(
  points: number,
  zoom: number,
): number {
  return points / (TILE_SIZE * 2 ** zoom);
}

/** Returns the zoom at which `worldUnits` measure `points` on screen. */
export function computeZoom(worldUnits: number, points: number): number {
  return Math.log2(points / (TILE_SIZE * worldUnits));
}
