import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { showErrorToast } from '../../../components';
import { useServices } from '../../../platform/ServicesContext';
import { getTripDataKey, PersistedStore } from '../../../store';

interface DismissedAssets {
  /** Null until they have been read from storage. */
  dismissedIds: Set<string> | null;
  dismissAssets(assetIds: string[]): void;
  restoreAssets(): void;
}

export function useDismissedAssets(tripId: string): DismissedAssets {
  const { storage } = useServices();
  const store = useMemo(
    () =>
      new PersistedStore(
        storage,
        getTripDataKey(tripId, 'dismissedSuggestions'),
        {
          assetIds: [] as string[],
        },
      ),
    [storage, tripId],
  );
  const [isLoaded, setIsLoaded] = useState(false);
  const { assetIds } = useSyncExternalStore(
    listener => store.subscribe(listener),
    () => store.getState(),
  );

  useEffect(() => {
    void store
      .loadState()
      .catch(showErrorToast)
      .finally(() => setIsLoaded(true));
  }, [store]);

  return {
    dismissedIds: useMemo(
      () => (isLoaded ? new Set(assetIds) : null),
      [assetIds, isLoaded],
    ),
    dismissAssets: ids => {
      store
        .updateState(state => ({ assetIds: [...state.assetIds, ...ids] }))
        .catch(showErrorToast);
    },
    restoreAssets: () => {
      store.updateState(() => ({ assetIds: [] })).catch(showErrorToast);
    },
  };
}
