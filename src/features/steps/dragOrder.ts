import { TILE_COLUMN_COUNT } from './tileLayout';

/** A distance in grid cells. */
export interface CellOffset {
  x: number;
  y: number;
}

/** Returns the index of the cell nearest to tile `index` after it moved by `offset`. */
export function findDropIndex(
  index: number,
  offset: CellOffset,
  tileCount: number,
): number {
  'worklet';
  const column = (index % TILE_COLUMN_COUNT) + Math.round(offset.x);
  const row = Math.floor(index / TILE_COLUMN_COUNT) + Math.round(offset.y);
  const cellIndex =
    Math.max(row, 0) * TILE_COLUMN_COUNT +
    Math.min(Math.max(column, 0), TILE_COLUMN_COUNT - 1);
  return Math.min(cellIndex, tileCount - 1);
}

/** Returns how far tile `index` moves when another goes from `fromIndex` to `toIndex`. */
export function getDisplacement(
  index: number,
  fromIndex: number,
  toIndex: number,
): CellOffset {
  'worklet';
  let newIndex = index;
  if (index === fromIndex) {
    newIndex = toIndex;
  } else if (index > fromIndex && index <= toIndex) {
    newIndex -= 1;
  } else if (index < fromIndex && index >= toIndex) {
    newIndex += 1;
  }
  return {
    x: (newIndex % TILE_COLUMN_COUNT) - (index % TILE_COLUMN_COUNT),
    y:
      Math.floor(newIndex / TILE_COLUMN_COUNT) -
      Math.floor(index / TILE_COLUMN_COUNT),
  };
}
