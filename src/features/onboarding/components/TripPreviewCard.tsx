import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { CoverCaption, Landscape, Text } from '../../../components';
import { listActiveAuthors } from '../../../domain/tripSummary';
import type { Trip } from '../../../domain/types';
import { joinLabels } from '../../../i18n/journalLabels';
import { colors, radii, spacing } from '../../../theme/tokens';

export const PREVIEW_HEIGHT = 168;

export interface TripPreview {
  trip: Trip;
  coverUri: string | null;
}

export function TripPreviewCard({ trip, coverUri }: TripPreview) {
  const { t } = useTranslation('onboarding');
  const names = listActiveAuthors(trip)
    .map(author => author.name)
    .join(', ');
  const details = joinLabels(
    t('link.authors', { names }),
    t('link.stepCount', { count: trip.stepCount }),
  );

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: trip.coverColor ?? colors.primary },
      ]}
    >
      {coverUri === null ? (
        <Landscape />
      ) : (
        <Image source={{ uri: coverUri }} style={StyleSheet.absoluteFill} />
      )}
      <CoverCaption title={trip.title}>
        <Text variant="secondary" color={colors.onDark} numberOfLines={2}>
          {details}
        </Text>
      </CoverCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PREVIEW_HEIGHT,
    justifyContent: 'flex-end',
    paddingTop: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.photoCard,
  },
});
