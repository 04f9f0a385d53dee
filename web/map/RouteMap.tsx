import 'leaflet/dist/leaflet.css';
import './RouteMap.css';

import type * as L from 'leaflet';
import { Minus, Plus, Route } from 'lucide-react';
import { useMemo, useRef } from 'react';

import {
  buildPinIndex,
  clusterPins,
  computeClusterBounds,
  type PinCluster,
} from '../../src/domain/pins';
import { findStopIndex, type Timeline } from '../../src/domain/timeline';
import type { Step } from '../../src/domain/types';
import { formatStepTitle } from '../../src/i18n/journalLabels';
import { IconButton } from '../components/Button';
import { pageData } from '../data/pageData';
import { pushRoute } from '../data/routeStore';
import { t } from '../strings';
import { showCluster, showRoute } from './camera';
import { PhotoPin } from './PhotoPin';
import { useCamera } from './useCamera';
import { useLeafletMap } from './useLeafletMap';
import { useRouteLine } from './useRouteLine';

interface RouteMapProps {
  timeline: Timeline;
  /** Null shows the whole route. */
  currentStepId: string | null;
}

export function RouteMap({ timeline, currentStepId }: RouteMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const { map, tileStatus } = useLeafletMap(containerRef);
  const stopIndex = currentStepId ? findStopIndex(timeline, currentStepId) : -1;
  const viewport = useCamera(map, timeline, stopIndex);
  useRouteLine(map, timeline.route);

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
