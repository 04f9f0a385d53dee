import { useEffect, useRef, useState } from 'react';

import { usePermission } from '../../../components';
import type { PermissionStatus } from '../../../platform/device';
import { useServices } from '../../../platform/ServicesContext';

interface LibraryAccess {
  status: PermissionStatus | null;
  isGranted: boolean;
  /** Changes whenever the user may have changed which assets the app sees. */
  key: string;
  request(): void;
  openSettings(): void;
  extendSelection(): void;
}

/** Asks for the library permission once, as soon as the screen opens. */
export function useLibraryAccess(): LibraryAccess {
  const { photoLibrary } = useServices();
  const { status, isGranted, request, openSettings } =
    usePermission('photoLibrary');
  const [revision, setRevision] = useState(0);
  const hasRequested = useRef(false);

  useEffect(() => {
    if (status === 'requestable' && !hasRequested.current) {
      hasRequested.current = true;
      void request();
    }
  }, [request, status]);

  async function extendSelection() {
    await photoLibrary.extendLimitedSelection();
    setRevision(previous => previous + 1);
  }

  return {
    status,
    isGranted,
    key: `${status}/${revision}`,
    request,
    openSettings,
    extendSelection,
  };
}
