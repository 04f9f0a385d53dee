import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?(): void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="error"
      title={title ?? t('errorTitle')}
      message={message}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
