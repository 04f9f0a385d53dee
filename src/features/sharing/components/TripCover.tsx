import { StyleSheet, View } from 'react-native';

import { CoverImage, Scrim, Text } from '../../../components';
import type { Trip } from '../../../domain/types';
import { colors, spacing } from '../../../theme/tokens';

export const TRIP_COVER_HEIGHT = 120;

export function TripCover({ trip }: { trip: Trip }) {
  return (
    <View style={styles.cover}>
      <CoverImage
        tripId={trip.id}
        mediaId={trip.coverMediaId}
        variant="thumbnail"
        dominantColor={trip.coverColor}
      />
      <Scrim edge="bottom" height="85%" />
      <Text variant="heading" color={colors.onDark} numberOfLines={2}>
        {trip.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: TRIP_COVER_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
