import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media, Position } from '../../domain/types';
import type { MapMarker } from '../../platform/components';
import { colors, radii, shadows } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../basics/Text';

const PIN_SIZE = 40;
const SELECTED_PIN_SIZE = 62;
/** Android clips a marker to its size, so the shadow and the count need room. */
const PIN_MARGIN = 8;
const MAX_SHOWN_COUNT = 99;

interface PhotoPinProps {
  tripId: string;
  /** Without a medium the pin shows an icon. */
  media?: Pick<Media, 'id' | 'dominantColor'> | null;
  isSelected?: boolean;
  /** The number of merged pins, shown from 2. */
  count?: number;
}

const PhotoPin = memo(function PhotoPinContent({
  tripId,
  media,
  isSelected = false,
  count = 1,
}: PhotoPinProps) {
  return (
    <View style={styles.margin}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        {media ? (
          <MediaImage
            tripId={tripId}
            mediaId={media.id}
            variant="icon"
            dominantColor={media.dominantColor}
            style={styles.picture}
          />
        ) : (
          <View style={[styles.picture, styles.icon]}>
            <MapPin size={isSelected ? 24 : 18} color={colors.onDark} />
          </View>
        )}
      </View>
      {count > 1 && (
        <View style={styles.count}>
          <Text
            variant="caption"
            weight="bold"
            color={colors.onDark}
            maxFontSizeMultiplier={1.2}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
});

interface PinMarkerOptions extends PhotoPinProps {
  id: string;
  position: Position;
  accessibilityLabel: string;
}

export function createPinMarker({
  id,
  position,
  accessibilityLabel,
  ...pinProps
}: PinMarkerOptions): MapMarker {
  return {
    id,
    position,
    accessibilityLabel,
    size: (pinProps.isSelected ? SELECTED_PIN_SIZE : PIN_SIZE) + 2 * PIN_MARGIN,
    zIndex: pinProps.isSelected ? 2 : 1,
    content: <PhotoPin {...pinProps} />,
  };
}

const styles = StyleSheet.create({
  margin: { padding: PIN_MARGIN },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  selectedPin: {
    width: SELECTED_PIN_SIZE,
    height: SELECTED_PIN_SIZE,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  picture: { flex: 1, borderRadius: radii.pill, overflow: 'hidden' },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  count: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
});
