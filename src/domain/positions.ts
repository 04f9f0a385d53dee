import { normalizeLongitude, RADIANS_PER_DEGREE } from './geometry';
import type { Position } from './types';

/** About 5.5 km of latitude. */
const APPROXIMATE_CELL_DEGREES = 0.05;

/** Returns null for missing, out-of-range or 0/0 coordinates, which mean no fix. */
export function createPosition(lat = NaN, lon = NaN): Position | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

export function isSamePosition(
  first: Position | null,
  second: Position | null,
): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

function roundToMultiple(degrees: number, cellDegrees: number): number {
  return Number((Math.round(degrees / cellDegrees) * cellDegrees).toFixed(4));
}

/** Snaps to a grid whose cells are about 5 km wide at every latitude. */
export function approximatePosition(position: Position): Position {
  const lat = roundToMultiple(position.lat, APPROXIMATE_CELL_DEGREES);
  const cellsPerHemisphere = Math.ceil(
    (180 * Math.cos(lat * RADIANS_PER_DEGREE)) / APPROXIMATE_CELL_DEGREES,
  );
  const lon = roundToMultiple(position.lon, 180 / cellsPerHemisphere);
  return { lat, lon: normalizeLongitude(lon) };
}

export function isApproximatePosition(position: Position): boolean {
  return isSamePosition(position, approximatePosition(position));
}
