import { useTranslation } from 'react-i18next';

import type { PermissionStatus } from '../../platform/device';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionStateProps extends Omit<EmptyStateProps, 'action'> {
  status: PermissionStatus | null;
  onRequest(): void;
  onOpenSettings(): void;
}

export function PermissionState({
  status,
  onRequest,
  onOpenSettings,
  ...props
}: PermissionStateProps) {
  const { t } = useTranslation();
  const action =
    status === 'blocked'
      ? { label: t('actions.openSettings'), onPress: onOpenSettings }
      : { label: t('actions.allowAccess'), onPress: onRequest };

  return <EmptyState {...props} action={action} />;
}
