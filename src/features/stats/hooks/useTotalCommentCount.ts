import { useSyncExternalStore } from 'react';

import type { Step } from '../../../domain/types';
import { useSyncClient } from '../../../hooks';

export function useTotalCommentCount(steps: Step[]): number {
  const client = useSyncClient();
  return useSyncExternalStore(client.subscribe, () =>
    steps.reduce(
      (total, { tripId, id }) =>
        total + client.selectors.trips.listComments(tripId, id).length,
      0,
    ),
  );
}
