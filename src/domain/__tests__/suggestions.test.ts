import { createAssetFixture } from '../../../dev/fixtures';
import { getTripTimeRange } from '../libraryAssets';
import { groupSuggestions } from '../suggestions';

const TRIP = { startDate: '2026-06-01', endDate: '2026-06-05' };
const TODAY = '2026-06-10';
const HONOLULU = { lat: 21.3, lon: -157.9 };

function createAsset(id, instant, overrides = {}) {
  const createdAtMs = Date.parse(instant);
  return createAssetFixture({ id, createdAtMs, ...overrides });
}

function listGroupedIds(assets, overrides = {}) {
  const input = { assets, trip: TRIP, steps: [], today: TODAY, ...overrides };
  return groupSuggestions(input).map(group => group.assets.map(({ id }) => id));
}

test('a photo at 23:30 on a one-day trip is suggested as day 1', () => {
  const trip = { startDate: '2026-12-25', endDate: '2026-12-25' };
  const asset = createAsset('late', '2026-12-25T23:30-10:00', {
    position: HONOLULU,
  });

  const groups = groupSuggestions({
    assets: [asset],
    trip,
    steps: [],
    today: '2026-12-31',
  });

  expect(getTripTimeRange(trip, TODAY).toMs).toBeGreaterThan(asset.createdAtMs);
  expect(groups).toMatchObject([{ dayNumber: 1, period: 'night' }]);
});

test("only the trip's local dates are suggested", () => {
  expect(
    listGroupedIds([
      createAsset('before', '2026-05-31T23:59+02:00'),
      createAsset('first', '2026-06-01T00:00+02:00'),
      createAsset('last', '2026-06-05T23:59+02:00'),
      createAsset('after', '2026-06-06T00:00+02:00'),
    ]),
  ).toEqual([['first'], ['last']]);
});

test('a trip without an end date runs until today', () => {
  const assets = [
    createAsset('today', '2026-06-10T12:00Z'),
    createAsset('tomorrow', '2026-06-11T12:00Z'),
  ];

  expect(listGroupedIds(assets, { trip: { ...TRIP, endDate: null } })).toEqual([
    ['today'],
  ]);
});

test("a photo without a position takes the nearest step's offset", () => {
  const asset = createAsset('late', '2026-06-05T23:30-10:00', {
    position: null,
  });
  const steps = [{ takenAt: '2026-06-05T20:00Z', utcOffsetMinutes: -600 }];

  expect(listGroupedIds([asset], { steps })).toEqual([['late']]);
});

test('a gap of more than three hours starts a group', () => {
  expect(
    listGroupedIds([
      createAsset('c', '2026-06-02T14:01Z'),
      createAsset('a', '2026-06-02T08:00Z'),
      createAsset('b', '2026-06-02T11:00Z'),
    ]),
  ).toEqual([['a', 'b'], ['c']]);
});

test('another place starts a group', () => {
  expect(
    listGroupedIds([
      createAsset('a', '2026-06-02T08:00Z'),
      createAsset('b', '2026-06-02T08:10Z', { position: null }),
      createAsset('c', '2026-06-02T08:20Z', {
        position: { lat: 43.8, lon: 11.3 },
      }),
    ]),
  ).toEqual([['a', 'b'], ['c']]);
});

test('a group holds no more than a step does', () => {
  const assets = Array.from({ length: 31 }, (_asset, index) =>
    createAsset(`asset-${index}`, '2026-06-02T08:00Z'),
  );

  expect(listGroupedIds(assets).map(ids => ids.length)).toEqual([30, 1]);
});

test('an asset that the library repeats is suggested once', () => {
  const asset = createAsset('a', '2026-06-02T08:00Z');

  expect(listGroupedIds([asset, asset])).toEqual([['a']]);
});
