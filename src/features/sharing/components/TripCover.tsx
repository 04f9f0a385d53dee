import { StyleSheet, View } from 'react-native';

import { CoverCaption, CoverImage } from '../../../components';
import type { Trip } from '../../../domain/types';
import { spacing } from '../../../theme/tokens';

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
      <CoverCaption title={trip.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: TRIP_COVER_HEIGHT,
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    overflow: 'hidden',
  },
});
