import { create } from 'zustand';

import { type ApiError, type SyncPage, toApiError } from '../../src/api';
import type { Trip } from '../../src/domain/types';
import {
  pullTripChanges,
  type SyncCursor,
} from '../../src/sync/trips/pullTripChanges';
import {
  EMPTY_TRIP_CONTENT,
  mergeTripChanges,
  toTripChanges,
  type TripChanges,
  type TripContent,
} from '../../src/sync/trips/tripContent';
import { CoalescedTask } from '../../src/sync/util/tasks';
import { linkApi } from './api';
import { pageData, tripId } from './pageData';
import { useVisitorStore } from './visitorStore';

interface TripState {
  trip: Trip;
  content: TripContent;
  /** False while only the first HTML's steps and some sync pages are loaded. */
  isComplete: boolean;
  syncError: ApiError | null;
  /** Steps created after this instant are marked "New". */
  newSinceMs: number | null;
}

const { firstPage } = pageData;

export const useTripStore = create<TripState>()(() => ({
  trip: firstPage.trip,
  content: mergeTripChanges(EMPTY_TRIP_CONTENT, toTripChanges(firstPage)),
  isComplete: false,
  syncError: null,
  newSinceMs: useVisitorStore.getState().newestStepMs,
}));

let cursor: SyncCursor = { epoch: firstPage.epoch, revision: 0 };

export function applyTripChanges(changes: Partial<TripChanges>): void {
  useTripStore.setState(({ content }) => ({
    content: mergeTripChanges(content, {
      steps: [],
      deletedStepIds: [],
      comments: [],
      deletedCommentIds: [],
      ...changes,
    }),
  }));
}

function applyPage(page: SyncPage): void {
  applyTripChanges(toTripChanges(page));
  useTripStore.setState({ trip: page.trip });
  cursor = { epoch: page.epoch, revision: page.revision };
}

function resetContent(epoch: string): void {
  useTripStore.setState({ content: EMPTY_TRIP_CONTENT, isComplete: false });
  cursor = { epoch, revision: 0 };
}

/** Uses the server's timestamps, because the browser's clock may be wrong. */
function recordVisit(): void {
  const { content, newSinceMs } = useTripStore.getState();
  const newestStepMs = [...content.steps.values()].reduce(
    (newestMs, step) => Math.max(newestMs, Date.parse(step.createdAt)),
    0,
  );
  if (document.visibilityState === 'visible') {
    useVisitorStore.setState({ newestStepMs });
  }
  useTripStore.setState({ newSinceMs: newSinceMs ?? newestStepMs });
}

const syncTask = new CoalescedTask(async () => {
  try {
    await pullTripChanges(linkApi, tripId, cursor, {
      onPage: applyPage,
      onEpochChange: resetContent,
    });
    useTripStore.setState({ isComplete: true, syncError: null });
    recordVisit();
  } catch (error) {
    useTripStore.setState({ syncError: toApiError(error) });
  }
});

/** Never rejects; a failure is stored as `syncError`. */
export function syncTrip(): Promise<void> {
  return syncTask.requestRun(tripId);
}
