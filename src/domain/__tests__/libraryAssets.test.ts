import { createAssetFixture, createMediaFixture } from '../../../dev/fixtures';
import { createAddedAssetMatcher } from '../libraryAssets';

const TAKEN_AT = '2026-06-09T09:20:00Z';
const ADDED_MEDIA = createMediaFixture({
  assetId: 'first-install:old-id',
  byteSize: 2_400_000,
  takenAt: TAKEN_AT,
});

function isAssetAdded(installationId, overrides) {
  const asset = createAssetFixture({
    id: 'new-id',
    byteSize: 2_400_000,
    createdAtMs: Date.parse(TAKEN_AT),
    ...overrides,
  });
  const steps = [{ media: [ADDED_MEDIA] }];
  return createAddedAssetMatcher(steps, installationId)(asset);
}

test('an asset added by this installation matches by id', () => {
  expect(isAssetAdded('first-install', { id: 'old-id', byteSize: null })).toBe(
    true,
  );
});

test("another phone's asset with the same library id does not match", () => {
  expect(isAssetAdded('other-phone', { id: 'old-id', byteSize: 5 })).toBe(
    false,
  );
});

describe('after a reinstall', () => {
  test.each([
    ['the same time', TAKEN_AT],
    ['a fraction of a second more', '2026-06-09T09:20:00.640Z'],
    ['the same wall clock in another zone', '2026-06-09T03:50:00Z'],
  ])('an asset of the same size with %s matches', (_name, instant) => {
    const createdAtMs = Date.parse(instant);

    expect(isAssetAdded('second-install', { createdAtMs })).toBe(true);
  });

  test('another photo with the same name and time does not match', () => {
    expect(isAssetAdded('second-install', { byteSize: 2_400_001 })).toBe(false);
  });

  test('another photo of the same size does not match', () => {
    const createdAtMs = Date.parse('2026-06-09T09:21:00Z');

    expect(isAssetAdded('second-install', { createdAtMs })).toBe(false);
  });
});
