import {
  computeCameraTarget,
  computeSpan,
  normalizeBounds,
  splitAtAntimeridian,
} from '../map/geometry';

const frame = { width: 256, height: 512 };

function createRoute(longitudes) {
  return longitudes.map(lon => ({ lat: 0, lon }));
}

test.each([
  ['no crossing', [10, 20], [[10, 20]]],
  [
    'an eastward crossing',
    [170, 190],
    [
      [170, 180],
      [-180, -170],
    ],
  ],
  [
    'a westward crossing',
    [190, 170],
    [
      [-170, -180],
      [180, 170],
    ],
  ],
  ['a single position', [10], []],
])('splits a route with %s', (_name, longitudes, expectedLines) => {
  expect(splitAtAntimeridian(createRoute(longitudes))).toEqual(
    expectedLines.map(createRoute),
  );
});

test('interpolates the latitude of a crossing', () => {
  const [line] = splitAtAntimeridian([
    { lat: -20, lon: 170 },
    { lat: 20, lon: 190 },
  ]);
  expect(line[1].lat).toBeCloseTo(0);
});

test('fits bounds that cross the 180th meridian', () => {
  const bounds = { west: 145, east: 235, south: -10, north: 10 };
  expect(
    computeCameraTarget({ type: 'bounds', bounds, maxZoom: 12 }, frame),
  ).toEqual({ center: { lat: expect.closeTo(0), lon: -170 }, zoom: 2 });
});

test('fits a single position at the maximum zoom', () => {
  const bounds = { west: 8, east: 8, south: 46, north: 46 };
  expect(
    computeCameraTarget({ type: 'bounds', bounds, maxZoom: 12 }, frame),
  ).toEqual({ center: { lat: expect.closeTo(46), lon: 8 }, zoom: 12 });
});

test('computes the span of a frame', () => {
  expect(computeSpan({ lat: 0, lon: 0 }, 2, frame)).toEqual({
    latitudeDelta: expect.closeTo(2 * 66.513),
    longitudeDelta: 90,
  });
});

test.each([
  [170, -170],
  [-190, -170],
  [170, 190],
])('normalizes bounds from %i to %i', (west, east) => {
  expect(normalizeBounds({ west, east, south: 0, north: 1 })).toMatchObject({
    west: 170,
    east: 190,
  });
});
