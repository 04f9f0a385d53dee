import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  createPinMarker,
  TileMap,
  type TileMapProps,
} from '../../../components/map';
import { formatStepDate } from '../../../domain/formats';
import {
  buildPinIndex,
  clusterPins,
  computeClusterBounds,
  type PinCluster,
} from '../../../domain/pins';
import type { Stop } from '../../../domain/stops';
import type { Timeline } from '../../../domain/timeline';
import { getCoverMedia } from '../../../domain/tripSummary';
import type { Bounds, Step } from '../../../domain/types';
import type { MapViewport } from '../../../platform/components';

interface JourneyMapProps extends Pick<
  TileMapProps,
  'tiles' | 'camera' | 'padding' | 'isOffline' | 'attributionInsets'
> {
  timeline: Timeline;
  selectedStep?: Step;
  selectedStop?: Stop;
  onOpenStep(stepId: string): void;
  onShowBounds(bounds: Bounds): void;
}

function isZoomable(cluster: PinCluster): boolean {
  return cluster.members.length > 1 && !cluster.isSelected;
}

/** The route with a photo pin for each visible location. */
export function JourneyMap({
  timeline,
  selectedStep,
  selectedStop,
  onOpenStep,
  onShowBounds,
  ...mapProps
}: JourneyMapProps) {
  const { t } = useTranslation('trips');
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const pinIndex = useMemo(() => buildPinIndex(timeline.stops), [timeline]);
  const clusters = useMemo(
    () =>
      (viewport ? clusterPins(pinIndex, viewport, selectedStop) : []).map(
        cluster => ({
          ...cluster,
          step: (cluster.isSelected && selectedStep) || cluster.pin.firstStep,
        }),
      ),
    [pinIndex, viewport, selectedStop, selectedStep],
  );

  const markers = useMemo(
    () =>
      clusters.map(({ step, ...cluster }) =>
        createPinMarker({
          id: cluster.pin.id,
          position: cluster.position,
          tripId: step.tripId,
          media: getCoverMedia(step),
          isSelected: cluster.isSelected,
          count: cluster.members.length,
          accessibilityLabel: isZoomable(cluster)
            ? t('view.cluster', { count: cluster.members.length })
            : t('view.pin', { title: step.placeName || formatStepDate(step) }),
        }),
      ),
    [clusters, t],
  );

  function openMarker(markerId: string) {
    const cluster = clusters.find(({ pin }) => pin.id === markerId);
    if (!cluster) {
      return;
    }
    const bounds = isZoomable(cluster) && computeClusterBounds(cluster);
    if (bounds) {
      onShowBounds(bounds);
    } else {
      onOpenStep(cluster.step.id);
    }
  }

  return (
    <TileMap
      {...mapProps}
      route={timeline.route}
      markers={markers}
      onMarkerPress={openMarker}
      onViewportChange={setViewport}
      style={StyleSheet.absoluteFill}
    />
  );
}
