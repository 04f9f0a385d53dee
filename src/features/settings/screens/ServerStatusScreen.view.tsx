import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { ServerStatus } from '../../../api';
import {
  Banner,
  Header,
  ListRow,
  ListSection,
  ListSkeleton,
  Screen,
  ScreenScroll,
} from '../../../components';
import { formatServerHost } from '../../../domain/serverHost';
import { formatByteSize, getErrorMessage } from '../../../i18n';
import type { ServerInfo } from '../../../sync';
import { UsageCard } from '../components/UsageCard';

/** Room for about ten videos of the largest allowed size. */
const LOW_SPACE_BYTES = 5_000_000_000;

interface ServerStatusViewProps {
  server: Pick<ServerInfo, 'url' | 'version' | 'isOutdated'> | null;
  /** Only the owner receives it. */
  status?: ServerStatus;
  isLoading: boolean;
  isOffline: boolean;
  errorCode: string | null;
  onRetry(): void;
  onShowUpdateGuide(version: string): void;
  onBack(): void;
}

function StorageDetails({ status }: { status: ServerStatus }) {
  const { t } = useTranslation('settings');
  const { freeBytes, totalBytes, lastBackupAt } = status;
  const lastBackup = lastBackupAt
    ? new Date(lastBackupAt).toLocaleString(undefined, {
        dateStyle: 'medium',
        timeStyle: 'short',
      })
    : t('server.noBackup');

  return (
    <>
      <UsageCard
        icon={HardDrive}
        title={t('server.freeOfTotal', {
          free: formatByteSize(freeBytes),
          total: formatByteSize(totalBytes),
        })}
        subtitle={t('server.storage')}
        usedFraction={1 - freeBytes / totalBytes}
        warning={freeBytes < LOW_SPACE_BYTES ? t('server.lowSpace') : undefined}
      />
      <ListSection footer={t('server.backupNote')}>
        <ListRow
          icon={Archive}
          title={t('server.lastBackup')}
          value={lastBackup}
        />
      </ListSection>
    </>
  );
}

export function ServerStatusView({
  server,
  status,
  isLoading,
  isOffline,
  errorCode,
  onRetry,
  onShowUpdateGuide,
  onBack,
}: ServerStatusViewProps) {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen>
      <Header title={t('server.title')} onBack={onBack} />
      <ScreenScroll>
        {isOffline && (
          <Banner
            icon={CloudOff}
            title={t('common:offline.title')}
            message={t('server.offlineMessage')}
          />
        )}
        {!isOffline && errorCode !== null && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={getErrorMessage(errorCode)}
            action={{ label: t('common:actions.retry'), onPress: onRetry }}
          />
        )}
        {server?.isOutdated && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('common:errors.server_outdated')}
            message={t('server.outdatedMessage')}
            onPress={() => onShowUpdateGuide(server.version)}
          />
        )}
        {server && (
          <ListSection>
            <ListRow
              icon={Globe}
              title={t('server.address')}
              value={formatServerHost(server.url)}
            />
            <ListRow
              icon={Tag}
              title={t('server.version')}
              value={status?.version ?? server.version}
            />
          </ListSection>
        )}
        {isLoading && <ListSkeleton rowCount={2} />}
        {status && <StorageDetails status={status} />}
      </ScreenScroll>
    </Screen>
  );
}
