import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildMediaUrl } from '../../../api';
import { buildShareUrl, type ShareLink } from '../../../domain/links';
import { useSyncClient } from '../../../hooks';
import type { ServerInfo } from '../../../sync';
import type { TripPreview } from '../components/TripPreviewCard';

const queryKeys = {
  serverCheck: (serverUrl: string | null) => ['serverCheck', serverUrl],
  tripPreview: (link: ShareLink | null) => ['tripPreview', link],
};

export function useServerCheck(
  serverUrl: string | null,
): UseQueryResult<ServerInfo> {
  const client = useSyncClient();

  return useQuery({
    queryKey: queryKeys.serverCheck(serverUrl),
    queryFn: serverUrl
      ? () => client.session.checkServer(serverUrl)
      : skipToken,
    gcTime: 0,
  });
}

export function useTripPreview(
  link: ShareLink | null,
): UseQueryResult<TripPreview> {
  const client = useSyncClient();

  async function fetchPreview(shareLink: ShareLink): Promise<TripPreview> {
    const trip = await client.following.previewTrip(shareLink);
    const shareUrl = buildShareUrl(shareLink.serverUrl, shareLink.shareToken);
    const coverUri =
      trip.coverMediaId &&
      buildMediaUrl(shareUrl, trip.coverMediaId, 'thumbnail');
    return { trip, coverUri };
  }

  return useQuery({
    queryKey: queryKeys.tripPreview(link),
    queryFn: link ? () => fetchPreview(link) : skipToken,
    gcTime: 0,
  });
}
