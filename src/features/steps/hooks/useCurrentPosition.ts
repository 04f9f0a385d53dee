import { useState } from 'react';

import { usePermission } from '../../../components';
import type { Position } from '../../../domain/types';
import { useServices } from '../../../platform/ServicesContext';

export type LocatingStatus = 'idle' | 'locating' | 'denied' | 'failed';

interface CurrentPosition {
  status: LocatingStatus;
  /** Resolves to null when `status` explains why there is no position. */
  findPosition(): Promise<Position | null>;
  openSettings(): void;
}

export function useCurrentPosition(): CurrentPosition {
  const { location } = useServices();
  const permission = usePermission('location');
  const [status, setStatus] = useState<LocatingStatus>('idle');

  async function findPosition() {
    setStatus('locating');
    const permissionStatus = await permission.request();
    if (permissionStatus !== 'granted' && permissionStatus !== 'limited') {
      setStatus('denied');
      return null;
    }
    const position = await location.getCurrentPosition().catch(() => null);
    setStatus(position ? 'idle' : 'failed');
    return position;
  }

  return {
    status: status === 'denied' && permission.isGranted ? 'idle' : status,
    findPosition,
    openSettings: permission.openSettings,
  };
}
