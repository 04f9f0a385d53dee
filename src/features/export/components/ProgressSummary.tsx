import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { colors, spacing } from '../../../theme/tokens';
import type { BatchProgress } from '../jobs/Job';
import { formatRemainingTime } from '../labels';

interface ProgressSummaryProps {
  /** Null while the job prepares. */
  progress: BatchProgress | null;
  /** Shown where there is no time estimate. */
  note?: string;
  accessibilityLabel: string;
}

export function ProgressSummary({
  progress,
  note,
  accessibilityLabel,
}: ProgressSummaryProps) {
  const { t } = useTranslation('export');
  const remainingMs = progress?.remainingMs ?? null;

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="secondary" weight="semiBold">
          {progress
            ? t('progress.done', {
                doneCount: progress.doneCount,
                totalCount: progress.totalCount,
              })
            : t('progress.preparing')}
        </Text>
        <Text variant="secondary" color={colors.textMuted}>
          {remainingMs === null ? note : formatRemainingTime(remainingMs)}
        </Text>
      </View>
      <ProgressBar
        fraction={progress?.fraction ?? 0}
        accessibilityLabel={accessibilityLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
