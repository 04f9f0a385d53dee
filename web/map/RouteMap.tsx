import 'leaflet/dist/leaflet.css';
import './RouteMap.css';

import * as L from 'leaflet';
import { Minus, Plus, Route } from 'lucide-react';
import { useEffect, useMemo, useRef, useState } from 'react';

import {
  buildPinIndex,
  clusterPins,
  computeClusterBounds,
  computeFocusZoom,
  type PinCluster,
} from '../../src/domain/pins';
import { findStopIndex, type Timeline } from '../../src/domain/timeline';
import type { Step } from '../../src/domain/types';
import { formatStepTitle } from '../../src/i18n/journalLabels';
import { colors } from '../../src/theme/tokens';
import { IconButton } from '../components/Button';
import { pageData } from '../data/pageData';
import { pushRoute } from '../data/routeStore';
import { t } from '../strings';
import {
  getViewport,
  showCluster,
  showPosition,
  showRoute,
  toLatLng,
  type Viewport,
} from './camera';
import { PhotoPin } from './PhotoPin';
import { useLeafletMap } from './useLeafletMap';

/** Fast scrolling passes many steps; the camera moves only when it pauses. */
const CAMERA_DEBOUNCE_MS = 150;

interface RouteMapProps {
  timeline: Timeline;
  /** Null shows the whole route. */
  currentStepId: string | null;
}

function useRouteLine(map: L.Map | null, { route }: Timeline): void {
  useEffect(() => {
    if (!map) {
      return undefined;
    }
    const points = route.map(toLatLng);
    const line = L.layerGroup([
      L.polyline(points, { color: colors.card, weight: 7, interactive: false }),
      L.polyline(points, {
        color: colors.primary,
        weight: 3.5,
        interactive: false,
        className: 'route-line',
      }),
    ]).addTo(map);
    return () => {
      line.remove();
    };
  }, [map, route]);
}

/** Moves the camera to the stop at `stopIndex`, or to the whole route for -1. */
function useCamera(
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

export function RouteMap({ timeline, currentStepId }: RouteMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const { map, tileStatus } = useLeafletMap(containerRef);
  const stopIndex = currentStepId ? findStopIndex(timeline, currentStepId) : -1;
  const viewport = useCamera(map, timeline, stopIndex);
  useRouteLine(map, timeline);

  const pinIndex = useMemo(() => buildPinIndex(timeline.stops), [timeline]);
  const entriesByStepId = useMemo(
    () => new Map(timeline.entries.map(entry => [entry.step.id, entry])),
    [timeline],
  );
  const clusters = viewport
    ? clusterPins(pinIndex, viewport, timeline.stops[stopIndex])
    : [];

  function openCluster(leafletMap: L.Map, cluster: PinCluster, step: Step) {
    const bounds = computeClusterBounds(cluster);
    if (bounds && cluster.members.length > 1 && !cluster.isSelected) {
      // The route may lie in another copy of the world than the cluster's bounds.
      const shift =
        360 * Math.round((cluster.position.lon - bounds.west) / 360);
      const { west, east } = bounds;
      showCluster(leafletMap, {
        ...bounds,
        west: west + shift,
        east: east + shift,
      });
    } else {
      pushRoute({ stepId: step.id });
    }
  }

  return (
    <div className="route-map" data-tiles={tileStatus}>
      <div ref={containerRef} className="route-map__canvas" />
      {map &&
        clusters.map(cluster => {
          const { step, day } = entriesByStepId.get(
            cluster.isSelected ? currentStepId! : cluster.pin.firstStep.id,
          )!;
          return (
            <PhotoPin
              key={cluster.pin.id}
              map={map}
              cluster={cluster}
              step={step}
              title={formatStepTitle(step, day)}
              onClick={() => openCluster(map, cluster, step)}
            />
          );
        })}
      {map && timeline.bounds && (
        <div className="route-map__controls">
          <IconButton
            icon={Route}
            variant="floating"
            label={t('reader:map.showRoute')}
            onClick={() => showRoute(map, timeline.bounds)}
          />
          <div className="route-map__zoom">
            <IconButton
              icon={Plus}
              label={t('reader:map.zoomIn')}
              onClick={() => map.zoomIn()}
            />
            <IconButton
              icon={Minus}
              label={t('reader:map.zoomOut')}
              onClick={() => map.zoomOut()}
            />
          </div>
        </div>
      )}
      <p className="route-map__attribution">
        {tileStatus === 'failed'
          ? t('reader:map.tilesFailed')
          : pageData.tileAttribution}
      </p>
    </div>
  );
}
