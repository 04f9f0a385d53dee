import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, InlineMessage } from '../../../components';
import { spacing } from '../../../theme/tokens';
import { isSettingsFailure } from '../jobs/failures';
import type { JobState } from '../jobs/Job';
import { formatFailure } from '../labels';
import type { ExportProgress } from '../photoServer/PhotoServerExport';
import { CardHeading } from './CardHeading';
import type { ExportItem } from './ExportItemRow';
import { ProgressSummary } from './ProgressSummary';

export interface PhotoServerModel {
  isConfigured: boolean;
  albumName: string;
  items: ExportItem[];
  job: JobState<ExportProgress>;
  onSend(): void;
  onStop(): void;
  onRetryItem(mediaId: string): void;
  onOpenSettings(): void;
}

interface PhotoServerCardProps extends PhotoServerModel {
  isServerAvailable: boolean;
}

export function hasExportStarted(model: PhotoServerModel): boolean {
  return (
    model.isConfigured &&
    (model.job.status === 'running' || model.items.some(item => item.result))
  );
}

/** The top of the card; the screen's list continues it with the items. */
export function PhotoServerCard(props: PhotoServerCardProps) {
  const { t } = useTranslation('export');
  const { items, job } = props;
  const title = t('photoServer.title');

  if (!props.isConfigured) {
    return (
      <View style={styles.summary}>
        <CardHeading
          icon={Images}
          title={title}
          subtitle={t('photoServer.invitation')}
        />
        <Button
          label={t('photoServer.setUp')}
          variant="tint"
          size="small"
          onPress={props.onOpenSettings}
        />
      </View>
    );
  }

  const isRunning = job.status === 'running';
  const current = isRunning ? job.progress : null;
  const failure = job.status === 'failed' ? job.failure : null;
  const totalCount = items.length;
  const failedCount = items.filter(
    ({ result }) => result?.status === 'failed',
  ).length;
  const doneCount = items.filter(({ result }) => result).length - failedCount;
  const isResumable =
    job.status !== 'idle' && doneCount > 0 && doneCount < totalCount;
  const progress = {
    doneCount,
    totalCount,
    fraction: (doneCount + (current?.mediaFraction ?? 0)) / totalCount,
    remainingMs: current?.remainingMs ?? null,
  };
  const stop = {
    accessibilityLabel: t('photoServer.stopLabel'),
    onPress: props.onStop,
  };

  function getSendLabel(): string {
    if (isResumable) {
      return t('resume');
    }
    if (doneCount === 0) {
      return t('photoServer.send');
    }
    return doneCount === totalCount
      ? t('photoServer.sendAgain')
      : t('photoServer.sendMore', { count: totalCount - doneCount });
  }

  return (
    <View style={styles.summary}>
      <CardHeading
        icon={Images}
        title={title}
        subtitle={t('albumName', { title: props.albumName })}
        stop={isRunning ? stop : undefined}
      />
      {hasExportStarted(props) && (
        <ProgressSummary
          progress={isRunning && !current ? null : progress}
          note={
            failedCount > 0
              ? t('photoServer.failedCount', { count: failedCount })
              : undefined
          }
          accessibilityLabel={title}
        />
      )}
      {failure && props.isServerAvailable && (
        <InlineMessage tone="danger" message={formatFailure(failure)} />
      )}
      {!isRunning && (
        <Button
          label={getSendLabel()}
          accessibilityLabel={
            isResumable ? t('photoServer.resumeLabel') : undefined
          }
          variant="tint"
          size="small"
          isDisabled={!props.isServerAvailable}
          onPress={props.onSend}
        />
      )}
      {failure && isSettingsFailure(failure) && (
        <Button
          label={t('photoServer.openSettings')}
          variant="text"
          size="small"
          onPress={props.onOpenSettings}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
});
