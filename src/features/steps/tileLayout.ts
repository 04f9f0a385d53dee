export const TILE_COLUMN_COUNT = 3;
export const TILE_RADIUS = 12;
export const TILE_GAP = 6;
