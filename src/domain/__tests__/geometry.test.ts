import fc from 'fast-check';

import {
  computeBounds,
  computeDistanceKm,
  computeRouteDistanceKm,
  normalizeLongitude,
  unwrapRoute,
} from '../geometry';

const TOKYO = { lat: 35.7, lon: 139.7 };
const HONOLULU = { lat: 21.3, lon: -157.9 };

const positionArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const routeArbitrary = fc.array(positionArbitrary, { minLength: 1 });
const PROPERTY_OPTIONS = { seed: 1 };

describe('a route across the Pacific', () => {
  test('measures about 6,200 km', () => {
    expect(computeRouteDistanceKm([TOKYO, HONOLULU])).toBeCloseTo(6200, -2);
  });

  test.each([
    ['eastward', [TOKYO, HONOLULU]],
    ['westward', [HONOLULU, TOKYO]],
  ])('has bounds across the 180th meridian, %s', (_direction, positions) => {
    expect(computeBounds(unwrapRoute(positions))).toEqual({
      south: 21.3,
      north: 35.7,
      west: expect.closeTo(139.7),
      east: expect.closeTo(202.1),
    });
  });
});

test('antipodes are half a circumference apart', () => {
  expect(
    computeDistanceKm({ lat: 10, lon: 20 }, { lat: -10, lon: -160 }),
  ).toBeCloseTo(20015, 0);
});

test('an empty route has no bounds', () => {
  expect(computeBounds([])).toBeNull();
});

test('bounds of a route around the world span one turn', () => {
  const lons = [0, 120, -120, 0, 120];
  const bounds = computeBounds(unwrapRoute(lons.map(lon => ({ lat: 0, lon }))));
  expect(bounds.east - bounds.west).toBe(360);
});

test.each([
  [180, -180],
  [-180, -180],
  [202, -158],
  [-541, 179],
])('longitude %d normalizes to %d', (lon, expectedLon) => {
  expect(normalizeLongitude(lon)).toBe(expectedLon);
});

test('no leg of an unwrapped route spans more than 180 degrees', () => {
  fc.assert(
    fc.property(routeArbitrary, positions => {
      const route = unwrapRoute(positions);
      return route
        .slice(1)
        .every(({ lon }, index) => Math.abs(lon - route[index].lon) < 180.001);
    }),
    PROPERTY_OPTIONS,
  );
});

test('unwrapping moves no position on the globe', () => {
  fc.assert(
    fc.property(routeArbitrary, positions =>
      unwrapRoute(positions).every(
        (position, index) =>
          computeDistanceKm(position, positions[index]) < 0.001,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
