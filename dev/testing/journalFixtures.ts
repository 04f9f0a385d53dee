import type { Trip } from '../../src/domain/types';
import type { SyncSummary, TripListEntry } from '../../src/sync';
import { createTripFixture } from '../fixtures';

export function createTripEntryFixture(overrides: {
  trip?: Partial<Trip>;
  sync?: Partial<SyncSummary>;
}): TripListEntry {
  return {
    trip: createTripFixture(overrides.trip),
    viewer: { role: 'owner', id: 'lea' },
    isEnded: false,
    serverUrl: 'https://trips.example.org',
    sync: {
      state: 'synced',
      pendingCount: 0,
      uploadedMediaCount: 0,
      totalMediaCount: 0,
      needsLocation: false,
      hasConflict: false,
      ...overrides.sync,
    },
  };
}

export const SAMPLE_TRIP_ENTRIES = [
  createTripEntryFixture({
    trip: { coverMediaId: 'cover-italy' },
    sync: { state: 'uploading', uploadedMediaCount: 2, totalMediaCount: 8 },
  }),
  createTripEntryFixture({
    trip: {
      id: 'trip-2',
      title: 'Autumn in Japan',
      startDate: '2025-11-02',
      endDate: '2025-11-24',
      stepCount: 31,
      coverMediaId: 'cover-japan',
    },
  }),
  createTripEntryFixture({
    trip: {
      id: 'trip-3',
      title: 'Iceland ring road',
      startDate: '2025-08-08',
      endDate: '2025-08-19',
      stepCount: 17,
      coverMediaId: 'cover-iceland',
    },
  }),
];
