import { showErrorToast, usePermission } from '../../../components';
import { useSettings, useSyncClient } from '../../../hooks';

interface NotificationSetting {
  /** True only when both the setting and the system permission are on. */
  isEnabled: boolean;
  isBlocked: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function useNotificationSetting(): NotificationSetting {
  const client = useSyncClient();
  const { notificationsEnabled } = useSettings();
  const permission = usePermission('notifications');
  const isBlocked = permission.status === 'blocked';

  async function setEnabled(isEnabled: boolean) {
    await client.settings
      .updateSettings({ notificationsEnabled: isEnabled })
      .catch(showErrorToast);
    if (isEnabled && !permission.isGranted) {
      await (isBlocked ? permission.openSettings() : permission.request());
    }
  }

  return {
    isEnabled: notificationsEnabled && permission.isGranted,
    isBlocked,
    setEnabled,
  };
}
