import { useMemo } from 'react';

import { isAuthor, type Viewer } from '../../../domain/permissions';
import { useTripStats } from '../../sharing';

interface ViewCounts {
  /** Empty for a follower, who may not request the stats. */
  countsByStepId: Map<string, number>;
  refetchCounts(): void;
}

export function useViewCounts(tripId: string, viewer: Viewer): ViewCounts {
  const isEnabled = isAuthor(viewer);
  const { data: stats, refetch } = useTripStats(tripId, isEnabled);
  const countsByStepId = useMemo(
    () => new Map(stats?.steps.map(step => [step.stepId, step.viewCount])),
    [stats],
  );
  return {
    countsByStepId,
    refetchCounts: () => {
      if (isEnabled) {
        void refetch();
      }
    },
  };
}
