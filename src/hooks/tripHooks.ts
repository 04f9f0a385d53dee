import { useEffect, useState } from 'react';

import type { Comment } from '../domain/types';
import type {
  RestoreReport,
  TripListEntry,
  TripListStatus,
  TripState,
} from '../sync';
import { useSyncClient, useSyncSelector } from './useSyncClient';

/** A storage error reaches the error boundary instead of loading forever. */
function useOpenTrip(tripId: string): void {
  const client = useSyncClient();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  useEffect(() => {
    client.trips
      .openTrip(tripId)
      .catch((error: unknown) => setFailure({ error }));
  }, [client, tripId]);
  if (failure) {
    throw failure.error;
  }
}

export function useAuthoredTrips(): TripListEntry[] {
  return useSyncSelector(client =>
    client.selectors.trips.listEntries('authored'),
  );
}

export function useFollowedTrips(): TripListEntry[] {
  return useSyncSelector(client =>
    client.selectors.trips.listEntries('followed'),
  );
}

export function useTripListStatus(): TripListStatus {
  return useSyncSelector(client => client.selectors.app.getTripListStatus());
}

/** Reads the trip's summary without loading its steps. */
export function useTripEntry(tripId: string): TripListEntry | null {
  return useSyncSelector(client => client.selectors.trips.getEntry(tripId));
}

/** Shows the cached trip at once, and syncs it. */
export function useTrip(tripId: string): TripState {
  const { trips } = useSyncClient();
  useOpenTrip(tripId);
  useEffect(() => {
    void trips.refreshTrip(tripId);
  }, [trips, tripId]);
  return useSyncSelector(() => trips.getTripState(tripId));
}

export function useComments(tripId: string, stepId: string): Comment[] {
  useOpenTrip(tripId);
  return useSyncSelector(client =>
    client.selectors.trips.listComments(tripId, stepId),
  );
}

export function useCommentCount(tripId: string, stepId: string): number {
  return useComments(tripId, stepId).length;
}

export function useTripCommentCount(tripId: string): number {
  useOpenTrip(tripId);
  return useSyncSelector(client =>
    client.selectors.trips.countComments(tripId),
  );
}

export function useRestoreReports(): RestoreReport[] {
  return useSyncSelector(client => client.selectors.app.listRestoreReports());
}
