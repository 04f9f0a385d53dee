import { findDropIndex, getDisplacement } from '../dragOrder';

const TILE_COUNT = 5;

test.each([
  ['less than half a cell', 1, { x: 0.4, y: 0.4 }, 1],
  ['one row up and one column left', 4, { x: -1, y: -1 }, 0],
  ['past the right edge', 0, { x: 5, y: 0 }, 2],
  ['above the grid', 4, { x: 0, y: -3 }, 1],
  ['below the last tile', 0, { x: 0, y: 4 }, 4],
])('a tile dragged %s', (_name, index, offset, expectedIndex) => {
  expect(findDropIndex(index, offset, TILE_COUNT)).toBe(expectedIndex);
});

test('moving tile 3 to index 1 displaces only the tiles from 1 to 3', () => {
  expect([0, 1, 2, 3, 4].map(index => getDisplacement(index, 3, 1))).toEqual([
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: -2, y: 1 },
    { x: 1, y: -1 },
    { x: 0, y: 0 },
  ]);
});
