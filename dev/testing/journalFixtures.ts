import type { Media, Step, Trip } from '../../src/domain/types';

const MS_PER_HOUR = 3_600_000;

export function createTripFixture(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    title: 'Alps to Sicily',
    description: null,
    startDate: '2026-06-01',
    endDate: '2026-06-20',
    ownerId: 'lea',
    authors: [
      { id: 'lea', name: 'Lea', isActive: true },
      { id: 'jonas', name: 'Jonas', isActive: true },
    ],
    stepCount: 9,
    distanceKm: 1140,
    coverMediaId: null,
    coverColor: null,
    ...overrides,
  };
}

export function createMediaFixture(overrides: Partial<Media> = {}): Media {
  return {
    id: 'media-1',
    kind: 'photo',
    width: 3000,
    height: 4000,
    durationSec: null,
    takenAt: null,
    order: 0,
    dominantColor: '#5B7C99',
    processingState: 'ready',
    ...overrides,
  };
}

export function createStepFixture(overrides: Partial<Step> = {}): Step {
  return {
    id: 'step-1',
    tripId: 'trip-1',
    authorId: 'lea',
    position: { lat: 43.773, lon: 11.256 },
    placeName: null,
    takenAt: '2026-06-09T09:20:00Z',
    utcOffsetMinutes: 120,
    text: '',
    createdAt: '2026-06-09T18:00:00Z',
    media: [],
    syncState: 'synced',
    ...overrides,
  };
}

/** Three steps a day of five photos each, about 20 km apart. */
export function createStepSeries(stepCount: number): Step[] {
  const startMs = Date.parse('2026-06-01T00:00:00Z');
  return Array.from({ length: stepCount }, (_step, index) =>
    createStepFixture({
      id: `step-${index}`,
      placeName: `Place ${index}`,
      position: {
        lat: 20 + 5 * Math.sin(index / 25),
        lon: -100 + index * 0.07,
      },
      takenAt: new Date(startMs + index * 8 * MS_PER_HOUR).toISOString(),
      media: Array.from({ length: 5 }, (_media, order) =>
        createMediaFixture({ id: `media-${index}-${order}`, order }),
      ),
    }),
  );
}
