import { skipToken, useQuery } from '@tanstack/react-query';

import { getTripStats, type TripStats } from '../../../api';
import { useTripApi } from '../../../hooks';

function indexViewCounts(stats: TripStats): Map<string, number> {
  return new Map(stats.steps.map(step => [step.stepId, step.viewCount]));
}

/** View counts by step id. Only authors may request them. */
export function useViewCounts(tripId: string, isEnabled: boolean) {
  const api = useTripApi(tripId);
  return useQuery({
    queryKey: ['tripStats', tripId],
    queryFn: api && isEnabled ? () => getTripStats(api, tripId) : skipToken,
    select: indexViewCounts,
  });
}
