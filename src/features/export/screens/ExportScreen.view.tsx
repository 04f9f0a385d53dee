import { FlashList } from '@shopify/flash-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, EmptyState, Header, Screen } from '../../../components';
import {
  CardRow,
  RequestBanner,
  RequestFallback,
  type RequestProblem,
} from '../../../components/remote';
import { spacing } from '../../../theme/tokens';
import { ExportItemRow } from '../components/ExportItemRow';
import { ExportSkeleton } from '../components/ExportSkeleton';
import {
  OfflineAlbumCard,
  type OfflineAlbumModel,
} from '../components/OfflineAlbumCard';
import {
  hasExportStarted,
  PhotoServerCard,
  type PhotoServerModel,
} from '../components/PhotoServerCard';
import { styles } from './ExportScreen.styles';

interface ExportViewProps {
  tripId: string;
  /** Both are null until the trip has loaded. */
  album: OfflineAlbumModel | null;
  photoServer: PhotoServerModel | null;
  /** Media that are still uploading or being processed. */
  unfinishedCount: number;
  problem: RequestProblem | null;
  onRetry(): void;
  onBack(): void;
}

function ExportContent({
  tripId,
  album,
  photoServer,
  unfinishedCount,
  problem,
  onRetry,
  onBack,
}: ExportViewProps) {
  const { t } = useTranslation(['export', 'common']);
  const insets = useSafeAreaInsets();

  if (!album || !photoServer) {
    return problem ? (
      <RequestFallback
        problem={problem}
        offlineMessage={t('common:offline.message')}
        onRetry={onRetry}
      />
    ) : (
      <ExportSkeleton />
    );
  }
  if (photoServer.items.length === 0 && album.storedBytes === 0) {
    return (
      <EmptyState
        illustration="photos"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: onBack }}
      />
    );
  }

  const { job } = photoServer;
  const current = job.status === 'running' ? job.progress : null;
  const items = hasExportStarted(photoServer) ? photoServer.items : [];
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.media.id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={false} isLast={index === items.length - 1}>
          <ExportItemRow
            tripId={tripId}
            item={item}
            fraction={
              current?.mediaId === item.media.id ? current.mediaFraction : null
            }
            onRetry={photoServer.onRetryItem}
          />
        </CardRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {problem && (
            <RequestBanner
              problem={problem}
              offlineMessage={t('offlineMessage')}
              onRetry={onRetry}
            />
          )}
          {unfinishedCount > 0 && (
            <Banner
              icon={CloudUpload}
              title={t('unfinished', { count: unfinishedCount })}
              message={t('unfinishedMessage')}
            />
          )}
          <OfflineAlbumCard {...album} isServerAvailable={!problem} />
          <CardRow isFirst isLast={items.length === 0}>
            <PhotoServerCard {...photoServer} isServerAvailable={!problem} />
          </CardRow>
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        styles.list,
        { paddingBottom: spacing.lg + insets.bottom },
      ]}
    />
  );
}

export function ExportView(props: ExportViewProps) {
  const { t } = useTranslation('export');

  return (
    <Screen>
      <Header title={t('title')} onBack={props.onBack} />
      <ExportContent {...props} />
    </Screen>
  );
}
