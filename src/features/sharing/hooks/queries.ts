import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import {
  createShareLink,
  getShareLink,
  getTripStats,
  removeFollower,
  revokeShareLink,
} from '../../../api';
import { showErrorToast } from '../../../components';
import { requireApi } from '../../../components/remote';
import { useTripApi } from '../../../hooks';

const queryKeys = {
  shareLink: (tripId: string) => ['shareLink', tripId],
  stats: (tripId: string) => ['tripStats', tripId],
};

export function useShareLink(tripId: string) {
  const api = useTripApi(tripId);
  return useQuery({
    queryKey: queryKeys.shareLink(tripId),
    queryFn: api ? () => getShareLink(api, tripId) : skipToken,
  });
}

/** Only authors may request them. */
export function useTripStats(tripId: string, isEnabled = true) {
  const api = useTripApi(tripId);
  return useQuery({
    queryKey: queryKeys.stats(tripId),
    queryFn: api && isEnabled ? () => getTripStats(api, tripId) : skipToken,
  });
}

/** Refetches after a failure too, since only the reply may have been lost. */
function useAccessMutation<Input = void>(
  tripId: string,
  sendRequest: (api: AxiosInstance, input: Input) => Promise<unknown>,
) {
  const api = useTripApi(tripId);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(requireApi(api), input),
    onError: showErrorToast,
    onSettled: () =>
      Promise.all(
        [queryKeys.shareLink(tripId), queryKeys.stats(tripId)].map(queryKey =>
          queryClient.invalidateQueries({ queryKey, refetchType: 'all' }),
        ),
      ),
  });
}

/** A new link also revokes the current one. */
export function useShareLinkCreation(tripId: string) {
  return useAccessMutation(tripId, api => createShareLink(api, tripId));
}

export function useShareLinkRevocation(tripId: string) {
  return useAccessMutation(tripId, api => revokeShareLink(api, tripId));
}

export function useFollowerRemoval(tripId: string) {
  return useAccessMutation<string>(tripId, removeFollower);
}
