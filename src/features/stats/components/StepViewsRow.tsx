import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CoverImage,
  ProgressBar,
  Text,
  Touchable,
  WrappingRow,
} from '../../../components';
import { getDayNumber, getLocalDate } from '../../../domain/days';
import { getCoverMedia } from '../../../domain/tripSummary';
import { formatStepTitle } from '../../../i18n/journalLabels';
import { colors, spacing } from '../../../theme/tokens';
import type { RankedStep } from '../listItems';

interface StepViewsRowProps extends RankedStep {
  maxViewCount: number;
  startDate: string;
  onOpen(stepId: string): void;
}

export function StepViewsRow({
  step,
  viewCount,
  maxViewCount,
  startDate,
  onOpen,
}: StepViewsRowProps) {
  const { t } = useTranslation('stats');
  const date = getLocalDate(step);
  const dayNumber = getDayNumber(date, startDate);
  const title = formatStepTitle(step, { date, dayNumber });
  const views = t('steps.viewCount', { count: viewCount });
  const cover = getCoverMedia(step);

  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={`${title}, ${views}`}
      onPress={() => onOpen(step.id)}
      style={styles.row}
    >
      <View style={styles.cover}>
        <CoverImage
          tripId={step.tripId}
          mediaId={cover?.id}
          variant="icon"
          dominantColor={cover?.dominantColor}
        />
      </View>
      <View style={styles.details}>
        <View style={styles.labels}>
          <WrappingRow
            trailing={
              <Text variant="secondary" color={colors.textMuted}>
                {views}
              </Text>
            }
          >
            <Text variant="secondary" weight="semiBold" numberOfLines={1}>
              {title}
            </Text>
          </WrappingRow>
        </View>
        <ProgressBar
          fraction={viewCount / Math.max(maxViewCount, 1)}
          accessibilityLabel={views}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  cover: { width: 44, height: 44, borderRadius: 10, overflow: 'hidden' },
  details: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row' },
});
