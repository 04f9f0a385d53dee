import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, InlineMessage, ListRow } from '../../../components';
import { spacing } from '../../../theme/tokens';
import type { BatchProgress, JobState } from '../jobs/Job';
import { formatFailure } from '../labels';
import { CardHeading } from './CardHeading';
import { ProgressSummary } from './ProgressSummary';

export interface LibraryAlbumModel {
  albumName: string;
  storedCount: number;
  unsavedCount: number;
  /** The library permission can be granted only in the system settings. */
  isBlocked: boolean;
  job: JobState<BatchProgress>;
  onSave(): void;
  onStop(): void;
}

export function LibraryAlbumRow({
  albumName,
  storedCount,
  unsavedCount,
  isBlocked,
  job,
  onSave,
  onStop,
}: LibraryAlbumModel) {
  const { t } = useTranslation('export');
  const subtitle = t('albumName', { title: albumName });

  if (job.status === 'running') {
    return (
      <View style={styles.progress}>
        <CardHeading
          icon={ImagePlus}
          title={t('library.saving')}
          subtitle={subtitle}
          stop={{ accessibilityLabel: t('library.stopLabel'), onPress: onStop }}
        />
        <ProgressSummary
          progress={job.progress}
          accessibilityLabel={t('library.saving')}
        />
      </View>
    );
  }
  if (unsavedCount === 0) {
    return (
      <ListRow
        icon={Check}
        title={t('library.saved')}
        subtitle={subtitle}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('library.saveAgain')}
            onPress={onSave}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        icon={ImagePlus}
        title={
          unsavedCount < storedCount
            ? t('library.saveMore', { count: unsavedCount })
            : t('library.save')
        }
        subtitle={isBlocked ? t('library.blocked') : subtitle}
        hasChevron={isBlocked}
        onPress={onSave}
      />
      {job.status === 'failed' && (
        <View style={styles.failure}>
          <InlineMessage tone="danger" message={formatFailure(job.failure)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, padding: spacing.lg },
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
