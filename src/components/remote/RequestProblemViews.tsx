import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n';
import { EmptyState } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { OfflineState } from '../states/OfflineState';
import { Banner } from '../status/Banner';
import type { RequestProblem } from './useRequestProblem';

interface RequestProblemProps {
  problem: RequestProblem;
  offlineMessage: string;
  onRetry(): void;
}

/** Fills a screen that has no data to show. */
export function RequestFallback({
  problem,
  offlineMessage,
  onRetry,
}: RequestProblemProps) {
  const { t } = useTranslation();

  if (problem === 'offline') {
    return <OfflineState message={offlineMessage} />;
  }
  if (problem === 'trip_unsent') {
    return (
      <EmptyState
        illustration="server"
        title={t('tripUnsent.title')}
        message={t('tripUnsent.message')}
      />
    );
  }
  return <ErrorState message={getErrorMessage(problem)} onRetry={onRetry} />;
}

/** Sits above data that may be out of date. */
export function RequestBanner({
  problem,
  offlineMessage,
  onRetry,
}: RequestProblemProps) {
  const { t } = useTranslation();

  if (problem === 'offline') {
    return (
      <Banner
        icon={CloudOff}
        title={t('offline.title')}
        message={offlineMessage}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={getErrorMessage(problem)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
