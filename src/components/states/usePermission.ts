import { useCallback, useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../../platform/device';
import { useServices } from '../../platform/ServicesContext';

export interface Permission {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  isGranted: boolean;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Checks again on foreground, since the user may return from system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, lifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function checkStatus() {
      const checked = await permissions.checkPermission(name);
      // On Android only a request reveals `blocked`; a check says `requestable`.
      setStatus(previous =>
        previous === 'blocked' && checked === 'requestable'
          ? previous
          : checked,
      );
    }
    void checkStatus();
    return lifecycle.subscribe(isForeground => {
      if (isForeground) {
        void checkStatus();
      }
    });
  }, [lifecycle, name, permissions]);

  const request = useCallback(async () => {
    const requested = await permissions.requestPermission(name);
    setStatus(requested);
    return requested;
  }, [name, permissions]);

  return {
    status,
    isGranted: status === 'granted' || status === 'limited',
    request,
    openSettings: () => permissions.openSettings(),
  };
}
