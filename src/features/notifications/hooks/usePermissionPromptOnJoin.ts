import { useEffect, useRef } from 'react';

import { useFollowedTrips, useSession, useSettings } from '../../../hooks';
import { useServices } from '../../../platform/ServicesContext';

/** Asks when the user follows a trip or joins as a co-author, and never at launch. */
export function usePermissionPromptOnJoin(): void {
  const { permissions } = useServices();
  const { notificationsEnabled } = useSettings();
  const isCoauthor = useSession()?.role === 'coauthor';
  const membershipCount = useFollowedTrips().length + (isCoauthor ? 1 : 0);
  const previousCount = useRef(membershipCount);

  useEffect(() => {
    async function requestPermission() {
      const status = await permissions.checkPermission('notifications');
      if (status === 'requestable') {
        await permissions.requestPermission('notifications');
      }
    }
    if (notificationsEnabled && membershipCount > previousCount.current) {
      void requestPermission();
    }
    previousCount.current = membershipCount;
  }, [membershipCount, notificationsEnabled, permissions]);
}
