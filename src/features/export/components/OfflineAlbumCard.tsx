import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  InlineMessage,
  ListRow,
  ListSection,
} from '../../../components';
import { joinLabels } from '../../../i18n/journalLabels';
import { spacing } from '../../../theme/tokens';
import type { BatchProgress, JobState } from '../jobs/Job';
import { formatContents, formatFailure, formatUnbrokenSize } from '../labels';
import { CardHeading } from './CardHeading';
import { LibraryAlbumRow, type LibraryAlbumModel } from './LibraryAlbumRow';
import { ProgressSummary } from './ProgressSummary';

export interface OfflineAlbumModel {
  photoCount: number;
  videoCount: number;
  storedCount: number;
  storedBytes: number;
  /** Null until the server has told the sizes. */
  missingBytes: number | null;
  job: JobState<BatchProgress>;
  library: LibraryAlbumModel;
  onDownload(): void;
  onStop(): void;
  onRemove(): void;
}

interface OfflineAlbumCardProps extends OfflineAlbumModel {
  isServerAvailable: boolean;
}

export function OfflineAlbumCard(props: OfflineAlbumCardProps) {
  const { t } = useTranslation('export');
  const { storedCount, storedBytes, missingBytes, job, library } = props;
  const totalCount = props.photoCount + props.videoCount;
  const isRunning = job.status === 'running';
  const isComplete = storedCount === totalCount;
  const isInterrupted = job.status !== 'idle' && storedBytes > 0;

  function getSubtitle(): string {
    const contents = formatContents(props.photoCount, props.videoCount);
    const size = missingBytes !== null && formatUnbrokenSize(missingBytes);
    if (isComplete) {
      return joinLabels(
        t('album.complete', { contents }),
        formatUnbrokenSize(storedBytes),
      );
    }
    if (isRunning || storedCount === 0) {
      return joinLabels(contents, size);
    }
    return joinLabels(
      t('album.partial', { storedCount, totalCount }),
      size && t('album.missingSize', { size }),
    );
  }

  function getDownloadLabel(): string {
    if (isInterrupted) {
      return t('resume');
    }
    return storedCount === 0
      ? t('album.download')
      : t('album.downloadMore', { count: totalCount - storedCount });
  }

  function renderStatus() {
    if (isRunning) {
      return (
        <ProgressSummary
          progress={job.progress}
          accessibilityLabel={t('album.title')}
        />
      );
    }
    if (isComplete) {
      return <InlineMessage tone="success" message={t('album.ready')} />;
    }
    return (
      <>
        {job.status === 'failed' && props.isServerAvailable && (
          <InlineMessage tone="danger" message={formatFailure(job.failure)} />
        )}
        <Button
          label={getDownloadLabel()}
          accessibilityLabel={
            isInterrupted ? t('album.resumeLabel') : undefined
          }
          variant="tint"
          size="small"
          isDisabled={!props.isServerAvailable}
          isBusy={props.isServerAvailable && missingBytes === null}
          onPress={props.onDownload}
        />
      </>
    );
  }

  const stop = {
    accessibilityLabel: t('album.stopLabel'),
    onPress: props.onStop,
  };
  return (
    <ListSection>
      <View style={styles.summary}>
        <CardHeading
          icon={Download}
          title={t('album.title')}
          subtitle={getSubtitle()}
          stop={isRunning ? stop : undefined}
        />
        {renderStatus()}
      </View>
      {!isRunning && storedCount > 0 && <LibraryAlbumRow {...library} />}
      {!isRunning && storedBytes > 0 && library.job.status !== 'running' && (
        <ListRow
          isDestructive
          icon={Trash}
          title={t('album.remove')}
          onPress={props.onRemove}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
});
