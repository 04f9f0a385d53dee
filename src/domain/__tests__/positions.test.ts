import fc from 'fast-check';

import { computeDistanceKm } from '../geometry';
import { approximatePosition, isApproximatePosition } from '../positions';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };
const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90e5, max: 90e5 }).map(value => value / 1e5),
  lon: fc.integer({ min: -180e5, max: 180e5 }).map(value => value / 1e5),
});

test('an approximate position is within 5 km', () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const approximate = approximatePosition(position);
      expect(computeDistanceKm(position, approximate)).toBeLessThan(5);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an approximate position is recognised', () => {
  fc.assert(
    fc.property(positionArbitrary, position =>
      isApproximatePosition(approximatePosition(position)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('two addresses in one district become the same position', () => {
  expect(approximatePosition({ lat: 43.7731, lon: 11.256 })).toEqual(
    approximatePosition({ lat: 43.7652, lon: 11.25 }),
  );
});

test('an exact position is not approximate', () => {
  expect(isApproximatePosition({ lat: 43.7731, lon: 11.256 })).toBe(false);
});
