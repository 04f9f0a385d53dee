import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  CoverImage,
  Text,
  Touchable,
  useFontScale,
} from '../../../components';
import {
  formatClockTime,
  formatDuration,
  formatStepDate,
} from '../../../domain/formats';
import type { TimelineEntry } from '../../../domain/timeline';
import { getCoverMedia } from '../../../domain/tripSummary';
import { formatStepTitle, joinLabels } from '../../../i18n/journalLabels';
import { colors, radii, shadows, spacing } from '../../../theme/tokens';

const TEXT_INSET = 14;

interface StepCardProps {
  entry: TimelineEntry;
  authorName: string | null;
  photoHeight: number;
  /** The counts or the sync badge, shown beside the title, or beside the text when text is large. */
  status: ReactNode;
  onOpen(stepId: string): void;
}

export function StepCard({
  entry: { step, day },
  authorName,
  photoHeight,
  status,
  onOpen,
}: StepCardProps) {
  const { t } = useTranslation('trips');
  const [statusWidth, setStatusWidth] = useState(0);
  const hasLargeText = useFontScale() > 1;
  const statusMargin = { marginRight: statusWidth };
  const cover = getCoverMedia(step);

  return (
    <View style={styles.card}>
      <Touchable onPress={() => onOpen(step.id)} style={styles.button}>
        <View style={[styles.photo, { minHeight: photoHeight }]}>
          <CoverImage
            tripId={step.tripId}
            mediaId={cover?.id}
            variant="thumbnail"
            dominantColor={cover?.dominantColor}
          />
          {cover?.kind === 'video' && (
            <Badge
              surface="onPhoto"
              icon={Play}
              label={formatDuration(cover.durationSec ?? 0)}
            />
          )}
          {step.media.length > 1 && (
            <View
              aria-label={t('view.mediaCount', { count: step.media.length })}
            >
              <Badge
                surface="onPhoto"
                icon={Images}
                label={String(step.media.length)}
              />
            </View>
          )}
        </View>
        <View style={styles.labels}>
          <Text
            numberOfLines={1}
            weight="bold"
            style={!hasLargeText && statusMargin}
          >
            {formatStepTitle(step, day)}
          </Text>
          <Text numberOfLines={1} variant="caption" color={colors.textMuted}>
            {joinLabels(
              formatStepDate(step),
              formatClockTime(step),
              authorName,
            )}
          </Text>
          {/* The space keeps a card without text as tall as its neighbours. */}
          <Text
            numberOfLines={1}
            variant="secondary"
            color={colors.textSecondary}
            style={hasLargeText && statusMargin}
          >
            {step.text || '\u00A0'}
          </Text>
        </View>
      </Touchable>
      {/* Outside the card's button, so that a screen reader reaches the sync badge. */}
      <View
        onLayout={event => setStatusWidth(event.nativeEvent.layout.width)}
        style={[
          styles.status,
          hasLargeText ? styles.bottomStatus : { top: photoHeight },
        ]}
      >
        {status}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.photoCard,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  button: { borderRadius: radii.photoCard, overflow: 'hidden' },
  photo: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: 10,
  },
  labels: {
    gap: 3,
    paddingHorizontal: TEXT_INSET,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  status: {
    position: 'absolute',
    right: TEXT_INSET,
    minHeight: 42,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottomStatus: { bottom: spacing.xs },
});
