import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { toApiError, type ApiErrorCode } from '../../api';
import { useNetworkState, useOutboxEntries, useSession } from '../../hooks';

export type RequestProblem = ApiErrorCode | 'offline' | 'trip_unsent';

/** Why an author's `query` has no current answer; null if it has one or is fetching. */
export function useRequestProblem(
  query: UseQueryResult<unknown>,
): RequestProblem | null {
  const { isConnected } = useNetworkState();
  const session = useSession();

  if (!isConnected) {
    return 'offline';
  }
  if (!query.isEnabled) {
    return session ? 'not_found' : 'invalid_token';
  }
  return query.error && !query.isFetching ? toApiError(query.error).code : null;
}

/** Also covers a trip that is still in the outbox, and refetches once it was sent. */
export function useTripRequestProblem(
  tripId: string,
  query: UseQueryResult<unknown>,
): RequestProblem | null {
  const problem = useRequestProblem(query);
  const isTripPending = useOutboxEntries(tripId).some(
    entry => entry.operation === 'saveTrip',
  );
  const { refetch, isEnabled } = query;

  useEffect(() => {
    if (isEnabled && !isTripPending) {
      void refetch({ cancelRefetch: false });
    }
  }, [isEnabled, isTripPending, refetch]);

  return problem === 'not_found' && isTripPending ? 'trip_unsent' : problem;
}
