import { useEffect } from 'react';

import { useSyncClient } from '../../../hooks';
import { useServices } from '../../../platform/ServicesContext';
import { openNotification } from '../openNotification';

/** Includes the press that started the app. Navigation must be ready. */
export function useNotificationPresses(): void {
  const client = useSyncClient();
  const { notificationPresenter } = useServices();

  useEffect(
    () =>
      notificationPresenter.onPress(target => openNotification(client, target)),
    [client, notificationPresenter],
  );
}
