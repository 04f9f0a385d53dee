import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, ListSection, Touchable } from '../../../components';
import {
  createPinMarker,
  TileMap,
  type TileSource,
} from '../../../components/map';
import { formatClockTime, formatStepDate } from '../../../domain/formats';
import { isApproximatePosition } from '../../../domain/positions';
import type { MediaKind, Position, Step } from '../../../domain/types';
import type { MapCamera } from '../../../platform/components';

const PREVIEW_ZOOM = 7;
/** Lifts the pin clear of the attribution. */
const PREVIEW_PADDING = { top: 0, right: 0, bottom: 18, left: 0 };

/** `stored` is a sent step, whose source is no longer known. */
export type PositionSource = MediaKind | 'manual' | 'stored';

export interface PlacementCardProps {
  step: Step;
  positionSource: PositionSource;
  tiles: TileSource | null;
  isOffline: boolean;
  onEditLocation(): void;
  onEditTime(): void;
}

function MapPreview(props: PlacementCardProps & { position: Position }) {
  const { step, position, tiles, isOffline, onEditLocation } = props;
  const { t } = useTranslation('steps');
  const { lat, lon } = position;
  const camera = useMemo<MapCamera>(
    () => ({ type: 'center', center: { lat, lon }, zoom: PREVIEW_ZOOM }),
    [lat, lon],
  );
  const cover = step.media[0];
  const markers = useMemo(
    () => [
      createPinMarker({
        id: step.id,
        tripId: step.tripId,
        position: { lat, lon },
        media: cover,
        isSelected: true,
        accessibilityLabel: t('editor.pin'),
      }),
    ],
    [cover, lat, lon, step.id, step.tripId, t],
  );

  return (
    <View>
      <View aria-hidden>
        <TileMap
          {...{ tiles, isOffline, camera, markers }}
          padding={PREVIEW_PADDING}
          isInteractive={false}
          style={styles.map}
        />
      </View>
      <Touchable
        accessibilityLabel={t('editor.openMap')}
        onPress={() => onEditLocation()}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function PlacementCard(props: PlacementCardProps) {
  const { step, positionSource, onEditLocation, onEditTime } = props;
  const { t } = useTranslation('steps');
  const { position } = step;

  function describePosition(): string {
    if (!position) {
      return t('editor.locationSource.none');
    }
    const isChosen = positionSource === 'manual' || positionSource === 'stored';
    if (isChosen && isApproximatePosition(position)) {
      return t('editor.locationSource.approximate');
    }
    return t(`editor.locationSource.${positionSource}`, {
      lat: position.lat.toFixed(3),
      lon: position.lon.toFixed(3),
    });
  }

  return (
    <ListSection>
      {position && <MapPreview {...props} position={position} />}
      <ListRow
        icon={MapPin}
        title={t('editor.location')}
        value={describePosition()}
        onPress={onEditLocation}
      />
      <ListRow
        icon={Clock}
        title={t('editor.time')}
        value={t('editor.timeValue', {
          date: formatStepDate(step),
          time: formatClockTime(step),
        })}
        onPress={onEditTime}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({ map: { height: 112 } });
