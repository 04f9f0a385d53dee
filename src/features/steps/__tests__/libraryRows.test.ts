import { createAssetFixture } from '../../../../dev/fixtures';
import { mergeLibraryPage } from '../libraryRows';

function createAsset(id, instant) {
  return createAssetFixture({ id, createdAtMs: Date.parse(instant) });
}

function describeRows(days) {
  return days
    .flatMap(day => day.rows)
    .map(row => row.date ?? row.assets.map(({ id }) => id).join(''));
}

const FIRST_PAGE = [
  createAsset('a', '2026-06-09T12:00Z'),
  createAsset('b', '2026-06-08T12:00Z'),
  createAsset('d', '2026-06-08T10:00Z'),
];

test('a page that is out of order and repeats an asset merges by date', () => {
  const days = mergeLibraryPage(mergeLibraryPage([], FIRST_PAGE), [
    createAsset('z', '2026-06-10T12:00Z'),
    createAsset('c', '2026-06-08T11:00Z'),
    createAsset('d', '2026-06-08T10:00Z'),
    createAsset('e', '2026-06-08T09:00Z'),
  ]);

  expect(describeRows(days)).toEqual([
    '2026-06-10',
    'z',
    '2026-06-09',
    'a',
    '2026-06-08',
    'bcd',
    'e',
  ]);
});

test('a day that a page does not touch keeps its identity', () => {
  const days = mergeLibraryPage([], FIRST_PAGE);

  const merged = mergeLibraryPage(days, [
    createAsset('e', '2026-06-08T09:00Z'),
  ]);

  expect(merged[0]).toBe(days[0]);
});
