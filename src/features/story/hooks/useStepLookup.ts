import { useQuery } from '@tanstack/react-query';

import { useNetworkState, useSyncClient } from '../../../hooks';

/** Syncs the trip to learn why step `stepId` is not cached; again on reconnect. */
export function useStepLookup(tripId: string, stepId: string) {
  const client = useSyncClient();
  const { isConnected } = useNetworkState();
  return useQuery({
    queryKey: ['stepLookup', tripId, stepId, isConnected],
    queryFn: () => client.trips.resolveStep(tripId, stepId),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
}
