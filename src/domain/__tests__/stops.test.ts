import fc from 'fast-check';

import stopVectors from '../../../server/trips/tests/stop_vectors.json';
import { computeDistanceKm, computeRouteDistanceKm } from '../geometry';
import { sortSteps } from '../stepOrder';
import { groupStepsIntoStops, STOP_RADIUS_KM } from '../stops';

function computeStops(steps) {
  return groupStepsIntoStops(
    sortSteps(
      steps.map(({ lat, lon, ...step }) => ({
        ...step,
        position: { lat, lon },
      })),
    ),
  );
}

const stepsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    lat: fc.double({ min: 46, max: 46.03, noNaN: true }),
    lon: fc.double({ min: 8, max: 8.03, noNaN: true }),
    takenAt: fc
      .integer({ min: 1, max: 5 })
      .map(day => `2026-06-0${day}T12:00Z`),
  }),
  { selector: step => step.id },
);

describe.each(stopVectors)('$name', vector => {
  test('gives the stops of the server', () => {
    const stops = computeStops(vector.steps);
    expect(stops.map(stop => stop.steps.map(step => step.id))).toEqual(
      vector.expectedStops,
    );
  });

  test('gives the distance of the server', () => {
    const route = computeStops(vector.steps).map(stop => stop.position);
    expect(computeRouteDistanceKm(route)).toBeCloseTo(
      vector.expectedDistanceKm,
      5,
    );
  });
});

test('a step without a position neither joins nor splits a stop', () => {
  const position = { lat: 46, lon: 8 };
  const stops = groupStepsIntoStops([
    { id: 'a', position },
    { id: 'b', position: null },
    { id: 'c', position },
  ]);
  expect(stops.map(stop => stop.steps.map(step => step.id))).toEqual([
    ['a', 'c'],
  ]);
});

test('stops do not depend on the order in which steps arrive', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      expect(computeStops([...steps].reverse())).toEqual(computeStops(steps));
    }),
    { seed: 1 },
  );
});

test('every step lies within the radius of its stop', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps =>
      computeStops(steps).every(stop =>
        stop.steps.every(
          step =>
            computeDistanceKm(stop.position, step.position) <= STOP_RADIUS_KM,
        ),
      ),
    ),
    { seed: 1 },
  );
});
