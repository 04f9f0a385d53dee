import KDBush from 'kdbush';

import {
  computeBounds,
  computeDistanceKm,
  unwrapLongitude,
  unwrapRoute,
} from './geometry';
import {
  computeZoom,
  convertKmToWorldUnits,
  convertPointsToWorldUnits,
  projectPosition,
  type WorldPoint,
} from './mercator';
import { type Stop, STOP_RADIUS_KM } from './stops';
import type { Bounds, Position, Step } from './types';

/** Screen distances in points. */
export const MIN_PIN_DISTANCE = 40;
const FOCUS_NEIGHBOR_DISTANCE = 120;

const MIN_FOCUS_ZOOM = 3;
export const MAX_FOCUS_ZOOM = 12;

/** One location; it holds every stop that the route makes there. */
export interface Pin extends WorldPoint {
  id: string;
  position: Position;
  firstStep: Step;
  stops: Stop[];
}

export interface PinIndex {
  pins: Pin[];
  tree: KDBush;
}

/** Pins that would overlap, drawn at the position of `pin`. */
export interface PinCluster {
  pin: Pin;
  /** Unwrapped to the viewport's copy of the world. */
  position: Position;
  /** Includes `pin`. */
  members: Pin[];
  isSelected: boolean;
}

function indexPins(pins: Pin[]): PinIndex {
  const tree = new KDBush(pins.length, 16);
  pins.forEach(({ x, y }) => tree.add(x, y));
  return { pins, tree: tree.finish() };
}

function findPinsWithin(index: PinIndex, { x, y }: Pin, radius: number): Pin[] {
  const indexes = index.tree.within(x, y, radius);
  if (x < radius || x > 1 - radius) {
    // The circle crosses the 180th meridian.
    indexes.push(...index.tree.within(x < 0.5 ? x + 1 : x - 1, y, radius));
  }
  return indexes.flatMap(pinIndex => index.pins[pinIndex] ?? []);
}

/** Each of `seeds` in turn claims the unclaimed pins within its radius. */
function groupPins(
  index: PinIndex,
  seeds: readonly Pin[],
  getRadius: (seed: Pin) => number,
): Pick<PinCluster, 'pin' | 'members'>[] {
  const claimedPins = new Set<Pin>();
  const groups = [];
  for (const pin of seeds) {
    if (!claimedPins.has(pin)) {
      const members = findPinsWithin(index, pin, getRadius(pin)).filter(
        member => !claimedPins.has(member),
      );
      members.forEach(member => claimedPins.add(member));
      groups.push({ pin, members });
    }
  }
  return groups;
}

/** A stop within `STOP_RADIUS_KM` of an earlier pin shares that pin. */
export function buildPinIndex(stops: readonly Stop[]): PinIndex {
  const stopIndex = indexPins(
    stops.map(stop => {
      const { id, position } = stop;
      const { x, y } = projectPosition(position);
      return { id, position, x, y, firstStep: stop.steps[0], stops: [stop] };
    }),
  );
  const groups = groupPins(stopIndex, stopIndex.pins, pin =>
    convertKmToWorldUnits(STOP_RADIUS_KM, pin.position.lat),
  );
  return indexPins(
    groups.map(({ pin, members }) =>
      members.length === 1
        ? pin
        : { ...pin, stops: members.flatMap(member => member.stops) },
    ),
  );
}

/**
 * Returns the clusters in `viewport`. The pin of `selectedStop` leads its
 * cluster and is always included, so that it shows while the camera moves to it.
 */
export function clusterPins(
  index: PinIndex,
  viewport: { bounds: Bounds; zoom: number },
  selectedStop?: Stop,
): PinCluster[] {
  const { south, west, north, east } = viewport.bounds;
  const centerLon = (west + east) / 2;
  const visiblePins = index.pins.filter(
    ({ position: { lat, lon } }) =>
      lat >= south &&
      lat <= north &&
      Math.abs(unwrapLongitude(lon, centerLon) - centerLon) <= east - centerLon,
  );
  const selectedPin =
    selectedStop && index.pins.find(pin => pin.stops.includes(selectedStop));
  const seeds = selectedPin ? [selectedPin, ...visiblePins] : visiblePins;
  const radius = convertPointsToWorldUnits(MIN_PIN_DISTANCE, viewport.zoom);
  return groupPins(index, seeds, () => radius).map(({ pin, members }) => ({
    pin,
    position: {
      lat: pin.position.lat,
      lon: unwrapLongitude(pin.position.lon, centerLon),
    },
    members,
    isSelected: pin === selectedPin,
  }));
}

export function computeClusterBounds(cluster: PinCluster): Bounds | null {
  return computeBounds(unwrapRoute(cluster.members.map(pin => pin.position)));
}

/** Returns a zoom that shows `route[index]` together with its nearer neighbour. */
export function computeFocusZoom(
  route: readonly Position[],
  index: number,
): number {
  const position = route[index];
  if (!position || route.length === 1) {
    return MAX_FOCUS_ZOOM;
  }
  const distanceKm = Math.min(
    ...[route[index - 1], route[index + 1]].map(neighbor =>
      neighbor ? computeDistanceKm(position, neighbor) : Infinity,
    ),
  );
  const zoom = computeZoom(
    convertKmToWorldUnits(distanceKm, position.lat),
    FOCUS_NEIGHBOR_DISTANCE,
  );
  return Math.max(MIN_FOCUS_ZOOM, Math.min(MAX_FOCUS_ZOOM, zoom));
}
