import { useMemo, useState } from 'react';

import { computeFocusZoom, MAX_FOCUS_ZOOM } from '../../../domain/pins';
import type { Timeline } from '../../../domain/timeline';
import type { Bounds } from '../../../domain/types';
import type { MapCamera, MapPadding } from '../../../platform/components';

/** The backdrop of a trip without a route. */
const DEFAULT_BOUNDS: Bounds = { south: 20, west: -10, north: 55, east: 40 };
/** Pins are at least a stop radius apart, so none overlap at this zoom. */
const MAX_CLUSTER_ZOOM = 14;

interface TripCamera {
  camera: MapCamera;
  showRoute(): void;
  showBounds(bounds: Bounds): void;
}

/**
 * Frames the stop at `focusedStopIndex`, or the whole route for -1. The camera
 * keeps its identity, and the map its position, while its target is unchanged.
 */
export function useMapCamera(
  { route, bounds }: Timeline,
  focusedStopIndex: number,
  padding: MapPadding,
): TripCamera {
  const { south, west, north, east } = bounds ?? DEFAULT_BOUNDS;
  const routeCamera = useMemo(
    (): MapCamera & { padding: MapPadding } => ({
      type: 'bounds',
      bounds: { south, west, north, east },
      maxZoom: MAX_FOCUS_ZOOM,
      // A changed padding changes the area that the route must fit.
      padding,
    }),
    [south, west, north, east, padding],
  );

  const { lat, lon } = route[focusedStopIndex] ?? {};
  const zoom = computeFocusZoom(route, focusedStopIndex);
  const stopCamera = useMemo(
    (): MapCamera | null =>
      lat === undefined || lon === undefined
        ? null
        : { type: 'center', center: { lat, lon }, zoom },
    [lat, lon, zoom],
  );

  const defaultCamera = stopCamera ?? routeCamera;
  const [request, setRequest] = useState<{
    camera: MapCamera;
    replacedCamera: MapCamera;
  }>();
  const requestCamera = (camera: MapCamera) =>
    setRequest({ camera, replacedCamera: defaultCamera });

  return {
    camera:
      request?.replacedCamera === defaultCamera
        ? request.camera
        : defaultCamera,
    showRoute: () => requestCamera({ ...routeCamera }),
    showBounds: clusterBounds =>
      requestCamera({
        type: 'bounds',
        bounds: clusterBounds,
        maxZoom: MAX_CLUSTER_ZOOM,
      }),
  };
}
