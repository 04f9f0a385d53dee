import { useQuery } from '@tanstack/react-query';

import { useSyncClient } from '../../../hooks';

/** Syncs the trip to learn why step `stepId` is not cached; again on reconnect. */
export function useStepLookup(tripId: string, stepId: string) {
  const client = useSyncClient();
  return useQuery({
    queryKey: ['stepLookup', tripId, stepId],
    queryFn: () => client.trips.resolveStep(tripId, stepId),
    gcTime: 0,
  });
}
