import type * as L from 'leaflet';
import { useEffect, useRef, useState } from 'react';

import { computeFocusZoom } from '../../src/domain/pins';
import type { Timeline } from '../../src/domain/timeline';
import { getViewport, showPosition, showRoute, type Viewport } from './camera';

/** Fast scrolling passes many steps; the camera moves only when it pauses. */
const CAMERA_DEBOUNCE_MS = 150;

/** Moves the camera to the stop at `stopIndex`, or to the whole route for -1. */
export function useCamera(
  map: L.Map | null,
  { route, bounds }: Timeline,
  stopIndex: number,
): Viewport | null {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const shownTarget = useRef<string>(undefined);

  useEffect(() => {
    map?.on('moveend', () => setViewport(getViewport(map)));
  }, [map]);

  useEffect(() => {
    const position = route[stopIndex];
    // A sync rebuilds the timeline, which must not undo the visitor's panning.
    const target = JSON.stringify(position ?? bounds);
    if (!map || target === shownTarget.current) {
      return undefined;
    }
    const isAnimated = shownTarget.current !== undefined;
    const timer = setTimeout(
      () => {
        shownTarget.current = target;
        if (position) {
          const zoom = computeFocusZoom(route, stopIndex);
          showPosition(map, position, zoom, isAnimated);
        } else {
          showRoute(map, bounds, isAnimated);
        }
      },
      isAnimated ? CAMERA_DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [map, route, bounds, stopIndex]);

  return viewport;
}
