import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '../../../components';
import { getDeviceDate } from '../../../domain/days';
import { formatDate } from '../../../domain/formats';
import { joinLabels } from '../../../i18n/journalLabels';
import type { RestoreReport } from '../../../sync';
import { colors, spacing } from '../../../theme/tokens';

interface RestoreReportCardProps {
  report: RestoreReport;
  onDismiss(): void;
}

export function RestoreReportCard({
  report,
  onDismiss,
}: RestoreReportCardProps) {
  const { t } = useTranslation('outbox');
  const { tripTitle, resentStepCount, missingMedia } = report;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={History} tone="warning" />
        <View style={styles.titles}>
          <Text weight="semiBold">{t('restore.title')}</Text>
          <Text variant="secondary" color={colors.textMuted} numberOfLines={2}>
            {tripTitle}
          </Text>
        </View>
      </View>
      {resentStepCount > 0 && (
        <Text variant="secondary" color={colors.textSecondary}>
          {t('restore.resent', { count: resentStepCount })}
        </Text>
      )}
      {missingMedia.length > 0 && (
        <View style={styles.missing}>
          <Text variant="secondary" color={colors.textSecondary}>
            {t('restore.missing')}
          </Text>
          {missingMedia.map(({ kind, placeName, takenAt }, index) => (
            <Text key={index} variant="secondary" weight="medium">
              {joinLabels(
                t(
                  `operations.${kind === 'video' ? 'uploadVideo' : 'uploadMedia'}`,
                ),
                placeName,
                formatDate(getDeviceDate(new Date(takenAt)), 'dayMonthYear'),
              )}
            </Text>
          ))}
        </View>
      )}
      <Button
        label={t('restore.dismiss')}
        variant="tint"
        size="small"
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  missing: { gap: spacing.xs },
});
