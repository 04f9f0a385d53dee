import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getMediaManifest, type MediaManifestEntry } from '../../../api';
import { useTripApi } from '../../../hooks';
import type { TripMedia } from '../jobs/tripMedia';

const queryKeys = {
  mediaManifest: (tripId: string, mediaIds: string[]) => [
    'mediaManifest',
    tripId,
    mediaIds.join(),
  ],
};

/** Fetches again whenever the trip's ready media change. */
export function useMediaManifest(
  tripId: string,
  tripMedia: TripMedia[],
): UseQueryResult<MediaManifestEntry[]> {
  const api = useTripApi(tripId);
  const queryKey = useMemo(
    () =>
      queryKeys.mediaManifest(
        tripId,
        tripMedia.map(({ media }) => media.id),
      ),
    [tripId, tripMedia],
  );

  return useQuery({
    queryKey,
    queryFn:
      api && tripMedia.length > 0
        ? () => getMediaManifest(api, tripId)
        : skipToken,
  });
}
