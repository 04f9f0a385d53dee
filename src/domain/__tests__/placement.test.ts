import { createStepFixture, createTripFixture } from '../../../dev/fixtures';
import { getLocalDate } from '../days';
import {
  derivePlacement,
  findPreviousLocatedStep,
  findStopPlaceName,
  findTripForDate,
} from '../placement';

const FLORENCE = { lat: 43.773, lon: 11.256 };
const TOKYO = { lat: 35.7, lon: 139.7 };
const NOW = { takenAt: '2026-12-01T10:00:00.000Z', utcOffsetMinutes: 60 };

const createClock = text => ({
  type: 'clock',
  clockMs: Date.parse(`${text}Z`),
});

function derivePlacementOf(captures, overrides = {}) {
  return derivePlacement({
    captures,
    currentTime: NOW,
    isTimeManual: false,
    manualPosition: null,
    otherSteps: [],
    ...overrides,
  });
}

describe('derivePlacement', () => {
  test('takes the first medium that has both a position and a time', () => {
    const placement = derivePlacementOf([
      { position: null, captureTime: createClock('2026-06-08T08:00') },
      { position: TOKYO, captureTime: null },
      { position: FLORENCE, captureTime: createClock('2026-06-09T11:20') },
      { position: TOKYO, captureTime: createClock('2026-06-10T09:00') },
    ]);

    expect(placement).toEqual({
      position: FLORENCE,
      takenAt: '2026-06-09T09:20:00.000Z',
      utcOffsetMinutes: 120,
    });
  });

  test('keeps the current time and has no position without metadata', () => {
    expect(derivePlacementOf([{ position: null, captureTime: null }])).toEqual({
      ...NOW,
      position: null,
    });
  });

  describe('a UTC video taken after a photo at -08:00, both without GPS', () => {
    const photo = {
      position: null,
      captureTime: {
        type: 'zoned',
        instantMs: Date.parse('2026-11-23T16:09:00-08:00'),
        utcOffsetMinutes: -480,
      },
    };
    const video = {
      position: null,
      captureTime: {
        type: 'instant',
        instantMs: Date.parse('2026-11-24T04:47:00Z'),
      },
    };

    test("is on the photo's day in one step", () => {
      expect(getLocalDate(derivePlacementOf([video, photo]))).toBe(
        '2026-11-23',
      );
    });

    test("is on the photo's day in a step of its own", () => {
      const placement = derivePlacementOf([video], {
        otherSteps: [derivePlacementOf([photo])],
      });

      expect(getLocalDate(placement)).toBe('2026-11-23');
    });
  });

  test("a pin gives its time zone to a camera's wall clock", () => {
    const captures = [
      { position: null, captureTime: createClock('2026-06-09T11:20') },
    ];

    expect(derivePlacementOf(captures, { manualPosition: TOKYO })).toEqual({
      position: TOKYO,
      takenAt: '2026-06-09T02:20:00.000Z',
      utcOffsetMinutes: 540,
    });
  });

  test('a pin leaves the instant of a text-only step unchanged', () => {
    expect(derivePlacementOf([], { manualPosition: TOKYO })).toMatchObject({
      takenAt: NOW.takenAt,
      utcOffsetMinutes: 540,
    });
  });

  test('a manual time keeps its wall clock when a photo supplies the position', () => {
    const captures = [
      { position: TOKYO, captureTime: createClock('2026-06-09T11:20') },
    ];

    expect(derivePlacementOf(captures, { isTimeManual: true })).toMatchObject({
      takenAt: '2026-12-01T02:00:00.000Z',
      utcOffsetMinutes: 540,
    });
  });
});

describe('findStopPlaceName', () => {
  const namedStep = createStepFixture({ placeName: 'Florence' });
  const createLaterStep = lat => ({
    id: 'new',
    takenAt: '2026-06-09T15:00:00Z',
    position: { lat, lon: FLORENCE.lon },
  });

  test('returns the name of a step 300 m away', () => {
    expect(findStopPlaceName(createLaterStep(43.7757), [namedStep])).toBe(
      'Florence',
    );
  });

  test('returns null 5 km away', () => {
    expect(findStopPlaceName(createLaterStep(43.818), [namedStep])).toBeNull();
  });
});

test('findPreviousLocatedStep skips steps that need a location', () => {
  const steps = [
    createStepFixture({ id: 'first' }),
    createStepFixture({ id: 'second' }),
    createStepFixture({ id: 'unlocated', position: null }),
    createStepFixture({ id: 'current' }),
    createStepFixture({ id: 'later' }),
  ];

  expect(findPreviousLocatedStep(steps, 'current').id).toBe('second');
});

test.each([
  ['inside a finished trip', '2026-06-20', 'june'],
  ['inside a trip without an end', '2026-12-24', 'open'],
  ['inside two trips', '2026-10-03', 'weekend'],
  ['outside every trip', '2026-05-30', 'june'],
])('findTripForDate for a date %s', (_name, date, expectedId) => {
  const trips = [
    { id: 'open', startDate: '2026-09-01', endDate: null },
    { id: 'weekend', startDate: '2026-10-03', endDate: '2026-10-04' },
    { id: 'june', startDate: '2026-06-01', endDate: '2026-06-20' },
  ].map(createTripFixture);

  expect(findTripForDate(trips, date).id).toBe(expectedId);
});
