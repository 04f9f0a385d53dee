import {
  normalizeLongitude,
  RADIANS_PER_DEGREE,
} from '../../../domain/geometry';
import {
  computeZoom,
  convertPointsToWorldUnits,
  projectPosition,
} from '../../../domain/mercator';
import type { Bounds, Position } from '../../../domain/types';
import type { MapCamera, MapPadding } from '../../components';

export interface Size {
  width: number;
  height: number;
}

export interface CameraTarget {
  center: Position;
  /** Undefined keeps the current zoom. */
  zoom?: number;
}

function projectLatitude(lat: number): number {
  return projectPosition({ lat, lon: 0 }).y;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(2 * Math.PI * (0.5 - y))) / RADIANS_PER_DEGREE;
}

export function subtractPadding(size: Size, padding: MapPadding): Size {
  return {
    width: Math.max(1, size.width - padding.left - padding.right),
    height: Math.max(1, size.height - padding.top - padding.bottom),
  };
}

export function computeCameraTarget(
  camera: MapCamera,
  frame: Size,
): CameraTarget {
  if (camera.type === 'center') {
    const { lat, lon } = camera.center;
    return { center: { lat, lon: normalizeLongitude(lon) }, zoom: camera.zoom };
  }
  const { west, east, north, south } = camera.bounds;
  const northY = projectLatitude(north);
  const southY = projectLatitude(south);
  return {
    center: {
      lat: unprojectLatitude((northY + southY) / 2),
      lon: normalizeLongitude((west + east) / 2),
    },
    zoom: Math.min(
      camera.maxZoom,
      computeZoom((east - west) / 360, frame.width),
      computeZoom(southY - northY, frame.height),
    ),
  };
}

/** Returns the degrees that `frame` covers around `center` at `zoom`. */
export function computeSpan(center: Position, zoom: number, frame: Size) {
  const centerY = projectLatitude(center.lat);
  const halfHeight = convertPointsToWorldUnits(frame.height / 2, zoom);
  const width = convertPointsToWorldUnits(frame.width, zoom);
  return {
    latitudeDelta:
      unprojectLatitude(centerY - halfHeight) -
      unprojectLatitude(centerY + halfHeight),
    longitudeDelta: 360 * Math.min(1, width),
  };
}

/** Normalizes `west` and moves `east` to the east of it, past 180 if necessary. */
export function normalizeBounds({ west, east, ...latitudes }: Bounds): Bounds {
  const span = east > west ? east - west : east - west + 360;
  const normalizedWest = normalizeLongitude(west);
  return { ...latitudes, west: normalizedWest, east: normalizedWest + span };
}

/** Splits an unwrapped route into lines whose longitudes are within ±180. */
export function splitAtAntimeridian(route: Position[]): Position[][] {
  let line: Position[] = [];
  const lines = [line];
  route.forEach((position, index) => {
    const previous = route[index - 1] ?? position;
    const lon = normalizeLongitude(position.lon);
    const previousLon = normalizeLongitude(previous.lon);
    if (Math.abs(lon - previousLon) > 180) {
      const edgeLon = 180 * Math.sign(previousLon);
      const fraction = (edgeLon - previousLon) / (position.lon - previous.lon);
      const previousY = projectLatitude(previous.lat);
      const lat = unprojectLatitude(
        previousY + fraction * (projectLatitude(position.lat) - previousY),
      );
      line.push({ lat, lon: edgeLon });
      line = [{ lat, lon: -edgeLon }];
      lines.push(line);
    }
    line.push({ lat: position.lat, lon });
  });
  return lines.filter(({ length }) => length > 1);
}
