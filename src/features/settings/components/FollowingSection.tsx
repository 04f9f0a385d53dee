import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ListRow,
  ListSection,
  MediaImage,
  Text,
  WrappingRow,
} from '../../../components';
import type { Trip } from '../../../domain/types';
import { colors, spacing } from '../../../theme/tokens';

interface FollowedTrip {
  trip: Trip;
  isEnded: boolean;
  offersEmail: boolean;
}

export interface FollowingSectionProps {
  followedTrips: FollowedTrip[];
  onForget(followedTrip: FollowedTrip): void;
  onOpenEmailUpdates(tripId: string): void;
}

export function FollowingSection({
  followedTrips,
  onForget,
  onOpenEmailUpdates,
}: FollowingSectionProps) {
  const { t } = useTranslation('settings');

  return followedTrips.map((followedTrip, index) => {
    const { trip, isEnded, offersEmail } = followedTrip;
    return (
      <ListSection
        key={trip.id}
        title={index === 0 ? t('following.title') : undefined}
      >
        <View style={styles.row}>
          <MediaImage
            tripId={trip.id}
            mediaId={trip.coverMediaId}
            variant="icon"
            dominantColor={trip.coverColor}
            style={styles.cover}
          />
          <WrappingRow
            trailing={
              <Button
                label={t('following.forget')}
                accessibilityLabel={t('following.forgetLabel', {
                  title: trip.title,
                })}
                variant="dangerText"
                size="small"
                onPress={() => onForget(followedTrip)}
              />
            }
          >
            <Text numberOfLines={2}>{trip.title}</Text>
            {isEnded && (
              <Text variant="caption" color={colors.textMuted}>
                {t('following.ended')}
              </Text>
            )}
          </WrappingRow>
        </View>
        {offersEmail && (
          <ListRow
            icon={Mail}
            title={t('following.emailUpdates')}
            accessibilityLabel={t('following.emailUpdatesLabel', {
              title: trip.title,
            })}
            onPress={() => onOpenEmailUpdates(trip.id)}
          />
        )}
      </ListSection>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  cover: { width: 36, height: 36, borderRadius: 10 },
});
