import fc from 'fast-check';

import { createStepFixture } from '../../../dev/fixtures';
import { convertPointsToWorldUnits } from '../mercator';
import {
  buildPinIndex,
  clusterPins,
  computeFocusZoom,
  MAX_FOCUS_ZOOM,
  MIN_PIN_DISTANCE,
} from '../pins';
import { groupStepsIntoStops } from '../stops';

const FLORENCE = { lat: 43.773, lon: 11.256 };
const FIESOLE = { lat: 43.806, lon: 11.293 };
const ROME = { lat: 41.89, lon: 12.492 };
const ITALY = { south: 36, west: 6, north: 47, east: 19 };

function createStops(positions) {
  return groupStepsIntoStops(
    positions.map((position, index) =>
      createStepFixture({ id: `step-${index}`, position }),
    ),
  );
}

function computeClusters(positions, viewport) {
  return clusterPins(buildPinIndex(createStops(positions)), viewport);
}

test('a route A, B, A shows one pin for A', () => {
  const nearFlorence = { lat: 43.78, lon: 11.256 };
  const { pins } = buildPinIndex(createStops([FLORENCE, ROME, nearFlorence]));
  expect(pins.map(pin => pin.stops.length)).toEqual([2, 1]);
});

test.each([
  [6, [2, 1]],
  [13, [1, 1, 1]],
])('at zoom %d the clusters hold %j pins', (zoom, expectedCounts) => {
  const clusters = computeClusters([FLORENCE, FIESOLE, ROME], {
    bounds: ITALY,
    zoom,
  });
  expect(clusters.map(cluster => cluster.members.length)).toEqual(
    expectedCounts,
  );
});

test('a pin outside the viewport is left out', () => {
  const clusters = computeClusters([FLORENCE, ROME], {
    bounds: { ...ITALY, south: 43 },
    zoom: 8,
  });
  expect(clusters.map(cluster => cluster.position)).toEqual([FLORENCE]);
});

test('the selected stop leads its cluster', () => {
  const stops = createStops([FLORENCE, FIESOLE]);
  const viewport = { bounds: ITALY, zoom: 6 };
  expect(clusterPins(buildPinIndex(stops), viewport, stops[1])).toMatchObject([
    { position: FIESOLE, isSelected: true },
  ]);
});

test('pins across the Pacific are placed on the visible copy of the world', () => {
  const clusters = computeClusters(
    [
      { lat: 35.7, lon: 139.7 },
      { lat: 21.3, lon: -157.9 },
    ],
    { bounds: { south: 0, west: 130, north: 50, east: 210 }, zoom: 2.5 },
  );
  expect(clusters.map(cluster => cluster.position.lon)).toEqual([139.7, 202.1]);
});

test('neighbours on both sides of the 180th meridian merge', () => {
  const clusters = computeClusters(
    [
      { lat: -16.8, lon: 179.9 },
      { lat: -16.8, lon: -179.9 },
    ],
    { bounds: { south: -30, west: 170, north: 0, east: 190 }, zoom: 5 },
  );
  expect(clusters).toHaveLength(1);
});

describe('for any route and zoom', () => {
  function assertForClusters(predicate) {
    const positionArbitrary = fc.record({
      lat: fc.double({ min: 37, max: 46, noNaN: true }),
      lon: fc.double({ min: 7, max: 18, noNaN: true }),
    });
    fc.assert(
      fc.property(
        fc.array(positionArbitrary, { maxLength: 80, size: 'max' }),
        fc.double({ min: 2, max: 12, noNaN: true }),
        (positions, zoom) => {
          const index = buildPinIndex(createStops(positions));
          const clusters = clusterPins(index, { bounds: ITALY, zoom });
          return predicate({ index, clusters, zoom });
        },
      ),
      { seed: 1 },
    );
  }

  test('no two clusters overlap', () => {
    assertForClusters(({ clusters, zoom }) => {
      const minDistance = convertPointsToWorldUnits(MIN_PIN_DISTANCE, zoom);
      return clusters.every(({ pin }, index) =>
        clusters
          .slice(index + 1)
          .every(
            other =>
              Math.hypot(pin.x - other.pin.x, pin.y - other.pin.y) >=
              minDistance,
          ),
      );
    });
  });

  test('the counts add up to all pins', () => {
    assertForClusters(
      ({ index, clusters }) =>
        clusters.flatMap(cluster => cluster.members).length ===
        index.pins.length,
    );
  });
});

test('the focus zoom separates a stop from its nearer neighbour', () => {
  const route = [FIESOLE, FLORENCE, ROME];
  const zoom = computeFocusZoom(route, 1);
  expect(computeClusters(route, { bounds: ITALY, zoom })).toHaveLength(3);
});

test('the only stop of a route gets the closest focus zoom', () => {
  expect(computeFocusZoom([ROME], 0)).toBe(MAX_FOCUS_ZOOM);
});
