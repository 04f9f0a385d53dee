import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
  onRetry?(): void;
}

export function OfflineState({ message, onRetry }: OfflineStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="offline"
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
