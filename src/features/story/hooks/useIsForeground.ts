import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../../platform/ServicesContext';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(
    useCallback(listener => lifecycle.subscribe(listener), [lifecycle]),
    () => lifecycle.isForeground(),
  );
}
