import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getDeviceDate } from '../../../domain/days';
import {
  createAddedAssetMatcher,
  getTripTimeRange,
  type TimeRange,
} from '../../../domain/libraryAssets';
import {
  groupSuggestions,
  type SuggestionGroup,
} from '../../../domain/suggestions';
import { useSyncClient, useTrip } from '../../../hooks';
import type { LibraryAsset, PhotoLibrary } from '../../../platform/files';
import { useServices } from '../../../platform/ServicesContext';

const PAGE_SIZE = 1000;

export type Suggestions =
  | { status: 'loading' }
  | { status: 'error'; cause: 'library' | 'trip' }
  | { status: 'ready'; groups: SuggestionGroup[]; dismissedCount: number };

interface SuggestionOptions {
  tripId: string;
  access: { isGranted: boolean; key: string };
  dismissedIds: Set<string> | null;
}

async function listAssetsInRange(
  photoLibrary: PhotoLibrary,
  range: TimeRange,
): Promise<LibraryAsset[]> {
  const assets: LibraryAsset[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...range, limit: PAGE_SIZE, cursor };
    const page = await photoLibrary.listAssets(query);
    assets.push(...page.assets);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return assets;
}

export function useSuggestions(options: SuggestionOptions): {
  suggestions: Suggestions;
  reload(): Promise<unknown>;
} {
  const { tripId, access, dismissedIds } = options;
  const client = useSyncClient();
  const { photoLibrary } = useServices();
  const tripState = useTrip(tripId);
  const today = getDeviceDate();
  const range =
    tripState.status === 'ready' && getTripTimeRange(tripState.trip, today);

  const {
    data: assets,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['tripAssets', range, access.key],
    queryFn:
      range && access.isGranted
        ? () => listAssetsInRange(photoLibrary, range)
        : skipToken,
    gcTime: 0,
  });

  const suggestions = useMemo((): Suggestions => {
    if (tripState.status === 'error' || tripState.status === 'missing') {
      return { status: 'error', cause: 'trip' };
    }
    if (tripState.status === 'loading' || !assets || !dismissedIds) {
      return isError
        ? { status: 'error', cause: 'library' }
        : { status: 'loading' };
    }
    const { trip, steps } = tripState;
    const isAdded = createAddedAssetMatcher(steps, client.getInstallationId());
    const newAssets = assets.filter(asset => !isAdded(asset));
    const shownAssets = newAssets.filter(({ id }) => !dismissedIds.has(id));
    return {
      status: 'ready',
      groups: groupSuggestions({ assets: shownAssets, trip, steps, today }),
      dismissedCount: newAssets.length - shownAssets.length,
    };
  }, [assets, client, dismissedIds, isError, today, tripState]);

  return {
    suggestions,
    reload: () => (range ? refetch() : client.trips.refreshTrip(tripId)),
  };
}
