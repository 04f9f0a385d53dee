import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  CoverCaption,
  CoverImage,
  SyncSummaryBadge,
  Text,
  Touchable,
} from '../../../components';
import { isAuthor } from '../../../domain/permissions';
import { getTripPhase, listActiveAuthors } from '../../../domain/tripSummary';
import { formatTripDates, joinLabels } from '../../../i18n/journalLabels';
import type { TripListEntry } from '../../../sync';
import { colors, radii, spacing } from '../../../theme/tokens';

export const TRIP_CARD_HEIGHT = 184;
export const RUNNING_TRIP_CARD_HEIGHT = 250;

interface TripCardProps {
  entry: TripListEntry;
  today: string;
  onOpen(tripId: string): void;
  onOpenOutbox(tripId: string): void;
}

export function TripCard({
  entry,
  today,
  onOpen,
  onOpenOutbox,
}: TripCardProps) {
  const { t } = useTranslation('trips');
  const { trip, viewer, sync, isEnded } = entry;
  const phase = isEnded ? 'ended' : getTripPhase(trip, today);
  const authorNames = listActiveAuthors(trip).map(author => author.name);

  return (
    <View>
      <Touchable
        feedback="scale"
        onPress={() => onOpen(trip.id)}
        style={[styles.card, phase === 'running' && styles.runningCard]}
      >
        <CoverImage
          tripId={trip.id}
          mediaId={trip.coverMediaId}
          variant="preview"
          dominantColor={trip.coverColor}
        />
        <CoverCaption title={trip.title}>
          <Text variant="secondary" weight="medium" color={colors.onDark}>
            {joinLabels(
              formatTripDates(trip, today),
              t('stepCount', { count: trip.stepCount }),
            )}
          </Text>
          {!isAuthor(viewer) && (
            <Text
              variant="secondary"
              color={colors.onDarkSecondary}
              numberOfLines={1}
            >
              {authorNames.join(', ')}
            </Text>
          )}
        </CoverCaption>
      </Touchable>
      {/* Outside the card's button, so that a screen reader reaches the sync badge. */}
      <View style={styles.badges}>
        <View style={styles.phase}>
          {phase !== 'finished' && (
            <Badge
              label={t(`list.${phase}`)}
              surface="onPhoto"
              icon={phase === 'ended' ? Link2Off : undefined}
              dotColor={phase === 'running' ? colors.liveIndicator : undefined}
            />
          )}
        </View>
        {(isAuthor(viewer) || sync.state !== 'synced') && (
          <SyncSummaryBadge
            sync={sync}
            isOnPhoto
            onPress={() => onOpenOutbox(trip.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TRIP_CARD_HEIGHT,
    justifyContent: 'flex-end',
    paddingTop: 80,
    borderRadius: radii.photoCard,
    overflow: 'hidden',
  },
  runningCard: { minHeight: RUNNING_TRIP_CARD_HEIGHT },
  badges: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  phase: { pointerEvents: 'none' },
});
